import operator
from enum import StrEnum
from functools import reduce
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    BaseModel,
    Field,
    GetPydanticSchema,
    SkipValidation,
    create_model,
)

from dayleaf.entities import ENTITIES, ENTITIES_BY_MODULE
from dayleaf.sync.fields import EntityData, Timestamp

MAX_CHANGE_COUNT = 2000
MAX_SAFE_INTEGER = 2**53 - 1


class Change(BaseModel):
    entity: str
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


def _create_union(models: dict[str, type[Change]]) -> Any:
    return Annotated[reduce(operator.or_, models.values()), Field(discriminator="entity")]


def _document_as_union(models: dict[str, type[Change]]) -> GetPydanticSchema:
    """Describe a value in OpenAPI as one of `models`, without validating it."""
    annotation: Any = Annotated[_create_union(models), SkipValidation]
    return GetPydanticSchema(lambda _, handler: handler(annotation))


PushedChange: Any = _create_union(PUSHED_CHANGE_MODELS)


class SyncRequest(BaseModel):
    cursor: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    # Changes are validated one by one later, so that an invalid one blocks no other.
    changes: list[Annotated[object, _document_as_union(PUSHED_CHANGE_MODELS)]] = Field(
        max_length=MAX_CHANGE_COUNT
    )


class ValidSyncRequest(BaseModel):
    """A SyncRequest in which every change has a valid shape."""

    cursor: int
    changes: list[PushedChange] = Field(max_length=MAX_CHANGE_COUNT, fail_fast=True)


class RejectionCode(StrEnum):
    CLOCK_AHEAD = "clock_ahead"
    INVALID_DATA = "invalid_data"
    PARENT_MISSING = "parent_missing"
    UNKNOWN_ENTITY = "unknown_entity"


class ChangeResult(BaseModel, frozen=True):
    status: Literal["applied", "superseded", "erased", "rejected"]
    code: RejectionCode | None
    message: str | None


APPLIED = ChangeResult(status="applied", code=None, message=None)
SUPERSEDED = ChangeResult(status="superseded", code=None, message=None)
ERASED = ChangeResult(status="erased", code=None, message=None)


def create_rejection(code: RejectionCode, message: str) -> ChangeResult:
    return ChangeResult(status="rejected", code=code, message=message)


def _check_module(module: str) -> str:
    if module not in ENTITIES_BY_MODULE:
        raise ValueError(f"must be one of {', '.join(ENTITIES_BY_MODULE)}")
    return module


ErasableModule = Annotated[
    str, AfterValidator(_check_module), Field(json_schema_extra={"enum": [*ENTITIES_BY_MODULE]})
]


class Erasure(BaseModel):
    """Every row of `entities` that is stamped at or before `erased_at` is erased."""

    module: ErasableModule
    entities: list[str]
    erased_at: Timestamp


class SyncSummary(BaseModel):
    server_time: Timestamp
    database_epoch: int = Field(description="Changes when the database is restored from a backup.")
    results: list[ChangeResult]
    erasures: list[Erasure]
    cursor: int
    has_more: bool


class SyncResponse(SyncSummary):
    changes: list[Annotated[object, _document_as_union(PULLED_CHANGE_MODELS)]]
