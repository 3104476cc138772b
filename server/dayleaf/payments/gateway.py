"""The interface that a payment provider's adapter implements."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol, runtime_checkable
from uuid import UUID


@dataclass(frozen=True)
class PaymentRequest:
    """Names neither the member nor the tests."""

    payment_id: UUID
    amount_minor: int
    currency: str
    return_url: str
    expires_at: datetime


@dataclass(frozen=True)
class CreatedPayment:
    reference: str
    checkout_url: str


class PaymentOutcome(StrEnum):
    PROCESSING = "processing"
    FAILED = "failed"
    SUCCEEDED = "succeeded"


@dataclass(frozen=True)
class PaymentEvent:
    reference: str
    outcome: PaymentOutcome
    amount_minor: int
    currency: str


class UnverifiedEventError(Exception):
    """The event's signature is missing or wrong."""


@runtime_checkable
class PaymentGateway(Protocol):
    async def create_payment(self, request: PaymentRequest) -> CreatedPayment:
        """Create a hosted checkout page that redirects to request.return_url when it ends."""

    async def parse_payment_event(
        self, body: bytes, headers: Mapping[str, str]
    ) -> PaymentEvent | None:
        """Verify a webhook, or raise UnverifiedEventError. Return None for an unrelated event."""
