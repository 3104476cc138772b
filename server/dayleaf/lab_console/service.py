"""The operator's reads and changes. Each one that concerns a member writes an access record."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.access_records.models import AccessAction, AccessResource
from dayleaf.access_records.service import Access, record_accesses
from dayleaf.auth.caller import Caller
from dayleaf.bookings import state_machine
from dayleaf.bookings.details import BookingDetails, read_details
from dayleaf.bookings.models import Booking, BookingStatus
from dayleaf.bookings.queries import load_booking_page
from dayleaf.bookings.views import describe_action, describe_booking
from dayleaf.database import match_enum_values
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_ciphers
from dayleaf.lab_console.schemas import (
    BookingFilter,
    ConsoleBooking,
    ConsoleBookingPage,
    ConsoleDay,
    OperatorActions,
    StatusCount,
)
from dayleaf.labs.schedule import LabSchedule, load_schedule


@dataclass(frozen=True)
class Console:
    session: AsyncSession
    master_cipher: Cipher
    operator: Caller

    async def disclose_bookings(
        self,
        bookings: Sequence[Booking],
        action: AccessAction,
        resource: AccessResource = AccessResource.BOOKING,
    ) -> list[ConsoleBooking]:
        """The only source of a ConsoleBooking, so that none is returned without its record."""
        accesses = [Access(booking.user_id, action, resource, booking.id) for booking in bookings]
        await record_accesses(self.session, self.master_cipher, self.operator, accesses)
        user_ids = {booking.user_id for booking in bookings}
        ciphers = await load_member_ciphers(self.session, self.master_cipher, user_ids)
        return [
            _describe_for_operator(booking, read_details(booking, ciphers[booking.user_id]))
            for booking in bookings
        ]

    async def disclose_booking(
        self,
        booking: Booking,
        action: AccessAction,
        resource: AccessResource = AccessResource.BOOKING,
    ) -> ConsoleBooking:
        return (await self.disclose_bookings([booking], action, resource))[0]


def _describe_for_operator(booking: Booking, details: BookingDetails) -> ConsoleBooking:
    return ConsoleBooking(
        **dict(describe_booking(booking, details)),
        next_status=state_machine.NEXT_STAGE.get(booking.status),
        report_uploaded_at=booking.report_uploaded_at,
        actions=OperatorActions(
            advance=describe_action(state_machine.get_advance_refusal(booking)),
            move=describe_action(state_machine.get_move_refusal(booking)),
            upload_report=describe_action(state_machine.get_upload_refusal(booking)),
        ),
    )


def _match_days(schedule: LabSchedule, first_day: date, day_count: int) -> ColumnElement[bool]:
    range_end = schedule.get_day_start(first_day + timedelta(days=day_count))
    return (Booking.slot_start >= schedule.get_day_start(first_day)) & (
        Booking.slot_start < range_end
    )


async def list_bookings(console: Console, filters: BookingFilter) -> ConsoleBookingPage:
    conditions = []
    if filters.date:
        conditions.append(_match_days(await load_schedule(console.session), filters.date, 1))
    if filters.status:
        conditions.append(match_enum_values(Booking.status, filters.status))
    if filters.has_report is not None:
        has_report = Booking.report_uploaded_at.is_not(None)
        conditions.append(has_report if filters.has_report else ~has_report)
    page = await load_booking_page(console.session, conditions, filters.cursor, filters.limit)
    return ConsoleBookingPage(
        bookings=await console.disclose_bookings(page.bookings, AccessAction.OPENED),
        next_cursor=page.next_cursor,
    )


async def count_bookings_by_day(
    session: AsyncSession, schedule: LabSchedule, first_day: date, day_count: int
) -> list[ConsoleDay]:
    rows = await session.execute(
        select(Booking.slot_start, Booking.status, func.count())
        .where(_match_days(schedule, first_day, day_count))
        .group_by(Booking.slot_start, Booking.status)
    )
    counts_by_date: defaultdict[date, Counter[BookingStatus]] = defaultdict(Counter)
    for slot_start, status, booking_count in rows:
        counts_by_date[schedule.get_local_date(slot_start)][status] += booking_count
    return [
        ConsoleDay(
            date=day,
            status_counts=[
                StatusCount(status=status, booking_count=counts_by_date[day][status])
                for status in BookingStatus
                if counts_by_date[day][status]
            ],
        )
        for day in (first_day + timedelta(days=offset) for offset in range(day_count))
    ]
