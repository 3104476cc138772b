"""Changes to a locked booking. Repeating one that succeeded changes nothing."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.bookings import state_machine
from dayleaf.bookings.details import read_details, write_details
from dayleaf.bookings.models import Booking, BookingStatus, CancelReason
from dayleaf.bookings.schemas import CancelRequest
from dayleaf.bookings.views import quote_refund
from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.labs.schedule import load_schedule
from dayleaf.labs.slots import lock_available_slot
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice
from dayleaf.reminders.service import update_visit_reminder


async def cancel_booking(
    session: AsyncSession, cipher: Cipher, booking: Booking, request: CancelRequest
) -> None:
    if booking.status is BookingStatus.CANCELLED:
        return
    now = get_current_time()
    refund_minor = quote_refund(booking, now).refund_minor
    if refund_minor != request.expected_refund_minor:
        raise ApiError(ErrorCode.REFUND_CHANGED, f"refund_minor is now {refund_minor}.")
    state_machine.cancel_booking(booking, CancelReason(request.reason), now)
    details = read_details(booking, cipher)
    details.cancel_note = request.note or None
    write_details(booking, cipher, details)
    await update_visit_reminder(session, booking)


async def reschedule_booking(session: AsyncSession, booking: Booking, start: datetime) -> None:
    if booking.status is BookingStatus.CONFIRMED and booking.slot_start == start:
        return
    now = get_current_time()
    state_machine.raise_refusal(state_machine.get_reschedule_refusal(booking, now))
    slot = await lock_available_slot(session, await load_schedule(session), start, Role.MEMBER)
    state_machine.reschedule_booking(booking, slot.start, slot.end, now)
    await update_visit_reminder(session, booking)


async def move_booking(session: AsyncSession, booking: Booking, start: datetime) -> None:
    state_machine.raise_refusal(state_machine.get_move_refusal(booking))
    if booking.slot_start == start:
        return
    schedule = await load_schedule(session)
    slot = await lock_available_slot(session, schedule, start, Role.LAB_OPERATOR)
    state_machine.move_booking(booking, slot.start, slot.end, get_current_time())
    await update_visit_reminder(session, booking)
    await send_notice(session, booking.user_id, NoticeKind.BOOKING_CHANGED, booking.id)


async def advance_booking(session: AsyncSession, booking: Booking, stage: BookingStatus) -> None:
    if booking.status is stage:
        return
    state_machine.advance_booking(booking, stage, get_current_time())
    await update_visit_reminder(session, booking)
    await announce_released_report(session, booking)


async def announce_released_report(session: AsyncSession, booking: Booking) -> None:
    if state_machine.get_report_refusal(booking) is None:
        await send_notice(session, booking.user_id, NoticeKind.REPORT_READY, booking.id)


async def cancel_expired_holds(session: AsyncSession) -> None:
    now = get_current_time()
    bookings = await session.scalars(
        select(Booking)
        .where(Booking.status == BookingStatus.PENDING_PAYMENT, Booking.hold_expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    for booking in bookings.all():
        state_machine.expire_hold(booking, now)
        await send_notice(session, booking.user_id, NoticeKind.BOOKING_CHANGED, booking.id)
