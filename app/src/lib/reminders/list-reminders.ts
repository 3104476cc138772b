import { getCheckId, type HabitData } from '../habits/habit';
import { type DoseLog, listDoses } from '../medications/doses';
import type { Medication } from '../medications/schedule';
import { getWeekday, listDates, shiftDate, toCalendarDate } from '../time/calendar';
import { getWallClockInstant } from '../time/local-time';
import { isInQuietHours, type QuietHours } from './quiet-hours';
import type { Reminder, ReminderSettings, Visit } from './types';

export const PLANNED_DAY_COUNT = 30;
const VISIT_REMINDER_TIME = '18:00';

export interface ReminderSources {
  now: number;
  settings: ReminderSettings;
  quietHours: QuietHours | null;
  medications: readonly { id: string; data: Medication }[];
  /** From today on. */
  doseLogs: readonly { id: string; data: DoseLog }[];
  habits: readonly { id: string; data: HabitData }[];
  /** From today on. */
  habitChecks: readonly { id: string }[];
  hasCheckedInToday: boolean;
  visits: readonly Visit[];
}

function createReminder(fields: Omit<Reminder, 'fireAt'>): Reminder {
  return { ...fields, fireAt: getWallClockInstant(fields.date, fields.time) };
}

function listDoseReminders(
  { medications, doseLogs, now }: ReminderSources,
  fromDate: string,
  toDate: string,
): Reminder[] {
  return listDoses({ medications, logs: doseLogs, fromDate, toDate, now }).map(
    ({ medicationId, date, time, name, scheduledAt, isLogged }) => ({
      kind: 'medication',
      id: medicationId,
      date,
      time,
      fireAt: scheduledAt,
      label: name,
      isDone: isLogged,
    }),
  );
}

function listHabitReminders({ habits, habitChecks }: ReminderSources, dates: string[]): Reminder[] {
  const checkIds = new Set(habitChecks.map(({ id }) => id));
  return habits.flatMap(({ id, data: { name, weekdays, remind_at: time, archived } }) => {
    if (archived || time === null) return [];
    return dates
      .filter((date) => weekdays.includes(getWeekday(date)))
      .map((date) =>
        createReminder({
          kind: 'habit',
          id,
          date,
          time,
          label: name,
          isDone: checkIds.has(getCheckId(id, date)),
        }),
      );
  });
}

function listCheckInReminders(
  { settings, hasCheckedInToday }: ReminderSources,
  dates: string[],
): Reminder[] {
  return dates.map((date, index) =>
    createReminder({
      kind: 'checkin',
      id: 'checkin',
      date,
      time: settings.checkin_time,
      label: '',
      isDone: index === 0 && hasCheckedInToday,
    }),
  );
}

function toVisitReminder({ bookingId, slotStart, slotLabel }: Visit): Reminder {
  const date = shiftDate(toCalendarDate(new Date(slotStart)), -1);
  return createReminder({
    kind: 'visit',
    id: bookingId,
    date,
    time: VISIT_REMINDER_TIME,
    label: slotLabel,
    isDone: false,
  });
}

/** Lists the future reminders that the settings allow, earliest first, in the device time zone. */
export function listReminders(sources: ReminderSources): Reminder[] {
  const { now, settings, quietHours, visits } = sources;
  const today = toCalendarDate(new Date(now));
  const lastDate = shiftDate(today, PLANNED_DAY_COUNT);
  const dates = listDates(today, lastDate);
  return [
    ...listDoseReminders(sources, today, lastDate),
    ...listHabitReminders(sources, dates),
    ...listCheckInReminders(sources, dates),
    ...visits.map(toVisitReminder),
  ]
    .filter(({ kind, fireAt }) => settings[kind] && fireAt > now)
    .filter(({ kind, time }) => kind === 'visit' || !isInQuietHours(time, quietHours))
    .sort((first, second) => first.fireAt - second.fireAt);
}
