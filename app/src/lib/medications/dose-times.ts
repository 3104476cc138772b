import { minutesInHour } from 'date-fns/constants';

import { toClockMinutes, toClockTime } from '../time/clock-minutes';

const HOURS_IN_DAY = 24;
const SUGGESTED_INTERVAL_MINUTES = 6 * minutesInHour;

type DayPart = 'morning' | 'midday' | 'evening' | 'night';

/** `time` is HH:mm. */
export function getDayPart(time: string): DayPart {
  if (time < '04:00' || time >= '22:00') return 'night';
  if (time < '11:00') return 'morning';
  return time < '17:00' ? 'midday' : 'evening';
}

/** Returns the first hourly step, from six hours after the last of `times`, that is not in use. */
export function suggestNextTime(times: readonly string[]): string {
  const firstMinutes = toClockMinutes(times.at(-1) ?? '00:00') + SUGGESTED_INTERVAL_MINUTES;
  const candidates = Array.from({ length: HOURS_IN_DAY }, (_, hourCount) =>
    toClockTime(firstMinutes + hourCount * minutesInHour),
  );
  return candidates.find((time) => !times.includes(time)) ?? toClockTime(firstMinutes);
}
