"""One entry for most nights. Nights are longer before a better day, and later at weekends."""

from collections.abc import Iterator
from random import Random

from dayleaf.sleep.entities import SLEEP_ENTRY, SleepEntryData
from dev.sample_data.year import SampleRow, SampleYear, generate_uuid, get_utc_offset_minutes

UNLOGGED_NIGHT_PROBABILITY = 0.07
USUAL_DURATION_HOURS = 7.3
HOURS_PER_WELLBEING_POINT = 0.9
FIVE_MINUTE_INTERVALS_PER_HOUR = 12


def round_to_five_minutes(hours: float) -> float:
    return round(hours * FIVE_MINUTE_INTERVALS_PER_HOUR) / FIVE_MINUTE_INTERVALS_PER_HOUR


def generate_rows(year: SampleYear, random: Random) -> Iterator[SampleRow]:
    for day in year.days:
        if day.date != year.today and random.random() < UNLOGGED_NIGHT_PROBABILITY:
            continue
        extra_hours = random.gauss(HOURS_PER_WELLBEING_POINT * day.wellbeing, 0.35)
        wake_hours = random.gauss(7.9 if day.is_weekend else 6.8, 0.25) + extra_hours / 3
        bed_hours = wake_hours - USUAL_DURATION_HOURS - extra_hours
        bed_at = year.get_local_time(day, round_to_five_minutes(bed_hours))
        wake_at = year.get_local_time(day, round_to_five_minutes(wake_hours))
        data = SleepEntryData(
            bed_at=bed_at,
            wake_at=wake_at,
            quality=min(5, max(1, round(random.gauss(3.6 + extra_hours, 0.5)))),
            bed_utc_offset_minutes=get_utc_offset_minutes(bed_at),
            utc_offset_minutes=get_utc_offset_minutes(wake_at),
        )
        if wake_at <= year.now:
            yield SampleRow(SLEEP_ENTRY, generate_uuid(random), data)
