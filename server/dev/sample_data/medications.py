"""Two daily supplements and a finished course. A dose that is due now is left unlogged."""

from collections.abc import Iterator
from datetime import time
from random import Random
from typing import NamedTuple
from uuid import UUID

from dayleaf.medications.entities import DOSE_LOG, MEDICATION, DoseLogData, MedicationData
from dev.sample_data.year import SampleRow, SampleYear, generate_uuid

TAKEN_PROBABILITY = 0.9
SKIPPED_PROBABILITY = 0.04
DUE_SECONDS = 2 * 3600


class Course(NamedTuple):
    name: str
    dose: str
    times: list[str]
    start_days_ago: int
    end_days_ago: int | None = None


COURSES = (
    Course("Vitamin D", "1000 IU", ["08:00"], start_days_ago=60),
    Course("Magnesium", "200 mg", ["13:00", "21:00"], start_days_ago=35),
    Course("Cetirizine", "10 mg", ["08:00"], start_days_ago=130, end_days_ago=117),
)


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for name, dose, times, start_days_ago, end_days_ago in COURSES:
        days = [day for day in year.days if (end_days_ago or 0) <= day.days_ago <= start_days_ago]
        medication_id = generate_uuid(random)
        medication = MedicationData(
            name=name,
            dose=dose,
            times=times,
            start=days[0].date,
            end=days[-1].date if end_days_ago else None,
            created_at=year.get_local_time(days[0], hours=6),
            past_schedules=[],
        )
        yield SampleRow(MEDICATION, medication_id, medication)
        for day in days:
            for dose_time in times:
                scheduled_at = year.get_local_time(day, time.fromisoformat(dose_time).hour)
                status_sample = random.random()
                is_pending = (year.now - scheduled_at).total_seconds() < DUE_SECONDS
                if is_pending or status_sample > TAKEN_PROBABILITY + SKIPPED_PROBABILITY:
                    continue
                log = DoseLogData(
                    medication_id=UUID(medication_id),
                    date=day.date,
                    time=dose_time,
                    scheduled_at=scheduled_at,
                    status="taken" if status_sample <= TAKEN_PROBABILITY else "skipped",
                )
                yield SampleRow(DOSE_LOG, f"{medication_id}:{day.date}:{dose_time}", log)
