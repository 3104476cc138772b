"""Sending messages and withdrawing summaries."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.chat.events import publish_message
from dayleaf.clock import get_current_time
from dayleaf.consultations import schemas
from dayleaf.consultations.content import Content, describe_message, read_content, write_content
from dayleaf.consultations.models import (
    Consultation,
    ConsultationStatus,
    Message,
    MessageKind,
    Party,
)
from dayleaf.consultations.notices import NOTICE_DELAY
from dayleaf.consultations.participant import Participant
from dayleaf.consultations.service import lock_consultations
from dayleaf.consultations.summaries import SharedSummary
from dayleaf.database import match_enum_values
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.rate_limits.service import RateLimit, RateLimiter

MESSAGE_LIMIT = RateLimit("messages_per_account", 60, timedelta(minutes=1))


class SendResult(NamedTuple):
    message: schemas.Message
    is_duplicate: bool


def create_next_message(
    consultation: Consultation, sender: Party, client_id: UUID, sent_at: datetime
) -> Message:
    """Advance the locked consultation, and return its next message, still without content."""
    consultation.last_sequence += 1
    consultation.last_activity_at = sent_at
    is_from_member = sender is Party.MEMBER
    consultation.waiting_since = (consultation.waiting_since or sent_at) if is_from_member else None
    return Message(
        user_id=consultation.user_id,
        consultation_id=consultation.id,
        sequence=consultation.last_sequence,
        id=uuid4(),
        client_id=client_id,
        sender=sender,
        sent_at=sent_at,
    )


async def send_message(
    sender: Participant,
    limiter: RateLimiter,
    consultation_id: UUID,
    client_id: UUID,
    content: Content,
) -> SendResult:
    """Store the message, to be broadcast on commit. A known client_id returns the stored one."""
    session = sender.session
    consultation = await sender.load_consultation(consultation_id, lock=True)
    cipher = await sender.load_cipher(consultation)
    existing = await session.scalar(
        select(Message).filter_by(
            consultation_id=consultation_id, sender=sender.party, client_id=client_id
        )
    )
    if existing:
        return SendResult(describe_message(existing, cipher), is_duplicate=True)
    if consultation.status is ConsultationStatus.CLOSED:
        raise ApiError(ErrorCode.CONSULTATION_CLOSED, f"Consultation {consultation_id} is closed.")
    await limiter.count_attempt(session, MESSAGE_LIMIT, str(sender.caller.user_id))

    message = create_next_message(consultation, sender.party, client_id, get_current_time())
    write_content(message, content, cipher)
    session.add(message)
    consultation.notice_due_at = consultation.notice_due_at or message.sent_at + NOTICE_DELAY
    await publish_message(session, consultation, message)
    return SendResult(describe_message(message, cipher), is_duplicate=False)


async def _erase_summary(
    session: AsyncSession, consultation: Consultation, message: Message
) -> None:
    message.kind = MessageKind.WITHDRAWN_SUMMARY
    message.encrypted_content = None
    await publish_message(session, consultation, message)


async def withdraw_summary(
    member: Participant, consultation_id: UUID, message_id: UUID
) -> schemas.Message:
    consultation = await member.load_consultation(consultation_id, lock=True)
    message = await member.session.scalar(
        select(Message)
        .filter_by(user_id=consultation.user_id, consultation_id=consultation_id, id=message_id)
        .where(
            match_enum_values(Message.kind, [MessageKind.SUMMARY, MessageKind.WITHDRAWN_SUMMARY])
        )
    )
    if message is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The consultation has no summary {message_id}.")
    if message.kind is MessageKind.SUMMARY:
        await _erase_summary(member.session, consultation, message)
    return describe_message(message, await member.load_cipher(consultation))


async def withdraw_module_summaries(
    session: AsyncSession, master_cipher: Cipher, user_id: UUID, module: str
) -> None:
    """Withdraw every summary of the member that has figures of `module`."""
    consultations = await lock_consultations(session, Consultation.user_id == user_id)
    consultations_by_id = {consultation.id: consultation for consultation in consultations}
    cipher = await load_member_cipher(session, master_cipher, user_id)
    query = select(Message).where(
        Message.user_id == user_id, match_enum_values(Message.kind, [MessageKind.SUMMARY])
    )
    for message in await session.scalars(
        query.where(Message.consultation_id.in_(consultations_by_id))
    ):
        summary = read_content(message, cipher)
        if isinstance(summary, SharedSummary) and module in summary.list_modules():
            await _erase_summary(session, consultations_by_id[message.consultation_id], message)
