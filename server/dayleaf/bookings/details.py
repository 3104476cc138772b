"""The part of a booking that is stored encrypted under the member's key."""

from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from dayleaf.bookings.models import Booking
from dayleaf.encryption.cipher import Cipher

# 5 to 20 digits, with the usual separators.
PHONE_PATTERN = r"^\+?[ ()./-]*([0-9][ ()./-]*){5,20}$"


class Contact(BaseModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
    address: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=300)]
    address_details: Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)] = (
        Field(description="Flat, floor or directions. May be empty.")
    )
    phone: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=32, pattern=PHONE_PATTERN)
    ]


class BookedTest(BaseModel, from_attributes=True):
    """A catalogue entry as it was when the booking was made."""

    id: UUID
    name: str
    contents: list[str]
    prep: str
    price_minor: int


class BookingDetails(BaseModel):
    lab_name: str
    tests: list[BookedTest]
    contact: Contact
    cancel_note: str | None = None


def _get_context(booking: Booking) -> str:
    return f"booking/{booking.id}"


def read_details(booking: Booking, cipher: Cipher) -> BookingDetails:
    plaintext = cipher.decrypt(booking.encrypted_details, _get_context(booking))
    return BookingDetails.model_validate_json(plaintext)


def write_details(booking: Booking, cipher: Cipher, details: BookingDetails) -> None:
    plaintext = details.model_dump_json().encode()
    booking.encrypted_details = cipher.encrypt(plaintext, _get_context(booking))
