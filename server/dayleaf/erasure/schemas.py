from datetime import datetime

from pydantic import BaseModel, Field, field_validator

from dayleaf.clock import get_current_time
from dayleaf.sync.fields import Timestamp
from dayleaf.sync.schemas import ErasableModule
from dayleaf.sync.validation import MAX_CLOCK_LEAD


class ModuleErasureRequest(BaseModel):
    module: ErasableModule
    erased_at: Timestamp | None = Field(
        default=None, description="Repeats an earlier erasure that a restored backup lacks."
    )

    @field_validator("erased_at")
    @classmethod
    def check_clock_lead(cls, erased_at: datetime | None) -> datetime | None:
        if erased_at and erased_at - get_current_time() > MAX_CLOCK_LEAD:
            raise ValueError("must be at most 5 minutes ahead of the server's time")
        return erased_at


class ModuleErasureResult(BaseModel):
    erased_count: int


class ScheduledDeletion(BaseModel):
    removal_at: datetime
