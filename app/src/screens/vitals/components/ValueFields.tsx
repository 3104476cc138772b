import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { useScaledWidth } from '@/components/hooks/useScaledWidth';
import type { VitalReading, VitalType } from '@/lib/vitals/reading';
import type { ReadingFormValues } from '@/lib/vitals/reading-form';
import type { DisplayUnit } from '@/lib/vitals/units';

import { TYPE_LABELS } from '../vital-labels';

// Holds three digits and "mmHg".
const MIN_PRESSURE_FIELD_WIDTH = 128;

interface ValueFieldsProps {
  control: Control<ReadingFormValues, unknown, VitalReading>;
  type: VitalType;
  unit: DisplayUnit;
  hint?: string;
}

export function ValueFields({ control, type, unit, hint }: ValueFieldsProps) {
  const minWidth = useScaledWidth(MIN_PRESSURE_FIELD_WIDTH);
  const fieldProps = {
    control,
    unit: unit.label,
    inputMode: unit.decimalCount > 0 ? 'decimal' : 'numeric',
    maxFontSizeMultiplier: 1.3,
    inputClassName: 'min-h-16 font-bold text-[26px] tabular-nums',
  } as const;

  if (type !== 'bp') {
    return (
      <FormTextField key={type} {...fieldProps} name={type} label={TYPE_LABELS[type]} hint={hint} />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow basis-[40%]" style={{ minWidth }}>
        <FormTextField {...fieldProps} name="bp" label="Systolic" />
      </View>
      <View className="grow basis-[40%]" style={{ minWidth }}>
        <FormTextField
          {...fieldProps}
          name="diastolic"
          dependentFields={['bp']}
          label="Diastolic"
        />
      </View>
    </View>
  );
}
