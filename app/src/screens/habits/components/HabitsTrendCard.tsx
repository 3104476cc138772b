import Flame from 'lucide-react-native/icons/flame';

import { TrendCard } from '@/components/TrendCard';
import { useAppNavigation } from '@/navigation/hooks';

import { useHabits } from '../hooks/useHabits';
import { CompletionOverview } from './CompletionOverview';

export function HabitsTrendCard() {
  const navigation = useAppNavigation();
  const habits = useHabits();
  return (
    <TrendCard
      title="Habits"
      subtitle={habits.length > 0 ? 'All habits, day by day' : 'Create a habit to see it build up'}
      icon={Flame}
      color="accent"
      onPress={() => navigation.navigate('Habits')}
    >
      {habits.length > 0 && <CompletionOverview habits={habits} />}
    </TrendCard>
  );
}
