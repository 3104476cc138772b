import { cn } from 'heroui-native';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { Text } from '../Text';
import { type ColorName, useFillColor } from '../theme/colors';

interface MeterRowProps {
  label: string;
  valueLabel: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  color: ColorName;
  isDimmed?: boolean;
  /** Sets the width of the label column. Large text takes a line of its own. */
  labelClassName?: string;
}

/** One labelled horizontal bar. */
export function MeterRow({
  label,
  valueLabel,
  fraction,
  color,
  isDimmed = false,
  labelClassName = 'w-[36%]',
}: MeterRowProps) {
  const backgroundColor = useFillColor(color);
  const isLargeText = useIsLargeText();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <Text
        variant="caption"
        className={cn('text-[14px]', isLargeText ? 'w-full' : labelClassName)}
      >
        {label}
      </Text>
      <View className="flex-1">
        <View
          className="h-2.5 rounded-full"
          style={{
            backgroundColor,
            width: `${Math.min(fraction, 1) * 100}%`,
            opacity: isDimmed ? 0.4 : 1,
          }}
        />
      </View>
      <Text className="min-w-9 text-right font-semibold text-[14px] tabular-nums">
        {valueLabel}
      </Text>
    </View>
  );
}
