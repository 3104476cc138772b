import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createMemoryDevice } from '../../../test/memory-device';
import { createMoodEntry } from '../../../test/mood-entry';
import {
  API_URL,
  createAccount,
  createErrorResponse,
  createScriptedApi,
} from '../../../test/scripted-api';
import { storeSession } from '../../../test/stored-session';
import { getChatDraftKey } from '../chat/drafts';
import { BOOKING_DRAFT } from '../labs/booking-draft';
import { createRunLog } from '../run/run-log';
import { defineAccountValue } from '../storage/value-store';
import { accessAccountValues } from './account-storage';
import { createSessionService } from './session.service';

const ACCOUNT = createAccount();
const OTHER_ACCOUNT = createAccount({ id: 'other-id', email: 'other@example.com' });
const SIGNED_OUT = { status: 'signed-out', reason: null, email: null };
const DRAFT = defineAccountValue('draft', z.string());
const DRAFT_WITH_TEST = { testIds: ['test-id'], contact: null, slot: null, attempt: null };
const RUN_START = { workoutId: 'workout-id', startTime: 0, utcOffsetMinutes: 0 };

let device;
let server;
const stopFunctions = [];

const flushRequests = () => jest.advanceTimersByTimeAsync(0);

async function launchApp() {
  const service = createSessionService({
    device,
    config: { apiUrl: API_URL },
    fetch: server.fetch,
  });
  const stop = service.start();
  stopFunctions.push(stop);
  await flushRequests();
  return {
    ...service,
    stop,
    getSession: () => service.state.getState().session,
    getServices: () => service.state.getState().accountServices,
  };
}

const storeUnsyncedJournal = () =>
  storeSession(device, ACCOUNT, ({ records }) =>
    records.save('mood_entry', 'a', createMoodEntry({ journal: 'MARKER' })),
  );

async function signInAs(app, account) {
  server.setHandler('POST /auth/verify', () => ({ session_token: 'new-token', account }));
  await app.signInWithToken('link-token');
  await flushRequests();
}

const refuseStoredToken = (code) =>
  server.setHandler('POST /sync', ({ token }) =>
    token === 'stored-token'
      ? createErrorResponse(401, code)
      : createErrorResponse(503, 'database_unavailable'),
  );

const listPushedChanges = (token) =>
  server
    .listRequests('POST /sync')
    .flatMap((request) => (request.token === token ? request.body.changes : []));

beforeEach(() => {
  jest.useFakeTimers();
  device = createMemoryDevice();
  server = createScriptedApi();
});
afterEach(async () => {
  stopFunctions.splice(0).forEach((stop) => stop());
  await flushRequests();
  jest.useRealTimers();
});

describe('signing in', () => {
  it('starts signed out on a new device', async () => {
    expect((await launchApp()).getSession()).toEqual(SIGNED_OUT);
  });

  it('sends the code with the device identity', async () => {
    server.setHandler('POST /auth/verify', () => ({ session_token: 'token', account: ACCOUNT }));
    const app = await launchApp();

    await app.signInWithCode('member@example.com', '123456');

    expect(server.listRequests('POST /auth/verify')[0].body).toEqual({
      email: 'member@example.com',
      code: '123456',
      device: { id: app.getServices().deviceId, name: 'Pixel 9', platform: 'android' },
    });
  });

  it('stays signed out after a spent link', async () => {
    server.setHandler('POST /auth/verify', () => createErrorResponse(400, 'link_invalid'));
    const app = await launchApp();

    await expect(app.signInWithToken('spent')).rejects.toMatchObject({ code: 'link_invalid' });
    expect(app.getSession()).toEqual(SIGNED_OUT);
  });

  it('starts offline from the cached account', async () => {
    const firstLaunch = await launchApp();
    await signInAs(firstLaunch, ACCOUNT);
    firstLaunch.stop();
    device.network.setConnected(false);

    expect((await launchApp()).getSession()).toEqual({ status: 'signed-in', account: ACCOUNT });
  });

  it("ignores another account's link while signed in", async () => {
    await storeUnsyncedJournal();
    const app = await launchApp();

    await signInAs(app, OTHER_ACCOUNT);

    expect(app.getSession().account).toEqual(ACCOUNT);
  });

  it('encrypts the store with a 32-character key', async () => {
    await signInAs(await launchApp(), ACCOUNT);

    expect(device.storage.instances.get('account').encryptionKey).toMatch(/^[A-Za-z0-9+/]{32}$/);
  });
});

describe('renewal', () => {
  it.each([
    [millisecondsInDay - 1, 'stored-token'],
    [millisecondsInDay, 'renewed-token'],
  ])('after %i ms uses %s', async (ageMs, expectedToken) => {
    await storeSession(device);
    server.setHandler('POST /auth/renew', () => ({ session_token: 'renewed-token' }));
    jest.setSystemTime(Date.now() + ageMs);

    expect((await launchApp()).getToken()).toBe(expectedToken);
  });
});

describe('signing out', () => {
  it('shows and uploads none of an unsynced journal to the next account', async () => {
    await storeUnsyncedJournal();
    device.network.setConnected(false);
    const app = await launchApp();
    await app.signOut();
    device.network.setConnected(true);

    await signInAs(app, OTHER_ACCOUNT);

    expect(app.getServices().records.listAll('mood_entry')).toEqual([]);
    expect(JSON.stringify(server.listRequests('POST /sync'))).not.toContain('MARKER');
  });

  it('leaves only the device id on the device', async () => {
    await storeUnsyncedJournal();
    server.setHandler('POST /auth/sign-out', () => undefined);
    const app = await launchApp();

    await app.signOut();
    await flushRequests();

    expect(device.storage.exists('account')).toBe(false);
    expect([...device.secureStore.entries.keys()]).toEqual(['device-id']);
  });

  it('revokes the session on reconnection after an offline sign-out', async () => {
    await storeSession(device);
    device.network.setConnected(false);
    await (await launchApp()).signOut();
    await flushRequests();

    device.network.setConnected(true);
    await flushRequests();

    expect(server.listRequests('POST /auth/sign-out')).toMatchObject([{ token: 'stored-token' }]);
  });

  it("refuses a late write through the previous account's store", async () => {
    await storeSession(device);
    const app = await launchApp();
    const { records } = app.getServices();

    await app.signOut();

    expect(() => records.save('mood_entry', 'a', createMoodEntry())).toThrow('closed');
  });
});

describe('a refused token', () => {
  it('wipes the device when the session was revoked', async () => {
    await storeUnsyncedJournal();
    refuseStoredToken('session_revoked');

    const app = await launchApp();

    expect(app.getSession()).toMatchObject({ status: 'signed-out', reason: 'revoked' });
    expect(device.storage.exists('account')).toBe(false);
  });

  it.each(['session_expired', 'unauthenticated'])(
    'keeps the queue for the same account after %s',
    async (code) => {
      await storeUnsyncedJournal();
      refuseStoredToken(code);

      await signInAs(await launchApp(), ACCOUNT);

      expect(listPushedChanges('new-token')).toMatchObject([{ data: { journal: 'MARKER' } }]);
    },
  );

  it('remembers the address of an expired session over a restart', async () => {
    await storeSession(device);
    refuseStoredToken('session_expired');
    (await launchApp()).stop();

    expect((await launchApp()).getSession()).toEqual({
      status: 'signed-out',
      reason: 'expired',
      email: 'member@example.com',
    });
  });
});

describe("another account's sign-in after the session expired", () => {
  async function switchAccounts(storeExpiringSession = storeUnsyncedJournal) {
    await storeExpiringSession();
    refuseStoredToken('session_expired');
    const app = await launchApp();
    await signInAs(app, OTHER_ACCOUNT);
    return app;
  }

  it('completes at once when nothing is unsaved', async () => {
    const app = await switchAccounts(() => storeSession(device));

    expect(app.getSession()).toEqual({ status: 'signed-in', account: OTHER_ACCOUNT });
  });

  it('waits for a confirmation, and counts the unsynced rows', async () => {
    expect((await switchAccounts()).getSession()).toMatchObject({
      status: 'switching',
      newEmail: 'other@example.com',
      unsavedWork: { unsyncedCount: 1 },
    });
  });

  it.each([
    ['hasActiveRun', (values) => createRunLog(values, RUN_START)],
    ['hasUnsentText', (values) => values.set(getChatDraftKey('thread-id'), 'text')],
    ['hasBookingDraft', (values) => values.set(BOOKING_DRAFT, DRAFT_WITH_TEST)],
  ])('waits for a confirmation when %s', async (field, writeValue) => {
    const app = await switchAccounts(() =>
      storeSession(device, ACCOUNT, ({ values }) => writeValue(values)),
    );

    expect(app.getSession().unsavedWork).toMatchObject({ [field]: true });
  });

  it('wipes the expired account once confirmed', async () => {
    const app = await switchAccounts();

    await app.confirmAccountSwitch();
    await flushRequests();

    expect(app.getSession().account).toEqual(OTHER_ACCOUNT);
    expect(app.getServices().records.listAll('mood_entry')).toEqual([]);
    expect(listPushedChanges('new-token')).toEqual([]);
  });

  it('keeps the queue when cancelled', async () => {
    const app = await switchAccounts();

    await app.cancelAccountSwitch();
    await signInAs(app, ACCOUNT);

    expect(listPushedChanges('new-token')).toMatchObject([{ data: { journal: 'MARKER' } }]);
  });

  it('revokes only the new session when cancelled', async () => {
    server.setHandler('POST /auth/sign-out', () => undefined);
    const app = await switchAccounts();

    await app.cancelAccountSwitch();
    await flushRequests();

    expect(server.listRequests('POST /auth/sign-out')).toMatchObject([{ token: 'new-token' }]);
  });

  it('keeps the queue when the app closes without an answer', async () => {
    (await switchAccounts()).stop();

    await signInAs(await launchApp(), ACCOUNT);

    expect(listPushedChanges('new-token')).toMatchObject([{ data: { journal: 'MARKER' } }]);
  });
});

describe('the store key', () => {
  it('is not replaced while the keychain is unreadable', async () => {
    await storeUnsyncedJournal();
    device.secureStore.setLocked(true);
    const app = await launchApp();
    expect(app.getSession()).toEqual({ status: 'unavailable' });

    device.secureStore.setLocked(false);
    await app.restore();

    expect(app.getServices().records.listAll('mood_entry')).toHaveLength(1);
  });

  it('deletes a store that was restored from a backup without its key', async () => {
    await storeUnsyncedJournal();
    device.secureStore.entries.clear();

    expect((await launchApp()).getSession()).toEqual(SIGNED_OUT);
    expect(device.storage.exists('account')).toBe(false);
  });

  it('clears a token that outlived an uninstall', async () => {
    await storeSession(device);
    device.storage.instances.clear();

    expect((await launchApp()).getSession()).toEqual(SIGNED_OUT);
    expect(device.secureStore.entries.has('credentials')).toBe(false);
  });

  it('leaves a store written by a newer build untouched', async () => {
    await storeUnsyncedJournal();
    const { entries } = device.storage.instances.get('account');
    entries.set('version', '2');

    expect((await launchApp()).getSession()).toEqual({ status: 'unavailable' });
    expect(entries.get('row/mood_entry/a')).toContain('MARKER');
  });

  it("lets a background task write the account's values", async () => {
    await storeSession(device);

    await accessAccountValues(device, (values) => values.set(DRAFT, 'Hello'));

    expect((await launchApp()).getServices().values.get(DRAFT)).toBe('Hello');
  });
});
