"""The lifecycle of device sessions."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Account
from dayleaf.accounts.service import describe_account
from dayleaf.auth.models import DeviceApproval, DeviceSession
from dayleaf.auth.schemas import DeviceIdentity, SignIn
from dayleaf.auth.tokens import encode_session_token
from dayleaf.clock import get_current_time
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.settings import Settings


def match_active_sessions(user_id: UUID) -> ColumnElement[bool]:
    return and_(DeviceSession.user_id == user_id, DeviceSession.revoked_at.is_(None))


async def open_session(
    session: AsyncSession, settings: Settings, account: Account, device: DeviceIdentity
) -> SignIn:
    # The device's previous session is deleted, not revoked: a request still in flight with the
    # old token would otherwise wipe the device.
    previous_read_time = await session.scalar(
        delete(DeviceSession)
        .where(match_active_sessions(account.id), DeviceSession.device_id == device.id)
        .returning(DeviceSession.notices_read_at)
    )
    device_session = DeviceSession(
        user_id=account.id,
        device_id=device.id,
        device_name=device.name,
        platform=device.platform,
        notices_read_at=previous_read_time or get_current_time(),
    )
    session.add(device_session)
    await session.flush()
    return SignIn(
        session_token=encode_session_token(settings, account.id, device_session.id),
        account=await describe_account(session, account),
    )


async def renew_session(
    session: AsyncSession, settings: Settings, user_id: UUID, session_id: UUID
) -> str:
    """Issue a fresh token. Earlier ones stay valid, so a lost reply signs no one out."""
    await session.execute(
        update(DeviceSession)
        .where(match_active_sessions(user_id), DeviceSession.id == session_id)
        .values(renewed_at=get_current_time())
    )
    return encode_session_token(settings, user_id, session_id)


async def revoke_session(session: AsyncSession, user_id: UUID, session_id: UUID) -> None:
    revoked_id = await session.scalar(
        update(DeviceSession)
        .where(DeviceSession.user_id == user_id, DeviceSession.id == session_id)
        .values(revoked_at=get_current_time())
        .returning(DeviceSession.id)
    )
    if revoked_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The account has no session {session_id}.")


async def revoke_all_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(DeviceSession)
        .where(match_active_sessions(user_id))
        .values(revoked_at=get_current_time())
    )
    # An approved request would otherwise still turn into a session.
    await session.execute(delete(DeviceApproval).where(DeviceApproval.user_id == user_id))
