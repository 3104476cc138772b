from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints, model_validator

from dayleaf.bookings.details import BookedTest, Contact
from dayleaf.bookings.models import BookingStatus, CancelReason
from dayleaf.errors import ErrorCode
from dayleaf.payments.schemas import PaymentSummary, Refund
from dayleaf.reminders.schemas import TimeZoneName
from dayleaf.sync.fields import Timestamp


class BookingRequest(BaseModel):
    idempotency_key: UUID = Field(description="Make a new one whenever another field changes.")
    test_ids: list[UUID] = Field(min_length=1, max_length=20)
    contact: Contact
    slot_start: Timestamp
    expected_amount_minor: int = Field(description="The total that the member was shown.")
    time_zone: TimeZoneName


class SlotRequest(BaseModel):
    slot_start: Timestamp


class CancelRequest(BaseModel):
    reason: Literal["travel", "schedule_conflict", "booked_by_mistake", "no_longer_needed", "other"]
    note: Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)] | None = Field(
        default=None, description="Required when reason is other."
    )
    expected_refund_minor: int = Field(description="The quote that the member was shown.")

    @model_validator(mode="after")
    def check_note(self) -> Self:
        if self.reason == "other" and not self.note:
            raise ValueError("note is required when reason is other")
        return self


class ActionState(BaseModel):
    is_allowed: bool
    reason: ErrorCode | None = Field(description="The error that the action's route would return.")


class MemberActions(BaseModel):
    pay: ActionState
    cancel: ActionState
    reschedule: ActionState
    view_receipt: ActionState
    view_report: ActionState


class TimelineStage(BaseModel):
    status: BookingStatus
    reached_at: datetime | None


class BookingBase(BaseModel):
    id: UUID
    status: BookingStatus
    tests: list[BookedTest]
    contact: Contact
    slot_start: datetime
    slot_end: datetime
    lab_time_zone: str
    slot_utc_offset_minutes: int = Field(description="Of `lab_time_zone` at `slot_start`.")
    amount_minor: int
    currency: str
    created_at: datetime
    hold_expires_at: datetime = Field(description="Applies while the status is pending_payment.")
    timeline: list[TimelineStage] = Field(description="The five stages from confirmed, in order.")
    payment: PaymentSummary | None = Field(description="The successful one, or else the newest.")
    refunds: list[Refund] = Field(description="One at most, unless a payment was unapplied.")
    reschedule_count: int
    moved_by_lab_at: datetime | None = Field(description="Set when the lab chose this slot.")
    cancelled_at: datetime | None
    cancel_reason: CancelReason | None


class MemberBooking(BookingBase):
    cancel_note: str | None
    actions: MemberActions


class MemberBookingPage(BaseModel):
    bookings: list[MemberBooking]
    next_cursor: UUID | None


class RefundQuote(BaseModel):
    paid_minor: int
    refund_minor: int
    refund_percent: int = Field(description="100 or 50, and 0 for an unpaid booking.")
    currency: str
    full_refund_until: datetime


class QuotedCancellation(BaseModel):
    booking: MemberBooking
    quote: RefundQuote


class DeletionPreview(BaseModel):
    cancellations: list[QuotedCancellation]
    in_progress_count: int = Field(
        description="Bookings that can no longer be cancelled and have no report yet."
    )
