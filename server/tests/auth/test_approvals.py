import pytest

from dayleaf.auth.sessions import revoke_all_sessions
from tests.fixtures.app import create_client
from tests.fixtures.sign_in import get_error, get_wrong_code, save_recovery_code


@pytest.fixture
async def approval(sponsored_member, request_approval):
    """A pending request, as the new device knows it, plus the id that the member's device sees."""
    approval_reply = (await request_approval(sponsored_member.email)).json()
    notices = (await sponsored_member.client.get("/account/notices")).json()
    return approval_reply | {"path": f"/account/approvals/{notices['approvals'][0]['id']}"}


async def poll_approval(client, approval):
    body = {"approval_token": approval["approval_token"]}
    return await client.post("/auth/approval/poll", json=body)


async def get_outcome(client, approval):
    body = (await poll_approval(client, approval)).json()
    return body["status"], body["sign_in"] is not None


async def post_approval(caller, approval, code=None):
    body = {"code": code or approval["confirmation_code"]}
    return await caller.client.post(f"{approval['path']}/approve", json=body)


async def test_an_unanswered_request_gives_no_session(client, approval):
    assert await get_outcome(client, approval) == ("pending", False)


async def test_an_approved_device_is_signed_in(app, client, sponsored_member, approval):
    await post_approval(sponsored_member, approval)

    token = (await poll_approval(client, approval)).json()["sign_in"]["session_token"]

    response = await create_client(app, token).get("/account")
    assert response.json()["id"] == str(sponsored_member.user_id)


async def test_revoking_a_device_withdraws_the_approval_that_it_granted(
    client, create_caller, sponsored_member, approval
):
    stolen_device = await create_caller(sponsored_member.email)
    await post_approval(stolen_device, approval)

    await sponsored_member.client.delete(f"/account/devices/{stolen_device.session_id}")

    assert get_error(await poll_approval(client, approval)) == (400, "approval_invalid")


async def test_an_approval_gives_one_session(client, sponsored_member, approval):
    await post_approval(sponsored_member, approval)
    await poll_approval(client, approval)

    assert get_error(await poll_approval(client, approval)) == (400, "approval_invalid")


async def test_approving_needs_the_code_that_the_new_device_shows(
    client, sponsored_member, approval
):
    wrong_code = get_wrong_code(approval["confirmation_code"])

    response = await post_approval(sponsored_member, approval, wrong_code)

    assert get_error(response) == (400, "code_invalid")
    assert await get_outcome(client, approval) == ("pending", False)


async def test_a_denied_request_cannot_be_approved(client, sponsored_member, approval):
    await sponsored_member.client.post(f"{approval['path']}/deny")

    assert get_error(await post_approval(sponsored_member, approval)) == (404, "not_found")
    assert await get_outcome(client, approval) == ("denied", False)


async def test_an_approval_token_is_no_session_token(app, approval):
    response = await create_client(app, approval["approval_token"]).get("/account")

    assert get_error(response) == (401, "unauthenticated")


async def test_signing_every_device_out_cancels_an_approved_request(
    client, database, sponsored_member, approval
):
    await post_approval(sponsored_member, approval)
    async with database.begin_maintenance() as session:
        await revoke_all_sessions(session, sponsored_member.user_id)

    assert get_error(await poll_approval(client, approval)) == (400, "approval_invalid")


async def test_an_unprotected_account_needs_no_approval(member, request_approval):
    assert get_error(await request_approval(member.email)) == (409, "approval_not_required")


async def test_with_a_recovery_code_a_request_expires_after_an_hour(
    client, member, request_approval, advance_clock
):
    await save_recovery_code(member)
    approval = (await request_approval(member.email)).json()
    advance_clock(hours=1)

    assert approval["automatic_approval_at"] is None
    assert get_error(await poll_approval(client, approval)) == (400, "approval_invalid")


@pytest.mark.parametrize(("days", "expected"), [(6, ("pending", False)), (7, ("approved", True))])
async def test_a_member_who_lost_the_device_before_choosing_signs_in_after_seven_days(
    client, approval, advance_clock, days, expected
):
    advance_clock(days=days)

    assert await get_outcome(client, approval) == expected


async def test_a_device_in_use_cancels_the_wait(client, sponsored_member, approval, advance_clock):
    advance_clock(days=1)
    await sponsored_member.client.post("/auth/renew")
    advance_clock(days=7)

    assert await get_outcome(client, approval) == ("pending", False)


async def test_saving_a_recovery_code_cancels_the_wait(
    client, sponsored_member, approval, advance_clock
):
    await save_recovery_code(sponsored_member)
    advance_clock(days=7)

    assert await get_outcome(client, approval) == ("pending", False)


async def test_a_denial_cancels_the_wait(client, sponsored_member, approval, advance_clock):
    await sponsored_member.client.post(f"{approval['path']}/deny")
    advance_clock(days=7)

    assert await get_outcome(client, approval) == ("denied", False)
