import { formatMoney } from './money';
import type { Booking, BookingStatus, RefundQuote } from './types';

export const STATUS_LABELS: Record<BookingStatus, string> = {
  pending_payment: 'Not paid yet',
  confirmed: 'Confirmed',
  sample_collected: 'Sample collected',
  in_transit: 'In transit',
  at_lab: 'At the lab',
  report_ready: 'Report ready',
  cancelled: 'Cancelled',
};

export const REFUND_STATUS_LABELS: Record<Booking['refunds'][number]['status'], string> = {
  none: 'No refund',
  pending: 'Pending',
  refunded: 'Refunded',
  failed: 'Failed',
};

export const CANCEL_REASON_LABELS: Record<NonNullable<Booking['cancel_reason']>, string> = {
  travel: 'Travel',
  schedule_conflict: 'Schedule conflict',
  booked_by_mistake: 'Booked by mistake',
  no_longer_needed: 'No longer needed',
  other: 'Other',
  hold_expired: 'Not paid in time',
  account_deleted: 'Account deletion',
};

/** Returns "Iron", "Iron and Vitamin D" or "Iron, Vitamin D and 2 more". */
export function formatTestNames(tests: readonly { name: string }[]): string {
  const names = tests.slice(0, 2).map(({ name }) => name);
  return tests.length > 2
    ? `${names.join(', ')} and ${tests.length - 2} more`
    : names.join(' and ');
}

/** Returns "$32.00 refund (50%)", or says that nothing was paid. */
export function formatRefundQuote(quote: RefundQuote): string {
  if (quote.paid_minor === 0) return 'Not paid, so no refund';
  return `${formatMoney(quote.refund_minor, quote.currency)} refund (${quote.refund_percent}%)`;
}
