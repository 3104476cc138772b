import { listDates, shiftDate } from '../time/calendar';
import type { CheckedDates } from './checked-dates';
import type { HabitData } from './habit';
import { isScheduledOn, type Schedule } from './schedule';
import { computeStreak, type Streak } from './streak';

export const RECENT_DAY_COUNT = 30;

export interface HabitHistory extends Streak {
  id: string;
  data: HabitData;
  schedules: Schedule[];
  checkedDates: CheckedDates;
}

export interface Completion {
  doneCount: number;
  scheduledCount: number;
}

function moveStartBack(habit: HabitData, date: string | undefined): HabitData {
  const [first, ...later] = habit.schedules;
  if (!first || !date || date >= first.effective_from) return habit;
  return { ...habit, schedules: [{ ...first, effective_from: date }, ...later] };
}

/** A check before the habit was created moves its start back. */
export function buildHabitHistory(
  { id, data: storedData }: { id: string; data: HabitData },
  checkedDates: CheckedDates,
  today: string,
): HabitHistory {
  const data = moveStartBack(storedData, checkedDates.firstDate);
  const schedules = data.schedules.map(({ effective_from, weekdays }) => ({
    effectiveFrom: effective_from,
    weekdays,
  }));
  const streak = computeStreak(schedules, checkedDates, today);
  return { id, data, schedules, checkedDates, ...streak };
}

/** The habits to show for `date`. An archived one shows only on its past days. */
export function listHabitsOn(
  habits: readonly HabitHistory[],
  date: string,
  today: string,
): HabitHistory[] {
  return habits.filter(
    ({ data, schedules }) => !data.archived || (date < today && isScheduledOn(schedules, date)),
  );
}

export function listScheduledHabits(
  habits: readonly HabitHistory[],
  date: string,
  today: string,
): HabitHistory[] {
  return listHabitsOn(habits, date, today).filter(({ schedules }) =>
    isScheduledOn(schedules, date),
  );
}

export function getDayCompletion(
  habits: readonly HabitHistory[],
  date: string,
  today: string,
): Completion {
  const scheduled = listScheduledHabits(habits, date, today);
  return {
    doneCount: scheduled.filter(({ checkedDates }) => checkedDates.has(date)).length,
    scheduledCount: scheduled.length,
  };
}

/** Whether the habit was done, for each scheduled one of `dates`. An unchecked `today` is open. */
export function getOutcomesByDate(
  { schedules, checkedDates }: HabitHistory,
  dates: readonly string[],
  today: string,
): Map<string, boolean> {
  return new Map(
    dates
      .filter((date) => isScheduledOn(schedules, date) && (date < today || checkedDates.has(date)))
      .map((date) => [date, checkedDates.has(date)]),
  );
}

export function getRecentCompletion(habits: readonly HabitHistory[], today: string): Completion {
  const dates = listDates(shiftDate(today, 1 - RECENT_DAY_COUNT), today);
  const outcomes = habits.flatMap((habit) => [...getOutcomesByDate(habit, dates, today).values()]);
  return { doneCount: outcomes.filter(Boolean).length, scheduledCount: outcomes.length };
}

/** Returns null when nothing was scheduled. */
export function getCompletionRatio({ doneCount, scheduledCount }: Completion): number | null {
  return scheduledCount === 0 ? null : doneCount / scheduledCount;
}
