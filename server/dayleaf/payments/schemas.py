from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.payments.models import PaymentColumns, PaymentStatus, RefundStatus


class CheckoutRequest(BaseModel):
    return_url: str = Field(
        max_length=500,
        pattern=r"^[!-~]+$",
        description="The app's link, such as dayleaf://payment.",
    )


class Checkout(BaseModel, from_attributes=True):
    reference: str
    checkout_url: str


class PaymentSummary(BaseModel, from_attributes=True):
    reference: str
    status: PaymentStatus
    paid_at: datetime | None


class Refund(BaseModel):
    payment_id: UUID
    payment_reference: str
    amount_minor: int
    currency: str
    status: RefundStatus
    updated_at: datetime | None


def describe_refund(payment: PaymentColumns) -> Refund:
    return Refund(
        payment_id=payment.id,
        payment_reference=payment.reference,
        amount_minor=payment.refund_minor,
        currency=payment.currency,
        status=payment.refund_status,
        updated_at=payment.refund_updated_at,
    )
