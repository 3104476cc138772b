from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from dayleaf.access_records.router import router as access_records_router
from dayleaf.accounts.router import router as accounts_router
from dayleaf.app_links.router import router as app_links_router
from dayleaf.auth.router import router as auth_router
from dayleaf.bookings.router import router as bookings_router
from dayleaf.chat.frames import add_frame_schemas
from dayleaf.chat.hub import ChatHub
from dayleaf.chat.router import router as chat_router
from dayleaf.consultations.inbox_router import router as inbox_router
from dayleaf.consultations.router import router as consultations_router
from dayleaf.database import DATABASE_ERRORS, Database, describe_database_error
from dayleaf.devices.router import router as devices_router
from dayleaf.employers.router import router as employers_router
from dayleaf.encryption.cipher import Cipher, parse_master_key
from dayleaf.encryption.service import WrongMasterKeyError, verify_master_key
from dayleaf.erasure.router import router as erasure_router
from dayleaf.errors import ErrorResponse, add_error_handlers
from dayleaf.export.router import router as export_router
from dayleaf.health.router import router as health_router
from dayleaf.jobs import schedule_jobs
from dayleaf.lab_console.router import router as lab_console_router
from dayleaf.labs.router import router as labs_router
from dayleaf.logs import get_logger
from dayleaf.mail.mailer import Mailer
from dayleaf.middleware.request_limits import RequestLimitsMiddleware
from dayleaf.middleware.request_log import RequestLogMiddleware
from dayleaf.middleware.response_headers import ResponseHeadersMiddleware
from dayleaf.notices.router import router as notices_router
from dayleaf.payments.gateway import PaymentGateway
from dayleaf.payments.router import router as payments_router
from dayleaf.professionals.router import router as professionals_router
from dayleaf.protection.router import router as protection_router
from dayleaf.push.dispatcher import PushDispatcher
from dayleaf.push.gateway import PushGateway
from dayleaf.push.router import router as push_router
from dayleaf.reminders.router import router as reminders_router
from dayleaf.settings import Settings
from dayleaf.sync.router import router as sync_router

# Routes are matched in this order, and most requests are syncs.
ROUTERS = (
    sync_router,
    health_router,
    app_links_router,
    auth_router,
    accounts_router,
    employers_router,
    protection_router,
    devices_router,
    notices_router,
    push_router,
    access_records_router,
    export_router,
    erasure_router,
    labs_router,
    bookings_router,
    payments_router,
    reminders_router,
    lab_console_router,
    professionals_router,
    consultations_router,
    inbox_router,
    chat_router,
)

logger = get_logger(__name__)


async def check_database(database: Database, master_cipher: Cipher) -> None:
    try:
        async with database.begin_request() as session:
            await verify_master_key(session, master_cipher)
    except (WrongMasterKeyError, *DATABASE_ERRORS) as error:
        # No request has run yet, so the message cannot quote member data.
        logger.error("startup_failed", reason=describe_database_error(error))
        raise


def create_app(
    settings: Settings,
    mailer: Mailer,
    *,
    database: Database | None = None,
    payment_gateway: PaymentGateway | None = None,
    push_gateway: PushGateway | None = None,
) -> FastAPI:
    database = database or Database(settings.database_url, settings.database_pool_size)
    master_cipher = parse_master_key(settings.master_key.get_secret_value())
    push_dispatcher = PushDispatcher(push_gateway)
    database.commit_listeners.append(push_dispatcher.dispatch_queued)
    chat_hub = ChatHub(settings.database_url)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        try:
            await check_database(database, master_cipher)
            with schedule_jobs(database):
                async with chat_hub.listen():
                    yield
        finally:
            await push_dispatcher.wait_until_idle()
            await database.close()

    app = FastAPI(
        title="Dayleaf API",
        version="1.2.0",
        lifespan=run_lifespan,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's spans would export concrete paths and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.database = database
    app.state.mailer = mailer
    app.state.master_cipher = master_cipher
    app.state.payment_gateway = payment_gateway
    app.state.push_dispatcher = push_dispatcher
    app.state.chat_hub = chat_hub
    add_error_handlers(app)
    add_frame_schemas(app)
    # The middleware added last runs first.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestLimitsMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
