from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, Field, field_validator

from dayleaf.entities import ENTITIES

ERASABLE_MODULES = sorted({entity.module for entity in ENTITIES if entity.module})


class ModuleErasureRequest(BaseModel):
    module: Annotated[str, Field(json_schema_extra={"enum": [*ERASABLE_MODULES]})]

    @field_validator("module")
    @classmethod
    def check_module(cls, module: str) -> str:
        if module not in ERASABLE_MODULES:
            raise ValueError(f"must be one of {', '.join(ERASABLE_MODULES)}")
        return module


class ModuleErasureResult(BaseModel):
    erased_count: int


class ScheduledDeletion(BaseModel):
    removal_at: datetime
