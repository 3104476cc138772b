import { z } from 'zod';
import type { StorageInstance } from '@/device/storage';
import { parseJson } from '@/lib/json/parse-json';
import { StorageWriteError } from './errors';
import { createStorageHandle } from './storage-handle';

const CATALOGUE_KEY = 'archive/catalogue';
const REVISION_KEY = 'revision';

const catalogueSchema = z.object({
  needsPull: z.boolean(),
  /** A file's position here is its index on the device, so that no file name holds a date. */
  files: z.array(z.object({ name: z.string(), revision: z.number() })),
});

type Catalogue = z.infer<typeof catalogueSchema>;

export interface IndexedStorage {
  open(index: number): StorageInstance;
  delete(index: number): void;
}

interface OpenFile {
  instance: StorageInstance;
  entry: Catalogue['files'][number];
}

/**
 * Named storage files that open on first use. They hold only data that the server also has.
 *
 * A power failure can keep one file's writes and lose another's. So each file carries a revision,
 * which the catalogue in the main file repeats, and a difference between the two sets `needsPull`.
 */
export class ArchiveFiles {
  private readonly openFiles = new Map<string, OpenFile>();
  private readonly changedFiles = new Set<OpenFile>();
  private catalogue: Catalogue | undefined;

  /** A null `storage` gives files that are already closed. */
  constructor(
    private readonly mainFile: StorageInstance,
    private storage: IndexedStorage | null,
  ) {}

  listNames(): string[] {
    return this.getCatalogue().files.map(({ name }) => name);
  }

  /** The file reads as empty until its first write creates it. Call `commit` after writing. */
  getFile(name: string): StorageInstance {
    return {
      getString: (key) => this.openFile(name)?.instance.getString(key),
      getAllKeys: () => this.openFile(name)?.instance.getAllKeys() ?? [],
      set: (key, value) => {
        const file = this.openFile(name) ?? this.createFile(name);
        this.changedFiles.add(file);
        file.instance.set(key, value);
      },
      remove: (key) => {
        const file = this.openFile(name);
        if (!file) return;
        this.changedFiles.add(file);
        file.instance.remove(key);
      },
    };
  }

  /** Raises the revision of each changed file. */
  commit(): void {
    for (const { instance, entry } of this.changedFiles) {
      instance.set(REVISION_KEY, String(entry.revision + 1));
      entry.revision += 1;
    }
    this.changedFiles.clear();
    this.saveCatalogue(this.getCatalogue());
  }

  /** True when rows may be missing, which a pull from the start restores. */
  needsPull(): boolean {
    return this.getCatalogue().needsPull;
  }

  /** Call it after the pull position is reset. */
  clearNeedsPull(): void {
    if (!this.needsPull()) return;
    this.getCatalogue().needsPull = false;
    this.commit();
  }

  /** Afterwards reads find nothing and writes throw, so a late caller opens no file. */
  close(): void {
    this.storage = null;
    this.openFiles.clear();
    this.changedFiles.clear();
  }

  private getCatalogue(): Catalogue {
    if (!this.catalogue) {
      const text = this.mainFile.getString(CATALOGUE_KEY);
      const emptyCatalogue = { needsPull: text !== undefined, files: [] };
      this.catalogue = catalogueSchema.safeParse(parseJson(text)).data ?? emptyCatalogue;
    }
    return this.catalogue;
  }

  private saveCatalogue(catalogue: Catalogue): void {
    this.mainFile.set(CATALOGUE_KEY, JSON.stringify(catalogue));
    this.catalogue = catalogue;
  }

  private openFile(name: string): OpenFile | undefined {
    const openFile = this.openFiles.get(name);
    if (openFile || !this.storage) return openFile;
    const catalogue = this.getCatalogue();
    const index = catalogue.files.findIndex((entry) => entry.name === name);
    const entry = catalogue.files[index];
    if (!entry) return undefined;

    const file: OpenFile = { instance: createStorageHandle(this.storage.open(index)), entry };
    const revision = Number(file.instance.getString(REVISION_KEY) ?? 0);
    if (revision !== entry.revision) {
      catalogue.needsPull = true;
      this.changedFiles.add(file);
    }
    // A file that lost writes may hold rows that were deleted or erased since.
    if (revision < entry.revision) file.instance = openEmptyFile(this.storage, index);
    this.openFiles.set(name, file);
    return file;
  }

  private createFile(name: string): OpenFile {
    if (!this.storage) throw new StorageWriteError('The storage is closed');
    const { files, needsPull } = this.getCatalogue();
    const file = {
      instance: openEmptyFile(this.storage, files.length),
      entry: { name, revision: 0 },
    };
    this.saveCatalogue({ needsPull, files: [...files, file.entry] });
    this.openFiles.set(name, file);
    return file;
  }
}

/** A crash or an earlier account can leave a file at an index that the catalogue does not list. */
function openEmptyFile(storage: IndexedStorage, index: number): StorageInstance {
  storage.delete(index);
  return createStorageHandle(storage.open(index));
}
