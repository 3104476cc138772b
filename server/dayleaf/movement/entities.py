from typing import Annotated, Literal, NotRequired, Self
from uuid import UUID

from pydantic import Field, model_validator, with_config
from sqlalchemy import Boolean, Date, DateTime, Double, Integer, SmallInteger, Text
from typing_extensions import TypedDict

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import CalendarDate, EntityData, Timestamp, UtcOffsetMinutes
from dayleaf.sync.keys import NaturalKey, SingletonKey, UuidKey

MAX_ROUTE_POINT_COUNT = 100_000
# An imported route can span a tour of many days.
MAX_WORKOUT_MINUTES = 60 * 24 * 366
# 2200-01-01, the upper bound of Timestamp.
MAX_EPOCH_MILLISECONDS = 7_258_118_400_000

WorkoutType = Literal[
    "run", "walk", "hike", "ride", "swim", "strength", "yoga", "cardio", "sport", "other"
]
Seconds = Annotated[float, Field(ge=0, le=MAX_WORKOUT_MINUTES * 60)]
# x and y within a square of 100 units.
OutlinePoint = Annotated[
    list[Annotated[int, Field(ge=0, le=100)]], Field(min_length=2, max_length=2)
]


# A TypedDict validates without creating an instance per point, and omits absent fields from JSON.
@with_config(EntityData.model_config)
class RoutePoint(TypedDict):
    lat: Annotated[float, Field(ge=-90, le=90)]
    lng: Annotated[float, Field(ge=-180, le=180)]
    t: Annotated[int, Field(ge=0, lt=MAX_EPOCH_MILLISECONDS)]
    alt: NotRequired[float | None]
    segment_start: NotRequired[bool | None]


@with_config(EntityData.model_config)
class BestEfforts(TypedDict, total=False):
    one_km: Seconds | None
    five_km: Seconds | None
    ten_km: Seconds | None
    half_marathon: Seconds | None


class RouteSummary(EntityData):
    """The values that lists show without loading the route."""

    moving_seconds: Seconds
    elapsed_seconds: Seconds
    outline: list[OutlinePoint] = Field(max_length=40)
    best_efforts: BestEfforts
    has_estimated_times: bool


class WorkoutData(EntityData):
    type: WorkoutType
    name: str | None = Field(min_length=1, max_length=100)
    minutes: int = Field(ge=1, le=MAX_WORKOUT_MINUTES)
    kcal: int | None = Field(ge=0, le=20_000)
    distance_m: float | None = Field(ge=0, le=50_000_000)
    started_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes
    route_summary: RouteSummary | None
    route: list[RoutePoint] | None = Field(
        min_length=2, max_length=MAX_ROUTE_POINT_COUNT, fail_fast=True
    )

    @model_validator(mode="after")
    def check_route_summary(self) -> Self:
        if (self.route is None) != (self.route_summary is None):
            raise ValueError("route and route_summary must both be set or both be null")
        return self


class StepDayData(EntityData):
    """One device's count. The count of a date is the maximum over its devices."""

    date: CalendarDate
    device_id: UUID
    steps: int = Field(ge=0, le=500_000)
    is_partial: bool


class MovementSettingsData(EntityData):
    step_goal: int = Field(ge=500, le=100_000)
    auto_pause: bool
    spoken_splits: bool


WORKOUT = Entity(
    name="workout",
    table_name="workouts",
    module="movement",
    key=UuidKey(),
    data_model=WorkoutData,
    columns={
        "type": Text(),
        "minutes": Integer(),
        "kcal": SmallInteger(),
        "distance_m": Double(),
        "started_at": DateTime(timezone=True),
        "utc_offset_minutes": SmallInteger(),
    },
)

STEP_DAY = Entity(
    name="step_day",
    table_name="step_days",
    module="movement",
    key=NaturalKey("date", "device_id"),
    data_model=StepDayData,
    columns={"date": Date(), "steps": Integer(), "is_partial": Boolean()},
    backfill_date_field="date",
)

MOVEMENT_SETTINGS = Entity(
    name="movement_settings",
    table_name="movement_settings",
    module="movement",
    key=SingletonKey("movement_settings"),
    data_model=MovementSettingsData,
    columns={"step_goal": Integer(), "auto_pause": Boolean(), "spoken_splits": Boolean()},
)
