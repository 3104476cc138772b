import asyncio
from datetime import timedelta

from dayleaf.accounts.models import Role
from dayleaf.auth.tokens import decode_token
from tests.fixtures.consultations import revoke_professional
from tests.fixtures.sockets import TIMEOUT_SECONDS


async def test_a_handshake_without_a_token_is_closed(socket_url, connect_socket):
    chat = await connect_socket(socket_url)

    assert await chat.receive_closure() == ("unauthenticated", 4401)


async def test_a_token_in_the_url_is_ignored(socket_url, connect_socket, member):
    chat = await connect_socket(f"{socket_url}?token={member.session_token}")

    assert await chat.receive_closure() == ("unauthenticated", 4401)


async def test_a_token_in_a_subprotocol_is_ignored(socket_url, connect_socket, member):
    chat = await connect_socket(socket_url, subprotocols=["bearer", member.session_token])

    assert await chat.receive_closure() == ("unauthenticated", 4401)


async def test_a_lab_operator_is_refused(socket_url, connect_socket, create_caller):
    operator = await create_caller(role=Role.LAB_OPERATOR)

    chat = await connect_socket(socket_url, operator.session_token)

    assert await chat.receive_closure() == ("forbidden", 4403)


async def test_a_revoked_session_cannot_connect(socket_url, connect_socket, member):
    await member.client.post("/auth/sign-out")

    chat = await connect_socket(socket_url, member.session_token)

    assert await chat.receive_closure() == ("session_revoked", 4401)


async def test_revoking_a_session_closes_its_socket(open_socket, member, second_device):
    chat = await open_socket(second_device)

    await member.client.delete(f"/account/devices/{second_device.session_id}")

    assert await chat.receive_closure() == ("session_revoked", 4401)


async def test_revoking_a_session_keeps_the_socket_of_another_device(
    consultation_id, open_socket, member, second_device
):
    chat = await open_socket(member)

    await member.client.delete(f"/account/devices/{second_device.session_id}")
    await chat.send_message(consultation_id)

    assert (await chat.receive_message())["sequence"] == 1


async def test_revoking_a_professional_closes_their_socket(open_socket, database, professional):
    chat = await open_socket(professional)

    await revoke_professional(database, professional)

    assert await chat.receive_closure() == ("session_revoked", 4401)


async def test_an_idle_socket_closes_when_its_token_expires(
    socket_url, connect_socket, member, settings, time_machine
):
    expires_at = decode_token(settings, "session", member.session_token).expires_at
    time_machine.move_to(expires_at - timedelta(milliseconds=1), tick=False)

    chat = await connect_socket(socket_url, member.session_token)
    await asyncio.wait_for(chat.connection.wait_closed(), TIMEOUT_SECONDS)

    assert (chat.connection.close_code, chat.connection.close_reason) == (4401, "session_expired")


async def test_the_21st_socket_of_an_account_is_refused(
    socket_url, connect_socket, open_socket, member
):
    for _ in range(20):
        await open_socket(member)

    chat = await connect_socket(socket_url, member.session_token)

    assert await chat.receive_closure() == ("rate_limited", 4429)
