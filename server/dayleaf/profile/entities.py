from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy import DateTime, SmallInteger, Text

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import ClockTime, EntityData, Timestamp
from dayleaf.sync.keys import SingletonKey

PROFILE_ID = "profile"

ModuleName = Annotated[str, Field(pattern=r"^[a-z][a-z0-9_-]*$", max_length=32)]


class ProfileData(EntityData):
    name: str = Field(min_length=1, max_length=80)
    birth_year: int | None = Field(ge=1900, le=2100)
    units: Literal["metric", "imperial"]
    modules: list[ModuleName] = Field(max_length=50)
    cycle_enabled: bool
    theme: Literal["system", "light", "dark"]
    quiet_start: ClockTime | None = None
    quiet_end: ClockTime | None = None
    disclaimer_accepted_at: Timestamp | None


PROFILE = Entity(
    name="profile",
    table_name="profiles",
    module=None,
    key=SingletonKey(PROFILE_ID),
    data_model=ProfileData,
    columns={
        "birth_year": SmallInteger(),
        "units": Text(),
        "theme": Text(),
        "disclaimer_accepted_at": DateTime(timezone=True),
    },
)


class ReminderSettingsData(EntityData):
    """A switch per reminder kind. The quiet hours are on the profile."""

    habit: bool
    medication: bool
    visit: bool
    checkin: bool
    checkin_time: ClockTime
    shows_names: bool


REMINDER_SETTINGS = Entity(
    name="reminder_settings",
    table_name="reminder_settings",
    module=None,
    key=SingletonKey("reminder_settings"),
    data_model=ReminderSettingsData,
    columns={},
)
