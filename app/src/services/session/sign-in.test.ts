import { millisecondsInDay } from 'date-fns/constants';
import { createErrorResponse } from '../../../test/scripted-api';
import { ACCOUNT, OTHER_ACCOUNT, SessionFixture, SIGNED_OUT } from '../../../test/session-fixture';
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

describe('signing in', () => {
  it('starts signed out on a new device', async () => {
    expect((await fixture.launchApp()).getSession()).toEqual(SIGNED_OUT);
  });

  it('sends the code with the device identity', async () => {
    fixture.server.setHandler('POST /auth/verify', () => ({
      session_token: 'token',
      account: ACCOUNT,
    }));
    const app = await fixture.launchApp();

    await app.signInWithCode('member@example.com', '123456');

    expect(fixture.server.listRequests('POST /auth/verify')[0].body).toEqual({
      email: 'member@example.com',
      code: '123456',
      device: { id: app.getServices().deviceId, name: 'Pixel 9', platform: 'android' },
    });
  });

  it('stays signed out after a spent link', async () => {
    fixture.server.setHandler('POST /auth/verify', () => createErrorResponse(400, 'link_invalid'));
    const app = await fixture.launchApp();

    await expect(app.signInWithToken('spent')).rejects.toMatchObject({ code: 'link_invalid' });
    expect(app.getSession()).toEqual(SIGNED_OUT);
  });

  it('starts offline from the cached account', async () => {
    const firstLaunch = await fixture.launchApp();
    await firstLaunch.signInAs(ACCOUNT);
    firstLaunch.stop();
    fixture.device.network.setConnected(false);

    expect((await fixture.launchApp()).getSession()).toEqual({
      status: 'signed-in',
      account: ACCOUNT,
    });
  });

  it("ignores another account's link while signed in", async () => {
    await fixture.storeUnsyncedJournal();
    const app = await fixture.launchApp();

    await app.signInAs(OTHER_ACCOUNT);

    expect(app.getSession().account).toEqual(ACCOUNT);
  });

  it('encrypts the store with a 32-character key', async () => {
    const app = await fixture.launchApp();
    await app.signInAs(ACCOUNT);

    expect(fixture.device.storage.instances.get('account').encryptionKey).toMatch(
      /^[A-Za-z0-9+/]{32}$/,
    );
  });
});

describe('renewal', () => {
  it.each([
    [millisecondsInDay - 1, 'stored-token'],
    [millisecondsInDay, 'renewed-token'],
  ])('after %i ms uses %s', async (ageMs, expectedToken) => {
    await storeSession(fixture.device);
    fixture.server.setHandler('POST /auth/renew', () => ({ session_token: 'renewed-token' }));
    jest.setSystemTime(Date.now() + ageMs);

    expect((await fixture.launchApp()).getToken()).toBe(expectedToken);
  });
});
