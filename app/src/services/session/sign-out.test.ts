import { archiveAllRows, findInstanceIds } from '../../../test/archive-fixture';
import { createMoodEntry } from '../../../test/mood-entry';
import {
  ACCOUNT,
  flushRequests,
  OTHER_ACCOUNT,
  SessionFixture,
} from '../../../test/session-fixture';
import { storeSession } from '../../../test/stored-session';

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = new SessionFixture();
});
afterEach(async () => {
  await fixture.stopApps();
  jest.useRealTimers();
});

describe('signing out', () => {
  it('shows and uploads none of an unsynced journal to the next account', async () => {
    await fixture.storeUnsyncedJournal();
    fixture.device.network.setConnected(false);
    const app = await fixture.launchApp();
    await app.signOut();
    fixture.device.network.setConnected(true);

    await app.signInAs(OTHER_ACCOUNT);

    expect(app.getServices().records.listAll('mood_entry')).toEqual([]);
    expect(JSON.stringify(fixture.server.listRequests('POST /sync'))).not.toContain('MARKER');
  });

  it('leaves only the device id on the device', async () => {
    await fixture.storeUnsyncedJournal();
    fixture.server.setHandler('POST /auth/sign-out', () => undefined);
    const app = await fixture.launchApp();

    await app.signOut();
    await flushRequests();

    expect(fixture.device.storage.exists('account')).toBe(false);
    expect([...fixture.device.secureStore.entries.keys()]).toEqual(['device-id']);
  });

  it('deletes the archived rows', async () => {
    await fixture.storeUnsyncedJournal();
    const app = await fixture.launchApp();
    archiveAllRows(app.getServices().archiver);
    expect(findInstanceIds(fixture.device.storage, 'MARKER')).not.toContain('account');

    await app.signOut();

    expect([...fixture.device.storage.instances.keys()]).toEqual([]);
  });

  it('revokes the session on reconnection after an offline sign-out', async () => {
    await storeSession(fixture.device);
    fixture.device.network.setConnected(false);
    await (await fixture.launchApp()).signOut();
    await flushRequests();

    fixture.device.network.setConnected(true);
    await flushRequests();

    expect(fixture.server.listRequests('POST /auth/sign-out')).toMatchObject([
      { token: 'stored-token' },
    ]);
  });

  it("refuses a late write through the previous account's store", async () => {
    await storeSession(fixture.device);
    const app = await fixture.launchApp();
    const { records } = app.getServices();

    await app.signOut();

    expect(() => records.save('mood_entry', 'a', createMoodEntry())).toThrow('closed');
  });
});

describe('a refused token', () => {
  it('wipes the device when the session was revoked', async () => {
    await fixture.storeUnsyncedJournal();
    fixture.refuseStoredToken('session_revoked');

    const app = await fixture.launchApp();

    expect(app.getSession()).toMatchObject({ status: 'signed-out', reason: 'revoked' });
    expect(fixture.device.storage.exists('account')).toBe(false);
  });

  it.each(['session_expired', 'unauthenticated'])(
    'keeps the queue for the same account after %s',
    async (code) => {
      await fixture.storeUnsyncedJournal();
      fixture.refuseStoredToken(code);

      const app = await fixture.launchApp();
      await app.signInAs(ACCOUNT);

      expect(fixture.listPushedChanges('new-token')).toMatchObject([
        { data: { journal: 'MARKER' } },
      ]);
    },
  );

  it('remembers the address of an expired session over a restart', async () => {
    await storeSession(fixture.device);
    fixture.refuseStoredToken('session_expired');
    (await fixture.launchApp()).stop();

    expect((await fixture.launchApp()).getSession()).toEqual({
      status: 'signed-out',
      reason: 'expired',
      email: 'member@example.com',
    });
  });
});
