"""Row-level security limits these to a member's own bookings, and shows an operator all."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.bookings.details import Contact, read_details
from dayleaf.bookings.models import Booking, BookingStatus
from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.labs.schedule import LabSchedule

HAS_RELEASED_REPORT = and_(
    Booking.report_ready_at.is_not(None), Booking.report_uploaded_at.is_not(None)
)
IS_PAST = or_(Booking.status == BookingStatus.CANCELLED, HAS_RELEASED_REPORT)


class BookingPage(NamedTuple):
    bookings: Sequence[Booking]
    next_cursor: UUID | None


def _require_booking(booking: Booking | None, booking_id: UUID) -> Booking:
    if booking is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The caller has no booking {booking_id}.")
    return booking


async def load_booking(session: AsyncSession, booking_id: UUID) -> Booking:
    booking = await session.scalar(select(Booking).where(Booking.id == booking_id))
    return _require_booking(booking, booking_id)


async def lock_bookings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Booking]:
    """Load bookings for modification. The lock order is account, bookings by id, slot."""
    query = (
        select(Booking)
        .where(*conditions)
        .order_by(Booking.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.scalars(query)).all()


async def lock_booking(session: AsyncSession, booking_id: UUID) -> Booking:
    bookings = await lock_bookings(session, Booking.id == booking_id)
    return _require_booking(next(iter(bookings), None), booking_id)


async def load_booking_page(
    session: AsyncSession,
    conditions: Sequence[ColumnElement[bool]],
    cursor: UUID | None,
    limit: int,
    *,
    is_descending: bool = False,
) -> BookingPage:
    """Return bookings in slot order, after the booking whose id is `cursor`."""
    sort_columns = (Booking.slot_start, Booking.id)
    query = select(Booking).where(*conditions).limit(limit + 1)
    query = query.order_by(*(column.desc() if is_descending else column for column in sort_columns))
    if cursor:
        previous = await load_booking(session, cursor)
        sort_key, previous_key = tuple_(*sort_columns), (previous.slot_start, previous.id)
        query = query.where(sort_key < previous_key if is_descending else sort_key > previous_key)
    bookings = (await session.scalars(query)).all()
    return BookingPage(bookings[:limit], bookings[limit - 1].id if len(bookings) > limit else None)


async def load_last_contact(
    session: AsyncSession, master_cipher: Cipher, user_id: UUID
) -> Contact | None:
    booking = await session.scalar(
        select(Booking)
        .where(Booking.user_id == user_id)
        .order_by(Booking.created_at.desc())
        .limit(1)
    )
    if booking is None:
        return None
    return read_details(booking, await load_member_cipher(session, master_cipher, user_id)).contact


async def list_unscheduled_bookings(session: AsyncSession, schedule: LabSchedule) -> list[Booking]:
    """Return the future collections that start in no slot of `schedule`."""
    bookings = await session.scalars(
        select(Booking)
        .where(
            Booking.slot_start > get_current_time(),
            Booking.status.in_([BookingStatus.PENDING_PAYMENT, BookingStatus.CONFIRMED]),
        )
        .order_by(Booking.slot_start)
    )
    return [booking for booking in bookings if not schedule.has_slot_at(booking.slot_start)]
