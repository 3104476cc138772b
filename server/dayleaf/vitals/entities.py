from typing import Literal, NamedTuple, Self

from pydantic import ConfigDict, model_validator
from sqlalchemy import DateTime, Double, SmallInteger, Text

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import EntityData, Timestamp, UtcOffsetMinutes
from dayleaf.sync.keys import SingletonKey, UuidKey

VitalType = Literal["weight", "bp", "glucose", "hr"]
StoredUnit = Literal["kg", "mmHg", "mmol/L", "bpm"]
VitalContext = Literal[
    "after_waking",
    "fasting",
    "before_meal",
    "after_meal",
    "resting",
    "after_exercise",
    "before_bed",
]


class VitalLimits(NamedTuple):
    """The stored unit and the inclusive ranges of one type. Only bp has a `value2`."""

    unit: StoredUnit
    value1: tuple[int, int]
    value2: tuple[int, int] | None = None


LIMITS_BY_TYPE: dict[VitalType, VitalLimits] = {
    "weight": VitalLimits("kg", (20, 400)),
    "bp": VitalLimits("mmHg", (60, 260), (30, 160)),
    "glucose": VitalLimits("mmol/L", (1, 40)),
    "hr": VitalLimits("bpm", (25, 250)),
}


def check_range(field_name: str, value: float | None, bounds: tuple[int, int] | None) -> None:
    if bounds is None:
        if value is not None:
            raise ValueError(f"{field_name} must be null for this type")
    elif value is None or not bounds[0] <= value <= bounds[1]:
        raise ValueError(f"{field_name} must be from {bounds[0]} to {bounds[1]} for this type")


class VitalReadingData(EntityData):
    """For the type bp, `value1` is the systolic pressure and `value2` the diastolic."""

    # The limits depend on `type`. A test of the app reads them from this extension.
    model_config = ConfigDict(
        json_schema_extra={
            "x-limits-by-type": {name: limits._asdict() for name, limits in LIMITS_BY_TYPE.items()}
        }
    )

    type: VitalType
    value1: float
    value2: float | None
    unit: StoredUnit
    context: VitalContext | None
    source: Literal["manual", "camera"]
    at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes

    @model_validator(mode="after")
    def check_values(self) -> Self:
        limits = LIMITS_BY_TYPE[self.type]
        if self.unit != limits.unit:
            raise ValueError(f"unit must be {limits.unit} for this type")
        check_range("value1", self.value1, limits.value1)
        check_range("value2", self.value2, limits.value2)
        if self.value2 is not None and self.value1 <= self.value2:
            raise ValueError("value1 (systolic) must be greater than value2 (diastolic)")
        return self

    @model_validator(mode="after")
    def check_source(self) -> Self:
        if self.source == "camera" and self.type != "hr":
            raise ValueError("source can be camera only when type is hr")
        return self


class VitalsSettingsData(EntityData):
    glucose_unit: Literal["mmol/L", "mg/dL"]


VITAL_READING = Entity(
    name="vital_reading",
    table_name="vital_readings",
    module="vitals",
    key=UuidKey(),
    data_model=VitalReadingData,
    columns={
        "type": Text(),
        "value1": Double(),
        "value2": Double(),
        "unit": Text(),
        "context": Text(),
        "source": Text(),
        "at": DateTime(timezone=True),
        "utc_offset_minutes": SmallInteger(),
    },
)

VITALS_SETTINGS = Entity(
    name="vitals_settings",
    table_name="vitals_settings",
    module="vitals",
    key=SingletonKey("vitals_settings"),
    data_model=VitalsSettingsData,
    columns={"glucose_unit": Text()},
)
