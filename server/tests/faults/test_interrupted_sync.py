"""A sync that loses its server process or its database connection."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import replace

import asyncpg
import httpx
import pytest

from dayleaf.app import create_app
from dev.server_process import start_server_process
from tests.fixtures.app import create_client
from tests.fixtures.sign_in import get_error
from tests.sync.helpers import (
    create_example_change,
    create_mood_change,
    get_key,
    post_sync,
    pull_data,
    push_changes,
)

ACKNOWLEDGED_CHANGE = create_mood_change()
# Mood entries are written before workouts, so a lock on workouts stops this push halfway.
INTERRUPTED_CHANGES = [create_mood_change(), create_example_change("workout")]
INTERRUPTED_BODY = {"cursor": 0, "changes": INTERRUPTED_CHANGES}
ALL_DATA = {
    get_key(change): change["data"] for change in [ACKNOWLEDGED_CHANGE, *INTERRUPTED_CHANGES]
}
HAS_BLOCKED_BACKEND = """
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
    )
"""
TERMINATE_OTHER_BACKENDS = """
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
    AND backend_type = 'client backend'
"""


@pytest.fixture
async def connection(database_url):
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@asynccontextmanager
async def pause_push_halfway(connection, client):
    """Yield the pending request, once it has written its mood entry and waits for its workout."""
    async with connection.transaction():
        await connection.execute("LOCK TABLE workouts IN SHARE MODE")
        request = asyncio.create_task(client.post("/sync", json=INTERRUPTED_BODY))
        while not await connection.fetchval(HAS_BLOCKED_BACKEND):
            assert not request.done()
        yield request


async def test_a_killed_server_keeps_acknowledged_rows_and_the_retry_stores_the_rest(
    database_url, connection, member
):
    async with start_server_process(database_url) as server:
        server.client.headers["Authorization"] = f"Bearer {member.session_token}"
        await push_changes(replace(member, client=server.client), ACKNOWLEDGED_CHANGE)

        async with pause_push_halfway(connection, server.client) as request:
            server.process.kill()
            await server.process.wait()
        with pytest.raises(httpx.TransportError):
            await request

    assert list(await pull_data(member)) == [get_key(ACKNOWLEDGED_CHANGE)]
    assert await push_changes(member, *INTERRUPTED_CHANGES) == ["applied", "applied"]
    assert await pull_data(member) == ALL_DATA


async def test_a_connection_dropped_mid_sync_is_reported_and_the_retry_stores_every_row(
    connection, member
):
    await push_changes(member, ACKNOWLEDGED_CHANGE)

    async with pause_push_halfway(connection, member.client) as request:
        await connection.execute(TERMINATE_OTHER_BACKENDS)

    assert get_error(await request) == (503, "database_unavailable")
    assert await push_changes(member, *INTERRUPTED_CHANGES) == ["applied", "applied"]
    assert await pull_data(member) == ALL_DATA


async def test_no_request_fails_after_idle_connections_were_dropped(connection, member):
    await asyncio.gather(*(post_sync(member) for _ in range(3)))

    await connection.execute(TERMINATE_OTHER_BACKENDS)

    assert await push_changes(member, ACKNOWLEDGED_CHANGE) == ["applied"]


async def test_a_stopped_database_is_reported(settings, outbox, member, tmp_path):
    # A stopped PostgreSQL leaves its socket directory empty.
    settings.database_url = f"postgresql:///dayleaf?host={tmp_path}"
    client = create_client(create_app(settings, outbox), member.session_token)

    response = await client.post("/sync", json=INTERRUPTED_BODY)

    assert get_error(response) == (503, "database_unavailable")
