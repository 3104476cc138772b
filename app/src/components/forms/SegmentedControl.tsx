import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** The screen-reader name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-inset p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-9 flex-1 items-center justify-center rounded-full px-1',
              isSelected && 'bg-segment',
            )}
          >
            <Text
              maxFontSizeMultiplier={1.3}
              className={cn('text-center font-semibold text-[14px]', !isSelected && 'text-muted')}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
