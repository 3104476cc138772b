import type { PlannedNotification, Reminder, ReminderCategory } from './types';

const TITLES = {
  visit: 'Sample collection tomorrow',
  medication: 'Time for a dose',
  habit: 'Time for a habit',
  checkin: 'How are you feeling?',
};

function describeGroup(
  reminders: Reminder[],
  showsNames: boolean,
  singular: string,
): string | null {
  if (reminders.length === 0) return null;
  if (showsNames) return `${reminders.map(({ label }) => label).join(', ')}.`;
  return reminders.length === 1
    ? `One ${singular} is due.`
    : `${reminders.length} ${singular}s are due.`;
}

function getCategory(hasDose: boolean, hasHabit: boolean): ReminderCategory | null {
  if (hasDose) return hasHabit ? 'dose_and_habit' : 'dose';
  return hasHabit ? 'habit' : null;
}

/** Words one notification for `reminders`. It names a medication or habit only if `showsNames`. */
export function describeReminders(
  reminders: Reminder[],
  showsNames: boolean,
): Pick<PlannedNotification, 'title' | 'body' | 'category'> {
  const selectKind = (kind: string) => reminders.filter((reminder) => reminder.kind === kind);
  const doses = selectKind('medication');
  const habits = selectKind('habit');
  const sentences = [
    ...selectKind('visit').map(({ label }) => `Your slot is ${label}.`),
    describeGroup(doses, showsNames, 'dose'),
    describeGroup(habits, showsNames, 'habit'),
    selectKind('checkin').length > 0 && 'Take a moment to check in.',
  ];
  return {
    title: Object.entries(TITLES).find(([kind]) => selectKind(kind).length > 0)?.[1] ?? '',
    body: sentences.filter(Boolean).join(' '),
    category: getCategory(doses.length > 0, habits.length > 0),
  };
}
