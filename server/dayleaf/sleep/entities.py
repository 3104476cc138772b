from datetime import timedelta
from typing import Self

from pydantic import ConfigDict, Field, model_validator
from sqlalchemy import DateTime, SmallInteger

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import EntityData, Timestamp, UtcOffsetMinutes
from dayleaf.sync.keys import UuidKey

# Exclusive.
DURATION_LIMIT_MINUTES = 16 * 60


class SleepEntryData(EntityData):
    """`utc_offset_minutes` is that of `wake_at`. The offsets differ when the clocks changed."""

    # JSON Schema cannot express a limit across fields. A test of the app reads this extension.
    model_config = ConfigDict(
        json_schema_extra={"x-duration-limit-minutes": DURATION_LIMIT_MINUTES}
    )

    bed_at: Timestamp
    wake_at: Timestamp
    quality: int = Field(ge=1, le=5)
    bed_utc_offset_minutes: UtcOffsetMinutes
    utc_offset_minutes: UtcOffsetMinutes

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if not timedelta() < self.wake_at - self.bed_at < timedelta(minutes=DURATION_LIMIT_MINUTES):
            raise ValueError(
                f"wake_at must be after bed_at, by less than {DURATION_LIMIT_MINUTES} minutes"
            )
        return self


SLEEP_ENTRY = Entity(
    name="sleep_entry",
    table_name="sleep_entries",
    module="sleep",
    key=UuidKey(),
    data_model=SleepEntryData,
    columns={
        "bed_at": DateTime(timezone=True),
        "wake_at": DateTime(timezone=True),
        "quality": SmallInteger(),
        "bed_utc_offset_minutes": SmallInteger(),
        "utc_offset_minutes": SmallInteger(),
    },
)
