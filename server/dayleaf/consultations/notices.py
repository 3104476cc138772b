"""Notices for a party who is away, which means that they leave a message unread.

An open socket is no evidence of presence: a suspended or disconnected phone can keep one.
"""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_current_time
from dayleaf.consultations.models import Consultation, Message, Party
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice

NOTICE_DELAY = timedelta(seconds=10)
# A batch locks its threads, so a message to one of them waits until the batch commits.
BATCH_SIZE = 5


async def _send_due_notices(
    session: AsyncSession, consultation: Consultation, now: datetime
) -> None:
    unchecked = await session.execute(
        select(Message.sequence, Message.sender, Message.sent_at)
        .filter_by(user_id=consultation.user_id, consultation_id=consultation.id)
        .where(Message.sequence > consultation.notice_checked_sequence)
        .order_by(Message.sequence)
    )
    away_parties = set()
    consultation.notice_due_at = None
    for sequence, sender, sent_at in unchecked:
        if sent_at + NOTICE_DELAY > now:
            consultation.notice_due_at = sent_at + NOTICE_DELAY
            break
        consultation.notice_checked_sequence = sequence
        recipient = Party.PROFESSIONAL if sender is Party.MEMBER else Party.MEMBER
        if sequence > consultation.get_read_sequence(recipient):
            away_parties.add(recipient)
    for party in away_parties:
        if account_id := consultation.get_account_id(party):
            await send_notice(session, account_id, NoticeKind.CONSULTATION_MESSAGE, consultation.id)


async def send_message_notices(session: AsyncSession) -> bool:
    """A job. The unread messages that are due in one run share a notice, and cause no other."""
    now = get_current_time()
    result = await session.scalars(
        select(Consultation)
        .where(Consultation.notice_due_at <= now)
        .order_by(Consultation.notice_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Consultation, key_share=True, skip_locked=True)
    )
    consultations = result.all()
    for consultation in consultations:
        await _send_due_notices(session, consultation, now)
    return len(consultations) == BATCH_SIZE
