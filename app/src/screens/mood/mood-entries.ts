import type { MoodRecord } from '@/lib/mood/entry';
import type { LocalRecord } from '@/services/records/entities';

export interface MoodEntry extends MoodRecord {
  id: string;
}

const entryByRecord = new WeakMap<LocalRecord<'mood_entry'>, MoodEntry>();

/** An unchanged record yields the same object, which the search cache and list rows rely on. */
export function toMoodEntries(records: readonly LocalRecord<'mood_entry'>[]): MoodEntry[] {
  return records.map((record) => {
    let entry = entryByRecord.get(record);
    if (!entry) {
      entry = { ...record.data, id: record.id };
      entryByRecord.set(record, entry);
    }
    return entry;
  });
}
