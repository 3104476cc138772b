from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayleaf.accounts.models import Account
from dayleaf.database import Base, create_enum_type
from dayleaf.professionals.models import Professional


class ConsultationStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class CloseReason(StrEnum):
    """`finished` means that the professional closed the thread."""

    FINISHED = "finished"
    PROFESSIONAL_LEFT = "professional_left"
    MEMBER_LEFT = "member_left"


class Party(StrEnum):
    MEMBER = "member"
    PROFESSIONAL = "professional"


class MessageKind(StrEnum):
    TEXT = "text"
    SUMMARY = "summary"
    WITHDRAWN_SUMMARY = "withdrawn_summary"


class Consultation(Base):
    """A thread. Every write locks this row, so its messages commit in sequence order."""

    __tablename__ = "consultations"
    __table_args__ = (
        Index(
            None,
            "user_id",
            "professional_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "professional_id", "last_activity_at"),
        Index(None, "professional_id", "waiting_since", postgresql_where=text("status = 'open'")),
        Index(None, "notice_due_at", postgresql_where=text("notice_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, unique=True)
    professional_id: Mapped[UUID] = mapped_column(ForeignKey(Professional.id))
    status: Mapped[ConsultationStatus] = mapped_column(
        create_enum_type(ConsultationStatus, "consultation_status"), default=ConsultationStatus.OPEN
    )
    close_reason: Mapped[CloseReason | None] = mapped_column(
        create_enum_type(CloseReason, "close_reason")
    )
    # A copy, so that a professional needs no access to the profile.
    encrypted_member_name: Mapped[bytes]
    last_sequence: Mapped[int] = mapped_column(default=0)
    member_read_sequence: Mapped[int] = mapped_column(default=0)
    professional_read_sequence: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    last_activity_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    # The time of the member's oldest unanswered message.
    waiting_since: Mapped[datetime | None]
    access_recorded_at: Mapped[datetime | None]
    notice_due_at: Mapped[datetime | None]
    # Messages up to this one cause no further notice.
    notice_checked_sequence: Mapped[int] = mapped_column(default=0)

    professional: Mapped[Professional] = relationship(lazy="joined", innerjoin=True)

    def get_account_id(self, party: Party) -> UUID | None:
        """Return None for a revoked professional."""
        return self.user_id if party is Party.MEMBER else self.professional.account_id

    def get_read_sequence(self, party: Party) -> int:
        is_member = party is Party.MEMBER
        return self.member_read_sequence if is_member else self.professional_read_sequence


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "consultation_id"],
            [Consultation.user_id, Consultation.id],
            ondelete="CASCADE",
        ),
        UniqueConstraint("consultation_id", "sender", "client_id"),
        Index(None, "user_id", "consultation_id", postgresql_where=text("kind <> 'text'")),
    )

    # The member's id, whoever the sender is.
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    consultation_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    client_id: Mapped[UUID]
    sender: Mapped[Party] = mapped_column(create_enum_type(Party, "consultation_party"))
    kind: Mapped[MessageKind] = mapped_column(create_enum_type(MessageKind, "message_kind"))
    encrypted_content: Mapped[bytes | None]
    sent_at: Mapped[datetime]
