import pytest

from dayleaf.bookings.service import cancel_expired_holds
from dayleaf.jobs import run_job
from tests.fixtures.labs import (
    CATALOGUE,
    CONTACT,
    OTHER_SLOT,
    create_booking_request,
    get_booking,
    post_booking,
    set_catalogue,
    set_hours,
)
from tests.fixtures.sign_in import get_error

pytestmark = pytest.mark.usefixtures("lab")


async def list_booking_ids(caller, **parameters):
    page = (await caller.client.get("/bookings", params=parameters)).json()
    return [booking["id"] for booking in page["bookings"]], page["next_cursor"]


async def test_a_new_booking_holds_its_slot_for_15_minutes(member):
    booking = (await post_booking(member)).json()

    assert (booking["status"], booking["amount_minor"]) == ("pending_payment", 6400)
    assert booking["hold_expires_at"] == "2027-03-22T08:15:00Z"


async def test_a_repeated_request_returns_the_same_booking(database, member):
    await set_hours(database, capacity=1)
    request = create_booking_request()

    first, second = [await member.client.post("/bookings", json=request) for _ in range(2)]

    assert second.json() == first.json()


async def test_a_reused_key_with_another_slot_is_refused(member):
    request = create_booking_request()
    await member.client.post("/bookings", json=request)

    response = await member.client.post("/bookings", json=request | {"slot_start": OTHER_SLOT})

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_a_booking_keeps_its_names_and_prices(database, member):
    booking = (await post_booking(member)).json()
    changed_test = CATALOGUE["tests"][0] | {"name": "Renamed", "price_minor": 1}

    await set_catalogue(database, {"currency": "EUR", "tests": [changed_test]})

    assert await get_booking(member, booking["id"]) == booking


async def test_the_newest_contact_is_remembered(member, advance_clock):
    await post_booking(member)
    advance_clock(minutes=1)
    contact = CONTACT | {"address": "2 Example Road"}

    await post_booking(member, contact=contact)

    assert (await member.client.get("/lab")).json()["last_contact"] == contact


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"expected_amount_minor": 6399}, "price_changed"),
        ({"codes": ["unknown"]}, "test_unavailable"),
        ({"codes": ["vitamin-d", "vitamin-d"]}, "test_repeated"),
        ({"codes": ["basics", "vitamin-d"]}, "test_repeated"),
        ({"codes": []}, "invalid_request"),
        ({"slot_start": "2027-03-24T08:10:00Z"}, "slot_unavailable"),
        ({"slot_start": "2027-03-22T09:00:00Z"}, "slot_unavailable"),
        ({"slot_start": "2027-04-21T08:00:00Z"}, "slot_unavailable"),
        ({"slot_start": "2027-03-24T08:00:00"}, "invalid_request"),
        ({"contact": CONTACT | {"phone": "call me"}}, "invalid_request"),
        ({"contact": CONTACT | {"address": "  "}}, "invalid_request"),
    ],
)
async def test_an_invalid_request_creates_nothing(member, overrides, expected_code):
    response = await post_booking(member, **overrides)

    assert response.json()["code"] == expected_code
    assert await list_booking_ids(member) == ([], None)


async def test_a_fourth_unpaid_booking_is_refused(member):
    for _ in range(3):
        await post_booking(member)

    assert get_error(await post_booking(member)) == (409, "too_many_unpaid_bookings")


@pytest.mark.parametrize("payment_gateway", [None])
async def test_without_a_gateway_booking_is_unavailable(member):
    assert (await member.client.get("/lab")).json()["is_booking_available"] is False
    assert get_error(await post_booking(member)) == (409, "booking_unavailable")


@pytest.mark.parametrize(
    ("seconds", "expected_state"),
    [(899, ("pending_payment", None)), (900, ("cancelled", "hold_expired"))],
)
async def test_the_job_cancels_a_booking_when_its_hold_ends(
    database, member, advance_clock, seconds, expected_state
):
    booking_id = (await post_booking(member)).json()["id"]
    advance_clock(seconds=seconds)

    await run_job(database, cancel_expired_holds)

    booking = await get_booking(member, booking_id)
    assert (booking["status"], booking["cancel_reason"]) == expected_state


async def test_an_expired_hold_frees_its_slot(database, member, create_caller, advance_clock):
    await set_hours(database, capacity=1)
    await post_booking(await create_caller())
    advance_clock(minutes=15)

    await run_job(database, cancel_expired_holds)

    assert (await post_booking(member)).status_code == 200


async def test_a_booking_is_upcoming_until_it_is_cancelled_or_has_its_report(
    member, create_booking
):
    confirmed_id = await create_booking(member, "confirmed", OTHER_SLOT)
    unreported_id = await create_booking(member, "report_ready")
    reported_id = await create_booking(member, "report_ready", has_report=True)
    cancelled_id = await create_booking(member, "refunded", OTHER_SLOT)

    assert await list_booking_ids(member) == ([unreported_id, confirmed_id], None)
    assert await list_booking_ids(member, scope="past") == ([cancelled_id, reported_id], None)


@pytest.mark.parametrize(("state", "scope"), [("confirmed", "upcoming"), ("refunded", "past")])
async def test_pages_hold_each_booking_of_one_slot_once(member, create_booking, state, scope):
    booking_ids = [await create_booking(member, state) for _ in range(3)]

    first_ids, cursor = await list_booking_ids(member, scope=scope, limit=2)
    last_ids, last_cursor = await list_booking_ids(member, scope=scope, limit=2, cursor=cursor)

    assert (sorted(first_ids + last_ids), last_cursor) == (sorted(booking_ids), None)
