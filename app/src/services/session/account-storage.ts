import type { DeviceServices } from '@/device/services';
import type { DeviceStorage } from '@/device/storage';
import { createStorageHandle, type StorageHandle } from '../storage/storage-handle';
import { createValueStore, type ValueStore } from '../storage/value-store';
import { loadCredentials } from './credentials';

// One account's data is on the device at a time, and each account gets a new key.
const INSTANCE_ID = 'account';
const VERSION_KEY = 'version';

/** Raise it, and convert the older layout in openAccountStorage, when the stored format changes. */
const STORAGE_VERSION = 1;

export const hasAccountStorage = (storage: DeviceStorage) => storage.exists(INSTANCE_ID);
export const deleteAccountStorage = (storage: DeviceStorage) => storage.delete(INSTANCE_ID);

/** Throws, and changes nothing, when a newer build wrote the storage. */
export function openAccountStorage(storage: DeviceStorage, storeKey: string): StorageHandle {
  const handle = createStorageHandle(storage.open(INSTANCE_ID, storeKey));
  const version = handle.getString(VERSION_KEY);
  if (version === undefined) handle.set(VERSION_KEY, String(STORAGE_VERSION));
  else if (Number(version) > STORAGE_VERSION) {
    throw new Error(`Storage version ${version} is newer than supported (${STORAGE_VERSION})`);
  }
  return handle;
}

/**
 * Runs `task` on the account's unsynced values, for a background task that has no React tree.
 * Resolves to false, without running it, when the device holds no account.
 */
export async function accessAccountValues(
  { secureStore, storage }: Pick<DeviceServices, 'secureStore' | 'storage'>,
  task: (values: ValueStore<'account'>) => void,
): Promise<boolean> {
  const credentials = await loadCredentials(secureStore);
  if (!credentials || !hasAccountStorage(storage)) return false;
  const handle = openAccountStorage(storage, credentials.storeKey);
  try {
    task(createValueStore(handle));
    return true;
  } finally {
    // A sign-out cannot close this handle, so it must not outlive the task.
    handle.close();
  }
}
