from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.sync.fields import Timestamp

TimeZoneName = Annotated[
    str, Field(max_length=64, description="The phone's IANA zone. If unknown, the lab's applies.")
]


class ScheduledVisit(BaseModel):
    booking_id: UUID
    slot_start: Timestamp = Field(description="The slot that the phone's reminder states.")


class VisitReminderReport(BaseModel):
    time_zone: TimeZoneName
    is_enabled: bool = Field(description="The member's switch for visit reminders.")
    scheduled_visits: list[ScheduledVisit] = Field(
        max_length=200, description="Every visit reminder that this phone has scheduled."
    )
