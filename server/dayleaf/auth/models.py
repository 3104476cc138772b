from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.accounts.models import Account
from dayleaf.clock import get_current_time
from dayleaf.database import Base, create_enum_type


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DENIED = "denied"


class SignInToken(Base):
    """One sign-in mail. Consuming either its link or its code deletes the row."""

    __tablename__ = "sign_in_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class DeviceColumns:
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID]
    device_name: Mapped[str]
    platform: Mapped[Platform] = mapped_column(create_enum_type(Platform, "device_platform"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeviceSession(DeviceColumns, Base):
    __tablename__ = "device_sessions"

    renewed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Sign-ins of other devices after this time are shown to this device as notices.
    notices_read_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]


class DeviceApproval(DeviceColumns, Base):
    """A new device that proved the mailbox and awaits approval from a signed-in device."""

    __tablename__ = "device_approvals"

    status: Mapped[ApprovalStatus] = mapped_column(
        create_enum_type(ApprovalStatus, "approval_status"), default=ApprovalStatus.PENDING
    )
    confirmation_code: Mapped[str]
    expires_at: Mapped[datetime]
