from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, create_enum_type


class PaymentStatus(StrEnum):
    """`unapplied` is money that the booking cannot use: a wrong amount, or a second payment."""

    PENDING = "pending"
    PROCESSING = "processing"
    FAILED = "failed"
    SUCCEEDED = "succeeded"
    UNAPPLIED = "unapplied"


class RefundStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    REFUNDED = "refunded"
    FAILED = "failed"


OWED_REFUND_STATUSES = (RefundStatus.PENDING, RefundStatus.FAILED)


class PaymentColumns:
    id: Mapped[UUID] = mapped_column(primary_key=True)
    reference: Mapped[str] = mapped_column(unique=True)
    amount_minor: Mapped[int]
    currency: Mapped[str]
    refund_minor: Mapped[int]
    refund_status: Mapped[RefundStatus] = mapped_column(
        create_enum_type(RefundStatus, "refund_status")
    )
    refund_updated_at: Mapped[datetime | None]


class Payment(PaymentColumns, Base):
    """One attempt to pay for a booking. Modify it only under the booking's row lock."""

    __tablename__ = "payments"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "booking_id"], ["bookings.user_id", "bookings.id"], ondelete="CASCADE"
        ),
        CheckConstraint("refund_minor BETWEEN 0 AND amount_minor", name="refund_within_amount"),
        Index(None, "user_id", "booking_id"),
        Index(None, "id"),
        Index(
            None,
            "refund_updated_at",
            postgresql_where=text("refund_status IN ('pending', 'failed')"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    booking_id: Mapped[UUID]
    status: Mapped[PaymentStatus] = mapped_column(create_enum_type(PaymentStatus, "payment_status"))
    checkout_url: Mapped[str]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]


class RetainedPayment(PaymentColumns, Base):
    """What remains of a payment after its account is removed."""

    __tablename__ = "retained_payments"

    paid_on: Mapped[date]
