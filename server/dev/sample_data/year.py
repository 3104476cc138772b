"""The simulated year that all generators share, so that their records correlate."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, tzinfo
from random import Random
from typing import NamedTuple
from uuid import UUID

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import EntityData

DAY_COUNT = 365
WELLBEING_AUTOCORRELATION = 0.5
SATURDAY = 6


class SampleRow(NamedTuple):
    entity: Entity
    id: str
    data: EntityData


@dataclass(frozen=True)
class SampleDay:
    date: date
    days_ago: int
    # The day's deviation from the usual mood, in score points; its standard deviation is 0.6.
    wellbeing: float

    @property
    def is_weekend(self) -> bool:
        return self.date.isoweekday() >= SATURDAY


class SampleYear:
    def __init__(self, now: datetime, time_zone: tzinfo | None) -> None:
        """A `time_zone` of None is the machine's."""
        self.now = now
        self.time_zone = time_zone
        self.today = now.astimezone(time_zone).date()
        self.days: list[SampleDay] = []
        random = Random("year")
        wellbeing = 0.0
        for days_ago in reversed(range(DAY_COUNT)):
            wellbeing = WELLBEING_AUTOCORRELATION * wellbeing + random.gauss(0, 0.52)
            self.days.append(SampleDay(self.today - timedelta(days=days_ago), days_ago, wellbeing))

    def get_local_time(self, day: SampleDay, hours: float) -> datetime:
        """Return the wall-clock time `hours` after the start of `day`, to the minute."""
        midnight = datetime.combine(day.date, time(), self.time_zone)
        return (midnight + timedelta(minutes=round(hours * 60))).astimezone(self.time_zone)


def get_utc_offset_minutes(local_time: datetime) -> int:
    return (local_time.utcoffset() or timedelta()) // timedelta(minutes=1)


def generate_uuid(random: Random) -> str:
    return str(UUID(int=random.getrandbits(128), version=4))
