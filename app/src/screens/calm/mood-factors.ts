import { sumMinutesByDate } from '@/lib/calm/sessions';
import { listDates } from '@/lib/time/calendar';
import type { MoodFactor } from '@/modules';
import type { RecordStore } from '@/services/records/record-store';

import { SESSION_ICONS } from './session-icons';

/** Days before the first session in the range count as not tracked. */
export function listCalmMoodFactors(
  store: RecordStore,
  fromDate: string,
  toDate: string,
): MoodFactor[] {
  const minutesByDate = sumMinutesByDate(store.listRange('session', fromDate, toDate));
  const [firstDate] = minutesByDate.keys();
  if (!firstDate) return [];
  return [
    {
      id: 'calm',
      phrase: 'with breathing or focus',
      icon: SESSION_ICONS.breath,
      color: 'calm',
      presenceByDate: new Map(
        listDates(firstDate, toDate).map((date) => [date, minutesByDate.has(date)]),
      ),
    },
  ];
}
