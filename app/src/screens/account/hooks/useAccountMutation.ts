import { useMutation } from '@tanstack/react-query';

import { type ApiClient, getData } from '@/services/api/client';
import { type Account, useSessionService } from '@/stores/session';

/** A request that replies with the changed account, which every screen then shows. */
export function useAccountMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<{ data?: Account }>,
) {
  const sessionService = useSessionService();
  return useMutation({
    mutationFn: (variables: Variables) => getData(sendRequest(sessionService.api, variables)),
    onSuccess: (account) => sessionService.updateAccount(account),
  });
}
