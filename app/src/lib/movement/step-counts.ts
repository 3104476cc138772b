import { median } from 'jstat';

import type { components } from '@/services/api/schema';

/** Fewer days do not establish a member's usual count. */
const MIN_BASELINE_DAY_COUNT = 7;

export type StepCount = Omit<components['schemas']['StepDayData'], 'device_id'>;

/** Returns the highest of the devices' `counts` for each date. */
export function getDailyStepCounts(counts: readonly StepCount[]): Map<string, StepCount> {
  const countsByDate = new Map<string, StepCount>();
  for (const count of counts) {
    const highest = countsByDate.get(count.date);
    const isPreferred =
      !highest ||
      count.steps > highest.steps ||
      (count.steps === highest.steps && !count.is_partial);
    if (isPreferred) countsByDate.set(count.date, count);
  }
  return countsByDate;
}

/** Leaves out `today`, which is unfinished, and partial days. */
export function listCompleteDays(
  countsByDate: ReadonlyMap<string, StepCount>,
  today: string,
): StepCount[] {
  return [...countsByDate.values()].filter(({ date, is_partial }) => date < today && !is_partial);
}

/** Returns null for no days. */
export function getAverageSteps(days: readonly StepCount[]): number | null {
  return days.length === 0 ? null : days.reduce((sum, { steps }) => sum + steps, 0) / days.length;
}

/** Returns, by date, whether the count exceeds the median of `days`. */
export function compareWithUsualSteps(days: readonly StepCount[]): Map<string, boolean> {
  if (days.length < MIN_BASELINE_DAY_COUNT) return new Map();
  const usualSteps = median(days.map(({ steps }) => steps));
  return new Map(days.map(({ date, steps }) => [date, steps > usualSteps]));
}
