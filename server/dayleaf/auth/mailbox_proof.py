"""The mailed link and short code, which prove control of a mailbox."""

import base64
import hmac
import secrets
from datetime import timedelta

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.models import SignInToken
from dayleaf.auth.schemas import MailboxProof
from dayleaf.clock import get_current_time
from dayleaf.codes import compute_hmac, generate_short_code, hash_secret
from dayleaf.database import set_lookup_key
from dayleaf.errors import CountedAttemptError, ErrorCode
from dayleaf.mail.mailer import Mail
from dayleaf.mail.service import MAILED_CODE_LIFETIME, MAX_CODE_ATTEMPT_COUNT, compose_sign_in_mail
from dayleaf.rate_limits.service import RateLimit, RateLimiter
from dayleaf.settings import Settings

TOKEN_BYTES = 32
# Mail can arrive out of order, so earlier codes count too; each one adds to a guess's odds.
ACCEPTED_CODE_COUNT = 3
# Bounds guessing across many mails. Links keep working while it is exceeded.
CODE_FAILURE_LIMIT = RateLimit("codes_per_address", max_count=20, window=timedelta(days=1))


def _hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_hmac(settings, "sign_in", email, code)


def _select_unexpired_tokens() -> Select[SignInToken]:
    return select(SignInToken).where(SignInToken.expires_at > get_current_time()).with_for_update()


async def issue_sign_in_mail(session: AsyncSession, settings: Settings, email: str) -> Mail:
    """Store a new token. No account is read, so known and unknown addresses are answered alike."""
    token = base64.urlsafe_b64encode(secrets.token_bytes(TOKEN_BYTES)).rstrip(b"=").decode()
    code = generate_short_code()
    await set_lookup_key(session, email)
    session.add(
        SignInToken(
            token_hash=hash_secret(token),
            email=email,
            code_hash=_hash_code(settings, email, code),
            expires_at=get_current_time() + MAILED_CODE_LIFETIME,
        )
    )
    await session.flush()
    return compose_sign_in_mail(settings, email, token, code)


async def _check_link(session: AsyncSession, token: str) -> SignInToken:
    token_hash = hash_secret(token)
    await set_lookup_key(session, token_hash)
    row = await session.scalar(
        _select_unexpired_tokens().where(SignInToken.token_hash == token_hash)
    )
    if row is None:
        raise CountedAttemptError(ErrorCode.LINK_INVALID, "The token is unknown, spent or expired.")
    return row


async def _check_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> SignInToken:
    await set_lookup_key(session, email)
    rows = await session.scalars(
        _select_unexpired_tokens()
        .where(SignInToken.email == email)
        .order_by(SignInToken.expires_at.desc())
        .limit(ACCEPTED_CODE_COUNT)
    )
    candidates = [row for row in rows if row.failed_attempt_count < MAX_CODE_ATTEMPT_COUNT]
    code_hash = _hash_code(settings, email, code)
    for row in candidates:
        if hmac.compare_digest(row.code_hash, code_hash):
            return row
    for row in candidates:
        row.failed_attempt_count += 1
    raise CountedAttemptError(
        ErrorCode.CODE_INVALID, "The code is wrong, spent, expired or out of attempts."
    )


async def check_mailbox_proof(
    session: AsyncSession, settings: Settings, limiter: RateLimiter, proof: MailboxProof
) -> SignInToken:
    """Lock and return the token that `proof` names, without consuming it."""
    if proof.email is None or proof.code is None:
        return await _check_link(session, proof.token or "")
    async with limiter.limit_failures(session, CODE_FAILURE_LIMIT, proof.email):
        return await _check_code(session, settings, proof.email, proof.code)


async def consume_token(session: AsyncSession, token: SignInToken) -> None:
    await set_lookup_key(session, token.token_hash)
    await session.delete(token)
    await session.flush()
