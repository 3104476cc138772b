import { groupMoodDays, type MoodDay } from '@/lib/mood/entry';
import { findOnThisDay } from '@/lib/mood/review';
import { shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useRecordMonths, useRecordStore } from '@/stores/records';

import { toMoodEntries } from '../mood-entries';

export type PastDay = MoodDay & { yearsAgo: number };

/** The logged days of earlier years that have today's month and day, latest first. */
export function useOnThisDay(): PastDay[] {
  const today = useToday();
  const store = useRecordStore();
  const records = useRecordMonths('mood_entry')
    .filter((month) => month.slice(5) === today.slice(5, 7))
    .flatMap((month) => {
      const date = `${month}${today.slice(7)}`;
      // The following day is read as well, because it can be 29 February.
      return store.listRange('mood_entry', date, shiftDate(date, 1));
    });
  return findOnThisDay(groupMoodDays(toMoodEntries(records)), today);
}
