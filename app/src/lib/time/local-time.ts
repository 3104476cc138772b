import { millisecondsInMinute } from 'date-fns/constants';

/** An instant together with the UTC offset of the clock on which it was logged. */
export interface LocalInstant {
  at: string;
  utc_offset_minutes: number;
}

function toLocalIsoString(at: string, utcOffsetMinutes: number): string {
  return new Date(Date.parse(at) + utcOffsetMinutes * millisecondsInMinute).toISOString();
}

/** Returns the yyyy-MM-dd date of `at` at `utcOffsetMinutes`, in any device time zone. */
export function getLocalDate(at: string, utcOffsetMinutes: number): string {
  return toLocalIsoString(at, utcOffsetMinutes).slice(0, 10);
}

/** Returns the HH:mm time of `at` at `utcOffsetMinutes`, in any device time zone. */
export function getLocalTime(at: string, utcOffsetMinutes: number): string {
  return toLocalIsoString(at, utcOffsetMinutes).slice(11, 16);
}

/** Returns the device time zone's offset at `date`, in minutes east of UTC. */
export function getUtcOffsetMinutes(date: Date): number {
  // Subtraction, unlike negation, does not yield -0 for UTC.
  return 0 - date.getTimezoneOffset();
}

export function toLocalInstant(date: Date): LocalInstant {
  return { at: date.toISOString(), utc_offset_minutes: getUtcOffsetMinutes(date) };
}

/** Returns a Date that shows the instant's logged date and time in the device time zone. */
export function toWallClockDate({ at, utc_offset_minutes }: LocalInstant): Date {
  return new Date(toLocalIsoString(at, utc_offset_minutes).slice(0, -1));
}

/**
 * Returns the epoch milliseconds of a yyyy-MM-dd `date` and HH:mm `time` in the device time zone.
 * A time that DST skips is an hour later, and a repeated one is its first occurrence.
 */
export function getWallClockInstant(date: string, time: string): number {
  return new Date(`${date}T${time}:00`).getTime();
}
