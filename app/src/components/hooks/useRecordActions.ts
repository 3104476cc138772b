import type { EntityData, EntityName } from '@/services/records/entities';
import { removeWithUndo, saveWithUndo } from '@/services/records/undoable-writes';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

import { useToasts } from '../feedback/useToasts';
import { useTryWrite } from './useTryWrite';

/** Each action returns false after showing the error of a failed write; keep the form open then. */
interface RecordActions {
  /** A `message` confirms the save with a toast and a haptic. */
  saveRecord: <Entity extends EntityName>(
    entity: Entity,
    id: string,
    data: EntityData<Entity>,
    message?: string,
  ) => boolean;
  /** Shows `message` with an Undo button. */
  saveRecordWithUndo: <Entity extends EntityName>(
    entity: Entity,
    id: string,
    data: EntityData<Entity>,
    message: string,
  ) => boolean;
  /** Shows `message` with an Undo button, which also restores the record's children. */
  removeRecord: (entity: EntityName, id: string, message: string) => boolean;
}

export function useRecordActions(): RecordActions {
  const store = useRecordStore();
  const { haptics } = useDevice();
  const { showMessage } = useToasts();
  const tryWrite = useTryWrite();

  function offerUndo(message: string, undo: () => void): void {
    showMessage(message, { label: 'Undo', onPress: () => tryWrite(undo) });
  }

  return {
    saveRecord: (entity, id, data, message) =>
      tryWrite(() => {
        store.save(entity, id, data);
        if (!message) return;
        haptics.play('success');
        showMessage(message);
      }),
    saveRecordWithUndo: (entity, id, data, message) =>
      tryWrite(() => {
        offerUndo(message, saveWithUndo(store, entity, id, data));
        haptics.play('success');
      }),
    removeRecord: (entity, id, message) =>
      tryWrite(() => {
        const undo = removeWithUndo(store, entity, id);
        if (undo) offerUndo(message, undo);
      }),
  };
}
