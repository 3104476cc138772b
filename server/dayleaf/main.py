"""The production entry point: `uvicorn --factory dayleaf.main:create_production_app`."""

import sys

from fastapi import FastAPI

from dayleaf.app import create_app
from dayleaf.logs import configure_logging
from dayleaf.mail.smtp import SmtpMailer
from dayleaf.payments.gateway import PaymentGateway
from dayleaf.push.gateway import PushGateway
from dayleaf.settings import ProductionSettings, load_settings


def create_payment_gateway(settings: ProductionSettings) -> PaymentGateway | None:
    gateway = settings.payment_gateway() if settings.payment_gateway else None
    if gateway is None or isinstance(gateway, PaymentGateway):
        return gateway
    sys.exit("PAYMENT_GATEWAY: must return an object that implements PaymentGateway")


def create_push_gateway(settings: ProductionSettings) -> PushGateway | None:
    gateway = settings.push_gateway() if settings.push_gateway else None
    if gateway is None or isinstance(gateway, PushGateway):
        return gateway
    sys.exit("PUSH_GATEWAY: must return an object that implements PushGateway")


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_logging()
    return create_app(
        settings,
        SmtpMailer(settings),
        payment_gateway=create_payment_gateway(settings),
        push_gateway=create_push_gateway(settings),
    )
