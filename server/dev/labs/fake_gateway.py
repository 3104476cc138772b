"""A payment gateway that moves no money. Its checkout page is in checkout.py."""

import hashlib
import hmac
from collections.abc import Mapping
from urllib.parse import urlencode

import httpx
from pydantic import TypeAdapter
from starlette.types import ASGIApp

from dayleaf.codes import generate_code
from dayleaf.payments.gateway import (
    CreatedPayment,
    PaymentEvent,
    PaymentRequest,
    UnverifiedEventError,
)

SIGNING_KEY = b"insecure-development-webhook-key"
SIGNATURE_HEADER = "x-signature"
EVENT_ADAPTER = TypeAdapter(PaymentEvent)


def compute_signature(body: bytes) -> str:
    return hmac.new(SIGNING_KEY, body, hashlib.sha256).hexdigest()


class FakePaymentGateway:
    def __init__(self, public_url: str) -> None:
        self.public_url = public_url

    async def create_payment(self, request: PaymentRequest) -> CreatedPayment:
        reference = f"PAY-{generate_code(4)}-{generate_code(4)}"
        query = {
            "reference": reference,
            "amount_minor": request.amount_minor,
            "currency": request.currency,
            "return_url": request.return_url,
        }
        return CreatedPayment(reference, f"{self.public_url}/dev/checkout?{urlencode(query)}")

    async def parse_payment_event(self, body: bytes, headers: Mapping[str, str]) -> PaymentEvent:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), compute_signature(body).encode()):
            raise UnverifiedEventError
        return EVENT_ADAPTER.validate_json(body)


async def deliver_event(app: ASGIApp, event: PaymentEvent) -> httpx.Response:
    """Post a signed event to the app's webhook, in process."""
    body = EVENT_ADAPTER.dump_json(event)
    headers = {SIGNATURE_HEADER: compute_signature(body)}
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api") as api:
        return await api.post("/payments/events", content=body, headers=headers)
