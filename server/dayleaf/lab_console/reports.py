"""The operator's upload and download of a report."""

import unicodedata

from dayleaf.access_records.models import AccessAction, AccessResource
from dayleaf.access_records.service import Access, record_accesses
from dayleaf.bookings import state_machine
from dayleaf.bookings.details import read_details
from dayleaf.bookings.models import Booking
from dayleaf.bookings.reports import load_report, store_report
from dayleaf.bookings.service import announce_released_report
from dayleaf.clock import get_current_time
from dayleaf.database import switch_user
from dayleaf.encryption.service import load_member_cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lab_console.service import Console


def _normalize_name(name: str) -> list[str]:
    """Return the words of `name`. Punctuation separates, since keyboards differ in apostrophes."""
    characters = unicodedata.normalize("NFKC", name).casefold()
    return "".join(
        " " if unicodedata.category(character).startswith("P") else character
        for character in characters
    ).split()


def _is_same_name(confirmed_name: str, member_name: str) -> bool:
    """Also accept `confirmed_name` as "Surname, Given name", the form that lab systems print."""
    surname, _, given_name = confirmed_name.partition(",")
    return _normalize_name(member_name) in (
        _normalize_name(confirmed_name),
        _normalize_name(f"{given_name} {surname}"),
    )


async def upload_report(
    console: Console, booking: Booking, confirmed_name: str, content: bytes
) -> None:
    state_machine.raise_refusal(state_machine.get_upload_refusal(booking))
    cipher = await load_member_cipher(console.session, console.master_cipher, booking.user_id)
    member_name = read_details(booking, cipher).contact.name
    if not _is_same_name(confirmed_name, member_name):
        raise ApiError(ErrorCode.NAME_MISMATCH, "X-Confirmed-Name is not the booking's name.")
    await store_report(console.session, cipher, booking, content)
    booking.report_uploaded_at = get_current_time()
    await announce_released_report(console.session, booking)


async def disclose_report(console: Console, booking: Booking) -> bytes:
    """The operator's only source of a report, so that none is returned without its record."""
    if booking.report_uploaded_at is None:
        raise ApiError(ErrorCode.REPORT_NOT_READY, f"Booking {booking.id} has no report.")
    access = Access(booking.user_id, AccessAction.OPENED, AccessResource.REPORT, booking.id)
    await record_accesses(console.session, console.master_cipher, console.operator, [access])
    cipher = await load_member_cipher(console.session, console.master_cipher, booking.user_id)
    async with switch_user(console.session, booking.user_id):
        return await load_report(console.session, cipher, booking)
