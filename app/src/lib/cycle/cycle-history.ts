import { shiftDate } from '../time/calendar';
import { type CycleStatus, getCycleStatus } from './cycle-status';
import { type Cycle, findPeriods, listCycles } from './periods';
import { type CyclePrediction, predictCycle } from './predict-cycle';
import type { Pregnancy } from './pregnancy';

const HISTORY_DAY_COUNT = 730;
// A period that starts this near the start of the history may have begun before it.
const HISTORY_MARGIN_DAY_COUNT = 10;

export interface CurrentCycle extends CyclePrediction, CycleStatus {
  periodEnd: string;
}

export interface CycleHistory {
  /** Null without a recent period, and during a pregnancy. */
  current: CurrentCycle | null;
  /** The completed cycles, oldest first. */
  cycles: Cycle[];
}

export function getHistoryStart(today: string): string {
  return shiftDate(today, -HISTORY_DAY_COUNT);
}

/** `flowDates` holds the dates with flow from `getHistoryStart(today)` to `today`. */
export function buildCycleHistory(
  flowDates: string[],
  pregnancies: Pregnancy[],
  today: string,
): CycleHistory {
  const marginEnd = shiftDate(getHistoryStart(today), HISTORY_MARGIN_DAY_COUNT);
  const periods = findPeriods(flowDates).filter(({ start }) => start > marginEnd);
  const firstStart = periods[0]?.start ?? today;
  const prediction = predictCycle(
    flowDates.filter((date) => date >= firstStart),
    pregnancies,
  );
  const status = prediction && getCycleStatus(prediction, today);
  const periodEnd = periods.at(-1)?.end;
  return {
    current: prediction && status && periodEnd ? { ...prediction, ...status, periodEnd } : null,
    cycles: listCycles(periods, pregnancies),
  };
}
