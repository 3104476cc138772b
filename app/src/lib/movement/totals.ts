import { getWeekStart, shiftDate } from '../time/calendar';
import { listRecordRuns, type RunEfforts } from './personal-records';
import { getWorkoutDate, type WorkoutRecord } from './workout';

export interface WorkoutTotals {
  workoutCount: number;
  minutes: number;
  runMeters: number;
}

export interface WeekTotals extends WorkoutTotals {
  /** The week's Monday. */
  fromDate: string;
}

export interface WorkoutMonthSummary extends WorkoutTotals {
  /** The runs that were the month's fastest so far. No other run can be an all-time record. */
  recordCandidates: RunEfforts[];
}

export function sumWorkouts(workouts: readonly WorkoutRecord[]): WorkoutTotals {
  const totals = { workoutCount: workouts.length, minutes: 0, runMeters: 0 };
  for (const { data } of workouts) {
    totals.minutes += data.minutes;
    if (data.type === 'run') totals.runMeters += data.distance_m ?? 0;
  }
  return totals;
}

/** Returns the Monday of the first of the `weekCount` weeks that end with the week of `today`. */
export function getFirstWeekStart(today: string, weekCount: number): string {
  return shiftDate(getWeekStart(today), -7 * (weekCount - 1));
}

/** Returns the `weekCount` weeks that end with the week of `today`, oldest first. */
export function sumByWeek(
  workouts: readonly WorkoutRecord[],
  today: string,
  weekCount: number,
): WeekTotals[] {
  const firstWeekStart = getFirstWeekStart(today, weekCount);
  const dates = workouts.map(({ data }) => getWorkoutDate(data));
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const fromDate = shiftDate(firstWeekStart, 7 * weekIndex);
    const toDate = shiftDate(fromDate, 6);
    const isInWeek = (date = '') => fromDate <= date && date <= toDate;
    return { fromDate, ...sumWorkouts(workouts.filter((_, index) => isInWeek(dates[index]))) };
  });
}

/** `workouts` must be oldest first. */
export function summarizeWorkoutMonth(workouts: readonly WorkoutRecord[]): WorkoutMonthSummary {
  const runs = workouts.map(({ id, data }) => ({
    workoutId: id,
    date: getWorkoutDate(data),
    efforts: data.route_summary?.best_efforts ?? {},
  }));
  return {
    ...sumWorkouts(workouts),
    recordCandidates: listRecordRuns(runs).map(({ workoutId, date, efforts }) => ({
      workoutId,
      date,
      efforts,
    })),
  };
}
