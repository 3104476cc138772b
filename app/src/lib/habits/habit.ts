import { z } from 'zod';

import type { components } from '@/services/api/schema';

import { createTextSchema } from '../forms/schemas';
import { getWeekday, shiftDate } from '../time/calendar';
import { areWeekdaysEqual } from './schedule';

export type HabitData = components['schemas']['HabitData'];

export const MAXIMUM_HABIT_NAME_LENGTH = 80;

export const habitFormSchema = z.object({
  name: createTextSchema(MAXIMUM_HABIT_NAME_LENGTH).min(1, 'Give your habit a name.'),
  weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
  remind_at: z.string().nullable(),
});

export type HabitFormValues = z.infer<typeof habitFormSchema>;

export type HabitChanges = Partial<Omit<HabitData, 'schedules'>>;

export function getCheckId(habitId: string, date: string): string {
  return `${habitId}:${date}`;
}

export function createHabit(values: HabitFormValues, today: string): HabitData {
  const schedules = [{ effective_from: today, weekdays: values.weekdays }];
  return { ...values, archived: false, schedules };
}

function getActiveWeekdays({ archived, weekdays }: HabitData): number[] {
  return archived ? [] : weekdays;
}

/** New weekdays apply from `today`, or from tomorrow if they would void today's check. */
export function updateHabit(
  habit: HabitData,
  changes: HabitChanges,
  { today, isCheckedToday }: { today: string; isCheckedToday: boolean },
): HabitData {
  const updated = { ...habit, ...changes };
  const weekdays = getActiveWeekdays(updated);
  if (areWeekdaysEqual(weekdays, getActiveWeekdays(habit))) return updated;

  const voidsCheck = isCheckedToday && !weekdays.includes(getWeekday(today));
  const effectiveFrom = voidsCheck ? shiftDate(today, 1) : today;
  const earlier = habit.schedules.filter((schedule) => schedule.effective_from < effectiveFrom);
  return { ...updated, schedules: [...earlier, { effective_from: effectiveFrom, weekdays }] };
}

/** Orders by time of day, then by name. Habits without a time come last. */
export function compareHabits(first: HabitData, second: HabitData): number {
  const firstTime = first.remind_at ?? '24:00';
  const secondTime = second.remind_at ?? '24:00';
  if (firstTime !== secondTime) return firstTime < secondTime ? -1 : 1;
  return first.name.localeCompare(second.name);
}
