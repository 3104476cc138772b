from typing import Literal, Self

from pydantic import Field, model_validator
from sqlalchemy import DateTime, SmallInteger, Text

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import EntityData, Timestamp, UtcOffsetMinutes
from dayleaf.sync.keys import UuidKey

BreathingPattern = Literal["box", "four_seven_eight", "coherent"]

MAX_BREATH_MINUTES = 20
MAX_FOCUS_MINUTES = 15


class SessionData(EntityData):
    kind: Literal["breath", "focus"]
    pattern: BreathingPattern | None
    minutes: int = Field(ge=1, le=MAX_BREATH_MINUTES)
    started_at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if (self.kind == "breath") != (self.pattern is not None):
            raise ValueError("pattern is required for kind breath, and must be null for kind focus")
        if self.kind == "focus" and self.minutes > MAX_FOCUS_MINUTES:
            raise ValueError(f"minutes must be at most {MAX_FOCUS_MINUTES} for kind focus")
        return self


SESSION = Entity(
    name="session",
    table_name="sessions",
    module="calm",
    key=UuidKey(),
    data_model=SessionData,
    columns={
        "kind": Text(),
        "pattern": Text(),
        "minutes": SmallInteger(),
        "started_at": DateTime(timezone=True),
        "utc_offset_minutes": SmallInteger(),
    },
)
