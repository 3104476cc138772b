import { cn } from 'heroui-native';
import { View } from 'react-native';

import type { HabitHistory } from '@/lib/habits/history';
import { isScheduledOn } from '@/lib/habits/schedule';
import { listDates, shiftDate } from '@/lib/time/calendar';

const DAY_COUNT = 14;

/** Decorative: the days up to `lastDate`, marked as in the heat map. */
export function RecentDays({ habit, lastDate }: { habit: HabitHistory; lastDate: string }) {
  function getMarkClassName(date: string): string {
    if (habit.checkedDates.has(date)) return 'h-2 w-full bg-accent';
    return isScheduledOn(habit.schedules, date) ? 'h-2 w-full bg-separator' : 'size-1 bg-separator';
  }

  return (
    <View aria-hidden className="h-2 flex-row gap-0.75">
      {listDates(shiftDate(lastDate, 1 - DAY_COUNT), lastDate).map((date) => (
        <View key={date} className="flex-1 items-center justify-center">
          <View className={cn('rounded-full', getMarkClassName(date))} />
        </View>
      ))}
    </View>
  );
}
