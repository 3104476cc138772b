/** The device refused a write, or the storage was closed by sign-out. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}

/** For a clean-up or a cache, whose failure must not fail the operation that it belongs to. */
export function ignoreWriteError(write: () => void): void {
  try {
    write();
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
  }
}
