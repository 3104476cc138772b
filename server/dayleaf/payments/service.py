import asyncio
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.bookings import state_machine
from dayleaf.bookings.models import Booking, BookingStatus
from dayleaf.bookings.queries import lock_booking
from dayleaf.clock import get_current_time
from dayleaf.database import set_lookup_key, set_user_id
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.logs import get_logger
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice
from dayleaf.payments.gateway import CreatedPayment, PaymentEvent, PaymentGateway, PaymentRequest
from dayleaf.payments.models import Payment, PaymentStatus, RefundStatus
from dayleaf.reminders.service import update_visit_reminder

GATEWAY_TIMEOUT_SECONDS = 10
MAX_PAYMENT_ATTEMPT_COUNT = 10

logger = get_logger(__name__)


def require_gateway(gateway: PaymentGateway | None) -> PaymentGateway:
    if gateway is None:
        raise ApiError(ErrorCode.BOOKING_UNAVAILABLE, "No payment gateway is configured.")
    return gateway


def add_payment(
    booking: Booking, request: PaymentRequest, created: CreatedPayment, now: datetime
) -> Payment:
    payment = Payment(
        id=request.payment_id,
        reference=created.reference,
        checkout_url=created.checkout_url,
        status=PaymentStatus.PENDING,
        amount_minor=request.amount_minor,
        currency=request.currency,
        refund_minor=0,
        refund_status=RefundStatus.NONE,
        created_at=now,
    )
    booking.payments.append(payment)
    return payment


def create_payment_request(booking: Booking, return_url: str) -> PaymentRequest:
    return PaymentRequest(
        uuid4(), booking.amount_minor, booking.currency, return_url, booking.hold_expires_at
    )


async def start_checkout(booking: Booking, gateway: PaymentGateway, return_url: str) -> Payment:
    """Return the booking's unfinished payment, or create one."""
    now = get_current_time()
    state_machine.raise_refusal(state_machine.get_pay_refusal(booking, now))
    if booking.payments and booking.payments[-1].status is PaymentStatus.PENDING:
        return booking.payments[-1]
    if len(booking.payments) >= MAX_PAYMENT_ATTEMPT_COUNT:
        message = f"A booking allows {MAX_PAYMENT_ATTEMPT_COUNT} payment attempts."
        raise ApiError(ErrorCode.RATE_LIMITED, message)
    request = create_payment_request(booking, return_url)
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
            created = await gateway.create_payment(request)
    except Exception:
        logger.exception("create_payment_failed")
        raise ApiError(ErrorCode.PAYMENT_UNAVAILABLE, "The payment gateway failed.") from None
    return add_payment(booking, request, created, now)


async def process_event(session: AsyncSession, event: PaymentEvent) -> None:
    """Apply a verified event, in a transaction that it scopes to the paying member."""
    await set_lookup_key(session, event.reference)
    query = select(Payment.user_id, Payment.booking_id).where(Payment.reference == event.reference)
    owner = (await session.execute(query)).one_or_none()
    if owner is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No payment has the event's reference.")
    await set_user_id(session, owner.user_id)
    booking = await lock_booking(session, owner.booking_id)
    [payment] = [payment for payment in booking.payments if payment.reference == event.reference]
    previous_status = payment.status
    state_machine.apply_payment_event(booking, payment, event, get_current_time())
    if payment.status is previous_status:
        return
    is_confirmed = (payment.status, booking.status) == (
        PaymentStatus.SUCCEEDED,
        BookingStatus.CONFIRMED,
    )
    if is_confirmed:
        await update_visit_reminder(session, booking)
    # A member who has just left the checkout page sees the result there.
    if previous_status is not PaymentStatus.PENDING or payment.refund_minor:
        await send_notice(session, booking.user_id, NoticeKind.BOOKING_CHANGED, booking.id)
