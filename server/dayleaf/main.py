"""The production entry point: `uvicorn --factory dayleaf.main:create_production_app`."""

from fastapi import FastAPI

from dayleaf.app import create_app
from dayleaf.logs import configure_logging
from dayleaf.mail.smtp import SmtpMailer
from dayleaf.settings import ProductionSettings, load_settings


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_logging()
    return create_app(settings, SmtpMailer(settings))
