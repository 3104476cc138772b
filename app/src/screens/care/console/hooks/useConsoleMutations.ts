import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ConsoleBooking, ConsoleRefund, RecordableRefundStatus } from '@/lib/labs/console';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { useApi } from '@/stores/session';

import {
  getBookingKey,
  REFUND_LIST_KEY,
  replaceListedRefund,
  storeBooking,
} from '../console-cache';

/** A request that replies with the changed booking, which every console screen then shows. */
export function useConsoleBookingMutation<Variables = void>(
  bookingId: string,
  sendRequest: (variables: Variables) => Promise<ConsoleBooking>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (booking) => storeBooking(queryClient, booking),
    onError(error) {
      if (hasErrorCode(error, 'name_mismatch', 'report_invalid', 'slot_unavailable')) return;
      // The booking may have changed elsewhere, or by this request if only its reply was lost.
      void queryClient.invalidateQueries({ queryKey: getBookingKey(bookingId) });
    },
  });
}

export function useRefundMutation({ payment_id, booking_id }: ConsoleRefund) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status: RecordableRefundStatus) =>
      getData(
        api.POST('/lab-console/refunds/{payment_id}', {
          params: { path: { payment_id } },
          body: { status },
        }),
      ),
    onSuccess: (refund) => replaceListedRefund(queryClient, refund),
    onError: () => void queryClient.invalidateQueries({ queryKey: REFUND_LIST_KEY }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getBookingKey(booking_id) }),
  });
}
