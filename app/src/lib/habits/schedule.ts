import { getWeekday } from '../time/calendar';

/** Applies until the next schedule. Weekdays run from 1 (Monday) to 7. */
export interface Schedule {
  effectiveFrom: string;
  weekdays: readonly number[];
}

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const WEEKDAY_PRESETS = [
  { label: 'Every day', weekdays: EVERY_WEEKDAY },
  { label: 'Weekdays', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Weekends', weekdays: [6, 7] },
];

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** Both lists are ascending. */
export function areWeekdaysEqual(first: readonly number[], second: readonly number[]): boolean {
  return first.join() === second.join();
}

/** Returns a preset's label, or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const preset = WEEKDAY_PRESETS.find((option) => areWeekdaysEqual(option.weekdays, weekdays));
  return preset?.label ?? weekdays.map((weekday) => getWeekdayName(weekday).slice(0, 3)).join(', ');
}

/** `schedules` is ascending. No date before the first one is scheduled. */
export function isScheduledOn(schedules: readonly Schedule[], date: string): boolean {
  const schedule = schedules.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  return schedule?.weekdays.includes(getWeekday(date)) ?? false;
}
