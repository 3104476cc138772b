"""The base model and field types of entity data."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)


class EntityData(BaseModel):
    # An unknown field is an error: ignoring it would acknowledge data that was not stored.
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)


def truncate_to_milliseconds(value: datetime) -> datetime:
    excess = value.microsecond % 1000
    return value.replace(microsecond=value.microsecond - excess) if excess else value


def format_timestamp(value: datetime) -> str:
    """Return the format of JavaScript's `Date.toISOString`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
UtcOffsetMinutes = Annotated[int, Field(ge=-840, le=840)]
