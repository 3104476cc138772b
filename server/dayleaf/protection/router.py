from fastapi import APIRouter

from dayleaf.accounts.schemas import Account
from dayleaf.accounts.service import describe_account
from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.protection import service
from dayleaf.protection.schemas import IssuedRecoveryCode, RecoveryCodeRequest
from dayleaf.rate_limits.service import ClientRateLimiter

router = APIRouter(tags=["protection"])


@router.post("/account/recovery-code")
async def issue_recovery_code(
    caller: CurrentCaller, session: CallerTransaction
) -> IssuedRecoveryCode:
    """Issue a code, shown only here. The previous one works until this one is confirmed."""
    recovery_code = await service.issue_recovery_code(session, caller.user_id)
    return IssuedRecoveryCode(recovery_code=recovery_code)


@router.post("/account/recovery-code/confirm")
async def confirm_recovery_code(
    body: RecoveryCodeRequest,
    caller: CurrentCaller,
    session: CallerTransaction,
    limiter: ClientRateLimiter,
) -> Account:
    """Activate the issued code, which turns protection on."""
    account = await service.confirm_recovery_code(
        session, limiter, caller.user_id, body.recovery_code
    )
    return await describe_account(session, account)


@router.post("/account/recovery-code/check", status_code=204)
async def check_recovery_code(
    body: RecoveryCodeRequest,
    caller: CurrentCaller,
    session: CallerTransaction,
    limiter: ClientRateLimiter,
) -> None:
    """Check that the member still has the active code, before the last device signs out."""
    await service.check_recovery_code(session, limiter, caller.user_id, body.recovery_code)


@router.post("/account/personal-email")
async def confirm_personal_email(caller: CurrentCaller, session: CallerTransaction) -> Account:
    """Record that only the member controls the mailbox, which turns protection off."""
    return await describe_account(
        session, await service.confirm_personal_email(session, caller.user_id)
    )
