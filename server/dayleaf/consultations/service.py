"""Starting and closing threads."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.access_records.models import AccessAction, AccessResource
from dayleaf.access_records.service import Access, record_accesses
from dayleaf.accounts.service import lock_account
from dayleaf.chat.events import publish_change
from dayleaf.clock import get_current_time
from dayleaf.consultations.content import encrypt_member_name
from dayleaf.consultations.models import CloseReason, Consultation, ConsultationStatus
from dayleaf.consultations.participant import Participant
from dayleaf.encryption.service import load_member_cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice, withdraw_notices
from dayleaf.professionals.service import find_account_professional, lock_professional
from dayleaf.profile.service import load_profile
from dayleaf.rate_limits.service import RateLimit, RateLimiter

START_LIMIT = RateLimit("consultations_per_account", 20)
UNNAMED_MEMBER = "Member"
IS_OPEN = Consultation.status == ConsultationStatus.OPEN


async def start_consultation(
    member: Participant, limiter: RateLimiter, professional_id: UUID
) -> Consultation:
    """Return the pair's open thread, creating it if there is none."""
    session, user_id = member.session, member.caller.user_id
    account = await lock_account(session, user_id)
    professional = await lock_professional(session, professional_id)
    existing = await session.scalar(
        select(Consultation)
        .filter_by(user_id=user_id, professional_id=professional_id)
        .where(IS_OPEN)
    )
    if existing:
        return existing
    if account.deletion_requested_at:
        raise ApiError(ErrorCode.ACCOUNT_DELETION_PENDING, "The account is scheduled for removal.")
    if professional.account_id is None or not professional.available:
        message = f"Professional {professional_id} takes no new consultations."
        raise ApiError(ErrorCode.PROFESSIONAL_UNAVAILABLE, message)
    await limiter.count_attempt(session, START_LIMIT, str(user_id))

    profile = await load_profile(session, member.master_cipher, user_id)
    cipher = await load_member_cipher(session, member.master_cipher, user_id)
    consultation_id, now = uuid4(), get_current_time()
    member_name = profile.name if profile else UNNAMED_MEMBER
    consultation = Consultation(
        user_id=user_id,
        id=consultation_id,
        professional=professional,
        encrypted_member_name=encrypt_member_name(member_name, consultation_id, cipher),
        created_at=now,
        last_activity_at=now,
    )
    session.add(consultation)
    await publish_change(session, consultation)
    return consultation


async def _close_consultation(
    session: AsyncSession, consultation: Consultation, reason: CloseReason
) -> None:
    consultation.status = ConsultationStatus.CLOSED
    consultation.close_reason = reason
    consultation.closed_at = consultation.last_activity_at = get_current_time()
    consultation.waiting_since = None
    # A closed thread needs nothing more from the professional.
    consultation.professional_read_sequence = consultation.last_sequence
    if account_id := consultation.professional.account_id:
        await withdraw_notices(
            session, account_id, consultation.id, NoticeKind.CONSULTATION_MESSAGE
        )
    if reason is not CloseReason.MEMBER_LEFT:
        await send_notice(
            session, consultation.user_id, NoticeKind.CONSULTATION_CLOSED, consultation.id
        )
    await publish_change(session, consultation)


async def finish_consultation(professional: Participant, consultation_id: UUID) -> None:
    consultation = await professional.load_consultation(consultation_id, lock=True)
    if consultation.status is ConsultationStatus.CLOSED:
        return
    await _close_consultation(professional.session, consultation, CloseReason.FINISHED)
    access = Access(
        consultation.user_id, AccessAction.CHANGED, AccessResource.CONSULTATION, consultation.id
    )
    await record_accesses(
        professional.session, professional.master_cipher, professional.caller, [access]
    )


async def lock_consultations(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[Consultation]:
    """Lock the matches in id order, so that two such transactions cannot deadlock."""
    query = select(Consultation).where(*conditions).order_by(Consultation.id)
    return list(await session.scalars(query.with_for_update(of=Consultation, key_share=True)))


async def close_member_consultations(session: AsyncSession, user_id: UUID) -> None:
    for consultation in await lock_consultations(session, Consultation.user_id == user_id, IS_OPEN):
        await _close_consultation(session, consultation, CloseReason.MEMBER_LEFT)


async def revoke_professional(session: AsyncSession, account_id: UUID) -> None:
    """Close the account's threads and unlink its directory entry, which ends its access to them."""
    entry = await find_account_professional(session, account_id)
    if entry is None:
        return
    professional = await lock_professional(session, entry.id)
    is_assigned = Consultation.professional_id == professional.id
    for consultation in await lock_consultations(session, is_assigned, IS_OPEN):
        await _close_consultation(session, consultation, CloseReason.PROFESSIONAL_LEFT)
    professional.account_id = None
    professional.available = False
    professional.bio = ""
