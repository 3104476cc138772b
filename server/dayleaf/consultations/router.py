from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dayleaf.consultations import lists, messages, reading, service
from dayleaf.consultations.participant import (
    AnyParticipant,
    MemberParticipant,
    ProfessionalParticipant,
)
from dayleaf.consultations.schemas import (
    Consultation,
    ConsultationPage,
    Message,
    MessagePage,
    MessageQuery,
    MessageRequest,
    PageQuery,
    ReadRequest,
    StartRequest,
    SummaryRequest,
)
from dayleaf.rate_limits.service import ClientRateLimiter

router = APIRouter(prefix="/consultations", tags=["consultations"])


@router.post("")
async def start_consultation(
    body: StartRequest, member: MemberParticipant, limiter: ClientRateLimiter
) -> Consultation:
    """Return the open thread with this professional, creating it if there is none."""
    consultation = await service.start_consultation(member, limiter, body.professional_id)
    return await lists.describe_consultation(member, consultation.id)


@router.get("")
async def list_consultations(
    member: MemberParticipant, query: Annotated[PageQuery, Query()]
) -> ConsultationPage:
    """Open threads, then closed ones, each with the latest activity first."""
    return await lists.load_member_page(member, query)


@router.get("/{consultation_id}")
async def get_consultation(consultation_id: UUID, participant: AnyParticipant) -> Consultation:
    return await lists.describe_consultation(participant, consultation_id)


@router.get("/{consultation_id}/messages")
async def list_messages(
    consultation_id: UUID, participant: AnyParticipant, query: Annotated[MessageQuery, Query()]
) -> MessagePage:
    """The newest page by default. A professional's request writes an access record."""
    return await reading.load_message_page(participant, consultation_id, query)


@router.post("/{consultation_id}/messages")
async def send_message(
    consultation_id: UUID, body: MessageRequest, sender: AnyParticipant, limiter: ClientRateLimiter
) -> Message:
    """The same as a `message` frame on the socket. Idempotent by `client_id`."""
    sent = await messages.send_message(sender, limiter, consultation_id, body.client_id, body.body)
    return sent.message


@router.post("/{consultation_id}/summaries")
async def share_summary(
    consultation_id: UUID,
    body: SummaryRequest,
    member: MemberParticipant,
    limiter: ClientRateLimiter,
) -> Message:
    """Idempotent by `client_id`."""
    sent = await messages.send_message(
        member, limiter, consultation_id, body.client_id, body.summary
    )
    return sent.message


@router.delete("/{consultation_id}/summaries/{message_id}")
async def withdraw_summary(
    consultation_id: UUID, message_id: UUID, member: MemberParticipant
) -> Message:
    """Erase the summary for both parties, also in a closed thread. Idempotent."""
    return await messages.withdraw_summary(member, consultation_id, message_id)


@router.post("/{consultation_id}/read")
async def mark_consultation_read(
    consultation_id: UUID, body: ReadRequest, participant: AnyParticipant
) -> Consultation:
    """Mark the messages up to `sequence` as read. The position never moves back."""
    await reading.mark_read(participant, consultation_id, body.sequence)
    return await lists.describe_consultation(participant, consultation_id)


@router.post("/{consultation_id}/close")
async def close_consultation(
    consultation_id: UUID, professional: ProfessionalParticipant
) -> Consultation:
    """Make the thread read-only for both parties. Idempotent."""
    await service.finish_consultation(professional, consultation_id)
    return await lists.describe_consultation(professional, consultation_id)
