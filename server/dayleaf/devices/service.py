"""What a signed-in device sees of the account's other devices."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.approvals import match_pending_approvals
from dayleaf.auth.caller import Caller
from dayleaf.auth.models import DeviceApproval, DeviceSession
from dayleaf.auth.sessions import match_active_sessions
from dayleaf.devices.schemas import Notices, PendingApproval, SignedInDevice, SignInNotice
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.notices.service import list_updates

MAX_NOTICE_COUNT = 50


async def list_devices(session: AsyncSession, caller: Caller) -> list[SignedInDevice]:
    rows = await session.scalars(
        select(DeviceSession)
        .where(match_active_sessions(caller.user_id))
        .order_by(DeviceSession.id != caller.session_id, DeviceSession.renewed_at.desc())
    )
    return [
        SignedInDevice(
            id=row.id,
            device_name=row.device_name,
            platform=row.platform,
            created_at=row.created_at,
            renewed_at=row.renewed_at,
            is_current=row.id == caller.session_id,
        )
        for row in rows
    ]


async def list_notices(session: AsyncSession, caller: Caller) -> Notices:
    """Revoked sessions are listed too, so that signing out does not hide a sign-in."""
    current = await session.get_one(DeviceSession, (caller.user_id, caller.session_id))
    sign_ins = await session.scalars(
        select(DeviceSession)
        .where(
            DeviceSession.user_id == caller.user_id,
            DeviceSession.id != current.id,
            DeviceSession.created_at > current.notices_read_at,
        )
        .order_by(DeviceSession.created_at)
        .limit(MAX_NOTICE_COUNT)
    )
    approvals = await session.scalars(
        select(DeviceApproval)
        .where(match_pending_approvals(caller.user_id))
        .order_by(DeviceApproval.created_at.desc())
        .limit(MAX_NOTICE_COUNT)
    )
    return Notices(
        sign_ins=[SignInNotice.model_validate(row) for row in sign_ins],
        approvals=[PendingApproval.model_validate(row) for row in approvals],
        updates=await list_updates(session, caller.user_id, MAX_NOTICE_COUNT),
    )


async def mark_notices_read(session: AsyncSession, caller: Caller, session_id: UUID) -> None:
    noticed = await session.get(DeviceSession, (caller.user_id, session_id))
    if noticed is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The account has no session {session_id}.")
    current = await session.get_one(DeviceSession, (caller.user_id, caller.session_id))
    current.notices_read_at = max(current.notices_read_at, noticed.created_at)
