import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import { hasErrorCode } from '@/services/api/errors';
import type { PendingApproval } from '@/services/session/pending-approval';
import { useIsAppActive } from '@/stores/app-state';
import { useSessionService } from '@/stores/session';

// An approval usually arrives within minutes, but a request can stay open for days.
const FAST_POLL_INTERVAL_MS = 2000;
const FAST_POLL_DURATION_MS = 3 * millisecondsInMinute;
const SLOW_POLL_INTERVAL_MS = 15_000;

/** Polls `request` in the foreground until it is answered. An approval signs the device in. */
export function useApprovalProgress(request: PendingApproval) {
  const sessionService = useSessionService();
  const isAppActive = useIsAppActive();
  const [startTime] = useState(() => Date.now());
  const { data, error } = useQuery({
    queryKey: ['approval', request.approval_token],
    queryFn: () => sessionService.pollApproval(request.approval_token),
    initialData: request,
    gcTime: 0,
    enabled: ({ state }) =>
      isAppActive &&
      state.data?.status === 'pending' &&
      !hasErrorCode(state.error, 'approval_invalid'),
    refetchInterval: () =>
      Date.now() - startTime < FAST_POLL_DURATION_MS
        ? FAST_POLL_INTERVAL_MS
        : SLOW_POLL_INTERVAL_MS,
  });
  return { approval: data, error, isExpired: hasErrorCode(error, 'approval_invalid') };
}
