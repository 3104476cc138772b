import type { components } from '@/services/api/schema';

export type VitalReading = components['schemas']['VitalReadingData'];
export type VitalType = VitalReading['type'];
export type VitalContext = NonNullable<VitalReading['context']>;

/** Inclusive. */
export type ValueRange = readonly [minimum: number, maximum: number];

interface VitalLimits {
  /** The unit in which values are stored. */
  unit: VitalReading['unit'];
  value1: ValueRange;
  /** The diastolic pressure. No other type has a second value. */
  value2?: ValueRange;
}

export const VITAL_TYPES = ['weight', 'bp', 'glucose', 'hr'] as const satisfies VitalType[];

export const LIMITS_BY_TYPE: Record<VitalType, VitalLimits> = {
  weight: { unit: 'kg', value1: [20, 400] },
  bp: { unit: 'mmHg', value1: [60, 260], value2: [30, 160] },
  glucose: { unit: 'mmol/L', value1: [1, 40] },
  hr: { unit: 'bpm', value1: [25, 250] },
};

/** The contexts that the form offers for each type. */
export const CONTEXTS_BY_TYPE: Record<VitalType, readonly VitalContext[]> = {
  weight: ['after_waking', 'after_exercise', 'before_bed'],
  bp: ['after_waking', 'resting', 'after_exercise', 'before_bed'],
  glucose: ['fasting', 'before_meal', 'after_meal', 'before_bed'],
  hr: ['after_waking', 'resting', 'after_exercise', 'before_bed'],
};
