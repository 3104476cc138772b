from urllib.parse import urlsplit

import pytest

from dev.labs import checkout as checkout_page
from dev.sample_data.bookings import load_sample_bookings
from dev.serve import create_dev_app
from tests.fixtures.app import create_client
from tests.fixtures.labs import SLOT, get_booking, post_checkout


@pytest.fixture
async def dev_client(settings):
    app = create_dev_app(settings, "http://127.0.0.1:8081")
    yield create_client(app)
    await app.state.database.close()


@pytest.mark.parametrize(
    ("choice", "expected_status"),
    [("success", "succeeded"), ("failure", "failed"), ("delay", "succeeded")],
)
async def test_each_choice_of_the_checkout_page_settles_and_returns_to_the_app(
    lab, dev_client, member, create_booking, monkeypatch, choice, expected_status
):
    monkeypatch.setattr(checkout_page, "DELAY_SECONDS", 0)
    booking_id = await create_booking(member, "pending_payment")
    url = (await post_checkout(member, booking_id)).json()["checkout_url"]
    assert "Pay $64.00" in (await dev_client.get(url)).text

    response = await dev_client.post(f"/dev/checkout/{choice}?{urlsplit(url).query}")

    assert response.headers["Location"] == "dayleaf://payment"
    assert (await get_booking(member, booking_id))["payment"]["status"] == expected_status


async def test_a_booking_can_be_arranged_in_a_state_and_slot(lab, dev_client, member):
    body = {"email": member.email, "state": "in_transit", "slot_start": SLOT}

    booking_id = (await dev_client.post("/dev/bookings", json=body)).json()["id"]

    booking = await get_booking(member, booking_id)
    assert (booking["status"], booking["slot_start"]) == ("in_transit", SLOT)


async def test_a_second_load_replaces_the_sample_bookings(app, database, member):
    for _ in range(2):
        await load_sample_bookings(database, app.state.master_cipher, member.user_id)

    bookings = (await member.client.get("/bookings")).json()["bookings"]

    assert [booking["status"] for booking in bookings] == ["at_lab", "confirmed"]
