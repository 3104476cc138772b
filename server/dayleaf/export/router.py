from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.clock import get_current_time
from dayleaf.dependencies import AppDatabase, MasterCipher
from dayleaf.export.service import start_export
from dayleaf.rate_limits.service import ClientRateLimiter, RateLimit

ZIP_MEDIA_TYPE = "application/zip"
EXPORT_LIMIT = RateLimit("exports_per_account", max_count=30)

router = APIRouter(tags=["privacy"])


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def export_account(
    caller: CurrentCaller,
    session: CallerTransaction,
    database: AppDatabase,
    master_cipher: MasterCipher,
    limiter: ClientRateLimiter,
) -> StreamingResponse:
    """Stream a ZIP with one JSON file per entity."""
    await limiter.count_attempt(session, EXPORT_LIMIT, str(caller.user_id))
    file_name = f"dayleaf-export-{get_current_time():%Y-%m-%d}.zip"
    return StreamingResponse(
        await start_export(session, database, master_cipher, caller.user_id),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
