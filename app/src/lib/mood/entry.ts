import { groupBy } from '../lists/group-by';
import { getLocalDate, type LocalInstant } from '../time/local-time';

export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;

/** The limits of a mood_entry row. Lengths are in characters. */
export const MOOD_ENTRY_LIMITS = {
  tagCount: 50,
  tagLength: 60,
  feelingCount: 20,
  feelingLength: 40,
  journalLength: 50_000,
} as const;

/** The fields of a mood_entry row that the rules read. */
export interface MoodRecord extends LocalInstant {
  score: number;
  tags: string[];
  feelings: string[];
  journal: string | null;
}

/** One logged date with its mean score. */
export interface MoodDay<Entry extends MoodRecord = MoodRecord> {
  date: string;
  mood: number;
  /** The distinct tags of the day's entries. */
  tags: string[];
  /** In the order of the input. */
  entries: Entry[];
}

/** Groups `entries` by the date on which each was logged, oldest date first. */
export function groupMoodDays<Entry extends MoodRecord>(
  entries: readonly Entry[],
): MoodDay<Entry>[] {
  const entriesByDate = groupBy(entries, (entry) =>
    getLocalDate(entry.at, entry.utc_offset_minutes),
  );
  return [...entriesByDate]
    .map(([date, dayEntries]) => ({
      date,
      mood: dayEntries.reduce((total, entry) => total + entry.score, 0) / dayEntries.length,
      tags: [...new Set(dayEntries.flatMap((entry) => entry.tags))],
      entries: dayEntries,
    }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Keeps the days from `fromDate` to `toDate`, both included. */
export function selectMoodDays<Day extends { date: string }>(
  days: readonly Day[],
  fromDate: string,
  toDate: string,
): Day[] {
  return days.filter((day) => day.date >= fromDate && day.date <= toDate);
}
