from io import BytesIO
from urllib.parse import quote

import pytest
from pypdf import PdfWriter
from sqlalchemy import select

from dayleaf.encryption.models import MemberKey
from tests.example_rows import MARKER
from tests.fixtures.labs import CONTACT, post_console_action
from tests.fixtures.sign_in import get_error
from tests.privacy.tables import dump_database

pytestmark = pytest.mark.usefixtures("lab")

MAX_BYTES = 20 * 1024 * 1024


def create_pdf(title="Report", page_count=1, password=None, padding_bytes=0):
    writer = PdfWriter()
    writer.add_metadata({"/Title": title})
    for _ in range(page_count):
        writer.add_blank_page(100, 100)
    if padding_bytes:
        writer.add_attachment("padding", b"0" * padding_bytes)
    if password is not None:
        writer.encrypt(password, owner_password="owner")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


PDF = create_pdf()


async def upload_report(operator, booking_id, content=PDF, name="Member"):
    headers = {"Content-Type": "application/pdf", "X-Confirmed-Name": quote(name)}
    path = f"/lab-console/bookings/{booking_id}/report"
    return await operator.client.put(path, content=content, headers=headers)


async def get_report(member, booking_id):
    return await member.client.get(f"/bookings/{booking_id}/report")


async def get_console_report(operator, booking_id):
    return await operator.client.get(f"/lab-console/bookings/{booking_id}/report")


@pytest.mark.parametrize("step", [1, -1], ids=["upload_first", "stage_first"])
async def test_the_member_is_told_when_both_the_stage_and_the_upload_are_done(
    member, operator, create_booking, read_pushes, step
):
    booking_id = await create_booking(member, "at_lab")
    first_action, second_action = [
        upload_report(operator, booking_id),
        post_console_action(operator, booking_id, "advance", status="report_ready"),
    ][::step]

    await first_action
    assert get_error(await get_report(member, booking_id)) == (409, "report_not_ready")
    await second_action

    assert (await get_report(member, booking_id)).content == PDF
    assert [payload.text for _, payload in await read_pushes()] == ["Your report is ready."]


async def test_a_second_upload_replaces_the_report(member, operator, create_booking):
    booking_id = await create_booking(member, "report_ready", has_report=True)

    await upload_report(operator, booking_id)

    assert (await get_report(member, booking_id)).content == PDF


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<html>",
        b"%PDF-1.7 text",
        PDF[: len(PDF) // 2],
        create_pdf(page_count=0),
        create_pdf(password="user"),
    ],
    ids=["empty", "html", "header_only", "truncated", "no_pages", "password"],
)
async def test_an_unreadable_file_keeps_the_previous_report(
    member, operator, create_booking, content
):
    booking_id = await create_booking(member, "report_ready")
    await upload_report(operator, booking_id)

    response = await upload_report(operator, booking_id, content)

    assert get_error(response) == (422, "report_invalid")
    assert (await get_report(member, booking_id)).content == PDF


async def test_a_pdf_that_only_restricts_editing_is_accepted(member, operator, create_booking):
    response = await upload_report(
        operator, await create_booking(member, "at_lab"), create_pdf(password="")
    )

    assert response.status_code == 200


async def test_a_report_of_20_mib_is_stored_and_one_more_byte_is_refused(
    member, operator, create_booking
):
    booking_id = await create_booking(member, "report_ready")
    content = create_pdf(padding_bytes=MAX_BYTES - 2000).ljust(MAX_BYTES, b"\n")

    await upload_report(operator, booking_id, content)
    response = await upload_report(operator, booking_id, content + b"\n")

    assert get_error(response) == (413, "request_too_large")
    assert len((await get_report(member, booking_id)).content) == MAX_BYTES


@pytest.mark.parametrize(("name", "expected_status"), [(" ČLEN  会员", 200), ("Member", 422)])
async def test_the_confirmed_name_must_match_apart_from_case_and_spacing(
    member, operator, create_booking, name, expected_status
):
    booking_id = await create_booking(member, "at_lab", contact=CONTACT | {"name": "Člen 会员"})

    assert (await upload_report(operator, booking_id, name=name)).status_code == expected_status


@pytest.mark.parametrize(("name", "expected_status"), [("LAST, First", 200), ("Last First", 422)])
async def test_the_surname_comes_first_only_before_a_comma(
    member, operator, create_booking, name, expected_status
):
    booking_id = await create_booking(member, "at_lab", contact=CONTACT | {"name": "First Last"})

    assert (await upload_report(operator, booking_id, name=name)).status_code == expected_status


async def test_a_typed_apostrophe_matches_a_typographic_one(member, operator, create_booking):
    name = "Member O\N{RIGHT SINGLE QUOTATION MARK}Name"
    booking_id = await create_booking(member, "at_lab", contact=CONTACT | {"name": name})

    assert (await upload_report(operator, booking_id, name="Member O'Name")).status_code == 200


async def test_no_report_precedes_the_collection(member, operator, create_booking):
    response = await upload_report(operator, await create_booking(member))

    assert get_error(response) == (409, "sample_not_collected")


async def test_a_report_is_stored_encrypted(database, member, operator, create_booking):
    content = PDF + b"%" + MARKER.encode()

    response = await upload_report(operator, await create_booking(member, "at_lab"), content)

    assert response.status_code == 200
    assert MARKER.encode().hex() not in await dump_database(database)


async def test_an_upload_is_in_the_members_access_history(member, operator, create_booking):
    await upload_report(operator, await create_booking(member, "at_lab"))

    [record] = (await member.client.get("/access-records")).json()["records"]

    assert (record["action"], record["resource"]) == ("changed", "report")


async def test_the_operator_opens_an_uploaded_report_before_its_release(
    member, operator, create_booking
):
    booking_id = await create_booking(member, "at_lab")
    await upload_report(operator, booking_id)

    assert (await get_console_report(operator, booking_id)).content == PDF


async def test_the_operator_cannot_open_a_report_before_its_upload(
    member, operator, create_booking
):
    response = await get_console_report(operator, await create_booking(member, "report_ready"))

    assert get_error(response) == (409, "report_not_ready")


async def test_opening_a_report_is_in_the_members_access_history(member, operator, create_booking):
    await get_console_report(
        operator, await create_booking(member, "report_ready", has_report=True)
    )

    [record] = (await member.client.get("/access-records")).json()["records"]

    assert (record["action"], record["resource"]) == ("opened", "report")


async def test_an_operator_reads_only_the_keys_of_members_with_a_booking(
    database, member, operator, create_booking, create_caller
):
    await create_booking(member)
    await (await create_caller()).client.get("/export")

    async with database.begin_request(operator.user_id) as session:
        assert list(await session.scalars(select(MemberKey.user_id))) == [member.user_id]
