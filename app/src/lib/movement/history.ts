import { listRecordRuns, type RecordRun } from './personal-records';
import type { WorkoutMonthSummary } from './totals';

export interface WorkoutMonth {
  month: string;
  summary: WorkoutMonthSummary;
}

/** Returns the fewest of the latest `months` that hold `workoutCount` workouts, newest first. */
export function listLatestMonths(
  months: readonly WorkoutMonth[],
  workoutCount: number,
): WorkoutMonth[] {
  const latestMonths: WorkoutMonth[] = [];
  let remainingCount = workoutCount;
  for (const month of [...months].reverse()) {
    if (remainingCount <= 0) break;
    if (month.summary.workoutCount > 0) latestMonths.push(month);
    remainingCount -= month.summary.workoutCount;
  }
  return latestMonths;
}

/** `months` must be oldest first, and so is the result. */
export function listAllTimeRecordRuns(months: readonly WorkoutMonth[]): RecordRun[] {
  return listRecordRuns(months.flatMap(({ summary }) => summary.recordCandidates));
}
