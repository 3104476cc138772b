"""The signed-in caller and the request's transaction. Together they cost two SQL statements."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Account, Role
from dayleaf.auth.models import DeviceSession
from dayleaf.auth.tokens import TokenClaims, decode_token
from dayleaf.dependencies import AppDatabase, AppSettings
from dayleaf.errors import ApiError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

SELECT_CALLER = (
    select(Account.role, DeviceSession.device_id, DeviceSession.revoked_at)
    .outerjoin(
        DeviceSession,
        and_(DeviceSession.user_id == Account.id, DeviceSession.id == bindparam("session_id")),
    )
    .where(Account.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    role: Role
    device_id: UUID
    session_id: UUID


async def load_caller(session: AsyncSession, claims: TokenClaims) -> Caller:
    parameters = {"user_id": claims.user_id, "session_id": claims.row_id}
    row = (await session.execute(SELECT_CALLER, parameters)).one_or_none()
    if row is None or row.revoked_at is not None:
        raise ApiError(ErrorCode.SESSION_REVOKED, "The session was revoked.")
    # session_revoked wipes the device, so a session that is merely unknown (replaced by a newer
    # sign-in, or absent from a restored backup) must not produce it.
    if row.device_id is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session is unknown.")
    if claims.is_expired:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The session token has expired.")
    return Caller(claims.user_id, row.role, row.device_id, claims.row_id)


async def get_session_claims(credentials: BearerCredentials, settings: AppSettings) -> TokenClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no Bearer token.")
    claims = decode_token(settings, "session", credentials.credentials)
    if claims is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session token is invalid.")
    return claims


# Only the signature is checked. Pass the claims to load_caller before trusting them.
SessionClaims = Annotated[TokenClaims, Depends(get_session_claims)]


async def begin_caller_transaction(
    claims: SessionClaims, database: AppDatabase
) -> AsyncIterator[tuple[Caller, AsyncSession]]:
    async with database.begin_request(claims.user_id) as session:
        yield await load_caller(session, claims), session


# scope="function" commits before the response is sent.
CallerContext = Annotated[
    tuple[Caller, AsyncSession], Depends(begin_caller_transaction, scope="function")
]


async def get_caller(context: CallerContext) -> Caller:
    return context[0]


async def get_caller_transaction(context: CallerContext) -> AsyncSession:
    return context[1]


CurrentCaller = Annotated[Caller, Depends(get_caller)]
CallerTransaction = Annotated[AsyncSession, Depends(get_caller_transaction)]


def require_role(caller: Caller, *roles: Role) -> None:
    if caller.role not in roles:
        message = f"The route requires role {' or '.join(roles)}, not {caller.role}."
        raise ApiError(ErrorCode.FORBIDDEN, message)


async def get_member(caller: CurrentCaller) -> Caller:
    require_role(caller, Role.MEMBER)
    return caller


CurrentMember = Annotated[Caller, Depends(get_member)]
