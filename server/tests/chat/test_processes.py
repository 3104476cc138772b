from contextlib import AsyncExitStack, suppress
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from dev.server_process import start_server_process
from tests.fixtures.consultations import get_messages
from tests.fixtures.sockets import ChatClient

QUESTIONS = [f"Question {index}" for index in range(20)]
ANSWERS = [f"Answer {index}" for index in range(10)]
SEQUENCES = list(range(1, 31))


@pytest.fixture
async def servers(database, database_url):
    async with (
        start_server_process(database_url) as first,
        start_server_process(database_url) as second,
    ):
        yield first, second


@pytest.fixture
async def open_server_socket():
    async with AsyncExitStack() as stack:

        async def open_ready_socket(server, caller):
            connection = server.connect_chat(f"Bearer {caller.session_token}")
            chat = ChatClient(await stack.enter_async_context(connection))
            assert await chat.receive_frame() == {"type": "ready"}
            return chat

        yield open_ready_socket


async def send_messages(chat, consultation_id, bodies_by_client_id):
    for client_id, body in bodies_by_client_id.items():
        await chat.send_message(consultation_id, body, clientId=client_id)


async def receive_until_closed(chat):
    messages = []
    with suppress(ConnectionClosed):
        while True:
            messages.append(await chat.receive_message())
    return messages


def list_bodies(messages, sender):
    return [message["body"] for message in messages if message["sender"] == sender]


async def test_killing_a_process_mid_conversation_delivers_every_message_once_and_in_order(
    consultation_id, servers, open_server_socket, member, professional
):
    killed_server, surviving_server = servers
    member_chat = await open_server_socket(killed_server, member)
    professional_chat = await open_server_socket(surviving_server, professional)
    questions = {str(uuid4()): body for body in QUESTIONS}
    await send_messages(member_chat, consultation_id, questions)
    await send_messages(
        professional_chat, consultation_id, {str(uuid4()): body for body in ANSWERS}
    )
    member_messages = [await member_chat.receive_message() for _ in range(4)]

    killed_server.process.kill()
    member_messages += await receive_until_closed(member_chat)
    for message in member_messages:
        questions.pop(message["client_id"], None)
    member_chat = await open_server_socket(surviving_server, member)
    await send_messages(member_chat, consultation_id, questions)
    page = await get_messages(member, consultation_id, after=member_messages[-1]["sequence"])
    member_messages += page["messages"]
    while len(member_messages) < len(SEQUENCES):
        if (message := await member_chat.receive_message()) not in member_messages:
            member_messages.append(message)
    professional_messages = [await professional_chat.receive_message() for _ in SEQUENCES]

    assert [message["sequence"] for message in professional_messages] == SEQUENCES
    assert list_bodies(professional_messages, "member") == QUESTIONS
    assert list_bodies(professional_messages, "professional") == ANSWERS
    assert member_messages == professional_messages
