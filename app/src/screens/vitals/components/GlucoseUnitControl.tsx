import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useSaveGlucoseUnit } from '@/components/hooks/useVitalUnits';
import type { GlucoseUnit } from '@/lib/vitals/units';

const OPTIONS = [
  { value: 'mmol/L', label: 'mmol/L' },
  { value: 'mg/dL', label: 'mg/dL' },
] as const;

interface GlucoseUnitControlProps {
  value: GlucoseUnit;
  onChange?: (unit: GlucoseUnit) => void;
}

/** Saves the choice as the member's setting. */
export function GlucoseUnitControl({ value, onChange }: GlucoseUnitControlProps) {
  const saveGlucoseUnit = useSaveGlucoseUnit();
  return (
    <SegmentedControl
      label="Glucose unit"
      options={OPTIONS}
      value={value}
      onChange={(unit) => {
        saveGlucoseUnit(unit);
        onChange?.(unit);
      }}
    />
  );
}
