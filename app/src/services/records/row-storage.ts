import { ignoreWriteError } from '../storage/errors';
import { getDateEntry, parseDateEntry } from './date-entry';
import type { EntityDefinition } from './entities';
import { LazyValues } from './lazy-values';
import type { RecordStorage } from './record-storage';
import { RowArchive, type ArchivedRow } from './row-archive';
import { diffIndexEntries, type RowChange } from './row-change';
import { RowFile } from './row-file';
import type { RowData, StoredRow } from './stored-row';

function isFinalRemoval({ next }: RowChange): boolean {
  return !next || (!next.data && next.version.state === 'synced');
}

/**
 * Reads one entity's rows from the main file and the archive, and moves them between the two.
 *
 * Every write goes to the main file, and a row there hides an archived copy. So a single write
 * commits a change, and a crash during a move in either direction leaves the row readable.
 */
export class RowStorage {
  private readonly corruptIds = new Set<string>();
  private readonly mainFile: RowFile;
  private readonly lazyValues: LazyValues | null;
  private readonly archive: RowArchive | null;

  constructor(
    storage: RecordStorage,
    entity: string,
    { getDate, lazyField, staysInMainFile }: EntityDefinition<RowData>,
  ) {
    const hasLazyField = lazyField !== undefined;
    const isArchived = getDate !== undefined && !staysInMainFile;
    this.mainFile = new RowFile(storage, entity, (id) => this.corruptIds.add(id));
    this.lazyValues = hasLazyField ? new LazyValues(storage, entity) : null;
    this.archive = isArchived ? new RowArchive(storage, entity, hasLazyField) : null;
  }

  /** Returns undefined for a missing or corrupt row. */
  readRow(id: string): StoredRow | undefined {
    const mainRow = this.mainFile.readRow(id);
    return mainRow === undefined ? this.archive?.readRow(id) : (mainRow ?? undefined);
  }

  readLazyText(id: string, { lazySlot }: StoredRow): string | undefined {
    if (lazySlot === null) return undefined;
    return this.lazyValues?.readText(id, lazySlot) ?? this.archive?.readLazyText(id);
  }

  /** Ascending. May include months that no longer hold a row. */
  listMonths(): string[] {
    const archivedMonths = this.archive?.listMonths() ?? [];
    return [...new Set([...this.mainFile.dateIndex.listBuckets(), ...archivedMonths])].sort();
  }

  hasArchivedMonth(month: string): boolean {
    return this.archive?.hasMonth(month) ?? false;
  }

  /** May include outdated entries, so check each against its row. */
  listDateEntries(month: string): Iterable<string> {
    const archivedEntries = this.archive?.listDateEntries(month) ?? [];
    return new Set([...archivedEntries, ...this.mainFile.dateIndex.listEntries(month)]);
  }

  /** Includes every pending row. */
  listMainFileIds(): string[] {
    return this.mainFile.listIds();
  }

  listIds(): string[] {
    return [...new Set([...this.mainFile.listIds(), ...(this.archive?.listIds() ?? [])])];
  }

  /** Calls `onCommit` after each row's write. If this throws, some rows may have been written. */
  applyChanges(changes: readonly RowChange[], onCommit: (change: RowChange) => void): void {
    const dateEntries = diffIndexEntries(changes, getDateEntry);
    this.mainFile.dateIndex.addEntries(dateEntries.added);
    // No later write would retry these removals, so their failure must fail the change.
    this.archive?.removeRows(changes.filter(isFinalRemoval).map(({ id }) => id));
    for (const change of changes) {
      if (change.next) this.writeMainRow(change.id, change.next, change.lazyText);
      else this.removeMainRow(change.id);
      onCommit(change);
    }
    ignoreWriteError(() => {
      changes.forEach(({ id, next }) => this.lazyValues?.removeUnused(id, next));
      this.mainFile.dateIndex.removeEntries(dateEntries.removed);
      this.archive?.removeRows(changes.map(({ id }) => id));
    });
  }

  /** Archives one month's rows that are not pending. Returns false if none is left. */
  archiveNextMonth(isPending: (id: string) => boolean): boolean {
    const { archive } = this;
    if (!archive) return false;
    const { dateIndex } = this.mainFile;
    // A corrupt row keeps its entry, through which the next launch finds it again.
    const isMovable = (entry: string) => {
      const { id } = parseDateEntry(entry);
      return !isPending(id) && !this.corruptIds.has(id);
    };
    for (const month of dateIndex.listBuckets()) {
      const entries = dateIndex.listEntries(month);
      if (entries.length > 0 && !entries.some(isMovable)) continue;

      const rows = entries.filter(isMovable).flatMap((entry) => this.readMainEntry(entry) ?? []);
      archive.addRows(month, rows);
      rows.forEach(({ id }) => this.removeMainRow(id));
      dateIndex.removeEntries(entries.filter(isMovable));
      dateIndex.removeBucketIfEmpty(month);
      return true;
    }
    return false;
  }

  clearArchive(): void {
    this.archive?.clear();
  }

  /** The rows of the main file that a read could not parse. */
  getCorruptIds(): ReadonlySet<string> {
    return this.corruptIds;
  }

  /** Ignores an id whose row is not corrupt. */
  quarantineRows(ids: Iterable<string>): void {
    for (const id of ids) {
      if (!this.corruptIds.has(id)) continue;
      // An outdated copy would reappear once the corrupt row no longer hides it.
      this.archive?.removeRows([id]);
      this.mainFile.quarantineRow(id);
      this.corruptIds.delete(id);
    }
  }

  removeQuarantinedRows(): void {
    this.mainFile.removeQuarantinedRows();
  }

  /** Returns undefined for an outdated entry. */
  private readMainEntry(entry: string): ArchivedRow | undefined {
    const { id } = parseDateEntry(entry);
    const row = this.mainFile.readRow(id);
    if (!row || getDateEntry(id, row) !== entry) return undefined;
    return { id, row, lazyText: this.readLazyText(id, row) };
  }

  private writeMainRow(id: string, row: StoredRow, newLazyText: string | undefined): void {
    if (row.lazySlot !== null) {
      const text = newLazyText ?? this.readArchivedOnlyLazyText(id, row.lazySlot);
      if (text !== undefined) this.lazyValues?.writeText(id, row.lazySlot, text);
    }
    this.mainFile.writeRow(id, row);
  }

  /** Returns undefined if the main file already holds the text. */
  private readArchivedOnlyLazyText(id: string, slot: number): string | undefined {
    const isInMainFile = this.lazyValues?.readText(id, slot) !== undefined;
    return isInMainFile ? undefined : this.archive?.readLazyText(id);
  }

  private removeMainRow(id: string): void {
    // The row goes last, because a repeated removal finds the lazy values only through its id.
    this.lazyValues?.removeUnused(id, undefined);
    this.mainFile.removeRow(id);
    this.corruptIds.delete(id);
  }
}
