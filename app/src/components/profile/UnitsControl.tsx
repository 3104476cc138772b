import { View } from 'react-native';

import type { Profile } from '@/stores/profile';

import { SegmentedControl } from '../forms/SegmentedControl';
import { Text } from '../Text';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const UNIT_EXAMPLES = { metric: 'Kilometres and kilograms', imperial: 'Miles and pounds' };

interface UnitsControlProps {
  value: Profile['units'];
  onChange: (units: Profile['units']) => void;
}

export function UnitsControl({ value, onChange }: UnitsControlProps) {
  return (
    <View className="gap-1.5">
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={value} onChange={onChange} />
      <Text variant="caption" className="px-1">
        {UNIT_EXAMPLES[value]}
      </Text>
    </View>
  );
}
