import { z } from 'zod';
import { getData, type ApiClient } from '../api/client';
import { ApiError, hasErrorCode } from '../api/errors';
import type { RecordStorage } from '../records/record-storage';
import type { RowTable } from '../records/row-table';
import { defineAccountValue, type ValueStore } from '../storage/value-store';
import { applyReply } from './apply-reply';
import { applyErasures, repeatErasures } from './erasures';
import { collectBatch, MAX_BATCH_ROW_COUNT, rejectRow, type PushedRow } from './push-batch';
import type { SyncClock } from './sync-clock';

// A cursor is valid only for the entities that were declared while it advanced.
const PULL_POSITION = defineAccountValue(
  'sync/pull-position',
  z.object({ cursor: z.number(), entities: z.array(z.string()) }),
);

const DATABASE_EPOCH = defineAccountValue('sync/database-epoch', z.number());

// Ends a run in which the server keeps refusing a stamp that cannot be lowered.
const MAX_STALLED_ROUND_COUNT = 3;

export interface SyncContext {
  api: ApiClient;
  storage: RecordStorage;
  tables: readonly RowTable[];
  values: ValueStore<'account'>;
  clock: SyncClock;
  deviceId: string;
}

const hasCorruptRows = ({ tables }: SyncContext) => tables.some((table) => table.hasCorruptRows());

function loadCursor(context: SyncContext): number {
  const { tables, values } = context;
  if (hasCorruptRows(context)) {
    // Pulling from the start restores the server's copy of each corrupt row.
    values.remove(PULL_POSITION);
    tables.forEach((table) => table.quarantineCorruptRows());
  }
  const position = values.get(PULL_POSITION);
  const isValid = position && tables.every(({ entity }) => position.entities.includes(entity));
  return isValid ? position.cursor : 0;
}

/** A restored database lacks the writes since its backup, so each side sends all that it has. */
async function restartAfterRestore(
  { api, tables, values }: SyncContext,
  databaseEpoch: number,
  signal: AbortSignal,
): Promise<void> {
  await repeatErasures(api, values, signal);
  tables.forEach((table) => table.requeueSyncedRows());
  values.remove(PULL_POSITION);
  // Stored last, so that a crash repeats the steps above.
  values.set(DATABASE_EPOCH, databaseEpoch);
}

/** One archive file depends on another, so all are dropped and their rows are pulled again. */
function discardArchive({ storage, tables, values }: SyncContext): void {
  values.remove(PULL_POSITION);
  storage.archiveFiles.reset(() => tables.forEach((table) => table.clearArchive()));
}

async function exchangeBatch(context: SyncContext, batch: PushedRow[], signal: AbortSignal) {
  const { api, storage, tables, values, clock, deviceId } = context;
  const body = { cursor: loadCursor(context), changes: batch.map(({ change }) => change) };
  const requestDeviceTime = clock.getDeviceTime();
  const reply = await getData(api.POST('/sync', { body, signal }));

  clock.recordSample(requestDeviceTime, Date.parse(reply.server_time));
  const knownEpoch = values.get(DATABASE_EPOCH);
  if (knownEpoch === null) {
    values.set(DATABASE_EPOCH, reply.database_epoch);
  } else if (knownEpoch !== reply.database_epoch) {
    await restartAfterRestore(context, reply.database_epoch, signal);
    // The reply follows an invalid cursor, so it is dropped. Its pushed rows stay queued.
    return { hasMore: true, hasProgress: false };
  }
  // Checked only now, so that the archive stays readable while the server cannot replace it.
  if (storage.archiveFiles.isDamaged()) {
    discardArchive(context);
    return { hasMore: true, hasProgress: false };
  }

  applyErasures(context, reply.erasures);
  const writeCount = applyReply(tables, batch, { reply, deviceId, clock });
  values.set(PULL_POSITION, { cursor: reply.cursor, entities: tables.map(({ entity }) => entity) });
  return { hasMore: reply.has_more, hasProgress: writeCount > 0 || reply.cursor !== body.cursor };
}

/** Pushes and pulls until the queue is empty and the pull is complete. Rejects on any failure. */
export async function runSync(context: SyncContext, signal: AbortSignal): Promise<void> {
  let maxRowCount = MAX_BATCH_ROW_COUNT;
  let stalledRoundCount = 0;
  let batch = collectBatch(context.tables, maxRowCount);

  while (stalledRoundCount < MAX_STALLED_ROUND_COUNT) {
    try {
      const { hasMore, hasProgress } = await exchangeBatch(context, batch, signal);
      stalledRoundCount = hasProgress ? 0 : stalledRoundCount + 1;
      batch = hasMore ? [] : collectBatch(context.tables, maxRowCount);
      const needsRepair = hasCorruptRows(context) || context.storage.archiveFiles.isDamaged();
      if (!hasMore && batch.length === 0 && !needsRepair) return;
    } catch (error) {
      const [firstRow] = batch;
      if (!firstRow || !hasErrorCode(error, 'request_too_large')) throw error;
      if (batch.length === 1) rejectRow(firstRow, 'request_too_large');
      else maxRowCount = Math.ceil(batch.length / 2);
      batch = collectBatch(context.tables, maxRowCount);
    }
  }
  throw new ApiError('internal_error', `${stalledRoundCount} sync rounds made no progress`);
}
