from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import Date, DateTime, Text

from dayleaf.sync.entity import Entity, Parent
from dayleaf.sync.fields import CalendarDate, ClockTime, EntityData, Timestamp
from dayleaf.sync.keys import NaturalKey, UuidKey

DoseTimes = Annotated[list[ClockTime], Field(max_length=24)]
DoseText = Annotated[str, Field(max_length=80)]


class PastSchedule(EntityData):
    """The dose and times that applied before `until`. `times` is empty for a break."""

    until: CalendarDate
    dose: DoseText
    times: DoseTimes


class MedicationData(EntityData):
    name: str = Field(min_length=1, max_length=120)
    dose: DoseText
    times: DoseTimes = Field(min_length=1)
    start: CalendarDate
    end: CalendarDate | None
    created_at: Timestamp
    past_schedules: list[PastSchedule] = Field(max_length=5000)

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        if self.end is not None and self.end < self.start:
            raise ValueError("end must not precede start")
        return self


class DoseLogData(EntityData):
    medication_id: UUID
    date: CalendarDate
    time: ClockTime
    scheduled_at: Timestamp
    status: Literal["taken", "skipped", "missed"]


MEDICATION = Entity(
    name="medication",
    table_name="medications",
    module="medications",
    key=UuidKey(),
    data_model=MedicationData,
    columns={"start": Date()},
)

# The key holds the wall-clock time, so phones in different time zones log the same dose.
DOSE_LOG = Entity(
    name="dose_log",
    table_name="dose_logs",
    module="medications",
    key=NaturalKey("medication_id", "date", "time"),
    data_model=DoseLogData,
    columns={"scheduled_at": DateTime(timezone=True), "status": Text()},
    parent=Parent(MEDICATION, "medication_id"),
)
