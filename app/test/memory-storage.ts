import type { SecureStore } from '@/device/secure-store';
import type { DeviceStorage } from '@/device/storage';

interface MemoryInstance {
  encryptionKey: string | undefined;
  entries: Map<string, string>;
}

export interface MemoryStorage extends DeviceStorage {
  instances: Map<string, MemoryInstance>;
  /** Lets `writeCount` more writes succeed, then makes each one throw. Infinity ends the fault. */
  failWritesAfter(writeCount: number): void;
}

export function createMemoryStorage(): MemoryStorage {
  const instances = new Map<string, MemoryInstance>();
  let remainingWriteCount = Infinity;

  function countWrite(key: string): void {
    if (remainingWriteCount <= 0) throw new Error(`Failed to write key "${key}"`);
    remainingWriteCount -= 1;
  }

  return {
    instances,
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    open(instanceId, encryptionKey) {
      const existing = instances.get(instanceId);
      // Like MMKV, a wrong key reads as an empty instance and destroys the data.
      const entries =
        existing && existing.encryptionKey === encryptionKey
          ? existing.entries
          : new Map<string, string>();
      instances.set(instanceId, { encryptionKey, entries });
      return {
        getString: (key) => entries.get(key),
        set(key, value) {
          countWrite(key);
          entries.set(key, value);
        },
        remove(key) {
          countWrite(key);
          entries.delete(key);
        },
        getAllKeys: () => [...entries.keys()],
      };
    },
    exists: (instanceId) => instances.has(instanceId),
    getByteSize: (instanceId) =>
      [...(instances.get(instanceId)?.entries ?? [])].flat().join('').length,
    compact: () => {},
    delete: (instanceId) => void instances.delete(instanceId),
  };
}

export interface MemorySecureStore extends SecureStore {
  entries: Map<string, string>;
  /** While locked, every call rejects, as on an iPhone before its first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createMemorySecureStore(): MemorySecureStore {
  const entries = new Map<string, string>();
  let isLocked = false;

  function getUnlockedEntries(): Map<string, string> {
    if (isLocked) throw new Error('User interaction is not allowed');
    return entries;
  }

  return {
    entries,
    setLocked(value) {
      isLocked = value;
    },
    get: async (key) => getUnlockedEntries().get(key) ?? null,
    set: async (key, value) => void getUnlockedEntries().set(key, value),
    remove: async (key) => void getUnlockedEntries().delete(key),
  };
}
