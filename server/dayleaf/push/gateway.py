"""The interface that a push provider's adapter implements."""

from dataclasses import dataclass
from typing import Protocol, runtime_checkable
from uuid import UUID

from dayleaf.auth.models import Platform
from dayleaf.notices.models import NoticeKind


@dataclass(frozen=True)
class PushToken:
    user_id: UUID
    device_id: UUID
    platform: Platform
    value: str


@dataclass(frozen=True)
class PushPayload:
    """Passes through a provider and onto the lock screen, so no field holds health data."""

    kind: NoticeKind
    resource_id: UUID
    text: str


@runtime_checkable
class PushGateway(Protocol):
    async def register(self, token: PushToken) -> None:
        """Store token, replacing any with the same device_id or value, for any user_id."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Deliver payload to every token of user_id."""
