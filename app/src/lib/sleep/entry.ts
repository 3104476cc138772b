import { millisecondsInMinute } from 'date-fns/constants';

import type { components } from '@/services/api/schema';

import { getLocalDate, getLocalTime } from '../time/local-time';

export type SleepEntry = components['schemas']['SleepEntryData'];

export const SLEEP_QUALITIES = [1, 2, 3, 4, 5] as const;
/** Exclusive. */
export const DURATION_LIMIT_MINUTES = 16 * 60;

/** Returns the elapsed time, which differs from the clock's when the UTC offset changed. */
export function getDurationMinutes({ bed_at, wake_at }: SleepEntry): number {
  return (Date.parse(wake_at) - Date.parse(bed_at)) / millisecondsInMinute;
}

export function getWakeDate(entry: SleepEntry): string {
  return getLocalDate(entry.wake_at, entry.utc_offset_minutes);
}

/** Returns HH:mm. */
export function getBedTime(entry: SleepEntry): string {
  return getLocalTime(entry.bed_at, entry.bed_utc_offset_minutes);
}

/** Returns HH:mm. */
export function getWakeTime(entry: SleepEntry): string {
  return getLocalTime(entry.wake_at, entry.utc_offset_minutes);
}

/** Formats a duration as "7:05", for a figure with the unit "h". */
export function formatHours(minutes: number): string {
  const roundedMinutes = Math.round(minutes);
  return `${Math.floor(roundedMinutes / 60)}:${String(roundedMinutes % 60).padStart(2, '0')}`;
}
