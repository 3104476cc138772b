from datetime import timedelta
from statistics import fmean
from uuid import UUID, uuid5

from sqlalchemy import delete, exists, select

from dayleaf.clock import get_current_time
from dayleaf.consultations.content import Content
from dayleaf.consultations.models import Consultation, Party
from dayleaf.consultations.service import IS_OPEN
from dayleaf.consultations.summaries import SharedSummary, SleepFigures
from dayleaf.database import Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.sleep.entities import SleepEntryData
from dev.consultations.arrangements import ArrangedMessage, ArrangedThread, arrange_consultation
from dev.consultations.professionals import (
    DIETITIAN_EMAIL,
    SLEEP_COACH_EMAIL,
    load_sample_professional,
)
from dev.sample_data.year import SampleRow

MEMBER, PROFESSIONAL = Party.MEMBER, Party.PROFESSIONAL
SUMMARY_AGE_HOURS = 26

# The age in hours, the sender and the content.
Script = list[tuple[float, Party, Content]]

DIETITIAN_SCRIPT: Script = [
    (963, MEMBER, "I run before work and feel flat by eleven. Should I eat before I go out?"),
    (960, PROFESSIONAL, "A banana is enough before an easy run. Breakfast after it matters more."),
    (795, MEMBER, "Porridge and yoghurt afterwards has made a real difference. Thank you!"),
    (793, PROFESSIONAL, "Glad to hear it. I'll close this one, and you can write again any time."),
]


def summarize_sleep(rows: list[SampleRow]) -> SharedSummary:
    end_date = (get_current_time() - timedelta(hours=SUMMARY_AGE_HOURS)).date()
    start_date = end_date - timedelta(days=29)
    nights = [
        row.data
        for row in rows
        if isinstance(row.data, SleepEntryData)
        and start_date <= row.data.wake_at.date() <= end_date
    ]
    minutes = [(night.wake_at - night.bed_at) / timedelta(minutes=1) for night in nights]
    return SharedSummary(
        start_date=start_date,
        end_date=end_date,
        units="metric",
        glucose_unit="mmol/L",
        mood=None,
        sleep=SleepFigures(
            night_count=len(nights),
            average_minutes=fmean(minutes),
            shortest_minutes=min(minutes),
            longest_minutes=max(minutes),
            average_quality=fmean(night.quality for night in nights),
        ),
        vitals=None,
        activity=None,
    )


def create_sleep_script(rows: list[SampleRow]) -> Script:
    return [
        (51, MEMBER, "Hello! I fall asleep easily, but I often wake around three and lie awake."),
        (49, PROFESSIONAL, "That's very common. How many nights a week does it happen?"),
        (48.9, PROFESSIONAL, "If you're happy to, share a summary of your recent sleep."),
        (26.1, MEMBER, "Two or three, mostly after working late. Here is the last month."),
        (SUMMARY_AGE_HOURS, MEMBER, summarize_sleep(rows)),
        (1.5, PROFESSIONAL, "Thank you. Your average is fine, so let's work on the short nights."),
        (
            1.45,
            PROFESSIONAL,
            "This week, try ending work an hour before bed, and tell me how it goes.",
        ),
    ]


async def load_sample_consultations(
    database: Database, master_cipher: Cipher, user_id: UUID, rows: list[SampleRow]
) -> None:
    """Replace the account's sample threads. An open thread that the member started stays."""
    scripts = {SLEEP_COACH_EMAIL: create_sleep_script(rows), DIETITIAN_EMAIL: DIETITIAN_SCRIPT}
    async with database.begin_maintenance() as session:
        for email, script in scripts.items():
            professional = await load_sample_professional(session, master_cipher, email)
            thread = ArrangedThread(
                id=uuid5(user_id, email),
                messages=[
                    ArrangedMessage(sender=sender, content=content, minutes_ago=age_hours * 60)
                    for age_hours, sender, content in script
                ],
                is_closed=email == DIETITIAN_EMAIL,
            )
            await session.execute(delete(Consultation).filter_by(id=thread.id))
            has_own_thread = exists().where(
                Consultation.user_id == user_id,
                Consultation.professional_id == professional.id,
                IS_OPEN,
            )
            if not await session.scalar(select(has_own_thread)):
                await arrange_consultation(session, master_cipher, user_id, professional.id, thread)
