import { useStore } from 'zustand';

import {
  DEFAULT_REMINDER_SETTINGS,
  REMINDER_SETTINGS_ID,
  type ReminderSettings,
} from '@/lib/reminders/types';
import type { ReminderService, ReminderState } from '@/services/reminders/reminder.service';

import { useRecord } from './records';
import { useServices } from './services';

export function useReminderService(): ReminderService {
  return useServices().reminders;
}

export function useReminderState(): ReminderState {
  return useStore(useReminderService().state);
}

export function useReminderSettings(): ReminderSettings {
  return useRecord('reminder_settings', REMINDER_SETTINGS_ID)?.data ?? DEFAULT_REMINDER_SETTINGS;
}
