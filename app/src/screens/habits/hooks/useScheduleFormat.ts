import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import type { HabitData } from '@/lib/habits/habit';
import { formatWeekdays } from '@/lib/habits/schedule';

/** Returns a function that formats a habit's days and time as "Weekdays at 7:30". */
export function useScheduleFormat(): (habit: HabitData) => string {
  const formatTime = useTimeFormat();
  return ({ weekdays, remind_at }) =>
    formatWeekdays(weekdays) + (remind_at ? ` at ${formatTime(remind_at)}` : '');
}
