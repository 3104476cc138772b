from uuid import UUID

from fastapi import APIRouter

from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.notices import service

router = APIRouter(tags=["notices"])


@router.delete("/account/notices/updates/{notice_id}", status_code=204)
async def dismiss_update(
    notice_id: UUID, caller: CurrentCaller, session: CallerTransaction
) -> None:
    """Remove one of the `updates` of `GET /account/notices`, on every device. Idempotent."""
    await service.dismiss_update(session, caller.user_id, notice_id)
