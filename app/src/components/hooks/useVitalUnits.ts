import { type DisplayUnits, getDisplayUnits, type GlucoseUnit } from '@/lib/vitals/units';
import { useProfile } from '@/stores/profile';
import { useRecord } from '@/stores/records';

import { useRecordActions } from './useRecordActions';

const SETTINGS_ID = 'vitals_settings';

/** Until the member chooses one, the unit is the usual one of their unit system. */
export function useGlucoseUnit(): GlucoseUnit {
  const { units } = useProfile();
  const settings = useRecord('vitals_settings', SETTINGS_ID);
  return settings?.data.glucose_unit ?? (units === 'metric' ? 'mmol/L' : 'mg/dL');
}

export function useSaveGlucoseUnit(): (unit: GlucoseUnit) => void {
  const { saveRecord } = useRecordActions();
  return (unit) => void saveRecord('vitals_settings', SETTINGS_ID, { glucose_unit: unit });
}

export function useDisplayUnits(): DisplayUnits {
  return getDisplayUnits(useProfile().units, useGlucoseUnit());
}
