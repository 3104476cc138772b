import { useQuery } from '@tanstack/react-query';

import { getData } from '@/services/api/client';
import { useAccount, useApi } from '@/stores/session';

/** The bookings that deleting the account would cancel. Staff have none, so nothing is loaded. */
export function useDeletionPreview() {
  const api = useApi();
  return useQuery({
    queryKey: ['deletion-preview'],
    queryFn: () => getData(api.GET('/account/deletion-preview')),
    enabled: useAccount().role === 'member',
    gcTime: 0,
  });
}
