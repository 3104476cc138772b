from datetime import datetime, timedelta

from pydantic import ValidationError
from pydantic_core import PydanticSerializationError, to_json

from dayleaf.entities import ENTITIES_BY_NAME
from dayleaf.sync.entity import Entity
from dayleaf.sync.schemas import PUSHED_CHANGE_MODELS, Change, RejectionCode

MAX_CLOCK_LEAD = timedelta(minutes=5)
MAX_MESSAGE_LENGTH = 200


class InvalidChangeError(Exception):
    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message[:MAX_MESSAGE_LENGTH])
        self.code = code


def validate_change(raw_change: object, now: datetime) -> tuple[Entity, Change]:
    """Return the entity and the parsed form of `raw_change`, or raise InvalidChangeError."""
    change = raw_change if isinstance(raw_change, Change) else _parse_change(raw_change)
    entity = ENTITIES_BY_NAME[change.entity]
    derived_id = None if change.data is None else entity.key.derive_id(change.data)
    if derived_id is not None and derived_id != change.id:
        raise InvalidChangeError(RejectionCode.INVALID_DATA, f"id: must be {derived_id}")
    if change.updated_at - now > MAX_CLOCK_LEAD:
        raise InvalidChangeError(
            RejectionCode.CLOCK_AHEAD, "updated_at: more than 5 minutes ahead of server_time"
        )
    return entity, change


def _parse_change(raw_change: object) -> Change:
    name = raw_change.get("entity") if isinstance(raw_change, dict) else None
    if not isinstance(name, str) or name not in ENTITIES_BY_NAME:
        raise InvalidChangeError(RejectionCode.UNKNOWN_ENTITY, "entity: not a synced entity")
    try:
        # Strict mode accepts dates and UUIDs as strings only when its input is JSON.
        return PUSHED_CHANGE_MODELS[name].model_validate_json(to_json(raw_change), strict=True)
    except PydanticSerializationError:
        message = "data: holds an unpaired surrogate or is nested too deeply"
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        message = f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
    raise InvalidChangeError(RejectionCode.INVALID_DATA, message)
