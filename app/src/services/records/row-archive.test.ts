import {
  archiveAllRows,
  createArchivedFixture,
  findInstanceIds,
  RUN,
  STAMP,
  SUMMER_ENTRY,
  WINTER_ENTRY,
} from '../../../test/archive-fixture';
import { createPulledMood } from '../../../test/sync-fixture';

let fixture;
let storage;

beforeEach(async () => {
  fixture = await createArchivedFixture();
  ({ storage } = fixture.device);
});

const listMoodIds = ({ records }) => records.listAll('mood_entry').map(({ id }) => id);

function listOpenedIds(read) {
  const open = jest.spyOn(storage, 'open');
  read();
  return open.mock.calls.map(([id]) => id);
}

describe('an archived row', () => {
  it('is no longer in the main file', () => {
    expect(findInstanceIds(storage, 'mood-1')).not.toContain('account');
  });

  it('is listed', () => {
    expect(listMoodIds(fixture)).toEqual(['mood-1', 'mood-2']);
  });

  it('is found by its id, with its route', () => {
    expect(fixture.records.getFullData('workout', 'run-1')).toEqual(RUN);
  });

  it('is encrypted with the key of the main file', () => {
    const keys = [...storage.instances.values()].map(({ encryptionKey }) => encryptionKey);

    expect(new Set(keys)).toEqual(new Set([storage.instances.get('account').encryptionKey]));
  });

  it('keeps its route when the rest is edited', () => {
    const { route: _route, ...details } = RUN;

    fixture.records.save('workout', 'run-1', { ...details, name: 'River' });

    const reopened = fixture.restart().records;
    expect(reopened.getFullData('workout', 'run-1')).toEqual({ ...RUN, name: 'River' });
  });

  it('leaves its month when it is moved to another quarter', () => {
    fixture.records.save('mood_entry', 'mood-1', SUMMER_ENTRY);

    expect(fixture.restart().records.listMonths('mood_entry')).toEqual(['2026-07']);
  });

  it('leaves no text behind when it is deleted offline', () => {
    fixture.records.remove('mood_entry', 'mood-1');

    expect(findInstanceIds(storage, 'WINTER')).toEqual([]);
  });

  it('leaves no route behind when it is deleted', () => {
    fixture.records.remove('workout', 'run-1');

    expect(findInstanceIds(storage, '"lat"')).toEqual([]);
  });

  it('is replaced by a pulled edit', async () => {
    const edit = createPulledMood('mood-1', '2026-08-02T00:00:00.000Z', SUMMER_ENTRY);
    fixture.queueReplies(() => ({ changes: [edit] }));

    await fixture.sync.syncNow();
    archiveAllRows(fixture.archiver);

    expect(fixture.restart().records.listRange('mood_entry', '2026-01-01', '2026-12-31')).toEqual([
      { id: 'mood-1', data: SUMMER_ENTRY, rejection: null },
      { id: 'mood-2', data: SUMMER_ENTRY, rejection: null },
    ]);
  });

  it('is removed at the next sync if its file refused the deletion', async () => {
    const { entries } = storage.instances.get(findInstanceIds(storage, 'WINTER')[0]);
    const deleteEntry = jest.spyOn(entries, 'delete').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    fixture.records.remove('mood_entry', 'mood-1');
    await fixture.sync.syncNow();
    deleteEntry.mockRestore();

    await fixture.sync.syncNow();

    expect(findInstanceIds(storage, 'WINTER')).toEqual([]);
  });

  it('is pushed again after a database restore', async () => {
    fixture.queueReplies(...Array(3).fill(() => ({ database_epoch: 1 })));

    await fixture.sync.syncNow();

    const pushedData = fixture
      .listRequests()
      .flatMap(({ changes }) => changes.map(({ data }) => data));
    expect(pushedData).toEqual([WINTER_ENTRY, SUMMER_ENTRY, RUN]);
  });
});

describe('erasing a module', () => {
  async function syncErasure({ sync }) {
    const erasure = { module: 'mood', entities: ['mood_entry'], erased_at: STAMP };
    fixture.queueReplies(...Array(3).fill(() => ({ erasures: [erasure] })));
    await sync.syncNow();
  }

  const findTraces = () =>
    ['mood-', 'mood_entry/', 'WINTER', 'SUMMER'].flatMap((text) => findInstanceIds(storage, text));

  it('leaves no id, month or text behind', async () => {
    await syncErasure(fixture);

    expect(findTraces()).toEqual([]);
  });

  it.each([...Array(24).keys()])('is completed after a crash at write %i', async (writeCount) => {
    storage.failWritesAfter(writeCount);
    await syncErasure(fixture);
    storage.failWritesAfter(Infinity);

    await syncErasure(fixture.restart());

    expect(findTraces()).toEqual([]);
  });

  it('compacts each file that held its rows', async () => {
    const expectedIds = ['account', ...findInstanceIds(storage, 'mood-')];
    const compact = jest.spyOn(storage, 'compact');

    await syncErasure(fixture);

    expect(compact.mock.calls.flat()).toEqual(expect.arrayContaining(expectedIds));
  });
});

describe('the files that a read opens', () => {
  it('are only those of the quarters in its range', () => {
    const openedIds = listOpenedIds(() =>
      fixture.records.listRange('mood_entry', '2026-07-01', '2026-09-30'),
    );

    expect(openedIds).toEqual(findInstanceIds(storage, 'SUMMER'));
  });

  it('are none for the list of months', () => {
    expect(listOpenedIds(() => fixture.records.listMonths('mood_entry'))).toEqual([]);
  });

  it('are only the latest quarter to learn that a record exists', () => {
    const openedIds = listOpenedIds(() => fixture.records.hasRecords('mood_entry'));

    expect(openedIds).toEqual(findInstanceIds(storage, 'SUMMER'));
  });

  it('exclude the routes for a list of workouts', () => {
    const openedIds = listOpenedIds(() => fixture.records.listAll('workout'));

    expect(openedIds).toEqual(findInstanceIds(storage, 'WINTER'));
  });

  it('are none once the storage is closed', () => {
    fixture.close();

    expect(listOpenedIds(() => fixture.records.get('mood_entry', 'mood-1'))).toEqual([]);
  });
});

it('opens one locator file and no quarter to save a new row', () => {
  const openedIds = listOpenedIds(() => fixture.records.save('mood_entry', 'new-2', WINTER_ENTRY));

  expect(openedIds).toEqual(findInstanceIds(storage, 'locator/mood_entry/mood-2'));
});

it('keeps a row in the main file until the server has it', () => {
  fixture.records.save('mood_entry', 'mood-1', WINTER_ENTRY);

  archiveAllRows(fixture.archiver);

  expect(findInstanceIds(storage, 'WINTER')).toEqual(['account']);
});
