import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import type { DeviceStorage } from '../storage';

// MMKV silently truncates a longer key.
const AES_256_KEY_LENGTH = 32;

// MMKV only appends, and decrypts removed values too when it opens. A smaller file costs little.
const MIN_COMPACTION_BYTES = 512 * 1024;

const compactedByteSizes = new Map<string, number>();

const openInstances = new Map<string, MMKV>();

// deleteMMKV frees the native instance, which the library's AppState listeners would still call.
// So an open instance is emptied instead, and gets its new key when it is next opened.
const clearedIds = new Set<string>();

function createInstance(id: string, encryptionKey: string | undefined): MMKV {
  // The default strategy discards the whole file after one corrupt entry.
  const recoveryStrategy = 'recover-on-error';
  return encryptionKey === undefined
    ? createMMKV({ id, recoveryStrategy })
    : createMMKV({ id, recoveryStrategy, encryptionKey, encryptionType: 'AES-256' });
}

export const storage: DeviceStorage = {
  open(id, encryptionKey) {
    if (encryptionKey !== undefined && encryptionKey.length !== AES_256_KEY_LENGTH) {
      throw new RangeError(
        `encryptionKey must have ${AES_256_KEY_LENGTH} characters, got ${encryptionKey.length}`,
      );
    }
    const instance = openInstances.get(id) ?? createInstance(id, encryptionKey);
    if (clearedIds.has(id)) {
      if (encryptionKey === undefined) instance.decrypt();
      else instance.encrypt(encryptionKey, 'AES-256');
      clearedIds.delete(id);
    }
    openInstances.set(id, instance);
    return instance;
  },
  exists: (id) => !clearedIds.has(id) && existsMMKV(id),
  compact(id) {
    const instance = openInstances.get(id);
    const maxByteSize = Math.max(MIN_COMPACTION_BYTES, 2 * (compactedByteSizes.get(id) ?? 0));
    if (!instance || instance.byteSize <= maxByteSize) return;
    instance.trim();
    compactedByteSizes.set(id, instance.byteSize);
  },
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
