from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayleaf.accounts.models import Account
from dayleaf.database import Base, create_enum_type
from dayleaf.payments.models import Payment, PaymentStatus


class BookingStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    SAMPLE_COLLECTED = "sample_collected"
    IN_TRANSIT = "in_transit"
    AT_LAB = "at_lab"
    REPORT_READY = "report_ready"
    CANCELLED = "cancelled"


class CancelReason(StrEnum):
    """The server sets the last two."""

    TRAVEL = "travel"
    SCHEDULE_CONFLICT = "schedule_conflict"
    BOOKED_BY_MISTAKE = "booked_by_mistake"
    NO_LONGER_NEEDED = "no_longer_needed"
    OTHER = "other"
    HOLD_EXPIRED = "hold_expired"
    ACCOUNT_DELETED = "account_deleted"


class Booking(Base):
    """Only state_machine.py changes the status, the slot and the refunds."""

    __tablename__ = "bookings"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "slot_start", "id"),
        Index(None, "slot_start", "id"),
        Index(None, "hold_expires_at", postgresql_where=text("status = 'pending_payment'")),
        # Enum equality is not leakproof, so under row-level security a status can select a partial
        # index, but cannot be an index condition.
        Index(
            "ix_bookings_unfinished",
            "slot_start",
            "id",
            postgresql_where=text(
                "status <> 'cancelled' AND (status <> 'report_ready' OR report_uploaded_at IS NULL)"
            ),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, unique=True)
    idempotency_key: Mapped[UUID]
    request_hash: Mapped[str]
    status: Mapped[BookingStatus] = mapped_column(create_enum_type(BookingStatus, "booking_status"))
    encrypted_details: Mapped[bytes]
    slot_start: Mapped[datetime]
    slot_end: Mapped[datetime]
    lab_time_zone: Mapped[str]
    amount_minor: Mapped[int]
    currency: Mapped[str]
    reschedule_count: Mapped[int]
    created_at: Mapped[datetime]
    hold_expires_at: Mapped[datetime]
    confirmed_at: Mapped[datetime | None]
    sample_collected_at: Mapped[datetime | None]
    in_transit_at: Mapped[datetime | None]
    at_lab_at: Mapped[datetime | None]
    report_ready_at: Mapped[datetime | None]
    report_uploaded_at: Mapped[datetime | None]
    moved_by_lab_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[CancelReason | None] = mapped_column(
        create_enum_type(CancelReason, "cancel_reason")
    )

    payments: Mapped[list[Payment]] = relationship(lazy="selectin", order_by=Payment.created_at)

    @property
    def successful_payment(self) -> Payment | None:
        payments = (item for item in self.payments if item.status is PaymentStatus.SUCCEEDED)
        return next(payments, None)


class BookingReport(Base):
    __tablename__ = "booking_reports"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "booking_id"], [Booking.user_id, Booking.id], ondelete="CASCADE"
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(primary_key=True)
    byte_count: Mapped[int]
    encrypted_content: Mapped[bytes]
