from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.clock import get_current_time
from dayleaf.database import Base, create_enum_type
from dayleaf.employers.models import Employer

DELETION_GRACE_PERIOD = timedelta(days=14)


class Role(StrEnum):
    MEMBER = "member"
    PROFESSIONAL = "professional"
    LAB_OPERATOR = "lab_operator"


class MailboxKind(StrEnum):
    UNKNOWN = "unknown"
    WORK = "work"
    PERSONAL = "personal"


class Protection(StrEnum):
    """Unless this is `off`, the mailbox alone does not sign a new device in."""

    OFF = "off"
    CHOICE_REQUIRED = "choice_required"
    ON = "on"


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(create_enum_type(Role, "account_role"), default=Role.MEMBER)
    employer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Employer.id, ondelete="SET NULL"), index=True
    )
    mailbox_kind: Mapped[MailboxKind] = mapped_column(
        create_enum_type(MailboxKind, "mailbox_kind"), default=MailboxKind.UNKNOWN
    )
    recovery_code_hash: Mapped[str | None]
    # An issued code replaces the current one only after the member confirms that it is saved.
    unconfirmed_recovery_code_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None]

    @property
    def removal_at(self) -> datetime | None:
        requested_at = self.deletion_requested_at
        return requested_at + DELETION_GRACE_PERIOD if requested_at else None

    @property
    def protection(self) -> Protection:
        if self.recovery_code_hash is not None:
            return Protection.ON
        if self.mailbox_kind is MailboxKind.WORK:
            return Protection.CHOICE_REQUIRED
        return Protection.OFF


class EmailChange(Base):
    """A requested address change that awaits the code mailed to new_email."""

    __tablename__ = "email_changes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    new_email: Mapped[str]
    is_personal: Mapped[bool]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
