import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useToasts } from '@/components/feedback/useToasts';
import type { LocationAccess } from '@/device/location';
import { useDevice } from '@/stores/device';

const QUERY_KEY = ['location-access'];

export interface LocationAccessState {
  /** Undefined until it is known. It is read again when the app returns from the settings. */
  access: LocationAccess | undefined;
  error: Error | null;
  requestAccess(): void;
  refreshAccess(): void;
  openSettings(): void;
}

export function useLocationAccess(): LocationAccessState {
  const { location, links } = useDevice();
  const queryClient = useQueryClient();
  const { showError } = useToasts();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => location.getAccess(), gcTime: 0 });
  const request = useMutation({
    mutationFn: () => location.requestAccess(),
    onSuccess: (access) => queryClient.setQueryData(QUERY_KEY, access),
    onError: showError,
  });
  return {
    access: query.data,
    error: query.error,
    requestAccess: () => request.mutate(),
    refreshAccess: () => void query.refetch(),
    openSettings() {
      const isOff = query.data === 'services_off';
      (isOff ? location.openServicesSettings() : links.openSettings()).catch(showError);
    },
  };
}
