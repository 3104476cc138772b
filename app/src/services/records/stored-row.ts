import { parseJson } from '@/lib/json/parse-json';
import type { Schemas } from '../api/types';

export type RejectionCode = Schemas['RejectionCode'] | 'request_too_large';

export type RowData = Record<string, unknown>;

/** A row that holds a local edit. Times are epoch milliseconds. */
export interface PendingVersion {
  /** `discarded`: the member gave up a rejected edit, and the server's row is to be fetched. */
  state: 'queued' | 'rejected' | 'discarded';
  /** The conflict stamp. It rises with every edit, so it also identifies the revision. */
  updatedAt: number;
  /** The uncorrected device time of the edit, from which a refused stamp is recomputed. */
  editedAt: number;
  /** The stamp of the server's row or erasure that this edit follows, or null if there is none. */
  baseUpdatedAt: number | null;
  rejectionCode?: RejectionCode;
}

export type RowVersion = { state: 'synced'; updatedAt: number } | PendingVersion;

export interface StoredRow {
  version: RowVersion;
  /** Without the lazy field. Null in a tombstone, which is kept for its stamp. */
  data: RowData | null;
  /** yyyy-MM-dd, or UNDATED. */
  date: string;
  /** Which of two keys holds the lazy field. They alternate, so the row's write commits both. */
  lazySlot: 0 | 1 | null;
}

/** Sorts before every calendar date. */
export const UNDATED = '0000-00-00';

const ROW_STATES: unknown[] = ['synced', 'queued', 'rejected', 'discarded'];

/** Returns undefined for corrupt text. The check is shallow because it runs for every row read. */
export function parseStoredRow(text: string): StoredRow | undefined {
  const row = parseJson(text) as Partial<StoredRow> | null | undefined;
  const isValid =
    typeof row?.version?.updatedAt === 'number' &&
    ROW_STATES.includes(row.version.state) &&
    typeof row.data === 'object' &&
    typeof row.date === 'string';
  return isValid ? (row as StoredRow) : undefined;
}

export function getRejection({ version }: StoredRow): { code: RejectionCode } | null {
  return version.state === 'rejected' ? { code: version.rejectionCode ?? 'invalid_data' } : null;
}
