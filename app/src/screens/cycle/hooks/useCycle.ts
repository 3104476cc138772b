import { useMemo } from 'react';

import { type CycleStatus, getCycleStatus } from '@/lib/cycle/cycle-status';
import { type Cycle, findPeriods, hasFlow, listCycles } from '@/lib/cycle/periods';
import { type CyclePrediction, predictCycle } from '@/lib/cycle/predict-cycle';
import { shiftDate } from '@/lib/time/calendar';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';
import { useAllRecords, useRecordsInRange } from '@/stores/records';

const HISTORY_DAY_COUNT = 730;
// A period that starts this near the start of the range may have begun before it.
const RANGE_MARGIN_DAY_COUNT = 10;

export interface CurrentCycle extends CyclePrediction, CycleStatus {
  periodEnd: string;
}

interface CycleState {
  /** Null without a recent period, and during a pregnancy. */
  current: CurrentCycle | null;
  /** The completed cycles of the last two years, oldest first. */
  cycles: Cycle[];
  pregnancy: LocalRecord<'pregnancy'> | null;
}

export function useCycle(): CycleState {
  const today = useToday();
  const fromDate = shiftDate(today, -HISTORY_DAY_COUNT);
  const days = useRecordsInRange('cycle_day', fromDate, today);
  const pregnancyRecords = useAllRecords('pregnancy');
  return useMemo(() => {
    const pregnancies = pregnancyRecords.map(({ data }) => data);
    const flowDates = days.filter(({ data }) => hasFlow(data)).map(({ data }) => data.date);
    const periods = findPeriods(flowDates).filter(
      ({ start }) => start > shiftDate(fromDate, RANGE_MARGIN_DAY_COUNT),
    );
    const prediction = predictCycle(
      flowDates.filter((date) => date >= (periods[0]?.start ?? today)),
      pregnancies,
    );
    const status = prediction && getCycleStatus(prediction, today);
    const periodEnd = periods.at(-1)?.end;
    return {
      current: prediction && status && periodEnd ? { ...prediction, ...status, periodEnd } : null,
      cycles: listCycles(periods, pregnancies),
      pregnancy: pregnancyRecords.find(({ data }) => data.active) ?? null,
    };
  }, [days, pregnancyRecords, fromDate, today]);
}
