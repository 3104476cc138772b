import { MAX_DAILY_STEP_COUNT } from '@/lib/movement/limits';
import type { StepCount } from '@/lib/movement/step-counts';
import { toCalendarDate } from '@/lib/time/calendar';
import { getLocalDate } from '@/lib/time/local-time';
import type { AccountServices } from '../session/account-services';
import { getErasedAt } from '../sync/erasures';
import { UNSAVED_STEP_COUNT } from './step-state';

export type StepAccount = Pick<AccountServices, 'deviceId' | 'records' | 'values'>;

/** Compares with the erasure's local date, and with its UTC date, before which the server refuses. */
function isBeforeErasure(date: string, erasedAt: number): boolean {
  const instant = new Date(erasedAt);
  return date < toCalendarDate(instant) || date < getLocalDate(instant.toISOString(), 0);
}

/** This phone's counts. Only a save creates a record, and so a sync. */
export function createStepLog({ deviceId, records, values }: StepAccount) {
  const getRecordId = (date: string) => `${date}:${deviceId}`;

  function getSteps(date: string): number {
    const unsaved = values.get(UNSAVED_STEP_COUNT);
    if (unsaved?.date === date) return unsaved.steps;
    return records.get('step_day', getRecordId(date))?.data.steps ?? 0;
  }

  function saveCounts(counts: readonly StepCount[]): void {
    const erasedAt = getErasedAt(values, 'step_day');
    const changedRecords = counts
      // The system's history must not restore the days that were erased.
      .filter(({ date }) => erasedAt === null || !isBeforeErasure(date, erasedAt))
      .map((count) => ({
        id: getRecordId(count.date),
        data: { ...count, steps: Math.min(count.steps, MAX_DAILY_STEP_COUNT), device_id: deviceId },
      }))
      // A day without steps gets no record, so that charts show it as a gap.
      .filter(({ id, data }) => data.steps !== (records.get('step_day', id)?.data.steps ?? 0));
    records.saveMany('step_day', changedRecords);
  }

  function saveUnsavedCount(): void {
    const unsaved = values.get(UNSAVED_STEP_COUNT);
    if (!unsaved) return;
    saveCounts([unsaved]);
    values.remove(UNSAVED_STEP_COUNT);
  }

  function setUnsavedCount(count: StepCount): void {
    if (count.steps === getSteps(count.date)) return;
    if (values.get(UNSAVED_STEP_COUNT)?.date !== count.date) saveUnsavedCount();
    values.set(UNSAVED_STEP_COUNT, count);
  }

  return { getSteps, saveCounts, saveUnsavedCount, setUnsavedCount };
}
