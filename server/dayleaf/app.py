from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dayleaf.database import Database
from dayleaf.errors import ErrorResponse, add_error_handlers
from dayleaf.mail.mailer import Mailer
from dayleaf.settings import Settings


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    database = Database(settings.database_url, settings.database_pool_size)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        try:
            yield
        finally:
            await database.close()

    app = FastAPI(
        title="Dayleaf API",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.database = database
    app.state.mailer = mailer
    add_error_handlers(app)
    return app
