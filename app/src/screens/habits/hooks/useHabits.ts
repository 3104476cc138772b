import type { HabitHistory } from '@/lib/habits/history';
import { useToday } from '@/stores/clock';
import { useRecordSelector } from '@/stores/records';

import { listHabitHistories } from '../habit-histories';

export function useHabits(): readonly HabitHistory[] {
  const today = useToday();
  return useRecordSelector((store) => listHabitHistories(store, today));
}

export function useHabit(habitId: string | undefined): HabitHistory | undefined {
  return useHabits().find(({ id }) => id === habitId);
}
