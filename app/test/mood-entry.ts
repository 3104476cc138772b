import type { EntityData } from '@/services/records/entities';

type MoodEntryData = EntityData<'mood_entry'>;

export function createMoodEntry(overrides: Partial<MoodEntryData> = {}): MoodEntryData {
  return {
    score: 3,
    tags: [],
    feelings: [],
    journal: null,
    at: '2026-03-10T09:00:00.000Z',
    utc_offset_minutes: 0,
    ...overrides,
  };
}
