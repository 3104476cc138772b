import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  caption?: string;
  className?: string;
}

/** A large number with its unit and caption. */
export function Figure({ value, unit, caption, className }: FigureProps) {
  return (
    <View className={cn('shrink', className)}>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="figure">{value}</Text>
        {unit ? <Text className="text-muted">{unit}</Text> : null}
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}
