import { useMemo } from 'react';

import { buildCycleHistory, type CycleHistory, getHistoryStart } from '@/lib/cycle/cycle-history';
import { listFlowDates } from '@/lib/cycle/periods';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';
import { useAllRecords, useRecordsInRange } from '@/stores/records';

interface CycleState extends CycleHistory {
  /** The pregnancy that has not ended, if there is one. */
  pregnancy: LocalRecord<'pregnancy'> | null;
}

export function useCycle(): CycleState {
  const today = useToday();
  const days = useRecordsInRange('cycle_day', getHistoryStart(today), today);
  const pregnancyRecords = useAllRecords('pregnancy');
  return useMemo(() => {
    const pregnancies = pregnancyRecords.map(({ data }) => data);
    return {
      ...buildCycleHistory(listFlowDates(days), pregnancies, today),
      pregnancy: pregnancyRecords.find(({ data }) => data.active) ?? null,
    };
  }, [days, pregnancyRecords, today]);
}
