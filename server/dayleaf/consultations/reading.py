"""Reading a thread's messages, and marking them read."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.access_records.models import AccessAction, AccessResource
from dayleaf.access_records.service import Access, record_accesses
from dayleaf.chat.events import publish_change
from dayleaf.clock import get_current_time
from dayleaf.consultations import schemas
from dayleaf.consultations.content import describe_message
from dayleaf.consultations.models import Consultation, Message, MessageKind, Party
from dayleaf.consultations.participant import Participant
from dayleaf.database import match_enum_values
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import withdraw_notices

# Paging and catching up within this interval are one opening, with one access record.
ACCESS_RECORD_INTERVAL = timedelta(minutes=15)


async def _record_opening(participant: Participant, consultation: Consultation) -> None:
    if participant.party is Party.MEMBER:
        return
    now, recorded_at = get_current_time(), consultation.access_recorded_at
    if recorded_at and now - recorded_at < ACCESS_RECORD_INTERVAL:
        return
    consultation.access_recorded_at = now
    access = Access(
        consultation.user_id, AccessAction.OPENED, AccessResource.CONSULTATION, consultation.id
    )
    await record_accesses(
        participant.session, participant.master_cipher, participant.caller, [access]
    )


async def load_message_page(
    participant: Participant, consultation_id: UUID, query: schemas.MessageQuery
) -> schemas.MessagePage:
    is_professional = participant.party is Party.PROFESSIONAL
    consultation = await participant.load_consultation(consultation_id, lock=is_professional)
    await _record_opening(participant, consultation)

    in_thread = select(Message).filter_by(
        user_id=consultation.user_id, consultation_id=consultation.id
    )
    if query.after is not None:
        page_query = in_thread.where(Message.sequence > query.after).order_by(Message.sequence)
    else:
        page_query = in_thread.order_by(Message.sequence.desc())
    if query.before is not None:
        page_query = page_query.where(Message.sequence < query.before)
    rows = (await participant.session.scalars(page_query.limit(query.limit + 1))).all()
    withdrawn = await participant.session.scalars(
        in_thread.where(match_enum_values(Message.kind, [MessageKind.WITHDRAWN_SUMMARY]))
    )
    cipher = await participant.load_cipher(consultation)
    messages = sorted(rows[: query.limit], key=lambda message: message.sequence)
    return schemas.MessagePage(
        messages=[describe_message(message, cipher) for message in messages],
        has_more=len(rows) > query.limit,
        withdrawn_ids=[message.id for message in withdrawn],
    )


async def _find_newest_received_sequence(
    session: AsyncSession, consultation: Consultation, party: Party
) -> int:
    """Return the sequence of the other party's newest message, or 0."""
    sequence = await session.scalar(
        select(Message.sequence)
        .filter_by(user_id=consultation.user_id, consultation_id=consultation.id)
        .where(Message.sender != party)
        .order_by(Message.sequence.desc())
        .limit(1)
    )
    return sequence or 0


async def mark_read(participant: Participant, consultation_id: UUID, sequence: int) -> None:
    """Move the caller's read position forward to `sequence`, at most to the last message."""
    session, party, user_id = participant.session, participant.party, participant.caller.user_id
    consultation = await participant.load_consultation(consultation_id, lock=True)
    # Messages that arrived on the socket are displayed without a page request.
    await _record_opening(participant, consultation)

    read_sequence = min(sequence, consultation.last_sequence)
    if read_sequence > consultation.get_read_sequence(party):
        if party is Party.MEMBER:
            consultation.member_read_sequence = read_sequence
        else:
            consultation.professional_read_sequence = read_sequence
        await publish_change(session, consultation, [party])
    if read_sequence >= await _find_newest_received_sequence(session, consultation, party):
        kinds = (NoticeKind.CONSULTATION_MESSAGE, NoticeKind.CONSULTATION_CLOSED)
        await withdraw_notices(session, user_id, consultation.id, *kinds)
