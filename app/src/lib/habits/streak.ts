import { getEpochDayWeekday, toEpochDay } from '../time/calendar';
import { CheckedDates } from './checked-dates';
import type { Schedule } from './schedule';

export interface Streak {
  currentStreak: number;
  bestStreak: number;
}

function indexDates(dates: readonly string[]): Pick<CheckedDates, 'hasEpochDay'> {
  const epochDays = new Set(dates.map(toEpochDay));
  return { hasEpochDay: (day) => epochDays.has(day) };
}

/**
 * Counts consecutive scheduled days that have a check, up to `today`. Each day follows the schedule
 * in effect on it. A check on an unscheduled day is ignored, and an unchecked `today` breaks nothing.
 */
export function computeStreak(
  schedules: readonly Schedule[],
  checkedDates: CheckedDates | readonly string[],
  today: string,
): Streak {
  const checks = checkedDates instanceof CheckedDates ? checkedDates : indexDates(checkedDates);
  const lastDay = toEpochDay(today);
  const periods = schedules
    .map(({ effectiveFrom, weekdays }) => ({ firstDay: toEpochDay(effectiveFrom), weekdays }))
    .sort((first, second) => first.firstDay - second.firstDay);

  let currentStreak = 0;
  let bestStreak = 0;
  for (const [index, { firstDay, weekdays }] of periods.entries()) {
    const endDay = Math.min(periods[index + 1]?.firstDay ?? Infinity, lastDay + 1);
    const isScheduledByOffset = Array.from({ length: 7 }, (_, offset) =>
      weekdays.includes(getEpochDayWeekday(firstDay + offset)),
    );
    for (let day = firstDay; day < endDay; day += 1) {
      if (!isScheduledByOffset[(day - firstDay) % 7]) continue;
      if (checks.hasEpochDay(day)) currentStreak += 1;
      else if (day < lastDay) currentStreak = 0;
      if (currentStreak > bestStreak) bestStreak = currentStreak;
    }
  }
  return { currentStreak, bestStreak };
}
