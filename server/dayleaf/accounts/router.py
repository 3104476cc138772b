from fastapi import APIRouter

from dayleaf.accounts import models
from dayleaf.accounts.email_change import finish_email_change, start_email_change
from dayleaf.accounts.schemas import Account, CodeRequest, EmailChangeRequest
from dayleaf.accounts.service import describe_account, lock_account
from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.dependencies import AppMailer, AppSettings
from dayleaf.mail.service import commit_and_send
from dayleaf.rate_limits.service import ClientRateLimiter

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(caller: CurrentCaller, session: CallerTransaction) -> Account:
    return await describe_account(session, await session.get_one(models.Account, caller.user_id))


@router.post("/account/email-change", status_code=204)
async def request_email_change(
    body: EmailChangeRequest,
    caller: CurrentCaller,
    session: CallerTransaction,
    settings: AppSettings,
    limiter: ClientRateLimiter,
    mailer: AppMailer,
) -> None:
    """Mail a code to the new address."""
    account = await lock_account(session, caller.user_id)
    await limiter.count_mail(session, body.new_email)
    mail = await start_email_change(session, settings, account, body)
    await commit_and_send(session, mailer, mail)


@router.post("/account/email-change/confirm")
async def confirm_email_change(
    body: CodeRequest, caller: CurrentCaller, session: CallerTransaction, settings: AppSettings
) -> Account:
    account = await lock_account(session, caller.user_id)
    await finish_email_change(session, settings, account, body.code)
    return await describe_account(session, account)
