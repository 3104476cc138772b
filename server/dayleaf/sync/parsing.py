"""Parses and validates a push in one pass, instead of parsing the JSON of each change twice."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic import ValidationError

from dayleaf.sync.schemas import ValidSyncRequest


class SyncHttpRequest(Request):
    async def json(self) -> Any:
        """Return the body, with its changes as Change models if all of them are valid."""
        try:
            return dict(ValidSyncRequest.model_validate_json(await self.body(), strict=True))
        except ValidationError:
            return await super().json()


class SyncRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            return await default_handler(SyncHttpRequest(request.scope, request.receive))

        return handle_request
