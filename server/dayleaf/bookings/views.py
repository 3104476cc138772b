"""Builds the API's representations of a booking."""

from datetime import datetime
from zoneinfo import ZoneInfo

from dayleaf.bookings import state_machine
from dayleaf.bookings.details import BookingDetails, read_details
from dayleaf.bookings.models import Booking
from dayleaf.bookings.schemas import (
    ActionState,
    BookingBase,
    MemberActions,
    MemberBooking,
    RefundQuote,
    TimelineStage,
)
from dayleaf.clock import get_current_time, get_utc_offset_minutes
from dayleaf.encryption.cipher import Cipher
from dayleaf.errors import ErrorCode
from dayleaf.payments.schemas import PaymentSummary, describe_refund


def describe_action(refusal: ErrorCode | None) -> ActionState:
    return ActionState(is_allowed=refusal is None, reason=refusal)


def describe_booking(booking: Booking, details: BookingDetails) -> BookingBase:
    payment = booking.successful_payment or next(reversed(booking.payments), None)
    return BookingBase(
        id=booking.id,
        status=booking.status,
        tests=details.tests,
        contact=details.contact,
        slot_start=booking.slot_start,
        slot_end=booking.slot_end,
        lab_time_zone=booking.lab_time_zone,
        slot_utc_offset_minutes=get_utc_offset_minutes(
            booking.slot_start, ZoneInfo(booking.lab_time_zone)
        ),
        amount_minor=booking.amount_minor,
        currency=booking.currency,
        created_at=booking.created_at,
        hold_expires_at=booking.hold_expires_at,
        timeline=[
            TimelineStage(status=stage, reached_at=state_machine.get_stage_time(booking, stage))
            for stage in state_machine.TIME_COLUMN_BY_STAGE
        ],
        payment=PaymentSummary.model_validate(payment) if payment else None,
        refunds=[describe_refund(item) for item in booking.payments if item.refund_minor],
        reschedule_count=booking.reschedule_count,
        moved_by_lab_at=booking.moved_by_lab_at,
        cancelled_at=booking.cancelled_at,
        cancel_reason=booking.cancel_reason,
    )


def describe_member_booking(booking: Booking, cipher: Cipher) -> MemberBooking:
    now = get_current_time()
    details = read_details(booking, cipher)
    return MemberBooking(
        **dict(describe_booking(booking, details)),
        cancel_note=details.cancel_note,
        actions=MemberActions(
            pay=describe_action(state_machine.get_pay_refusal(booking, now)),
            cancel=describe_action(state_machine.get_cancel_refusal(booking, now)),
            reschedule=describe_action(state_machine.get_reschedule_refusal(booking, now)),
            view_receipt=describe_action(state_machine.get_receipt_refusal(booking)),
            view_report=describe_action(state_machine.get_report_refusal(booking)),
        ),
    )


def quote_refund(booking: Booking, now: datetime) -> RefundQuote:
    state_machine.raise_refusal(state_machine.get_cancel_refusal(booking, now))
    refund = state_machine.compute_refund(booking, now)
    return RefundQuote(
        paid_minor=booking.amount_minor if booking.successful_payment else 0,
        refund_minor=refund.amount_minor,
        refund_percent=refund.percent,
        currency=booking.currency,
        full_refund_until=booking.slot_start - state_machine.FULL_REFUND_NOTICE,
    )
