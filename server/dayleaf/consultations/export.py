"""Consultations in the export: consultation.json and message.json."""

from collections.abc import AsyncIterator
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from dayleaf.consultations.content import describe_message, read_member_name
from dayleaf.consultations.models import Consultation, Message, Party
from dayleaf.database import Database
from dayleaf.encryption.cipher import Cipher

BATCH_SIZE = 200


async def _load_consultations(database: Database, user_id: UUID) -> list[Consultation]:
    query = select(Consultation).filter_by(user_id=user_id).order_by(Consultation.created_at)
    async with database.begin_request(user_id) as session:
        return list(await session.scalars(query))


async def read_consultation_records(
    database: Database, user_id: UUID, cipher: Cipher
) -> AsyncIterator[list[str]]:
    for consultation in await _load_consultations(database, user_id):
        record = {
            "id": consultation.id,
            "user_id": user_id,
            "member_name": read_member_name(consultation, cipher),
            "professional_id": consultation.professional_id,
            "professional_name": consultation.professional.name,
            "specialty": consultation.professional.specialty,
            "status": consultation.status,
            "close_reason": consultation.close_reason,
            "created_at": consultation.created_at,
            "closed_at": consultation.closed_at,
        }
        yield [to_json(record).decode()]


def _render_message(message: Message, professional_id: UUID, cipher: Cipher) -> str:
    sender_id = message.user_id if message.sender is Party.MEMBER else professional_id
    record = describe_message(message, cipher).model_dump(exclude={"client_id"})
    return to_json(record | {"sender_id": sender_id}).decode()


async def read_message_records(
    database: Database, user_id: UUID, cipher: Cipher
) -> AsyncIterator[list[str]]:
    for consultation in await _load_consultations(database, user_id):
        for start_sequence in range(1, consultation.last_sequence + 1, BATCH_SIZE):
            query = (
                select(Message)
                .filter_by(user_id=user_id, consultation_id=consultation.id)
                .where(Message.sequence >= start_sequence)
                .order_by(Message.sequence)
                .limit(BATCH_SIZE)
            )
            async with database.begin_request(user_id) as session:
                messages = (await session.scalars(query)).all()
            yield [_render_message(row, consultation.professional_id, cipher) for row in messages]
