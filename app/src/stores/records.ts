import { useSyncExternalStore } from 'react';
import type { EntityName, LocalRecord } from '@/services/records/entities';
import type { RecordStore } from '@/services/records/record-store';
import { useAccountServices } from './services';

export function useRecordStore(): RecordStore {
  return useAccountServices().records;
}

/** `select` must return a primitive or one of the store's own results, which are stable. */
export function useRecordSelector<Result>(select: (store: RecordStore) => Result): Result {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => select(store));
}

export function useRecord<E extends EntityName>(entity: E, id: string): LocalRecord<E> | null {
  return useRecordSelector((store) => store.get(entity, id));
}

/** Oldest first. `fromDate` and `toDate` are inclusive yyyy-MM-dd dates. */
export function useRecordsInRange<E extends EntityName>(
  entity: E,
  fromDate: string,
  toDate: string,
): readonly LocalRecord<E>[] {
  return useRecordSelector((store) => store.listRange(entity, fromDate, toDate));
}

/** Oldest first. Reads the entity's whole history. */
export function useAllRecords<E extends EntityName>(entity: E): readonly LocalRecord<E>[] {
  return useRecordSelector((store) => store.listAll(entity));
}

/** The yyyy-MM months that hold a record, oldest first. */
export function useRecordMonths(entity: EntityName): readonly string[] {
  return useRecordSelector((store) => store.listMonths(entity));
}

/** True when any of `entities` has a record. */
export function useHasRecords(entities: readonly EntityName[]): boolean {
  return useRecordSelector((store) => entities.some((entity) => store.hasRecords(entity)));
}
