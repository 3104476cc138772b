from dataclasses import replace

from fastapi import APIRouter

from dayleaf.accounts.email_change import finish_email_change, start_email_change
from dayleaf.auth import approvals, service, sessions
from dayleaf.auth.caller import (
    BearerCredentials,
    CallerTransaction,
    CurrentCaller,
    SessionClaims,
    load_caller,
)
from dayleaf.auth.mailbox_proof import issue_sign_in_mail
from dayleaf.auth.schemas import (
    ApprovalResult,
    ApprovalToken,
    LinkRequest,
    MailboxProof,
    RecoveryConfirmation,
    RecoveryRequest,
    SessionToken,
    SignIn,
    StartedApproval,
    VerifyRequest,
)
from dayleaf.auth.tokens import decode_token
from dayleaf.dependencies import AnonymousTransaction, AppDatabase, AppMailer, AppSettings
from dayleaf.mail.service import commit_and_send
from dayleaf.protection.service import authenticate_by_recovery_code
from dayleaf.rate_limits.service import ClientRateLimiter

router = APIRouter(tags=["auth"])


@router.post("/auth/link", status_code=204)
async def request_link(
    body: LinkRequest,
    session: AnonymousTransaction,
    settings: AppSettings,
    limiter: ClientRateLimiter,
    mailer: AppMailer,
) -> None:
    """Mail a one-time link and a 6-digit code."""
    await limiter.count_mail(session, body.email)
    await commit_and_send(session, mailer, await issue_sign_in_mail(session, settings, body.email))


@router.post("/auth/verify", openapi_extra={"security": [{}]})
async def verify_sign_in(
    body: VerifyRequest,
    session: AnonymousTransaction,
    settings: AppSettings,
    limiter: ClientRateLimiter,
    credentials: BearerCredentials,
) -> SignIn:
    """Sign in, creating the account on first use.

    The Bearer token is optional. The device's expired one stands in for the recovery code.
    """
    claims = decode_token(settings, "session", credentials.credentials) if credentials else None
    return await service.sign_in(session, settings, limiter, body, claims)


@router.post("/auth/renew")
async def renew_session(
    caller: CurrentCaller, session: CallerTransaction, settings: AppSettings
) -> SessionToken:
    token = await sessions.renew_session(session, settings, caller.user_id, caller.session_id)
    return SessionToken(session_token=token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(claims: SessionClaims, database: AppDatabase) -> None:
    """Also accepts an expired token, which would otherwise remain valid as a second factor."""
    async with database.begin_request(claims.user_id) as session:
        caller = await load_caller(session, replace(claims, is_expired=False))
        await sessions.revoke_session(session, caller.user_id, caller.session_id)


@router.post("/auth/approval")
async def request_approval(
    body: MailboxProof,
    session: AnonymousTransaction,
    settings: AppSettings,
    limiter: ClientRateLimiter,
) -> StartedApproval:
    """Spend the link or code, and ask the account's signed-in devices to approve this one."""
    return await approvals.start_approval(session, settings, limiter, body)


@router.post("/auth/approval/poll")
async def poll_approval(
    body: ApprovalToken, session: AnonymousTransaction, settings: AppSettings
) -> ApprovalResult:
    return await approvals.poll_approval(session, settings, body.approval_token)


@router.post("/auth/recovery", status_code=204)
async def request_recovery(
    body: RecoveryRequest,
    session: AnonymousTransaction,
    settings: AppSettings,
    limiter: ClientRateLimiter,
    mailer: AppMailer,
) -> None:
    """For a member without the old mailbox: mail a code to the new address."""
    async with limiter.limit_client_failures(session):
        account = await authenticate_by_recovery_code(
            session, limiter, body.email, body.recovery_code
        )
    await limiter.count_mail(session, body.new_email)
    mail = await start_email_change(session, settings, account, body)
    await commit_and_send(session, mailer, mail)


@router.post("/auth/recovery/confirm")
async def confirm_recovery(
    body: RecoveryConfirmation,
    session: AnonymousTransaction,
    settings: AppSettings,
    limiter: ClientRateLimiter,
) -> SignIn:
    """Move the account to the new address and sign this device in."""
    async with limiter.limit_client_failures(session):
        account = await authenticate_by_recovery_code(
            session, limiter, body.email, body.recovery_code
        )
        await finish_email_change(session, settings, account, body.code)
    return await sessions.open_session(session, settings, account, body.device)
