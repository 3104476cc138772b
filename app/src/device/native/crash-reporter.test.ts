import Bugsnag from '@bugsnag/expo';
import { createCrashReporter } from './crash-reporter';

// The real client builds each report. Only its delivery is replaced.
const mockPayloads = [];
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload) => mockPayloads.push(JSON.stringify(payload)),
  sendSession: (payload) => mockPayloads.push(JSON.stringify(payload)),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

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
