import { useMutation } from '@tanstack/react-query';

import { getData } from '@/services/api/client';
import { useAppLock } from '@/stores/app-lock';
import { getBookingParameters } from '@/stores/bookings';
import { useDevice } from '@/stores/device';
import { useApi } from '@/stores/session';

/** Opens the gateway's page. Its closing proves nothing, so `reloadBooking` gives the result. */
export function useCheckout(bookingId: string, reloadBooking: () => Promise<unknown>) {
  const api = useApi();
  const appLock = useAppLock();
  const { checkout } = useDevice();
  return useMutation({
    async mutationFn() {
      const { checkout_url } = await getData(
        api.POST('/bookings/{booking_id}/checkout', {
          params: getBookingParameters(bookingId),
          body: { return_url: checkout.returnUrl },
        }),
      );
      await new Promise<void>((resolve) => appLock.runWhenOpen(resolve));
      await checkout.openPage(checkout_url);
    },
    onSettled: () => reloadBooking(),
  });
}
