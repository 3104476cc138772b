"""Consultations in the export: consultation.json and message.json."""

from collections.abc import AsyncIterator
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from dayleaf.consultations.content import describe_message, read_member_name
from dayleaf.consultations.models import Consultation, Message, Party
from dayleaf.encryption.cipher import Cipher
from dayleaf.export.archive import RecordBatches
from dayleaf.export.reader import ExportReader


def _render_consultation(consultation: Consultation, cipher: Cipher) -> bytes:
    record = {
        "id": consultation.id,
        "user_id": consultation.user_id,
        "member_name": read_member_name(consultation, cipher),
        "professional_id": consultation.professional_id,
        "professional_name": consultation.professional.name,
        "specialty": consultation.professional.specialty,
        "status": consultation.status,
        "close_reason": consultation.close_reason,
        "created_at": consultation.created_at,
        "closed_at": consultation.closed_at,
    }
    return to_json(record)


def _render_message(message: Message, professional_id: UUID, cipher: Cipher) -> bytes:
    sender_id = message.user_id if message.sender is Party.MEMBER else professional_id
    record = describe_message(message, cipher).model_dump(exclude={"client_id"})
    return to_json(record | {"sender_id": sender_id})


def _read_consultations(reader: ExportReader) -> AsyncIterator[list[Consultation]]:
    query = select(Consultation).filter_by(user_id=reader.user_id)
    return reader.read_models(query, Consultation.created_at, Consultation.id)


async def read_consultation_records(reader: ExportReader) -> RecordBatches:
    async for consultations in _read_consultations(reader):
        yield [_render_consultation(consultation, reader.cipher) for consultation in consultations]


async def read_message_records(reader: ExportReader) -> RecordBatches:
    async for consultations in _read_consultations(reader):
        for consultation in consultations:
            query = select(Message).filter_by(
                user_id=reader.user_id, consultation_id=consultation.id
            )
            async for messages in reader.read_models(query, Message.sequence):
                yield [
                    _render_message(message, consultation.professional_id, reader.cipher)
                    for message in messages
                ]
