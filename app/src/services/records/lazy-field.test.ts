import { createMemoryStorage } from '../../../test/memory-storage';
import { TEST_STORE_KEY } from '../../../test/stored-session';
import { openAccountStorage } from '../session/account-storage';
import { StorageWriteError } from '../storage/errors';
import { collectBatch } from '../sync/push-batch';
import { createRecordStore, createRowTables } from './record-store';

const DEFINITIONS = { walk: { getDate: (data) => data.date, lazyField: 'route' } };
const CLOCK = { getDeviceTime: () => 1000, toServerTime: (time) => time, getErasedAt: () => null };
const ROUTE = [{ lat: 51.5, lng: -0.12 }];

function openStore(storage) {
  const tables = createRowTables(openAccountStorage(storage, TEST_STORE_KEY), DEFINITIONS);
  return { tables, records: createRecordStore(tables, CLOCK) };
}

function createStoreWithWalk() {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  store.records.save('walk', 'a', { date: '2026-03-10', name: 'Park', route: ROUTE });
  return { ...store, storage, entries: storage.instances.get('account').entries };
}

it('leaves the lazy field out of lists', () => {
  const { records } = createStoreWithWalk();

  expect(records.listAll('walk')[0].data).toEqual({ date: '2026-03-10', name: 'Park' });
});

it('keeps the lazy field when the rest is edited', () => {
  const { records } = createStoreWithWalk();

  records.save('walk', 'a', { date: '2026-03-10', name: 'River' });

  expect(records.getFullData('walk', 'a')).toEqual({
    date: '2026-03-10',
    name: 'River',
    route: ROUTE,
  });
});

it('clears the lazy field when it is saved as null', () => {
  const { records } = createStoreWithWalk();

  records.save('walk', 'a', { date: '2026-03-10', name: 'Park', route: null });

  expect(records.getFullData('walk', 'a').route).toBeNull();
});

it('erases the lazy field with its record', () => {
  const { records, entries } = createStoreWithWalk();

  records.remove('walk', 'a');

  expect([...entries.values()].join()).not.toContain('51.5');
});

it('keeps the earlier lazy field when a save fails between its two writes', () => {
  const { records, storage } = createStoreWithWalk();
  storage.failWritesAfter(1);

  expect(() => records.save('walk', 'a', { date: '2026-03-10', name: 'Cut', route: [] })).toThrow(
    StorageWriteError,
  );
  expect(openStore(storage).records.getFullData('walk', 'a')).toMatchObject({
    name: 'Park',
    route: ROUTE,
  });
});

it('pushes the lazy field with its row', () => {
  const { tables } = createStoreWithWalk();

  expect(collectBatch(tables, 10)[0].change.data.route).toEqual(ROUTE);
});

it('rejects a row whose lazy field is corrupt instead of pushing it without', () => {
  const { records, tables, entries } = createStoreWithWalk();
  entries.set('lazy/walk/a/0', '[{"lat');

  expect(collectBatch(tables, 10)).toEqual([]);
  expect(records.get('walk', 'a').rejection).toEqual({ code: 'invalid_data' });
});
