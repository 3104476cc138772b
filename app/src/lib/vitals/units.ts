import type { components } from '@/services/api/schema';

import type { Units } from '../run/units';
import type { ValueRange, VitalReading, VitalType } from './reading';

export type GlucoseUnit = components['schemas']['VitalsSettingsData']['glucose_unit'];

const KILOGRAMS_PER_POUND = 0.45359237;

export interface DisplayUnit {
  label: string;
  /** How many of this unit make one stored unit. */
  factor: number;
  decimalCount: number;
}

export type DisplayUnits = Record<VitalType, DisplayUnit>;

export function getDisplayUnits(unitSystem: Units, glucoseUnit: GlucoseUnit): DisplayUnits {
  return {
    weight:
      unitSystem === 'metric'
        ? { label: 'kg', factor: 1, decimalCount: 1 }
        : { label: 'lb', factor: 1 / KILOGRAMS_PER_POUND, decimalCount: 1 },
    bp: { label: 'mmHg', factor: 1, decimalCount: 0 },
    glucose:
      glucoseUnit === 'mmol/L'
        ? { label: 'mmol/L', factor: 1, decimalCount: 1 }
        : { label: 'mg/dL', factor: 18, decimalCount: 0 },
    hr: { label: 'bpm', factor: 1, decimalCount: 0 },
  };
}

/** Converts a stored `value` to `unit`, and formats it without the unit's label. */
export function formatValue(value: number, unit: DisplayUnit): string {
  return (value * unit.factor).toFixed(unit.decimalCount);
}

/** Returns "72.5", or "118/76" where there are two values. */
export function formatValues(
  { value1, value2 }: Pick<VitalReading, 'value1' | 'value2'>,
  unit: DisplayUnit,
): string {
  const first = formatValue(value1, unit);
  return value2 === null ? first : `${first}/${formatValue(value2, unit)}`;
}

/** Formats a stored `difference` with its sign: "+0.4", "−1.2" or "0.0". */
export function formatDifference(difference: number, unit: DisplayUnit): string {
  const magnitude = formatValue(Math.abs(difference), unit);
  if (Number(magnitude) === 0) return magnitude;
  return `${difference > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns "44.1 to 881.8 lb". The bounds are rounded inwards, so that both are accepted. */
export function formatRange([minimum, maximum]: ValueRange, unit: DisplayUnit): string {
  const scale = 10 ** unit.decimalCount;
  const lowest = Math.ceil(minimum * unit.factor * scale) / scale;
  const highest = Math.floor(maximum * unit.factor * scale) / scale;
  return `${lowest} to ${highest} ${unit.label}`;
}
