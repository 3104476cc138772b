import pytest

from tests.fixtures.sign_in import (
    create_device,
    get_account,
    get_error,
    get_wrong_code,
    save_recovery_code,
)

NEW_EMAIL = "new@example.com"


@pytest.fixture
def request_change(outbox):
    """Request a change from a signed-in device and return the mailed code."""

    async def request_code(caller, new_email=NEW_EMAIL, is_personal=True):
        body = {"new_email": new_email, "is_personal": is_personal}
        (await caller.client.post("/account/email-change", json=body)).raise_for_status()
        return outbox.list_mails(new_email)[0].code

    return request_code


async def confirm_change(caller, code):
    return await caller.client.post("/account/email-change/confirm", json={"code": code})


async def request_recovery(client, email, recovery_code):
    body = {"email": email, "recovery_code": recovery_code}
    return await client.post(
        "/auth/recovery", json=body | {"new_email": NEW_EMAIL, "is_personal": True}
    )


async def confirm_recovery(client, email, recovery_code, code):
    body = {"email": email, "recovery_code": recovery_code, "code": code}
    return await client.post("/auth/recovery/confirm", json=body | {"device": create_device()})


async def test_the_address_is_unchanged_until_confirmed(member, request_change):
    await request_change(member)

    assert (await get_account(member))["email"] == member.email


async def test_the_account_moves_from_the_old_address_to_the_new(member, request_change, sign_in):
    await confirm_change(member, await request_change(member))

    assert (await sign_in(NEW_EMAIL)).json()["account"]["id"] == str(member.user_id)
    assert (await sign_in(member.email)).json()["account"]["id"] != str(member.user_id)


async def test_the_old_mailbox_is_told_nothing(member, request_change, outbox):
    await confirm_change(member, await request_change(member))

    assert [mail.to for mail in outbox.list_mails()] == [NEW_EMAIL]
    assert member.email not in outbox.list_mails()[0].html


@pytest.mark.parametrize(("is_personal", "expected"), [(True, "off"), (False, "choice_required")])
async def test_protection_follows_the_kind_of_the_new_mailbox(
    sponsored_member, request_change, is_personal, expected
):
    code = await request_change(sponsored_member, is_personal=is_personal)

    assert (await confirm_change(sponsored_member, code)).json()["protection"] == expected


async def test_a_change_cancels_approvals_requested_from_the_old_mailbox(
    client, sponsored_member, request_approval, request_change
):
    approval = (await request_approval(sponsored_member.email)).json()
    code = await request_change(sponsored_member, is_personal=False)
    await confirm_change(sponsored_member, code)

    response = await client.post("/auth/approval/poll", json=approval)

    assert get_error(response) == (400, "approval_invalid")


async def test_a_taken_address_is_revealed_only_after_proving_it(
    member, create_caller, request_change
):
    await create_caller(NEW_EMAIL)
    code = await request_change(member)

    assert get_error(await confirm_change(member, code)) == (409, "email_taken")
    assert (await get_account(member))["email"] == member.email


async def test_the_current_address_is_refused(member):
    body = {"new_email": member.email, "is_personal": True}

    response = await member.client.post("/account/email-change", json=body)

    assert get_error(response) == (422, "email_unchanged")


async def test_a_new_request_replaces_the_pending_one(member, request_change):
    await request_change(member, "typo@example.com")

    response = await confirm_change(member, await request_change(member))

    assert response.json()["email"] == NEW_EMAIL


async def test_the_code_stops_working_after_five_wrong_attempts(member, request_change):
    code = await request_change(member)
    for _ in range(5):
        await confirm_change(member, get_wrong_code(code))

    assert get_error(await confirm_change(member, code)) == (400, "code_invalid")


async def test_the_code_expires_after_15_minutes(member, request_change, advance_clock):
    code = await request_change(member)
    advance_clock(minutes=15)

    assert get_error(await confirm_change(member, code)) == (400, "code_invalid")


async def test_the_recovery_code_moves_an_account_whose_mailbox_is_gone(client, member, outbox):
    recovery_code = await save_recovery_code(member)
    await request_recovery(client, member.email, recovery_code)
    [mail] = outbox.list_mails()

    response = await confirm_recovery(client, member.email, recovery_code, mail.code)

    account = response.json()["account"]
    assert (mail.to, account["email"], account["id"]) == (NEW_EMAIL, NEW_EMAIL, str(member.user_id))


async def test_recovery_answers_an_unknown_address_like_a_wrong_code(client, member, outbox):
    await save_recovery_code(member)

    wrong_code = await request_recovery(client, member.email, "WRONG")
    unknown_address = await request_recovery(client, "unknown@example.com", "WRONG")

    assert get_error(wrong_code) == (400, "recovery_code_invalid")
    assert unknown_address.json() == wrong_code.json()
    assert outbox.list_mails() == []


async def test_the_new_mailbox_alone_cannot_finish_a_recovery(client, member, outbox):
    await request_recovery(client, member.email, await save_recovery_code(member))

    response = await confirm_recovery(client, member.email, "WRONG", outbox.list_mails()[0].code)

    assert get_error(response) == (400, "recovery_code_invalid")


async def test_a_failed_recovery_does_not_count_towards_the_mail_limit(client, request_mail):
    for _ in range(10):
        await request_recovery(client, "unknown@example.com", "WRONG")

    assert (await request_mail(NEW_EMAIL)).to == NEW_EMAIL
