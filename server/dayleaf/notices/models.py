from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.accounts.models import Account
from dayleaf.database import Base, create_enum_type


class NoticeKind(StrEnum):
    VISIT_REMINDER = "visit_reminder"
    BOOKING_CHANGED = "booking_changed"
    REPORT_READY = "report_ready"
    CONSULTATION_MESSAGE = "consultation_message"
    CONSULTATION_CLOSED = "consultation_closed"


class Notice(Base):
    """An unread update about a booking or a consultation. Reading it deletes the row."""

    __tablename__ = "notices"
    __table_args__ = (UniqueConstraint("user_id", "resource_id", "kind"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[NoticeKind] = mapped_column(create_enum_type(NoticeKind, "notice_kind"))
    resource_id: Mapped[UUID]
    created_at: Mapped[datetime]
