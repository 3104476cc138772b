"""One LISTEN connection per process, whose events go to the queues of this process's sockets."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg

from dayleaf.chat.events import CHANNEL, EVENT_ADAPTER, Event, ReadyEvent
from dayleaf.database import CONNECT_TIMEOUT_SECONDS
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.logs import get_logger

APPLICATION_NAME = "dayleaf chat listener"
HEARTBEAT_INTERVAL_SECONDS = 10
HEARTBEAT_TIMEOUT_SECONDS = 5
MIN_RETRY_SECONDS = 0.1
MAX_RETRY_SECONDS = 5
MAX_QUEUED_EVENT_COUNT = 1000
MAX_SOCKETS_PER_ACCOUNT = 20

logger = get_logger(__name__)


def enqueue_event(queue: asyncio.Queue[Event], event: Event) -> None:
    """Queue the event. A backlog at the limit is replaced by one request to catch up."""
    if queue.qsize() < MAX_QUEUED_EVENT_COUNT:
        queue.put_nowait(event)
        return
    while not queue.empty():
        queue.get_nowait()
    queue.put_nowait(ReadyEvent())


class ChatHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_user_id: dict[UUID, set[asyncio.Queue[Event]]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[Event]]:
        queues = self._queues_by_user_id.setdefault(user_id, set())
        if len(queues) >= MAX_SOCKETS_PER_ACCOUNT:
            message = f"The account has {MAX_SOCKETS_PER_ACCOUNT} open sockets."
            raise ApiError(ErrorCode.RATE_LIMITED, message)
        queue: asyncio.Queue[Event] = asyncio.Queue()
        queues.add(queue)
        if self._is_listening:
            queue.put_nowait(ReadyEvent())
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_retries())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
            self._is_listening = False

    async def _listen_with_retries(self) -> None:
        retry_seconds = MIN_RETRY_SECONDS
        while True:
            try:
                await self._listen_until_lost()
            except Exception as error:
                logger.warning("chat_listener_lost", exc_info=error)
            if self._is_listening:
                self._is_listening = False
                retry_seconds = MIN_RETRY_SECONDS
            await asyncio.sleep(retry_seconds)
            retry_seconds = min(retry_seconds * 2, MAX_RETRY_SECONDS)

    async def _listen_until_lost(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=HEARTBEAT_TIMEOUT_SECONDS,
            server_settings={"application_name": APPLICATION_NAME},
        )
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: terminated.set())
            await connection.add_listener(CHANNEL, self._dispatch_notification)
            self._is_listening = True
            for queues in self._queues_by_user_id.values():
                for queue in queues:
                    enqueue_event(queue, ReadyEvent())
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await terminated.wait()
                # Raises on a closed connection, and times out on one that the network dropped.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        event = EVENT_ADAPTER.validate_json(payload)
        for user_id in event.user_ids:
            for queue in self._queues_by_user_id.get(user_id, ()):
                enqueue_event(queue, event)
