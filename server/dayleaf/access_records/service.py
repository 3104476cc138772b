from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import insert, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.access_records.models import AccessAction, AccessRecord, AccessResource
from dayleaf.access_records.schemas import AccessRecordPage, AccessRecordSummary
from dayleaf.auth.caller import Caller
from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.profile.service import load_profile

UNNAMED_STAFF = "Dayleaf staff"


class Access(NamedTuple):
    member_id: UUID
    action: AccessAction
    resource: AccessResource
    resource_id: UUID


async def record_accesses(
    session: AsyncSession, master_cipher: Cipher, staff: Caller, accesses: Sequence[Access]
) -> None:
    """Write the records in the staff request's transaction, so that they commit with it."""
    if not accesses:
        return
    profile = await load_profile(session, master_cipher, staff.user_id)
    shared_values = {
        "accessed_at": get_current_time(),
        "staff_id": staff.user_id,
        # A profile name may hold NUL, which a text column cannot.
        "staff_name": profile.name.replace("\x00", "") if profile else UNNAMED_STAFF,
        "staff_role": staff.role,
    }
    records = [
        {
            "id": uuid4(),
            "user_id": access.member_id,
            "action": access.action,
            "resource": access.resource,
            "resource_id": access.resource_id,
            **shared_values,
        }
        for access in accesses
    ]
    await session.execute(insert(AccessRecord), records)


async def load_access_page(
    session: AsyncSession, user_id: UUID, cursor: UUID | None, limit: int
) -> AccessRecordPage:
    query = (
        select(AccessRecord)
        .where(AccessRecord.user_id == user_id)
        .order_by(AccessRecord.accessed_at.desc(), AccessRecord.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        previous = await session.get(AccessRecord, (user_id, cursor))
        if previous is None:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"cursor {cursor} is not an access record.")
        sort_key = tuple_(AccessRecord.accessed_at, AccessRecord.id)
        query = query.where(sort_key < (previous.accessed_at, previous.id))
    records = (await session.scalars(query)).all()
    return AccessRecordPage(
        records=[AccessRecordSummary.model_validate(record) for record in records[:limit]],
        next_cursor=records[limit - 1].id if len(records) > limit else None,
    )
