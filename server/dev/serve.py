"""The dev entry point: the production app with an outbox, fake payments, test logins and CORS."""

import argparse
import asyncio
import contextlib
import logging
import sys
from urllib.parse import urlsplit

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dayleaf.app import create_app
from dayleaf.database import DATABASE_ERRORS
from dayleaf.encryption.service import WrongMasterKeyError
from dayleaf.logs import configure_logging
from dayleaf.settings import Settings
from dev.access_records import router as access_records_router
from dev.consultations.router import router as consultations_router
from dev.consultations.socket_token import SubprotocolTokenMiddleware
from dev.database import create_database, describe_connection_error
from dev.labs.checkout import router as checkout_router
from dev.labs.fake_gateway import FakePaymentGateway
from dev.labs.router import router as labs_router
from dev.labs.sample_lab import load_sample_lab
from dev.logins import create_test_logins
from dev.outbox import PrintingOutbox
from dev.router import create_dev_router
from dev.sample_data.router import router as sample_data_router
from dev.settings import create_dev_settings

# Every request of an end-to-end run comes from one IP address.
PER_IP_LIMIT = 1_000_000


def create_dev_app(settings: Settings, preview_url: str) -> FastAPI:
    outbox = PrintingOutbox(preview_url)
    preview_port = urlsplit(preview_url).port
    preview_origins = [
        preview_url,
        f"http://localhost:{preview_port}",
        f"http://127.0.0.1:{preview_port}",
    ]
    return_url_prefixes = [
        *settings.payment_return_url_prefixes,
        *(f"{origin}/" for origin in preview_origins),
    ]
    settings = settings.model_copy(update={"payment_return_url_prefixes": return_url_prefixes})
    app = create_app(settings, outbox, payment_gateway=FakePaymentGateway(settings.public_url))
    app.include_router(create_dev_router(outbox, preview_url))
    app.include_router(sample_data_router)
    app.include_router(access_records_router)
    app.include_router(checkout_router)
    app.include_router(labs_router)
    app.include_router(consultations_router)
    app.add_middleware(SubprotocolTokenMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=preview_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def configure_dev_logging() -> None:
    """Omit the line per request and per job run, which would scroll sign-in links out of view."""
    configure_logging()
    logging.getLogger("dayleaf").setLevel(logging.WARNING)


async def serve_api(arguments: argparse.Namespace) -> None:
    preview_url = arguments.preview_url.rstrip("/")
    settings = create_dev_settings(
        public_url=arguments.public_url or f"http://{arguments.host}:{arguments.port}",
        app_link_url=f"{preview_url}/",
        mails_per_ip_per_hour=PER_IP_LIMIT,
        failures_per_ip_per_hour=PER_IP_LIMIT,
    )
    app = create_dev_app(settings, preview_url)
    try:
        await create_database(settings.database_url)
        await create_test_logins(app.state.database, app.state.master_cipher)
        async with app.state.database.begin_maintenance() as session:
            await load_sample_lab(session)
    except (WrongMasterKeyError, *DATABASE_ERRORS) as error:
        sys.exit(describe_connection_error(settings.database_url, error))
    config = uvicorn.Config(app, host=arguments.host, port=arguments.port)
    configure_dev_logging()
    await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--preview-url", required=True, help="the browser preview's origin")
    parser.add_argument("--public-url", help="the origin of mailed links (default: host and port)")
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_api(parser.parse_args()))


if __name__ == "__main__":
    main()
