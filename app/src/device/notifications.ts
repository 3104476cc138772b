import type { PlannedNotification } from '@/lib/reminders/types';

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationRequest extends Omit<PlannedNotification, 'targets'> {
  id: string;
  data: Record<string, unknown>;
}

export interface NotificationResponse {
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'taken' | 'skipped' | 'done';
  /** The request's `data`, or a push's payload. */
  data: unknown;
  /** Epoch milliseconds. */
  deliveredAt: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces any pending notification with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the delivered notifications from the notification centre. */
  dismissAll(): Promise<void>;
  /** Reports each response once, starting with any that came before the call, as at a cold start. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
  /** Resolves to the APNs or FCM token, or to null in a build without push credentials. */
  getPushToken(): Promise<string | null>;
}
