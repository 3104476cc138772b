import type { MoodRecord } from '../src/lib/mood/entry';

/** Builds an entry logged in UTC at `time`, given as yyyy-MM-dd (noon) or yyyy-MM-ddTHH:mm. */
export function createMoodRecord(time: string, overrides: Partial<MoodRecord> = {}): MoodRecord {
  return {
    at: `${time.includes('T') ? time : `${time}T12:00`}:00.000Z`,
    utc_offset_minutes: 0,
    score: 3,
    tags: [],
    feelings: [],
    journal: null,
    ...overrides,
  };
}
