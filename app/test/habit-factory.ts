import { CheckedDates, summarizeCheckMonth } from '@/lib/habits/checked-dates';
import { createHabit, type HabitData, type HabitFormValues } from '@/lib/habits/habit';
import { EVERY_WEEKDAY } from '@/lib/habits/schedule';
import { getMonth } from '@/lib/time/calendar';

export function createDailyHabit(
  startDate: string,
  values: Partial<HabitFormValues> = {},
): HabitData {
  return createHabit(
    { name: 'Read', weekdays: EVERY_WEEKDAY, remind_at: null, ...values },
    startDate,
  );
}

/** `dates` is ascending. */
export function createCheckedDates(dates: string[]): CheckedDates {
  const checks = dates.map((date) => ({ data: { habit_id: 'habit', date } }));
  const months = [...new Set(dates.map(getMonth))].map((month) => ({
    month,
    summary: summarizeCheckMonth(checks.filter(({ data }) => getMonth(data.date) === month)),
  }));
  return new CheckedDates('habit', months);
}
