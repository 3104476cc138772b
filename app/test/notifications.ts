import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '@/device/notifications';
import { createEmitter } from '@/lib/events/emitter';

export function createTestNotifications() {
  const responses = createEmitter<NotificationResponse>();
  const notifications = {
    permission: 'undetermined' as NotificationPermission,
    scheduled: new Map<string, NotificationRequest>(),
    getPermission: async () => notifications.permission,
    requestPermission: async (): Promise<NotificationPermission> =>
      (notifications.permission = 'granted'),
    listScheduledIds: async () => [...notifications.scheduled.keys()],
    schedule: async (request: NotificationRequest) =>
      void notifications.scheduled.set(request.id, request),
    cancel: async (id: string) => void notifications.scheduled.delete(id),
    dismissAll: async () => undefined,
    subscribeToResponses: responses.subscribe,
    respond: responses.emit,
    getPushToken: async (): Promise<string | null> => null,
  };
  return notifications;
}
