import type { StorageInstance } from '@/device/storage';
import { getMonth } from '@/lib/time/calendar';
import { listKeys } from '../storage/list-keys';
import { BucketIndex } from './bucket-index';
import { getDateEntry } from './date-entry';
import { parseStoredRow, type StoredRow } from './stored-row';

/** The rows of one entity in one storage file, one per key, and their index by date. */
export class RowFile {
  readonly dateIndex: BucketIndex;

  constructor(
    private readonly storage: StorageInstance,
    private readonly entity: string,
    private readonly onCorruptRow: (id: string) => void,
  ) {
    this.dateIndex = new BucketIndex({
      storage,
      key: `dates/${entity}`,
      getBucket: getMonth,
      scanEntries: () => this.listIds().flatMap((id) => getDateEntry(id, this.readRow(id)) ?? []),
    });
  }

  /** Returns undefined for a missing row, and null for a corrupt one. */
  readRow(id: string): StoredRow | null | undefined {
    const text = this.storage.getString(this.getRowKey(id));
    if (text === undefined) return undefined;
    const row = parseStoredRow(text);
    if (!row) this.onCorruptRow(id);
    return row ?? null;
  }

  writeRow(id: string, row: StoredRow): void {
    this.storage.set(this.getRowKey(id), JSON.stringify(row));
  }

  removeRow(id: string): void {
    this.storage.remove(this.getRowKey(id));
  }

  /** Includes tombstones and corrupt rows. It lists every key of the file. */
  listIds(): string[] {
    const prefix = this.getRowKey('');
    return listKeys(this.storage, prefix).map((key) => key.slice(prefix.length));
  }

  /** Moves a row's bytes to a key of their own, where no later write replaces them. */
  quarantineRow(id: string): void {
    const rowKey = this.getRowKey(id);
    const text = this.storage.getString(rowKey);
    if (text === undefined) return;
    this.storage.set(`corrupt/${rowKey}`, text);
    this.storage.remove(rowKey);
  }

  removeQuarantinedRows(): void {
    const keys = listKeys(this.storage, `corrupt/${this.getRowKey('')}`);
    keys.forEach((key) => this.storage.remove(key));
  }

  private getRowKey(id: string): string {
    return `row/${this.entity}/${id}`;
  }
}
