from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.bookings.models import BookingStatus
from dayleaf.bookings.schemas import ActionState, BookingBase
from dayleaf.payments.schemas import Refund

LabDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2199, 12, 31))]


class BookingFilter(BaseModel):
    date: LabDate | None = Field(default=None, description="The slot's day in the lab's zone.")
    status: list[BookingStatus] = Field(default=[], description="Any of these; empty for all.")
    has_report: bool | None = None
    cursor: UUID | None = None
    limit: int = Field(default=50, ge=1, le=100)


class AdvanceRequest(BaseModel):
    status: Literal["sample_collected", "in_transit", "at_lab", "report_ready"] = Field(
        description="The booking's `next_status` as the operator saw it."
    )


class RefundStatusRequest(BaseModel):
    status: Literal["refunded", "failed", "pending"] = Field(
        description="`pending` retries a failed refund."
    )


class OperatorActions(BaseModel):
    advance: ActionState
    move: ActionState
    upload_report: ActionState


class ConsoleBooking(BookingBase):
    next_status: BookingStatus | None
    report_uploaded_at: datetime | None
    actions: OperatorActions


class ConsoleBookingPage(BaseModel):
    bookings: list[ConsoleBooking]
    next_cursor: UUID | None


class ConsoleRefund(Refund):
    booking_id: UUID | None = Field(description="Null once the member's account is removed.")
    member_name: str | None


class StatusCount(BaseModel):
    status: BookingStatus
    booking_count: int


class ConsoleDay(BaseModel):
    date: date
    status_counts: list[StatusCount] = Field(description="Only the statuses that have a booking.")


class ConsoleSummary(BaseModel):
    lab_name: str
    time_zone: str
    today: date
    days: list[ConsoleDay]
    refunds_due_count: int
