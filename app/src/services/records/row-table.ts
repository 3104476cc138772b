import type { StorageInstance } from '@/device/storage';
import { createEmitter } from '@/lib/events/emitter';
import { parseJson } from '@/lib/json/parse-json';
import { getMonth } from '@/lib/time/calendar';
import { ignoreWriteError } from '../storage/errors';
import { BucketIndex } from './bucket-index';
import type { EntityDefinition } from './entities';
import { MonthSummaries } from './month-summaries';
import {
  buildNextRow,
  diffIndexEntries,
  listChangedMonths,
  type IndexEntryGetter,
  type RowChange,
  type RowWrite,
} from './row-change';
import {
  parseStoredRow,
  UNDATED,
  type PendingVersion,
  type RowData,
  type StoredRow,
} from './stored-row';

export type { RowWrite };

interface TableChange {
  /** The months whose records changed. Empty when only sync state did. */
  months: ReadonlySet<string>;
}

const getDateEntry: IndexEntryGetter = (id, row) => (row?.data ? row.date + id : undefined);
const getQueueEntry: IndexEntryGetter = (id, row) =>
  row && row.version.state !== 'synced' ? id : undefined;

/**
 * The rows of one entity, one per storage key, with an index by date and a queue of pending rows.
 *
 * Storage has no transactions. Index entries are added before a row's write and removed after it,
 * and readers check each entry against its row, so a crash leaves at most an ignored entry.
 */
export class RowTable {
  readonly changes = createEmitter<TableChange>();
  readonly monthSummaries: MonthSummaries;
  private readonly rows = new Map<string, StoredRow>();
  private readonly corruptIds = new Set<string>();
  private readonly dateIndex: BucketIndex;
  private readonly queueIndex: BucketIndex;
  private pendingVersions: Map<string, PendingVersion> | undefined;

  constructor(
    private readonly storage: StorageInstance,
    readonly entity: string,
    readonly definition: EntityDefinition<RowData>,
  ) {
    this.monthSummaries = new MonthSummaries(storage, `summary/${entity}`);
    this.dateIndex = new BucketIndex({
      storage,
      key: `dates/${entity}`,
      getBucket: getMonth,
      scanEntries: () => this.scanEntries(getDateEntry),
    });
    this.queueIndex = new BucketIndex({
      storage,
      key: `queue/${entity}`,
      getBucket: (id) => id.slice(-1),
      scanEntries: () => this.scanEntries(getQueueEntry),
    });
  }

  /** Returns undefined for a missing or corrupt row. */
  getRow(id: string): StoredRow | undefined {
    const cachedRow = this.rows.get(id);
    if (cachedRow) return cachedRow;
    const text = this.storage.getString(this.getRowKey(id));
    if (text === undefined) return undefined;
    const row = parseStoredRow(text);
    if (row) this.rows.set(id, row);
    else this.corruptIds.add(id);
    return row;
  }

  /** Includes the lazy field. Returns null for a tombstone, and undefined if it is unreadable. */
  getFullData(id: string): RowData | null | undefined {
    const row = this.getRow(id);
    const { lazyField } = this.definition;
    if (!row?.data || lazyField === undefined) return row?.data;
    if (row.lazySlot === null) return { ...row.data, [lazyField]: null };
    const value = parseJson(this.storage.getString(this.getLazyKey(id, row.lazySlot)));
    return value === undefined ? undefined : { ...row.data, [lazyField]: value };
  }

  /** Ascending. May include months that no longer hold a row. */
  listIndexedMonths(): readonly string[] {
    return this.dateIndex.listBuckets();
  }

  /** Yields the live rows of `month` within the inclusive range, reading no other row. */
  *iterateMonth(month: string, fromDate: string, toDate: string): Generator<[string, StoredRow]> {
    for (const entry of this.dateIndex.listEntries(month)) {
      const date = entry.slice(0, UNDATED.length);
      if (date < fromDate || date > toDate) continue;
      const id = entry.slice(UNDATED.length);
      const row = this.getRow(id);
      if (row?.data && row.date === date) yield [id, row];
    }
  }

  getPendingVersions(): ReadonlyMap<string, PendingVersion> {
    if (!this.pendingVersions) {
      this.pendingVersions = new Map();
      const ids = this.queueIndex.listBuckets().flatMap((key) => this.queueIndex.listEntries(key));
      for (const id of ids) {
        const version = this.getRow(id)?.version;
        if (version && version.state !== 'synced') this.pendingVersions.set(id, version);
      }
    }
    return this.pendingVersions;
  }

  /** Includes tombstones and corrupt rows. It lists every key of the storage, so it is slow. */
  listStoredIds(): string[] {
    const prefix = this.getRowKey('');
    return this.listKeys(prefix).map((key) => key.slice(prefix.length));
  }

  /** Each row is written atomically. If this throws, some rows may have been written. */
  writeRows(writesById: ReadonlyMap<string, RowWrite>): void {
    const rowChanges = [...writesById].map(([id, write]) => {
      const previous = this.getRow(id);
      return { id, previous, ...buildNextRow(this.definition, previous, write) };
    });
    this.quarantineCorruptRows(writesById.keys());
    this.applyChanges(rowChanges);
  }

  /** Leaves no tombstone, so nothing is pushed. If this throws, some rows may have been removed. */
  removeRows(ids: readonly string[]): void {
    this.applyChanges(ids.map((id) => ({ id, previous: this.getRow(id), next: undefined })));
  }

  /** Queues every synced row and tombstone under its own stamp, so that a later write still wins. */
  requeueSyncedRows(): void {
    const writes = new Map<string, RowWrite>();
    for (const id of this.listStoredIds()) {
      const version = this.getRow(id)?.version;
      if (version?.state !== 'synced') continue;
      const { updatedAt } = version;
      writes.set(id, {
        version: { state: 'queued', updatedAt, editedAt: updatedAt, baseUpdatedAt: updatedAt },
      });
    }
    this.writeRows(writes);
  }

  /** True once a read has met a row that does not parse. */
  hasCorruptRows(): boolean {
    return this.corruptIds.size > 0;
  }

  /** Moves the bytes of corrupt rows to a key of their own, where no later write replaces them. */
  quarantineCorruptRows(ids: Iterable<string> = this.corruptIds): void {
    for (const id of ids) {
      if (!this.corruptIds.has(id)) continue;
      const rowKey = this.getRowKey(id);
      this.storage.set(`corrupt/${rowKey}`, this.storage.getString(rowKey) ?? '');
      this.storage.remove(rowKey);
      this.corruptIds.delete(id);
    }
  }

  removeQuarantinedRows(): void {
    this.listKeys(`corrupt/${this.getRowKey('')}`).forEach((key) => this.storage.remove(key));
  }

  private applyChanges(rowChanges: readonly RowChange[]): void {
    if (rowChanges.length === 0) return;
    const dateEntries = diffIndexEntries(rowChanges, getDateEntry);
    const queueEntries = diffIndexEntries(rowChanges, getQueueEntry);
    const months = new Set(rowChanges.flatMap(listChangedMonths));

    if (this.definition.summarizeMonth) {
      months.forEach((month) => this.monthSummaries.invalidate(month));
    }
    this.dateIndex.addEntries(dateEntries.added);
    this.queueIndex.addEntries(queueEntries.added);
    try {
      rowChanges.forEach((change) => this.commitChange(change));
      ignoreWriteError(() => {
        rowChanges.forEach((change) => this.removeUnusedLazyValues(change));
        this.dateIndex.removeEntries(dateEntries.removed);
        this.queueIndex.removeEntries(queueEntries.removed);
      });
    } finally {
      this.changes.emit({ months });
    }
  }

  private commitChange(change: RowChange): void {
    const { id, next, lazyText } = change;
    if (next) {
      if (lazyText !== undefined && next.lazySlot !== null) {
        this.storage.set(this.getLazyKey(id, next.lazySlot), lazyText);
      }
      this.storage.set(this.getRowKey(id), JSON.stringify(next));
    } else {
      // The row goes last, because a repeated removal finds the lazy values only through its id.
      this.removeUnusedLazyValues(change);
      this.storage.remove(this.getRowKey(id));
      this.corruptIds.delete(id);
    }
    // The next read parses the stored text, so the cache never shares an object with the caller.
    this.rows.delete(id);
    if (!next || next.version.state === 'synced') this.pendingVersions?.delete(id);
    else this.pendingVersions?.set(id, next.version);
  }

  private removeUnusedLazyValues({ id, next }: RowChange): void {
    if (this.definition.lazyField === undefined) return;
    for (const slot of [0, 1]) {
      if (slot !== next?.lazySlot) this.storage.remove(this.getLazyKey(id, slot));
    }
  }

  private listKeys(prefix: string): string[] {
    return this.storage.getAllKeys().filter((key) => key.startsWith(prefix));
  }

  private scanEntries(getEntry: IndexEntryGetter): string[] {
    return this.listStoredIds().flatMap((id) => getEntry(id, this.getRow(id)) ?? []);
  }

  private getRowKey(id: string): string {
    return `row/${this.entity}/${id}`;
  }

  private getLazyKey(id: string, slot: number): string {
    return `lazy/${this.entity}/${id}/${slot}`;
  }
}
