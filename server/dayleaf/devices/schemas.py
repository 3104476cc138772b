from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from dayleaf.auth.models import Platform
from dayleaf.notices.schemas import UpdateNotice


class DeviceEvent(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    device_name: str
    platform: Platform
    created_at: datetime


class SignedInDevice(DeviceEvent):
    """`id` is the device's session, and `created_at` the time of its sign-in."""

    renewed_at: datetime = Field(description="The last use, to within about a day.")
    is_current: bool


class SignInNotice(DeviceEvent):
    """`id` is the other device's session."""

    revoked_at: datetime | None


class PendingApproval(DeviceEvent):
    expires_at: datetime


class Notices(BaseModel):
    sign_ins: list[SignInNotice]
    approvals: list[PendingApproval]
    updates: list[UpdateNotice] = Field(description="Bookings and consultations, newest first.")
