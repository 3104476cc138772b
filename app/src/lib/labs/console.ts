import type { components } from '@/services/api/schema';

import { getSlotDate } from './slots';
import type { BookingStatus } from './types';

type Schemas = components['schemas'];

export type ConsoleBooking = Schemas['ConsoleBooking'];
export type ConsoleDay = Schemas['ConsoleDay'];
export type ConsoleRefund = Schemas['ConsoleRefund'];
export type RecordableRefundStatus = Schemas['RefundStatusRequest']['status'];
export type TargetStage = Schemas['AdvanceRequest']['status'];

/** The query parameters of GET /lab-console/bookings. An omitted one matches every booking. */
export interface BookingFilter {
  date?: string;
  status?: BookingStatus[];
  has_report?: boolean;
}

export const COLLECTED_STATUSES: TargetStage[] = [
  'sample_collected',
  'in_transit',
  'at_lab',
  'report_ready',
];

/** Applies `filter` again, in slot order, to loaded bookings that may have changed since. */
export function filterBookings(
  bookings: ConsoleBooking[],
  filter: BookingFilter,
): ConsoleBooking[] {
  const { date, status, has_report: hasReport } = filter;
  return bookings
    .filter((booking) => date === undefined || getSlotDate(booking) === date)
    .filter((booking) => status === undefined || status.includes(booking.status))
    .filter((booking) => hasReport === undefined || hasReport === !!booking.report_uploaded_at)
    .sort((first, second) => Date.parse(first.slot_start) - Date.parse(second.slot_start));
}

/** Counts the bookings of `day` that have one of `statuses`, or all of them. */
export function countBookings(day: ConsoleDay | undefined, statuses?: BookingStatus[]): number {
  return (day?.status_counts ?? [])
    .filter(({ status }) => statuses === undefined || statuses.includes(status))
    .reduce((total, { booking_count: bookingCount }) => total + bookingCount, 0);
}

export function getTargetStage(booking: ConsoleBooking): TargetStage | undefined {
  return COLLECTED_STATUSES.find((stage) => stage === booking.next_status);
}

export function isRefundDue({ status }: Pick<ConsoleRefund, 'status'>): boolean {
  return status === 'pending' || status === 'failed';
}

export function isCollectionOverdue(booking: ConsoleBooking, nowMs: number): boolean {
  return booking.status === 'confirmed' && Date.parse(booking.slot_end) <= nowMs;
}

/** Returns the label of the work that `booking` is waiting for, if its status does not show it. */
export function getWarningLabel(booking: ConsoleBooking, nowMs: number): string | null {
  if (booking.refunds.some(isRefundDue)) return 'Refund due';
  if (isCollectionOverdue(booking, nowMs)) return 'Overdue';
  const isReady = booking.status === 'report_ready';
  if (booking.report_uploaded_at) return isReady ? null : 'Not marked ready';
  return isReady ? 'PDF missing' : null;
}
