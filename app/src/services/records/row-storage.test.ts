import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/memory-storage';
import { TEST_STORE_KEY } from '../../../test/stored-session';
import { openAccountStorage } from '../session/account-storage';
import { StorageWriteError } from '../storage/errors';
import { createRecordStore, createRowTables } from './record-store';

const DEFINITIONS = { walk: { getDate: (data) => data.date, lazyField: 'route' } };
const CLOCK = { getDeviceTime: () => 1000, toServerTime: (time) => time, getErasedAt: () => null };
const SYNCED = { state: 'synced', updatedAt: 1 };
const IDS = ['a', 'b', 'walk:2026-03-10'];

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...['save', 'rename', 'delete', 'pull', 'pull', 'acknowledge', 'erase', 'requeue'],
    ...['archive', 'archive', 'archive', 'archive'],
  ),
  id: fc.constantFrom(...IDS),
  date: fc.constantFrom('2026-02-10', '2026-03-10', '2026-03-11', '2026-07-10'),
  hasRoute: fc.boolean(),
  writeLimit: fc.oneof(fc.constant(Infinity), fc.nat(20)),
  restarts: fc.boolean(),
});

function openStore(storage) {
  const [table] = createRowTables(openAccountStorage(storage, TEST_STORE_KEY), DEFINITIONS);
  return { table, records: createRecordStore([table], CLOCK) };
}

/** Returns the step's write, and the data that its row has once the write is complete. */
function planStep({ table, records }, { type, id, date, hasRoute }, name, current) {
  const data = { date, name, route: hasRoute ? [name] : null };
  const writeRow = (write) => table.writeRows(new Map([[id, write]]));
  return {
    save: [() => records.save('walk', id, data), data],
    rename: [
      () => records.save('walk', id, { date, name }),
      { ...data, route: current?.route ?? null },
    ],
    delete: [() => records.remove('walk', id), null],
    pull: [() => writeRow({ version: SYNCED, data }), data],
    acknowledge: [() => writeRow({ version: SYNCED }), current],
    erase: [() => table.removeRows([id]), null],
    requeue: [() => table.requeueSyncedRows(), current],
    archive: [() => table.archiveNextMonth(), current],
  }[type];
}

function hasCompleted(storage, writeLimit, write) {
  storage.failWritesAfter(writeLimit);
  try {
    write();
    return true;
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
    return false;
  } finally {
    storage.failWritesAfter(Infinity);
  }
}

function expectRecords({ records }, expectedData) {
  for (const id of IDS) expect(records.getFullData('walk', id)).toEqual(expectedData[id] ?? null);
  const listedNames = records.listAll('walk').map(({ data }) => data.name);
  expect(listedNames.sort()).toEqual(IDS.flatMap((id) => expectedData[id]?.name ?? []).sort());
}

it('holds exactly the completed writes, whichever storage write fails', () => {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
    const storage = createMemoryStorage();
    const expectedData = {};
    let store = openStore(storage);

    steps.forEach((step, index) => {
      const [write, data] = planStep(store, step, `step ${index}`, expectedData[step.id] ?? null);
      const isComplete = hasCompleted(storage, step.writeLimit, write);
      if (step.restarts) store = openStore(storage);
      // Sync repeats an interrupted erasure.
      if (!isComplete && step.type === 'erase') store.table.removeRows([step.id]);
      if (isComplete || step.type === 'erase') expectedData[step.id] = data;
      expectRecords(openStore(storage), expectedData);
    });

    expectRecords(store, expectedData);
  });

  fc.assert(property, { seed: 20_270_111, numRuns: 150 });
});
