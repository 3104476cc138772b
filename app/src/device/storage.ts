/** Synchronous string storage. Each single write is atomic, and a failed write throws. */
export interface StorageInstance {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** What a corrupt instance opens with: the entries that can still be decoded, or none. */
export type CorruptionPolicy = 'recover' | 'discard';

export interface DeviceStorage {
  /**
   * Opens or creates an instance. `encryptionKey` is 32 ASCII characters; without one the instance
   * is unencrypted. A wrong key reads as an empty instance, and a write then destroys its data.
   * `onCorruption` is 'recover' by default.
   */
  open(
    instanceId: string,
    encryptionKey?: string,
    onCorruption?: CorruptionPolicy,
  ): StorageInstance;
  exists(instanceId: string): boolean;
  /** The bytes that an open instance has written, which include removed and replaced values. */
  getByteSize(instanceId: string): number;
  /** Rewrites an open instance without its removed and replaced values. */
  compact(instanceId: string): void;
  /** Deletes the instance's data. An instance that was opened earlier must not be used again. */
  delete(instanceId: string): void;
}
