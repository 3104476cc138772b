import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '@/device/notifications';

/** A NotificationPermission. It starts as `undetermined`. */
const PERMISSION_KEY = 'dev.notifications.permission';
/** The NotificationPermission that the prompt yields; `granted` by default. */
const ANSWER_KEY = 'dev.notifications.answer';
/** The pending requests by id, as JSON. The preview shows none of them. */
const SCHEDULED_KEY = 'dev.notifications.scheduled';
/** A NotificationResponse as JSON, delivered at the next start. */
const RESPONSE_KEY = 'dev.notifications.response';

function readScheduled(): Record<string, NotificationRequest> {
  return JSON.parse(localStorage.getItem(SCHEDULED_KEY) ?? '{}') as Record<
    string,
    NotificationRequest
  >;
}

function writeScheduled(id: string, request: NotificationRequest | undefined): void {
  localStorage.setItem(SCHEDULED_KEY, JSON.stringify({ ...readScheduled(), [id]: request }));
}

export const notifications: Notifications = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission,
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, localStorage.getItem(ANSWER_KEY) ?? 'granted');
    return notifications.getPermission();
  },
  listScheduledIds: async () => Object.keys(readScheduled()),
  schedule: async (request) => writeScheduled(request.id, request),
  cancel: async (id) => writeScheduled(id, undefined),
  dismissAll: async () => undefined,
  subscribeToResponses(listener) {
    const response = localStorage.getItem(RESPONSE_KEY);
    localStorage.removeItem(RESPONSE_KEY);
    if (response) listener(JSON.parse(response) as NotificationResponse);
    return () => undefined;
  },
  getPushToken: async () => null,
};
