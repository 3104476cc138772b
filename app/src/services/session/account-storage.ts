import type { DeviceServices } from '@/device/services';
import type { DeviceStorage } from '@/device/storage';
import type { RecordStorage } from '../records/record-storage';
import { ArchiveFiles } from '../storage/archive-files';
import { createStorageHandle, type StorageHandle } from '../storage/storage-handle';
import { createValueStore, type ValueStore } from '../storage/value-store';
import { loadCredentials } from './credentials';

// One account's data is on the device at a time, and each account gets a new key.
const MAIN_INSTANCE_ID = 'account';
const VERSION_KEY = 'version';
const COMPACTED_SIZE_KEY = 'compacted-size';

/**
 * Raise it, and convert the older layout in openAccountStorage, when the stored format changes.
 * Version 1 is version 2 with nothing archived yet.
 */
const STORAGE_VERSION = 2;

// A smaller main file adds under 3 ms to a launch.
const MIN_SHRINK_BYTES = 512 * 1024;

export type AccountStorage = StorageHandle & RecordStorage;

const getArchiveInstanceId = (index: number) => `account-archive-${index}`;

export const hasAccountStorage = (storage: DeviceStorage) => storage.exists(MAIN_INSTANCE_ID);

/** Needs no key. It goes last to first, so that a repeated call finds what is left. */
function deleteArchive(storage: DeviceStorage): void {
  let fileCount = 0;
  while (storage.exists(getArchiveInstanceId(fileCount))) fileCount += 1;
  for (let index = fileCount - 1; index >= 0; index -= 1) {
    storage.delete(getArchiveInstanceId(index));
  }
}

export function deleteAccountStorage(storage: DeviceStorage): void {
  storage.delete(MAIN_INSTANCE_ID);
  deleteArchive(storage);
}

/** A crash during a compaction loses the file, so it is compacted only once it has doubled. */
function shrinkMainFile(storage: DeviceStorage, mainFile: StorageHandle): void {
  const compactedSize = Number(mainFile.getString(COMPACTED_SIZE_KEY) ?? 0);
  const maxSize = Math.max(MIN_SHRINK_BYTES, 2 * compactedSize);
  if (storage.getByteSize(MAIN_INSTANCE_ID) <= maxSize) return;
  storage.compact(MAIN_INSTANCE_ID);
  mainFile.set(COMPACTED_SIZE_KEY, String(storage.getByteSize(MAIN_INSTANCE_ID)));
}

/** Throws, and changes nothing, when a newer build wrote the storage. */
export function openAccountStorage(storage: DeviceStorage, storeKey: string): AccountStorage {
  const mainFile = createStorageHandle(storage.open(MAIN_INSTANCE_ID, storeKey));
  const version = Number(mainFile.getString(VERSION_KEY) ?? 0);
  if (version > STORAGE_VERSION) {
    throw new Error(`Storage version ${version} is newer than supported (${STORAGE_VERSION})`);
  }
  if (version !== STORAGE_VERSION) mainFile.set(VERSION_KEY, String(STORAGE_VERSION));

  const archiveFiles = new ArchiveFiles(mainFile, {
    // A partly recovered file could keep its revision, which would hide the loss of its rows.
    open: (index) => storage.open(getArchiveInstanceId(index), storeKey, 'discard'),
    compact: (index) => storage.compact(getArchiveInstanceId(index)),
    delete: (index) => storage.delete(getArchiveInstanceId(index)),
    deleteAll: () => deleteArchive(storage),
  });
  return {
    ...mainFile,
    archiveFiles,
    shrinkMainFile: () => shrinkMainFile(storage, mainFile),
    overwriteRemovedValues() {
      archiveFiles.compact();
      storage.compact(MAIN_INSTANCE_ID);
    },
    close() {
      archiveFiles.close();
      mainFile.close();
    },
  };
}

/** Reads find nothing and writes throw. */
export function createClosedAccountStorage(): AccountStorage {
  const mainFile = createStorageHandle(null);
  return {
    ...mainFile,
    archiveFiles: new ArchiveFiles(mainFile, null),
    shrinkMainFile: () => {},
    overwriteRemovedValues: () => {},
  };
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
