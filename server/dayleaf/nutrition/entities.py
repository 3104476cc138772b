from typing import Literal

from pydantic import Field
from sqlalchemy import Date, DateTime, SmallInteger, Text

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import CalendarDate, EntityData, Timestamp, UtcOffsetMinutes
from dayleaf.sync.keys import NaturalKey, UuidKey

DEFAULT_WATER_GOAL_ML = 2000

MealType = Literal["breakfast", "lunch", "dinner", "snack"]


class MealEntryData(EntityData):
    meal: MealType
    text: str = Field(min_length=1, max_length=500)
    kcal: int | None = Field(ge=0, le=10_000)
    at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes


class WaterEntryData(EntityData):
    """One drink. The amount of a date is the sum over its drinks, so devices add up."""

    ml: int = Field(ge=250, le=2000)
    at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes


class WaterGoalData(EntityData):
    """The daily goal from `effective_from` until the next goal."""

    effective_from: CalendarDate
    goal_ml: int = Field(ge=500, le=6000)


MEAL_ENTRY = Entity(
    name="meal_entry",
    table_name="meal_entries",
    module="nutrition",
    key=UuidKey(),
    data_model=MealEntryData,
    columns={
        "meal": Text(),
        "kcal": SmallInteger(),
        "at": DateTime(timezone=True),
        "utc_offset_minutes": SmallInteger(),
    },
)

WATER_ENTRY = Entity(
    name="water_entry",
    table_name="water_entries",
    module="nutrition",
    key=UuidKey(),
    data_model=WaterEntryData,
    columns={
        "ml": SmallInteger(),
        "at": DateTime(timezone=True),
        "utc_offset_minutes": SmallInteger(),
    },
)

WATER_GOAL = Entity(
    name="water_goal",
    table_name="water_goals",
    module="nutrition",
    key=NaturalKey("effective_from"),
    data_model=WaterGoalData,
    columns={"effective_from": Date(), "goal_ml": SmallInteger()},
)
