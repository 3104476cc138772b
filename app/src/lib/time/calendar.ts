import { format } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

// Calendar dates are yyyy-MM-dd strings and months are yyyy-MM strings. Date.parse reads both as
// UTC, so the arithmetic here is independent of the device time zone and of DST.

/** Returns the calendar date of `date` in the device time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/** Lists the dates from `fromDate` to `toDate`, both included. */
export function listDates(fromDate: string, toDate: string): string[] {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => shiftDate(fromDate, index));
}

/** Returns the days since 1970-01-01, for loops that are too long to build a string per day. */
export function toEpochDay(date: string): number {
  return Date.parse(date) / millisecondsInDay;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getEpochDayWeekday(epochDay: number): number {
  // Day 0 was a Thursday. The remainder of a negative day is negative.
  return (((epochDay % 7) + 10) % 7) + 1;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return getEpochDayWeekday(toEpochDay(date));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return shiftDate(date, 1 - getWeekday(date));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(month);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: string): { fromDate: string; toDate: string } {
  return { fromDate: `${month}-01`, toDate: shiftDate(`${shiftMonth(month, 1)}-01`, -1) };
}
