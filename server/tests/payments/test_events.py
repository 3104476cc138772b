from itertools import permutations

import pytest

from dayleaf.bookings.service import cancel_expired_holds
from dayleaf.jobs import run_job
from tests.fixtures.labs import get_booking, list_refunds, post_cancel, post_checkout
from tests.fixtures.push import list_updates
from tests.fixtures.sign_in import get_error

pytestmark = pytest.mark.usefixtures("lab")


async def get_state(caller, booking_id):
    booking = await get_booking(caller, booking_id)
    return booking["status"], booking["payment"]["status"], list_refunds(booking)


async def test_a_success_confirms_the_booking_at_its_time(
    member, checkout, send_event, advance_clock
):
    booking_id, reference = checkout
    advance_clock(minutes=2)

    await send_event(reference)

    booking = await get_booking(member, booking_id)
    assert (booking["status"], booking["payment"]["reference"]) == ("confirmed", reference)
    assert booking["timeline"][0] == {"status": "confirmed", "reached_at": "2027-03-22T08:02:00Z"}


async def test_an_unsigned_event_changes_nothing(client, member, checkout):
    booking_id, reference = checkout
    event = {
        "reference": reference,
        "outcome": "succeeded",
        "amount_minor": 6400,
        "currency": "USD",
    }

    response = await client.post("/payments/events", json=event)

    assert get_error(response) == (400, "payment_event_invalid")
    assert await get_state(member, booking_id) == ("pending_payment", "pending", [])


async def test_an_unknown_reference_is_not_found(send_event):
    assert get_error(await send_event("PAY-UNKNOWN")) == (404, "not_found")


@pytest.mark.parametrize(
    ("amount_minor", "currency"), [(6399, "USD"), (6401, "USD"), (6400, "EUR")]
)
async def test_a_wrong_amount_is_refunded_and_confirms_nothing(
    member, checkout, send_event, amount_minor, currency
):
    booking_id, reference = checkout

    await send_event(reference, amount_minor=amount_minor, currency=currency)

    expected_state = ("pending_payment", "unapplied", [(amount_minor, "pending")])
    assert await get_state(member, booking_id) == expected_state


@pytest.mark.parametrize("outcomes", list(permutations(["processing", "failed", "succeeded"])))
async def test_repeated_events_in_any_order_end_confirmed(member, checkout, send_event, outcomes):
    booking_id, reference = checkout

    for outcome in outcomes * 2:
        await send_event(reference, outcome)

    assert await get_state(member, booking_id) == ("confirmed", "succeeded", [])


async def test_a_late_processing_event_does_not_undo_a_failure(member, checkout, send_event):
    booking_id, reference = checkout
    await send_event(reference, "failed")

    await send_event(reference, "processing")

    assert await get_state(member, booking_id) == ("pending_payment", "failed", [])


async def test_two_successes_after_a_cancellation_give_one_full_refund(
    member, checkout, send_event
):
    booking_id, reference = checkout
    await post_cancel(member, booking_id, refund_minor=0)

    await send_event(reference)
    await send_event(reference)

    assert await get_state(member, booking_id) == ("cancelled", "succeeded", [(6400, "pending")])


async def test_a_success_after_the_hold_job_gives_a_full_refund(
    database, member, checkout, send_event, advance_clock
):
    booking_id, reference = checkout
    advance_clock(hours=40)
    await run_job(database, cancel_expired_holds)

    await send_event(reference)

    assert await get_state(member, booking_id) == ("cancelled", "succeeded", [(6400, "pending")])


async def test_a_success_after_the_slots_start_gives_a_full_refund(
    member, checkout, send_event, advance_clock
):
    booking_id, reference = checkout
    advance_clock(hours=48)

    await send_event(reference)

    assert await get_state(member, booking_id) == ("cancelled", "succeeded", [(6400, "pending")])


async def test_a_repeated_success_does_not_raise_a_half_refund(
    member, checkout, send_event, advance_clock
):
    booking_id, reference = checkout
    await send_event(reference)
    advance_clock(hours=40)
    await post_cancel(member, booking_id, refund_minor=3200)

    await send_event(reference)

    assert await get_state(member, booking_id) == ("cancelled", "succeeded", [(3200, "pending")])


async def test_a_failed_payment_can_be_retried(member, checkout, send_event, advance_clock):
    booking_id, reference = checkout
    await send_event(reference, "failed")
    advance_clock(minutes=14)

    await send_event((await post_checkout(member, booking_id)).json()["reference"])

    assert await get_state(member, booking_id) == ("confirmed", "succeeded", [])


async def test_no_checkout_starts_after_the_hold(member, checkout, advance_clock):
    advance_clock(minutes=15)

    assert get_error(await post_checkout(member, checkout[0])) == (409, "hold_expired")


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [
        ("payment_processing", "payment_processing"),
        ("confirmed", "booking_paid"),
        ("hold_expired", "booking_cancelled"),
    ],
)
async def test_no_checkout_starts_in_a_state_that_needs_none(
    member, create_booking, state, expected_code
):
    response = await post_checkout(member, await create_booking(member, state))

    assert get_error(response) == (409, expected_code)


async def test_the_eleventh_attempt_is_refused(member, create_booking, send_event, advance_clock):
    booking_id = await create_booking(member, "pending_payment")
    for _ in range(10):
        await send_event((await post_checkout(member, booking_id)).json()["reference"], "failed")
        advance_clock(seconds=1)

    assert get_error(await post_checkout(member, booking_id)) == (429, "rate_limited")


async def test_a_delayed_success_tells_the_member(member, checkout, send_event):
    await send_event(checkout[1], "processing")

    await send_event(checkout[1])

    assert [update["kind"] for update in await list_updates(member)] == ["booking_changed"]


async def test_a_gateway_failure_keeps_the_hold(
    member, create_booking, payment_gateway, monkeypatch
):
    async def raise_error(_request):
        raise ConnectionError

    monkeypatch.setattr(payment_gateway, "create_payment", raise_error)
    booking_id = await create_booking(member, "pending_payment")

    response = await post_checkout(member, booking_id)

    assert get_error(response) == (503, "payment_unavailable")
    assert (await get_booking(member, booking_id))["actions"]["pay"]["is_allowed"] is True


async def test_the_return_url_must_open_the_app(member, checkout):
    response = await post_checkout(member, checkout[0], return_url="https://example.com/")

    assert get_error(response) == (422, "invalid_request")
