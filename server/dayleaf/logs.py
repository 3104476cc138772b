"""JSON logs on standard output. A line holds chosen fields only, never interpolated values."""

import json
import logging
import sys
import traceback
from datetime import UTC, datetime

import structlog

FIELDS_ATTRIBUTE = "dayleaf_fields"


def describe_exception(error: BaseException) -> list[dict[str, object]]:
    """List the types and stacks of error and its causes. Messages can quote member data."""
    chain: list[BaseException] = []
    current: BaseException | None = error
    while current is not None and current not in chain:
        chain.append(current)
        current = current.__cause__ or current.__context__
    return [
        {
            "type": type(exception).__name__,
            "sqlstate": getattr(exception, "sqlstate", None),
            "stack": [
                f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(exception.__traceback__)
            ],
        }
        for exception in chain
    ]


def get_event_name(record: logging.LogRecord) -> str:
    """Return the first line of the format string. Libraries put values in record.args or below."""
    if isinstance(record.msg, str):
        return record.msg.partition("\n")[0]
    if isinstance(record.msg, OSError) and record.msg.strerror:
        return record.msg.strerror
    return type(record.msg).__name__


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        line = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "event": get_event_name(record),
            **getattr(record, FIELDS_ATTRIBUTE, {}),
        }
        if record.exc_info and record.exc_info[1]:
            line["exceptions"] = describe_exception(record.exc_info[1])
        return json.dumps(line, default=str)


def render_log_arguments(
    _logger: object, _method_name: str, fields: structlog.typing.EventDict
) -> dict[str, object]:
    """Convert a structlog call to the keyword arguments of a logging.Logger method."""
    event, exc_info = fields.pop("event"), fields.pop("exc_info", None)
    return {"msg": event, "exc_info": exc_info, "extra": {FIELDS_ATTRIBUTE: fields}}


def get_logger(name: str) -> structlog.stdlib.BoundLogger:
    """Use this, not structlog.get_logger, whose default renderer prints local variables."""
    return structlog.stdlib.BoundLogger(logging.getLogger(name), [render_log_arguments], {})


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("dayleaf").setLevel(logging.INFO)
    # Uvicorn's own handlers print client addresses, query strings and exception messages.
    logging.getLogger("uvicorn.access").disabled = True
    for logger_name in ("uvicorn", "uvicorn.error"):
        uvicorn_logger = logging.getLogger(logger_name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.WARNING)
