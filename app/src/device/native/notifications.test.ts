import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DAILY_REQUEST = {
  id: 'a',
  title: 'T',
  body: 'B',
  category: 'dose',
  data: {},
  trigger: { type: 'daily', time: '08:05' },
};

/** Returns the adapter as a new process has it, before it has registered its categories. */
function loadNewAdapter() {
  let adapter;
  jest.isolateModules(() => {
    adapter = require('./notifications').notifications;
  });
  return adapter;
}

test('keeps every category when each registration replaces the whole set', async () => {
  let storedCategories = [];
  ExpoNotifications.setNotificationCategoryAsync.mockImplementation(async (category) => {
    const previousCategories = await Promise.resolve(storedCategories);
    storedCategories = [...previousCategories, category];
  });

  await loadNewAdapter().schedule(DAILY_REQUEST);

  expect(storedCategories).toEqual(['dose', 'habit', 'dose_and_habit']);
});

test('schedules after an earlier registration has failed', async () => {
  const adapter = loadNewAdapter();
  ExpoNotifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('No context'));
  await expect(adapter.schedule(DAILY_REQUEST)).rejects.toThrow('No context');

  await expect(adapter.schedule(DAILY_REQUEST)).resolves.toBeUndefined();
});

test('schedules a daily trigger with its buttons', async () => {
  await notifications.schedule(DAILY_REQUEST);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'T', body: 'B', data: {}, sound: true, categoryIdentifier: 'dose' },
    trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'reminders' },
  });
});

test('reports the response that started the app, in milliseconds, and clears it', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'taken',
    notification: {
      date: Platform.OS === 'ios' ? 1_800_000_000 : 1_800_000_000_000,
      request: { identifier: 'a', content: { data: { key: 1 } } },
    },
  });
  const listener = jest.fn();

  notifications.subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith({
    action: 'taken',
    data: { key: 1 },
    deliveredAt: 1_800_000_000_000,
  });
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reads %j as %s', async (status, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifications.getPermission()).toBe(expected);
});

test('has no push token in a build without push credentials', async () => {
  ExpoNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  expect(await notifications.getPushToken()).toBeNull();
});
