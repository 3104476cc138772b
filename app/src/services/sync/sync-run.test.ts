import { createMoodEntry } from '../../../test/mood-entry';
import { createErrorResponse } from '../../../test/scripted-api';
import { createPulledMood, createSyncFixture, dropConnection } from '../../../test/sync-fixture';

const ENTRY = createMoodEntry({ score: 3 });
const EDITED_ENTRY = createMoodEntry({ score: 5 });
const SUPERSEDED = { status: 'superseded', code: null, message: null };
const createRejection = (code) => ({ status: 'rejected', code, message: '' });
const createEntries = (count, data = ENTRY) =>
  Array.from({ length: count }, (_, index) => ({ id: `id-${index}`, data }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-10T10:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

describe('pushing', () => {
  it('sends a saved row once', async () => {
    const { records, sync, listRequests } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);

    await sync.syncNow();
    await sync.syncNow();

    expect(listRequests().flatMap(({ changes }) => changes)).toEqual([
      { entity: 'mood_entry', id: 'a', updated_at: '2026-03-10T10:00:00.000Z', data: ENTRY },
    ]);
  });

  it('keeps the identity of a list when its rows are acknowledged', async () => {
    const { records, sync } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    const moodEntries = records.listAll('mood_entry');

    await sync.syncNow();

    expect(records.listAll('mood_entry')).toBe(moodEntries);
  });

  it('repeats the same change after a lost reply and a restart', async () => {
    const { records, sync, queueReplies, listRequests, restart } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    queueReplies(dropConnection);
    await sync.syncNow();

    await restart().sync.syncNow();

    expect(listRequests()[1]).toEqual(listRequests()[0]);
  });

  it('sends an edit that was made while the upload was in flight', async () => {
    const { records, sync, queueReplies, listRequests } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    queueReplies(() => records.save('mood_entry', 'a', EDITED_ENTRY));

    await sync.syncNow();

    expect(listRequests()[1].changes).toMatchObject([
      { updated_at: '2026-03-10T10:00:00.001Z', data: { score: 5 } },
    ]);
  });

  it('sends at most 2,000 rows a request', async () => {
    const { records, sync, listRequests } = createSyncFixture();
    records.saveMany('mood_entry', createEntries(2001));

    await sync.syncNow();

    expect(listRequests().map(({ changes }) => changes.length)).toEqual([2000, 1]);
  });

  it('splits rows that together exceed the size limit', async () => {
    const { records, sync, listRequests } = createSyncFixture();
    const longEntry = createMoodEntry({ journal: 'x'.repeat(50_000) });
    records.saveMany('mood_entry', createEntries(25, longEntry));

    await sync.syncNow();

    expect(listRequests().map(({ changes }) => changes.length)).toEqual([20, 5]);
  });

  it('rejects only the row that is too large for the server', async () => {
    const { records, sync, queueReplies } = createSyncFixture();
    records.saveMany('mood_entry', createEntries(2));
    const replyTooLarge = () => createErrorResponse(413, 'request_too_large');
    queueReplies(replyTooLarge, replyTooLarge);

    await sync.syncNow();

    expect(records.get('mood_entry', 'id-0').rejection).toEqual({ code: 'request_too_large' });
    expect(sync.status.getState()).toMatchObject({ queuedCount: 0, rejectedCount: 1 });
  });
});

describe('pulling', () => {
  it('reads every page', async () => {
    const { records, sync, queueReplies, listRequests } = createSyncFixture();
    const stamp = '2026-03-10T09:00:00.000Z';
    queueReplies(
      () => ({ changes: [createPulledMood('a', stamp, ENTRY)], cursor: 1, has_more: true }),
      () => ({ changes: [createPulledMood('b', stamp, ENTRY)], cursor: 2 }),
    );

    await sync.syncNow();

    expect(listRequests().map(({ cursor }) => cursor)).toEqual([0, 1]);
    expect(records.listAll('mood_entry')).toHaveLength(2);
  });

  it('deletes a row edited here at 10:00 and deleted elsewhere at 10:05', async () => {
    const { records, sync, queueReplies } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    const deletion = createPulledMood('a', '2026-03-10T10:05:00.000Z', null);
    queueReplies(() => ({ results: [SUPERSEDED], changes: [deletion] }));

    await sync.syncNow();

    expect(records.get('mood_entry', 'a')).toBeNull();
  });

  it.each([
    ['an older row', '2026-03-10T09:59:59.999Z', 'device-c', 5],
    ['the same stamp from a lower device id', '2026-03-10T10:00:00.000Z', 'device-a', 5],
    ['the same stamp from a higher device id', '2026-03-10T10:00:00.000Z', 'device-c', 3],
    ['an earlier edit of this device, stamped later', '2026-03-10T10:01:00.000Z', 'device-b', 5],
  ])('settles a queued edit against %s', async (_name, stamp, deviceId, expectedScore) => {
    const { records, sync, queueReplies } = createSyncFixture();
    queueReplies(() => {
      records.save('mood_entry', 'a', EDITED_ENTRY);
      return { changes: [createPulledMood('a', stamp, ENTRY, deviceId)] };
    });

    await sync.syncNow();

    expect(records.get('mood_entry', 'a').data.score).toBe(expectedScore);
  });

  it('keeps a superseded row queued until the page with the winning row arrives', async () => {
    const { records, sync, queueReplies } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    queueReplies(() => ({ results: [SUPERSEDED], has_more: true }), dropConnection);

    await sync.syncNow();

    expect(sync.status.getState().queuedCount).toBe(1);
  });

  it('keeps the cursor when the pulled rows cannot be stored', async () => {
    const { device, sync, queueReplies, listRequests } = createSyncFixture();
    queueReplies(() => {
      device.storage.failWritesAfter(1);
      return { changes: [createPulledMood('a', '2026-03-10T09:00:00.000Z', ENTRY)], cursor: 1 };
    });
    await sync.syncNow();
    device.storage.failWritesAfter(Infinity);

    await sync.syncNow();

    expect(listRequests()[1].cursor).toBe(0);
  });

  it('pulls from the start when an app update declares a new entity', async () => {
    const { device, sync, listRequests } = createSyncFixture();
    const { entries } = device.storage.instances.get('account');
    entries.set('value/sync/pull-position', '{"cursor":7,"entities":["profile"]}');

    await sync.syncNow();

    expect(listRequests()[0].cursor).toBe(0);
  });

  it('keeps the bytes of a corrupt row, syncs no deletion, and pulls it again', async () => {
    const { device, records, sync, queueReplies, listRequests, restart } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    queueReplies(() => ({ cursor: 1 }));
    await sync.syncNow();
    const { entries } = device.storage.instances.get('account');
    entries.set('row/mood_entry/a', '{"half a row');
    const reopened = restart();
    reopened.records.listAll('mood_entry');

    await reopened.sync.syncNow();

    expect(listRequests()[1]).toEqual({ cursor: 0, changes: [] });
    expect([...entries.values()]).toContain('{"half a row');
  });
});

describe('a device clock that is one day ahead', () => {
  const SERVER_TIME = '2026-03-09T10:00:00.000Z';

  it('stamps edits with the corrected clock', async () => {
    const { records, sync, queueReplies, listRequests } = createSyncFixture();
    queueReplies(() => ({ server_time: SERVER_TIME }));
    await sync.syncNow();

    records.save('mood_entry', 'a', ENTRY);
    await sync.syncNow();

    expect(listRequests()[1].changes[0].updated_at).toBe(SERVER_TIME);
  });

  it('restamps a refused row with the real time of its edit', async () => {
    const { records, sync, queueReplies, listRequests } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    jest.setSystemTime(new Date('2026-03-10T10:30:00.000Z'));
    const results = [createRejection('clock_ahead')];
    queueReplies(() => ({ server_time: '2026-03-09T10:30:00.000Z', results }));

    await sync.syncNow();

    expect(listRequests()[1].changes[0].updated_at).toBe(SERVER_TIME);
  });

  it('fails instead of looping when every stamp is refused', async () => {
    const { records, sync, queueReplies } = createSyncFixture();
    records.save('mood_entry', 'a', ENTRY);
    const replyClockAhead = () => ({
      server_time: SERVER_TIME,
      results: [createRejection('clock_ahead')],
    });
    queueReplies(...Array(10).fill(replyClockAhead));

    await sync.syncNow();

    expect(sync.status.getState()).toMatchObject({ phase: 'failed', queuedCount: 1 });
  });
});

describe('a rejected row', () => {
  async function rejectEdit(fixture = createSyncFixture()) {
    fixture.records.save('mood_entry', 'a', EDITED_ENTRY);
    fixture.queueReplies(() => ({ results: [createRejection('invalid_data')] }));
    await fixture.sync.syncNow();
    return fixture;
  }

  it('stays visible with its reason after a restart', async () => {
    const { restart } = await rejectEdit();

    expect(restart().records.listRejected()).toEqual([
      { entity: 'mood_entry', id: 'a', data: EDITED_ENTRY, rejection: { code: 'invalid_data' } },
    ]);
  });

  it('blocks no other row', async () => {
    const { records, sync, listRequests } = await rejectEdit();

    records.save('mood_entry', 'b', ENTRY);
    await sync.syncNow();

    expect(listRequests()[1].changes).toMatchObject([{ id: 'b' }]);
  });

  it('is sent again on retry', async () => {
    const { records, sync, listRequests } = await rejectEdit();

    records.retryRejected('mood_entry', 'a');
    await sync.syncNow();

    expect(listRequests()[1].changes).toEqual(listRequests()[0].changes);
    expect(records.listRejected()).toEqual([]);
  });

  it('disappears on discard if it never synced', async () => {
    const { records } = await rejectEdit();

    records.discardRejected('mood_entry', 'a');

    expect(records.get('mood_entry', 'a')).toBeNull();
  });

  it("returns to the server's version on discard", async () => {
    const fixture = createSyncFixture();
    const serverRow = createPulledMood('a', '2026-03-10T09:00:00.000Z', ENTRY);
    fixture.queueReplies(() => ({ changes: [serverRow] }));
    await fixture.sync.syncNow();
    const { records, sync, queueReplies } = await rejectEdit(fixture);
    queueReplies(() => ({ results: [SUPERSEDED], changes: [serverRow] }));

    records.discardRejected('mood_entry', 'a');
    await sync.syncNow();

    expect(records.get('mood_entry', 'a')).toEqual({ id: 'a', data: ENTRY, rejection: null });
  });
});
