import { z } from 'zod';
import type { ApiClient } from '../api/client';
import type { ErasableModuleId, Erasure } from '../api/types';
import type { RecordStorage } from '../records/record-storage';
import type { RowTable, RowWrite } from '../records/row-table';
import { defineAccountValue, type ValueStore } from '../storage/value-store';

/** The latest erasure of each module that this device has applied. */
const APPLIED_ERASURES = defineAccountValue(
  'sync/erasures',
  z.array(
    z.object({
      module: z.custom<ErasableModuleId>(),
      entities: z.array(z.string()),
      erased_at: z.iso.datetime(),
    }),
  ),
);

type AccountValues = ValueStore<'account'>;

interface ErasureContext {
  tables: readonly RowTable[];
  values: AccountValues;
  storage: RecordStorage;
}

const listAppliedErasures = (values: AccountValues) => values.get(APPLIED_ERASURES) ?? [];

/** Returns the epoch milliseconds up to which the entity's rows are erased, or null. */
export function getErasedAt(values: AccountValues, entity: string): number | null {
  const erasure = listAppliedErasures(values).find(({ entities }) => entities.includes(entity));
  return erasure ? Date.parse(erasure.erased_at) : null;
}

/** The server may not hold a row stamped after the cutoff, such as the child of an erased parent. */
function requeueRemainingRows(table: RowTable): void {
  table.requeueSyncedRows();
  const writes = new Map<string, RowWrite>();
  for (const [id, { rejectionCode, ...version }] of table.getPendingVersions()) {
    if (rejectionCode !== 'parent_missing') continue;
    writes.set(id, { version: { ...version, state: 'queued' } });
  }
  table.writeRows(writes);
}

/** Removes the synced rows, queued edits and tombstones that a new erasure covers. */
export function applyErasures(
  { tables, values, storage }: ErasureContext,
  erasures: readonly Erasure[],
): void {
  for (const erasure of erasures) {
    const applied = listAppliedErasures(values);
    const previous = applied.find(({ module }) => module === erasure.module);
    if (previous && previous.erased_at >= erasure.erased_at) continue;
    for (const table of tables.filter(({ entity }) => erasure.entities.includes(entity))) {
      table.removeRowsUpTo(Date.parse(erasure.erased_at));
      table.removeQuarantinedRows();
      requeueRemainingRows(table);
    }
    storage.overwriteRemovedValues();
    // Stored last, so that a crash repeats the removal.
    values.set(APPLIED_ERASURES, [...applied.filter((other) => other !== previous), erasure]);
  }
}

/** Repeats each erasure on a restored database, whose backup may predate it. */
export async function repeatErasures(
  api: ApiClient,
  values: AccountValues,
  signal: AbortSignal,
): Promise<void> {
  for (const { module, erased_at } of listAppliedErasures(values)) {
    await api.POST('/account/erase', { body: { module, erased_at }, signal });
  }
}
