import type { StorageInstance } from '@/device/storage';
import type { ArchiveFiles } from '../storage/archive-files';

/** The main file, which every write goes to, and the files that synced rows then move to. */
export interface RecordStorage extends StorageInstance {
  archiveFiles: ArchiveFiles;
  /** Compacts the main file if it has grown enough to slow a launch. */
  shrinkMainFile(): void;
  /** Compacts every open file, since a removed value stays in its file until then. */
  overwriteRemovedValues(): void;
}
