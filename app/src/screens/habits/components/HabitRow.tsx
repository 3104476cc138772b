import { cn } from 'heroui-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRowContent } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { formatStreak } from '@/lib/habits/format';
import type { HabitHistory } from '@/lib/habits/history';
import { isScheduledOn } from '@/lib/habits/schedule';
import { useAppNavigation } from '@/navigation/hooks';

import { useHabitActions } from '../hooks/useHabitActions';
import { useScheduleFormat } from '../hooks/useScheduleFormat';
import { CheckMark } from './CheckMark';
import { RecentDays } from './RecentDays';
import { StreakBadge } from './StreakBadge';

export function HabitRow({ habit, date }: { habit: HabitHistory; date: string }) {
  const navigation = useAppNavigation();
  const formatSchedule = useScheduleFormat();
  const { toggleCheck } = useHabitActions();
  const { name } = habit.data;
  const isChecked = habit.checkedDates.has(date);
  const isScheduled = isScheduledOn(habit.schedules, date);
  const subtitle = `${isScheduled ? '' : 'Not planned · '}${formatSchedule(habit.data)}`;
  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={name}
        onPress={() => toggleCheck(habit, date)}
        className={cn(
          '-ml-1 min-h-16 w-12 items-center justify-center',
          !isScheduled && !isChecked && 'opacity-40',
        )}
      >
        <CheckMark isChecked={isChecked} size={38} />
      </Touchable>
      <Touchable
        aria-label={`${name}, ${formatStreak(habit.currentStreak)}, ${subtitle}`}
        onPress={() => navigation.navigate('Habit', { habitId: habit.id })}
        className="flex-1 gap-2 py-3.5"
      >
        <View className="flex-row items-center gap-2">
          <ListRowContent
            title={name}
            subtitle={subtitle}
            trailing={<StreakBadge dayCount={habit.currentStreak} />}
          />
          <Icon icon={ChevronRight} color="muted" size={18} />
        </View>
        <RecentDays habit={habit} lastDate={date} />
      </Touchable>
    </View>
  );
}
