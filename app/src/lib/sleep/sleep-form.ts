import { format } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { shiftDate, toCalendarDate } from '../time/calendar';
import { countClockMinutesBetween } from '../time/clock-minutes';
import {
  getLocalDate,
  getLocalTime,
  getUtcOffsetMinutes,
  type LocalInstant,
  toLocalInstant,
} from '../time/local-time';
import {
  DURATION_LIMIT_MINUTES,
  getBedTime,
  getDurationMinutes,
  getWakeDate,
  getWakeTime,
  type SleepEntry,
} from './entry';

const FIRST_NIGHT = { bedTime: '23:00', wakeTime: '07:00', quality: 3 };
/** Up to this long before the usual wake time, the member is taken to have woken early. */
const EARLY_WAKE_MINUTES = 180;

const fieldsSchema = z.object({
  wakeDate: z.string(),
  bedTime: z.string(),
  wakeTime: z.string(),
  quality: z.number(),
});

/** `wakeDate` is yyyy-MM-dd and the times are HH:mm. The date of going to bed follows from them. */
export type SleepFormValues = z.infer<typeof fieldsSchema>;

export function toSleepFormValues(entry: SleepEntry): SleepFormValues {
  return {
    wakeDate: getWakeDate(entry),
    bedTime: getBedTime(entry),
    wakeTime: getWakeTime(entry),
    quality: entry.quality,
  };
}

/** Repeats `previousEntry` for the latest night that has ended by `now`. */
export function prefillSleepForm(previousEntry: SleepEntry | null, now: Date): SleepFormValues {
  const today = toCalendarDate(now);
  const currentTime = format(now, 'HH:mm');
  const values = {
    ...(previousEntry ? toSleepFormValues(previousEntry) : FIRST_NIGHT),
    wakeDate: today,
  };
  if (values.wakeTime <= currentTime) return values;
  const earlyMinutes = countClockMinutesBetween(currentTime, values.wakeTime);
  const isAfterBedTime = earlyMinutes < countClockMinutesBetween(values.bedTime, values.wakeTime);
  return isAfterBedTime && earlyMinutes <= EARLY_WAKE_MINUTES
    ? { ...values, wakeTime: currentTime }
    : { ...values, wakeDate: shiftDate(today, -1) };
}

/** Reads a date and time in the device time zone, or in that of `saved` if it was another. */
function resolveInstant(date: string, time: string, saved: LocalInstant | null): LocalInstant {
  const deviceInstant = toLocalInstant(new Date(`${date}T${time}`));
  if (!saved) return deviceInstant;

  const { at, utc_offset_minutes: offset } = saved;
  if (getLocalDate(at, offset) === date && getLocalTime(at, offset) === time) return saved;
  if (getUtcOffsetMinutes(new Date(at)) === offset) return deviceInstant;
  const epochMilliseconds = Date.parse(`${date}T${time}Z`) - offset * millisecondsInMinute;
  return { at: new Date(epochMilliseconds).toISOString(), utc_offset_minutes: offset };
}

/** A time that equals that of `savedEntry` keeps its stored value. */
export function toSleepEntry(values: SleepFormValues, savedEntry: SleepEntry | null): SleepEntry {
  const { wakeDate, bedTime, wakeTime, quality } = values;
  const bed = resolveInstant(
    bedTime > wakeTime ? shiftDate(wakeDate, -1) : wakeDate,
    bedTime,
    savedEntry && { at: savedEntry.bed_at, utc_offset_minutes: savedEntry.bed_utc_offset_minutes },
  );
  const wake = resolveInstant(
    wakeDate,
    wakeTime,
    savedEntry && { at: savedEntry.wake_at, utc_offset_minutes: savedEntry.utc_offset_minutes },
  );
  return {
    bed_at: bed.at,
    wake_at: wake.at,
    quality,
    bed_utc_offset_minutes: bed.utc_offset_minutes,
    utc_offset_minutes: wake.utc_offset_minutes,
  };
}

interface SleepFormContext {
  savedEntry: SleepEntry | null;
  getCurrentTime: () => number;
  /** Lists the entries, other than the edited one, whose wake date is in the inclusive range. */
  listOtherEntries: (fromDate: string, toDate: string) => readonly SleepEntry[];
}

function findTimeError(entry: SleepEntry, context: SleepFormContext): string | null {
  const { savedEntry, getCurrentTime, listOtherEntries } = context;
  // Entries from two phones can overlap, and must stay editable.
  if (entry.bed_at === savedEntry?.bed_at && entry.wake_at === savedEntry.wake_at) return null;

  const minutes = getDurationMinutes(entry);
  if (minutes <= 0) return 'Your wake time has to be after your bedtime.';
  if (minutes >= DURATION_LIMIT_MINUTES) {
    return `Sleep has to be shorter than ${DURATION_LIMIT_MINUTES / 60} hours.`;
  }
  if (Date.parse(entry.wake_at) > getCurrentTime()) return "That wake time hasn't happened yet.";

  const wakeDate = getWakeDate(entry);
  const hasOverlap = listOtherEntries(shiftDate(wakeDate, -1), shiftDate(wakeDate, 1)).some(
    (other) => other.bed_at < entry.wake_at && entry.bed_at < other.wake_at,
  );
  return hasOverlap ? "You've already logged sleep then. Change the day or the times." : null;
}

/** Validates the form, and outputs the entry to store. Every error belongs to `wakeTime`. */
export function createSleepFormSchema(context: SleepFormContext) {
  return fieldsSchema.transform((values, refinement) => {
    const entry = toSleepEntry(values, context.savedEntry);
    const message = findTimeError(entry, context);
    if (message) refinement.addIssue({ code: 'custom', path: ['wakeTime'], message });
    return entry;
  });
}
