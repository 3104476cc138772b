import { useEffect, useEffectEvent } from 'react';

import { useToasts } from '@/components/feedback/useToasts';
import type { NotificationResponse } from '@/device/notifications';
import { useAppNavigation } from '@/navigation/hooks';
import { applyReminderResponse, getResponseTargets } from '@/services/reminders/reminder-response';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

const CONFIRMATIONS = {
  taken: 'Marked as taken',
  skipped: 'Marked as skipped',
  done: 'Marked as done',
};

/** Applies a notification's buttons, and opens the check-in from its reminder. Mount it once. */
export function useNotificationResponses(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const records = useRecordStore();
  const { showMessage, showError } = useToasts();

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const targets = getResponseTargets(response);
    if (response.action === 'open') {
      if (targets.length === 1 && targets[0]?.kind === 'checkin')
        navigation.navigate('CheckIn', {});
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
