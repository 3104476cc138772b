import { View } from 'react-native';

import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';

/** The large face that heads a day or a week. */
export function MoodSummary({ mean, caption }: { mean: number; caption?: string }) {
  return (
    <View className="items-center pb-1">
      <MoodFace score={mean} size={88} />
      <View className="mt-3 flex-row flex-wrap items-baseline justify-center gap-x-2">
        <Text variant="figure">{getMoodLabel(mean)}</Text>
        <Text className="text-muted tabular-nums">{mean.toFixed(1)} of 5</Text>
      </View>
      {caption && (
        <Text variant="caption" className="text-center">
          {caption}
        </Text>
      )}
    </View>
  );
}
