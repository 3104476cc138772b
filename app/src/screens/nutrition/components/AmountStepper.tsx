import GlassWater from 'lucide-react-native/icons/glass-water';
import { View } from 'react-native';

import { Figure } from '@/components/Figure';
import { Stepper } from '@/components/forms/Stepper';
import { InlineIcon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { formatFluidOunces, GLASS_ML } from '@/lib/nutrition/water';
import { useProfile } from '@/stores/profile';

interface AmountStepperProps {
  /** Completes the screen-reader names "Decrease …" and "Increase …". */
  label: string;
  range: { minimum: number; maximum: number };
  ml: number;
  onChange: (ml: number) => void;
}

export function AmountStepper({ label, range, ml, onChange }: AmountStepperProps) {
  const { units } = useProfile();
  return (
    <View className="py-3">
      <Stepper {...range} label={label} step={GLASS_ML} value={ml} onChange={onChange}>
        <Figure isLarge value={formatInteger(ml)} unit="ml" />
        <View className="flex-row items-center gap-1.5">
          <InlineIcon icon={GlassWater} color="nutrition" size={16} />
          <Text className="text-muted">{formatCount(ml / GLASS_ML, 'glass', 'glasses')}</Text>
        </View>
        {units === 'imperial' && <Text variant="caption">{formatFluidOunces(ml)}</Text>}
      </Stepper>
    </View>
  );
}
