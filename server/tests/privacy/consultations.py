"""The consultation of the populated member."""

from tests.example_rows import MARKER
from tests.fixtures.consultations import post_message, post_summary, start_thread


async def add_consultation(member, professional):
    """Fill every consultation table, and return the ids that route_cases.py names."""
    consultation_id = await start_thread(member, professional)
    await post_message(member, consultation_id, MARKER)
    summary = await post_summary(member, consultation_id)
    await post_message(professional, consultation_id, MARKER)
    return {
        "professional_id": professional.professional_id,
        "consultation_id": consultation_id,
        "message_id": summary.json()["id"],
    }
