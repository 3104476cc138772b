import { LIMITS_BY_TYPE, type VitalReading, type VitalType } from '../src/lib/vitals/reading';

export function createVitalReading(
  type: VitalType,
  value1: number,
  overrides: Partial<VitalReading> = {},
): VitalReading {
  return {
    type,
    value1,
    value2: null,
    unit: LIMITS_BY_TYPE[type].unit,
    context: null,
    source: 'manual',
    at: '2026-03-10T12:00:00.000Z',
    utc_offset_minutes: 0,
    ...overrides,
  };
}
