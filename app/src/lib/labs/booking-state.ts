import { STATUS_LABELS } from './labels';
import type { Booking, BookingStatus } from './types';

/** A status, refined by the payment and the report. */
export type BookingPhase =
  BookingStatus | 'payment_failed' | 'payment_processing' | 'hold_expired' | 'report_pending';

export const PHASE_LABELS: Record<BookingPhase, string> = {
  ...STATUS_LABELS,
  payment_failed: 'Payment failed',
  payment_processing: 'Confirming payment',
  hold_expired: 'Expired',
  report_pending: 'Report on its way',
};

export function getPhase({ status, payment, actions, cancel_reason }: Booking): BookingPhase {
  if (cancel_reason === 'hold_expired' || actions.pay.reason === 'hold_expired') {
    return 'hold_expired';
  }
  if (actions.pay.reason === 'payment_processing') return 'payment_processing';
  if (status === 'pending_payment' && payment?.status === 'failed') return 'payment_failed';
  return status === 'report_ready' && !actions.view_report.is_allowed ? 'report_pending' : status;
}

/** Whether the server lists `booking` under the scope `past`. */
export function isPast(booking: Booking): boolean {
  return booking.status === 'cancelled' || booking.actions.view_report.is_allowed;
}

/** Returns the list of upcoming bookings, soonest first, as it is once `booking` is current. */
export function mergeUpcoming(bookings: readonly Booking[], booking: Booking): Booking[] {
  const isListed = bookings.some(({ id }) => id === booking.id);
  return (isListed ? bookings : [...bookings, booking])
    .map((other) => (other.id === booking.id ? booking : other))
    .filter((other) => !isPast(other))
    .sort((first, second) => Date.parse(first.slot_start) - Date.parse(second.slot_start));
}

/** Puts visits that are still to come before those whose slot has ended. `now` is in epoch ms. */
export function listFutureFirst(bookings: readonly Booking[], now: number): Booking[] {
  const hasEnded = ({ slot_end }: Booking) => Date.parse(slot_end) < now;
  return [...bookings.filter((booking) => !hasEnded(booking)), ...bookings.filter(hasEnded)];
}

/** Words a `booking_changed` notice, which does not say what changed. */
export function describeChange(booking: Booking): string {
  const refundStatus = booking.refunds.at(-1)?.status;
  if (refundStatus === 'refunded') return 'Your refund has been paid.';
  if (refundStatus === 'pending') return 'A payment is being refunded.';
  const phase = getPhase(booking);
  if (phase === 'hold_expired') return "A booking expired because it wasn't paid in time.";
  if (phase === 'payment_failed') return "Your payment didn't go through.";
  if (phase !== 'confirmed') return "There's an update to your booking.";
  return booking.moved_by_lab_at ? 'The lab moved your visit.' : 'Your booking is confirmed.';
}
