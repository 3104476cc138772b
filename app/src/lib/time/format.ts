import { format, parseISO } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';

import { countDaysBetween } from './calendar';

/** Formats a yyyy-MM-dd date or yyyy-MM month with a date-fns `pattern`. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Mon 4 Jan" or, in another year, "4 Jan 2026". */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 1) return 'Tomorrow';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Formats an HH:mm `time` as "7:05" or "7:05 AM". */
export function formatClockTime(time: string, uses24HourClock: boolean): string {
  const hour = Number(time.slice(0, 2));
  const minute = time.slice(3, 5);
  if (uses24HourClock) return `${hour}:${minute}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats a duration as "45 min", "2 h" or "7 h 20 min". */
export function formatMinutes(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats a duration as a timer shows it: "4:05" or "1:02:03". */
export function formatTimerDuration(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds);
  const hours = Math.floor(roundedSeconds / secondsInHour);
  const minutes = String(Math.floor(roundedSeconds / 60) % 60);
  const seconds = String(roundedSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
