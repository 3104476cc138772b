"""Two daily supplements and a finished course. A dose that is due now is left unlogged."""

from collections.abc import Iterator
from datetime import time
from random import Random
from uuid import UUID

from dayleaf.medications.entities import DOSE_LOG, MEDICATION, DoseLogData, MedicationData
from dev.sample_data.year import SampleRow, SampleYear, generate_uuid

TAKEN_PROBABILITY = 0.9
SKIPPED_PROBABILITY = 0.04
DUE_SECONDS = 2 * 3600

# Name, dose, times, and the days before today of the first and last dose.
COURSES = (
    ("Vitamin D", "1000 IU", ["08:00"], 60, None),
    ("Magnesium", "200 mg", ["13:00", "21:00"], 35, None),
    ("Cetirizine", "10 mg", ["08:00"], 130, 117),
)


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for name, dose, times, first_offset, last_offset in COURSES:
        days = year.days[-first_offset - 1 : last_offset and -last_offset]
        medication_id = generate_uuid(random)
        medication = MedicationData(
            name=name,
            dose=dose,
            times=times,
            start=days[0].date,
            end=days[-1].date if last_offset else None,
            created_at=year.get_local_time(days[0], hours=6),
            past_schedules=[],
        )
        yield SampleRow(MEDICATION, medication_id, medication)
        for day in days:
            for dose_time in times:
                scheduled_at = year.get_local_time(day, time.fromisoformat(dose_time).hour)
                chance = random.random()
                is_open = (year.now - scheduled_at).total_seconds() < DUE_SECONDS
                if is_open or chance > TAKEN_PROBABILITY + SKIPPED_PROBABILITY:
                    continue
                log = DoseLogData(
                    medication_id=UUID(medication_id),
                    date=day.date,
                    time=dose_time,
                    scheduled_at=scheduled_at,
                    status="taken" if chance <= TAKEN_PROBABILITY else "skipped",
                )
                yield SampleRow(DOSE_LOG, f"{medication_id}:{day.date}:{dose_time}", log)
