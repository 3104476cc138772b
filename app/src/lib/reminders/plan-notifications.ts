import { daysInWeek } from 'date-fns/constants';

import { groupBy } from '../lists/group-by';
import { listDates, shiftDate, toCalendarDate } from '../time/calendar';
import { getWallClockInstant } from '../time/local-time';
import { listReminders, PLANNED_DAY_COUNT, type ReminderSources } from './list-reminders';
import { describeReminders } from './notification-text';
import type { PlannedNotification, Reminder } from './types';

/** iOS keeps 64 pending notifications. */
const MAXIMUM_NOTIFICATION_COUNT = 60;
const RENEWAL_REQUEST = 'Open Dayleaf to keep your reminders coming.';

function planDated(reminders: Reminder[], showsNames: boolean): PlannedNotification[] {
  const openReminders = reminders.filter(({ isDone }) => !isDone);
  return [...groupBy(openReminders, ({ fireAt }) => fireAt)].map(([fireAt, group]) => ({
    trigger: { type: 'date', fireAt },
    ...describeReminders(group, showsNames),
    targets: group.map(({ kind, id, date, time }) => ({ kind, id, date, time })),
  }));
}

/** Plans one repeating notification for each clock time with a dose at every firing this week. */
function planDaily(
  reminders: Reminder[],
  now: number,
  showsNames: boolean,
): Map<string, PlannedNotification> {
  const today = toCalendarDate(new Date(now));
  const weekDates = listDates(today, shiftDate(today, daysInWeek));
  const notificationsByTime = new Map<string, PlannedNotification>();
  for (const [time, group] of groupBy(reminders, (reminder) => reminder.time)) {
    const firingDates = weekDates.filter((date) => getWallClockInstant(date, time) > now);
    const series = [...groupBy(group, ({ id }) => id).values()];
    const dailyReminders = series
      .filter((occurrences) =>
        firingDates.every((date) => occurrences.some((reminder) => reminder.date === date)),
      )
      .flatMap((occurrences) => occurrences.slice(0, 1));
    if (!dailyReminders.some(({ kind }) => kind === 'medication')) continue;
    const text = describeReminders(dailyReminders, showsNames);
    const hasOthers = dailyReminders.length < series.length;
    notificationsByTime.set(time, {
      trigger: { type: 'daily', time },
      ...text,
      body: hasOthers ? `${text.body} See Today for anything else that is due.` : text.body,
      targets: dailyReminders.map(({ kind, id }) => ({ kind, id, date: null, time })),
    });
  }
  return notificationsByTime;
}

const hasVisit = ({ targets }: PlannedNotification) => targets.some(({ kind }) => kind === 'visit');

/**
 * Plans at most MAXIMUM_NOTIFICATION_COUNT notifications, one per minute. Visits are never dropped.
 * Daily doses become repeating triggers only when a week of dated ones would not fit.
 */
export function planNotifications(sources: ReminderSources): PlannedNotification[] {
  const showsNames = sources.settings.shows_names;
  const reminders = listReminders(sources);
  const today = toCalendarDate(new Date(sources.now));
  const weekEnd = shiftDate(today, daysInWeek);
  const weekReminders = reminders.filter(({ kind, date }) => kind === 'visit' || date <= weekEnd);
  const fitsWeek = planDated(weekReminders, showsNames).length <= MAXIMUM_NOTIFICATION_COUNT;

  const dailyByTime = fitsWeek
    ? new Map<string, PlannedNotification>()
    : planDaily(
        reminders.filter(({ kind }) => kind !== 'visit'),
        sources.now,
        showsNames,
      );
  const dated = planDated(
    reminders.filter(({ kind, time }) => kind === 'visit' || !dailyByTime.has(time)),
    showsNames,
  );
  const routine = dated.filter((notification) => !hasVisit(notification));
  const plan = [...dated.filter(hasVisit), ...dailyByTime.values(), ...routine].slice(
    0,
    MAXIMUM_NOTIFICATION_COUNT,
  );

  // A reminder in the last planned week is taken to continue after it.
  const last = plan.at(-1);
  const continuesAfterPlan =
    routine.at(-1) !== last ||
    reminders.some(
      ({ kind, date }) =>
        kind !== 'visit' && date > shiftDate(today, PLANNED_DAY_COUNT - daysInWeek),
    );
  if (last && routine.includes(last) && continuesAfterPlan) last.body += ` ${RENEWAL_REQUEST}`;
  return plan;
}
