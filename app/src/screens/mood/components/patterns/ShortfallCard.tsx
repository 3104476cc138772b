import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Icon } from '@/components/Icon';
import { MIN_DAY_COUNT_PER_SIDE, type PatternShortfall } from '@/lib/mood/patterns';
import { formatCount } from '@/lib/numbers/format';

import type { MoodAnalysis } from '../../analyze-mood';
import { describeFactor } from '../../describe-factor';

interface ShortfallCardProps {
  analysis: MoodAnalysis;
  shortfall: PatternShortfall;
}

function describeNextStep({ analysis, shortfall }: ShortfallCardProps): string {
  const { nearestFactor, missingDayCount } = shortfall;
  const factor = nearestFactor && analysis.factorById.get(nearestFactor.factor);
  if (!factor) {
    return `Add tags as you check in. A tag needs ${MIN_DAY_COUNT_PER_SIDE} days with it and ${MIN_DAY_COUNT_PER_SIDE} without.`;
  }
  const { missingDayCountWith, missingDayCountWithout } = nearestFactor;
  if (missingDayCountWith + missingDayCountWithout < missingDayCount) {
    return 'Keep checking in, on ordinary days too, and tag what was part of them.';
  }
  const missingSides = [
    missingDayCountWith > 0 && `${formatCount(missingDayCountWith, 'more day')} like that`,
    missingDayCountWithout > 0 && formatCount(missingDayCountWithout, 'other day'),
  ].filter(Boolean);
  return `Comparing days ${describeFactor(factor).phrase} takes ${missingSides.join(' and ')}.`;
}

/** Says how much more data the patterns need. */
export function ShortfallCard({ analysis, shortfall }: ShortfallCardProps) {
  const { loggedDayCount } = analysis;
  const { missingDayCount } = shortfall;
  return (
    <Card className="flex-row items-center">
      <ProgressRing
        color="mood-fill"
        size={52}
        progress={loggedDayCount / (loggedDayCount + missingDayCount)}
      >
        <Icon icon={Sparkles} color="mood" />
      </ProgressRing>
      <View className="flex-1">
        <CardHeader
          title={`Patterns need at least ${formatCount(missingDayCount, 'more day')}`}
          subtitle={describeNextStep({ analysis, shortfall })}
        />
      </View>
    </Card>
  );
}
