import { cn } from 'heroui-native';
import Footprints from 'lucide-react-native/icons/footprints';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Figure } from '@/components/Figure';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTotalDistanceValue } from '@/lib/movement/format';
import type { WeekTotals } from '@/lib/movement/totals';
import { formatInteger } from '@/lib/numbers/format';
import { getDistanceUnitLabel } from '@/lib/run/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';

import { useMovementSettings } from '../hooks/useMovementSettings';
import { useStepPeriod, useTodaySteps } from '../hooks/useSteps';
import { StepChart } from './StepChart';
import { StepStatusPanel } from './StepStatusPanel';

/** Today's steps, the current `week` of workouts and the last seven days of steps. */
export function MovementSummaryCard({ week }: { week: WeekTotals | undefined }) {
  const { units } = useProfile();
  const today = useToday();
  const period = useStepPeriod(7);
  const isStacked = useIsLargeText();
  return (
    <Card>
      <View className={cn('gap-4', isStacked ? 'items-start' : 'flex-row items-center')}>
        <StepRing />
        <View className={cn('gap-3', !isStacked && 'flex-1')}>
          <Figure
            value={formatTotalDistanceValue(week?.runMeters ?? 0, units)}
            unit={getDistanceUnitLabel(units)}
            caption="Run this week"
          />
          <Figure value={formatInteger(week?.minutes ?? 0)} unit="min" caption="Active this week" />
        </View>
      </View>
      {period.countsByDate.size > 0 && (
        <StepChart period={period} height={84} isHighlighted={({ date }) => date === today} />
      )}
      <StepStatusPanel />
    </Card>
  );
}

function StepRing() {
  const navigation = useAppNavigation();
  const { step_goal: stepGoal } = useMovementSettings();
  const count = useTodaySteps();
  const goalText = formatInteger(stepGoal);
  return (
    <Touchable
      accessibilityHint="Changes the daily goal"
      onPress={() => navigation.navigate('StepGoal')}
    >
      <ProgressRing
        progress={(count?.steps ?? 0) / stepGoal}
        color="movement"
        size={144}
        strokeWidth={13}
      >
        {count ? (
          <Text variant="figure" maxFontSizeMultiplier={1.15}>
            {formatInteger(count.steps)}
          </Text>
        ) : (
          <View className="pb-1">
            <Icon icon={Footprints} color="movement" size={30} />
          </View>
        )}
        <Text variant="caption" maxFontSizeMultiplier={1.15} className="w-27 text-center">
          {count ? `of ${goalText} steps` : `Goal ${goalText}`}
        </Text>
        {count?.is_partial && (
          <Text maxFontSizeMultiplier={1.15} className="font-semibold text-movement text-xs">
            Partial
          </Text>
        )}
      </ProgressRing>
    </Touchable>
  );
}
