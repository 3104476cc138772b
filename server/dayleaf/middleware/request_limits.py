"""Limits on a request body's size and JSON nesting, applied before it is parsed."""

from fnmatch import fnmatchcase

from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dayleaf.errors import ApiError, ErrorCode, render_error

DEFAULT_MAX_BODY_BYTES = 64 * 1024
MAX_BODY_BYTES_BY_PATH_PATTERN = {
    "/sync": 8 * 1024 * 1024,
    "/lab-console/bookings/*/report": 20 * 1024 * 1024,
}
MAX_JSON_DEPTH = 32

BRACES_TO_BRACKETS = bytes.maketrans(b"{}", b"[]")
NON_STRUCTURAL_BYTES = bytes(set(range(256)) - set(b'"[]{}'))


def is_within_depth(json_text: bytes, max_depth: int) -> bool:
    """Return whether the brackets outside strings are balanced and nest at most max_depth deep.

    Uses only bytes methods: a Python loop over 8 MiB would block the event loop.
    """
    unescaped = json_text.replace(b"\\\\", b"").replace(b'\\"', b"")
    structure = unescaped.translate(BRACES_TO_BRACKETS, NON_STRUCTURAL_BYTES).replace(b'""', b"")
    brackets = b"".join(structure.split(b'"')[::2])
    for _ in range(max_depth):
        brackets = brackets.replace(b"[]", b"")
    return not brackets


def get_max_body_bytes(path: str) -> int:
    for pattern, max_bytes in MAX_BODY_BYTES_BY_PATH_PATTERN.items():
        if fnmatchcase(path, pattern):
            return max_bytes
    return DEFAULT_MAX_BODY_BYTES


async def read_checked_body(request: Request) -> bytes:
    max_bytes = get_max_body_bytes(request.scope["path"])
    buffer = bytearray()
    async for chunk in request.stream():
        buffer += chunk
        if len(buffer) > max_bytes:
            raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"The body exceeds {max_bytes} bytes.")
    body = bytes(buffer)
    is_json = "json" in request.headers.get("content-type", "").lower()
    if is_json and not is_within_depth(body, MAX_JSON_DEPTH):
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            f"The body is malformed JSON or nests deeper than {MAX_JSON_DEPTH} levels.",
        )
    return body


class RequestLimitsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        try:
            body = await read_checked_body(Request(scope, receive))
        except ClientDisconnect:
            return
        except ApiError as error:
            await render_error(error)(scope, receive, send)
            return

        pending_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return pending_messages.pop() if pending_messages else await receive()

        await self.app(scope, replay_body, send)
