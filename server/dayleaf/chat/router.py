from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security import HTTPAuthorizationCredentials
from fastapi.security.utils import get_authorization_scheme_param

from dayleaf.auth.caller import get_session_claims
from dayleaf.chat.connection import ChatConnection, describe_error
from dayleaf.dependencies import AppDatabase, AppSettings, MasterCipher
from dayleaf.errors import STATUS_BY_CODE, ApiError, ErrorCode
from dayleaf.logs import get_logger
from dayleaf.rate_limits.service import ClientRateLimiter

# RFC 6455 leaves 4000 to 4999 to applications. The error's HTTP status is added to this.
CLOSE_CODE_BASE = 4000

router = APIRouter()
logger = get_logger(__name__)


def read_credentials(websocket: WebSocket) -> HTTPAuthorizationCredentials | None:
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        return None
    return HTTPAuthorizationCredentials(scheme=scheme, credentials=token)


async def close_with_error(websocket: WebSocket, error: ApiError) -> None:
    # Starlette raises RuntimeError when the client has disconnected first.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.send_text(describe_error(error).model_dump_json())
        await websocket.close(CLOSE_CODE_BASE + STATUS_BY_CODE[error.code], error.code)


@router.websocket("/chat")
async def serve_chat(
    websocket: WebSocket,
    settings: AppSettings,
    database: AppDatabase,
    master_cipher: MasterCipher,
    limiter: ClientRateLimiter,
) -> None:
    # Accepted before authentication: React Native reports a refused handshake as a network failure.
    await websocket.accept()
    try:
        claims = await get_session_claims(read_credentials(websocket), settings)
        connection = ChatConnection(websocket, claims, database, master_cipher, limiter)
        await connection.serve(websocket.app.state.chat_hub)
    except WebSocketDisconnect:
        return
    except ApiError as error:
        await close_with_error(websocket, error)
    except Exception:
        logger.exception("chat_socket_failed")
        await close_with_error(websocket, ApiError(ErrorCode.INTERNAL_ERROR, "The socket failed."))
