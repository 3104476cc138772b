import { CheckedDates } from '@/lib/habits/checked-dates';
import { compareHabits } from '@/lib/habits/habit';
import { buildHabitHistory, type HabitHistory } from '@/lib/habits/history';
import type { LocalRecord } from '@/services/records/entities';
import type { RecordStore } from '@/services/records/record-store';

const cacheByStore = new WeakMap<RecordStore, { inputs: unknown[]; histories: HabitHistory[] }>();
const cacheByHabit = new WeakMap<LocalRecord<'habit'>, { today: string; history: HabitHistory }>();

/** A tick changes one habit, so the others keep their streaks. */
function getHabitHistory(habit: LocalRecord<'habit'>, checkedDates: CheckedDates, today: string) {
  const cached = cacheByHabit.get(habit);
  if (cached?.today === today && cached.history.checkedDates.equals(checkedDates)) {
    return cached.history;
  }
  const history = buildHabitHistory(habit, checkedDates, today);
  cacheByHabit.set(habit, { today, history });
  return history;
}

/**
 * Every habit in list order, with its checks and streaks. It reads one summary per month and no
 * check row, and keeps its identity until a habit, a check or `today` changes. A check whose habit
 * has not been pulled yet is left out.
 */
export function listHabitHistories(store: RecordStore, today: string): readonly HabitHistory[] {
  const habits = store.listAll('habit');
  const summaries = store.listMonthSummaries('habit_check');
  const inputs = [habits, summaries, today];
  const cached = cacheByStore.get(store);
  if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.histories;

  const histories = habits
    .map((habit) => getHabitHistory(habit, new CheckedDates(habit.id, summaries), today))
    .sort((first, second) => compareHabits(first.data, second.data));
  cacheByStore.set(store, { inputs, histories });
  return histories;
}
