from uuid import UUID

from fastapi import APIRouter

from dayleaf.accounts.schemas import CodeRequest
from dayleaf.auth import approvals
from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.auth.sessions import revoke_session
from dayleaf.devices import service
from dayleaf.devices.schemas import Notices, SignedInDevice
from dayleaf.rate_limits.service import ClientRateLimiter

router = APIRouter(tags=["devices"])


@router.get("/account/devices")
async def list_devices(caller: CurrentCaller, session: CallerTransaction) -> list[SignedInDevice]:
    """The current device comes first, then the most recently used."""
    return await service.list_devices(session, caller)


@router.delete("/account/devices/{session_id}", status_code=204)
async def revoke_device(
    session_id: UUID, caller: CurrentCaller, session: CallerTransaction
) -> None:
    # A stolen device may have approved another one, which no list shows until it signs in.
    await approvals.withdraw_granted_approvals(session, caller.user_id)
    await revoke_session(session, caller.user_id, session_id)


@router.get("/account/notices")
async def list_notices(caller: CurrentCaller, session: CallerTransaction) -> Notices:
    """Sign-ins that this device has not read, oldest first, and devices awaiting approval."""
    return await service.list_notices(session, caller)


@router.post("/account/notices/{session_id}/read", status_code=204)
async def mark_notices_read(
    session_id: UUID, caller: CurrentCaller, session: CallerTransaction
) -> None:
    """Mark this sign-in and all earlier ones as read, on this device only."""
    await service.mark_notices_read(session, caller, session_id)


@router.post("/account/approvals/{approval_id}/approve", status_code=204)
async def approve_device(
    approval_id: UUID,
    body: CodeRequest,
    caller: CurrentCaller,
    session: CallerTransaction,
    limiter: ClientRateLimiter,
) -> None:
    """`code` is the confirmation code that the new device shows."""
    await approvals.approve_device(session, limiter, caller.user_id, approval_id, body.code)


@router.post("/account/approvals/{approval_id}/deny", status_code=204)
async def deny_device(approval_id: UUID, caller: CurrentCaller, session: CallerTransaction) -> None:
    await approvals.deny_device(session, caller.user_id, approval_id)
