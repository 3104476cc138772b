"""Events between processes. They hold ids only, and PostgreSQL delivers them in commit order."""

from collections.abc import Iterable
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.consultations.models import Consultation, Message, Party

CHANNEL = "dayleaf_chat"


class MessageEvent(BaseModel):
    kind: Literal["message"] = "message"
    user_ids: list[UUID]
    consultation_id: UUID
    sequence: int


class ConsultationEvent(BaseModel):
    kind: Literal["consultation"] = "consultation"
    user_ids: list[UUID]
    consultation_id: UUID


class SessionEvent(BaseModel):
    """A session of the account ended. A trigger on device_sessions publishes it."""

    kind: Literal["session"] = "session"
    user_ids: list[UUID]


class ReadyEvent:
    """Local to a process: later events will arrive, and earlier ones may have been lost."""


PublishedEvent = MessageEvent | ConsultationEvent | SessionEvent
Event = PublishedEvent | ReadyEvent

EVENT_ADAPTER: TypeAdapter[PublishedEvent] = TypeAdapter(
    Annotated[PublishedEvent, Field(discriminator="kind")]
)


def _list_account_ids(consultation: Consultation, parties: Iterable[Party]) -> list[UUID]:
    return [account_id for party in parties if (account_id := consultation.get_account_id(party))]


async def _publish_event(session: AsyncSession, event: PublishedEvent) -> None:
    await session.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))


async def publish_message(
    session: AsyncSession, consultation: Consultation, message: Message
) -> None:
    event = MessageEvent(
        user_ids=_list_account_ids(consultation, Party),
        consultation_id=consultation.id,
        sequence=message.sequence,
    )
    await _publish_event(session, event)


async def publish_change(
    session: AsyncSession, consultation: Consultation, parties: Iterable[Party] = Party
) -> None:
    user_ids = _list_account_ids(consultation, parties)
    await _publish_event(
        session, ConsultationEvent(user_ids=user_ids, consultation_id=consultation.id)
    )
