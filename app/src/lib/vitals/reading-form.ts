import { z } from 'zod';

import { parseDecimal } from '../numbers/parse-decimal';
import type { LocalInstant } from '../time/local-time';
import {
  LIMITS_BY_TYPE,
  type ValueRange,
  VITAL_TYPES,
  type VitalContext,
  type VitalReading,
  type VitalType,
} from './reading';
import { type DisplayUnit, type DisplayUnits, formatRange, formatValue } from './units';

// Each type has its own text field, so that changing the type loses nothing typed. The field `bp`
// is the systolic pressure.
const fieldsSchema = z.object({
  type: z.enum(VITAL_TYPES),
  weight: z.string(),
  bp: z.string(),
  diastolic: z.string(),
  glucose: z.string(),
  hr: z.string(),
  context: z.custom<VitalContext | null>(),
  instant: z.custom<LocalInstant>(),
});

export type ReadingFormValues = z.infer<typeof fieldsSchema>;

export function createBlankFormValues(type: VitalType, instant: LocalInstant): ReadingFormValues {
  return { type, weight: '', bp: '', diastolic: '', glucose: '', hr: '', context: null, instant };
}

export function toReadingFormValues(reading: VitalReading, units: DisplayUnits): ReadingFormValues {
  const { type, value1, value2, context, at, utc_offset_minutes } = reading;
  return {
    ...createBlankFormValues(type, { at, utc_offset_minutes }),
    [type]: formatValue(value1, units[type]),
    diastolic: value2 === null ? '' : formatValue(value2, units[type]),
    context,
  };
}

interface ValueRules {
  range: ValueRange;
  unit: DisplayUnit;
  savedValue: number | null;
}

/** Returns the value in the stored unit, or the error in the member's words. */
function parseValue(text: string, { range, unit, savedValue }: ValueRules): number | string {
  // Converting the rounded text back would change the stored value.
  if (savedValue !== null && text === formatValue(savedValue, unit)) return savedValue;

  const isWhole = unit.decimalCount === 0;
  const error = `Enter a ${isWhole ? 'whole ' : ''}number from ${formatRange(range, unit)}.`;
  const typedValue = parseDecimal(text);
  if (typedValue === null || (isWhole && !Number.isInteger(typedValue))) return error;
  const value = typedValue / unit.factor;
  return value >= range[0] && value <= range[1] ? value : error;
}

interface ReadingFormContext {
  savedReading: VitalReading | null;
  units: DisplayUnits;
  getCurrentTime: () => number;
}

/** Validates the form, and outputs the reading to store. */
export function createReadingFormSchema({
  savedReading,
  units,
  getCurrentTime,
}: ReadingFormContext) {
  return fieldsSchema.transform((values, refinement): VitalReading => {
    const { type, context, instant } = values;
    const limits = LIMITS_BY_TYPE[type];

    function addError(field: keyof ReadingFormValues, message: string) {
      refinement.addIssue({ code: 'custom', path: [field], message });
    }

    function readField(
      field: VitalType | 'diastolic',
      range: ValueRange,
      savedValue: number | null,
    ) {
      const result = parseValue(values[field], { range, unit: units[type], savedValue });
      if (typeof result === 'number') return result;
      addError(field, result);
      return NaN;
    }

    const value1 = readField(type, limits.value1, savedReading?.value1 ?? null);
    const value2 = limits.value2
      ? readField('diastolic', limits.value2, savedReading?.value2 ?? null)
      : null;
    if (value2 !== null && value1 <= value2) {
      addError('bp', 'Systolic has to be higher than diastolic.');
    }
    if (instant.at !== savedReading?.at && Date.parse(instant.at) > getCurrentTime()) {
      addError('instant', "That time hasn't happened yet.");
    }

    // A value that the member typed over is no longer the camera's estimate.
    const source = value1 === savedReading?.value1 ? savedReading.source : 'manual';
    return { type, value1, value2, unit: limits.unit, context, source, ...instant };
  });
}
