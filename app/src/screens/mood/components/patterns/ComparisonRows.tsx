import { View } from 'react-native';

import { MeterRow } from '@/components/charts/MeterRow';
import type { ColorName } from '@/components/theme/colors';
import type { MoodPattern } from '@/lib/mood/patterns';
import { formatCount } from '@/lib/numbers/format';

import { MOOD_BAR_SCALE } from './mood-scale';

interface ComparisonRowsProps {
  comparison: Omit<MoodPattern, 'factor' | 'meanDifference'>;
  color: ColorName;
}

/** The mean mood and the day count on both sides of a factor. */
export function ComparisonRows({ comparison, color }: ComparisonRowsProps) {
  const { meanWith, meanWithout, dayCountWith, dayCountWithout } = comparison;
  const renderRow = (side: string, dayCount: number, mean: number, barColor: ColorName) => (
    <MeterRow
      label={`${side} · ${formatCount(dayCount, 'day')}`}
      labelClassName="w-[42%] min-w-33"
      valueLabel={mean.toFixed(1)}
      fraction={mean / MOOD_BAR_SCALE.maximum}
      color={barColor}
    />
  );
  return (
    <View className="gap-2.5">
      {renderRow('With', dayCountWith, meanWith, color)}
      {renderRow('Without', dayCountWithout, meanWithout, 'muted')}
    </View>
  );
}
