import { useMemo } from 'react';

import { groupMoodDays, type MoodDay } from '@/lib/mood/entry';
import { shiftDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

import { type MoodEntry, toMoodEntries } from '../mood-entries';

/** Oldest first. Both dates are inclusive. */
export function useMoodEntries(fromDate: string, toDate: string): MoodEntry[] {
  const records = useRecordsInRange('mood_entry', fromDate, toDate);
  return useMemo(() => toMoodEntries(records), [records]);
}

export function useMoodDays(fromDate: string, toDate: string): MoodDay<MoodEntry>[] {
  const entries = useMoodEntries(fromDate, toDate);
  return useMemo(() => groupMoodDays(entries), [entries]);
}

/** The logged days among the last `dayCount`, today included. */
export function useRecentMoodDays(dayCount: number): MoodDay<MoodEntry>[] {
  const today = useToday();
  return useMoodDays(shiftDate(today, 1 - dayCount), today);
}
