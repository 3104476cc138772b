import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceServices } from '@/device/services';
import { getBackoffDelayMs } from '../api/backoff';
import { ApiError, hasErrorCode } from '../api/errors';
import { defineAccountValue } from '../storage/value-store';
import { countPendingRows } from './push-batch';
import { runSync, type SyncContext } from './sync-run';

const LAST_SYNCED_AT = defineAccountValue('sync/last-synced-at', z.number());

// Groups a burst of edits, such as repeated taps, into one request.
const EDIT_DELAY_MS = 500;
// Picks up other devices' edits while the app stays open.
const POLL_INTERVAL_MS = 5 * 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  queuedCount: number;
  rejectedCount: number;
  /** Device time of the last complete sync, in epoch milliseconds. */
  lastSyncedAt: number | null;
  /** False until this device holds the account's whole history. */
  hasCompletedFirstSync: boolean;
}

export interface SyncService {
  status: Pick<StoreApi<SyncStatus>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Resolves after a sync that began after this call. It never rejects: `status` has the result. */
  syncNow(): Promise<void>;
  /** Syncs now, and then after edits, reconnection, app state changes and failures. */
  start(): void;
  /** Final: the service cannot be started again. */
  stop(): void;
}

export type SyncDevice = Pick<DeviceServices, 'appState' | 'crashReporter' | 'network'>;

export function createSyncService(context: SyncContext, device: SyncDevice): SyncService {
  const { tables, values, clock } = context;
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  let subscriptions: (() => void)[] = [];
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasScheduledEditSync = false;
  let lastRun = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  function readStatus(phase: SyncStatus['phase']): SyncStatus {
    const lastSyncedAt = values.get(LAST_SYNCED_AT);
    const hasCompletedFirstSync = lastSyncedAt !== null;
    return { phase, ...countPendingRows(tables), lastSyncedAt, hasCompletedFirstSync };
  }
  const status = createStore(() => readStatus('idle'));

  function publishStatus(phase = status.getState().phase): void {
    const nextStatus = readStatus(phase);
    if (!shallow(nextStatus, status.getState())) status.setState(nextStatus, true);
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (subscriptions.length > 0) timer = setTimeout(syncNow, delayMs);
  }

  async function attemptSync(): Promise<void> {
    waitingRun = null;
    if (stopSignal.aborted) return;
    clearTimeout(timer);
    hasScheduledEditSync = false;
    try {
      // Checked first, so that an offline device never shows as syncing.
      if (!(await device.network.isConnected())) throw new ApiError('offline');
      publishStatus('syncing');
      await runSync(context, stopSignal);
      values.set(LAST_SYNCED_AT, clock.getDeviceTime());
      failureCount = 0;
      publishStatus('idle');
      scheduleSync(status.getState().queuedCount > 0 ? EDIT_DELAY_MS : POLL_INTERVAL_MS);
    } catch (error) {
      if (stopSignal.aborted) return;
      if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
      failureCount += 1;
      publishStatus(hasErrorCode(error, 'offline') ? 'offline' : 'failed');
      scheduleSync(getBackoffDelayMs(failureCount, FIRST_RETRY_DELAY_MS, POLL_INTERVAL_MS));
    }
  }

  function syncNow(): Promise<void> {
    // Callers share the run that has not begun yet, and it begins after the current one ends.
    waitingRun ??= lastRun = lastRun.then(attemptSync);
    return waitingRun;
  }

  function handleRowChange(): void {
    publishStatus();
    const { phase, queuedCount } = status.getState();
    // A running sync collects new edits itself.
    if (phase === 'syncing' || queuedCount === 0 || hasScheduledEditSync) return;
    hasScheduledEditSync = true;
    scheduleSync(EDIT_DELAY_MS);
  }
  tables.forEach((table) => table.changes.subscribe(handleRowChange));

  return {
    status,
    syncNow,
    start() {
      subscriptions = [
        device.network.subscribe(() => void syncNow()),
        device.appState.subscribe((state) => {
          const hasEditsToFlush = state === 'background' && status.getState().queuedCount > 0;
          if (state === 'active' || hasEditsToFlush) void syncNow();
        }),
      ];
      void syncNow();
    },
    stop() {
      stopController.abort();
      clearTimeout(timer);
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    },
  };
}
