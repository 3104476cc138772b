"""Slot capacity. Every booking that is not cancelled occupies each slot that it overlaps."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.clock import get_current_time, get_utc_offset_minutes
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.labs.schedule import LabSchedule, Slot
from dayleaf.labs.schemas import SlotAvailability, SlotCalendar, SlotDay

# Counts the bookings of every member, which row-level security hides from the caller.
COUNT_SLOT_BOOKINGS = text("SELECT count_slot_bookings(:starts, :ends)")


async def _find_full_slots(session: AsyncSession, slots: Sequence[Slot]) -> set[Slot]:
    parameters = {"starts": [slot.start for slot in slots], "ends": [slot.end for slot in slots]}
    counts: list[int] = (await session.execute(COUNT_SLOT_BOOKINGS, parameters)).scalar_one()
    return {slot for slot, count in zip(slots, counts, strict=True) if count >= slot.capacity}


def _list_offered_slots(schedule: LabSchedule, role: Role) -> dict[date, list[Slot]]:
    now = get_current_time()
    notice_minutes = 0 if role is Role.LAB_OPERATOR else schedule.min_notice_minutes
    earliest_start = now + timedelta(minutes=notice_minutes)
    return {
        day: [slot for slot in schedule.list_slots(day) if slot.start > earliest_start]
        for day in schedule.list_bookable_dates(now)
    }


async def build_calendar(session: AsyncSession, schedule: LabSchedule, role: Role) -> SlotCalendar:
    slots_by_date = _list_offered_slots(schedule, role)
    full_slots = await _find_full_slots(
        session, [slot for slots in slots_by_date.values() for slot in slots]
    )
    days = [
        SlotDay(
            date=day,
            is_closed=not schedule.list_slots(day),
            slots=[
                SlotAvailability(
                    start=slot.start,
                    end=slot.end,
                    utc_offset_minutes=get_utc_offset_minutes(slot.start, schedule.time_zone),
                    is_available=slot not in full_slots,
                )
                for slot in slots
            ],
        )
        for day, slots in slots_by_date.items()
    ]
    return SlotCalendar(time_zone=schedule.time_zone.key, days=days)


async def lock_available_slot(
    session: AsyncSession, schedule: LabSchedule, start: datetime, role: Role
) -> Slot:
    """Return the slot at `start`. No other transaction can take it until this one ends."""
    day_slots = _list_offered_slots(schedule, role).get(schedule.get_local_date(start), [])
    slot = next((slot for slot in day_slots if slot.start == start), None)
    if slot is None:
        raise ApiError(ErrorCode.SLOT_UNAVAILABLE, f"No bookable slot starts at {start}.")
    lock_id = func.hashtext(f"dayleaf.slot.{slot.start.isoformat()}")
    await session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    if await _find_full_slots(session, [slot]):
        raise ApiError(ErrorCode.SLOT_UNAVAILABLE, f"The slot at {start} is full.")
    return slot
