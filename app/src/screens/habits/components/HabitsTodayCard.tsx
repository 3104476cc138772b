import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { listScheduledHabits } from '@/lib/habits/history';
import { useToday } from '@/stores/clock';

import { useHabitActions } from '../hooks/useHabitActions';
import { useHabits } from '../hooks/useHabits';
import { CheckMark } from './CheckMark';

export function HabitsTodayCard() {
  const today = useToday();
  const habits = listScheduledHabits(useHabits(), today, today);
  const { toggleCheck } = useHabitActions();
  if (habits.length === 0) return null;

  const isComplete = habits.every(({ checkedDates }) => checkedDates.has(today));
  return (
    <Card>
      <Text variant="heading" role="heading">
        {isComplete ? 'Habits done for today' : "Today's habits"}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {habits.map((habit) => {
          const isChecked = habit.checkedDates.has(today);
          return (
            <Touchable
              key={habit.id}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={habit.data.name}
              onPress={() => toggleCheck(habit, today)}
              className="min-h-11 max-w-full flex-row items-center gap-2 rounded-3xl bg-inset py-1.5 pr-4 pl-2.5"
            >
              <CheckMark isChecked={isChecked} size={24} />
              <Text className={cn('shrink font-semibold text-[14px]', isChecked && 'text-muted')}>
                {habit.data.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
