"""Requests that run at the same time, each on its own database connection."""

import asyncio
from collections import Counter
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import select

from dayleaf.bookings.service import cancel_expired_holds
from dayleaf.jobs import run_job
from dayleaf.reminders.models import Reminder
from tests.fixtures.labs import (
    OTHER_SLOT,
    create_booking_request,
    get_booking,
    list_refunds,
    post_booking,
    post_cancel,
    post_checkout,
    post_console_action,
    post_reschedule,
    set_hours,
)

pytestmark = pytest.mark.usefixtures("lab")
in_both_orders = pytest.mark.parametrize("step", [1, -1], ids=["forward", "reversed"])


@pytest.fixture(autouse=True)
async def open_connections(app):
    """Fill the pool, or one request would finish while the other is still connecting."""
    async with AsyncExitStack() as stack:
        for _ in range(app.state.settings.database_pool_size):
            await stack.enter_async_context(app.state.database.begin_request())


async def run_race(step, *requests):
    return (await asyncio.gather(*requests[::step]))[::step]


def count_outcomes(responses):
    return Counter(response.json().get("code", "success") for response in responses)


async def count_reminders(database):
    async with database.begin_maintenance() as session:
        return len((await session.scalars(select(Reminder))).all())


async def test_50_requests_for_the_last_capacity_of_a_slot_give_one_booking(
    database, member, create_caller
):
    callers = [await create_caller() for _ in range(50)]
    await post_booking(member)
    # Prepares the statements on every connection, or the first would finish ahead of the rest.
    await asyncio.gather(*(post_booking(caller, slot_start=OTHER_SLOT) for caller in callers))
    await set_hours(database, capacity=2)

    responses = await asyncio.gather(*map(post_booking, callers))

    assert count_outcomes(responses) == {"success": 1, "slot_unavailable": 49}


async def test_bookings_and_reschedules_share_a_slots_capacity(database, member, create_booking):
    await set_hours(database, capacity=1)
    booking_ids = [await create_booking(member) for _ in range(3)]

    responses = await asyncio.gather(
        post_booking(member, slot_start=OTHER_SLOT),
        *(post_reschedule(member, booking_id) for booking_id in booking_ids),
    )

    assert count_outcomes(responses) == {"success": 1, "slot_unavailable": 3}


async def test_simultaneous_retries_create_one_booking(member):
    request = create_booking_request()

    responses = await asyncio.gather(
        *(member.client.post("/bookings", json=request) for _ in range(4))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_simultaneous_checkouts_create_one_payment(member, create_booking):
    booking_id = await create_booking(member, "pending_payment")

    responses = await asyncio.gather(*(post_checkout(member, booking_id) for _ in range(4)))

    assert len({response.json()["reference"] for response in responses}) == 1


@in_both_orders
async def test_a_payment_that_races_a_cancellation_is_kept_or_refunded_in_full(
    member, checkout, send_event, step
):
    booking_id, reference = checkout

    cancellation, _ = await run_race(
        step, post_cancel(member, booking_id, refund_minor=0), send_event(reference)
    )

    booking = await get_booking(member, booking_id)
    assert (cancellation.json().get("code"), booking["status"], list_refunds(booking)) in [
        (None, "cancelled", [(6400, "pending")]),
        ("refund_changed", "confirmed", []),
    ]


@in_both_orders
async def test_a_payment_that_races_the_hold_job_is_kept_or_refunded_in_full(
    database, member, checkout, send_event, advance_clock, step
):
    booking_id, reference = checkout
    advance_clock(minutes=15)

    await run_race(step, run_job(database, cancel_expired_holds), send_event(reference))

    booking = await get_booking(member, booking_id)
    assert (booking["status"], list_refunds(booking)) in [
        ("cancelled", [(6400, "pending")]),
        ("confirmed", []),
    ]


async def test_of_two_simultaneous_payments_one_is_refunded(member, checkout, send_event):
    booking_id, first_reference = checkout
    await send_event(first_reference, "failed")
    second_reference = (await post_checkout(member, booking_id)).json()["reference"]

    await asyncio.gather(send_event(first_reference), send_event(second_reference))

    booking = await get_booking(member, booking_id)
    assert (booking["status"], list_refunds(booking)) == ("confirmed", [(6400, "pending")])


@in_both_orders
async def test_of_a_cancellation_and_a_collection_exactly_one_succeeds(
    member, operator, create_booking, step
):
    booking_id = await create_booking(member)

    responses = await run_race(
        step,
        post_cancel(member, booking_id),
        post_console_action(operator, booking_id, "advance", status="sample_collected"),
    )

    booking = await get_booking(member, booking_id)
    status_codes = [response.status_code for response in responses]
    assert (status_codes, booking["status"], list_refunds(booking)) in [
        ([200, 409], "cancelled", [(6400, "pending")]),
        ([409, 200], "sample_collected", []),
    ]


@in_both_orders
async def test_a_cancellation_that_races_a_reschedule_never_uses_the_wrong_slots_refund(
    database, member, create_booking, step
):
    late_slot = "2027-03-23T06:00:00Z"
    booking_id = await create_booking(member, slot_start=late_slot)

    await run_race(
        step,
        post_cancel(member, booking_id, refund_minor=3200),
        post_reschedule(member, booking_id),
    )

    booking = await get_booking(member, booking_id)
    state = (booking["status"], booking["slot_start"], list_refunds(booking))
    assert (*state, await count_reminders(database)) in [
        ("cancelled", late_slot, [(3200, "pending")], 0),
        ("confirmed", OTHER_SLOT, [], 1),
    ]


@in_both_orders
async def test_a_reschedule_that_races_a_collection_leaves_no_reminder(
    database, member, operator, create_booking, step
):
    booking_id = await create_booking(member)

    await run_race(
        step,
        post_reschedule(member, booking_id),
        post_console_action(operator, booking_id, "advance", status="sample_collected"),
    )

    assert (await get_booking(member, booking_id))["status"] == "sample_collected"
    assert await count_reminders(database) == 0


async def test_simultaneous_reschedules_stop_at_the_limit(member, create_booking):
    booking_id = await create_booking(member, reschedule_count=2)

    responses = await asyncio.gather(
        *(post_reschedule(member, booking_id, f"2027-03-25T0{hour}:00:00Z") for hour in (6, 7, 8))
    )

    assert count_outcomes(responses) == {"success": 1, "reschedule_limit_reached": 2}


async def test_a_simultaneous_double_tap_advances_one_stage(member, operator, create_booking):
    booking_id = await create_booking(member, "sample_collected")

    responses = await asyncio.gather(
        *(
            post_console_action(operator, booking_id, "advance", status="in_transit")
            for _ in range(2)
        )
    )

    assert [response.json()["status"] for response in responses] == ["in_transit"] * 2


@in_both_orders
async def test_a_booking_that_races_account_deletion_holds_no_slot(
    database, member, create_caller, step
):
    await set_hours(database, capacity=1)

    await run_race(step, post_booking(member), member.client.post("/account/delete"))

    assert (await post_booking(await create_caller())).status_code == 200
