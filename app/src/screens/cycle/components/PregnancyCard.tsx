import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { getGestationalAge, PREGNANCY_DAY_COUNT } from '@/lib/cycle/pregnancy';
import { formatCount } from '@/lib/numbers/format';
import { formatDate } from '@/lib/time/format';
import { useToday } from '@/stores/clock';

import { TrimesterBar } from './TrimesterBar';

export function PregnancyCard({ dueDate }: { dueDate: string }) {
  const { weeks, days, daysToGo } = getGestationalAge(dueDate, useToday());
  return (
    <Card glow={{ color: 'cycle', origin: 'top' }} className="items-center gap-4 pt-6">
      <ProgressRing
        progress={1 - daysToGo / PREGNANCY_DAY_COUNT}
        color="cycle"
        size={224}
        strokeWidth={18}
      >
        <Text variant="title" maxFontSizeMultiplier={1.15}>
          {formatCount(weeks, 'week')}
        </Text>
        <Text maxFontSizeMultiplier={1.4} className="text-muted">
          and {formatCount(days, 'day')}
        </Text>
      </ProgressRing>
      <View className="flex-row flex-wrap justify-around gap-3 self-stretch">
        <Figure className="items-center" value={formatDate(dueDate, 'd MMM')} caption="Due date" />
        <Figure
          className="items-center"
          value={formatCount(Math.abs(daysToGo), 'day')}
          caption={daysToGo >= 0 ? 'To go' : 'Since the due date'}
        />
      </View>
      <TrimesterBar weekCount={weeks} />
      <Text variant="caption" className="text-center">
        Cycle estimates are paused.
      </Text>
    </Card>
  );
}
