import { View } from 'react-native';

import { Text } from '../Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** For the main amount of a card. */
  isLarge?: boolean;
}

/** A label and its value on one line, or on two where they do not fit. */
export function DetailRow({ label, value, isLarge = false }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text className="shrink text-muted">{label}</Text>
      <Text selectable variant={isLarge ? 'section' : 'label'} className="shrink">
        {value}
      </Text>
    </View>
  );
}
