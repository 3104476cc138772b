import { z } from 'zod';
import { defineAccountValue, type ValueStore } from '../storage/value-store';
import { getErasedAt } from './erasures';

const CLOCK_OFFSET_MS = defineAccountValue('sync/clock-offset-ms', z.number());

// A sample errs by up to half its round trip, which is unbounded if the app was suspended.
const MAX_SAMPLE_ROUND_TRIP_MS = 10_000;

/** Times are epoch milliseconds. */
export interface SyncClock {
  getDeviceTime(): number;
  toServerTime(deviceTime: number): number;
  /** The stamp of the entity's latest erasure, which a new edit must exceed, or null. */
  getErasedAt(entity: string): number | null;
  /** Updates the offset from a reply that has just arrived. */
  recordSample(requestDeviceTime: number, serverTime: number): void;
}

export function createSyncClock(
  values: ValueStore<'account'>,
  getDeviceTime: () => number,
): SyncClock {
  let offsetMs = values.get(CLOCK_OFFSET_MS) ?? 0;
  return {
    getDeviceTime,
    toServerTime: (deviceTime) => deviceTime + offsetMs,
    getErasedAt: (entity) => getErasedAt(values, entity),
    recordSample(requestDeviceTime, serverTime) {
      const roundTripMs = getDeviceTime() - requestDeviceTime;
      if (roundTripMs < 0 || roundTripMs > MAX_SAMPLE_ROUND_TRIP_MS) return;
      offsetMs = Math.round(serverTime - (requestDeviceTime + roundTripMs / 2));
      values.set(CLOCK_OFFSET_MS, offsetMs);
    },
  };
}
