"""Every rule about a booking's status and refunds. No I/O and no clock.

A get_*_refusal function returns the reason why an action is not allowed, or None.
"""

from datetime import datetime, timedelta
from itertools import pairwise
from math import ceil
from typing import NamedTuple

from dayleaf.bookings.models import Booking, BookingStatus, CancelReason
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.payments.gateway import PaymentEvent, PaymentOutcome
from dayleaf.payments.models import Payment, PaymentColumns, PaymentStatus, RefundStatus

HOLD_DURATION = timedelta(minutes=15)
FULL_REFUND_NOTICE = timedelta(hours=24)
LATE_REFUND_PERCENT = 50
RESCHEDULE_NOTICE = timedelta(hours=2)
MAX_RESCHEDULE_COUNT = 3

# In order, each with the column that holds the time at which it was reached.
TIME_COLUMN_BY_STAGE = {
    BookingStatus.CONFIRMED: "confirmed_at",
    BookingStatus.SAMPLE_COLLECTED: "sample_collected_at",
    BookingStatus.IN_TRANSIT: "in_transit_at",
    BookingStatus.AT_LAB: "at_lab_at",
    BookingStatus.REPORT_READY: "report_ready_at",
}
NEXT_STAGE = dict(pairwise(TIME_COLUMN_BY_STAGE))
NEXT_REFUND_STATUSES = {
    RefundStatus.PENDING: (RefundStatus.REFUNDED, RefundStatus.FAILED),
    RefundStatus.FAILED: (RefundStatus.PENDING,),
}


class RefundAmount(NamedTuple):
    percent: int
    amount_minor: int


def raise_refusal(refusal: ErrorCode | None) -> None:
    if refusal is not None:
        raise ApiError(refusal, f"The booking's state refuses the action: {refusal}.")


def get_stage_time(booking: Booking, stage: BookingStatus) -> datetime | None:
    reached_at: datetime | None = getattr(booking, TIME_COLUMN_BY_STAGE[stage])
    return reached_at


def _get_inactive_refusal(booking: Booking) -> ErrorCode | None:
    if booking.status is BookingStatus.CANCELLED:
        return ErrorCode.BOOKING_CANCELLED
    return ErrorCode.BOOKING_UNPAID if booking.status is BookingStatus.PENDING_PAYMENT else None


def get_pay_refusal(booking: Booking, now: datetime) -> ErrorCode | None:
    if booking.status is BookingStatus.CANCELLED:
        return ErrorCode.BOOKING_CANCELLED
    if booking.status is not BookingStatus.PENDING_PAYMENT:
        return ErrorCode.BOOKING_PAID
    if any(payment.status is PaymentStatus.PROCESSING for payment in booking.payments):
        return ErrorCode.PAYMENT_PROCESSING
    return ErrorCode.HOLD_EXPIRED if now >= booking.hold_expires_at else None


def get_cancel_refusal(booking: Booking, now: datetime) -> ErrorCode | None:
    if booking.status is BookingStatus.CANCELLED:
        return ErrorCode.BOOKING_CANCELLED
    if booking.sample_collected_at:
        return ErrorCode.SAMPLE_COLLECTED
    return ErrorCode.SLOT_STARTED if now >= booking.slot_start else None


def get_move_refusal(booking: Booking) -> ErrorCode | None:
    if booking.sample_collected_at:
        return ErrorCode.SAMPLE_COLLECTED
    return _get_inactive_refusal(booking)


def get_reschedule_refusal(booking: Booking, now: datetime) -> ErrorCode | None:
    if refusal := get_move_refusal(booking):
        return refusal
    if now >= booking.slot_start:
        return ErrorCode.SLOT_STARTED
    if booking.reschedule_count >= MAX_RESCHEDULE_COUNT:
        return ErrorCode.RESCHEDULE_LIMIT_REACHED
    return ErrorCode.RESCHEDULE_TOO_LATE if booking.slot_start - now <= RESCHEDULE_NOTICE else None


def get_advance_refusal(booking: Booking) -> ErrorCode | None:
    if booking.status is BookingStatus.REPORT_READY:
        return ErrorCode.BOOKING_COMPLETE
    return _get_inactive_refusal(booking)


def get_upload_refusal(booking: Booking) -> ErrorCode | None:
    if booking.status is BookingStatus.CONFIRMED:
        return ErrorCode.SAMPLE_NOT_COLLECTED
    return _get_inactive_refusal(booking)


def get_receipt_refusal(booking: Booking) -> ErrorCode | None:
    return None if booking.successful_payment else ErrorCode.BOOKING_UNPAID


def get_report_refusal(booking: Booking) -> ErrorCode | None:
    if booking.status is BookingStatus.CANCELLED:
        return ErrorCode.BOOKING_CANCELLED
    is_ready = booking.report_ready_at and booking.report_uploaded_at
    return None if is_ready else ErrorCode.REPORT_NOT_READY


def compute_refund(booking: Booking, now: datetime) -> RefundAmount:
    """Return what a cancellation at `now` refunds. Half a minor unit goes to the member."""
    if booking.successful_payment is None:
        return RefundAmount(0, 0)
    percent = 100 if booking.slot_start - now >= FULL_REFUND_NOTICE else LATE_REFUND_PERCENT
    return RefundAmount(percent, ceil(booking.amount_minor * percent / 100))


def _enter_stage(booking: Booking, stage: BookingStatus, now: datetime) -> None:
    booking.status = stage
    setattr(booking, TIME_COLUMN_BY_STAGE[stage], now)


def _enter_cancelled(booking: Booking, reason: CancelReason, now: datetime) -> None:
    booking.status = BookingStatus.CANCELLED
    booking.cancelled_at = now
    booking.cancel_reason = reason


def _open_refund(payment: Payment, amount_minor: int, now: datetime) -> None:
    payment.refund_minor = amount_minor
    payment.refund_status = RefundStatus.PENDING
    payment.refund_updated_at = now


def cancel_booking(booking: Booking, reason: CancelReason, now: datetime) -> None:
    raise_refusal(get_cancel_refusal(booking, now))
    if payment := booking.successful_payment:
        _open_refund(payment, compute_refund(booking, now).amount_minor, now)
    _enter_cancelled(booking, reason, now)


def cancel_missed_collection(booking: Booking, now: datetime) -> None:
    """Refund in full a paid collection that did not happen and can no longer be moved."""
    payment = booking.successful_payment
    if payment and booking.status is BookingStatus.CONFIRMED and now >= booking.slot_start:
        _open_refund(payment, booking.amount_minor, now)
        _enter_cancelled(booking, CancelReason.ACCOUNT_DELETED, now)


def expire_hold(booking: Booking, now: datetime) -> None:
    if booking.status is BookingStatus.PENDING_PAYMENT and now >= booking.hold_expires_at:
        _enter_cancelled(booking, CancelReason.HOLD_EXPIRED, now)


def apply_payment_event(
    booking: Booking, payment: Payment, event: PaymentEvent, now: datetime
) -> None:
    """A payment only moves forward, so a repeated or reordered event changes nothing."""
    if payment.paid_at is not None:
        return
    if event.outcome is PaymentOutcome.SUCCEEDED:
        _apply_success(booking, payment, event, now)
    elif event.outcome is PaymentOutcome.FAILED:
        payment.status = PaymentStatus.FAILED
    elif payment.status is PaymentStatus.PENDING:
        payment.status = PaymentStatus.PROCESSING


def _apply_success(booking: Booking, payment: Payment, event: PaymentEvent, now: datetime) -> None:
    is_exact = (event.amount_minor, event.currency) == (booking.amount_minor, booking.currency)
    is_applied = is_exact and booking.successful_payment is None
    payment.status = PaymentStatus.SUCCEEDED if is_applied else PaymentStatus.UNAPPLIED
    payment.amount_minor, payment.currency = event.amount_minor, event.currency
    payment.paid_at = now
    # An expired hold occupies its slot until it is cancelled, so it can still be confirmed.
    if now >= booking.slot_start:
        expire_hold(booking, now)
    if is_applied and booking.status is BookingStatus.PENDING_PAYMENT:
        _enter_stage(booking, BookingStatus.CONFIRMED, now)
    elif payment.amount_minor > 0:
        _open_refund(payment, payment.amount_minor, now)


def reschedule_booking(booking: Booking, start: datetime, end: datetime, now: datetime) -> None:
    raise_refusal(get_reschedule_refusal(booking, now))
    booking.slot_start, booking.slot_end = start, end
    booking.reschedule_count += 1
    booking.moved_by_lab_at = None


def move_booking(booking: Booking, start: datetime, end: datetime, now: datetime) -> None:
    """The lab's change of slot, which does not count as one of the member's reschedules."""
    raise_refusal(get_move_refusal(booking))
    booking.slot_start, booking.slot_end = start, end
    booking.moved_by_lab_at = now


def advance_booking(booking: Booking, stage: BookingStatus, now: datetime) -> None:
    raise_refusal(get_advance_refusal(booking))
    if stage is not NEXT_STAGE[booking.status]:
        raise ApiError(ErrorCode.STATUS_CHANGED, f"{stage} does not follow {booking.status}.")
    _enter_stage(booking, stage, now)


def change_refund_status(payment: PaymentColumns, status: RefundStatus, now: datetime) -> None:
    if status not in NEXT_REFUND_STATUSES.get(payment.refund_status, ()):
        message = f"Refund status {status} does not follow {payment.refund_status}."
        raise ApiError(ErrorCode.STATUS_CHANGED, message)
    payment.refund_status = status
    payment.refund_updated_at = now
