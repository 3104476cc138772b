"""The check, storage and retrieval of report PDFs."""

import asyncio
import logging
from io import BytesIO
from uuid import UUID

from fastapi import Response
from pypdf import PdfReader
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.bookings.models import Booking, BookingReport
from dayleaf.database import switch_user
from dayleaf.encryption.cipher import Cipher
from dayleaf.errors import ApiError, ErrorCode

PDF_MEDIA_TYPE = "application/pdf"
PDF_CONTENT = {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}

# pypdf's warnings quote the file.
logging.getLogger("pypdf").setLevel(logging.CRITICAL)


def _is_readable_pdf(content: bytes) -> bool:
    if not content.startswith(b"%PDF-"):
        return False
    try:
        return len(PdfReader(BytesIO(content)).pages) > 0
    except Exception:
        # A damaged file raises built-in exceptions as well as pypdf's own.
        return False


async def check_report(content: bytes) -> None:
    if not await asyncio.to_thread(_is_readable_pdf, content):
        message = "The body is not a PDF with at least one page that opens without a password."
        raise ApiError(ErrorCode.REPORT_INVALID, message)


def _get_context(booking_id: UUID) -> str:
    return f"booking_report/{booking_id}"


async def store_report(
    session: AsyncSession, cipher: Cipher, booking: Booking, content: bytes
) -> None:
    values = {
        "byte_count": len(content),
        "encrypted_content": cipher.encrypt(content, _get_context(booking.id)),
    }
    statement = insert(BookingReport).values(
        user_id=booking.user_id, booking_id=booking.id, **values
    )
    # Row-level security shows a report to its member only.
    async with switch_user(session, booking.user_id):
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=[BookingReport.user_id, BookingReport.booking_id],
                set_={name: statement.excluded[name] for name in values},
            )
        )


async def load_report(session: AsyncSession, cipher: Cipher, booking: Booking) -> bytes:
    result = await session.execute(
        select(BookingReport.encrypted_content).filter_by(
            user_id=booking.user_id, booking_id=booking.id
        )
    )
    return cipher.decrypt(result.scalar_one(), _get_context(booking.id))


def create_pdf_response(content: bytes, file_stem: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="dayleaf-{file_stem}.pdf"'}
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=headers)
