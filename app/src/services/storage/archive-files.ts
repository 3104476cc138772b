import { z } from 'zod';
import type { StorageInstance } from '@/device/storage';
import { parseJson } from '@/lib/json/parse-json';
import { StorageWriteError } from './errors';
import { createStorageHandle } from './storage-handle';

const CATALOGUE_KEY = 'archive/catalogue';
const REVISION_KEY = 'revision';

const catalogueSchema = z.object({
  isDamaged: z.boolean(),
  /** A file's position here is its index on the device, so that no file name holds a date. */
  files: z.array(z.object({ name: z.string(), revision: z.number() })),
});

type Catalogue = z.infer<typeof catalogueSchema>;

export interface IndexedStorage {
  open(index: number): StorageInstance;
  compact(index: number): void;
  delete(index: number): void;
  deleteAll(): void;
}

interface OpenFile {
  instance: StorageInstance;
  entry: Catalogue['files'][number];
}

/**
 * Named storage files that open on first use. They hold only data that the server also has.
 *
 * A crash can keep one file's writes and lose another's. So each file carries a revision, which the
 * catalogue in the main file repeats, and a difference between the two marks the archive damaged.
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
        file.instance.set(key, value);
        this.changedFiles.add(file);
      },
      remove: (key) => {
        const file = this.openFile(name);
        if (!file) return;
        file.instance.remove(key);
        this.changedFiles.add(file);
      },
    };
  }

  /** Raises the revision of each changed file. */
  commit(): void {
    try {
      for (const { instance, entry } of this.changedFiles) {
        instance.set(REVISION_KEY, String(entry.revision + 1));
        entry.revision += 1;
      }
    } finally {
      this.changedFiles.clear();
      this.saveCatalogue(this.getCatalogue());
    }
  }

  /** Overwrites the removed values of the files that are open. */
  compact(): void {
    this.listNames().forEach((name, index) => {
      if (this.openFiles.has(name)) this.storage?.compact(index);
    });
  }

  isDamaged(): boolean {
    return this.getCatalogue().isDamaged;
  }

  /** The next commit stores the mark. Until then each launch finds the damage again. */
  markDamaged(): void {
    this.getCatalogue().isDamaged = true;
  }

  /** Deletes every file. The archive counts as damaged until `clearDependents` has returned. */
  reset(clearDependents: () => void): void {
    this.saveCatalogue({ isDamaged: true, files: [] });
    this.openFiles.clear();
    this.changedFiles.clear();
    this.storage?.deleteAll();
    clearDependents();
    this.saveCatalogue({ isDamaged: false, files: [] });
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
      const emptyCatalogue = { isDamaged: text !== undefined, files: [] };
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
    const { files } = this.getCatalogue();
    const index = files.findIndex((entry) => entry.name === name);
    const entry = files[index];
    if (!entry) return undefined;

    const file = { instance: createStorageHandle(this.storage.open(index)), entry };
    if (Number(file.instance.getString(REVISION_KEY) ?? 0) !== entry.revision) this.markDamaged();
    this.openFiles.set(name, file);
    return file;
  }

  private createFile(name: string): OpenFile {
    if (!this.storage) throw new StorageWriteError('The storage is closed');
    const { files, isDamaged } = this.getCatalogue();
    // A crash or an earlier account can leave a file at an index that the catalogue does not list.
    this.storage.delete(files.length);
    const instance = createStorageHandle(this.storage.open(files.length));
    const file = { instance, entry: { name, revision: 0 } };
    this.saveCatalogue({ isDamaged, files: [...files, file.entry] });
    this.openFiles.set(name, file);
    return file;
  }
}
