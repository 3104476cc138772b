import { cn } from 'heroui-native';
import type { Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import type { VitalReading, VitalType } from '@/lib/vitals/reading';
import type { ReadingFormValues } from '@/lib/vitals/reading-form';
import type { DisplayUnit } from '@/lib/vitals/units';

import { TYPE_LABELS } from '../vital-labels';

// Beyond this, three digits and the unit no longer fit in half of a narrow screen.
const MAXIMUM_ROW_FONT_SCALE = 1.1;

interface ValueFieldsProps {
  control: Control<ReadingFormValues, unknown, VitalReading>;
  type: VitalType;
  unit: DisplayUnit;
  hint?: string;
}

export function ValueFields({ control, type, unit, hint }: ValueFieldsProps) {
  const isRow = useWindowDimensions().fontScale <= MAXIMUM_ROW_FONT_SCALE;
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
    <View className={cn('gap-2', isRow && 'flex-row')}>
      <FormTextField {...fieldProps} name="bp" label="Systolic" className={cn(isRow && 'flex-1')} />
      <FormTextField
        {...fieldProps}
        name="diastolic"
        dependentFields={['bp']}
        label="Diastolic"
        className={cn(isRow && 'flex-1')}
      />
    </View>
  );
}
