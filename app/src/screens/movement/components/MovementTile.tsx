import Footprints from 'lucide-react-native/icons/footprints';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { ModuleTile } from '@/components/ModuleTile';
import { sumWorkouts } from '@/lib/movement/totals';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

import { useMovementSettings } from '../hooks/useMovementSettings';
import { useTodaySteps } from '../hooks/useSteps';

export function MovementTile() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { step_goal: stepGoal } = useMovementSettings();
  const count = useTodaySteps();
  const { workoutCount, minutes } = sumWorkouts(useRecordsInRange('workout', today, today));

  function getFigure() {
    if (workoutCount > 0 && !count?.steps) {
      const caption = formatCount(workoutCount, 'workout');
      return { value: formatInteger(minutes), unit: 'min', caption };
    }
    if (!count) return null;
    const caption = count.is_partial ? 'steps, partial' : `of ${formatInteger(stepGoal)} steps`;
    return { value: formatInteger(count.steps), caption };
  }

  return (
    <ModuleTile
      title="Movement"
      icon={Footprints}
      color="movement"
      onPress={() => navigation.navigate('Movement')}
      emptyPrompt="Count steps or start a run"
      figure={getFigure()}
      visual={
        count && <ProgressRing progress={count.steps / stepGoal} color="movement" size={40} />
      }
    />
  );
}
