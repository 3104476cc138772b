"""Approval of a new device by a signed-in one."""

import hmac
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Account, Protection
from dayleaf.accounts.service import enter_account, lock_account
from dayleaf.auth.mailbox_proof import check_mailbox_proof, consume_token
from dayleaf.auth.models import ApprovalStatus, DeviceApproval, DeviceSession
from dayleaf.auth.schemas import ApprovalResult, DeviceIdentity, MailboxProof, StartedApproval
from dayleaf.auth.sessions import open_session
from dayleaf.auth.tokens import decode_token, encode_token
from dayleaf.clock import get_current_time
from dayleaf.codes import generate_short_code
from dayleaf.database import set_user_id
from dayleaf.errors import ApiError, CountedAttemptError, ErrorCode
from dayleaf.rate_limits.service import RateLimit, RateLimiter
from dayleaf.settings import Settings

APPROVAL_LIFETIME = timedelta(hours=1)
# Shorter than the 14 days before a requested deletion, so that the member can still undo one.
AUTOMATIC_APPROVAL_DELAY = timedelta(days=7)
AUTOMATIC_APPROVAL_LIFETIME = timedelta(days=14)
CONFIRMATION_FAILURE_LIMIT = RateLimit("confirmation_codes_per_account", max_count=10)


def match_pending_approvals(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        DeviceApproval.user_id == user_id,
        DeviceApproval.status == ApprovalStatus.PENDING,
        DeviceApproval.expires_at > get_current_time(),
    )


async def _find_automatic_approval_time(
    session: AsyncSession, account: Account, approval: DeviceApproval
) -> datetime | None:
    """A member who lost their only device before saving a recovery code gets in by waiting.

    Any sign-in or renewal since the request shows that a device exists, and cancels the wait.
    """
    if (
        account.protection is not Protection.CHOICE_REQUIRED
        or approval.status is not ApprovalStatus.PENDING
    ):
        return None
    has_renewed = exists().where(
        DeviceSession.user_id == account.id, DeviceSession.renewed_at > approval.created_at
    )
    if await session.scalar(select(has_renewed)):
        return None
    return approval.created_at + AUTOMATIC_APPROVAL_DELAY


async def start_approval(
    session: AsyncSession, settings: Settings, limiter: RateLimiter, proof: MailboxProof
) -> StartedApproval:
    async with limiter.limit_client_failures(session):
        token = await check_mailbox_proof(session, settings, limiter, proof)
    account = await enter_account(session, token.email)
    if account is None or account.protection is Protection.OFF:
        raise ApiError(ErrorCode.APPROVAL_NOT_REQUIRED, "POST /auth/verify accepts this proof.")
    await consume_token(session, token)
    await session.execute(
        delete(DeviceApproval).where(
            DeviceApproval.user_id == account.id, DeviceApproval.device_id == proof.device.id
        )
    )
    can_wait = account.protection is Protection.CHOICE_REQUIRED
    lifetime = AUTOMATIC_APPROVAL_LIFETIME if can_wait else APPROVAL_LIFETIME
    approval = DeviceApproval(
        user_id=account.id,
        device_id=proof.device.id,
        device_name=proof.device.name,
        platform=proof.device.platform,
        confirmation_code=generate_short_code(),
        expires_at=get_current_time() + lifetime,
    )
    session.add(approval)
    await session.flush()
    return StartedApproval(
        approval_token=encode_token(
            settings, "approval", account.id, approval.id, approval.expires_at
        ),
        status=approval.status,
        confirmation_code=approval.confirmation_code,
        expires_at=approval.expires_at,
        automatic_approval_at=await _find_automatic_approval_time(session, account, approval),
    )


async def _lock_approval(
    session: AsyncSession, settings: Settings, approval_token: str
) -> tuple[Account, DeviceApproval]:
    claims = decode_token(settings, "approval", approval_token)
    if claims is not None and not claims.is_expired:
        await set_user_id(session, claims.user_id)
        account = await session.get(Account, claims.user_id, with_for_update={"key_share": True})
        approval = await session.get(DeviceApproval, (claims.user_id, claims.row_id))
        if account is not None and approval is not None:
            return account, approval
    raise ApiError(ErrorCode.APPROVAL_INVALID, "approval_token is unknown, spent or expired.")


async def poll_approval(
    session: AsyncSession, settings: Settings, approval_token: str
) -> ApprovalResult:
    account, approval = await _lock_approval(session, settings, approval_token)
    automatic_approval_at = await _find_automatic_approval_time(session, account, approval)
    has_waited = automatic_approval_at is not None and automatic_approval_at <= get_current_time()
    status = ApprovalStatus.APPROVED if has_waited else approval.status
    sign_in = None
    if status is ApprovalStatus.APPROVED:
        device = DeviceIdentity(
            id=approval.device_id, name=approval.device_name, platform=approval.platform
        )
        sign_in = await open_session(session, settings, account, device)
        await session.delete(approval)
    return ApprovalResult(
        status=status,
        confirmation_code=approval.confirmation_code,
        expires_at=approval.expires_at,
        automatic_approval_at=automatic_approval_at,
        sign_in=sign_in,
    )


async def _lock_pending_approval(
    session: AsyncSession, user_id: UUID, approval_id: UUID
) -> DeviceApproval:
    await lock_account(session, user_id)
    approval = await session.scalar(
        select(DeviceApproval).where(
            match_pending_approvals(user_id), DeviceApproval.id == approval_id
        )
    )
    if approval is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The account has no pending approval {approval_id}.")
    return approval


async def approve_device(
    session: AsyncSession, limiter: RateLimiter, user_id: UUID, approval_id: UUID, code: str
) -> None:
    """Only the new device shows `code`, so a careless tap cannot admit someone else's request."""
    approval = await _lock_pending_approval(session, user_id, approval_id)
    async with limiter.limit_failures(session, CONFIRMATION_FAILURE_LIMIT, str(user_id)):
        if not hmac.compare_digest(approval.confirmation_code, code):
            raise CountedAttemptError(ErrorCode.CODE_INVALID, "The confirmation code is wrong.")
    approval.status = ApprovalStatus.APPROVED


async def withdraw_granted_approvals(session: AsyncSession, user_id: UUID) -> None:
    """Delete the approvals that were granted but have not yet been exchanged for a session."""
    await lock_account(session, user_id)
    await session.execute(
        delete(DeviceApproval).filter_by(user_id=user_id, status=ApprovalStatus.APPROVED)
    )


async def deny_device(session: AsyncSession, user_id: UUID, approval_id: UUID) -> None:
    approval = await _lock_pending_approval(session, user_id, approval_id)
    approval.status = ApprovalStatus.DENIED
