import { View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { Text } from '@/components/Text';
import { CONTEXTS_BY_TYPE, type VitalContext, type VitalType } from '@/lib/vitals/reading';

import { CONTEXT_LABELS } from '../vital-labels';

interface ContextChipsProps {
  type: VitalType;
  value: VitalContext | null;
  onChange: (context: VitalContext | null) => void;
}

/** Pressing the selected chip clears it. */
export function ContextChips({ type, value, onChange }: ContextChipsProps) {
  return (
    <View className="gap-2">
      <Text variant="caption" className="px-1 font-medium">
        Context, if you like
      </Text>
      <View role="radiogroup" aria-label="Context" className="flex-row flex-wrap gap-2">
        {CONTEXTS_BY_TYPE[type].map((context) => (
          <Chip
            key={context}
            role="radio"
            label={CONTEXT_LABELS[context]}
            isSelected={context === value}
            onPress={() => onChange(context === value ? null : context)}
          />
        ))}
      </View>
    </View>
  );
}
