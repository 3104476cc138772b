import asyncio
import json
from uuid import uuid4

import asyncpg
import pytest
from sqlalchemy import text

from dayleaf.chat.events import CHANNEL, ReadyEvent, SessionEvent
from dayleaf.chat.hub import APPLICATION_NAME, enqueue_event
from tests.fixtures.consultations import get_messages, post_message
from tests.fixtures.sockets import TIMEOUT_SECONDS, serve_app

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name"
)


@pytest.fixture
async def notifications(database_url):
    queue = asyncio.Queue()
    connection = await asyncpg.connect(database_url)
    await connection.add_listener(CHANNEL, lambda *arguments: queue.put_nowait(arguments[-1]))
    yield queue
    await connection.close()


async def drop_listener(database):
    async with database.begin_maintenance() as session:
        terminated = await session.scalars(TERMINATE_LISTENER, {"name": APPLICATION_NAME})
        assert any(terminated)


async def test_a_notification_holds_ids_only(consultation_id, notifications, member, professional):
    await post_message(member, consultation_id)

    payload = await asyncio.wait_for(notifications.get(), TIMEOUT_SECONDS)

    assert json.loads(payload) == {
        "kind": "message",
        "user_ids": [str(member.user_id), str(professional.user_id)],
        "consultation_id": consultation_id,
        "sequence": 1,
    }


async def test_idle_sockets_hold_no_database_connection(app, open_socket, member, professional):
    await open_socket(member)
    await open_socket(professional)

    assert app.state.database.engine.pool.checkedout() == 0


async def test_delivery_resumes_after_the_listener_reconnects(
    consultation_id, open_socket, database, member, professional
):
    chat = await open_socket(member)

    await drop_listener(database)
    assert await chat.receive_frame() == {"type": "ready"}
    await post_message(professional, consultation_id, "After the outage")

    assert (await chat.receive_message())["body"] == "After the outage"


@pytest.fixture
async def chat_in_outage(app, consultation_id, member, connect_socket):
    """The member's socket, on a server whose listener has stopped since `ready`."""
    async with serve_app(app) as url:
        async with app.state.chat_hub.listen():
            chat = await connect_socket(url, member.session_token)
            assert await chat.receive_frame() == {"type": "ready"}
        yield chat


async def test_a_message_sent_during_an_outage_is_fetched_after_ready(
    app, chat_in_outage, consultation_id, member, professional
):
    await post_message(professional, consultation_id, "During the outage")

    async with app.state.chat_hub.listen():
        frame = await chat_in_outage.receive_frame()

    page = await get_messages(member, consultation_id, after=0)
    assert frame == {"type": "ready"}
    assert [message["body"] for message in page["messages"]] == ["During the outage"]


async def test_a_session_revoked_during_an_outage_loses_its_socket(app, chat_in_outage, member):
    await member.client.post("/auth/sign-out")

    async with app.state.chat_hub.listen():
        assert await chat_in_outage.receive_closure() == ("session_revoked", 4401)


def test_a_backlog_of_1000_events_becomes_one_ready_event():
    queue = asyncio.Queue()

    for _ in range(1001):
        enqueue_event(queue, SessionEvent(user_ids=[uuid4()]))

    assert (queue.qsize(), type(queue.get_nowait())) == (1, ReadyEvent)
