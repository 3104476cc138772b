import Footprints from 'lucide-react-native/icons/footprints';

import { TrendCard } from '@/components/TrendCard';
import { useAppNavigation } from '@/navigation/hooks';

import { useStepPeriod } from '../hooks/useSteps';
import { useWeekTotals, WEEK_COUNT } from '../hooks/useWorkouts';
import { MONTH_DAY_COUNT, StepMonth } from './StepMonth';
import { WeeklyTotals } from './WeeklyTotals';

export function MovementTrendCards() {
  const navigation = useAppNavigation();
  const period = useStepPeriod(MONTH_DAY_COUNT);
  const weeks = useWeekTotals();
  const cardProps = {
    title: 'Movement',
    icon: Footprints,
    color: 'movement' as const,
    onPress: () => navigation.navigate('Movement'),
  };
  if (period.countsByDate.size > 0) {
    return (
      <TrendCard {...cardProps} subtitle={`Steps, last ${MONTH_DAY_COUNT} days`}>
        <StepMonth period={period} />
      </TrendCard>
    );
  }
  if (weeks.some(({ workoutCount }) => workoutCount > 0)) {
    return (
      <TrendCard {...cardProps} subtitle={`Workouts, last ${WEEK_COUNT} weeks`}>
        <WeeklyTotals weeks={weeks} />
      </TrendCard>
    );
  }
  return <TrendCard {...cardProps} subtitle="Count steps or add a workout to see your weeks" />;
}
