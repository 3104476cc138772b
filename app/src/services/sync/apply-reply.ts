import { ApiError } from '../api/errors';
import type { PulledChange, SyncResponse } from '../api/types';
import type { RowTable, RowWrite } from '../records/row-table';
import type { PendingVersion, RowVersion } from '../records/stored-row';
import type { PushedRow } from './push-batch';
import type { SyncClock } from './sync-clock';

type ChangeResult = SyncResponse['results'][number];

interface ReplyContext {
  reply: SyncResponse;
  deviceId: string;
  clock: SyncClock;
}

/** Returns the write that a pulled row causes, or null if the local edit is newer. */
function mergePulledRow(
  local: RowVersion | undefined,
  pulled: PulledChange,
  deviceId: string,
): RowWrite | null {
  const pulledAt = Date.parse(pulled.updated_at);
  const replacement: RowWrite = {
    version: { state: 'synced', updatedAt: pulledAt },
    data: pulled.data,
  };
  if (!local || local.state === 'synced' || local.state === 'discarded') return replacement;

  if (pulled.device_id === deviceId) {
    if (pulledAt === local.updatedAt) return replacement;
    // An earlier edit from this device whose reply was lost. The local edit follows it.
    const updatedAt = Math.max(local.updatedAt, pulledAt + 1);
    return { version: { ...local, updatedAt, baseUpdatedAt: pulledAt } };
  }
  const isPulledNewer =
    pulledAt === local.updatedAt ? pulled.device_id > deviceId : pulledAt > local.updatedAt;
  return isPulledNewer ? replacement : null;
}

/** Dates the edit by the corrected clock, so that an edit made later elsewhere still wins. */
function restampEdit(local: PendingVersion, { reply, clock }: ReplyContext): RowWrite | null {
  // Until the pull is complete, baseUpdatedAt may miss an edit whose reply was lost.
  if (reply.has_more) return null;
  const editTime = Math.min(clock.toServerTime(local.editedAt), Date.parse(reply.server_time));
  const updatedAt = Math.max(editTime, (local.baseUpdatedAt ?? 0) + 1);
  return updatedAt < local.updatedAt ? { version: { ...local, updatedAt } } : null;
}

/** Returns the write that the result of pushing `pushed` causes. */
function settlePushedRow(
  local: PendingVersion,
  pushed: PendingVersion,
  result: ChangeResult,
  context: ReplyContext,
): RowWrite | null {
  if (local.updatedAt !== pushed.updatedAt) {
    const isStored = result.status === 'applied' && pushed.state !== 'discarded';
    return isStored ? { version: { ...local, baseUpdatedAt: pushed.updatedAt } } : null;
  }
  // The winning row is on a later page, so this one stays pending until that page replaces it.
  if (result.status === 'superseded' && context.reply.has_more) return null;
  if (local.state === 'discarded') {
    return { version: { state: 'synced', updatedAt: local.baseUpdatedAt ?? 0 }, data: null };
  }
  if (result.status !== 'rejected') {
    return { version: { state: 'synced', updatedAt: local.updatedAt } };
  }
  if (result.code === 'clock_ahead') return restampEdit(local, context);
  return { version: { ...local, state: 'rejected', rejectionCode: result.code ?? 'invalid_data' } };
}

/** True if an erasure covers the pushed row, or has removed its parent here and on the server. */
function isErasedRow(
  { table, id }: PushedRow,
  result: ChangeResult,
  tables: readonly RowTable[],
  clock: SyncClock,
): boolean {
  const { parent } = table.definition;
  if (!parent || result.code !== 'parent_missing') return result.status === 'erased';
  const parentId = String(table.getRow(id)?.data?.[parent.field]);
  const parentRow = tables.find(({ entity }) => entity === parent.entity)?.getRow(parentId);
  return !parentRow && clock.getErasedAt(parent.entity) !== null;
}

/** Stores a reply's rows and results. Returns how many rows it wrote or removed. */
export function applyReply(
  tables: readonly RowTable[],
  batch: readonly PushedRow[],
  context: ReplyContext,
): number {
  const { reply, deviceId, clock } = context;
  if (reply.results.length !== batch.length) {
    const message = `Expected ${batch.length} results, got ${reply.results.length}`;
    throw new ApiError('internal_error', message);
  }

  let writeCount = 0;
  // A pulled entity without a table is skipped. The build that declares it pulls from the start.
  for (const table of tables) {
    const writes = new Map<string, RowWrite>();
    const erasedIds: string[] = [];
    const getVersion = (id: string) => (writes.get(id) ?? table.getRow(id))?.version;

    for (const pulled of reply.changes) {
      if (pulled.entity !== table.entity) continue;
      const write = mergePulledRow(getVersion(pulled.id), pulled, deviceId);
      if (write) writes.set(pulled.id, write);
    }
    batch.forEach((pushedRow, index) => {
      const { table: pushedTable, id, version: pushed } = pushedRow;
      const result = reply.results[index];
      if (pushedTable !== table || !result) return;
      const local = getVersion(id);
      if (!local || local.state === 'synced') return;
      if (isErasedRow(pushedRow, result, tables, clock)) {
        if (local.updatedAt === pushed.updatedAt) erasedIds.push(id);
        return;
      }
      const write = settlePushedRow(local, pushed, result, context);
      if (write) writes.set(id, write);
    });

    table.writeRows(writes);
    table.removeRows(erasedIds);
    writeCount += writes.size + erasedIds.length;
  }
  return writeCount;
}
