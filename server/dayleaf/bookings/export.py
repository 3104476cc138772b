"""Bookings in the export: booking.json, and the PDFs that its paths name."""

from collections.abc import AsyncIterator

from pydantic_core import to_json
from sqlalchemy import select

from dayleaf.bookings import state_machine
from dayleaf.bookings.details import read_details
from dayleaf.bookings.models import Booking
from dayleaf.bookings.receipt import render_receipt
from dayleaf.bookings.reports import load_report
from dayleaf.bookings.views import describe_booking
from dayleaf.encryption.cipher import Cipher
from dayleaf.export.archive import RecordBatches
from dayleaf.export.reader import ExportReader
from dayleaf.payments.models import RefundStatus


def _get_receipt_path(booking: Booking) -> str | None:
    return None if state_machine.get_receipt_refusal(booking) else f"receipts/{booking.id}.pdf"


def _get_report_path(booking: Booking) -> str | None:
    return None if state_machine.get_report_refusal(booking) else f"reports/{booking.id}.pdf"


def _render_record(booking: Booking, cipher: Cipher) -> bytes:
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
    return to_json(record)


def _read_bookings(reader: ExportReader) -> AsyncIterator[list[Booking]]:
    return reader.read_models(select(Booking).filter_by(user_id=reader.user_id), Booking.id)


async def read_booking_records(reader: ExportReader) -> RecordBatches:
    async for bookings in _read_bookings(reader):
        yield [_render_record(booking, reader.cipher) for booking in bookings]


async def read_booking_files(reader: ExportReader) -> AsyncIterator[tuple[str, bytes]]:
    async for bookings in _read_bookings(reader):
        for booking in bookings:
            if receipt_path := _get_receipt_path(booking):
                yield receipt_path, render_receipt(booking, read_details(booking, reader.cipher))
            if report_path := _get_report_path(booking):
                async with reader.database.begin_request(reader.user_id) as session:
                    content = await load_report(session, reader.cipher, booking)
                yield report_path, content
