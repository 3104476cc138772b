import { parseISO } from 'date-fns';
import type { StepAccess, StepHistory, Steps, StepSource } from '@/device/steps';
import type { StepCount } from '@/lib/movement/step-counts';
import { listDates, shiftDate } from '@/lib/time/calendar';
import type { StepStatus } from './step-state';

const HISTORY_DAY_COUNT = 7;

export interface StepReading {
  status: StepStatus;
  counts: StepCount[];
}

/** Leaves out the dates on which nothing counted steps. */
export async function readHistory(history: StepHistory, dates: string[]): Promise<StepCount[]> {
  const counts: StepCount[] = [];
  for (const date of dates) {
    const steps = await history.readCount(parseISO(date), parseISO(shiftDate(date, 1)));
    if (steps !== null) counts.push({ date, steps, is_partial: false });
  }
  return counts;
}

/** Reads the last seven days from the best source for which `resolveAccess` yields access. */
export async function readSources(
  { history, live }: Steps,
  today: string,
  resolveAccess: (source: StepSource) => Promise<StepAccess>,
): Promise<StepReading> {
  const historyAccess = await resolveAccess(history);
  if (historyAccess === 'granted') {
    const counts = await readHistory(
      history,
      listDates(shiftDate(today, 1 - HISTORY_DAY_COUNT), today),
    );
    if (counts.length > 0) return { status: 'complete', counts };
  }
  const liveAccess = await resolveAccess(live);
  if (liveAccess === 'granted') return { status: 'partial', counts: [] };
  if (historyAccess === 'granted') return { status: 'no-data', counts: [] };
  const isDenied = historyAccess === 'denied' || liveAccess === 'denied';
  return { status: isDenied ? 'denied' : 'unavailable', counts: [] };
}
