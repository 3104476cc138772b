import { isInQuietHours, type QuietHours } from '@/lib/reminders/quiet-hours';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';
import { useAllRecords } from '@/stores/records';
import { useReminderSettings } from '@/stores/reminders';

interface SilencedReminder {
  key: string;
  name: string;
  time: string;
  /** Absent for the daily check-in, whose time is set on the Reminders screen. */
  openForm?: () => void;
}

/** Lists the doses, habits and check-in whose reminder falls inside `quietHours`. */
export function useSilencedReminders(quietHours: QuietHours | null): SilencedReminder[] {
  const navigation = useAppNavigation();
  const today = useToday();
  const { modules } = useProfile();
  const settings = useReminderSettings();
  const doses = useAllRecords('medication')
    .filter(({ data }) => data.end === null || data.end >= today)
    .flatMap(({ id, data }) =>
      data.times.map((time) => ({
        key: `${id}:${time}`,
        name: data.name,
        time,
        openForm: () => navigation.navigate('Medication', { medicationId: id }),
      })),
    );
  const habits = useAllRecords('habit').flatMap(({ id, data }) =>
    data.archived || data.remind_at === null
      ? []
      : {
          key: id,
          name: data.name,
          time: data.remind_at,
          openForm: () => navigation.navigate('HabitForm', { habitId: id }),
        },
  );
  const checkIn = { key: 'checkin', name: 'Daily check-in', time: settings.checkin_time };
  return [
    ...(settings.medication && modules.includes('medications') ? doses : []),
    ...(settings.habit && modules.includes('habits') ? habits : []),
    ...(settings.checkin && modules.includes('mood') ? [checkIn] : []),
  ].filter(({ time }) => isInQuietHours(time, quietHours));
}
