import { formatInteger } from '../numbers/format';
import { isScheduledOn } from './schedule';
import type { Completion, HabitHistory } from './history';

export function formatStreak(dayCount: number): string {
  return `${formatInteger(dayCount)}-day streak`;
}

export function describeCompletion({ doneCount, scheduledCount }: Completion): string {
  return scheduledCount === 0 ? 'Nothing planned' : `${doneCount} of ${scheduledCount} done`;
}

/** Returns "82%", rounded down so that only a full record is "100%", or a dash when nothing was scheduled. */
export function formatCompletionPercent({ doneCount, scheduledCount }: Completion): string {
  return scheduledCount === 0 ? '–' : `${Math.floor((100 * doneCount) / scheduledCount)}%`;
}

export function describeHabitDay(habit: HabitHistory, date: string, today: string): string {
  if (habit.checkedDates.has(date)) return 'Done';
  if (!isScheduledOn(habit.schedules, date)) return 'Not planned';
  return date < today ? 'Not done' : 'Planned';
}
