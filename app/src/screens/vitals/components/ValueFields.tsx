import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import type { VitalReading, VitalType } from '@/lib/vitals/reading';
import type { ReadingFormValues } from '@/lib/vitals/reading-form';
import type { DisplayUnit } from '@/lib/vitals/units';

import { TYPE_LABELS } from '../vital-labels';

interface ValueFieldsProps {
  control: Control<ReadingFormValues, unknown, VitalReading>;
  type: VitalType;
  unit: DisplayUnit;
  hint?: string;
}

export function ValueFields({ control, type, unit, hint }: ValueFieldsProps) {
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
    <View className="flex-row gap-2">
      <FormTextField {...fieldProps} name="bp" label="Systolic" className="flex-1" />
      <FormTextField
        {...fieldProps}
        name="diastolic"
        dependentFields={['bp']}
        label="Diastolic"
        className="flex-1"
      />
    </View>
  );
}
