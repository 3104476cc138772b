import type { Fix } from '@/lib/run/fix';

/**
 * Only `granted` yields fixes that are accurate enough for a run. `denied` can be requested again,
 * and `blocked` can be changed only in the system settings.
 */
export type LocationAccess =
  'granted' | 'undetermined' | 'denied' | 'blocked' | 'approximate' | 'services_off';

export interface Location {
  getAccess(): Promise<LocationAccess>;
  /** Requests while-in-use permission. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system settings as near to the location switch as the platform allows. */
  openServicesSettings(): Promise<void>;
  /** Reports fixes in the foreground only. Returns the function that stops it. */
  watchPosition(listener: (fix: Fix) => void): () => void;
  /**
   * Sets the receiver of `startUpdates`' batches. Updates can outlive the process, and the system
   * then starts a new one without any view, so the entry point must reach this at module scope.
   */
  defineTask(receiveFixes: (fixes: Fix[]) => Promise<void>): void;
  /** Starts updates that continue with the screen locked. Needs the foreground and granted access. */
  startUpdates(): Promise<void>;
  /** Does nothing when no updates are running. */
  stopUpdates(): Promise<void>;
}
