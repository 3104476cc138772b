from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from sqlalchemy import Boolean, Date

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import CalendarDate, EntityData
from dayleaf.sync.keys import NaturalKey, UuidKey

Flow = Literal["none", "light", "medium", "heavy"]
Symptom = Annotated[str, Field(min_length=1, max_length=40)]


class CycleDayData(EntityData):
    date: CalendarDate
    flow: Flow | None
    symptoms: list[Symptom] = Field(max_length=40)
    bbt_c: float | None = Field(ge=34, le=42)
    ovulation_test: Literal["negative", "positive"] | None


class PregnancyData(EntityData):
    due_date: CalendarDate
    active: bool
    ended_on: CalendarDate | None

    @model_validator(mode="after")
    def check_end(self) -> Self:
        if self.active != (self.ended_on is None):
            raise ValueError("ended_on must be null exactly when active is true")
        return self


# Only the key has a column, so every observation of the day is encrypted.
CYCLE_DAY = Entity(
    name="cycle_day",
    table_name="cycle_days",
    module="cycle",
    key=NaturalKey("date"),
    data_model=CycleDayData,
    columns={"date": Date()},
)

PREGNANCY = Entity(
    name="pregnancy",
    table_name="pregnancies",
    module="cycle",
    key=UuidKey(),
    data_model=PregnancyData,
    columns={"active": Boolean()},
)
