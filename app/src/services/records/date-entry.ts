// An entry of the date index is a live row's yyyy-MM-dd date followed by its id.
import { UNDATED, type StoredRow } from './stored-row';

export function formatDateEntry(id: string, date: string): string {
  return date + id;
}

export function parseDateEntry(entry: string): { id: string; date: string } {
  return { id: entry.slice(UNDATED.length), date: entry.slice(0, UNDATED.length) };
}

/** Returns undefined for a row that is missing, corrupt or a tombstone. */
export function getDateEntry(id: string, row: StoredRow | null | undefined): string | undefined {
  return row?.data ? formatDateEntry(id, row.date) : undefined;
}
