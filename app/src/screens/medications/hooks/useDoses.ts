import { useMemo } from 'react';

import { useRecordActions } from '@/components/hooks/useRecordActions';
import { type Dose, listDoses, type LoggedStatus, toDoseLog } from '@/lib/medications/doses';
import { shiftDate } from '@/lib/time/calendar';
import { useCurrentMinute, useToday } from '@/stores/clock';
import { useAllRecords, useRecordsInRange } from '@/stores/records';

export function useDoses(fromDate: string, toDate: string): Dose[] {
  const medications = useAllRecords('medication');
  const logs = useRecordsInRange('dose_log', fromDate, toDate);
  const now = useCurrentMinute();
  return useMemo(
    () => listDoses({ medications, logs, fromDate, toDate, now }),
    [medications, logs, fromDate, toDate, now],
  );
}

/** Includes a dose from late yesterday while it is still due. */
export function useTodayDoses(): Dose[] {
  const today = useToday();
  return useDoses(shiftDate(today, -1), today).filter(
    ({ date, status }) => date === today || status === 'due',
  );
}

export function useLogDose(): (dose: Dose, status: LoggedStatus) => boolean {
  const { saveRecord } = useRecordActions();
  return (dose, status) =>
    saveRecord('dose_log', dose.id, toDoseLog(dose, status), `Marked as ${status}`);
}
