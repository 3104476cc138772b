import { createHabit, type HabitData, type HabitFormValues } from '@/lib/habits/habit';
import { EVERY_WEEKDAY } from '@/lib/habits/schedule';

export function createDailyHabit(
  startDate: string,
  values: Partial<HabitFormValues> = {},
): HabitData {
  return createHabit(
    { name: 'Read', weekdays: EVERY_WEEKDAY, remind_at: null, ...values },
    startDate,
  );
}
