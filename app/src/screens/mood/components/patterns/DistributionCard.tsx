import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import type { ScoreShare } from '@/lib/mood/statistics';
import { formatCount } from '@/lib/numbers/format';

import { DistributionBar } from './DistributionBar';

export function DistributionCard({ distribution }: { distribution: ScoreShare[] }) {
  const totalCount = distribution.reduce((total, { entryCount }) => total + entryCount, 0);
  return (
    <Card>
      <CardHeader title="Mood mix" subtitle={formatCount(totalCount, 'check-in')} />
      <DistributionBar distribution={distribution} className="h-4" />
      <View className="flex-row pt-1">
        {distribution.map(({ score, share }) => (
          <View key={score} accessible className="flex-1 items-center">
            <MoodFace score={score} size={32} />
            <Text variant="label" maxFontSizeMultiplier={1.3} className="mt-1.5 tabular-nums">
              {Math.round(share * 100)}%
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {getMoodLabel(score)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
