import { createMoodEntry } from '../../../test/mood-entry';
import { createPulledMood, createSyncFixture, dropConnection } from '../../../test/sync-fixture';

const STAMP = '2026-03-10T10:00:00.000Z';
const ENTRY = createMoodEntry({ score: 3 });
const OTHER_ENTRY = createMoodEntry({ score: 5 });

beforeEach(() => jest.useFakeTimers({ now: new Date(STAMP) }));
afterEach(() => jest.useRealTimers());

/** A phone that pulled a row and a tombstone, up to cursor 7, before the restore. */
async function createSyncedFixture() {
  const fixture = createSyncFixture();
  const changes = [createPulledMood('a', STAMP, ENTRY), createPulledMood('b', STAMP, null)];
  fixture.queueReplies(() => ({ changes, cursor: 7 }));
  await fixture.sync.syncNow();
  return fixture;
}

const replyAfterRestore =
  (...changes) =>
  () => ({ database_epoch: 1, changes });

describe('after a database restore', () => {
  it('pulls from the start, then pushes every row and tombstone under its own stamp', async () => {
    const { sync, queueReplies, listRequests } = await createSyncedFixture();
    queueReplies(replyAfterRestore(), replyAfterRestore(), replyAfterRestore());

    await sync.syncNow();

    expect(listRequests().slice(2)).toEqual([
      { cursor: 0, changes: [] },
      {
        cursor: 0,
        changes: [
          { entity: 'mood_entry', id: 'a', updated_at: STAMP, data: ENTRY },
          { entity: 'mood_entry', id: 'b', updated_at: STAMP, data: null },
        ],
      },
    ]);
  });

  it.each([
    ['keeps its row over an earlier one from the backup', '2026-03-10T09:00:00.000Z', 3],
    ['takes a later row from another device', '2026-03-10T10:01:00.000Z', 5],
  ])('%s', async (_name, pulledStamp, expectedScore) => {
    const { records, sync, queueReplies } = await createSyncedFixture();
    const replyWithRow = replyAfterRestore(createPulledMood('a', pulledStamp, OTHER_ENTRY));
    queueReplies(replyWithRow, replyWithRow, replyAfterRestore());

    await sync.syncNow();

    expect(records.getFullData('mood_entry', 'a').score).toBe(expectedScore);
  });

  it('keeps the rows queued across a restart', async () => {
    const { sync, queueReplies, restart } = await createSyncedFixture();
    queueReplies(replyAfterRestore(), dropConnection);

    await sync.syncNow();

    expect(restart().sync.status.getState().queuedCount).toBe(2);
  });
});
