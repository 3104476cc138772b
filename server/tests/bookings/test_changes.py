import pytest

from tests.fixtures.labs import (
    OTHER_SLOT,
    SLOT,
    get_booking,
    list_refunds,
    post_booking,
    post_cancel,
    post_reschedule,
    set_hours,
)
from tests.fixtures.sign_in import get_error

pytestmark = pytest.mark.usefixtures("lab")


async def get_quote(caller, booking_id):
    quote = (await caller.client.get(f"/bookings/{booking_id}/refund-quote")).json()
    return quote["refund_percent"], quote["refund_minor"]


async def test_a_cancellation_48_hours_ahead_refunds_everything(member, create_booking):
    booking = (await post_cancel(member, await create_booking(member))).json()

    assert (booking["status"], list_refunds(booking)) == ("cancelled", [(6400, "pending")])
    assert (booking["cancelled_at"], booking["cancel_reason"]) == ("2027-03-22T08:00:00Z", "travel")


@pytest.mark.parametrize(("seconds", "expected_quote"), [(0, (100, 6400)), (1, (50, 3200))])
async def test_the_full_refund_ends_after_exactly_24_hours_ahead(
    member, create_booking, advance_clock, seconds, expected_quote
):
    booking_id = await create_booking(member)

    advance_clock(hours=24, seconds=seconds)

    assert await get_quote(member, booking_id) == expected_quote


async def test_the_same_local_time_a_day_before_a_clock_change_refunds_half(
    member, create_booking, time_machine
):
    booking_id = await create_booking(member, slot_start="2027-03-28T09:00:00+02:00")
    time_machine.move_to("2027-03-27T09:00:00+01:00", tick=False)

    booking = (await post_cancel(member, booking_id, refund_minor=3200)).json()

    assert list_refunds(booking) == [(3200, "pending")]


async def test_half_of_an_odd_amount_is_rounded_up(member, create_booking, advance_clock):
    booking_id = await create_booking(member, test_codes=["basics"])
    advance_clock(hours=25)

    assert await get_quote(member, booking_id) == (50, 2501)


async def test_an_unpaid_booking_refunds_nothing(member, create_booking):
    booking_id = await create_booking(member, "pending_payment")

    booking = (await post_cancel(member, booking_id, refund_minor=0)).json()

    assert (booking["status"], booking["refunds"]) == ("cancelled", [])


async def test_an_outdated_quote_cancels_nothing(member, create_booking, advance_clock):
    booking_id = await create_booking(member)
    advance_clock(hours=25)

    response = await post_cancel(member, booking_id, refund_minor=6400)

    assert get_error(response) == (409, "refund_changed")
    assert (await get_booking(member, booking_id))["status"] == "confirmed"


async def test_a_repeated_cancellation_changes_nothing(member, create_booking, advance_clock):
    booking_id = await create_booking(member)
    first = await post_cancel(member, booking_id)
    advance_clock(hours=30)

    assert (await post_cancel(member, booking_id)).json() == first.json()


async def test_the_note_of_a_cancellation_is_kept(member, create_booking):
    booking_id = await create_booking(member)

    await post_cancel(member, booking_id, reason="other", note=" Moving house ")

    assert (await get_booking(member, booking_id))["cancel_note"] == "Moving house"


@pytest.mark.parametrize(
    "body", [{"reason": "other", "note": " "}, {"reason": "hold_expired"}, {"reason": None}]
)
async def test_a_cancellation_needs_a_members_reason(member, create_booking, body):
    response = await post_cancel(member, await create_booking(member), **body)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("action", "arrangement", "expected_code"),
    [
        ("cancel", {"slot_start": "2027-03-22T08:00:00Z"}, "slot_started"),
        ("cancel", {"state": "sample_collected"}, "sample_collected"),
        ("reschedule", {"slot_start": "2027-03-22T10:00:00Z"}, "reschedule_too_late"),
        ("reschedule", {"slot_start": "2027-03-22T07:00:00Z"}, "slot_started"),
        ("reschedule", {"reschedule_count": 3}, "reschedule_limit_reached"),
        ("reschedule", {"state": "pending_payment"}, "booking_unpaid"),
        ("reschedule", {"state": "in_transit"}, "sample_collected"),
        ("reschedule", {"state": "refunded"}, "booking_cancelled"),
    ],
)
async def test_a_refused_action_has_the_same_reason_in_the_booking_and_on_its_route(
    member, create_booking, action, arrangement, expected_code
):
    booking_id = await create_booking(member, **arrangement)
    post_action = post_cancel if action == "cancel" else post_reschedule

    response = await post_action(member, booking_id)

    actions = (await get_booking(member, booking_id))["actions"]
    assert get_error(response) == (409, expected_code)
    assert actions[action] == {"is_allowed": False, "reason": expected_code}


async def test_a_reschedule_keeps_the_id_and_the_payment(member, create_booking):
    original = await get_booking(member, await create_booking(member))

    booking = (await post_reschedule(member, original["id"])).json()

    assert (booking["id"], booking["payment"]) == (original["id"], original["payment"])
    assert (booking["slot_start"], booking["slot_end"]) == (OTHER_SLOT, "2027-03-25T10:00:00Z")


async def test_the_third_reschedule_is_allowed_just_over_2_hours_ahead(member, create_booking):
    booking_id = await create_booking(member, slot_start="2027-03-22T10:00:01Z", reschedule_count=2)

    assert (await post_reschedule(member, booking_id)).json()["reschedule_count"] == 3


async def test_a_repeated_reschedule_counts_once(member, create_booking):
    booking_id = await create_booking(member)
    await post_reschedule(member, booking_id)

    assert (await post_reschedule(member, booking_id)).json()["reschedule_count"] == 1


async def test_a_reschedule_to_a_full_slot_keeps_the_booking(database, member, create_booking):
    await set_hours(database, capacity=1)
    await create_booking(member, slot_start=OTHER_SLOT)
    booking_id = await create_booking(member)

    response = await post_reschedule(member, booking_id)

    booking = await get_booking(member, booking_id)
    assert get_error(response) == (409, "slot_unavailable")
    assert (booking["slot_start"], booking["reschedule_count"]) == (SLOT, 0)


async def test_a_reschedule_frees_the_old_slot(database, member, create_booking):
    await set_hours(database, capacity=1)

    await post_reschedule(member, await create_booking(member))

    assert (await post_booking(member)).status_code == 200
