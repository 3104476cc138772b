import { useMemo } from 'react';

import { indexWaterDays, type WaterDay } from '@/lib/nutrition/water';
import { useAllRecords, useRecordsInRange } from '@/stores/records';

/** Returns a lookup for the dates from `fromDate` to `toDate`. */
export function useWaterDays(fromDate: string, toDate: string): (date: string) => WaterDay {
  const drinks = useRecordsInRange('water_entry', fromDate, toDate);
  const goals = useAllRecords('water_goal');
  return useMemo(() => indexWaterDays(drinks, goals), [drinks, goals]);
}
