"""The recovery code, which keeps a mailbox from being enough to sign in."""

import hmac
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Account, MailboxKind
from dayleaf.accounts.service import enter_account, lock_account
from dayleaf.codes import format_code, generate_code, hash_secret
from dayleaf.errors import CountedAttemptError, ErrorCode
from dayleaf.rate_limits.service import RateLimit, RateLimiter

# 98 bits of entropy.
RECOVERY_CODE_LENGTH = 20
RECOVERY_FAILURE_LIMIT = RateLimit("recovery_codes", max_count=10)


def _is_matching_code(recovery_code: str, expected_hash: str | None) -> bool:
    return hmac.compare_digest(hash_secret(recovery_code), expected_hash or "")


def _create_mismatch_error() -> CountedAttemptError:
    return CountedAttemptError(ErrorCode.RECOVERY_CODE_INVALID, "recovery_code does not match.")


async def issue_recovery_code(session: AsyncSession, user_id: UUID) -> str:
    """Return a new code. It has no effect until confirm_recovery_code receives it."""
    recovery_code = generate_code(RECOVERY_CODE_LENGTH)
    account = await lock_account(session, user_id)
    account.unconfirmed_recovery_code_hash = hash_secret(recovery_code)
    return format_code(recovery_code)


async def confirm_recovery_code(
    session: AsyncSession, limiter: RateLimiter, user_id: UUID, recovery_code: str
) -> Account:
    """Activate the issued code in place of the previous one. A retry succeeds too."""
    account = await lock_account(session, user_id)
    if account.unconfirmed_recovery_code_hash is None:
        await check_recovery_code(session, limiter, user_id, recovery_code)
    elif _is_matching_code(recovery_code, account.unconfirmed_recovery_code_hash):
        account.recovery_code_hash = account.unconfirmed_recovery_code_hash
        account.unconfirmed_recovery_code_hash = None
    else:
        raise _create_mismatch_error()
    return account


async def check_recovery_code(
    session: AsyncSession, limiter: RateLimiter, user_id: UUID, recovery_code: str
) -> None:
    account = await lock_account(session, user_id)
    async with limiter.limit_failures(session, RECOVERY_FAILURE_LIMIT, str(user_id)):
        if not _is_matching_code(recovery_code, account.recovery_code_hash):
            raise _create_mismatch_error()


async def authenticate_by_recovery_code(
    session: AsyncSession, limiter: RateLimiter, email: str, recovery_code: str
) -> Account:
    """Enter the account of `email`. An unknown address fails exactly like a wrong code."""
    # Counted per network, or anyone who knows the address could exhaust the member's attempts.
    subject = f"{email} {limiter.client_network}"
    async with limiter.limit_failures(session, RECOVERY_FAILURE_LIMIT, subject):
        account = await enter_account(session, email)
        if account is None or not _is_matching_code(recovery_code, account.recovery_code_hash):
            raise _create_mismatch_error()
    return account


async def confirm_personal_email(session: AsyncSession, user_id: UUID) -> Account:
    account = await lock_account(session, user_id)
    account.mailbox_kind = MailboxKind.PERSONAL
    account.recovery_code_hash = None
    account.unconfirmed_recovery_code_hash = None
    return account
