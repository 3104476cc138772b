import { countDaysBetween } from '../time/calendar';
import { overlapsPregnancy, type Pregnancy } from './pregnancy';

const MAXIMUM_DRY_DAY_COUNT = 1;
// Bleeding that resumes sooner after a period's start belongs to that period.
const MINIMUM_CYCLE_LENGTH = 10;
export const MAXIMUM_CYCLE_LENGTH = 99;

export interface Period {
  start: string;
  end: string;
}

export interface Cycle extends Period {
  /** Days until the next period's start. */
  length: number;
}

export function hasFlow({ flow }: { flow: string | null }): boolean {
  return flow !== null && flow !== 'none';
}

export function listFlowDates(
  days: readonly { data: { date: string; flow: string | null } }[],
): string[] {
  return days.filter(({ data }) => hasFlow(data)).map(({ data }) => data.date);
}

/** Groups yyyy-MM-dd dates, in any order, into periods, oldest first. */
export function findPeriods(flowDates: string[]): Period[] {
  const periods: Period[] = [];
  for (const date of [...flowDates].sort()) {
    const period = periods.at(-1);
    const continuesPeriod =
      period &&
      (countDaysBetween(period.end, date) <= MAXIMUM_DRY_DAY_COUNT + 1 ||
        countDaysBetween(period.start, date) < MINIMUM_CYCLE_LENGTH);
    if (continuesPeriod) period.end = date;
    else periods.push({ start: date, end: date });
  }
  return periods;
}

/** Lists the completed cycles. A gap that is too long or that spans a pregnancy is not one. */
export function listCycles(periods: Period[], pregnancies: Pregnancy[]): Cycle[] {
  return periods.flatMap((period, index) => {
    const nextStart = periods[index + 1]?.start;
    if (!nextStart || overlapsPregnancy(period.start, nextStart, pregnancies)) return [];
    const length = countDaysBetween(period.start, nextStart);
    return length <= MAXIMUM_CYCLE_LENGTH ? [{ ...period, length }] : [];
  });
}
