import { createRunFixture } from '../../../test/run-fixture';
import { createAccount, createErrorResponse } from '../../../test/scripted-api';
import { formatDistance } from '@/lib/run/format';
import { getActiveMs } from '@/lib/run/recording';
import { ensureRunRecorder } from './run-recorder';

let phone;
let app;

const getDistance = () => formatDistance(app.getRun().stats.distanceMeters, 'metric');
const getActiveSeconds = () => getActiveMs(app.getRun(), Date.now()) / 1000;

async function relaunchApp() {
  await phone.killProcess();
  app = await phone.launchApp();
}

/** As when the system starts the entry point for a batch of fixes, and renders nothing. */
async function restartInBackground() {
  await phone.killProcess();
  phone.device.appState.setState('background');
  ensureRunRecorder(phone.device);
}

async function expireSession() {
  phone.server.setHandler('GET /account', () => createErrorResponse(401, 'session_expired'));
  await app.session.refreshAccount().catch(() => undefined);
  await phone.flushPromises();
  expect(app.session.state.getState().session.reason).toBe('expired');
}

async function signInAs(account) {
  phone.server.setHandler('GET /account', () => account);
  phone.server.setHandler('POST /auth/verify', () => ({ session_token: 'new-token', account }));
  await app.session.signInWithToken('link-token');
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createRunFixture();
  app = await phone.launchApp();
  await app.startRun();
  await phone.moveNorth(300, 100);
});

afterEach(async () => {
  await phone.closeApp();
  jest.useRealTimers();
});

describe('after the process is killed', () => {
  it('offers the 3.2 km that were run, and saves one workout', async () => {
    await phone.moveNorth(2900, 960);

    await relaunchApp();

    expect(app.getRun().status).toBe('interrupted');
    expect(getDistance()).toBe('3.20 km');
    app.recorder.save();
    await relaunchApp();
    expect(app.getRun()).toBeNull();
    expect(app.listWorkouts()).toHaveLength(1);
  });

  it('resumes without the time and distance of the gap', async () => {
    await phone.killProcess();
    await phone.moveNorth(900, 300);
    app = await phone.launchApp();

    await app.recorder.resume();
    await phone.moveNorth(300, 100);

    expect(getDistance()).toBe('0.60 km');
    expect(getActiveSeconds()).toBe(200);
  });

  it('stops the orphaned location updates', async () => {
    await relaunchApp();

    expect(phone.device.location.isUpdating).toBe(false);
  });

  it('restores a paused run as paused', async () => {
    app.recorder.pause();

    await relaunchApp();

    expect(app.getRun().status).toBe('paused');
  });

  it('recovers the rest of a log that has an unreadable chunk', async () => {
    phone.getAccountEntries().set('value/movement/run/chunk/4', '{"truncated');

    await relaunchApp();

    expect(getDistance()).toBe('0.30 km');
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 15, 20])(
    'yields exactly one workout when saving dies after %d writes',
    async (writeCount) => {
      phone.device.storage.failWritesAfter(writeCount);
      await Promise.allSettled([(async () => app.recorder.save())()]);
      await phone.killProcess();
      phone.device.storage.failWritesAfter(Infinity);

      app = await phone.launchApp();
      app.recorder.save();

      expect(app.listWorkouts().map(({ data }) => Math.round(data.distance_m))).toEqual([300]);
    },
  );

  it('does not offer a run whose discarding was cut short', async () => {
    phone.device.storage.failWritesAfter(4);
    expect(() => app.recorder.discard()).toThrow();
    phone.device.storage.failWritesAfter(Infinity);

    await relaunchApp();

    expect(app.getRun()).toBeNull();
  });
});

describe('without a React tree', () => {
  it('stores each batch', async () => {
    await phone.closeApp();
    await phone.moveNorth(300, 100);

    await relaunchApp();

    expect(getDistance()).toBe('0.60 km');
  });

  it('is still recording when the app opens again', async () => {
    await phone.closeApp();
    await phone.moveNorth(300, 100);

    app = await phone.launchApp();

    expect(app.getRun().status).toBe('recording');
  });

  it('continues in a process that the system restarts soon, without the gap', async () => {
    await restartInBackground();
    phone.waitSeconds(60);

    await phone.moveNorth(300, 100);

    app = await phone.launchApp();
    expect(getDistance()).toBe('0.60 km');
    expect(getActiveSeconds()).toBe(200);
  });

  it('stops updates in a process that the system restarts an hour later', async () => {
    await restartInBackground();
    phone.waitSeconds(3600);

    await phone.moveNorth(300, 100);

    expect(phone.device.location.isUpdating).toBe(false);
    app = await phone.launchApp();
    expect(getDistance()).toBe('0.30 km');
  });

  it('stores the fixes that arrived while the keychain was unreadable', async () => {
    await phone.closeApp();
    phone.device.secureStore.setLocked(true);
    await phone.moveNorth(300, 100);
    phone.device.secureStore.setLocked(false);
    await phone.moveNorth(30, 10);

    await relaunchApp();

    expect(getDistance()).toBe('0.63 km');
  });
});

it('stores the fixes that arrived while writes failed', async () => {
  phone.device.storage.failWritesAfter(0);
  await phone.moveNorth(300, 100);
  phone.device.storage.failWritesAfter(Infinity);
  await phone.moveNorth(30, 10);

  await relaunchApp();

  expect(getDistance()).toBe('0.63 km');
});

describe('when the session ends', () => {
  it('keeps storing after an expiry, for the next sign-in', async () => {
    await expireSession();
    await phone.moveNorth(300, 100);
    await relaunchApp();

    await signInAs(createAccount());

    expect(getDistance()).toBe('0.60 km');
  });

  it('shows another account nothing of the run', async () => {
    await expireSession();

    await signInAs(createAccount({ id: 'other-id', email: 'other@example.com' }));
    await app.session.confirmAccountSwitch();

    expect(app.getRun()).toBeNull();
    expect(phone.device.location.isUpdating).toBe(false);
  });

  it('ends the run and its updates at sign-out', async () => {
    await app.session.signOut();

    expect(app.getRun()).toBeNull();
    expect(phone.device.location.isUpdating).toBe(false);
  });
});
