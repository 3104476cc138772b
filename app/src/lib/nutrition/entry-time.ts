import { addDays } from 'date-fns';

import { countDaysBetween, toCalendarDate } from '../time/calendar';
import { type LocalInstant, toLocalInstant } from '../time/local-time';

/** Returns the time of a new entry on `date`: `now` for today, otherwise the clock time of `clock`. */
export function createEntryInstant(date: string, now: Date, clock = now): LocalInstant {
  if (date >= toCalendarDate(now)) return toLocalInstant(now);
  return toLocalInstant(addDays(clock, countDaysBetween(toCalendarDate(clock), date)));
}
