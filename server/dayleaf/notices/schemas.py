from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.notices.models import NoticeKind


class UpdateNotice(BaseModel, from_attributes=True):
    id: UUID
    kind: NoticeKind
    resource_id: UUID = Field(description="The id of the booking or the consultation.")
    created_at: datetime
