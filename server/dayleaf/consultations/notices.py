"""Notices for a party who is away, which means that they leave a message unread.

An open socket is no evidence of presence: a suspended or disconnected phone can keep one.
"""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_current_time
from dayleaf.consultations.models import Consultation, Message, Party
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice

NOTICE_DELAY = timedelta(seconds=10)
BATCH_SIZE = 500


async def find_newest_received(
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


async def _notify_if_unread(
    session: AsyncSession, consultation: Consultation, party: Party
) -> None:
    account_id = consultation.get_account_id(party)
    has_unread = await session.scalar(
        select(func.count() > 0)
        .select_from(Message)
        .filter_by(user_id=consultation.user_id, consultation_id=consultation.id)
        .where(
            Message.sender != party,
            Message.sequence > consultation.get_read_sequence(party),
            Message.sequence > consultation.notice_checked_sequence,
        )
    )
    if account_id and has_unread:
        await send_notice(session, account_id, NoticeKind.CONSULTATION_MESSAGE, consultation.id)


async def send_message_notices(session: AsyncSession) -> None:
    """A job. Each message causes at most one notice, and messages sent close together share one."""
    consultations = await session.scalars(
        select(Consultation)
        .where(Consultation.notice_due_at <= get_current_time())
        .order_by(Consultation.notice_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Consultation, key_share=True, skip_locked=True)
    )
    for consultation in consultations:
        for party in Party:
            await _notify_if_unread(session, consultation, party)
        consultation.notice_due_at = None
        consultation.notice_checked_sequence = consultation.last_sequence
