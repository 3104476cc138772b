from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from dayleaf.database import Database
from dayleaf.encryption.cipher import parse_master_key
from dayleaf.encryption.service import verify_master_key
from dayleaf.errors import ErrorResponse, add_error_handlers
from dayleaf.mail.mailer import Mailer
from dayleaf.settings import Settings
from dayleaf.sync.router import router as sync_router


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    database = Database(settings.database_url, settings.database_pool_size)
    master_cipher = parse_master_key(settings.master_key.get_secret_value())

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        try:
            async with database.begin_request() as session:
                await verify_master_key(session, master_cipher)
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
    app.state.master_cipher = master_cipher
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.include_router(sync_router)
    return app
