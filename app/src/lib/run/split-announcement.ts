import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount } from '../numbers/format';
import { convertPace } from './format';
import { getCumulativeTotals, type Route } from './route';
import { getSplits } from './splits';
import { METERS_PER_DISTANCE_UNIT, type Units } from './units';

const UNIT_NAMES: Record<Units, string> = { metric: 'kilometre', imperial: 'mile' };

/** Returns "1 hour 5 seconds"; a speech engine reads "1:00:05" as a time of day. */
function formatSpokenDuration(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds);
  const counts = {
    hour: Math.floor(roundedSeconds / secondsInHour),
    minute: Math.floor(roundedSeconds / secondsInMinute) % minutesInHour,
    second: roundedSeconds % secondsInMinute,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' ');
}

export function countCompletedSplits(distanceMeters: number, units: Units): number {
  return Math.floor(distanceMeters / METERS_PER_DISTANCE_UNIT[units]);
}

/** Returns what to say once `route` has completed `splitCount` kilometres or miles. */
export function getSplitAnnouncement(route: Route, splitCount: number, units: Units): string {
  const splits = getSplits(getCumulativeTotals(route), units).slice(0, splitCount);
  const totalSeconds = splits.reduce((sum, { movingSeconds }) => sum + movingSeconds, 0);
  const unitName = UNIT_NAMES[units];
  const total = `${formatCount(splitCount, unitName)} in ${formatSpokenDuration(totalSeconds)}.`;
  const lastPace = splits.at(-1)?.pace;
  if (splitCount === 1 || !lastPace) return total;
  return `${total} Last ${unitName}: ${formatSpokenDuration(convertPace(lastPace, units))}.`;
}
