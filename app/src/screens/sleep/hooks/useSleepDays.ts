import { useMemo } from 'react';

import { groupSleepDays, type SleepDay } from '@/lib/sleep/statistics';
import { listDates, shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

interface SleepPeriod {
  /** Every date of the period, oldest first. */
  dates: string[];
  /** The dates that have an entry. */
  days: SleepDay[];
}

/** Returns the `dayCount` days that end today. */
export function useSleepDays(dayCount: number): SleepPeriod {
  const today = useToday();
  const fromDate = shiftDate(today, 1 - dayCount);
  const records = useRecordsInRange('sleep_entry', fromDate, today);
  return useMemo(
    () => ({
      dates: listDates(fromDate, today),
      days: groupSleepDays(records.map(({ data }) => data)),
    }),
    [fromDate, today, records],
  );
}
