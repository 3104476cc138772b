import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount, formatInteger } from '../numbers/format';
import { BEST_EFFORT_DISTANCES } from '../run/best-efforts';
import { convertPace, formatDistance, getDistanceUnitLabel } from '../run/format';
import { getPace } from '../run/pace';
import { METERS_PER_DISTANCE_UNIT, type Units } from '../run/units';
import { formatMinutes, formatTimerDuration } from '../time/format';
import { listPersonalBests, type RecordRun } from './personal-records';
import type { Workout, WorkoutType } from './workout';

/** How a workout's pace is shown: as a speed for a ride, and otherwise as a time per distance. */
export interface PaceFormat {
  label: 'Pace' | 'Speed';
  unit: string;
  /** Converts seconds per kilometre to a chart value that rises with speed. */
  toChartValue: (pace: number) => number;
  formatChartValue: (value: number) => string;
  /** Formats seconds per kilometre, without the unit. */
  formatPace: (pace: number | null) => string;
}

export function getPaceFormat(type: WorkoutType, units: Units): PaceFormat {
  const scale =
    type === 'ride'
      ? {
          label: 'Speed' as const,
          unit: units === 'metric' ? 'km/h' : 'mph',
          toChartValue: (pace: number) => secondsInHour / convertPace(pace, units),
          formatChartValue: (speed: number) => speed.toFixed(1),
        }
      : {
          label: 'Pace' as const,
          unit: `/${getDistanceUnitLabel(units)}`,
          toChartValue: (pace: number) => -convertPace(pace, units) / secondsInMinute,
          formatChartValue: (minutes: number) =>
            formatTimerDuration(Math.abs(minutes) * secondsInMinute),
        };
  return {
    ...scale,
    formatPace: (pace) => (pace === null ? '–' : scale.formatChartValue(scale.toChartValue(pace))),
  };
}

/** Returns "18.4", in kilometres or miles. */
export function formatTotalDistanceValue(meters: number, units: Units): string {
  return (meters / METERS_PER_DISTANCE_UNIT[units]).toFixed(1);
}

/** Returns "18.4 km". */
export function formatTotalDistance(meters: number, units: Units): string {
  return `${formatTotalDistanceValue(meters, units)} ${getDistanceUnitLabel(units)}`;
}

/** Returns "750" or "7.5k". */
export function formatStepAxisValue(steps: number): string {
  return steps < 1000 ? String(steps) : `${steps / 1000}k`;
}

/** Returns the two figures of a list row, such as "5.24 km" and "5:31 /km". */
export function listWorkoutFigures(workout: Workout, units: Units): string[] {
  const { type, minutes, kcal, distance_m, route_summary } = workout;
  const distance = distance_m ? formatDistance(distance_m, units) : null;
  const pace = getPace({
    distanceMeters: distance_m ?? 0,
    movingSeconds: route_summary?.moving_seconds ?? 0,
  });
  if (distance && pace) {
    const { formatPace, unit } = getPaceFormat(type, units);
    return [distance, `${formatPace(pace)} ${unit}`];
  }
  const energy = kcal === null ? null : `${formatInteger(kcal)} kcal`;
  return [distance, formatMinutes(minutes), energy].filter((text) => text !== null).slice(0, 2);
}

/** Describes the longest distance over which `run`, one of `recordRuns`, set a record. */
export function describeRecord(
  run: RecordRun,
  recordRuns: readonly RecordRun[],
): { title: string; subtitle: string } | null {
  const distance = BEST_EFFORT_DISTANCES.find(({ key }) => key === run.recordKeys.at(-1));
  const seconds = distance && run.efforts[distance.key];
  if (!distance || !seconds) return null;
  const label = distance.label.toLowerCase();
  const time = formatTimerDuration(seconds);
  const previousSeconds = run.previousBests[distance.key];
  if (!previousSeconds) return { title: `Your first ${label}`, subtitle: `Run in ${time}` };

  const gain = previousSeconds - seconds;
  const margin = gain < secondsInMinute ? formatCount(gain, 'second') : formatTimerDuration(gain);
  const isStanding = listPersonalBests(recordRuns).some(
    (best) => best.key === distance.key && best.run.workoutId === run.workoutId,
  );
  return {
    title: `Your fastest ${label}${isStanding ? '' : ' at the time'}`,
    subtitle: `${time}, ${margin} quicker than before`,
  };
}
