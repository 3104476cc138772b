from itertools import pairwise
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator
from sqlalchemy import Boolean, Date

from dayleaf.sync.entity import Entity, Parent
from dayleaf.sync.fields import CalendarDate, ClockTime, EntityData
from dayleaf.sync.keys import NaturalKey, UuidKey

# A habit gains at most one schedule a day.
MAX_SCHEDULE_COUNT = 5000


def check_ascending(weekdays: list[int]) -> list[int]:
    if weekdays != sorted(set(weekdays)):
        raise ValueError("must be distinct and ascending")
    return weekdays


# 1 is Monday and 7 is Sunday.
Weekdays = Annotated[list[Annotated[int, Field(ge=1, le=7)]], AfterValidator(check_ascending)]


class HabitSchedule(EntityData):
    """Applies until the next schedule. `weekdays` is empty while the habit is archived."""

    effective_from: CalendarDate
    weekdays: Weekdays


class HabitData(EntityData):
    name: str = Field(min_length=1, max_length=80)
    weekdays: Weekdays = Field(min_length=1)
    remind_at: ClockTime | None
    archived: bool
    schedules: list[HabitSchedule] = Field(min_length=1, max_length=MAX_SCHEDULE_COUNT)

    @model_validator(mode="after")
    def check_schedules(self) -> Self:
        dates = [schedule.effective_from for schedule in self.schedules]
        if any(earlier >= later for earlier, later in pairwise(dates)):
            raise ValueError("schedules must be in ascending order of effective_from")
        if self.schedules[-1].weekdays != ([] if self.archived else self.weekdays):
            raise ValueError("the last schedule must equal weekdays, or be empty if archived")
        return self


class HabitCheckData(EntityData):
    habit_id: UUID
    date: CalendarDate


HABIT = Entity(
    name="habit",
    table_name="habits",
    module="habits",
    key=UuidKey(),
    data_model=HabitData,
    columns={"archived": Boolean()},
)

HABIT_CHECK = Entity(
    name="habit_check",
    table_name="habit_checks",
    module="habits",
    key=NaturalKey("habit_id", "date"),
    data_model=HabitCheckData,
    columns={"date": Date()},
    parent=Parent(HABIT, "habit_id"),
)
