import { formatInteger } from '../numbers/format';
import { isScheduledOn } from './schedule';
import { type Completion, getCompletionRatio, type HabitHistory } from './history';

export function formatStreak(dayCount: number): string {
  return `${formatInteger(dayCount)}-day streak`;
}

export function describeCompletion({ doneCount, scheduledCount }: Completion): string {
  return scheduledCount === 0 ? 'Nothing planned' : `${doneCount} of ${scheduledCount} done`;
}

/** Returns "82%", or a dash when nothing was scheduled. */
export function formatCompletionPercent(completion: Completion): string {
  const ratio = getCompletionRatio(completion);
  return ratio === null ? '–' : `${Math.round(ratio * 100)}%`;
}

export function describeHabitDay(habit: HabitHistory, date: string, today: string): string {
  if (habit.checkedDates.has(date)) return 'Done';
  if (!isScheduledOn(habit.schedules, date)) return 'Not planned';
  return date < today ? 'Not done' : 'Planned';
}
