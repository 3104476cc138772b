from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.accounts.models import Account, Role
from dayleaf.database import Base, create_enum_type


class AccessAction(StrEnum):
    OPENED = "opened"
    CHANGED = "changed"


class AccessResource(StrEnum):
    BOOKING = "booking"
    REPORT = "report"
    CONSULTATION = "consultation"


class AccessRecord(Base):
    """A staff member's access to a member's data. A trigger makes the table append-only."""

    __tablename__ = "access_records"
    __table_args__ = (Index(None, "user_id", "accessed_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    accessed_at: Mapped[datetime]
    # Copied, not referenced, so that the record outlasts a change to the staff account.
    staff_id: Mapped[UUID]
    staff_name: Mapped[str]
    staff_role: Mapped[Role] = mapped_column(create_enum_type(Role, "account_role"))
    action: Mapped[AccessAction] = mapped_column(create_enum_type(AccessAction, "access_action"))
    resource: Mapped[AccessResource] = mapped_column(
        create_enum_type(AccessResource, "access_resource")
    )
    resource_id: Mapped[UUID]
