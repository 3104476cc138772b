import { createMemoryDevice } from '../../../test/memory-device';
import { createMoodEntry } from '../../../test/mood-entry';
import { openAccountServices } from '../../../test/stored-session';
import { StorageWriteError } from '../storage/errors';

const FEBRUARY_ENTRY = createMoodEntry({ at: '2026-02-10T09:00:00.000Z' });
const MARCH_ENTRY = createMoodEntry({ at: '2026-03-10T09:00:00.000Z' });

function createStore() {
  const device = createMemoryDevice();
  const { records } = openAccountServices(device);
  const { entries } = device.storage.instances.get('account');
  return { device, records, entries, restart: () => openAccountServices(device) };
}

const listIds = (records) => records.map(({ id }) => id);

describe('reading', () => {
  it('finds a saved record after a restart', () => {
    const { records, restart } = createStore();

    records.save('mood_entry', 'a', MARCH_ENTRY);

    expect(restart().records.get('mood_entry', 'a')).toEqual({
      id: 'a',
      data: MARCH_ENTRY,
      rejection: null,
    });
  });

  it('lists an inclusive range, oldest first', () => {
    const { records } = createStore();
    records.saveMany('mood_entry', [
      { id: 'after', data: createMoodEntry({ at: '2026-03-02T00:00:00.000Z' }) },
      { id: 'evening', data: createMoodEntry({ at: '2026-03-01T23:59:00.000Z' }) },
      { id: 'morning', data: createMoodEntry({ at: '2026-03-01T08:00:00.000Z' }) },
      { id: 'first', data: createMoodEntry({ at: '2026-01-31T00:00:00.000Z' }) },
      { id: 'before', data: createMoodEntry({ at: '2026-01-30T23:59:00.000Z' }) },
    ]);

    const range = records.listRange('mood_entry', '2026-01-31', '2026-03-01');

    expect(listIds(range)).toEqual(['first', 'morning', 'evening']);
  });

  it('lists an entry under the date of the clock on which it was logged', () => {
    const { records } = createStore();
    const entry = createMoodEntry({ at: '2026-03-01T02:00:00.000Z', utc_offset_minutes: -300 });

    records.save('mood_entry', 'a', entry);

    expect(listIds(records.listRange('mood_entry', '2026-02-28', '2026-02-28'))).toEqual(['a']);
  });

  it('moves a backdated entry to its new month', () => {
    const { records } = createStore();
    records.save('mood_entry', 'a', MARCH_ENTRY);
    records.listAll('mood_entry');

    records.save('mood_entry', 'a', FEBRUARY_ENTRY);

    expect(records.listMonths('mood_entry')).toEqual(['2026-02']);
    expect(listIds(records.listAll('mood_entry'))).toEqual(['a']);
  });

  it('lists an undated record, but in no month', () => {
    const { records } = createStore();

    records.save('profile', 'profile', { name: 'Member' });

    expect(listIds(records.listAll('profile'))).toEqual(['profile']);
    expect(records.listMonths('profile')).toEqual([]);
  });

  it('reads no index of another month', () => {
    const { records, entries, restart } = createStore();
    records.save('mood_entry', 'old', FEBRUARY_ENTRY);
    records.save('mood_entry', 'today', MARCH_ENTRY);
    const reopened = restart().records;
    const getEntry = jest.spyOn(entries, 'get');

    reopened.listRange('mood_entry', '2026-03-10', '2026-03-10');

    expect(getEntry).not.toHaveBeenCalledWith('dates/mood_entry/2026-02');
    expect(getEntry).toHaveBeenCalledWith('dates/mood_entry/2026-03');
  });

  it('returns the same list after another entity changes', () => {
    const { records } = createStore();
    records.save('mood_entry', 'a', MARCH_ENTRY);
    const list = records.listAll('mood_entry');

    records.save('profile', 'profile', { name: 'Member' });

    expect(records.listAll('mood_entry')).toBe(list);
  });
});

describe('writing', () => {
  it('erases the fields of a removed record', () => {
    const { records, entries } = createStore();
    records.save('mood_entry', 'a', createMoodEntry({ journal: 'MARKER' }));

    records.remove('mood_entry', 'a');

    expect(records.hasRecords('mood_entry')).toBe(false);
    expect([...entries.values()].join()).not.toContain('MARKER');
  });

  it('is unaffected by a later change to the saved object', () => {
    const { records } = createStore();
    const entry = createMoodEntry({ tags: ['work'] });
    records.save('mood_entry', 'a', entry);

    entry.tags.push('family');

    expect(records.get('mood_entry', 'a').data.tags).toEqual(['work']);
  });

  it('throws when the device refuses a write, and keeps the earlier version', () => {
    const { device, records } = createStore();
    records.save('mood_entry', 'a', MARCH_ENTRY);
    device.storage.failWritesAfter(0);

    expect(() => records.save('mood_entry', 'a', createMoodEntry({ score: 5 }))).toThrow(
      StorageWriteError,
    );
    expect(records.get('mood_entry', 'a').data.score).toBe(3);
  });

  it.each([0, 1, 2, 3, 4, 5])('is consistent after a crash at write %i of a new row', (count) => {
    const { device, records, restart } = createStore();
    device.storage.failWritesAfter(count);
    const isSaved = hasSucceeded(() => records.save('mood_entry', 'a', MARCH_ENTRY));

    const reopened = restart();

    expect(listIds(reopened.records.listAll('mood_entry'))).toEqual(isSaved ? ['a'] : []);
    expect(reopened.sync.status.getState().queuedCount).toBe(isSaved ? 1 : 0);
  });

  it.each([0, 1, 2, 3, 4])('lists a row once after a crash at write %i of its move', (count) => {
    const { device, records, restart } = createStore();
    records.save('mood_entry', 'a', MARCH_ENTRY);
    device.storage.failWritesAfter(count);
    const isSaved = hasSucceeded(() => records.save('mood_entry', 'a', FEBRUARY_ENTRY));

    const reopened = restart().records;

    expect(listIds(reopened.listAll('mood_entry'))).toEqual(['a']);
    expect(reopened.listMonths('mood_entry')).toEqual([isSaved ? '2026-02' : '2026-03']);
  });
});

describe('corruption', () => {
  it.each(['{"version":', 'null', '{}'])('skips the row %s and loads the others', (text) => {
    const { records, entries, restart } = createStore();
    records.save('mood_entry', 'corrupt', MARCH_ENTRY);
    records.save('mood_entry', 'intact', MARCH_ENTRY);
    entries.set('row/mood_entry/corrupt', text);

    expect(listIds(restart().records.listAll('mood_entry'))).toEqual(['intact']);
  });

  it('keeps the bytes of a corrupt row that is saved over', () => {
    const { records, entries } = createStore();
    entries.set('row/mood_entry/a', '{"half a row');

    records.save('mood_entry', 'a', MARCH_ENTRY);

    expect([...entries.values()]).toContain('{"half a row');
  });

  it.each(['dates/mood_entry', 'dates/mood_entry/2026-03', 'queue/mood_entry/a'])(
    'rebuilds the corrupt index %s from the rows',
    (key) => {
      const { records, entries, restart } = createStore();
      records.save('mood_entry', 'a', MARCH_ENTRY);
      entries.set(key, '["2026');

      const reopened = restart();

      expect(listIds(reopened.records.listAll('mood_entry'))).toEqual(['a']);
      expect(reopened.sync.status.getState().queuedCount).toBe(1);
    },
  );
});

function hasSucceeded(write) {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
