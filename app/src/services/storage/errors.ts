/** The device refused a write, or the storage was closed by sign-out. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}
