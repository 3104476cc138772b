import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import type { CorruptionPolicy, DeviceStorage, StorageInstance } from '../storage';

// MMKV silently truncates a longer key.
const AES_256_KEY_LENGTH = 32;

const openInstances = new Map<string, MMKV>();

// deleteMMKV frees the native instance, which the library's AppState listeners would still call.
// So an open instance is emptied instead, and gets its new key when it is next opened.
const clearedIds = new Set<string>();

function createInstance(
  id: string,
  encryptionKey: string | undefined,
  onCorruption: CorruptionPolicy,
): MMKV {
  const recoveryStrategy = `${onCorruption}-on-error` as const;
  return encryptionKey === undefined
    ? createMMKV({ id, recoveryStrategy })
    : createMMKV({ id, recoveryStrategy, encryptionKey, encryptionType: 'AES-256' });
}

function toStorageInstance(instance: MMKV): StorageInstance {
  return {
    getString: (key) => instance.getString(key),
    getAllKeys: () => instance.getAllKeys(),
    set: (key, value) => instance.set(key, value),
    remove(key) {
      // It returns false for a missing key, and also when the file cannot grow.
      if (!instance.remove(key) && instance.contains(key))
        throw new Error('MMKV kept a removed key');
    },
  };
}

export const storage: DeviceStorage = {
  open(id, encryptionKey, onCorruption = 'recover') {
    if (encryptionKey !== undefined && encryptionKey.length !== AES_256_KEY_LENGTH) {
      throw new RangeError(
        `encryptionKey must have ${AES_256_KEY_LENGTH} characters, got ${encryptionKey.length}`,
      );
    }
    const instance = openInstances.get(id) ?? createInstance(id, encryptionKey, onCorruption);
    if (clearedIds.has(id)) {
      if (encryptionKey === undefined) instance.decrypt();
      else instance.encrypt(encryptionKey, 'AES-256');
      clearedIds.delete(id);
    }
    openInstances.set(id, instance);
    return toStorageInstance(instance);
  },
  exists: (id) => !clearedIds.has(id) && existsMMKV(id),
  getByteSize: (id) => openInstances.get(id)?.byteSize ?? 0,
  compact: (id) => openInstances.get(id)?.trim(),
  delete(id) {
    const instance = openInstances.get(id);
    if (instance) {
      instance.clearAll();
      clearedIds.add(id);
    } else {
      deleteMMKV(id);
    }
  },
};
