import { createMoodEntry } from '../../../test/mood-entry';
import { createPulledMood, createSyncFixture, dropConnection } from '../../../test/sync-fixture';
import type { Erasure } from '../api/types';

const EARLIER = '2026-03-10T09:00:00.000Z';
const ERASED_AT = '2026-03-10T10:00:00.000Z';
const LATER = '2026-03-10T11:00:00.000Z';
const ENTRY = createMoodEntry();
const MOOD_ERASURE: Erasure = { module: 'mood', entities: ['mood_entry'], erased_at: ERASED_AT };
const HABITS_ERASURE: Erasure = {
  module: 'habits',
  entities: ['habit', 'habit_check'],
  erased_at: ERASED_AT,
};
const ERASED = { status: 'erased', code: null, message: null } as const;
const PARENT_MISSING = { status: 'rejected', code: 'parent_missing', message: null } as const;

let fixture: ReturnType<typeof createSyncFixture>;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(LATER) });
  fixture = createSyncFixture();
});
afterEach(() => jest.useRealTimers());

async function syncWithReply(reply: Parameters<typeof fixture.queueReplies>[0]) {
  fixture.queueReplies(reply);
  await fixture.sync.syncNow();
}

async function syncAfterRestore() {
  const replyAfterRestore = () => ({ database_epoch: 1 });
  fixture.queueReplies(replyAfterRestore);
  await syncWithReply(replyAfterRestore);
}

const saveCheck = () =>
  fixture.records.save('habit_check', 'h:2026-03-10', { habit_id: 'h', date: '2026-03-10' });
const listMoodIds = () => fixture.records.listAll('mood_entry').map(({ id }) => id);

describe('a pulled erasure', () => {
  it('removes the rows up to its time, and keeps later ones', async () => {
    const changes = [createPulledMood('a', ERASED_AT, ENTRY), createPulledMood('b', LATER, ENTRY)];
    await syncWithReply(() => ({ changes }));

    await syncWithReply(() => ({ erasures: [MOOD_ERASURE] }));

    expect(listMoodIds()).toEqual(['b']);
  });

  it('leaves no tombstone to push after a restore', async () => {
    await syncWithReply(() => ({ changes: [createPulledMood('a', EARLIER, null)] }));
    await syncWithReply(() => ({ erasures: [MOOD_ERASURE] }));

    await syncAfterRestore();

    expect(fixture.listRequests().flatMap(({ changes }) => changes)).toEqual([]);
  });

  it('is repeated on a restored database', async () => {
    await syncWithReply(() => ({ erasures: [MOOD_ERASURE] }));

    await syncAfterRestore();

    expect(fixture.listErasureRequests()).toEqual([{ module: 'mood', erased_at: ERASED_AT }]);
  });

  it('is repeated again after its request failed', async () => {
    await syncWithReply(() => ({ erasures: [MOOD_ERASURE] }));
    fixture.server.setHandler('POST /account/erase', dropConnection);
    await syncWithReply(() => ({ database_epoch: 1 }));

    await syncWithReply(() => ({ database_epoch: 1 }));

    expect(fixture.listErasureRequests()).toHaveLength(2);
  });

  it('pushes the later rows again, because the server deletes a child with its parent', async () => {
    saveCheck();
    await fixture.sync.syncNow();

    await syncWithReply(() => ({ erasures: [HABITS_ERASURE] }));

    expect(fixture.listRequests()[2]?.changes).toEqual(fixture.listRequests()[0]?.changes);
  });

  it('removes a later row that was rejected for its erased parent', async () => {
    saveCheck();
    await syncWithReply(() => ({ results: [PARENT_MISSING] }));

    fixture.queueReplies(() => ({ erasures: [HABITS_ERASURE] }));
    await syncWithReply(() => ({ results: [PARENT_MISSING] }));

    expect(fixture.records.listAll('habit_check')).toEqual([]);
  });

  it('precedes the next edit, even on a clock that was set back', async () => {
    await syncWithReply(() => ({ erasures: [MOOD_ERASURE] }));
    jest.setSystemTime(new Date(EARLIER));

    fixture.records.save('mood_entry', 'a', ENTRY);
    await fixture.sync.syncNow();

    expect(fixture.listRequests()[1]?.changes[0]?.updated_at).toBe('2026-03-10T10:00:00.001Z');
  });
});

describe('a pushed row', () => {
  it('is removed when the server answers that it is erased', async () => {
    fixture.records.save('mood_entry', 'a', ENTRY);

    await syncWithReply(() => ({ results: [ERASED] }));

    expect([listMoodIds(), fixture.sync.status.getState().queuedCount]).toEqual([[], 0]);
  });

  it('is kept when it was edited again during the request', async () => {
    fixture.records.save('mood_entry', 'a', ENTRY);

    await syncWithReply(() => {
      fixture.records.save('mood_entry', 'a', ENTRY);
      return { results: [ERASED] };
    });

    expect(listMoodIds()).toEqual(['a']);
  });

  it.each([
    ['is removed when its parent was erased', [HABITS_ERASURE], 0],
    ['stays rejected when its parent is missing for another reason', [], 1],
  ])('%s', async (_name, erasures, expectedCount) => {
    saveCheck();

    await syncWithReply(() => ({ erasures, results: [PARENT_MISSING] }));

    expect(fixture.records.listAll('habit_check')).toHaveLength(expectedCount);
  });
});
