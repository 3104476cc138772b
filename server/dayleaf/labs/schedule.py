"""Opening hours, and the slots that follow from them in the lab's time zone."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import combinations
from typing import Annotated, NamedTuple, Self
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field, model_validator
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.labs.catalogue import Label
from dayleaf.labs.models import StoredSchedule

# The SQL function count_slot_bookings relies on this limit.
MAX_SLOT_MINUTES = 240


class Slot(NamedTuple):
    start: datetime
    end: datetime
    capacity: int


class OpeningPeriod(BaseModel, extra="forbid"):
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(min_length=1)
    opens_at: time
    closes_at: time
    capacity: int = Field(ge=1)

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if self.opens_at.tzinfo or self.closes_at.tzinfo or self.opens_at >= self.closes_at:
            raise ValueError("opens_at must precede closes_at, both without a UTC offset")
        return self


class LabSchedule(BaseModel, extra="forbid"):
    name: Label
    time_zone: ZoneInfo
    slot_minutes: int = Field(ge=10, le=MAX_SLOT_MINUTES)
    min_notice_minutes: int = Field(default=120, ge=30, le=7 * 24 * 60)
    bookable_day_count: int = Field(default=30, ge=1, le=90)
    hours: list[OpeningPeriod]
    closures: list[date] = []

    @model_validator(mode="after")
    def check_overlap(self) -> Self:
        for first, second in combinations(self.hours, 2):
            is_overlapping = first.opens_at < second.closes_at and second.opens_at < first.closes_at
            if is_overlapping and set(first.weekdays) & set(second.weekdays):
                raise ValueError("two periods of hours overlap on the same weekday")
        return self

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.time_zone).date()

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.time_zone)

    def list_bookable_dates(self, now: datetime) -> list[date]:
        today = self.get_local_date(now)
        return [today + timedelta(days=offset) for offset in range(self.bookable_day_count)]

    def list_slots(self, day: date) -> list[Slot]:
        if day in self.closures:
            return []
        periods = [period for period in self.hours if day.isoweekday() in period.weekdays]
        return sorted(slot for period in periods for slot in self._split_period(day, period))

    def has_slot_at(self, instant: datetime) -> bool:
        slots = self.list_slots(self.get_local_date(instant))
        return any(slot.start <= instant < slot.end for slot in slots)

    def _split_period(self, day: date, period: OpeningPeriod) -> Iterator[Slot]:
        # In UTC, so that a clock change neither repeats a slot nor alters its length.
        start = datetime.combine(day, period.opens_at, self.time_zone).astimezone(UTC)
        closing_time = datetime.combine(day, period.closes_at, self.time_zone).astimezone(UTC)
        while (end := start + timedelta(minutes=self.slot_minutes)) <= closing_time:
            yield Slot(start, end, period.capacity)
            start = end


async def save_schedule(session: AsyncSession, schedule: LabSchedule) -> None:
    await session.merge(StoredSchedule(id=1, document=schedule.model_dump(mode="json")))


async def find_schedule(session: AsyncSession) -> LabSchedule | None:
    stored = await session.get(StoredSchedule, 1)
    return LabSchedule.model_validate(stored.document) if stored else None


async def load_schedule(session: AsyncSession) -> LabSchedule:
    schedule = await find_schedule(session)
    if schedule is None:
        raise ApiError(ErrorCode.BOOKING_UNAVAILABLE, "The lab's opening hours are not set.")
    return schedule
