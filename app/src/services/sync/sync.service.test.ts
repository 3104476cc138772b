import { createMoodEntry } from '../../../test/mood-entry';
import { createErrorResponse } from '../../../test/scripted-api';
import { createSyncFixture, dropConnection } from '../../../test/sync-fixture';

const ENTRY = createMoodEntry();

async function startSync() {
  const fixture = createSyncFixture();
  fixture.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  return fixture;
}

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => jest.useRealTimers());

it('completes the first sync when started', async () => {
  const { sync } = await startSync();

  expect(sync.status.getState()).toEqual({
    phase: 'idle',
    queuedCount: 0,
    rejectedCount: 0,
    lastSyncedAt: 1_800_000_000_000,
    hasCompletedFirstSync: true,
  });
});

it('sends a burst of edits in one request', async () => {
  const { records, listRequests } = await startSync();

  records.save('mood_entry', 'a', ENTRY);
  records.save('mood_entry', 'b', ENTRY);
  await jest.advanceTimersByTimeAsync(500);

  expect(listRequests().map(({ changes }) => changes.length)).toEqual([0, 2]);
});

it('keeps an offline edit queued', async () => {
  const { device, records, sync } = await startSync();
  device.network.setConnected(false);

  records.save('mood_entry', 'a', ENTRY);
  await jest.advanceTimersByTimeAsync(500);

  expect(sync.status.getState()).toMatchObject({ phase: 'offline', queuedCount: 1 });
});

it('sends the queue on reconnection', async () => {
  const { device, records, sync } = await startSync();
  device.network.setConnected(false);
  records.save('mood_entry', 'a', ENTRY);
  await jest.advanceTimersByTimeAsync(500);

  device.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sync.status.getState()).toMatchObject({ phase: 'idle', queuedCount: 0 });
});

it('syncs when the app returns to the foreground', async () => {
  const { device, listRequests } = await startSync();

  device.appState.setState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequests()).toHaveLength(2);
});

it('sends queued edits at once when the app goes to the background', async () => {
  const { device, records, sync } = await startSync();
  records.save('mood_entry', 'a', ENTRY);

  device.appState.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(sync.status.getState().queuedCount).toBe(0);
});

it('reports a server error as failed', async () => {
  const { sync, queueReplies } = createSyncFixture();
  queueReplies(() => createErrorResponse(500, 'internal_error'));

  await sync.syncNow();

  expect(sync.status.getState()).toMatchObject({ phase: 'failed', hasCompletedFirstSync: false });
});

it('doubles the delay between retries', async () => {
  const { sync, queueReplies, listRequests } = createSyncFixture();
  queueReplies(...Array(10).fill(dropConnection));

  sync.start();
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(listRequests()).toHaveLength(4);
});

it('runs one more sync for all the calls made during a sync', async () => {
  const { sync, queueReplies, listRequests } = createSyncFixture();
  const laterCalls = [];
  queueReplies(() => void laterCalls.push(sync.syncNow(), sync.syncNow()));

  await sync.syncNow();
  await Promise.all(laterCalls);

  expect(listRequests()).toHaveLength(2);
});

it('sends nothing after it is stopped', async () => {
  const { records, sync, listRequests } = await startSync();
  records.save('mood_entry', 'a', ENTRY);

  sync.stop();
  await sync.syncNow();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(listRequests()).toHaveLength(1);
});
