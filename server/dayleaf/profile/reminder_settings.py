from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import ClockTime, EntityData
from dayleaf.sync.keys import SingletonKey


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
