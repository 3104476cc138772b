import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { isPast, mergeUpcoming } from '@/lib/labs/booking-state';
import type { Booking } from '@/lib/labs/types';
import { type ApiClient, getData } from '@/services/api/client';

import { useIsAppActive } from './app-state';
import { LAB_QUERY_KEY } from './lab';
import { useApi } from './session';

const BOOKINGS_KEY = 'bookings';
const LISTS_KEY = [BOOKINGS_KEY, 'list'];
const UPCOMING_KEY = [...LISTS_KEY, 'upcoming'];
const PAYMENT_POLL_INTERVAL_MS = 2000;
const POLL_INTERVAL_MS = 30_000;

const getBookingKey = (bookingId: string) => [BOOKINGS_KEY, 'detail', bookingId];

export const getBookingParameters = (bookingId: string) => ({ path: { booking_id: bookingId } });

async function fetchUpcomingBookings(api: ApiClient, cursor?: string): Promise<Booking[]> {
  const query = { scope: 'upcoming', cursor } as const;
  const { bookings, next_cursor } = await getData(api.GET('/bookings', { params: { query } }));
  return next_cursor ? [...bookings, ...(await fetchUpcomingBookings(api, next_cursor))] : bookings;
}

/** Updates the upcoming list at once, so that the visit reminder follows even if a reload fails. */
function updateLists(queryClient: QueryClient, booking: Booking): void {
  const previousBookings = queryClient.getQueryData<Booking[]>(UPCOMING_KEY);
  // Structural sharing returns the previous array when nothing in it has changed.
  const bookings = queryClient.setQueryData<Booking[]>(
    UPCOMING_KEY,
    previousBookings && mergeUpcoming(previousBookings, booking),
  );
  if (!bookings || bookings !== previousBookings) {
    void queryClient.invalidateQueries({ queryKey: LISTS_KEY });
  }
}

/** Every booking that is neither cancelled nor finished, soonest first. */
export function useUpcomingBookings(isEnabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: UPCOMING_KEY,
    queryFn: () => fetchUpcomingBookings(api),
    enabled: isEnabled,
  });
}

/** `data` holds the bookings of every loaded page, newest first. */
export function usePastBookings(isEnabled = true) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, 'past'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/bookings', { params: { query: { scope: 'past', cursor } } })),
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.bookings),
    enabled: isEnabled,
  });
}

/** While `isPolling`, follows a booking that can still change, most often while it is unpaid. */
export function useBooking(bookingId: string, { isPolling = false } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  return useQuery({
    queryKey: getBookingKey(bookingId),
    async queryFn({ signal }) {
      const params = getBookingParameters(bookingId);
      const booking = await getData(api.GET('/bookings/{booking_id}', { params, signal }));
      if (!signal.aborted) updateLists(queryClient, booking);
      return booking;
    },
    initialData: () =>
      queryClient.getQueryData<Booking[]>(UPCOMING_KEY)?.find(({ id }) => id === bookingId),
    refetchInterval: ({ state: { data } }) => {
      if (!isPolling || !isAppActive || !data || isPast(data)) return false;
      return data.status === 'pending_payment' ? PAYMENT_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    },
  });
}

export function useRefundQuote(bookingId: string) {
  const api = useApi();
  const params = getBookingParameters(bookingId);
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'refund-quote', bookingId],
    queryFn: () => getData(api.GET('/bookings/{booking_id}/refund-quote', { params })),
    // A quote holds only for the moment at which it was made.
    gcTime: 0,
  });
}

/** A request that returns the changed booking. A failure reloads what it may have depended on. */
export function useBookingMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<{ data?: Booking }>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => getData(sendRequest(api, variables)),
    async onSuccess(booking) {
      await queryClient.cancelQueries({ queryKey: getBookingKey(booking.id) });
      queryClient.setQueryData(getBookingKey(booking.id), booking);
      updateLists(queryClient, booking);
    },
    onError() {
      void queryClient.invalidateQueries({ queryKey: [BOOKINGS_KEY] });
      void queryClient.invalidateQueries({ queryKey: [LAB_QUERY_KEY] });
    },
  });
}
