import type { StorageInstance } from '@/device/storage';

/** Returns the keys that start with `prefix`. It reads every key of `storage`. */
export function listKeys(storage: StorageInstance, prefix: string): string[] {
  return storage.getAllKeys().filter((key) => key.startsWith(prefix));
}
