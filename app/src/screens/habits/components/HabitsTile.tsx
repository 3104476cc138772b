import Flame from 'lucide-react-native/icons/flame';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { ModuleTile } from '@/components/ModuleTile';
import { formatStreak } from '@/lib/habits/format';
import { getCompletionRatio, getDayCompletion, listHabitsOn } from '@/lib/habits/history';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { useHabits } from '../hooks/useHabits';

export function HabitsTile() {
  const navigation = useAppNavigation();
  const today = useToday();
  const habits = listHabitsOn(useHabits(), today, today);
  const completion = getDayCompletion(habits, today, today);
  const ratio = getCompletionRatio(completion);
  const longestStreak = Math.max(0, ...habits.map(({ currentStreak }) => currentStreak));
  return (
    <ModuleTile
      title="Habits"
      icon={Flame}
      color="accent"
      onPress={() => navigation.navigate('Habits')}
      emptyPrompt={habits.length === 0 ? 'Create a habit' : 'Nothing planned today'}
      figure={
        ratio === null
          ? null
          : {
              value: String(completion.doneCount),
              unit: `of ${completion.scheduledCount}`,
              caption: longestStreak > 0 ? formatStreak(longestStreak) : 'done today',
            }
      }
      visual={<ProgressRing progress={ratio ?? 0} color="accent" />}
    />
  );
}
