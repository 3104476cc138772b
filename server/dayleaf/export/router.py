from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from dayleaf.auth.caller import CallerTransaction, CurrentCaller, SessionClaims, load_caller
from dayleaf.auth.tokens import TokenClaims
from dayleaf.clock import get_current_time
from dayleaf.database import Database
from dayleaf.dependencies import AppDatabase, MasterCipher
from dayleaf.export.service import start_export
from dayleaf.rate_limits.service import ClientRateLimiter, RateLimit

ZIP_MEDIA_TYPE = "application/zip"
EXPORT_LIMIT = RateLimit("exports_per_account", max_count=30)

router = APIRouter(tags=["privacy"])


async def abort_when_session_ends(
    chunks: AsyncGenerator[bytes, None], database: Database, claims: TokenClaims
) -> AsyncIterator[bytes]:
    """A stalled download reads its next batch late, possibly after the device was revoked."""
    async with aclosing(chunks):
        async for chunk in chunks:
            async with database.begin_request(claims.user_id) as session:
                await load_caller(session, claims)
            yield chunk


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def export_account(
    caller: CurrentCaller,
    claims: SessionClaims,
    session: CallerTransaction,
    database: AppDatabase,
    master_cipher: MasterCipher,
    limiter: ClientRateLimiter,
) -> StreamingResponse:
    """Stream a ZIP with one JSON file per entity."""
    await limiter.count_attempt(session, EXPORT_LIMIT, str(caller.user_id))
    file_name = f"dayleaf-export-{get_current_time():%Y-%m-%d}.zip"
    chunks = await start_export(session, database, master_cipher, caller.user_id)
    return StreamingResponse(
        abort_when_session_ends(chunks, database, claims),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
