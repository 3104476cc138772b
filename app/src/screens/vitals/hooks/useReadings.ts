import { useCallback, useMemo } from 'react';

import type { VitalReading, VitalType } from '@/lib/vitals/reading';
import { type ChartPeriod, getPeriodStart } from '@/lib/vitals/statistics';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';
import { usePagedRecords } from '@/stores/paged-records';
import { useRecordsInRange } from '@/stores/records';

export type ReadingRecord = LocalRecord<'vital_reading'>;

export const PERIODS = {
  week: { intervalCount: 7, daysPerInterval: 1, label: 'Week', title: 'Last 7 days' },
  month: { intervalCount: 30, daysPerInterval: 1, label: 'Month', title: 'Last 30 days' },
  quarter: { intervalCount: 90, daysPerInterval: 1, label: 'Quarter', title: 'Last 90 days' },
  year: { intervalCount: 52, daysPerInterval: 7, label: 'Year', title: 'Last 52 weeks' },
};

/** Returns the readings of the period that ends today, oldest first; of `type` if given. */
export function useReadingsInPeriod(period: ChartPeriod, type?: VitalType): VitalReading[] {
  const today = useToday();
  const records = useRecordsInRange('vital_reading', getPeriodStart(period, today), today);
  return useMemo(
    () => records.map(({ data }) => data).filter((reading) => !type || reading.type === type),
    [records, type],
  );
}

/** Pages through the whole history, or through that of `type`. */
export function usePagedReadings(type?: VitalType, pageSize?: number) {
  const hasType = useCallback(({ data }: ReadingRecord) => !type || data.type === type, [type]);
  return usePagedRecords('vital_reading', hasType, pageSize);
}
