import Flame from 'lucide-react-native/icons/flame';

import { getOutcomesByDate } from '@/lib/habits/history';
import { listDates, toCalendarDate } from '@/lib/time/calendar';
import type { MoodFactor } from '@/modules';
import type { RecordStore } from '@/services/records/record-store';

import { listHabitHistories } from './habit-histories';

/** One factor per habit, tracked only on its scheduled days. */
export function listHabitMoodFactors(
  store: RecordStore,
  fromDate: string,
  toDate: string,
): MoodFactor[] {
  const today = toCalendarDate(new Date());
  const dates = listDates(fromDate, toDate);
  return listHabitHistories(store, today)
    .map((habit): MoodFactor => ({
      id: `habit:${habit.id}`,
      phrase: `with “${habit.data.name}” done`,
      icon: Flame,
      color: 'accent',
      presenceByDate: getOutcomesByDate(habit, dates, today),
    }))
    .filter(({ presenceByDate }) => presenceByDate.size > 0);
}
