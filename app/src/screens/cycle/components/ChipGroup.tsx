import { View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { Text } from '@/components/Text';

interface ChipGroupProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  selectedValues: readonly (Value | null)[];
  onToggle: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  title,
  options,
  selectedValues,
  onToggle,
}: ChipGroupProps<Value>) {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Text variant="label">{title}</Text>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </View>
    </View>
  );
}
