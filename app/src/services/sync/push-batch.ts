import type { PushedChange } from '../api/types';
import type { RowTable } from '../records/row-table';
import type { PendingVersion, RejectionCode } from '../records/stored-row';

/** The server's limit. */
export const MAX_BATCH_ROW_COUNT = 2000;

// In UTF-16 code units of JSON, so at most 3 MiB of UTF-8. A larger row is sent on its own.
const MAX_BATCH_TEXT_LENGTH = 1024 * 1024;

// A deletion with this stamp loses to any stored row, so the reply carries the server's version.
const DISCARD_STAMP = Date.UTC(2000, 0, 1);

export interface PushedRow {
  table: RowTable;
  id: string;
  version: PendingVersion;
  change: PushedChange;
}

function createChange(table: RowTable, id: string, version: PendingVersion): PushedChange | null {
  const isDiscarded = version.state === 'discarded';
  const data = isDiscarded ? null : table.getFullData(id);
  if (data === undefined) return null;
  const updated_at = new Date(isDiscarded ? DISCARD_STAMP : version.updatedAt).toISOString();
  return { entity: table.entity, id, updated_at, data } as PushedChange;
}

/** Marks the row rejected, unless it was edited after `version`. */
export function rejectRow(
  { table, id, version }: Omit<PushedRow, 'change'>,
  rejectionCode: RejectionCode,
): void {
  if (table.getRow(id)?.version.updatedAt !== version.updatedAt) return;
  table.writeRows(new Map([[id, { version: { ...version, state: 'rejected', rejectionCode } }]]));
}

/** Returns the next rows to push, in table order. */
export function collectBatch(tables: readonly RowTable[], maxRowCount: number): PushedRow[] {
  const batch: PushedRow[] = [];
  let textLength = 0;
  for (const table of tables) {
    for (const [id, version] of table.getPendingVersions()) {
      if (version.state === 'rejected') continue;
      const change = createChange(table, id, version);
      if (!change) {
        // Pushing the row without its unreadable lazy field would erase the server's copy of it.
        rejectRow({ table, id, version }, 'invalid_data');
        continue;
      }
      textLength += JSON.stringify(change).length;
      if (batch.length > 0 && textLength > MAX_BATCH_TEXT_LENGTH) return batch;
      batch.push({ table, id, version, change });
      if (batch.length === maxRowCount) return batch;
    }
  }
  return batch;
}

export function countPendingRows(tables: readonly RowTable[]) {
  let queuedCount = 0;
  let rejectedCount = 0;
  for (const table of tables) {
    for (const { state } of table.getPendingVersions().values()) {
      if (state === 'rejected') rejectedCount += 1;
      else queuedCount += 1;
    }
  }
  return { queuedCount, rejectedCount };
}
