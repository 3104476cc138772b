from datetime import date

import pytest
from sqlalchemy import select

from dayleaf.erasure.accounts import remove_deleted_accounts
from dayleaf.jobs import run_job
from dayleaf.payments.models import RetainedPayment
from tests.export.helpers import download_export
from tests.fixtures.labs import get_booking, list_refunds, post_booking, post_console_action
from tests.fixtures.sign_in import get_error

pytestmark = pytest.mark.usefixtures("lab")


@pytest.fixture
def remove_account(database, member, advance_clock):
    """Run the removal job 14 days later, and return the retained payments."""

    async def run_removal_job():
        advance_clock(days=14)
        await run_job(database, remove_deleted_accounts)
        async with database.begin_maintenance() as session:
            return (await session.scalars(select(RetainedPayment))).all()

    return run_removal_job


async def test_the_preview_quotes_each_upcoming_booking(member, create_booking):
    await create_booking(member, slot_start="2027-03-23T06:00:00Z")
    await create_booking(member)
    await create_booking(member, "at_lab")
    await create_booking(member, "refunded")

    preview = (await member.client.get("/account/deletion-preview")).json()

    assert [item["quote"]["refund_minor"] for item in preview["cancellations"]] == [3200, 6400]
    assert preview["in_progress_count"] == 1


async def test_a_deletion_request_cancels_upcoming_bookings(member, create_booking, create_caller):
    booking_id = await create_booking(member)

    await member.client.post("/account/delete")

    booking = await get_booking(await create_caller(member.email), booking_id)
    assert booking["cancel_reason"] == "account_deleted"
    assert list_refunds(booking) == [(6400, "pending")]


async def test_an_account_that_awaits_removal_cannot_book(member, create_caller):
    await member.client.post("/account/delete")

    response = await post_booking(await create_caller(member.email))

    assert get_error(response) == (409, "account_deletion_pending")


async def test_removal_keeps_the_reference_amount_and_date_of_a_settled_payment(
    member, create_booking, remove_account
):
    await create_booking(member, "payment_failed")
    booking = await get_booking(member, await create_booking(member, "refunded"))
    await member.client.post("/account/delete")

    [payment] = await remove_account()

    assert (payment.reference, payment.amount_minor) == (booking["payment"]["reference"], 6400)
    assert (payment.paid_on, payment.refund_minor) == (date(2027, 3, 20), 0)


async def test_a_refund_owed_to_a_removed_account_can_still_be_recorded(
    member, operator, create_booking, remove_account
):
    await create_booking(member)
    await member.client.post("/account/delete")
    await remove_account()

    [refund] = (await operator.client.get("/lab-console/refunds")).json()
    await operator.client.post(
        f"/lab-console/refunds/{refund['payment_id']}", json={"status": "refunded"}
    )

    assert (refund["amount_minor"], refund["booking_id"], refund["member_name"]) == (
        6400,
        None,
        None,
    )
    assert (await operator.client.get("/lab-console/refunds")).json() == []


async def test_removal_refunds_a_booking_that_the_lab_moved_after_the_request(
    member, operator, create_booking, remove_account
):
    booking_id = await create_booking(member, slot_start="2027-03-22T07:00:00Z")
    await member.client.post("/account/delete")
    await post_console_action(operator, booking_id, "move", slot_start="2027-04-15T07:00:00Z")

    [payment] = await remove_account()

    assert (payment.refund_minor, payment.refund_status) == (6400, "pending")


@pytest.mark.parametrize(
    ("state", "expected_refund"), [("confirmed", (6400, "pending")), ("at_lab", (0, "none"))]
)
async def test_removal_refunds_a_past_slot_only_if_no_sample_was_collected(
    member, create_booking, remove_account, state, expected_refund
):
    await create_booking(member, state, slot_start="2027-03-22T07:00:00Z")
    await member.client.post("/account/delete")

    [payment] = await remove_account()

    assert (payment.refund_minor, payment.refund_status) == expected_refund


async def test_only_an_operator_reads_retained_payments(
    database, member, create_booking, create_caller, remove_account
):
    await create_booking(member)
    await member.client.post("/account/delete")
    await remove_account()

    async with database.begin_request((await create_caller()).user_id) as session:
        assert (await session.scalars(select(RetainedPayment))).all() == []


async def test_the_export_has_a_booking_with_its_receipt_and_report(member, create_booking):
    booking_id = await create_booking(member, "report_ready", has_report=True)

    files = await download_export(member)

    [record] = files["booking.json"]
    report = await member.client.get(f"/bookings/{booking_id}/report")
    assert (record["address"], record["amount_minor"]) == ("14 Example Street", 6400)
    assert record["payment_ref"] == files["payment.json"][0]["reference"]
    assert files[record["receipt_url"]].startswith(b"%PDF-")
    assert files[record["report_path"]] == report.content


async def test_the_export_omits_a_report_that_is_not_released(member, create_booking):
    await create_booking(member, "at_lab", has_report=True)

    files = await download_export(member)

    assert [path for path in files if path.startswith("reports/")] == []
