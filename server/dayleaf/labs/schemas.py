from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.bookings.details import Contact
from dayleaf.payments.money import EXPONENT_EXCEPTIONS


class CatalogueTest(BaseModel, from_attributes=True):
    id: UUID
    name: str
    category: str
    description: str
    contents: list[str] = Field(description="What a test measures, or a package's test names.")
    included_test_ids: list[UUID] = Field(description="Not empty for a package.")
    prep: str = Field(description="Empty when no preparation is needed.")
    price_minor: int
    currency: str = Field(
        description="An ISO 4217 code. Its exponent is 2, unless `x-exponents` lists it.",
        json_schema_extra={
            "x-exponents": {str(exponent): codes for exponent, codes in EXPONENT_EXCEPTIONS.items()}
        },
    )


class BookingTerms(BaseModel):
    hold_minutes: int
    full_refund_notice_hours: int
    late_refund_percent: int
    reschedule_notice_hours: int
    max_reschedule_count: int


class LabOverview(BaseModel):
    is_booking_available: bool = Field(
        description="False without a payment gateway, opening hours or a catalogue."
    )
    name: str | None
    time_zone: str | None
    terms: BookingTerms
    last_contact: Contact | None = Field(description="From the member's newest booking.")


class SlotAvailability(BaseModel):
    start: datetime
    end: datetime
    utc_offset_minutes: int = Field(description="Of the lab's time zone at `start`.")
    is_available: bool


class SlotDay(BaseModel):
    date: date
    is_closed: bool
    slots: list[SlotAvailability]


class SlotCalendar(BaseModel):
    time_zone: str = Field(description="The lab's IANA zone, in which `date` is a day.")
    days: list[SlotDay]
