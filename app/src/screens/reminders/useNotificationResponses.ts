import { useEffect, useEffectEvent } from 'react';

import { useToasts } from '@/components/feedback/useToasts';
import type { NotificationResponse } from '@/device/notifications';
import { useAppNavigation } from '@/navigation/hooks';
import { getPushedConsultationId } from '@/services/chat/push-payload';
import { applyReminderResponse, getResponseTargets } from '@/services/reminders/reminder-response';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

const CONFIRMATIONS = {
  taken: 'Marked as taken',
  skipped: 'Marked as skipped',
  done: 'Marked as done',
};

/** Applies a notification's buttons, and opens a reminder's check-in or booking. Mount it once. */
export function useNotificationResponses(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const records = useRecordStore();
  const { showMessage, showError } = useToasts();

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const consultationId = getPushedConsultationId(response.data);
    if (consultationId) return navigation.navigate('Chat', { consultationId });
    const targets = getResponseTargets(response);
    if (response.action === 'open') {
      const target = targets.length === 1 ? targets[0] : undefined;
      if (target?.kind === 'checkin') navigation.navigate('CheckIn', {});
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
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
