"""Bookings in the export: booking.json, and the PDFs that its paths name."""

from collections.abc import AsyncIterator
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from dayleaf.bookings import state_machine
from dayleaf.bookings.details import read_details
from dayleaf.bookings.models import Booking
from dayleaf.bookings.receipt import render_receipt
from dayleaf.bookings.reports import load_report
from dayleaf.bookings.views import describe_booking
from dayleaf.database import Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.payments.models import RefundStatus

BATCH_SIZE = 200


def _get_receipt_path(booking: Booking) -> str | None:
    return None if state_machine.get_receipt_refusal(booking) else f"receipts/{booking.id}.pdf"


def _get_report_path(booking: Booking) -> str | None:
    return None if state_machine.get_report_refusal(booking) else f"reports/{booking.id}.pdf"


def _render_record(booking: Booking, cipher: Cipher) -> str:
    details = read_details(booking, cipher)
    payment = booking.successful_payment
    record = {
        **describe_booking(booking, details).model_dump(exclude={"contact", "payment", "refunds"}),
        **details.contact.model_dump(),
        "user_id": booking.user_id,
        "test_ids": [test.id for test in details.tests],
        "cancel_note": details.cancel_note,
        "payment_ref": payment.reference if payment else None,
        "refund_minor": payment.refund_minor if payment else None,
        "refund_status": payment.refund_status if payment else RefundStatus.NONE,
        "receipt_url": _get_receipt_path(booking),
        "report_path": _get_report_path(booking),
    }
    return to_json(record).decode()


async def _read_bookings(database: Database, user_id: UUID) -> AsyncIterator[Booking]:
    # By id, not by slot, so that a booking moved during the download appears exactly once.
    first_query = select(Booking).filter_by(user_id=user_id).order_by(Booking.id).limit(BATCH_SIZE)
    query = first_query
    while True:
        async with database.begin_request(user_id) as session:
            bookings = (await session.scalars(query)).all()
        for booking in bookings:
            yield booking
        if len(bookings) < BATCH_SIZE:
            return
        query = first_query.where(Booking.id > bookings[-1].id)


async def read_booking_records(
    database: Database, user_id: UUID, cipher: Cipher
) -> AsyncIterator[list[str]]:
    async for booking in _read_bookings(database, user_id):
        yield [_render_record(booking, cipher)]


async def read_booking_files(
    database: Database, user_id: UUID, cipher: Cipher
) -> AsyncIterator[tuple[str, bytes]]:
    async for booking in _read_bookings(database, user_id):
        if receipt_path := _get_receipt_path(booking):
            yield receipt_path, render_receipt(booking, read_details(booking, cipher))
        if report_path := _get_report_path(booking):
            async with database.begin_request(user_id) as session:
                content = await load_report(session, cipher, booking)
            yield report_path, content
