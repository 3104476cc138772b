import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { NativeModules } from 'react-native';
import { createCrashReporter } from './crash-reporter';

// The real client builds each report. Only its delivery is replaced.
const mockPayloads = [];
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload) => mockPayloads.push(JSON.stringify(payload)),
  sendSession: (payload) => mockPayloads.push(JSON.stringify(payload)),
}));

const API_KEY = '0123456789abcdef0123456789abcdef';

function startReporter() {
  const reporter = createCrashReporter(API_KEY);
  reporter.setEnabled(true);
  return reporter;
}

async function reportError(reporter, error) {
  reporter.reportError(error);
  await jest.runOnlyPendingTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPayloads.length = 0;
  Bugsnag._client = null;
  // NetInfo's iOS module reports no `isInternetReachable`.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});
afterEach(() => jest.useRealTimers());

it('does not start without an API key', () => {
  createCrashReporter(undefined).setEnabled(true);

  expect(Bugsnag.isStarted()).toBe(false);
});

it('sends nothing after it is switched off', async () => {
  const reporter = startReporter();
  reporter.setEnabled(false);

  await reportError(reporter, new Error('Failure'));

  expect(mockPayloads).toEqual([]);
});

it('reports the error class and stack, and no identifier', async () => {
  await reportError(startReporter(), new TypeError('Failure'));

  const [event] = JSON.parse(mockPayloads[0]).events;
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].file).toContain('crash-reporter.test.ts');
  expect(event.user).toEqual({});
  expect(event.device.id).toBeUndefined();
  expect(event.request).toEqual({ clientIp: '[REDACTED]' });
});

it.each([
  ['/var/containers/Bundle/Application/5D1C7E52-0B5A/Dayleaf.app/main.jsbundle', 'main.jsbundle'],
  ['index.android.bundle', 'index.android.bundle'],
])('reports a Hermes frame in %s by its file name alone', async (path, fileName) => {
  const stack = `Error: Failure\n    at saveRecord (address at ${path}:1:4821)`;

  await reportError(startReporter(), Object.assign(new Error('Failure'), { stack }));

  expect(JSON.parse(mockPayloads[0]).events[0].exceptions[0].stacktrace).toEqual([
    { file: fileName, method: 'saveRecord', lineNumber: 1, columnNumber: 4821 },
  ]);
});

it('contacts no third party to test the connection', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  startReporter();

  await NetInfo.refresh();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  ['a message', new Error('MARKER')],
  ['a message line that resembles a frame', new Error('Journal\n    at MARKER (notes.js:1:2)')],
  ['a cause', new Error('Failure', { cause: new Error('MARKER') })],
  ['a cause that is not an error', new Error('Failure', { cause: { journal: 'MARKER' } })],
  ['an error name', Object.assign(new Error('Failure'), { name: 'MARKER text' })],
  ['a thrown object', { journal: 'MARKER' }],
])('removes marker text from %s', async (_name, error) => {
  const reporter = startReporter();
  Bugsnag.leaveBreadcrumb('MARKER');
  Bugsnag.addMetadata('entry', { journal: 'MARKER' });

  await reportError(reporter, error);

  expect(mockPayloads).toHaveLength(1);
  expect(mockPayloads[0]).not.toContain('MARKER');
});
