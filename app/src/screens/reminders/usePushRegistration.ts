import { useQuery } from '@tanstack/react-query';

import { getData } from '@/services/api/client';
import { useDevice } from '@/stores/device';
import { useReminderState } from '@/stores/reminders';
import { useApi } from '@/stores/session';

/** Sends this device's push token once notifications are allowed, and again on each foreground. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications } = useDevice();
  useQuery({
    queryKey: ['push-registration'],
    enabled: useReminderState().permission === 'granted',
    queryFn: async () => {
      const token = await notifications.getPushToken();
      return token && getData(api.PUT('/account/push-token', { body: { token } }));
    },
  });
}
