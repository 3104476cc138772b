import { useMemo } from 'react';

import { useRecordActions } from '@/components/hooks/useRecordActions';
import {
  computeAdherence,
  type Dose,
  isInDuePeriod,
  listDoses,
  type LoggedStatus,
  toDoseLog,
} from '@/lib/medications/doses';
import { shiftDate } from '@/lib/time/calendar';
import { useCurrentMinute, useToday } from '@/stores/clock';
import { useAllRecords, useRecordsInRange } from '@/stores/records';

export const ADHERENCE_DAY_COUNT = 30;

export function useDoses(fromDate: string, toDate: string): Dose[] {
  const medications = useAllRecords('medication');
  const logs = useRecordsInRange('dose_log', fromDate, toDate);
  const now = useCurrentMinute();
  return useMemo(
    () => listDoses({ medications, logs, fromDate, toDate, now }),
    [medications, logs, fromDate, toDate, now],
  );
}

/** The doses of `date`. Today's also include those of late yesterday that are in their due period. */
export function useListedDoses(date: string): Dose[] {
  const isToday = date === useToday();
  const now = useCurrentMinute();
  return useDoses(isToday ? shiftDate(date, -1) : date, date).filter(
    (dose) => dose.date === date || isInDuePeriod(dose.scheduledAt, now),
  );
}

/** Returns the recent doses, or null while none is taken, skipped or missed. */
export function useAdherenceDoses(): Dose[] | null {
  const today = useToday();
  const doses = useDoses(shiftDate(today, 1 - ADHERENCE_DAY_COUNT), today);
  return computeAdherence(doses).percent === null ? null : doses;
}

export function useLogDose(): (dose: Dose, status: LoggedStatus) => boolean {
  const { saveRecordWithUndo } = useRecordActions();
  return (dose, status) =>
    saveRecordWithUndo('dose_log', dose.id, toDoseLog(dose, status), `Marked as ${status}`);
}
