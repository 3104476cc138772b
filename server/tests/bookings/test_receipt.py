from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.fixtures.labs import CONTACT, get_booking
from tests.fixtures.sign_in import get_error

pytestmark = pytest.mark.usefixtures("lab")


async def read_receipt(caller, booking_id):
    response = await caller.client.get(f"/bookings/{booking_id}/receipt")
    return " ".join(PdfReader(BytesIO(response.content)).pages[0].extract_text().split())


async def test_the_receipt_has_the_reference_the_tests_and_the_total(member, create_booking):
    booking = await get_booking(member, await create_booking(member))

    text = await read_receipt(member, booking["id"])

    assert booking["payment"]["reference"] in text
    assert "Full blood count $25.00 Vitamin D $39.00 Total paid $64.00" in text


async def test_the_receipt_shows_a_refund(member, create_booking):
    assert "Refunded $64.00" in await read_receipt(member, await create_booking(member, "refunded"))


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        ("Člen Участник Μέλος Viên", "Člen Участник Μέλος Viên"),
        ("会员", "HuiYuan"),
        ("عضو", "`dw"),
        ("सदस्य", "sdsy"),
        ("<b>Member & \x00", "<b>Member &"),
        ("Member \N{SEEDLING}", "Member :seedling:"),
        ("W" * 80, "W" * 10),
    ],
)
async def test_a_name_in_any_script_is_drawn_or_transliterated(
    member, create_booking, name, expected_text
):
    booking_id = await create_booking(member, contact=CONTACT | {"name": name})

    assert f"Name {expected_text}" in await read_receipt(member, booking_id)


async def test_a_name_whose_transliteration_is_very_long_still_renders(member, create_booking):
    name = "\N{SMILING FACE WITH OPEN MOUTH AND TIGHTLY-CLOSED EYES}\U0001f92f\ufdfa\U0001f9d1" * 20
    booking_id = await create_booking(member, contact=CONTACT | {"name": name})

    assert "Total paid" in await read_receipt(member, booking_id)


async def test_an_unpaid_booking_has_no_receipt(member, create_booking):
    booking_id = await create_booking(member, "payment_failed")

    response = await member.client.get(f"/bookings/{booking_id}/receipt")

    assert get_error(response) == (409, "booking_unpaid")
