import { useInfiniteQuery } from '@tanstack/react-query';

import { getData } from '@/services/api/client';
import { useApi } from '@/stores/session';

/** `data` holds the records of every loaded page, newest first. */
export function useAccessRecords() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['access-records'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/access-records', { params: { query: { cursor } } })),
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.records),
  });
}
