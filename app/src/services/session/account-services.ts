import type { ApiClient } from '../api/client';
import { createArchiver, type Archiver } from '../records/archiver';
import { createRecordStore, createRowTables, type RecordStore } from '../records/record-store';
import { createValueStore, type ValueStore } from '../storage/value-store';
import { createSyncClock } from '../sync/sync-clock';
import { createSyncService, type SyncDevice, type SyncService } from '../sync/sync.service';
import type { AccountStorage } from './account-storage';

/** Everything that belongs to the signed-in account. It is replaced at sign-in and sign-out. */
export interface AccountServices {
  deviceId: string;
  records: RecordStore;
  values: ValueStore<'account'>;
  sync: SyncService;
  archiver: Archiver;
  close(): void;
}

interface AccountServicesOptions {
  storage: AccountStorage;
  api: ApiClient;
  device: SyncDevice;
  deviceId: string;
  getDeviceTime: () => number;
}

export function createAccountServices(options: AccountServicesOptions): AccountServices {
  const { storage, api, device, deviceId, getDeviceTime } = options;
  const values = createValueStore<'account'>(storage);
  const clock = createSyncClock(values, getDeviceTime);
  const tables = createRowTables(storage);
  const records = createRecordStore(tables, clock);
  const sync = createSyncService({ api, storage, tables, values, clock, deviceId }, device);
  const archiver = createArchiver({
    tables,
    shrinkMainFile: storage.shrinkMainFile,
    reportError: (error) => device.crashReporter.reportError(error),
  });

  return {
    deviceId,
    records,
    values,
    sync,
    archiver,
    close() {
      sync.stop();
      archiver.stop();
      storage.close();
    },
  };
}
