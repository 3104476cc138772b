import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { DeviceStorage } from '../storage';

// MMKV silently truncates a longer key and zero-pads a shorter one.
const AES_256_KEY_LENGTH = 32;

export const storage: DeviceStorage = {
  open(id, encryptionKey) {
    // The default strategy discards the whole file after one corrupt entry.
    const recoveryStrategy = 'recover-on-error';
    if (encryptionKey === undefined) return createMMKV({ id, recoveryStrategy });
    if (encryptionKey.length !== AES_256_KEY_LENGTH) {
      throw new RangeError(
        `encryptionKey must have ${AES_256_KEY_LENGTH} characters, got ${encryptionKey.length}`,
      );
    }
    return createMMKV({ id, recoveryStrategy, encryptionKey, encryptionType: 'AES-256' });
  },
  exists: (id) => existsMMKV(id),
  delete: (id) => void deleteMMKV(id),
};
