"""`consultation_id` precedes `open_socket`, so that its event is not among the frames."""

import asyncio
from uuid import uuid4

import pytest

from tests.fixtures.consultations import (
    delete_summary,
    get_messages,
    post_close,
    post_message,
    post_read,
    post_summary,
    start_thread,
)

CLIENT_ID = "0b9f6d52-3c1e-4a7b-8d20-6f5e4c3b2a19"


async def test_a_reply_reaches_the_member_without_a_request(
    consultation_id, open_socket, member, professional
):
    member_chat, professional_chat = await open_socket(member), await open_socket(professional)

    await professional_chat.send_message(consultation_id, "How did you sleep?")

    frame = await member_chat.receive_frame()
    assert (frame["type"], frame["consultationId"]) == ("message", consultation_id)
    assert (frame["message"]["sender"], frame["message"]["body"]) == (
        "professional",
        "How did you sleep?",
    )


async def test_the_sender_receives_the_stored_message(consultation_id, open_socket, member):
    chat = await open_socket(member)

    await chat.send_message(consultation_id, clientId=CLIENT_ID)

    message = await chat.receive_message()
    assert message["client_id"] == CLIENT_ID
    assert (await get_messages(member, consultation_id))["messages"] == [message]


async def test_a_message_reaches_the_senders_other_device(
    consultation_id, open_socket, member, second_device
):
    chat = await open_socket(second_device)

    await post_message(member, consultation_id, "From the other phone")

    assert (await chat.receive_message())["body"] == "From the other phone"


async def test_a_resent_frame_is_acknowledged_and_not_broadcast(
    consultation_id, open_socket, member, professional
):
    member_chat, professional_chat = await open_socket(member), await open_socket(professional)

    for client_id in (CLIENT_ID, CLIENT_ID, str(uuid4())):
        await member_chat.send_message(consultation_id, clientId=client_id)

    assert [(await member_chat.receive_message())["sequence"] for _ in range(3)] == [1, 1, 2]
    assert [(await professional_chat.receive_message())["sequence"] for _ in range(2)] == [1, 2]


async def test_concurrent_messages_arrive_in_sequence(
    consultation_id, open_socket, member, professional
):
    chat = await open_socket(member)

    await asyncio.gather(
        *(post_message(sender, consultation_id) for sender in [member, professional] * 4)
    )

    assert [(await chat.receive_message())["sequence"] for _ in range(8)] == list(range(1, 9))


async def test_a_withdrawal_replaces_the_summary_live(
    consultation_id, open_socket, member, professional
):
    chat = await open_socket(professional)
    await post_summary(member, consultation_id)
    message_id = (await chat.receive_message())["id"]

    await delete_summary(member, consultation_id, message_id)

    message = await chat.receive_message()
    assert (message["id"], message["kind"], message["summary"]) == (
        message_id,
        "withdrawn_summary",
        None,
    )


async def test_the_professional_is_told_of_a_new_thread(open_socket, member, professional):
    chat = await open_socket(professional)

    consultation_id = await start_thread(member, professional)

    assert await chat.receive_frame() == {"type": "consultation", "consultationId": consultation_id}


async def test_the_member_is_told_of_a_closure(consultation_id, open_socket, member, professional):
    chat = await open_socket(member)

    await post_close(professional, consultation_id)

    assert await chat.receive_frame() == {"type": "consultation", "consultationId": consultation_id}


async def test_reading_is_announced_to_the_readers_devices_only(
    consultation_id, open_socket, member, second_device, professional
):
    device_chat = await open_socket(second_device)
    professional_chat = await open_socket(professional)
    await post_message(professional, consultation_id)
    await asyncio.gather(device_chat.receive_message(), professional_chat.receive_message())

    await post_read(member, consultation_id, 1)
    await post_message(member, consultation_id)

    assert (await device_chat.receive_frame())["type"] == "consultation"
    assert (await professional_chat.receive_frame())["type"] == "message"


async def test_a_message_to_a_closed_thread_is_refused_by_client_id(
    consultation_id, open_socket, member, professional
):
    chat = await open_socket(member)
    await post_close(professional, consultation_id)
    await chat.receive_frame()

    await chat.send_message(consultation_id, clientId=CLIENT_ID)

    frame = await chat.receive_frame()
    assert (frame["code"], frame["clientId"]) == ("consultation_closed", CLIENT_ID)


async def test_an_overlong_body_is_refused_by_client_id(consultation_id, open_socket, member):
    chat = await open_socket(member)

    await chat.send_message(consultation_id, "a" * 4001, clientId=CLIENT_ID)

    frame = await chat.receive_frame()
    assert (frame["code"], frame["clientId"]) == ("invalid_request", CLIENT_ID)


@pytest.mark.parametrize("data", ["", "{", '{"type": "typing"}', '"\\ud800"', b"\xff"])
async def test_an_invalid_frame_leaves_the_socket_open(open_socket, member, data):
    chat = await open_socket(member)

    await chat.connection.send(data)
    await chat.send_frame(type="ping")

    assert (await chat.receive_frame())["code"] == "invalid_request"
    assert await chat.receive_frame() == {"type": "pong"}


async def test_a_frame_over_64_kib_closes_the_socket(open_socket, member):
    chat = await open_socket(member)

    await chat.connection.send(" " * (64 * 1024 + 1))

    assert await chat.receive_closure() == ("request_too_large", 4413)
