"""A browser cannot set handshake headers, so the preview offers its token as a subprotocol."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

SUBPROTOCOL = "bearer"


class SubprotocolTokenMiddleware:
    """Turns `new WebSocket(url, ["bearer", token])` into an Authorization header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
            await self.app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            # A browser fails a handshake that selects none of its subprotocols.
            is_accept = message["type"] == "websocket.accept"
            await send({**message, "subprotocol": SUBPROTOCOL} if is_accept else message)

        header = (b"authorization", f"Bearer {subprotocols[1]}".encode())
        authorized_scope = {**scope, "headers": [*scope["headers"], header]}
        await self.app(authorized_scope, receive, send_with_subprotocol)
