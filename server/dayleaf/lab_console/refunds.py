"""Refunds are paid with the provider's own tools. The operator records the result here."""

from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.access_records.models import AccessAction
from dayleaf.bookings.models import Booking
from dayleaf.bookings.queries import lock_booking
from dayleaf.bookings.state_machine import change_refund_status
from dayleaf.clock import get_current_time
from dayleaf.database import match_enum_values
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lab_console.schemas import ConsoleBooking, ConsoleRefund
from dayleaf.lab_console.service import Console
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice
from dayleaf.payments.models import (
    OWED_REFUND_STATUSES,
    Payment,
    PaymentColumns,
    RefundStatus,
    RetainedPayment,
)
from dayleaf.payments.schemas import describe_refund

MAX_LISTED_REFUND_COUNT = 200
# Row-level security hides an enum column's statistics from the planner, which then expects two
# thirds of all payments to be owed. Starting a worker takes longer than the query.
DISABLE_PARALLEL_QUERY = text("SET LOCAL max_parallel_workers_per_gather = 0")


def _describe_refund(payment: PaymentColumns, booking: ConsoleBooking | None) -> ConsoleRefund:
    return ConsoleRefund(
        **dict(describe_refund(payment)),
        booking_id=booking.id if booking else None,
        member_name=booking.contact.name if booking else None,
    )


async def count_due_refunds(session: AsyncSession) -> int:
    refund_count = 0
    for model in (RetainedPayment, Payment):
        query = select(func.count()).where(
            match_enum_values(model.refund_status, OWED_REFUND_STATUSES)
        )
        refund_count += (await session.execute(query)).scalar_one()
    return refund_count


async def list_due_refunds(console: Console) -> list[ConsoleRefund]:
    retained_payments = await console.session.scalars(
        select(RetainedPayment)
        .where(RetainedPayment.refund_status.in_(OWED_REFUND_STATUSES))
        .order_by(RetainedPayment.refund_updated_at)
        .limit(MAX_LISTED_REFUND_COUNT)
    )
    refunds = [_describe_refund(payment, None) for payment in retained_payments]
    await console.session.execute(DISABLE_PARALLEL_QUERY)
    result = await console.session.execute(
        select(Payment, Booking)
        .join(Booking)
        .where(match_enum_values(Payment.refund_status, OWED_REFUND_STATUSES))
        .order_by(Payment.refund_updated_at)
        .limit(MAX_LISTED_REFUND_COUNT - len(refunds))
    )
    rows = result.all()
    bookings = await console.disclose_bookings([row.Booking for row in rows], AccessAction.OPENED)
    return refunds + [
        _describe_refund(row.Payment, booking) for row, booking in zip(rows, bookings, strict=True)
    ]


async def record_refund(console: Console, payment_id: UUID, status: RefundStatus) -> ConsoleRefund:
    """Recording the current status again changes nothing."""
    session = console.session
    booking_id = await session.scalar(select(Payment.booking_id).where(Payment.id == payment_id))
    if booking_id is None:
        return await _record_retained_refund(session, payment_id, status)
    booking = await lock_booking(session, booking_id)
    [payment] = [payment for payment in booking.payments if payment.id == payment_id]
    if payment.refund_status is not status:
        change_refund_status(payment, status, get_current_time())
        if status is RefundStatus.REFUNDED:
            await send_notice(session, booking.user_id, NoticeKind.BOOKING_CHANGED, booking.id)
    return _describe_refund(payment, await console.disclose_booking(booking, AccessAction.CHANGED))


async def _record_retained_refund(
    session: AsyncSession, payment_id: UUID, status: RefundStatus
) -> ConsoleRefund:
    payment = await session.get(RetainedPayment, payment_id, with_for_update=True)
    if payment is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No payment has the id {payment_id}.")
    if payment.refund_status is not status:
        change_refund_status(payment, status, get_current_time())
    return _describe_refund(payment, None)
