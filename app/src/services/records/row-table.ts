import { createEmitter } from '@/lib/events/emitter';
import { parseJson } from '@/lib/json/parse-json';
import { ignoreWriteError } from '../storage/errors';
import { BucketIndex } from './bucket-index';
import { parseDateEntry } from './date-entry';
import type { EntityDefinition } from './entities';
import { MonthSummaries } from './month-summaries';
import type { RecordStorage } from './record-storage';
import {
  buildNextRow,
  diffIndexEntries,
  listChangedMonths,
  type IndexEntryGetter,
  type RowChange,
  type RowWrite,
} from './row-change';
import { RowStorage } from './row-storage';
import type { PendingVersion, RowData, StoredRow } from './stored-row';

export type { RowWrite };

interface TableChange {
  /** The months whose records changed. Empty when only sync state did. */
  months: ReadonlySet<string>;
}

const getQueueEntry: IndexEntryGetter = (id, row) =>
  row && row.version.state !== 'synced' ? id : undefined;

/**
 * The rows of one entity, with a cache, an index by date and a queue of pending rows.
 *
 * Storage has no transactions. Index entries are added before a row's write and removed after it,
 * and readers check each entry against its row, so a crash leaves at most an ignored entry.
 */
export class RowTable {
  readonly changes = createEmitter<TableChange>();
  readonly monthSummaries: MonthSummaries;
  private readonly rowStorage: RowStorage;
  private readonly rows = new Map<string, StoredRow>();
  private readonly queueIndex: BucketIndex;
  private pendingVersions: Map<string, PendingVersion> | undefined;

  constructor(
    storage: RecordStorage,
    readonly entity: string,
    readonly definition: EntityDefinition<RowData>,
  ) {
    this.monthSummaries = new MonthSummaries(storage, `summary/${entity}`);
    this.rowStorage = new RowStorage(storage, entity, definition);
    this.queueIndex = new BucketIndex({
      storage,
      key: `queue/${entity}`,
      getBucket: (id) => id.slice(-1),
      scanEntries: () =>
        this.rowStorage.listMainFileIds().flatMap((id) => getQueueEntry(id, this.getRow(id)) ?? []),
    });
  }

  /** Returns undefined for a missing or corrupt row. */
  getRow(id: string): StoredRow | undefined {
    const row = this.rows.get(id) ?? this.rowStorage.readRow(id);
    if (row) this.rows.set(id, row);
    return row;
  }

  /** Includes the lazy field. Returns null for a tombstone, and undefined if it is unreadable. */
  getFullData(id: string): RowData | null | undefined {
    const row = this.getRow(id);
    const { lazyField } = this.definition;
    if (!row?.data || lazyField === undefined) return row?.data;
    if (row.lazySlot === null) return { ...row.data, [lazyField]: null };
    const value = parseJson(this.rowStorage.readLazyText(id, row));
    return value === undefined ? undefined : { ...row.data, [lazyField]: value };
  }

  /** Ascending. May include months that no longer hold a row. */
  listIndexedMonths(): readonly string[] {
    return this.rowStorage.listMonths();
  }

  /** Whether the archive holds rows of `month`, which this does not read. */
  hasArchivedMonth(month: string): boolean {
    return this.rowStorage.hasArchivedMonth(month);
  }

  /** Yields the live rows of `month` within the inclusive range, reading no other row. */
  *iterateMonth(month: string, fromDate: string, toDate: string): Generator<[string, StoredRow]> {
    for (const entry of this.rowStorage.listDateEntries(month)) {
      const { id, date } = parseDateEntry(entry);
      if (date < fromDate || date > toDate) continue;
      const row = this.getRow(id);
      if (row?.data && row.date === date) yield [id, row];
    }
  }

  getPendingVersions(): ReadonlyMap<string, PendingVersion> {
    if (!this.pendingVersions) {
      this.pendingVersions = new Map();
      for (const id of this.queueIndex.listAllEntries()) {
        const version = this.getRow(id)?.version;
        if (version && version.state !== 'synced') this.pendingVersions.set(id, version);
      }
    }
    return this.pendingVersions;
  }

  /** Each row is written atomically. If this throws, some rows may have been written. */
  writeRows(writesById: ReadonlyMap<string, RowWrite>): void {
    const rowChanges = [...writesById].map(([id, write]) => {
      const previous = this.getRow(id);
      return { id, previous, ...buildNextRow(this.definition, previous, write) };
    });
    this.rowStorage.quarantineRows(writesById.keys());
    this.applyChanges(rowChanges);
  }

  /** Leaves no tombstone, so nothing is pushed. If this throws, some rows may have been removed. */
  removeRows(ids: readonly string[]): void {
    this.applyChanges(ids.map((id) => ({ id, previous: this.getRow(id), next: undefined })));
  }

  /** Removes every row and tombstone stamped up to `cutoff`. It opens the archive, so it is slow. */
  removeRowsUpTo(cutoff: number): void {
    const ids = this.rowStorage.listIds().filter((id) => {
      const row = this.getRow(id);
      // A corrupt row has no stamp, and is left for the quarantine, which pulls from the start.
      // Any other id without a row remains from an interrupted removal.
      return row ? row.version.updatedAt <= cutoff : !this.rowStorage.getCorruptIds().has(id);
    });
    this.removeRows(ids);
  }

  /** Queues every synced row and tombstone under its own stamp, so that a later write still wins. */
  requeueSyncedRows(): void {
    const writes = new Map<string, RowWrite>();
    for (const id of this.rowStorage.listIds()) {
      const version = this.getRow(id)?.version;
      if (version?.state !== 'synced') continue;
      const { updatedAt } = version;
      writes.set(id, {
        version: { state: 'queued', updatedAt, editedAt: updatedAt, baseUpdatedAt: updatedAt },
      });
    }
    this.writeRows(writes);
  }

  /** Moves one month's synced rows to the archive, which no read shows. False if none is left. */
  archiveNextMonth(): boolean {
    const pendingVersions = this.getPendingVersions();
    return this.rowStorage.archiveNextMonth((id) => pendingVersions.has(id));
  }

  /** Drops what was derived from the archived rows. Call it once their files are deleted. */
  clearArchive(): void {
    const months = new Set(this.listIndexedMonths());
    this.monthSummaries.invalidateAll();
    this.rowStorage.clearArchive();
    this.rows.clear();
    this.changes.emit({ months });
  }

  /** True once a read has met a row of the main file that does not parse. */
  hasCorruptRows(): boolean {
    return this.rowStorage.getCorruptIds().size > 0;
  }

  /** Moves the bytes of corrupt rows to keys of their own, where no later write replaces them. */
  quarantineCorruptRows(): void {
    this.rowStorage.quarantineRows(this.rowStorage.getCorruptIds());
  }

  removeQuarantinedRows(): void {
    this.rowStorage.removeQuarantinedRows();
  }

  private applyChanges(rowChanges: readonly RowChange[]): void {
    if (rowChanges.length === 0) return;
    const queueEntries = diffIndexEntries(rowChanges, getQueueEntry);
    const months = new Set(rowChanges.flatMap(listChangedMonths));

    if (this.definition.summarizeMonth) {
      months.forEach((month) => this.monthSummaries.invalidate(month));
    }
    this.queueIndex.addEntries(queueEntries.added);
    try {
      this.rowStorage.applyChanges(rowChanges, (change) => this.updateCaches(change));
      ignoreWriteError(() => this.queueIndex.removeEntries(queueEntries.removed));
    } finally {
      this.changes.emit({ months });
    }
  }

  private updateCaches({ id, next }: RowChange): void {
    // The next read parses the stored text, so the cache never shares an object with the caller.
    this.rows.delete(id);
    if (!next || next.version.state === 'synced') this.pendingVersions?.delete(id);
    else this.pendingVersions?.set(id, next.version);
  }
}
