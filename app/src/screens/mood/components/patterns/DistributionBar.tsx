import { cn } from 'heroui-native';
import { View } from 'react-native';

import { getMoodColor } from '@/components/mood/mood-scores';
import { useColors } from '@/components/theme/colors';
import type { ScoreShare } from '@/lib/mood/statistics';

interface DistributionBarProps {
  distribution: ScoreShare[];
  /** Sets the height. */
  className: string;
}

/** Decorative: one segment per score, from the lowest to the highest. */
export function DistributionBar({ distribution, className }: DistributionBarProps) {
  const getColor = useColors(distribution.map(({ score }) => getMoodColor(score)));
  return (
    <View aria-hidden className={cn('flex-row gap-0.5 overflow-hidden rounded-full', className)}>
      {distribution
        .filter(({ share }) => share > 0)
        .map(({ score, share }) => (
          <View
            key={score}
            style={{ flex: share, backgroundColor: getColor(getMoodColor(score)) }}
          />
        ))}
    </View>
  );
}
