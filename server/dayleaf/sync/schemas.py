import operator
from enum import StrEnum
from functools import reduce
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, GetPydanticSchema, SkipValidation, create_model

from dayleaf.entities import ENTITIES
from dayleaf.sync.fields import EntityData, Timestamp

MAX_CHANGE_COUNT = 2000
MAX_SAFE_INTEGER = 2**53 - 1


class Change(BaseModel):
    id: str
    updated_at: Timestamp
    data: EntityData | None


def _create_change_models(suffix: str, **extra_fields: Any) -> dict[str, type[Change]]:
    models = {}
    for entity in ENTITIES:
        fields: dict[str, Any] = {
            "entity": Literal[entity.name],
            "id": Annotated[str, Field(pattern=entity.key.pattern)],
            "data": entity.data_model | None,
        }
        model_name = entity.name.title().replace("_", "") + suffix
        models[entity.name] = create_model(model_name, __base__=Change, **fields, **extra_fields)
    return models


PUSHED_CHANGE_MODELS = _create_change_models("PushedChange")
PULLED_CHANGE_MODELS = _create_change_models("PulledChange", device_id=UUID)


def _document_as_union(models: dict[str, type[Change]]) -> GetPydanticSchema:
    """Describe a value in OpenAPI as one of `models`, without validating it."""
    union = reduce(operator.or_, models.values())
    annotation: Any = Annotated[union, Field(discriminator="entity"), SkipValidation]
    return GetPydanticSchema(lambda _, handler: handler(annotation))


class SyncRequest(BaseModel):
    cursor: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    # Changes are validated one by one later, so that an invalid one blocks no other.
    changes: list[Annotated[object, _document_as_union(PUSHED_CHANGE_MODELS)]] = Field(
        max_length=MAX_CHANGE_COUNT
    )


class RejectionCode(StrEnum):
    CLOCK_AHEAD = "clock_ahead"
    INVALID_DATA = "invalid_data"
    PARENT_MISSING = "parent_missing"
    UNKNOWN_ENTITY = "unknown_entity"


class ChangeResult(BaseModel, frozen=True):
    status: Literal["applied", "superseded", "rejected"]
    code: RejectionCode | None
    message: str | None


APPLIED = ChangeResult(status="applied", code=None, message=None)
SUPERSEDED = ChangeResult(status="superseded", code=None, message=None)


def create_rejection(code: RejectionCode, message: str) -> ChangeResult:
    return ChangeResult(status="rejected", code=code, message=message)


class SyncSummary(BaseModel):
    server_time: Timestamp
    database_epoch: int = Field(description="Changes when the database is restored from a backup.")
    results: list[ChangeResult]
    cursor: int
    has_more: bool


class SyncResponse(SyncSummary):
    changes: list[Annotated[object, _document_as_union(PULLED_CHANGE_MODELS)]]
