import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Text } from '@/components/Text';
import type { MoodRecord } from '@/lib/mood/entry';
import { countFeelings } from '@/lib/mood/feeling-statistics';
import { formatCount } from '@/lib/numbers/format';

import { MoodTint } from '../MoodTint';

const SHOWN_FEELING_COUNT = 8;

/** The most used feeling words. Nothing is rendered without one. */
export function FeelingsCard({ entries }: { entries: readonly MoodRecord[] }) {
  const counts = countFeelings(entries).slice(0, SHOWN_FEELING_COUNT);
  const maximumCount = counts[0]?.entryCount;
  if (maximumCount === undefined) return null;
  return (
    <Card>
      <CardHeader title="In your words" subtitle="The feelings you named most" />
      <View className="flex-row flex-wrap gap-2">
        {counts.map(({ feeling, entryCount, meanScore }) => {
          const isMostUsed = entryCount === maximumCount && maximumCount > 1;
          const colorClassName = isMostUsed && 'text-score-foreground';
          return (
            <View
              key={feeling}
              accessible
              role="img"
              aria-label={`${feeling}, ${formatCount(entryCount, 'time')}`}
              className="max-w-full flex-row items-baseline gap-1.5 overflow-hidden rounded-full px-3.5 py-2"
            >
              <MoodTint score={meanScore} isSolid={isMostUsed} />
              <Text variant="label" className={cn('shrink', colorClassName)}>
                {feeling}
              </Text>
              <Text className={cn('text-sm tabular-nums', colorClassName)}>{entryCount}×</Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
