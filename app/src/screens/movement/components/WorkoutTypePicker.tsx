import { View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import type { WorkoutType } from '@/lib/movement/workout';
import { WORKOUT_TYPES } from '@/lib/movement/workout-types';

import { WORKOUT_ICONS } from '../workout-icons';

interface WorkoutTypePickerProps {
  types: readonly WorkoutType[];
  value: WorkoutType;
  onChange: (type: WorkoutType) => void;
}

export function WorkoutTypePicker({ types, value, onChange }: WorkoutTypePickerProps) {
  return (
    <View role="radiogroup" aria-label="Type of workout" className="flex-row flex-wrap gap-2">
      {types.map((type) => (
        <Chip
          key={type}
          role="radio"
          label={WORKOUT_TYPES[type].label}
          icon={WORKOUT_ICONS[type]}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  );
}
