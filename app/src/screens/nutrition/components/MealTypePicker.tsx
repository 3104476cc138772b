import { cn } from 'heroui-native';
import { View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MEAL_LABELS, MEAL_TYPES, type MealType } from '@/lib/nutrition/meals';

import { MEAL_APPEARANCE } from '../meal-appearance';

interface MealTypePickerProps {
  value: MealType;
  onChange: (type: MealType) => void;
}

export function MealTypePicker({ value, onChange }: MealTypePickerProps) {
  return (
    <View role="radiogroup" aria-label="Meal" className="flex-row">
      {MEAL_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          className={cn(
            'flex-1 items-center gap-1.5 rounded-2xl py-2.5',
            type === value && 'bg-inset',
          )}
        >
          <IconBadge {...MEAL_APPEARANCE[type]} size={44} isSolid={type === value} />
          <Text
            maxFontSizeMultiplier={1.2}
            className={cn('font-semibold text-sm', type !== value && 'text-muted')}
          >
            {MEAL_LABELS[type]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
