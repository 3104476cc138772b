import type { EntityData, EntityName } from '@/services/records/entities';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

import { useToasts } from '../feedback/useToasts';

/** Each action returns false after showing the error of a failed write; keep the form open then. */
interface RecordActions {
  /** A `message` confirms the save with a toast and a haptic. */
  saveRecord: <Entity extends EntityName>(
    entity: Entity,
    id: string,
    data: EntityData<Entity>,
    message?: string,
  ) => boolean;
  /** Saves an edit that discards data, and shows `message` with an Undo button. */
  replaceRecord: <Entity extends EntityName>(
    entity: Entity,
    id: string,
    data: EntityData<Entity>,
    message: string,
  ) => boolean;
  /** Shows `message` with an Undo button. */
  removeRecord: (entity: EntityName, id: string, message: string) => boolean;
}

export function useRecordActions(): RecordActions {
  const store = useRecordStore();
  const { haptics } = useDevice();
  const { showMessage, showError } = useToasts();

  function tryWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      haptics.play('error');
      showError(error);
      return false;
    }
  }

  function writeWithUndo(entity: EntityName, id: string, message: string, write: () => void) {
    return tryWrite(() => {
      const data = store.getFullData(entity, id);
      if (!data) return;
      write();
      showMessage(message, {
        label: 'Undo',
        onPress: () => tryWrite(() => store.save(entity, id, data)),
      });
    });
  }

  return {
    saveRecord: (entity, id, data, message) =>
      tryWrite(() => {
        store.save(entity, id, data);
        if (!message) return;
        haptics.play('success');
        showMessage(message);
      }),
    replaceRecord: (entity, id, data, message) =>
      writeWithUndo(entity, id, message, () => store.save(entity, id, data)),
    removeRecord: (entity, id, message) =>
      writeWithUndo(entity, id, message, () => store.remove(entity, id)),
  };
}
