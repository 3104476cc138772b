import { cn } from 'heroui-native';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import { View } from 'react-native';

import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Text } from '@/components/Text';
import { useColors } from '@/components/theme/colors';
import { Touchable } from '@/components/Touchable';
import type { EntityData } from '@/services/records/entities';

type Flow = EntityData<'cycle_day'>['flow'];

const FLOW_OPTIONS = [
  { flow: 'none', label: 'None', dropCount: 0 },
  { flow: 'light', label: 'Light', dropCount: 1 },
  { flow: 'medium', label: 'Medium', dropCount: 2 },
  { flow: 'heavy', label: 'Heavy', dropCount: 3 },
] as const;

/** Pressing the selected flow clears it. */
export function FlowPicker({ value, onChange }: { value: Flow; onChange: (flow: Flow) => void }) {
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label="Period flow" className="gap-2">
      <Text variant="label">Period flow</Text>
      <View className="flex-row flex-wrap gap-2">
        {FLOW_OPTIONS.map(({ flow, label, dropCount }) => {
          const isSelected = flow === value;
          return (
            <Touchable
              key={flow}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : flow)}
              className={cn(
                'grow items-center gap-1.5 rounded-2xl py-3',
                isLargeText ? 'basis-2/5' : 'basis-0',
                isSelected ? 'bg-cycle' : 'bg-inset',
              )}
            >
              <Drops dropCount={dropCount} isSelected={isSelected} />
              <Text className={cn('font-semibold text-sm', isSelected && 'text-accent-foreground')}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function Drops({ dropCount, isSelected }: { dropCount: number; isSelected: boolean }) {
  const getColor = useColors(['accent-foreground', 'cycle']);
  const color = getColor(isSelected ? 'accent-foreground' : 'cycle');
  return (
    <View aria-hidden className="flex-row">
      {dropCount === 0 && <DropletOff size={18} color={color} />}
      {Array.from({ length: dropCount }, (_, index) => (
        <Droplet key={index} size={18} color={color} fill={color} />
      ))}
    </View>
  );
}
