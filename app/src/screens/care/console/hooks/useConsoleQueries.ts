import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type BookingFilter, filterBookings, isRefundDue } from '@/lib/labs/console';
import { countDaysBetween } from '@/lib/time/calendar';
import { getData } from '@/services/api/client';
import { useIsAppActive } from '@/stores/app-state';
import { useApi } from '@/stores/session';

import {
  BOOKING_LIST_KEY,
  getBookingKey,
  REFUND_LIST_KEY,
  replaceListedBooking,
  SUMMARY_KEY,
} from '../console-cache';

const SUMMARY_INTERVAL_MS = 30_000;

/** Counts for `range`, or for the lab's today. It adds no access record, so it alone is polled. */
export function useConsoleSummary(range?: { fromDate: string; toDate: string }) {
  const api = useApi();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const query = {
    start_date: range?.fromDate,
    day_count: range ? countDaysBetween(range.fromDate, range.toDate) + 1 : 1,
  };
  return useQuery({
    queryKey: [...SUMMARY_KEY, query],
    queryFn: () => getData(api.GET('/lab-console/summary', { params: { query } })),
    placeholderData: keepPreviousData,
    enabled: isFocused && isAppActive,
    refetchInterval: SUMMARY_INTERVAL_MS,
  });
}

/** `data` holds the bookings of every loaded page, in slot order. */
export function useConsoleBookings(filter: BookingFilter) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...BOOKING_LIST_KEY, filter],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/lab-console/bookings', { params: { query: { ...filter, cursor } } })),
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) =>
      filterBookings(
        pages.flatMap((page) => page.bookings),
        filter,
      ),
  });
}

export function useConsoleBooking(bookingId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getBookingKey(bookingId),
    async queryFn({ signal }) {
      const params = { path: { booking_id: bookingId } };
      const booking = await getData(
        api.GET('/lab-console/bookings/{booking_id}', { params, signal }),
      );
      replaceListedBooking(queryClient, booking);
      return booking;
    },
  });
}

export function useDueRefunds() {
  const api = useApi();
  return useQuery({
    queryKey: REFUND_LIST_KEY,
    queryFn: () => getData(api.GET('/lab-console/refunds')),
    select: (refunds) => refunds.filter(isRefundDue),
  });
}
