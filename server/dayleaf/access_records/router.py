from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dayleaf.access_records.schemas import AccessRecordPage
from dayleaf.access_records.service import load_access_page
from dayleaf.auth.caller import CallerTransaction, CurrentCaller

router = APIRouter(tags=["privacy"])


@router.get("/access-records")
async def list_access_records(
    caller: CurrentCaller,
    session: CallerTransaction,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> AccessRecordPage:
    """List each time that staff opened or changed the caller's data, newest first."""
    return await load_access_page(session, caller.user_id, cursor, limit)
