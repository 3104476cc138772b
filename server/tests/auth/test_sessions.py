from tests.fixtures.app import create_client
from tests.fixtures.sign_in import create_device, get_error


async def test_the_token_from_sign_in_authenticates_requests(app, sign_in):
    body = (await sign_in("name@example.com")).json()

    response = await create_client(app, body["session_token"]).get("/account")

    assert response.json() == body["account"]


async def test_a_renewed_session_outlives_the_first_token(app, member, advance_clock):
    advance_clock(days=89)
    token = (await member.client.post("/auth/renew")).json()["session_token"]
    advance_clock(days=89)

    assert (await create_client(app, token).get("/account")).status_code == 200


async def test_a_lost_renewal_reply_leaves_the_old_token_valid(member):
    await member.client.post("/auth/renew")

    assert (await member.client.get("/account")).status_code == 200


async def test_an_expired_token_cannot_be_renewed(member, advance_clock):
    advance_clock(days=90)

    assert get_error(await member.client.post("/auth/renew")) == (401, "session_expired")


async def test_sign_out_revokes_only_this_device(member, create_caller):
    other_device = await create_caller(member.email)

    await member.client.post("/auth/sign-out")

    assert get_error(await member.client.get("/account")) == (401, "session_revoked")
    assert (await other_device.client.get("/account")).status_code == 200


async def test_an_expired_session_can_be_signed_out(member, advance_clock):
    advance_clock(days=90)

    await member.client.post("/auth/sign-out")

    assert get_error(await member.client.get("/account")) == (401, "session_revoked")


async def test_signing_in_again_replaces_the_devices_session_without_a_wipe(member, sign_in):
    await sign_in(member.email, device=create_device(device_id=member.device_id))

    assert get_error(await member.client.get("/account")) == (401, "unauthenticated")
