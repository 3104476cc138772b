import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Consultation } from '@/lib/consultations/message';
import { useDevicesMutation } from '@/stores/account-devices';
import { useLockStatus } from '@/stores/app-lock';
import { useIsAppActive } from '@/stores/app-state';
import { useConnectionStatus } from '@/stores/chat';

/** Marks messages read up to `lastSequence`, and the thread's notices, while the chat is in view. */
export function useMarkRead({ id, status }: Consultation, lastSequence: number): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isUnlocked = useLockStatus() === 'open';
  // A request that failed is repeated at the next reconnection.
  const isConnected = useConnectionStatus() === 'connected';
  const canMarkRead = isFocused && isAppActive && isUnlocked && isConnected;
  const { mutate: markRead } = useDevicesMutation((api, sequence: number) =>
    api.POST('/consultations/{consultation_id}/read', {
      params: { path: { consultation_id: id } },
      body: { sequence },
    }),
  );

  // Closing leaves a notice too, so a change of `status` repeats the request.
  useEffect(() => {
    if (canMarkRead) markRead(lastSequence);
  }, [canMarkRead, lastSequence, status, markRead]);
}
