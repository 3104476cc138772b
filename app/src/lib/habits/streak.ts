import { getEpochDayWeekday, toEpochDay } from '../time/calendar';
import type { Schedule } from './schedule';

export interface Streak {
  currentStreak: number;
  bestStreak: number;
}

/**
 * Counts consecutive scheduled days that have a check, up to `today`. Each day follows the schedule
 * in effect on it. A check on an unscheduled day is ignored, and an unchecked `today` breaks nothing.
 */
export function computeStreak(
  schedules: readonly Schedule[],
  checkedDates: readonly string[],
  today: string,
): Streak {
  const checkedDays = new Set(checkedDates.map(toEpochDay));
  const lastDay = toEpochDay(today);
  const periods = schedules
    .map(({ effectiveFrom, weekdays }) => ({ firstDay: toEpochDay(effectiveFrom), weekdays }))
    .sort((first, second) => first.firstDay - second.firstDay);

  let currentStreak = 0;
  let bestStreak = 0;
  for (const [index, { firstDay, weekdays }] of periods.entries()) {
    const nextFirstDay = periods[index + 1]?.firstDay ?? Infinity;
    for (let day = firstDay; day < nextFirstDay && day <= lastDay; day += 1) {
      if (!weekdays.includes(getEpochDayWeekday(day))) continue;
      if (checkedDays.has(day)) currentStreak += 1;
      else if (day < lastDay) currentStreak = 0;
      if (currentStreak > bestStreak) bestStreak = currentStreak;
    }
  }
  return { currentStreak, bestStreak };
}
