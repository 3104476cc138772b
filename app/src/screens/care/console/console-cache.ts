import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ConsoleBooking, ConsoleRefund } from '@/lib/labs/console';
import type { Schemas } from '@/services/api/types';

// Every booking in a reply adds a line to its member's access history. So a change is written
// into the loaded lists, which are not fetched again for it.

export const CONSOLE_KEY = ['lab-console'];
export const SUMMARY_KEY = [...CONSOLE_KEY, 'summary'];
export const BOOKING_LIST_KEY = [...CONSOLE_KEY, 'bookings'];
export const REFUND_LIST_KEY = [...CONSOLE_KEY, 'refunds'];

export const getBookingKey = (bookingId: string | null) => [...CONSOLE_KEY, 'booking', bookingId];

export function replaceListedBooking(queryClient: QueryClient, booking: ConsoleBooking): void {
  queryClient.setQueriesData<InfiniteData<Schemas['ConsoleBookingPage']>>(
    { queryKey: BOOKING_LIST_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          bookings: page.bookings.map((listed) => (listed.id === booking.id ? booking : listed)),
        })),
      },
  );
}

export function storeBooking(queryClient: QueryClient, booking: ConsoleBooking): void {
  const queryKey = getBookingKey(booking.id);
  // A read that started before the change would overwrite it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, booking);
  replaceListedBooking(queryClient, booking);
}

export function replaceListedRefund(queryClient: QueryClient, refund: ConsoleRefund): void {
  queryClient.setQueryData<ConsoleRefund[]>(REFUND_LIST_KEY, (refunds) =>
    refunds?.map((listed) => (listed.payment_id === refund.payment_id ? refund : listed)),
  );
}
