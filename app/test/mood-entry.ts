import type { EntityData } from '@/services/records/entities';
import { createMoodRecord } from './mood-record';

type MoodEntryData = EntityData<'mood_entry'>;

export function createMoodEntry(overrides: Partial<MoodEntryData> = {}): MoodEntryData {
  return { ...createMoodRecord('2026-03-10T09:00'), tags: [], feelings: [], ...overrides };
}
