import { createTestDevice } from '../../../test/device';
import { startServices } from '../../../test/start-services';
import { storeSession } from '../../../test/stored-session';
import { COVER_ENABLED, LOCK_TIMEOUT_MS } from './settings';

const MINUTE_MS = 60_000;

let device;
let app;

const getStatus = () => app.appLock.status.getState();

async function launchApp({ timeoutMs = MINUTE_MS } = {}) {
  await storeSession(device, undefined, ({ values }) => {
    if (timeoutMs !== null) values.set(LOCK_TIMEOUT_MS, timeoutMs);
  });
  app = await startServices(device);
}

async function launchUnlocked(options) {
  device.authenticator.authenticate.mockResolvedValueOnce('success');
  await launchApp(options);
  device.authenticator.authenticate.mockClear();
}

async function leaveApp(durationMs, state = 'background') {
  device.appState.setState(state);
  await jest.advanceTimersByTimeAsync(durationMs);
  device.appState.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

/** Leaves a prompt open in another activity, and returns the function that answers it. */
function openPasscodeActivity() {
  let answerPrompt;
  device.authenticator.authenticate.mockReturnValueOnce(
    new Promise((resolve) => (answerPrompt = resolve)),
  );
  void app.appLock.unlock();
  device.appState.setState('background');
  return async (result) => {
    answerPrompt(result);
    await jest.advanceTimersByTimeAsync(0);
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice();
  device.authenticator.authenticate.mockResolvedValue('failed');
});
afterEach(() => {
  app.stop();
  jest.useRealTimers();
});

describe('at launch', () => {
  it('is locked, and prompts once', async () => {
    await launchApp();

    expect(getStatus()).toBe('locked');
    expect(device.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  it('opens when the passcode was removed', async () => {
    device.authenticator.authenticate.mockResolvedValue('unavailable');

    await launchApp();

    expect(getStatus()).toBe('open');
  });

  it('stays locked when the prompt throws', async () => {
    device.authenticator.authenticate.mockRejectedValue(new Error('No activity'));

    await launchApp();

    expect(getStatus()).toBe('locked');
  });

  it('does not prompt in the background', async () => {
    device.appState.setState('background');

    await launchApp();

    expect(device.authenticator.authenticate).not.toHaveBeenCalled();
  });
});

describe('the timeout', () => {
  it.each([
    [MINUTE_MS, 59_999, 'open'],
    [MINUTE_MS, 60_000, 'locked'],
    [0, 0, 'locked'],
    [null, 3_600_000, 'open'],
  ])('of %p ms leaves the app, after %p ms away, %s', async (timeoutMs, durationMs, expected) => {
    await launchUnlocked({ timeoutMs });

    await leaveApp(durationMs);

    expect(getStatus()).toBe(expected);
  });

  it('does not run while the app is only inactive', async () => {
    await launchUnlocked({ timeoutMs: 0 });

    await leaveApp(MINUTE_MS, 'inactive');

    expect(getStatus()).toBe('open');
  });

  it.each([-1000, 1000])('is not avoided by a clock set to %p ms after leaving', async (offset) => {
    await launchUnlocked();
    const leaveTime = Date.now();
    device.appState.setState('background');
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    jest.setSystemTime(leaveTime + offset);
    device.appState.setState('active');

    expect(getStatus()).toBe('locked');
  });

  it('does not unlock a locked app after a short absence', async () => {
    await launchApp();

    await leaveApp(1000);

    expect(getStatus()).toBe('locked');
  });
});

describe("Android's passcode activity", () => {
  it.each([
    ['success', 'open'],
    ['failed', 'locked'],
  ])('ends with %s and causes no further prompt', async (result, expectedStatus) => {
    await launchApp({ timeoutMs: 0 });
    device.authenticator.authenticate.mockClear();

    await openPasscodeActivity()(result);
    device.appState.setState('active');

    expect(getStatus()).toBe(expectedStatus);
    expect(device.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  it('does not leave the app open when the member never returned from it', async () => {
    await launchApp();
    await openPasscodeActivity()('success');

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    device.appState.setState('active');

    expect(getStatus()).toBe('locked');
  });
});

describe('the cover', () => {
  it.each([
    { timeoutMs: null, isCoverOn: null, blocksScreenshots: false, expected: 'covered' },
    { timeoutMs: null, isCoverOn: null, blocksScreenshots: true, expected: 'open' },
    { timeoutMs: null, isCoverOn: false, blocksScreenshots: false, expected: 'open' },
    { timeoutMs: 0, isCoverOn: false, blocksScreenshots: true, expected: 'covered' },
  ])('follows its settings: %j', async ({ timeoutMs, isCoverOn, blocksScreenshots, expected }) => {
    device.switcherCover.blocksScreenshots = blocksScreenshots;
    await launchUnlocked({ timeoutMs });
    if (isCoverOn !== null) app.values.set(COVER_ENABLED, isCoverOn);

    device.appState.setState('inactive');

    expect(getStatus()).toBe(expected);
  });
});

it('runs a deferred callback only after unlocking', async () => {
  await launchApp();
  const callback = jest.fn();
  app.appLock.runWhenOpen(callback);
  expect(callback).not.toHaveBeenCalled();

  device.authenticator.authenticate.mockResolvedValue('success');
  await app.appLock.unlock();

  expect(callback).toHaveBeenCalledTimes(1);
});

it('opens for the sign-in screen after sign-out, and drops deferred callbacks', async () => {
  await launchApp();
  const callback = jest.fn();
  app.appLock.runWhenOpen(callback);

  await app.session.signOut();

  expect(getStatus()).toBe('open');
  expect(callback).not.toHaveBeenCalled();
});
