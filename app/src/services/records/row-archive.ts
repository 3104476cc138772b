import type { StorageInstance } from '@/device/storage';
import { groupBy } from '@/lib/lists/group-by';
import { getMonth } from '@/lib/time/calendar';
import type { ArchiveFiles } from '../storage/archive-files';
import { listKeys } from '../storage/list-keys';
import { BucketIndex } from './bucket-index';
import { formatDateEntry, parseDateEntry } from './date-entry';
import type { RecordStorage } from './record-storage';
import { RowFile } from './row-file';
import type { StoredRow } from './stored-row';

const ROW_FILE_PREFIX = 'rows/';
const LAZY_FILE_PREFIX = 'lazy/';
const DATE_PATTERN = /\d{4}-\d{2}-\d{2}/;

export interface ArchivedRow {
  id: string;
  row: StoredRow;
  /** The JSON of the lazy field, if the row has one. */
  lazyText: string | undefined;
}

/** Returns yyyy-Qn for a yyyy-MM month or a yyyy-MM-dd date. */
function getQuarter(date: string): string {
  return `${date.slice(0, 4)}-Q${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
}

const getRowFileName = (date: string) => ROW_FILE_PREFIX + getQuarter(date);

/**
 * The synced rows of one entity, in one file per quarter. Lazy fields have files of their own.
 *
 * A row's locator, which holds its date, is written before the row and removed after it. A crash
 * therefore leaves no row that a repeated removal cannot find.
 */
export class RowArchive {
  private readonly files: ArchiveFiles;
  private readonly monthIndex: BucketIndex;
  private readonly rowFiles = new Map<string, RowFile>();
  // The dates of the ids that a list returned, so that reading those rows opens no locator file.
  private readonly listedDates = new Map<string, string>();

  constructor(
    storage: RecordStorage,
    private readonly entity: string,
    private readonly hasLazyField: boolean,
  ) {
    this.files = storage.archiveFiles;
    this.monthIndex = new BucketIndex({
      storage,
      key: `archive/months/${entity}`,
      getBucket: (month) => month.slice(0, 4),
      scanEntries: () => this.scanMonths(),
    });
  }

  /** Opens no file. After a crash it can include a month that holds no row. */
  listMonths(): string[] {
    return this.monthIndex.listAllEntries();
  }

  hasMonth(month: string): boolean {
    return this.monthIndex.hasEntry(month);
  }

  listDateEntries(month: string): readonly string[] {
    if (!this.hasMonth(month)) return [];
    const entries = this.getRowFile(getRowFileName(month)).dateIndex.listEntries(month);
    entries.map(parseDateEntry).forEach(({ id, date }) => this.listedDates.set(id, date));
    return entries;
  }

  /** Includes the ids of half-removed rows. It opens every file but those of lazy fields. */
  listIds(): string[] {
    const prefix = this.getLocatorKey('');
    return this.files
      .listNames()
      .filter((name) => !name.startsWith(LAZY_FILE_PREFIX))
      .flatMap((name) => listKeys(this.files.getFile(name), prefix))
      .map((key) => key.slice(prefix.length));
  }

  /** Returns undefined for a missing or corrupt row. */
  readRow(id: string): StoredRow | undefined {
    const date = this.findDate(id);
    if (date === undefined) return undefined;
    return this.getRowFile(getRowFileName(date)).readRow(id) ?? undefined;
  }

  readLazyText(id: string): string | undefined {
    const date = this.findDate(id);
    return date === undefined ? undefined : this.getLazyFile(date).getString(this.getLazyKey(id));
  }

  /** Every row must be dated in `month`. If this throws, some rows may have been added. */
  addRows(month: string, rows: readonly ArchivedRow[]): void {
    if (rows.length === 0) return;
    // An interrupted removal can have left a copy under another date.
    this.removeRows(
      rows.filter(({ id, row }) => this.findDate(id) !== row.date).map(({ id }) => id),
    );

    const rowFile = this.getRowFile(getRowFileName(month));
    for (const { id, row } of rows) this.getLocatorFile(id).set(this.getLocatorKey(id), row.date);
    this.monthIndex.addEntries([month]);
    rowFile.dateIndex.addEntries(rows.map(({ id, row }) => formatDateEntry(id, row.date)));
    for (const { id, row, lazyText } of rows) {
      if (lazyText !== undefined) this.getLazyFile(month).set(this.getLazyKey(id), lazyText);
      else this.removeLazyText(id, month);
      rowFile.writeRow(id, row);
    }
    this.files.commit();
  }

  /** Ignores an id that is not archived. If this throws, some rows may have been removed. */
  removeRows(ids: readonly string[]): void {
    const entries = ids.flatMap((id) => {
      const date = this.findDate(id);
      return date === undefined ? [] : formatDateEntry(id, date);
    });
    if (entries.length === 0) return;
    groupBy(entries, getMonth).forEach((group, month) => this.removeMonthEntries(month, group));
    this.files.commit();
  }

  /** Call it once the files are deleted. */
  clear(): void {
    this.rowFiles.clear();
    this.listedDates.clear();
    this.monthIndex.removeEntries(this.listMonths());
  }

  private removeMonthEntries(month: string, entries: readonly string[]): void {
    const rowFile = this.getRowFile(getRowFileName(month));
    const ids = entries.map((entry) => parseDateEntry(entry).id);
    for (const id of ids) {
      this.removeLazyText(id, month);
      rowFile.removeRow(id);
    }
    rowFile.dateIndex.removeEntries(entries);
    if (rowFile.dateIndex.removeBucketIfEmpty(month)) this.monthIndex.removeEntries([month]);
    for (const id of ids) {
      this.getLocatorFile(id).remove(this.getLocatorKey(id));
      this.listedDates.delete(id);
    }
  }

  private removeLazyText(id: string, month: string): void {
    if (this.hasLazyField) this.getLazyFile(month).remove(this.getLazyKey(id));
  }

  private findDate(id: string): string | undefined {
    return this.listedDates.get(id) ?? this.getLocatorFile(id).getString(this.getLocatorKey(id));
  }

  /** An id that holds a date is located in that quarter. UUIDs are spread over 16 small files. */
  private getLocatorFile(id: string): StorageInstance {
    const date = DATE_PATTERN.exec(id)?.[0];
    return this.files.getFile(date ? getRowFileName(date) : `locators/${id.slice(-1)}`);
  }

  private getLazyFile(date: string): StorageInstance {
    return this.files.getFile(LAZY_FILE_PREFIX + getQuarter(date));
  }

  private getRowFile(name: string): RowFile {
    let rowFile = this.rowFiles.get(name);
    if (!rowFile) {
      rowFile = new RowFile(this.files.getFile(name), this.entity, () => this.files.markDamaged());
      this.rowFiles.set(name, rowFile);
    }
    return rowFile;
  }

  private scanMonths(): string[] {
    return this.files
      .listNames()
      .filter((name) => name.startsWith(ROW_FILE_PREFIX))
      .flatMap((name) => this.getRowFile(name).dateIndex.listBuckets());
  }

  private getLocatorKey(id: string): string {
    return `locator/${this.entity}/${id}`;
  }

  private getLazyKey(id: string): string {
    return `lazy/${this.entity}/${id}`;
  }
}
