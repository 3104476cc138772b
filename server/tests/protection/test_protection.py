import re

import pytest
from sqlalchemy import text

from tests.fixtures.app import create_client
from tests.fixtures.sign_in import (
    JOIN_CODE,
    create_device,
    get_account,
    get_error,
    post_verify,
    save_recovery_code,
)

APPROVAL_REQUIRED = (403, "approval_required")
RECOVERY_CODE_INVALID = (400, "recovery_code_invalid")


async def check_code(caller, recovery_code):
    body = {"recovery_code": recovery_code}
    return await caller.client.post("/account/recovery-code/check", json=body)


async def test_joining_protects_the_account_before_the_member_chooses(sponsored_member, sign_in):
    assert (await get_account(sponsored_member))["protection"] == "choice_required"
    assert get_error(await sign_in(sponsored_member.email)) == APPROVAL_REQUIRED


async def test_the_mailed_code_alone_is_not_enough_either(client, sponsored_member, request_mail):
    mail = await request_mail(sponsored_member.email)

    assert get_error(await post_verify(client, email=mail.to, code=mail.code)) == APPROVAL_REQUIRED


async def test_leaving_the_employer_keeps_the_protection(sponsored_member, sign_in):
    await sponsored_member.client.post("/profile/leave")

    assert get_error(await sign_in(sponsored_member.email)) == APPROVAL_REQUIRED


async def test_confirming_a_personal_address_turns_protection_off(sponsored_member, sign_in):
    await save_recovery_code(sponsored_member)

    response = await sponsored_member.client.post("/account/personal-email")

    assert response.json()["protection"] == "off"
    assert (await sign_in(sponsored_member.email)).status_code == 200


async def test_a_confirmed_personal_address_is_not_asked_about_again(member, employer):
    await member.client.post("/account/personal-email")

    response = await member.client.post("/profile/join", json={"code": JOIN_CODE})

    assert response.json()["protection"] == "off"


async def test_a_self_enrolled_member_can_turn_protection_on(member, sign_in):
    await save_recovery_code(member)

    assert (await get_account(member))["protection"] == "on"
    assert get_error(await sign_in(member.email)) == APPROVAL_REQUIRED


async def test_the_link_and_a_loosely_typed_recovery_code_sign_in(member, sign_in):
    recovery_code = await save_recovery_code(member)

    response = await sign_in(member.email, recovery_code=recovery_code.lower().replace("-", " "))

    assert re.fullmatch(r"\w{5}(-\w{5}){3}", recovery_code)
    assert response.json()["account"]["id"] == str(member.user_id)


async def test_the_link_survives_a_missing_and_a_wrong_recovery_code(client, member, request_mail):
    recovery_code = await save_recovery_code(member)
    token = (await request_mail(member.email)).token

    missing_code_response = await post_verify(client, token=token)
    wrong_code_response = await post_verify(client, token=token, recovery_code="WRONG")
    correct_code_response = await post_verify(client, token=token, recovery_code=recovery_code)

    assert get_error(missing_code_response) == APPROVAL_REQUIRED
    assert get_error(wrong_code_response) == RECOVERY_CODE_INVALID
    assert correct_code_response.status_code == 200


@pytest.mark.parametrize("recovery_code", ["-", "WRONG"])
async def test_no_recovery_code_matches_before_one_is_saved(
    sponsored_member, sign_in, recovery_code
):
    response = await sign_in(sponsored_member.email, recovery_code=recovery_code)

    assert get_error(response) == RECOVERY_CODE_INVALID


async def test_an_unconfirmed_code_does_not_turn_protection_on(member):
    await member.client.post("/account/recovery-code")

    assert (await get_account(member))["protection"] == "off"


async def test_an_unconfirmed_code_does_not_replace_the_saved_one(member):
    saved_code = await save_recovery_code(member)

    code_reply = (await member.client.post("/account/recovery-code")).json()

    assert (await check_code(member, saved_code)).status_code == 204
    assert get_error(await check_code(member, code_reply["recovery_code"])) == RECOVERY_CODE_INVALID


async def test_a_confirmed_code_replaces_the_previous_one(member):
    old_code = await save_recovery_code(member)

    new_code = await save_recovery_code(member)

    assert (await check_code(member, new_code)).status_code == 204
    assert get_error(await check_code(member, old_code)) == RECOVERY_CODE_INVALID


async def test_the_previous_code_does_not_confirm_a_new_one(member):
    body = {"recovery_code": await save_recovery_code(member)}
    await member.client.post("/account/recovery-code")

    response = await member.client.post("/account/recovery-code/confirm", json=body)

    assert get_error(response) == (400, "recovery_code_invalid")


async def test_a_retried_confirmation_succeeds(member):
    body = {"recovery_code": await save_recovery_code(member)}

    response = await member.client.post("/account/recovery-code/confirm", json=body)

    assert response.json()["protection"] == "on"


async def test_the_recovery_code_is_stored_only_as_a_hash(database, member):
    recovery_code = await save_recovery_code(member)

    async with database.begin_maintenance() as session:
        row_text = await session.scalar(text("SELECT CAST(accounts AS text) FROM accounts"))

    assert recovery_code.replace("-", "") not in row_text.replace("-", "")


async def test_wrong_checks_are_rate_limited(member):
    recovery_code = await save_recovery_code(member)
    for _ in range(10):
        await check_code(member, "WRONG")

    assert get_error(await check_code(member, recovery_code)) == (429, "rate_limited")


async def test_wrong_codes_block_the_guessing_client_but_not_the_member(
    app, client, member, request_mail
):
    recovery_code = await save_recovery_code(member)
    token = (await request_mail(member.email)).token
    guessing_client = create_client(app, client_ip="192.0.2.1")
    for _ in range(10):
        await post_verify(guessing_client, token=token, recovery_code="WRONG")

    blocked_response = await post_verify(guessing_client, token=token, recovery_code=recovery_code)

    assert get_error(blocked_response) == (429, "rate_limited")
    assert (await post_verify(client, token=token, recovery_code=recovery_code)).status_code == 200


async def sign_in_again(caller, request_mail, client):
    token = (await request_mail(caller.email)).token
    return await post_verify(client, token=token, device=create_device(device_id=caller.device_id))


async def test_a_device_with_an_expired_session_needs_only_the_link(
    member, request_mail, advance_clock
):
    await save_recovery_code(member)
    advance_clock(days=200)

    assert (await sign_in_again(member, request_mail, member.client)).status_code == 200


async def test_a_revoked_session_is_no_second_factor(sponsored_member, request_mail):
    await sponsored_member.client.post("/auth/sign-out")

    response = await sign_in_again(sponsored_member, request_mail, sponsored_member.client)

    assert get_error(response) == APPROVAL_REQUIRED


async def test_a_known_device_id_with_another_accounts_session_is_no_second_factor(
    sponsored_member, create_caller, request_mail
):
    other_member = await create_caller(device_id=sponsored_member.device_id)

    response = await sign_in_again(sponsored_member, request_mail, other_member.client)

    assert get_error(response) == APPROVAL_REQUIRED
