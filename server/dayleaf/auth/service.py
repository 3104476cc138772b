"""Sign-in with a mailbox proof and, for a protected account, a second factor."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Account, Protection
from dayleaf.accounts.service import enter_or_create_account
from dayleaf.auth.mailbox_proof import check_mailbox_proof, consume_token
from dayleaf.auth.models import DeviceSession
from dayleaf.auth.schemas import SignIn, VerifyRequest
from dayleaf.auth.sessions import match_active_sessions, open_session
from dayleaf.auth.tokens import TokenClaims
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.protection.service import authenticate_by_recovery_code
from dayleaf.rate_limits.service import RateLimiter
from dayleaf.settings import Settings


async def _is_returning_device(
    session: AsyncSession, account: Account, request: VerifyRequest, claims: TokenClaims | None
) -> bool:
    """Return whether `claims`, expired or not, name an unrevoked session of this device."""
    if claims is None:
        return False
    is_match = exists().where(
        match_active_sessions(account.id),
        DeviceSession.id == claims.row_id,
        DeviceSession.device_id == request.device.id,
    )
    return bool(await session.scalar(select(is_match)))


async def sign_in(
    session: AsyncSession,
    settings: Settings,
    limiter: RateLimiter,
    request: VerifyRequest,
    previous_claims: TokenClaims | None,
) -> SignIn:
    """The token is consumed only on success, so the app can retry it with a recovery code."""
    async with limiter.limit_client_failures(session):
        token = await check_mailbox_proof(session, settings, limiter, request)
        account = await enter_or_create_account(session, token.email)
        if account.protection is not Protection.OFF:
            if request.recovery_code is not None:
                await authenticate_by_recovery_code(
                    session, limiter, account.email, request.recovery_code
                )
            elif not await _is_returning_device(session, account, request, previous_claims):
                raise ApiError(
                    ErrorCode.APPROVAL_REQUIRED,
                    "A new device needs recovery_code or approval from a signed-in device.",
                )
    await consume_token(session, token)
    return await open_session(session, settings, account, request.device)
