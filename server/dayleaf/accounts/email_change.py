"""Moving an account to another address. The old mailbox is neither asked nor told."""

import hmac

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Account, EmailChange, MailboxKind
from dayleaf.accounts.schemas import EmailChangeRequest
from dayleaf.auth.models import DeviceApproval
from dayleaf.clock import get_current_time
from dayleaf.codes import compute_hmac, generate_short_code
from dayleaf.errors import ApiError, CountedAttemptError, ErrorCode
from dayleaf.mail.mailer import Mail
from dayleaf.mail.service import (
    MAILED_CODE_LIFETIME,
    MAX_CODE_ATTEMPT_COUNT,
    compose_email_change_mail,
)
from dayleaf.settings import Settings

CODE_INVALID_MESSAGE = "The code is wrong, expired or out of attempts."


def _hash_code(settings: Settings, new_email: str, code: str) -> str:
    return compute_hmac(settings, "email_change", new_email, code)


async def start_email_change(
    session: AsyncSession, settings: Settings, account: Account, request: EmailChangeRequest
) -> Mail:
    """Replace any pending change. Whether new_email is taken is revealed only at confirmation."""
    if request.new_email == account.email:
        raise ApiError(ErrorCode.EMAIL_UNCHANGED, "new_email equals the current address.")
    code = generate_short_code()
    await session.merge(
        EmailChange(
            user_id=account.id,
            new_email=request.new_email,
            is_personal=request.is_personal,
            code_hash=_hash_code(settings, request.new_email, code),
            failed_attempt_count=0,
            expires_at=get_current_time() + MAILED_CODE_LIFETIME,
        )
    )
    return compose_email_change_mail(settings, request.new_email, code)


async def finish_email_change(
    session: AsyncSession, settings: Settings, account: Account, code: str
) -> None:
    """Apply the pending change. The lock on `account` serializes attempts."""
    change = await session.get(EmailChange, account.id)
    if (
        change is None
        or change.expires_at <= get_current_time()
        or change.failed_attempt_count >= MAX_CODE_ATTEMPT_COUNT
    ):
        raise CountedAttemptError(ErrorCode.CODE_INVALID, CODE_INVALID_MESSAGE)
    if not hmac.compare_digest(change.code_hash, _hash_code(settings, change.new_email, code)):
        change.failed_attempt_count += 1
        raise CountedAttemptError(ErrorCode.CODE_INVALID, CODE_INVALID_MESSAGE)

    account.email = change.new_email
    account.mailbox_kind = MailboxKind.PERSONAL if change.is_personal else MailboxKind.WORK
    try:
        await session.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "Another account uses new_email.") from None
    await session.delete(change)
    # These requests proved the old mailbox.
    await session.execute(delete(DeviceApproval).where(DeviceApproval.user_id == account.id))
