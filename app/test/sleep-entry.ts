import type { SleepEntry } from '@/lib/sleep/entry';

/** Builds an entry from two yyyy-MM-ddTHH:mm times in UTC. */
export function createSleepEntry(
  bedAt: string,
  wakeAt: string,
  overrides: Partial<SleepEntry> = {},
): SleepEntry {
  return {
    bed_at: new Date(`${bedAt}Z`).toISOString(),
    wake_at: new Date(`${wakeAt}Z`).toISOString(),
    quality: 3,
    bed_utc_offset_minutes: 0,
    utc_offset_minutes: 0,
    ...overrides,
  };
}
