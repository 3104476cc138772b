import { z } from 'zod';

import { PLANNED_DAY_COUNT, type ReminderSources } from '@/lib/reminders/list-reminders';
import { getQuietHours } from '@/lib/reminders/quiet-hours';
import {
  DEFAULT_REMINDER_SETTINGS,
  REMINDER_SETTINGS_ID,
  visitSchema,
} from '@/lib/reminders/types';
import { shiftDate, toCalendarDate } from '@/lib/time/calendar';

import type { EntityName } from '../records/entities';
import type { AccountServices } from '../session/account-services';
import { defineAccountValue } from '../storage/value-store';

/** The confirmed bookings, kept on the phone so that their reminders need no connection. */
export const UPCOMING_VISITS = defineAccountValue('reminders/visits', z.array(visitSchema));

/** The entities that `readReminderSources` reads. */
export const REMINDER_ENTITIES: EntityName[] = [
  'profile',
  'reminder_settings',
  'medication',
  'dose_log',
  'habit',
  'habit_check',
  'mood_entry',
];

/** A module that is turned off has no reminders. */
export function readReminderSources(
  { records, values }: AccountServices,
  now: number,
): ReminderSources {
  const today = toCalendarDate(new Date(now));
  // After westward travel, a later date can already have a mark.
  const lastDate = shiftDate(today, PLANNED_DAY_COUNT);
  const profile = records.get('profile', 'profile')?.data;
  const modules = profile?.modules ?? [];
  const settings =
    records.get('reminder_settings', REMINDER_SETTINGS_ID)?.data ?? DEFAULT_REMINDER_SETTINGS;
  return {
    now,
    settings: { ...settings, checkin: settings.checkin && modules.includes('mood') },
    quietHours: getQuietHours(profile ?? {}),
    medications: modules.includes('medications') ? records.listAll('medication') : [],
    doseLogs: records.listRange('dose_log', today, lastDate),
    habits: modules.includes('habits') ? records.listAll('habit') : [],
    habitChecks: records.listRange('habit_check', today, lastDate),
    hasCheckedInToday: records.listRange('mood_entry', today, today).length > 0,
    visits: values.get(UPCOMING_VISITS) ?? [],
  };
}
