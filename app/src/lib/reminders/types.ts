import { z } from 'zod';

import type { components } from '@/services/api/schema';

export type ReminderSettings = components['schemas']['ReminderSettingsData'];

export const REMINDER_SETTINGS_ID = 'reminder_settings';

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  habit: true,
  medication: true,
  visit: true,
  checkin: false,
  checkin_time: '20:00',
  shows_names: false,
};

/** What a notification's buttons act on. The system stores it, so it holds ids and no names. */
export const reminderTargetSchema = z.object({
  kind: z.enum(['medication', 'habit', 'checkin', 'visit']),
  id: z.string(),
  /** Null in a repeating notification, which is for the day on which it was delivered. */
  date: z.string().nullable(),
  time: z.string(),
});

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export interface Reminder extends ReminderTarget {
  date: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** The medication's or habit's name, or the visit's slot. */
  label: string;
  isDone: boolean;
}

export const visitSchema = z.object({
  bookingId: z.string(),
  /** ISO timestamp. */
  slotStart: z.string(),
  /** The slot as the booking shows it, such as "7:30–8:00". */
  slotLabel: z.string(),
});

export type Visit = z.infer<typeof visitSchema>;

/** Selects a notification's buttons. */
export type ReminderCategory = 'dose' | 'habit' | 'dose_and_habit';

export interface PlannedNotification {
  trigger: { type: 'date'; fireAt: number } | { type: 'daily'; time: string };
  title: string;
  body: string;
  category: ReminderCategory | null;
  targets: ReminderTarget[];
}
