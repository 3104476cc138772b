import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { location } from './location';

let mockIsStarted = false;

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => mockIsStarted,
  startLocationUpdatesAsync: jest.fn(async () => {
    mockIsStarted = true;
  }),
  async stopLocationUpdatesAsync() {
    if (!mockIsStarted) throw new Error('Task not found');
    mockIsStarted = false;
  },
}));

const coords = { latitude: 52, longitude: 13, accuracy: 5, altitude: 40, altitudeAccuracy: 3 };

async function runTask(body) {
  const receiveFixes = jest.fn();
  location.defineTask(receiveFixes);
  await defineTask.mock.lastCall[1](body);
  return receiveFixes;
}

beforeEach(() => {
  mockIsStarted = false;
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test.each([
  ['undetermined', { status: 'undetermined', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false }],
  ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }],
  ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }],
  ['granted', { status: 'granted', android: { accuracy: 'fine' } }],
])('access is %s for %j', async (expected, response) => {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getAccess()).toBe(expected);
});

test('location that is off is not reported as denied', async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await location.getAccess()).toBe('services_off');
});

test("Android opens the system's location switch", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await location.openServicesSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('the task passes on each batch as fixes', async () => {
  const receiveFixes = await runTask({ data: { locations: [{ coords, timestamp: 1000.4 }] } });

  expect(receiveFixes).toHaveBeenCalledWith([{ lat: 52, lng: 13, t: 1000, accuracy: 5, alt: 40 }]);
});

test.each([-1, 0, null])('an altitude with accuracy %s is dropped', async (altitudeAccuracy) => {
  const locations = [{ coords: { ...coords, altitudeAccuracy }, timestamp: 0 }];

  const receiveFixes = await runTask({ data: { locations } });

  expect(receiveFixes.mock.lastCall[0][0].alt).toBeNull();
});

test('the task ignores an error without data', async () => {
  expect(await runTask({ data: null, error: { code: 0 } })).not.toHaveBeenCalled();
});

test('updates continue through stops and with the screen locked', async () => {
  await location.startUpdates();

  expect(ExpoLocation.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: ExpoLocation.Accuracy.BestForNavigation,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test('starting updates with location off rejects', async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(location.startUpdates()).rejects.toThrow('services_off');
});

test('stopping without running updates succeeds', async () => {
  await expect(location.stopUpdates()).resolves.toBeUndefined();
});

test('a start right after a stop leaves the updates running', async () => {
  await location.startUpdates();

  await Promise.all([location.stopUpdates(), location.startUpdates()]);

  expect(mockIsStarted).toBe(true);
});

test('a watch that is stopped before it has started is removed', async () => {
  const isRemoved = new Promise((resolve) => {
    ExpoLocation.watchPositionAsync.mockResolvedValue({ remove: () => resolve(true) });
  });

  location.watchPosition(jest.fn())();

  expect(await isRemoved).toBe(true);
});
