import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dayleaf.database import is_database_unavailable
from dayleaf.errors import ApiError, ErrorCode, render_error
from dayleaf.logs import get_logger

logger = get_logger(__name__)


def convert_unhandled_error(error: Exception) -> ApiError:
    if is_database_unavailable(error):
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL is unavailable.")
    return ApiError(ErrorCode.INTERNAL_ERROR, "The request failed.")


class RequestLogMiddleware:
    """Logs one line a request, and answers an unhandled exception with an error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            # Once a response has started, only an aborted connection tells the client of failure.
            if status_code is not None:
                raise
            logger.error("request_failed", exc_info=error)
            response = render_error(convert_unhandled_error(error))
            await response(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The template, because a concrete path holds ids or arbitrary client text.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
