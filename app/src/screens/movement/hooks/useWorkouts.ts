import { useMemo } from 'react';

import { listAllTimeRecordRuns } from '@/lib/movement/history';
import type { RecordRun } from '@/lib/movement/personal-records';
import { getFirstWeekStart, sumByWeek, type WeekTotals } from '@/lib/movement/totals';
import type { FullWorkout } from '@/lib/movement/workout';
import { useToday } from '@/stores/clock';
import { useRecord, useRecordSelector, useRecordsInRange, useRecordStore } from '@/stores/records';

import { readLatestMonths } from '../workout-queries';

export const WEEK_COUNT = 8;

/** A new list whenever any workout changes. */
function useMonthSummaries() {
  return useRecordSelector((store) => store.listMonthSummaries('workout'));
}

export function useLatestMonths(workoutCount: number) {
  const store = useRecordStore();
  const summaries = useMonthSummaries();
  return useMemo(
    () => (summaries.length === 0 ? [] : readLatestMonths(store, workoutCount)),
    [store, summaries, workoutCount],
  );
}

/** The runs that set a record, oldest first. */
export function useRecordRuns(): RecordRun[] {
  const summaries = useMonthSummaries();
  return useMemo(() => listAllTimeRecordRuns(summaries), [summaries]);
}

/** The last WEEK_COUNT weeks, oldest first. */
export function useWeekTotals(): WeekTotals[] {
  const today = useToday();
  const workouts = useRecordsInRange('workout', getFirstWeekStart(today, WEEK_COUNT), today);
  return useMemo(() => sumByWeek(workouts, today, WEEK_COUNT), [workouts, today]);
}

/** Loads the workout with its route. Null for a workout that is missing or deleted. */
export function useFullWorkout(workoutId: string): FullWorkout | null {
  const store = useRecordStore();
  const record = useRecord('workout', workoutId);
  return useMemo(
    () => record && store.getFullData('workout', workoutId),
    [store, record, workoutId],
  );
}
