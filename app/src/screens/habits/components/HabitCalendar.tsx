import { cn } from 'heroui-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { HabitHistory } from '@/lib/habits/history';
import { isScheduledOn } from '@/lib/habits/schedule';
import { getMonth } from '@/lib/time/calendar';
import { formatDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { useHabitActions } from '../hooks/useHabitActions';

export function HabitCalendar({ habit }: { habit: HabitHistory }) {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const { toggleCheck } = useHabitActions();

  function renderDay(date: string) {
    const isChecked = habit.checkedDates.has(date);
    const isScheduled = isScheduledOn(habit.schedules, date);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${formatDate(date, 'EEEE d MMMM')}${isScheduled ? '' : ', not planned'}`}
        disabled={date > today && !isChecked}
        onPress={() => toggleCheck(habit, date)}
        className="h-11 w-full items-center justify-center"
      >
        <View
          className={cn(
            'aspect-square w-[86%] max-w-10 items-center justify-center rounded-full',
            isScheduled && 'bg-inset',
            date === today && 'border-2 border-accent',
            isChecked && 'bg-accent',
          )}
        >
          <Text
            maxFontSizeMultiplier={1.3}
            className={cn(
              'text-[14px] tabular-nums',
              !isScheduled && 'text-muted',
              isChecked && 'font-bold text-accent-foreground',
            )}
          >
            {formatDate(date, 'd')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Card className="pt-3">
      <MonthCalendar
        month={month}
        maximumMonth={getMonth(today)}
        onMonthChange={setMonth}
        renderDay={renderDay}
      />
      <Text variant="caption" className="text-center">
        Tap a day to tick it. Streaks count planned days.
      </Text>
    </Card>
  );
}
