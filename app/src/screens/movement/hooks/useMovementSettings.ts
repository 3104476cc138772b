import { useRecordActions } from '@/components/hooks/useRecordActions';
import type { EntityData } from '@/services/records/entities';
import { useRecord } from '@/stores/records';

export type MovementSettings = EntityData<'movement_settings'>;

const MOVEMENT_SETTINGS_ID = 'movement_settings';

const DEFAULT_MOVEMENT_SETTINGS: MovementSettings = {
  step_goal: 8000,
  auto_pause: false,
  spoken_splits: false,
};

export function useMovementSettings(): MovementSettings {
  return useRecord('movement_settings', MOVEMENT_SETTINGS_ID)?.data ?? DEFAULT_MOVEMENT_SETTINGS;
}

/** The returned function reports whether the change was saved. */
export function useUpdateMovementSettings(): (changes: Partial<MovementSettings>) => boolean {
  const settings = useMovementSettings();
  const { saveRecord } = useRecordActions();
  return (changes) =>
    saveRecord('movement_settings', MOVEMENT_SETTINGS_ID, { ...settings, ...changes });
}
