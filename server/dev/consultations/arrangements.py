"""A thread with a given history, written directly so that its messages can be in the past."""

from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_current_time
from dayleaf.consultations.content import Content, encrypt_member_name, write_content
from dayleaf.consultations.messages import create_next_message
from dayleaf.consultations.models import CloseReason, Consultation, ConsultationStatus, Party
from dayleaf.consultations.service import UNNAMED_MEMBER
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.profile.service import load_profile


class ArrangedMessage(BaseModel):
    sender: Party
    content: Content
    minutes_ago: float = Field(0, ge=0)


class ArrangedThread(BaseModel):
    """Messages are oldest first. Each party has read up to their own last message."""

    id: UUID = Field(default_factory=uuid4)
    messages: list[ArrangedMessage] = []
    is_closed: bool = False


async def arrange_consultation(
    session: AsyncSession,
    master_cipher: Cipher,
    user_id: UUID,
    professional_id: UUID,
    thread: ArrangedThread,
) -> None:
    now = get_current_time()
    profile = await load_profile(session, master_cipher, user_id)
    cipher = await load_member_cipher(session, master_cipher, user_id)
    member_name = profile.name if profile else UNNAMED_MEMBER
    age_minutes = max((message.minutes_ago for message in thread.messages), default=0)
    created_at = now - timedelta(minutes=age_minutes)
    consultation = Consultation(
        user_id=user_id,
        id=thread.id,
        professional_id=professional_id,
        status=ConsultationStatus.CLOSED if thread.is_closed else ConsultationStatus.OPEN,
        encrypted_member_name=encrypt_member_name(member_name, thread.id, cipher),
        created_at=created_at,
        last_activity_at=created_at,
    )
    session.add(consultation)
    await session.flush()
    for arranged in thread.messages:
        sent_at = now - timedelta(minutes=arranged.minutes_ago)
        message = create_next_message(consultation, arranged.sender, uuid4(), sent_at)
        write_content(message, arranged.content, cipher)
        session.add(message)
        if arranged.sender is Party.MEMBER or thread.is_closed:
            consultation.member_read_sequence = message.sequence
        if arranged.sender is Party.PROFESSIONAL or thread.is_closed:
            consultation.professional_read_sequence = message.sequence
    consultation.notice_checked_sequence = consultation.last_sequence
    if thread.is_closed:
        consultation.close_reason = CloseReason.FINISHED
        consultation.closed_at = consultation.last_activity_at
        consultation.waiting_since = None
