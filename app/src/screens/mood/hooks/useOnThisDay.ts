import { groupMoodDays, type MoodDay } from '@/lib/mood/entry';
import { findOnThisDay } from '@/lib/mood/review';
import { shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useRecordMonths, useRecordStore } from '@/stores/records';

import { toMoodEntries } from '../mood-entries';

export type PastDay = MoodDay & { yearsAgo: number };

/**
 * The logged days of earlier years that have today's month and day, latest first. It reads no
 * further year once it has `minimumCount` days.
 */
export function useOnThisDay(minimumCount: number): PastDay[] {
  const today = useToday();
  const store = useRecordStore();
  const months = useRecordMonths('mood_entry').filter(
    (month) => month.slice(5) === today.slice(5, 7),
  );
  const days: PastDay[] = [];
  for (const month of months.reverse()) {
    if (days.length >= minimumCount) break;
    const date = `${month}${today.slice(7)}`;
    // The following day is read as well, because it can be 29 February.
    const records = store.listRange('mood_entry', date, shiftDate(date, 1));
    days.push(...findOnThisDay(groupMoodDays(toMoodEntries(records)), today));
  }
  return days;
}
