import pytest

from tests.fixtures.sign_in import get_error


@pytest.fixture
async def tablet(member, create_caller):
    return await create_caller(member.email, device_name="Tablet")


async def list_device_names(caller):
    devices = (await caller.client.get("/account/devices")).json()
    return [(device["device_name"], device["is_current"]) for device in devices]


async def list_notice_names(caller):
    notices = (await caller.client.get("/account/notices")).json()
    return [notice["device_name"] for notice in notices["sign_ins"]]


async def test_the_list_starts_with_the_current_device(member, tablet):
    assert await list_device_names(member) == [("Test phone", True), ("Tablet", False)]


async def test_a_revoked_device_is_told_to_wipe(member, tablet):
    await member.client.delete(f"/account/devices/{tablet.session_id}")

    assert get_error(await tablet.client.get("/account")) == (401, "session_revoked")


async def test_a_revoked_device_leaves_the_list(member, tablet):
    await member.client.delete(f"/account/devices/{tablet.session_id}")

    assert await list_device_names(member) == [("Test phone", True)]


async def test_an_existing_device_is_told_of_a_new_sign_in(member, sign_in):
    await sign_in(member.email)

    assert await list_notice_names(member) == ["New phone"]


async def test_a_new_device_is_not_told_of_earlier_sign_ins(tablet):
    assert await list_notice_names(tablet) == []


async def test_signing_out_does_not_hide_a_sign_in(member, tablet):
    await tablet.client.post("/auth/sign-out")

    assert await list_notice_names(member) == ["Tablet"]


async def test_reading_a_notice_keeps_later_ones(member, tablet, sign_in):
    await sign_in(member.email)

    await member.client.post(f"/account/notices/{tablet.session_id}/read")

    assert await list_notice_names(member) == ["New phone"]


async def test_one_device_cannot_read_a_notice_for_another(member, tablet):
    await tablet.client.post(f"/account/notices/{tablet.session_id}/read")

    assert await list_notice_names(member) == ["Tablet"]


async def test_a_sign_in_sends_no_mail_besides_the_link(member, sign_in, outbox):
    await sign_in(member.email)

    assert [mail.subject for mail in outbox.list_mails()] == ["Sign in to Dayleaf"]


async def test_a_pending_approval_is_listed_without_its_code(sponsored_member, request_approval):
    await request_approval(sponsored_member.email)

    [approval] = (await sponsored_member.client.get("/account/notices")).json()["approvals"]

    assert set(approval) == {"id", "device_name", "platform", "created_at", "expires_at"}
