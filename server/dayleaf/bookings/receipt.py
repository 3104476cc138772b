"""The PDF receipt."""

import unicodedata
from datetime import datetime
from io import BytesIO
from xml.sax.saxutils import escape
from zoneinfo import ZoneInfo

import pymupdf_fonts
from anyascii import anyascii
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A5
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate, Spacer, Table

from dayleaf.bookings.details import BookingDetails
from dayleaf.bookings.models import Booking
from dayleaf.payments.models import RefundStatus
from dayleaf.payments.money import format_money

REGULAR_FONT = TTFont("NotoSans", BytesIO(pymupdf_fonts.myfont("notos")))
BOLD_FONT = TTFont("NotoSans-Bold", BytesIO(pymupdf_fonts.myfont("notosbo")))
registerFont(REGULAR_FONT)
registerFont(BOLD_FONT)
# From Hebrew to the Indic and South-East Asian scripts, which need shaping or reordering.
COMPLEX_SCRIPT_CODE_POINTS = range(0x0590, 0x1D00)
# Transliteration lengthens text, and a table row must fit on one page.
MAX_TEXT_LENGTH = 200

# Lengths are in points.
PAGE_MARGIN = 32
BODY = ParagraphStyle("body", fontName=REGULAR_FONT.fontName, fontSize=11, leading=15)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT.fontName)
MUTED = ParagraphStyle("muted", BODY, textColor=HexColor("#5c6660"))
BRAND = ParagraphStyle("brand", STRONG, fontSize=13, textColor=HexColor("#0a7550"), spaceAfter=10)
TITLE = ParagraphStyle("title", STRONG, fontSize=26, leading=34)
SEPARATOR_COLOR = HexColor("#dfe4df")

REFUND_LABELS = {
    RefundStatus.PENDING: "Refund pending",
    RefundStatus.FAILED: "Refund still owed",
    RefundStatus.REFUNDED: "Refunded",
}

Row = tuple[str, str, ParagraphStyle]


def _is_drawable(character: str) -> bool:
    code_point = ord(character)
    return (
        character.isprintable()
        and code_point in REGULAR_FONT.face.charToGlyph
        and code_point not in COMPLEX_SCRIPT_CODE_POINTS
    )


def _create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Transliterate the characters that the font cannot draw."""
    characters = unicodedata.normalize("NFC", " ".join(text.split()))
    drawable_text = "".join(item if _is_drawable(item) else anyascii(item) for item in characters)
    printable_text = "".join(filter(str.isprintable, drawable_text))
    return Paragraph(escape(printable_text[:MAX_TEXT_LENGTH]), style)


def _create_table(rows: list[Row], column_widths: list[str]) -> Table:
    cells = [
        [
            _create_paragraph(label, style),
            _create_paragraph(
                value,
                ParagraphStyle("value", STRONG if style is STRONG else BODY, alignment=TA_RIGHT),
            ),
        ]
        for label, value, style in rows
    ]
    return Table(
        cells,
        colWidths=column_widths,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 6),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 8),
            ("LINEABOVE", (0, 1), (-1, -1), 0.5, SEPARATOR_COLOR),
        ],
    )


def _format_time(instant: datetime, time_zone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time.day} {local_time:%B %Y, %H:%M %Z}"


def render_receipt(booking: Booking, details: BookingDetails) -> bytes:
    """Requires a successful payment. Not thread-safe, since documents share the fonts."""
    payment = booking.successful_payment
    assert payment is not None
    assert payment.paid_at is not None
    fact_rows = [
        ("Reference", payment.reference, MUTED),
        ("Paid on", _format_time(payment.paid_at, booking.lab_time_zone), MUTED),
        ("Name", details.contact.name, MUTED),
        ("Collection", _format_time(booking.slot_start, booking.lab_time_zone), MUTED),
    ]
    if booking.cancelled_at:
        cancelled_at = _format_time(booking.cancelled_at, booking.lab_time_zone)
        fact_rows.append(("Cancelled", cancelled_at, MUTED))
    price_rows = [
        *(
            (test.name, format_money(test.price_minor, booking.currency), BODY)
            for test in details.tests
        ),
        ("Total paid", format_money(payment.amount_minor, payment.currency), STRONG),
    ]
    if payment.refund_minor:
        refund_amount = format_money(payment.refund_minor, payment.currency)
        price_rows.append((REFUND_LABELS[payment.refund_status], refund_amount, BODY))
    flowables: list[Flowable] = [
        Paragraph("Dayleaf", BRAND),
        Paragraph("Receipt", TITLE),
        _create_paragraph(details.lab_name, MUTED),
        Spacer(0, 20),
        _create_table(fact_rows, ["28%", "72%"]),
        Spacer(0, 24),
        _create_table(price_rows, ["68%", "32%"]),
    ]
    output = BytesIO()
    SimpleDocTemplate(
        output,
        pagesize=A5,
        leftMargin=PAGE_MARGIN,
        rightMargin=PAGE_MARGIN,
        topMargin=PAGE_MARGIN,
        bottomMargin=PAGE_MARGIN,
        title="Receipt",
        author="Dayleaf",
    ).build(flowables)
    return output.getvalue()
