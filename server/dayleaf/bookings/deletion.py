"""What account deletion does to bookings and payments."""

from collections.abc import Sequence
from datetime import UTC
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.bookings import state_machine
from dayleaf.bookings.models import Booking, CancelReason
from dayleaf.bookings.queries import IS_PAST, lock_bookings
from dayleaf.bookings.schemas import DeletionPreview, QuotedCancellation
from dayleaf.bookings.views import describe_member_booking, quote_refund
from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.payments.models import OWED_REFUND_STATUSES, RefundStatus, RetainedPayment
from dayleaf.reminders.service import update_visit_reminder


async def preview_deletion(session: AsyncSession, cipher: Cipher, user_id: UUID) -> DeletionPreview:
    now = get_current_time()
    query = select(Booking).where(Booking.user_id == user_id, ~IS_PAST).order_by(Booking.slot_start)
    bookings = (await session.scalars(query)).all()
    cancellations = [
        QuotedCancellation(
            booking=describe_member_booking(booking, cipher), quote=quote_refund(booking, now)
        )
        for booking in bookings
        if state_machine.get_cancel_refusal(booking, now) is None
    ]
    return DeletionPreview(
        cancellations=cancellations, in_progress_count=len(bookings) - len(cancellations)
    )


async def cancel_upcoming_bookings(session: AsyncSession, user_ids: Sequence[UUID]) -> None:
    bookings = await lock_bookings(session, Booking.user_id.in_(user_ids), ~IS_PAST)
    now = get_current_time()
    for booking in bookings:
        if state_machine.get_cancel_refusal(booking, now) is None:
            state_machine.cancel_booking(booking, CancelReason.ACCOUNT_DELETED, now)
            await update_visit_reminder(session, booking)


async def refund_missed_collections(session: AsyncSession, user_ids: Sequence[UUID]) -> None:
    """Call it at removal only: until then the account can be restored and the collection moved."""
    for booking in await lock_bookings(session, Booking.user_id.in_(user_ids), ~IS_PAST):
        state_machine.cancel_missed_collection(booking, get_current_time())


async def retain_payments(session: AsyncSession, user_ids: Sequence[UUID]) -> None:
    """Copy what outlasts these accounts: each payment's reference, amount, date and owed refund."""
    for booking in await lock_bookings(session, Booking.user_id.in_(user_ids)):
        for payment in booking.payments:
            if payment.paid_at is None:
                continue
            is_owed = payment.refund_status in OWED_REFUND_STATUSES
            session.add(
                RetainedPayment(
                    id=uuid4(),
                    reference=payment.reference,
                    amount_minor=payment.amount_minor,
                    currency=payment.currency,
                    paid_on=payment.paid_at.astimezone(UTC).date(),
                    refund_minor=payment.refund_minor if is_owed else 0,
                    refund_status=payment.refund_status if is_owed else RefundStatus.NONE,
                    refund_updated_at=payment.refund_updated_at if is_owed else None,
                )
            )
    await session.flush()
