import { createEmitter } from '@/lib/events/emitter';
import type { SyncClock } from '../sync/sync-clock';
import {
  ENTITIES,
  type EntityData,
  type EntityDefinition,
  type EntityName,
  type LocalRecord,
  type MonthSummary,
  type RecordData,
  type RecordInput,
} from './entities';
import { RecordQueries } from './record-queries';
import type { RecordStorage } from './record-storage';
import { RowTable, type RowWrite } from './row-table';
import type { PendingVersion, RejectionCode, RowData } from './stored-row';

export type RejectedRecord = {
  [E in EntityName]: {
    entity: E;
    id: string;
    /** Null when the refused edit was a deletion. */
    data: RecordData<E> | null;
    rejection: { code: RejectionCode };
  };
}[EntityName];

/**
 * The account's records. Reads and writes are synchronous and never use the network.
 *
 * Lists are ascending by date, and keep their identity until a record of that entity changes.
 * A write that the device refuses throws StorageWriteError.
 */
export interface RecordStore {
  get<E extends EntityName>(entity: E, id: string): LocalRecord<E> | null;
  /** Includes the lazy field. Not cached. */
  getFullData<E extends EntityName>(entity: E, id: string): EntityData<E> | null;
  /** `fromDate` and `toDate` are inclusive yyyy-MM-dd dates. */
  listRange<E extends EntityName>(
    entity: E,
    fromDate: string,
    toDate: string,
  ): readonly LocalRecord<E>[];
  listAll<E extends EntityName>(entity: E): readonly LocalRecord<E>[];
  /** The yyyy-MM months that hold a record. */
  listMonths(entity: EntityName): readonly string[];
  /** Reads only the records of months that changed. A month can be empty after a deletion. */
  listMonthSummaries<E extends EntityName>(entity: E): readonly MonthSummary<E>[];
  hasRecords(entity: EntityName): boolean;
  save<E extends EntityName>(entity: E, id: string, data: RecordInput<E>): void;
  /** Writes each index once. After a failure, some of `records` may have been saved. */
  saveMany<E extends EntityName>(
    entity: E,
    records: readonly { id: string; data: RecordInput<E> }[],
  ): void;
  remove(entity: EntityName, id: string): void;
  removeMany(entity: EntityName, ids: readonly string[]): void;
  /** Removes the queued, rejected and corrupt rows without tombstones. Call it after an erasure. */
  removeUnsynced(entity: EntityName): void;
  listRejected(): readonly RejectedRecord[];
  retryRejected(entity: EntityName, id: string): void;
  /** Gives up a rejected edit. The next sync restores the server's version, if there is one. */
  discardRejected(entity: EntityName, id: string): void;
  /** Reports every write, including those that change only a row's sync state. */
  subscribe(listener: (entity: EntityName) => void): () => void;
}

export function createRowTables(
  storage: RecordStorage,
  definitions: Record<string, object> = ENTITIES,
): RowTable[] {
  return Object.entries(definitions).map(
    ([entity, definition]) =>
      new RowTable(storage, entity, definition as EntityDefinition<RowData>),
  );
}

function createEditVersion(table: RowTable, id: string, clock: SyncClock): PendingVersion {
  const previous = table.getRow(id)?.version;
  const previousStamp = previous?.updatedAt ?? clock.getErasedAt(table.entity);
  const editedAt = clock.getDeviceTime();
  return {
    state: 'queued',
    updatedAt: Math.max(clock.toServerTime(editedAt), (previousStamp ?? 0) + 1),
    editedAt,
    baseUpdatedAt: previous && previous.state !== 'synced' ? previous.baseUpdatedAt : previousStamp,
  };
}

function listRejectedRows(table: RowTable): RejectedRecord[] {
  return [...table.getPendingVersions()]
    .filter(([, version]) => version.state === 'rejected')
    .map(([id, { rejectionCode: code }]) => {
      const data = table.getRow(id)?.data ?? null;
      return { entity: table.entity, id, data, rejection: { code } } as RejectedRecord;
    });
}

export function createRecordStore(tables: readonly RowTable[], clock: SyncClock): RecordStore {
  const changes = createEmitter<EntityName>();
  let rejectedRecords: RejectedRecord[] | undefined;
  const entities = new Map(
    tables.map((table) => [table.entity, { table, queries: new RecordQueries(table) }]),
  );
  for (const table of tables) {
    table.changes.subscribe(({ months }) => {
      if (months.size > 0) rejectedRecords = undefined;
      changes.emit(table.entity as EntityName);
    });
  }

  function getEntity(name: EntityName) {
    const entity = entities.get(name);
    if (!entity) throw new Error(`Entity "${name}" is not declared in ENTITIES`);
    return entity;
  }

  function writeEdits(entity: EntityName, edits: readonly { id: string; data: object | null }[]) {
    const { table } = getEntity(entity);
    const writes = new Map<string, RowWrite>();
    for (const { id, data } of edits) {
      writes.set(id, {
        version: createEditVersion(table, id, clock),
        data: data as RowData | null,
      });
    }
    table.writeRows(writes);
  }

  function resolveRejection(entity: EntityName, id: string, state: 'queued' | 'discarded') {
    const { table } = getEntity(entity);
    const version = table.getRow(id)?.version;
    if (version?.state !== 'rejected') return;
    // A record that the server has stays visible until the server's version replaces it.
    const isRemoved = state === 'discarded' && version.baseUpdatedAt === null;
    const write = {
      version: { ...version, state, rejectionCode: undefined },
      data: isRemoved ? null : undefined,
    };
    table.writeRows(new Map([[id, write]]));
  }

  function removeMany(entity: EntityName, ids: readonly string[]) {
    const deletions = ids.map((id) => ({ id, data: null }));
    writeEdits(entity, deletions);
  }

  function removeUnsynced(entity: EntityName) {
    const { table } = getEntity(entity);
    table.removeRows([...table.getPendingVersions().keys()]);
    table.removeQuarantinedRows();
  }

  const listRange = <E extends EntityName>(entity: E, fromDate?: string, toDate?: string) =>
    getEntity(entity).queries.listRange(fromDate, toDate) as readonly LocalRecord<E>[];

  return {
    get: <E extends EntityName>(entity: E, id: string) =>
      getEntity(entity).queries.getRecord(id) as LocalRecord<E> | null,
    getFullData: <E extends EntityName>(entity: E, id: string) =>
      (getEntity(entity).table.getFullData(id) ?? null) as EntityData<E> | null,
    listRange,
    listAll: (entity) => listRange(entity),
    listMonths: (entity) => getEntity(entity).queries.listMonths(),
    listMonthSummaries: <E extends EntityName>(entity: E) =>
      getEntity(entity).queries.listMonthSummaries() as readonly MonthSummary<E>[],
    hasRecords: (entity) => getEntity(entity).queries.hasRecords(),
    save: (entity, id, data) => writeEdits(entity, [{ id, data }]),
    saveMany: writeEdits,
    remove: (entity, id) => removeMany(entity, [id]),
    removeMany,
    removeUnsynced,
    listRejected: () => (rejectedRecords ??= tables.flatMap(listRejectedRows)),
    retryRejected: (entity, id) => resolveRejection(entity, id, 'queued'),
    discardRejected: (entity, id) => resolveRejection(entity, id, 'discarded'),
    subscribe: changes.subscribe,
  };
}
