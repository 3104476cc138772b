from fastapi import APIRouter, Response

from dayleaf.auth.caller import CallerContext
from dayleaf.dependencies import AppSettings, MasterCipher
from dayleaf.sync.parsing import SyncRoute
from dayleaf.sync.schemas import SyncRequest, SyncResponse
from dayleaf.sync.service import sync_device

router = APIRouter(route_class=SyncRoute)


@router.post("/sync", response_model=SyncResponse)
async def sync_changes(
    request: SyncRequest,
    context: CallerContext,
    master_cipher: MasterCipher,
    settings: AppSettings,
) -> Response:
    """Push the device's changes and pull the next page of changes after its cursor."""
    caller, session = context
    body = await sync_device(session, master_cipher, caller, request, settings.database_epoch)
    return Response(body, media_type="application/json")
