import { useRecordActions } from '@/components/hooks/useRecordActions';
import { getCheckId, type HabitChanges, updateHabit } from '@/lib/habits/habit';
import type { HabitHistory } from '@/lib/habits/history';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';

interface HabitActions {
  toggleCheck: (habit: HabitHistory, date: string) => void;
  /** Returns whether the changes were saved. */
  saveChanges: (habit: HabitHistory, changes: HabitChanges, message: string) => boolean;
}

export function useHabitActions(): HabitActions {
  const today = useToday();
  const { haptics } = useDevice();
  const { saveRecord, saveRecordWithUndo, removeRecord } = useRecordActions();
  return {
    toggleCheck({ id, data, checkedDates }, date) {
      const checkId = getCheckId(id, date);
      if (checkedDates.has(date)) removeRecord('habit_check', checkId, `Unticked ${data.name}`);
      else if (saveRecord('habit_check', checkId, { habit_id: id, date })) haptics.play('success');
    },
    saveChanges({ id, data, checkedDates }, changes, message) {
      const updated = updateHabit(data, changes, {
        today,
        isCheckedToday: checkedDates.has(today),
      });
      return saveRecordWithUndo('habit', id, updated, message);
    },
  };
}
