from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.accounts.models import Account
from dayleaf.database import Base, create_enum_type


class ReminderKind(StrEnum):
    HABIT = "habit"
    MEDICATION = "medication"
    VISIT = "visit"
    CHECKIN = "checkin"


class Reminder(Base):
    """A reminder that the server may have to send. Phones schedule every kind but `visit` alone."""

    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("user_id", "ref_id"),
        Index(None, "fire_at", postgresql_where=text("NOT sent")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ReminderKind] = mapped_column(create_enum_type(ReminderKind, "reminder_kind"))
    ref_id: Mapped[UUID]
    fire_at: Mapped[datetime]
    # Also true when fire_at passed and a phone, not the server, delivered the reminder.
    sent: Mapped[bool] = mapped_column(default=False)
    scheduling_session_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)


class VisitPreferences(Base):
    """As last reported by any of the member's phones."""

    __tablename__ = "visit_preferences"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    time_zone: Mapped[str | None]
    is_reminder_enabled: Mapped[bool] = mapped_column(default=True)
