import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderCategory } from '@/lib/reminders/types';

import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '../notifications';

const CHANNEL_ID = 'reminders';
const BUTTON_ACTIONS = ['taken', 'skipped', 'done'] as const;

const BUTTON_TITLES: Record<
  ReminderCategory,
  Partial<Record<(typeof BUTTON_ACTIONS)[number], string>>
> = {
  dose: { taken: 'Taken', skipped: 'Skip' },
  habit: { done: 'Done' },
  dose_and_habit: { taken: 'Dose taken', skipped: 'Skip dose', done: 'Habit done' },
};

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let isRegistered = false;

/** Android 13 shows the permission prompt only after a channel exists. */
async function registerChannelAndCategories(): Promise<void> {
  if (isRegistered) return;
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  // On iOS each call reads and then replaces the whole set, so concurrent calls lose categories.
  for (const [category, titles] of Object.entries(BUTTON_TITLES)) {
    await ExpoNotifications.setNotificationCategoryAsync(
      category,
      // A killed app receives a button's action only if the button opens it.
      Object.entries(titles).map(([identifier, buttonTitle]) => ({
        identifier,
        buttonTitle,
        options: { opensAppToForeground: true },
      })),
    );
  }
  isRegistered = true;
}

function toPermission({
  granted,
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  // On Android, `granted` is the permission alone, and `status` also covers the app's main switch.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  // Android reports `denied` with `canAskAgain` before the first prompt too.
  return status === 'undetermined' || canAskAgain ? 'undetermined' : 'denied';
}

function toTrigger(
  trigger: NotificationRequest['trigger'],
): ExpoNotifications.NotificationTriggerInput {
  const { DAILY, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'date') return { type: DATE, date: trigger.fireAt, channelId: CHANNEL_ID };
  const [hour, minute] = [Number(trigger.time.slice(0, 2)), Number(trigger.time.slice(3))];
  return { type: DAILY, hour, minute, channelId: CHANNEL_ID };
}

function toResponse({
  actionIdentifier,
  notification,
}: ExpoNotifications.NotificationResponse): NotificationResponse {
  return {
    action: BUTTON_ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
    data: notification.request.content.data,
    // NotificationRecords.swift gives seconds, and NotificationSerializer.java milliseconds.
    deliveredAt: Platform.OS === 'ios' ? notification.date * 1000 : notification.date,
  };
}

export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    await registerChannelAndCategories();
    const permission = toPermission(await ExpoNotifications.requestPermissionsAsync());
    return permission === 'granted' ? 'granted' : 'denied';
  },
  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  async schedule({ id, title, body, category, data, trigger }) {
    await registerChannelAndCategories();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true, categoryIdentifier: category ?? undefined },
      trigger: toTrigger(trigger),
    });
  },
  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
  subscribeToResponses(listener) {
    function deliverResponse(response: ExpoNotifications.NotificationResponse | null) {
      if (!response) return;
      ExpoNotifications.clearLastNotificationResponse();
      // Android leaves a notification in place after one of its buttons is pressed.
      void ExpoNotifications.dismissNotificationAsync(response.notification.request.identifier);
      listener(toResponse(response));
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
    deliverResponse(ExpoNotifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  getPushToken: () =>
    ExpoNotifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),
};
