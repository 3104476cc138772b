"""The sample catalogue, hours and report."""

from io import BytesIO
from pathlib import Path

from reportlab.lib.pagesizes import A5
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate, Spacer, Table
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.labs.catalogue import Catalogue, import_catalogue, list_active_tests
from dayleaf.labs.schedule import LabSchedule, find_schedule, save_schedule

CATALOGUE_PATH = Path(__file__).with_name("catalogue.json")
HOURS_PATH = Path(__file__).with_name("hours.json")
RESULT_ROWS = [
    ["Marker", "Result", "Reference range"],
    ["Haemoglobin", "13.8 g/dL", "12.0 - 16.0"],
    ["Red blood cells", "4.6 M/uL", "4.0 - 5.4"],
    ["White blood cells", "6.2 K/uL", "4.0 - 11.0"],
    ["Platelets", "264 K/uL", "150 - 400"],
    ["Haematocrit", "41 %", "36 - 46"],
    ["Vitamin D", "34 ng/mL", "30 - 100"],
]


async def load_sample_lab(session: AsyncSession) -> None:
    """Fill in a missing catalogue or schedule, and keep one that the command line imported."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("dev.sample_lab"))))
    if not await list_active_tests(session):
        await import_catalogue(session, Catalogue.model_validate_json(CATALOGUE_PATH.read_text()))
    if await find_schedule(session) is None:
        await save_schedule(session, LabSchedule.model_validate_json(HOURS_PATH.read_text()))


def render_sample_report() -> bytes:
    styles = getSampleStyleSheet()
    table = Table(
        RESULT_ROWS,
        colWidths=["40%", "28%", "32%"],
        rowHeights=30,
        style=[
            ("FONTNAME", (0, 0), (-1, 0), "Helvetica-Bold"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("ROWBACKGROUNDS", (0, 0), (-1, -1), ["#f3f5f2", "#ffffff"]),
        ],
    )
    output = BytesIO()
    SimpleDocTemplate(output, pagesize=A5, leftMargin=32, rightMargin=32, topMargin=32).build(
        [
            Paragraph("Laboratory report", styles["Heading1"]),
            Paragraph("Sample Lab. These results are sample data.", styles["Normal"]),
            Spacer(0, 20),
            table,
        ]
    )
    return output.getvalue()
