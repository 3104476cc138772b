import { createMemoryStorage } from '../../../test/memory-storage';
import { TEST_STORE_KEY } from '../../../test/stored-session';
import { createRun } from '../../../test/workout';
import { openAccountStorage } from '../session/account-storage';
import { createRecordStore, createRowTables } from './record-store';

const CLOCK = { getDeviceTime: () => 1, toServerTime: (time) => time, getErasedAt: () => 0 };

function createFixture() {
  const storage = openAccountStorage(createMemoryStorage(), TEST_STORE_KEY);
  const tables = createRowTables(storage);
  const records = createRecordStore(tables, CLOCK);
  records.save('workout', 'run-a', createRun());
  return { storage, records, table: tables.find(({ entity }) => entity === 'workout') };
}

describe('removeRows', () => {
  it('leaves no trace of the row in the storage', () => {
    const { storage, records, table } = createFixture();
    records.listMonthSummaries('workout');

    table.removeRows(['run-a']);

    const storedText = storage.getAllKeys().map((key) => key + storage.getString(key));
    expect(storedText.join()).not.toContain('run-a');
  });

  it('removes the record from lists that were already read', () => {
    const { records, table } = createFixture();
    records.listAll('workout');

    table.removeRows(['run-a']);

    expect(records.listAll('workout')).toEqual([]);
  });

  it('leaves nothing to push', () => {
    const { table } = createFixture();
    table.getPendingVersions();

    table.removeRows(['run-a']);

    expect(table.getPendingVersions().size).toBe(0);
  });

  it('removes a corrupt row without keeping its bytes', () => {
    const { storage, table } = createFixture();
    storage.set('row/workout/run-b', '{');

    table.removeRows(['run-b']);

    expect(storage.getAllKeys().join()).not.toContain('run-b');
    expect(table.hasCorruptRows()).toBe(false);
  });
});
