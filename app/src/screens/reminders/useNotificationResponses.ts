import { useEffect, useEffectEvent } from 'react';

import { useToasts } from '@/components/feedback/useToasts';
import type { NotificationResponse } from '@/device/notifications';
import { useAppNavigation } from '@/navigation/hooks';
import { getPushTarget } from '@/services/push/push-payload';
import { applyReminderResponse, getResponseTargets } from '@/services/reminders/reminder-response';
import { useAppLock } from '@/stores/app-lock';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

const CONFIRMATIONS = {
  taken: 'Marked as taken',
  skipped: 'Marked as skipped',
  done: 'Marked as done',
};

/**
 * Applies a notification's buttons, and opens a reminder's check-in or booking, once the app is
 * unlocked. Mount it once.
 */
export function useNotificationResponses(): void {
  const { notifications } = useDevice();
  const appLock = useAppLock();
  const navigation = useAppNavigation();
  const records = useRecordStore();
  const { showMessage, showError } = useToasts();

  function openCheckIn() {
    // `navigate` would replace the parameters of an open check-in, and with them its draft key.
    const isOpen = navigation.getState().routes.some(({ name }) => name === 'CheckIn');
    if (!isOpen) navigation.navigate('CheckIn', {});
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const push = getPushTarget(response.data);
    if (push?.resource === 'booking') return navigation.navigate('Booking', { bookingId: push.id });
    if (push) return navigation.navigate('Chat', { consultationId: push.id });
    const targets = getResponseTargets(response);
    if (response.action === 'open') {
      const target = targets.length === 1 ? targets[0] : undefined;
      if (target?.kind === 'checkin') openCheckIn();
      if (target?.kind === 'visit') navigation.navigate('Booking', { bookingId: target.id });
      return;
    }
    try {
      if (applyReminderResponse(records, response)) showMessage(CONFIRMATIONS[response.action]);
    } catch (error) {
      showError(error);
    }
  });
  useEffect(
    () =>
      notifications.subscribeToResponses((response) =>
        appLock.runWhenOpen(() => handleResponse(response)),
      ),
    [notifications, appLock],
  );
}
