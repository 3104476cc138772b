"""The account flows that the owner has in progress."""

from tests.fixtures.sign_in import JOIN_CODE, create_device, save_recovery_code


async def start_account_flows(owner, outbox):
    """Join the employer, start each flow, and return the values that route_cases.py names."""

    async def request_link_token():
        await owner.client.post("/auth/link", json={"email": owner.email})
        return outbox.list_mails(owner.email)[0].token

    await owner.client.post("/profile/join", json={"code": JOIN_CODE})
    recovery_code = await save_recovery_code(owner)
    change = {"new_email": "pending@example.com", "is_personal": True}
    await owner.client.post("/account/email-change", json=change)
    proof = {"token": await request_link_token(), "device": create_device()}
    approval = (await owner.client.post("/auth/approval", json=proof)).json()
    notices = (await owner.client.get("/account/notices")).json()
    return {
        "user_id": str(owner.user_id),
        "email": owner.email,
        "session_id": str(owner.session_id),
        "recovery_code": recovery_code,
        "email_change_code": outbox.list_mails(change["new_email"])[0].code,
        "approval_id": notices["approvals"][0]["id"],
        "notice_id": notices["updates"][0]["id"],
        "approval_token": approval["approval_token"],
        "confirmation_code": approval["confirmation_code"],
        "link_token": await request_link_token(),
    }
