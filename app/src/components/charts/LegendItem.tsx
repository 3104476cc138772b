import { View } from 'react-native';

import { Text } from '../Text';
import { type ColorName, useColor } from '../theme/colors';

/** Names the series that a chart draws in `color`. */
export function LegendItem({ color, label }: { color: ColorName; label: string }) {
  const backgroundColor = useColor(color);
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="size-2 rounded-full" style={{ backgroundColor }} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
