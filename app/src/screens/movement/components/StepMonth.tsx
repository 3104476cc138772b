import { View } from 'react-native';

import { LegendItem } from '@/components/charts/LegendItem';
import { Figure } from '@/components/Figure';
import { getAverageSteps, listCompleteDays } from '@/lib/movement/step-counts';
import { formatInteger } from '@/lib/numbers/format';
import { useToday } from '@/stores/clock';

import { useMovementSettings } from '../hooks/useMovementSettings';
import type { StepPeriod } from '../hooks/useSteps';
import { StepChart } from './StepChart';

export const MONTH_DAY_COUNT = 30;

/** The figures and chart of a period that holds at least one count. */
export function StepMonth({ period }: { period: StepPeriod }) {
  const today = useToday();
  const { step_goal: stepGoal } = useMovementSettings();
  const counts = [...period.countsByDate.values()];
  const averageSteps = getAverageSteps(listCompleteDays(period.countsByDate, today));
  const goalDayCount = counts.filter(({ steps }) => steps >= stepGoal).length;
  return (
    <>
      <View className="flex-row gap-3">
        {averageSteps !== null && (
          <Figure className="flex-1" value={formatInteger(averageSteps)} caption="Daily average" />
        )}
        <Figure
          className="flex-1"
          value={String(goalDayCount)}
          unit={goalDayCount === 1 ? 'day' : 'days'}
          caption="Goal reached"
        />
      </View>
      <StepChart period={period} isHighlighted={({ steps }) => steps >= stepGoal} />
      <LegendItem color="movement" label={`${formatInteger(stepGoal)} steps or more`} />
    </>
  );
}
