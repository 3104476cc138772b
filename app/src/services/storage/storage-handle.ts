import type { StorageInstance } from '@/device/storage';
import { StorageWriteError } from './errors';

export interface StorageHandle extends StorageInstance {
  /** Afterwards reads find nothing and writes throw, so late callers reach no other account. */
  close(): void;
}

/** Wraps `instance`. A null `instance` gives a handle that is already closed. */
export function createStorageHandle(instance: StorageInstance | null): StorageHandle {
  let openInstance = instance;

  function applyWrite(write: (target: StorageInstance) => void): void {
    if (!openInstance) throw new StorageWriteError('The storage is closed');
    try {
      write(openInstance);
    } catch (cause) {
      throw new StorageWriteError('The storage refused a write', { cause });
    }
  }

  return {
    getString: (key) => openInstance?.getString(key),
    getAllKeys: () => openInstance?.getAllKeys() ?? [],
    set: (key, value) => applyWrite((target) => target.set(key, value)),
    remove: (key) => applyWrite((target) => target.remove(key)),
    close() {
      openInstance = null;
    },
  };
}
