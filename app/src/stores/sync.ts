import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { RejectedRecord } from '@/services/records/record-store';
import type { SyncService, SyncStatus } from '@/services/sync/sync.service';
import { useRecordSelector, useRecordStore } from './records';
import { useAccountServices } from './services';

export type { SyncStatus };

export type ResolvableRecord = RejectedRecord & { retry(): void; discard(): void };

export function useSyncService(): SyncService {
  return useAccountServices().sync;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncService().status);
}

export function useHasCompletedFirstSync(): boolean {
  return useStore(useSyncService().status, (status) => status.hasCompletedFirstSync);
}

/** The records that the server refused. `getRejectionMessage` words each reason. */
export function useRejectedRecords(): ResolvableRecord[] {
  const store = useRecordStore();
  const records = useRecordSelector(() => store.listRejected());
  return useMemo(
    () =>
      records.map((record) => ({
        ...record,
        retry: () => store.retryRejected(record.entity, record.id),
        discard: () => store.discardRejected(record.entity, record.id),
      })),
    [records, store],
  );
}
