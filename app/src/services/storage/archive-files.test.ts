import {
  captureInstances,
  createArchivedFixture,
  findInstanceIds,
  PULLED_CHANGES,
  RUN,
  STAMP,
} from '../../../test/archive-fixture';

let fixture;
let storage;

beforeEach(async () => {
  fixture = await createArchivedFixture();
  ({ storage } = fixture.device);
});

const listMoodIds = ({ records }) => records.listAll('mood_entry').map(({ id }) => id);

/** The server answers a pull from the start with every row. */
async function syncAgainstServer({ sync }) {
  const reply = ({ cursor }) => ({ changes: cursor === 0 ? PULLED_CHANGES : [], cursor: 7 });
  fixture.queueReplies(reply, reply);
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

  await syncAgainstServer(fixture.restart());

  expect(fixture.listRequests().at(-1).cursor).toBe(0);
});

describe('after a power failure', () => {
  it('drops erased rows whose removal did not reach their file', async () => {
    const undoWrites = captureInstances(storage, 'WINTER');
    const erasure = { module: 'mood', entities: ['mood_entry'], erased_at: STAMP };
    fixture.queueReplies(() => ({ erasures: [erasure] }));
    await fixture.sync.syncNow();
    undoWrites();

    fixture.restart().records.listAll('workout');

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
