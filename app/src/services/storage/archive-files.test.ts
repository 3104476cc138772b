import {
  captureInstances,
  createArchivedFixture,
  findInstanceIds,
  PULLED_CHANGES,
  RUN,
  STAMP,
} from '../../../test/archive-fixture';
import { createSyncReply } from '../../../test/scripted-api';
import { dropConnection } from '../../../test/sync-fixture';

let fixture;
let storage;

beforeEach(async () => {
  fixture = await createArchivedFixture();
  ({ storage } = fixture.device);
});

const listMoodIds = ({ records }) => records.listAll('mood_entry').map(({ id }) => id);

/** The server answers a pull from the start with every row. */
async function syncAgainstServer({ sync }, changes = PULLED_CHANGES, erasures = []) {
  fixture.server.setHandler('POST /sync', ({ body }) =>
    createSyncReply(body, { changes: body.cursor === 0 ? changes : [], erasures, cursor: 7 }),
  );
  await sync.syncNow();
}

function deleteInstance(text) {
  const [id] = findInstanceIds(storage, text);
  storage.instances.delete(id);
}

function replaceEntry(key, text) {
  const [id] = findInstanceIds(storage, key);
  storage.instances.get(id).entries.set(key, text);
}

it('opens a corrupt file as empty, so that its revision is missing', () => {
  const open = jest.spyOn(storage, 'open');

  fixture.records.listAll('workout');

  expect(open).toHaveBeenCalledWith(expect.any(String), expect.any(String), 'discard');
});

it('continues from its cursor while every file is intact', async () => {
  listMoodIds(fixture);

  await syncAgainstServer(fixture);

  expect(fixture.listRequests().at(-1).cursor).toBe(7);
});

it.each([
  ['a quarter file is lost', () => deleteInstance('WINTER')],
  ['a row is corrupt', () => replaceEntry('row/mood_entry/mood-1', '{')],
  ['the catalogue is corrupt', () => replaceEntry('archive/catalogue', '{')],
])('pulls the missing rows again after %s', async (_cause, damageStorage) => {
  damageStorage();
  const reopened = fixture.restart();
  expect(listMoodIds(reopened)).not.toContain('mood-1');

  await syncAgainstServer(reopened);

  expect(listMoodIds(fixture.restart())).toEqual(['mood-1', 'mood-2']);
});

it.each([
  ['a route file', '"lat"'],
  ['a locator file', 'locator/workout/run-1'],
])('pulls a run again after %s is lost', async (_file, text) => {
  deleteInstance(text);
  const reopened = fixture.restart();
  expect(reopened.records.getFullData('workout', 'run-1')).toBeNull();

  await syncAgainstServer(reopened);

  expect(fixture.restart().records.getFullData('workout', 'run-1')).toEqual(RUN);
});

it.each([
  'archive/months/mood_entry',
  'archive/months/mood_entry/2026',
  'dates/mood_entry/2026-02',
])('rebuilds the corrupt index %s', (key) => {
  replaceEntry(key, '["2026');

  expect(listMoodIds(fixture.restart())).toEqual(['mood-1', 'mood-2']);
});

it('pulls from the start only once for a lost file', async () => {
  deleteInstance('WINTER');
  const reopened = fixture.restart();
  listMoodIds(reopened);
  await syncAgainstServer(reopened);
  const repaired = fixture.restart();
  listMoodIds(repaired);

  await syncAgainstServer(repaired);

  expect(fixture.listRequests().at(-1).cursor).toBe(7);
});

it('remembers a lost file across offline edits and a restart', async () => {
  deleteInstance('WINTER');
  const reopened = fixture.restart();
  listMoodIds(reopened);
  reopened.records.remove('mood_entry', 'mood-2');

  const restarted = fixture.restart();

  await syncAgainstServer(restarted);

  expect(listMoodIds(restarted)).toContain('mood-1');
});

it('keeps the intact rows readable until the server answers', async () => {
  deleteInstance('WINTER');
  const reopened = fixture.restart();
  listMoodIds(reopened);
  fixture.queueReplies(dropConnection);

  await reopened.sync.syncNow();

  expect(listMoodIds(reopened)).toEqual(['mood-2']);
});

it('keeps an unsynced edit while the archive is replaced', async () => {
  const { route: _route, ...details } = RUN;
  fixture.records.save('workout', 'run-1', { ...details, name: 'River' });
  deleteInstance('SUMMER');
  const reopened = fixture.restart();
  listMoodIds(reopened);

  await syncAgainstServer(reopened);

  expect(reopened.records.getFullData('workout', 'run-1')).toEqual({ ...RUN, name: 'River' });
});

it.each(['WINTER', 'locator/workout/run-1'])(
  'leaves nothing of an erased run when the file that holds %s is lost',
  async (text) => {
    fixture.records.listMonthSummaries('workout');
    deleteInstance(text);
    const erasure = { module: 'movement', entities: ['workout'], erased_at: STAMP };

    await syncAgainstServer(fixture.restart(), [], [erasure]);

    const traces = ['run-1', '"lat"', 'workout/'];
    expect(traces.flatMap((trace) => findInstanceIds(storage, trace))).toEqual([]);
  },
);

it.each([...Array(10).keys()])('repeats a repair that crashed at write %i', async (writeCount) => {
  deleteInstance('WINTER');
  const crashing = fixture.restart();
  listMoodIds(crashing);
  storage.failWritesAfter(writeCount);
  await syncAgainstServer(crashing);
  storage.failWritesAfter(Infinity);
  const reopened = fixture.restart();
  listMoodIds(reopened);

  await syncAgainstServer(reopened);

  expect(listMoodIds(reopened)).toEqual(['mood-1', 'mood-2']);
});

describe('after a power failure', () => {
  it('drops erased rows whose removal did not reach their file', async () => {
    const undoWrites = captureInstances(storage, 'WINTER');
    const erasure = { module: 'mood', entities: ['mood_entry'], erased_at: STAMP };
    fixture.queueReplies(() => ({ erasures: [erasure] }));
    await fixture.sync.syncNow();
    undoWrites();
    const reopened = fixture.restart();
    reopened.records.listAll('workout');

    await syncAgainstServer(reopened, [], [erasure]);

    expect(findInstanceIds(storage, 'WINTER')).toEqual([]);
  });

  it('pulls a row again whose edit did not reach the main file', async () => {
    const undoWrites = captureInstances(storage, 'archive/catalogue');
    fixture.records.remove('mood_entry', 'mood-1');
    undoWrites();
    const reopened = fixture.restart();
    listMoodIds(reopened);

    await syncAgainstServer(reopened);

    expect(listMoodIds(reopened)).toEqual(['mood-1', 'mood-2']);
  });
});
