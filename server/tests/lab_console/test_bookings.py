import pytest

from tests.access_records.helpers import list_accesses
from tests.fixtures.labs import (
    OTHER_SLOT,
    get_booking,
    list_refunds,
    post_cancel,
    post_console_action,
)
from tests.fixtures.push import list_updates
from tests.fixtures.sign_in import get_error

pytestmark = pytest.mark.usefixtures("lab")


async def list_ids(operator, **parameters):
    page = (await operator.client.get("/lab-console/bookings", params=parameters)).json()
    return [booking["id"] for booking in page["bookings"]]


async def post_refund_status(operator, booking, status):
    path = f"/lab-console/refunds/{booking['refunds'][0]['payment_id']}"
    return await operator.client.post(path, json={"status": status})


async def test_a_date_is_a_day_in_the_labs_time_zone(
    member, operator, create_booking, create_caller
):
    await create_booking(member, slot_start="2027-03-23T22:59:00Z")
    first_id = await create_booking(member, slot_start="2027-03-23T23:00:00Z")
    last_id = await create_booking(await create_caller(), slot_start="2027-03-24T22:59:00Z")
    await create_booking(member, slot_start="2027-03-24T23:00:00Z")

    assert await list_ids(operator, date="2027-03-24") == [first_id, last_id]


async def test_the_list_filters_by_status_and_report(member, operator, create_booking):
    await create_booking(member)
    await create_booking(member, "report_ready", has_report=True)
    expected_ids = [
        await create_booking(member, "at_lab"),
        await create_booking(member, "report_ready", OTHER_SLOT),
    ]

    listed_ids = await list_ids(operator, status=["at_lab", "report_ready"], has_report=False)

    assert listed_ids == expected_ids


async def test_the_summary_counts_each_day_and_the_refunds_due(member, operator, create_booking):
    for state in ("confirmed", "confirmed", "refund_failed"):
        await create_booking(member, state)

    summary = (await operator.client.get("/lab-console/summary")).json()

    assert summary["refunds_due_count"] == 1
    assert summary["days"][2] == {
        "date": "2027-03-24",
        "status_counts": [
            {"status": "confirmed", "booking_count": 2},
            {"status": "cancelled", "booking_count": 1},
        ],
    }


async def test_each_stage_keeps_the_time_at_which_it_was_reached(
    member, operator, create_booking, advance_clock
):
    booking_id = await create_booking(member)

    for stage in ("sample_collected", "in_transit", "at_lab", "report_ready"):
        advance_clock(hours=1)
        await post_console_action(operator, booking_id, "advance", status=stage)

    timeline = (await get_booking(member, booking_id))["timeline"]
    assert [stage["reached_at"][11:16] for stage in timeline[1:]] == [
        "09:00",
        "10:00",
        "11:00",
        "12:00",
    ]


@pytest.mark.parametrize(
    ("state", "stage", "expected_code"),
    [
        ("confirmed", "in_transit", "status_changed"),
        ("at_lab", "in_transit", "status_changed"),
        ("report_ready", "at_lab", "booking_complete"),
        ("pending_payment", "sample_collected", "booking_unpaid"),
        ("refunded", "sample_collected", "booking_cancelled"),
    ],
)
async def test_a_booking_advances_only_to_its_next_stage(
    member, operator, create_booking, state, stage, expected_code
):
    response = await post_console_action(
        operator, await create_booking(member, state), "advance", status=stage
    )

    assert get_error(response) == (409, expected_code)


async def test_moving_a_missed_collection_uses_no_reschedule(member, operator, create_booking):
    booking_id = await create_booking(member, slot_start="2027-03-22T06:00:00Z", reschedule_count=3)

    await post_console_action(operator, booking_id, "move", slot_start=OTHER_SLOT)

    booking = await get_booking(member, booking_id)
    assert (booking["slot_start"], booking["reschedule_count"]) == (OTHER_SLOT, 3)
    assert [update["kind"] for update in await list_updates(member)] == ["booking_changed"]


async def test_a_collected_booking_cannot_be_moved(member, operator, create_booking):
    booking_id = await create_booking(member, "sample_collected")

    response = await post_console_action(operator, booking_id, "move", slot_start=OTHER_SLOT)

    assert get_error(response) == (409, "sample_collected")


async def test_pending_and_failed_refunds_are_due(member, operator, create_booking):
    for state in ("refund_failed", "refund_pending", "refunded", "confirmed"):
        await create_booking(member, state)

    refunds = (await operator.client.get("/lab-console/refunds")).json()

    assert [(refund["status"], refund["member_name"]) for refund in refunds] == [
        ("pending", "Member"),
        ("failed", "Member"),
    ]


async def test_a_failed_refund_can_be_retried(member, operator, create_booking):
    booking = await get_booking(member, await create_booking(member, "refund_pending"))

    for status in ("failed", "pending", "refunded", "refunded"):
        assert (await post_refund_status(operator, booking, status)).json()["status"] == status

    assert list_refunds(await get_booking(member, booking["id"])) == [(6400, "refunded")]


async def test_a_paid_refund_cannot_be_reopened(member, operator, create_booking):
    booking = await get_booking(member, await create_booking(member, "refunded"))

    assert get_error(await post_refund_status(operator, booking, "pending")) == (
        409,
        "status_changed",
    )


@pytest.mark.parametrize("path", ["bookings", "bookings/{booking_id}", "refunds"])
async def test_each_read_is_in_the_members_access_history(member, operator, create_booking, path):
    booking_id = await create_booking(member, "refund_pending")

    await operator.client.get(f"/lab-console/{path.format(booking_id=booking_id)}")

    assert await list_accesses(member) == [("opened", "booking", booking_id)]


async def test_a_change_is_in_the_members_access_history(member, operator, create_booking):
    booking_id = await create_booking(member)

    await post_console_action(operator, booking_id, "advance", status="sample_collected")

    assert await list_accesses(member) == [("changed", "booking", booking_id)]


async def test_the_operator_sees_neither_the_account_nor_the_cancellation_note(
    member, operator, create_booking
):
    await post_cancel(member, await create_booking(member), note="Feeling unwell")

    text = (await operator.client.get("/lab-console/bookings")).text

    assert "14 Example Street" in text
    assert [value for value in ("unwell", member.email, str(member.user_id)) if value in text] == []
