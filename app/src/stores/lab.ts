import { useQuery } from '@tanstack/react-query';

import { getData } from '@/services/api/client';

import { useApi } from './session';

export const LAB_QUERY_KEY = 'lab';

export function useLabOverview() {
  const api = useApi();
  return useQuery({
    queryKey: [LAB_QUERY_KEY, 'overview'],
    queryFn: () => getData(api.GET('/lab')),
  });
}

export function useCatalogue() {
  const api = useApi();
  return useQuery({
    queryKey: [LAB_QUERY_KEY, 'tests'],
    queryFn: () => getData(api.GET('/lab/tests')),
  });
}

export function useSlotCalendar() {
  const api = useApi();
  return useQuery({
    queryKey: [LAB_QUERY_KEY, 'slots'],
    queryFn: () => getData(api.GET('/lab/slots')),
  });
}
