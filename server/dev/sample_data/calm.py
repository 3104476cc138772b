"""A morning breathing session on some days, and a focus session on some working days."""

from collections.abc import Iterator
from random import Random
from typing import get_args

from dayleaf.calm.entities import SESSION, BreathingPattern, SessionData
from dev.sample_data.year import SampleRow, SampleYear, generate_uuid, get_utc_offset_minutes

BREATH_PROBABILITY = 0.45
FOCUS_PROBABILITY = 0.35


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for day in year.days:
        sessions: list[tuple[BreathingPattern | None, float]] = []
        if day.date == year.today or random.random() < BREATH_PROBABILITY:
            sessions.append((random.choice(get_args(BreathingPattern)), random.uniform(6.5, 8.5)))
        if not day.is_weekend and random.random() < FOCUS_PROBABILITY:
            sessions.append((None, random.uniform(12, 16)))
        for pattern, hours in sessions:
            local_time = year.get_local_time(day, hours)
            data = SessionData(
                kind="breath" if pattern else "focus",
                pattern=pattern,
                minutes=random.choice((3, 5, 5, 10)),
                started_at=local_time,
                utc_offset_minutes=get_utc_offset_minutes(local_time),
            )
            if local_time <= year.now:
                yield SampleRow(SESSION, generate_uuid(random), data)
