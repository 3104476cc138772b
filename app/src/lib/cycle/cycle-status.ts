import { formatCount } from '../numbers/format';
import { countDaysBetween } from '../time/calendar';
import { MAXIMUM_CYCLE_LENGTH } from './periods';
import type { CyclePrediction } from './predict-cycle';

export interface CycleStatus {
  /** 1 on the first day of a period. */
  cycleDay: number;
  summary: string;
}

/** Returns null when the last period is too long ago to be part of a cycle. */
export function getCycleStatus(prediction: CyclePrediction, today: string): CycleStatus | null {
  const cycleDay = countDaysBetween(prediction.lastStart, today) + 1;
  if (cycleDay > MAXIMUM_CYCLE_LENGTH) return null;
  const daysToGo = countDaysBetween(today, prediction.nextStart);
  if (daysToGo === 0) return { cycleDay, summary: 'Period expected today' };
  const dayCount = formatCount(Math.abs(daysToGo), 'day');
  return {
    cycleDay,
    summary: daysToGo > 0 ? `Period in about ${dayCount}` : `Period ${dayCount} late`,
  };
}
