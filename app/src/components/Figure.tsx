import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  caption?: string;
  /** For the one main number of a screen. */
  isLarge?: boolean;
  className?: string;
}

/** A large number with its unit and caption. */
export function Figure({ value, unit, caption, isLarge = false, className }: FigureProps) {
  return (
    <View className={cn('shrink', className)}>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant={isLarge ? 'display' : 'figure'} className="tabular-nums">
          {value}
        </Text>
        {unit ? <Text className="text-muted">{unit}</Text> : null}
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}
