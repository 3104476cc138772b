"""Threads as a party sees them, with the last message and the unread count."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, func, select, true
from sqlalchemy.orm import aliased

from dayleaf.consultations import schemas
from dayleaf.consultations.content import read_content, read_member_name
from dayleaf.consultations.models import Consultation, ConsultationStatus, Message, Party
from dayleaf.consultations.participant import Participant
from dayleaf.database import match_enum_values
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_ciphers
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.professionals.schemas import Professional

SortKeys = Sequence[SQLColumnExpression[object]]

PREVIEW_LENGTH = 120
NEWEST_FIRST = (Consultation.last_activity_at.desc(), Consultation.id)


def _count_unread(party: Party) -> ScalarSelect[int]:
    unread = aliased(Message)
    read_sequence = (
        Consultation.member_read_sequence
        if party is Party.MEMBER
        else Consultation.professional_read_sequence
    )
    return (
        select(func.count())
        .where(
            unread.user_id == Consultation.user_id,
            unread.consultation_id == Consultation.id,
            unread.sequence > read_sequence,
            unread.sender != party,
        )
        .correlate(Consultation)
        .scalar_subquery()
    )


def _describe_preview(message: Message, cipher: Cipher) -> schemas.MessagePreview:
    content = read_content(message, cipher)
    return schemas.MessagePreview(
        sequence=message.sequence,
        sender=message.sender,
        kind=message.kind,
        body=content[:PREVIEW_LENGTH] if isinstance(content, str) else None,
        sent_at=message.sent_at,
    )


async def _describe_matches(
    participant: Participant,
    condition: ColumnElement[bool],
    order: SortKeys = (),
    offset: int = 0,
    limit: int = 1,
) -> list[schemas.Consultation]:
    # The limit keeps the planner from joining by hash, which would read the whole thread.
    last_message = aliased(
        Message,
        select(Message)
        .where(
            Message.user_id == Consultation.user_id,
            Message.consultation_id == Consultation.id,
            Message.sequence == Consultation.last_sequence,
        )
        .limit(1)
        .lateral(),
    )
    result = await participant.session.execute(
        select(Consultation, last_message, _count_unread(participant.party))
        .select_from(Consultation)
        .outerjoin(last_message, true())
        .where(participant.match_consultations(), condition)
        .order_by(*order)
        .offset(offset)
        .limit(limit)
    )
    rows = result.all()
    user_ids = {consultation.user_id for consultation, _, _ in rows}
    ciphers = await load_member_ciphers(participant.session, participant.master_cipher, user_ids)
    return [
        schemas.Consultation(
            id=consultation.id,
            status=consultation.status,
            close_reason=consultation.close_reason,
            professional=Professional.model_validate(consultation.professional),
            member_name=read_member_name(consultation, ciphers[consultation.user_id]),
            created_at=consultation.created_at,
            closed_at=consultation.closed_at,
            waiting_since=consultation.waiting_since,
            last_message=message and _describe_preview(message, ciphers[consultation.user_id]),
            read_sequence=consultation.get_read_sequence(participant.party),
            unread_count=unread_count,
        )
        for consultation, message, unread_count in rows
    ]


async def describe_consultation(
    participant: Participant, consultation_id: UUID
) -> schemas.Consultation:
    matches = await _describe_matches(participant, Consultation.id == consultation_id)
    if not matches:
        raise ApiError(ErrorCode.NOT_FOUND, f"The caller has no consultation {consultation_id}.")
    return matches[0]


async def _sum_unread(participant: Participant, condition: ColumnElement[bool]) -> int:
    unread_count = await participant.session.scalar(
        select(func.sum(_count_unread(participant.party)))
        .select_from(Consultation)
        .where(participant.match_consultations(), condition)
    )
    return unread_count or 0


async def _load_page(
    participant: Participant,
    condition: ColumnElement[bool],
    order: SortKeys,
    query: schemas.PageQuery,
    unread_count: int,
) -> schemas.ConsultationPage:
    matches = await _describe_matches(participant, condition, order, query.offset, query.limit + 1)
    return schemas.ConsultationPage(
        consultations=matches[: query.limit],
        next_offset=query.offset + query.limit if len(matches) > query.limit else None,
        unread_count=unread_count,
    )


async def load_member_page(
    member: Participant, query: schemas.PageQuery
) -> schemas.ConsultationPage:
    # PostgreSQL sorts an enum in the order of its labels, so open precedes closed.
    order = (Consultation.status, *NEWEST_FIRST)
    return await _load_page(member, true(), order, query, await _sum_unread(member, true()))


async def load_inbox_page(
    professional: Participant, query: schemas.InboxQuery
) -> schemas.ConsultationPage:
    has_status = match_enum_values(Consultation.status, [query.status])
    if query.status is ConsultationStatus.CLOSED:
        # Closing a thread clears waiting_since, and marks it read for the professional.
        return await _load_page(professional, has_status, NEWEST_FIRST, query, unread_count=0)
    order = (Consultation.waiting_since.asc().nulls_last(), *NEWEST_FIRST)
    unread_count = await _sum_unread(professional, has_status)
    return await _load_page(professional, has_status, order, query, unread_count)
