"""The visit reminder. A Reminder row changes only under its booking's row lock."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.caller import Caller
from dayleaf.auth.models import DeviceSession
from dayleaf.auth.sessions import match_active_sessions
from dayleaf.bookings.models import Booking, BookingStatus
from dayleaf.bookings.queries import lock_bookings
from dayleaf.clock import get_current_time
from dayleaf.database import switch_user
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice, withdraw_notices
from dayleaf.reminders.models import Reminder, ReminderKind, VisitPreferences
from dayleaf.reminders.schemas import VisitReminderReport

REMINDER_TIME = time(18)
TIME_ZONE_NAMES = available_timezones()


def compute_fire_time(slot_start: datetime, member_zone: ZoneInfo) -> datetime:
    previous_day = slot_start.astimezone(member_zone).date() - timedelta(days=1)
    return datetime.combine(previous_day, REMINDER_TIME, member_zone).astimezone(UTC)


def format_reminder(booking: Booking, member_zone: ZoneInfo) -> str:
    lab_zone = ZoneInfo(booking.lab_time_zone)
    start, end = booking.slot_start.astimezone(lab_zone), booking.slot_end.astimezone(lab_zone)
    label = "" if start.utcoffset() == start.astimezone(member_zone).utcoffset() else " (lab time)"
    return f"Your visit is on {start:%A}, {start:%H:%M}\N{EN DASH}{end:%H:%M}{label}."


async def save_preferences(
    session: AsyncSession, user_id: UUID, *, time_zone: str, is_enabled: bool | None = None
) -> None:
    values: dict[str, object] = {"time_zone": time_zone if time_zone in TIME_ZONE_NAMES else None}
    if is_enabled is not None:
        values["is_reminder_enabled"] = is_enabled
    await session.execute(
        insert(VisitPreferences)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[VisitPreferences.user_id], set_=values)
    )


async def _load_member_zone(session: AsyncSession, booking: Booking) -> ZoneInfo:
    query = select(VisitPreferences.time_zone).filter_by(user_id=booking.user_id)
    return ZoneInfo(await session.scalar(query) or booking.lab_time_zone)


async def update_visit_reminder(session: AsyncSession, booking: Booking) -> None:
    """Call after the booking's slot or status changed. It discards what phones had reported."""
    await withdraw_notices(session, booking.user_id, booking.id, NoticeKind.VISIT_REMINDER)
    async with switch_user(session, booking.user_id):
        await session.execute(
            delete(Reminder).filter_by(user_id=booking.user_id, ref_id=booking.id)
        )
        if booking.status is BookingStatus.CONFIRMED:
            fire_at = compute_fire_time(
                booking.slot_start, await _load_member_zone(session, booking)
            )
            if fire_at > get_current_time():
                session.add(
                    Reminder(
                        user_id=booking.user_id,
                        kind=ReminderKind.VISIT,
                        ref_id=booking.id,
                        fire_at=fire_at,
                    )
                )


async def apply_report(session: AsyncSession, caller: Caller, report: VisitReminderReport) -> None:
    await save_preferences(
        session, caller.user_id, time_zone=report.time_zone, is_enabled=report.is_enabled
    )
    bookings = await lock_bookings(
        session, Booking.user_id == caller.user_id, Booking.status == BookingStatus.CONFIRMED
    )
    scheduled_visits = {(visit.booking_id, visit.slot_start) for visit in report.scheduled_visits}
    for booking in bookings:
        reminder = await session.scalar(
            select(Reminder).filter_by(user_id=caller.user_id, ref_id=booking.id)
        )
        # A phone omits a reminder that it has just delivered, which must not be sent again.
        if reminder is None or reminder.fire_at <= get_current_time():
            continue
        session_ids = set(reminder.scheduling_session_ids) - {caller.session_id}
        if (booking.id, booking.slot_start) in scheduled_visits:
            session_ids.add(caller.session_id)
        reminder.scheduling_session_ids = sorted(session_ids)
        member_zone = await _load_member_zone(session, booking)
        reminder.fire_at = compute_fire_time(booking.slot_start, member_zone)


async def _is_left_to_server(session: AsyncSession, reminder: Reminder) -> bool:
    # Signing out removes a phone's notifications, so only an active session counts.
    is_scheduled = exists().where(
        match_active_sessions(reminder.user_id),
        DeviceSession.id.in_(reminder.scheduling_session_ids),
    )
    is_disabled = exists().where(
        VisitPreferences.user_id == reminder.user_id, ~VisitPreferences.is_reminder_enabled
    )
    return not await session.scalar(select(is_scheduled | is_disabled))


async def send_visit_reminders(session: AsyncSession) -> None:
    now = get_current_time()
    due_rows = await session.execute(
        select(Reminder, Booking)
        .join(Booking, Booking.id == Reminder.ref_id)
        .where(~Reminder.sent, Reminder.fire_at <= now)
        .with_for_update(skip_locked=True)
    )
    for reminder, booking in due_rows.all():
        reminder.sent = True
        if now < booking.slot_start and await _is_left_to_server(session, reminder):
            text = format_reminder(booking, await _load_member_zone(session, booking))
            await send_notice(session, booking.user_id, NoticeKind.VISIT_REMINDER, booking.id, text)
