import { findInstanceIds, PULLED_CHANGES } from '../../../test/archive-fixture';
import { createSyncFixture } from '../../../test/sync-fixture';

let fixture;
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createSyncFixture();
  ({ storage } = fixture.device);
});
afterEach(() => jest.useRealTimers());

async function pullRows() {
  fixture.queueReplies(() => ({ changes: PULLED_CHANGES }));
  await fixture.sync.syncNow();
}

const hasRowsInMainFile = () => findInstanceIds(storage, 'row/').includes('account');

it('archives the rows that an earlier launch left', async () => {
  await pullRows();

  fixture.restart().archiver.start();
  jest.runAllTimers();

  expect(hasRowsInMainFile()).toBe(false);
});

it('archives the rows of a later sync', async () => {
  fixture.archiver.start();
  jest.runAllTimers();

  await pullRows();
  jest.runAllTimers();

  expect(hasRowsInMainFile()).toBe(false);
});

it('moves one month at a time', async () => {
  await pullRows();
  fixture.archiver.start();

  jest.advanceTimersToNextTimer();

  expect(findInstanceIds(storage, 'WINTER')).not.toContain('account');
  expect(findInstanceIds(storage, 'SUMMER')).toEqual(['account']);
});

it('compacts the main file once, when it has finished', async () => {
  const compact = jest.spyOn(storage, 'compact');
  await pullRows();

  fixture.archiver.start();
  jest.runAllTimers();

  expect(compact.mock.calls).toEqual([['account']]);
});

it('reports a refused write, and keeps the rows readable', async () => {
  await pullRows();
  fixture.device.crashReporter.setEnabled(true);
  storage.failWritesAfter(4);

  fixture.archiver.start();
  jest.runAllTimers();

  expect(fixture.device.crashReporter.reportedErrors).toHaveLength(1);
  expect(fixture.records.listAll('mood_entry')).toHaveLength(2);
});

it('creates no file after the account is closed', async () => {
  await pullRows();
  fixture.archiver.start();

  fixture.close();
  jest.runAllTimers();

  expect([...storage.instances.keys()]).toEqual(['account']);
});
