import { archiveAllRows, findInstanceIds, PULLED_CHANGES } from '../../../test/archive-fixture';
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

describe('compacting the main file', () => {
  function countCompactions(launchCount) {
    const compact = jest.spyOn(storage, 'compact');
    for (let launch = 0; launch < launchCount; launch += 1) {
      fixture.restart().archiver.start();
      jest.runAllTimers();
    }
    return compact.mock.calls.length;
  }

  it('is skipped for a small file', () => {
    expect(countCompactions(1)).toBe(0);
  });

  it('is not repeated for a large file that has not grown', () => {
    storage.instances.get('account').entries.set('value/large', 'x'.repeat(1_000_000));

    expect(countCompactions(3)).toBe(1);
  });
});

it('leaves a corrupt row for the next launch to find', async () => {
  await pullRows();
  storage.instances.get('account').entries.set('row/mood_entry/mood-1', '{');
  archiveAllRows(fixture.restart().archiver);
  const reopened = fixture.restart();
  reopened.records.listAll('mood_entry');

  await reopened.sync.syncNow();

  expect(findInstanceIds(storage, 'corrupt/row/mood_entry/mood-1')).toEqual(['account']);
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
