import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';

interface StepperProps {
  /** Completes the screen-reader names "Decrease …" and "Increase …". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
  /** The displayed value. */
  children: ReactNode;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
  children,
}: StepperProps) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <View aria-live="polite" className="shrink items-center">
        {children}
      </View>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
}
