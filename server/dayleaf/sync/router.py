from fastapi import APIRouter, Response

from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.dependencies import AppSettings, MasterCipher
from dayleaf.sync.schemas import SyncRequest, SyncResponse
from dayleaf.sync.service import sync_device

router = APIRouter()


@router.post("/sync", response_model=SyncResponse)
async def sync_changes(
    request: SyncRequest,
    caller: CurrentCaller,
    session: CallerTransaction,
    master_cipher: MasterCipher,
    settings: AppSettings,
) -> Response:
    """Push the device's changes and pull the next page of changes after its cursor."""
    body = await sync_device(session, master_cipher, caller, request, settings.database_epoch)
    return Response(body, media_type="application/json")
