import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { formatCompletionPercent } from '@/lib/habits/format';
import { getRecentCompletion, type HabitHistory, RECENT_DAY_COUNT } from '@/lib/habits/history';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { useToday } from '@/stores/clock';

import { useScheduleFormat } from '../hooks/useScheduleFormat';

export function StreakCard({ habit }: { habit: HabitHistory }) {
  const today = useToday();
  const formatSchedule = useScheduleFormat();
  const { currentStreak, bestStreak } = habit;
  return (
    <Card glow={{ color: 'accent' }} className="gap-4">
      <View className="flex-row items-center gap-4">
        <IconBadge icon={Flame} size={64} isSolid={currentStreak > 0} />
        <View className="flex-1">
          <Text variant="label">Current streak</Text>
          <Text variant="title" className="tabular-nums">
            {formatCount(currentStreak, 'day')}
          </Text>
          <Text variant="caption">{formatSchedule(habit.data)}</Text>
        </View>
      </View>
      <View className="h-px bg-separator" />
      <View className="flex-row gap-3">
        <Figure
          className="flex-1"
          value={formatInteger(bestStreak)}
          unit={bestStreak === 1 ? 'day' : 'days'}
          caption="Best streak"
        />
        <Figure
          className="flex-1"
          value={formatCompletionPercent(getRecentCompletion([habit], today))}
          caption={`Last ${RECENT_DAY_COUNT} days`}
        />
      </View>
    </Card>
  );
}
