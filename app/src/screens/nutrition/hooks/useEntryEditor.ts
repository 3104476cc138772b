import { useState } from 'react';

import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import type { EntityData, RecordData } from '@/services/records/entities';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

interface EntryEditor<Entity extends 'meal_entry' | 'water_entry'> {
  id: string;
  /** The entry as it was when the sheet opened; undefined for a new one. */
  saved: RecordData<Entity> | undefined;
  saveEntry: (data: EntityData<Entity>) => void;
}

/** Saves a sheet's entry and closes the sheet. `noun` starts the confirmation. */
export function useEntryEditor<Entity extends 'meal_entry' | 'water_entry'>(
  entity: Entity,
  entryId: string | undefined,
  noun: string,
): EntryEditor<Entity> {
  const store = useRecordStore();
  const { random } = useDevice();
  const [id] = useState(() => entryId ?? random.createUuid());
  const [saved] = useState(() => store.get(entity, id)?.data);
  const { saveRecordWithUndo } = useRecordActions();
  const closeForm = useCloseForm();
  return {
    id,
    saved,
    saveEntry(data) {
      if (saveRecordWithUndo(entity, id, data, `${noun} saved`)) closeForm();
    },
  };
}
