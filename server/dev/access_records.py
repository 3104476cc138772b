"""Access records for a member, so that the app's access history can be tried and tested."""

from datetime import timedelta
from itertools import cycle
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter
from pydantic import BaseModel, Field
from sqlalchemy import select

from dayleaf.access_records.models import AccessAction, AccessRecord, AccessResource
from dayleaf.accounts.models import Account, Role
from dayleaf.clock import get_current_time
from dayleaf.dependencies import AppDatabase
from dayleaf.fields import Email
from dev.logins import STAFF_NAME_BY_ROLE

RECORD_INTERVAL = timedelta(hours=19, minutes=7)
SAMPLE_ACCESSES = [
    (Role.LAB_OPERATOR, AccessAction.OPENED, AccessResource.BOOKING),
    (Role.LAB_OPERATOR, AccessAction.CHANGED, AccessResource.REPORT),
    (Role.PROFESSIONAL, AccessAction.OPENED, AccessResource.CONSULTATION),
]

router = APIRouter(prefix="/dev", include_in_schema=False)


class AccessRecordsRequest(BaseModel):
    email: Email
    record_count: Annotated[int, Field(ge=1, le=1000)]


@router.post("/access-records", status_code=204)
async def create_access_records(body: AccessRecordsRequest, database: AppDatabase) -> None:
    accesses = zip(range(body.record_count), cycle(SAMPLE_ACCESSES))
    async with database.begin_maintenance() as session:
        user_ids = await session.scalars(select(Account.id).where(Account.email == body.email))
        user_id = user_ids.one()
        session.add_all(
            AccessRecord(
                user_id=user_id,
                id=uuid4(),
                accessed_at=get_current_time() - index * RECORD_INTERVAL,
                staff_id=uuid4(),
                staff_name=STAFF_NAME_BY_ROLE[role],
                staff_role=role,
                action=action,
                resource=resource,
                resource_id=uuid4(),
            )
            for index, (role, action, resource) in accesses
        )
