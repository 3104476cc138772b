from datetime import date, timedelta

import pytest

from dayleaf.labs.schedule import LabSchedule
from tests.fixtures.labs import SLOT, create_hours, post_booking, set_hours

pytestmark = pytest.mark.usefixtures("lab")

NIGHT_HOURS = [{"weekdays": [7], "opens_at": "01:00", "closes_at": "04:00", "capacity": 1}]


async def get_days(caller):
    return {day["date"]: day for day in (await caller.client.get("/lab/slots")).json()["days"]}


async def test_slots_keep_their_local_time_across_a_clock_change(member):
    days = await get_days(member)

    assert days["2027-03-27"]["slots"][0]["start"] == "2027-03-27T06:00:00Z"
    assert days["2027-03-28"]["slots"][0]["start"] == "2027-03-28T05:00:00Z"


async def test_slots_carry_the_utc_offset_of_their_own_day(member):
    days = await get_days(member)

    assert days["2027-03-27"]["slots"][0]["utc_offset_minutes"] == 60
    assert days["2027-03-28"]["slots"][0]["utc_offset_minutes"] == 120


@pytest.mark.parametrize(("day", "slot_count"), [(date(2027, 3, 28), 2), (date(2027, 10, 31), 4)])
def test_a_clock_change_inside_opening_hours_keeps_each_slots_length(day, slot_count):
    slots = LabSchedule(**create_hours(hours=NIGHT_HOURS)).list_slots(day)

    assert [slot.end - slot.start for slot in slots] == [timedelta(hours=1)] * slot_count


async def test_the_calendar_starts_on_the_labs_date(database, member):
    await set_hours(database, time_zone="Pacific/Honolulu")

    assert min(await get_days(member)) == "2027-03-21"


async def test_a_closure_has_no_slots(database, member):
    await set_hours(database, closures=["2027-03-24"])

    day = (await get_days(member))["2027-03-24"]

    assert (day["is_closed"], day["slots"]) == (True, [])


async def test_only_a_member_needs_the_minimum_notice(member, operator, advance_clock):
    advance_clock(minutes=-1)

    member_day, operator_day = [
        (await get_days(caller))["2027-03-22"] for caller in (member, operator)
    ]

    assert member_day["slots"][0]["start"] == "2027-03-22T10:00:00Z"
    assert operator_day["slots"][0]["start"] == "2027-03-22T08:00:00Z"


async def test_another_members_hold_fills_a_slot(database, member, create_caller):
    await set_hours(database, capacity=1)
    await post_booking(await create_caller())

    slots = (await get_days(member))["2027-03-24"]["slots"]

    assert [slot["start"] for slot in slots if not slot["is_available"]] == [SLOT]


async def test_a_booking_fills_every_shorter_slot_that_it_overlaps(database, member):
    await post_booking(member)
    await set_hours(database, capacity=1, slot_minutes=30)

    slots = (await get_days(member))["2027-03-24"]["slots"]

    full_starts = [slot["start"] for slot in slots if not slot["is_available"]]
    assert full_starts == [SLOT, "2027-03-24T08:30:00Z"]
