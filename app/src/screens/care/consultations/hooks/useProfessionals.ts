import { useQuery } from '@tanstack/react-query';

import { getData } from '@/services/api/client';
import { useApi } from '@/stores/session';

/** The directory, by specialty, and within one the available first. */
export function useProfessionals() {
  const api = useApi();
  return useQuery({
    queryKey: ['professionals'],
    queryFn: () => getData(api.GET('/professionals')),
  });
}
