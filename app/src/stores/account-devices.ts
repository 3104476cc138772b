import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getData, type ApiClient } from '@/services/api/client';
import { useIsAppActive } from './app-state';
import { useAccount, useApi } from './session';

const QUERY_KEY_PREFIX = 'account-devices';

// Only a protected account has approval requests, for which someone is waiting.
const PROTECTED_NOTICE_INTERVAL_MS = 10_000;
const NOTICE_INTERVAL_MS = 60_000;

/** The account's signed-in devices, the current one first. */
export function useSignedInDevices() {
  const api = useApi();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'list'],
    queryFn: () => getData(api.GET('/account/devices')),
  });
}

/** Unread sign-ins and approval requests. Polls only while `isVisible` and in the foreground. */
export function useDeviceNotices(isVisible: boolean) {
  const api = useApi();
  const { protection } = useAccount();
  const isAppActive = useIsAppActive();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'notices'],
    queryFn: () => getData(api.GET('/account/notices')),
    enabled: isVisible && isAppActive,
    refetchInterval: protection === 'off' ? NOTICE_INTERVAL_MS : PROTECTED_NOTICE_INTERVAL_MS,
  });
}

/** A request that changes the devices or the notices, which are then reloaded. */
export function useDevicesMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] }),
  });
}
