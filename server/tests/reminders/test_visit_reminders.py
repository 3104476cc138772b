import pytest

from dayleaf.jobs import run_job
from dayleaf.reminders.service import send_visit_reminders
from tests.fixtures.labs import (
    OTHER_SLOT,
    SLOT,
    post_booking,
    post_cancel,
    post_checkout,
    post_console_action,
    post_reschedule,
)
from tests.fixtures.push import list_updates

pytestmark = pytest.mark.usefixtures("lab")

FIRE_TIME = "2027-03-23T18:00:00+01:00"
TEXT = "Your visit is on Wednesday, 09:00\N{EN DASH}10:00."
OTHER_TEXT = "Your visit is on Thursday, 10:00\N{EN DASH}11:00."


@pytest.fixture
def run_job_at(app, time_machine, read_pushes):
    """Run the job at this time, and return the text of every visit reminder pushed so far."""

    async def run_reminder_job(instant):
        time_machine.move_to(instant, tick=False)
        await run_job(app.state.database, send_visit_reminders)
        return [
            payload.text for _, payload in await read_pushes() if payload.kind == "visit_reminder"
        ]

    return run_reminder_job


async def report_visits(caller, *booking_ids, slot_start=SLOT, **overrides):
    visits = [{"booking_id": booking_id, "slot_start": slot_start} for booking_id in booking_ids]
    body = {"time_zone": "Europe/Berlin", "is_enabled": True, "scheduled_visits": visits}
    (await caller.client.put("/account/visit-reminders", json=body | overrides)).raise_for_status()


@pytest.mark.parametrize(
    ("time_zone", "offset", "day", "label"),
    [
        ("Europe/Berlin", "+01:00", "23", ""),
        ("America/Los_Angeles", "-07:00", "23", " (lab time)"),
        ("Pacific/Auckland", "+13:00", "23", " (lab time)"),
        ("Pacific/Honolulu", "-10:00", "22", " (lab time)"),
        ("GMT+05:30", "+01:00", "23", ""),
    ],
)
async def test_it_fires_once_at_18_00_the_members_time_on_the_day_before(
    member, send_event, run_job_at, time_zone, offset, day, label
):
    booking_id = (await post_booking(member, time_zone=time_zone)).json()["id"]
    await send_event((await post_checkout(member, booking_id)).json()["reference"])
    expected_texts = [f"Your visit is on Wednesday, 09:00\N{EN DASH}10:00{label}."]

    assert await run_job_at(f"2027-03-{day}T17:59:59{offset}") == []
    assert await run_job_at(f"2027-03-{day}T18:00:00{offset}") == expected_texts
    assert await run_job_at(f"2027-03-{day}T18:01:00{offset}") == expected_texts


async def test_a_booking_moved_from_tuesday_to_thursday_has_one_reminder_on_wednesday(
    member, create_booking, run_job_at
):
    booking_id = await create_booking(member, slot_start="2027-03-23T09:00:00+01:00")

    await post_reschedule(member, booking_id, "2027-03-25T10:00:00+01:00")

    assert await run_job_at("2027-03-24T17:59:00+01:00") == []
    assert await run_job_at("2027-03-24T18:00:00+01:00") == [OTHER_TEXT]


async def test_a_cancellation_ends_it(member, create_booking, run_job_at):
    await post_cancel(member, await create_booking(member))

    assert await run_job_at(FIRE_TIME) == []


async def test_the_server_leaves_it_to_a_phone_that_scheduled_it(
    member, second_device, create_booking, run_job_at
):
    await report_visits(member, await create_booking(member))
    await report_visits(second_device)

    assert await run_job_at(FIRE_TIME) == []


async def test_the_server_sends_it_when_the_phone_no_longer_has_it(
    member, create_booking, run_job_at
):
    await report_visits(member, await create_booking(member))

    await report_visits(member)

    assert await run_job_at(FIRE_TIME) == [TEXT]


async def test_the_server_sends_it_when_the_phone_signed_out(member, create_booking, run_job_at):
    await report_visits(member, await create_booking(member))

    await member.client.post("/auth/sign-out")

    assert await run_job_at(FIRE_TIME) == [TEXT]


async def test_a_phone_that_just_delivered_it_causes_no_second_one(
    member, create_booking, run_job_at, time_machine
):
    await report_visits(member, await create_booking(member))
    time_machine.move_to(FIRE_TIME, tick=False)

    await report_visits(member)

    assert await run_job_at(FIRE_TIME) == []


async def test_a_report_of_the_slot_before_the_labs_move_does_not_count(
    member, operator, create_booking, run_job_at
):
    booking_id = await create_booking(member)
    await report_visits(member, booking_id)
    await post_console_action(operator, booking_id, "move", slot_start=OTHER_SLOT)

    await report_visits(member, booking_id, slot_start=SLOT)

    assert await run_job_at("2027-03-24T18:00:00+01:00") == [OTHER_TEXT]


async def test_the_members_switch_turns_it_off(member, create_booking, run_job_at):
    await report_visits(member, is_enabled=False)
    await create_booking(member)

    assert await run_job_at(FIRE_TIME) == []


async def test_it_follows_the_member_to_another_time_zone(member, create_booking, run_job_at):
    await create_booking(member)

    await report_visits(member, time_zone="Europe/London")

    assert await run_job_at(FIRE_TIME) == []
    assert len(await run_job_at("2027-03-23T18:00:00Z")) == 1


async def test_a_booking_made_after_18_00_on_the_day_before_has_none(
    member, create_booking, run_job_at, time_machine
):
    time_machine.move_to("2027-03-23T18:01:00+01:00", tick=False)
    await create_booking(member)

    assert await run_job_at("2027-03-23T18:02:00+01:00") == []


async def test_it_is_dropped_once_the_slot_has_started(member, create_booking, run_job_at):
    await create_booking(member)

    assert await run_job_at(SLOT) == []


async def test_its_notice_stays_in_the_app_until_the_booking_changes(
    member, create_booking, run_job_at
):
    booking_id = await create_booking(member)
    await run_job_at(FIRE_TIME)
    assert [update["kind"] for update in await list_updates(member)] == ["visit_reminder"]

    await post_reschedule(member, booking_id)

    assert await list_updates(member) == []
