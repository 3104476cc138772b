import { shiftDate } from '../time/calendar';
import { findPeriods, listCycles } from './periods';
import type { Pregnancy } from './pregnancy';

const DEFAULT_CYCLE_LENGTH = 28;
const MINIMUM_CYCLE_COUNT = 2;
const AVERAGED_CYCLE_COUNT = 6;
const LUTEAL_DAY_COUNT = 14;
const EXPECTED_PERIOD_DAY_COUNT = 5;

export interface CyclePrediction {
  lastStart: string;
  cycleLength: number;
  /** The number of cycles that were averaged; 0 when `cycleLength` is the default. */
  cycleCount: number;
  nextStart: string;
  ovulation: string;
  fertileStart: string;
  fertileEnd: string;
}

/** Returns null without a period, and from the start of a pregnancy until the period after it. */
export function predictCycle(
  flowDates: string[],
  pregnancies: Pregnancy[] = [],
): CyclePrediction | null {
  const periods = findPeriods(flowDates);
  const lastStart = periods.at(-1)?.start;
  if (!lastStart) return null;
  if (pregnancies.some(({ ended_on }) => ended_on === null || ended_on > lastStart)) return null;

  const cycles = listCycles(periods, pregnancies).slice(-AVERAGED_CYCLE_COUNT);
  const cycleCount = cycles.length >= MINIMUM_CYCLE_COUNT ? cycles.length : 0;
  const totalLength = cycles.reduce((sum, { length }) => sum + length, 0);
  const cycleLength = cycleCount > 0 ? Math.round(totalLength / cycleCount) : DEFAULT_CYCLE_LENGTH;
  const nextStart = shiftDate(lastStart, cycleLength);
  const ovulation = shiftDate(nextStart, -LUTEAL_DAY_COUNT);
  return {
    lastStart,
    cycleLength,
    cycleCount,
    nextStart,
    ovulation,
    fertileStart: shiftDate(ovulation, -5),
    fertileEnd: shiftDate(ovulation, 1),
  };
}

export function isFertileDate(
  { fertileStart, fertileEnd }: CyclePrediction,
  date: string,
): boolean {
  return date >= fertileStart && date <= fertileEnd;
}

export function isExpectedPeriodDate({ nextStart }: CyclePrediction, date: string): boolean {
  return date >= nextStart && date < shiftDate(nextStart, EXPECTED_PERIOD_DAY_COUNT);
}
