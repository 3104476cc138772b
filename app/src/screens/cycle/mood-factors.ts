import Flower from 'lucide-react-native/icons/flower';

import { findPeriods, listFlowDates, MAXIMUM_CYCLE_LENGTH } from '@/lib/cycle/periods';
import { countDaysBetween, listDates, shiftDate } from '@/lib/time/calendar';
import type { MoodFactor } from '@/modules';
import type { RecordStore } from '@/services/records/record-store';

/** Days before the first period, and in a gap too long to be a cycle, count as not tracked. */
export function listCycleMoodFactors(
  store: RecordStore,
  fromDate: string,
  toDate: string,
): MoodFactor[] {
  const days = store.listRange('cycle_day', shiftDate(fromDate, -MAXIMUM_CYCLE_LENGTH), toDate);
  const periods = findPeriods(listFlowDates(days));
  const presenceByDate = new Map<string, boolean>();
  periods.forEach(({ start, end }, index) => {
    const lastDate = periods[index + 1]?.start ?? toDate;
    const isCycle = countDaysBetween(start, lastDate) <= MAXIMUM_CYCLE_LENGTH;
    for (const date of listDates(start, isCycle ? lastDate : end))
      presenceByDate.set(date, date <= end);
  });
  if (presenceByDate.size === 0) return [];
  return [
    { id: 'period', phrase: 'during your period', icon: Flower, color: 'cycle', presenceByDate },
  ];
}
