from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.access_records.models import AccessAction, AccessResource
from dayleaf.accounts.models import Role


class AccessRecordSummary(BaseModel, from_attributes=True):
    id: UUID
    accessed_at: datetime
    staff_name: str
    staff_role: Role
    action: AccessAction
    resource: AccessResource
    resource_id: UUID


class AccessRecordPage(BaseModel):
    records: list[AccessRecordSummary]
    next_cursor: UUID | None = Field(description="The cursor of the next, older page.")
