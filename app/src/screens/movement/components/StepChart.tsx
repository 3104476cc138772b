import { BarChart } from '@/components/charts/BarChart';
import { getDateAxisLabels } from '@/lib/charts/date-labels';
import { formatStepAxisValue } from '@/lib/movement/format';
import type { StepCount } from '@/lib/movement/step-counts';
import { formatCount } from '@/lib/numbers/format';
import { formatRelativeDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { useMovementSettings } from '../hooks/useMovementSettings';
import type { StepPeriod } from '../hooks/useSteps';

interface StepChartProps {
  period: StepPeriod;
  isHighlighted: (count: StepCount) => boolean;
  height?: number;
}

function describeCount(count: StepCount | undefined): string {
  if (!count) return 'No count';
  return formatCount(count.steps, 'step') + (count.is_partial ? ', partial' : '');
}

export function StepChart({ period, isHighlighted, height }: StepChartProps) {
  const today = useToday();
  const { step_goal: stepGoal } = useMovementSettings();
  const { dates, countsByDate } = period;
  const axisLabels = getDateAxisLabels(dates, today);
  const counts = [...countsByDate.values()];
  const totalSteps = counts.reduce((sum, { steps }) => sum + steps, 0);
  return (
    <BarChart
      summary={`${formatCount(totalSteps, 'step')} over the last ${dates.length} days, counted on ${formatCount(counts.length, 'day')}`}
      color="movement"
      height={height}
      goal={stepGoal}
      formatAxisValue={formatStepAxisValue}
      bars={dates.map((date, index) => {
        const count = countsByDate.get(date);
        return {
          value: count?.steps ?? null,
          isDimmed: !count || !isHighlighted(count),
          axisLabel: axisLabels[index],
          detail: `${formatRelativeDate(date, today)} · ${describeCount(count)}`,
        };
      })}
    />
  );
}
