"""Sends a transaction's pushes after it commits, outside the request."""

import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.logs import get_logger
from dayleaf.push.gateway import PushGateway, PushPayload

GATEWAY_TIMEOUT_SECONDS = 10
QUEUE_KEY = "queued_pushes"

logger = get_logger(__name__)


def queue_push(session: AsyncSession, user_id: UUID, payload: PushPayload) -> None:
    session.info.setdefault(QUEUE_KEY, []).append((user_id, payload))


class PushDispatcher:
    def __init__(self, gateway: PushGateway | None) -> None:
        self.gateway = gateway
        self._tasks: set[asyncio.Task[None]] = set()

    def dispatch_queued(self, session: AsyncSession) -> None:
        if self.gateway is None:
            return
        for user_id, payload in session.info.pop(QUEUE_KEY, ()):
            task = asyncio.create_task(_send_push(self.gateway, user_id, payload))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self._tasks)


async def _send_push(gateway: PushGateway, user_id: UUID, payload: PushPayload) -> None:
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
            await gateway.send(user_id, payload)
    except Exception:
        # Not retried: the stored notice appears when the app next opens.
        logger.exception("push_failed")
