from uuid import UUID

from fastapi import APIRouter, Request

from dayleaf.auth.caller import CallerTransaction, CurrentMember
from dayleaf.bookings.queries import lock_booking
from dayleaf.dependencies import AppDatabase, AppPaymentGateway, AppSettings
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.payments import service
from dayleaf.payments.gateway import UnverifiedEventError
from dayleaf.payments.schemas import Checkout, CheckoutRequest

router = APIRouter(tags=["lab tests"])


@router.post("/bookings/{booking_id}/checkout")
async def start_checkout(
    booking_id: UUID,
    body: CheckoutRequest,
    _member: CurrentMember,
    session: CallerTransaction,
    settings: AppSettings,
    gateway: AppPaymentGateway,
) -> Checkout:
    """Return the page to open. The return to the app proves nothing: read the booking again."""
    prefixes = tuple(settings.payment_return_url_prefixes)
    if not body.return_url.startswith(prefixes):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"return_url must start with one of {prefixes}.")
    booking = await lock_booking(session, booking_id)
    payment = await service.start_checkout(
        booking, service.require_gateway(gateway), body.return_url
    )
    return Checkout.model_validate(payment)


@router.post("/payments/events", status_code=204)
async def receive_payment_event(
    request: Request, database: AppDatabase, gateway: AppPaymentGateway
) -> None:
    """The payment provider's webhook."""
    body = await request.body()
    try:
        event = await service.require_gateway(gateway).parse_payment_event(body, request.headers)
    except UnverifiedEventError:
        raise ApiError(ErrorCode.PAYMENT_EVENT_INVALID, "The event failed verification.") from None
    if event is not None:
        async with database.begin_request() as session:
            await service.process_event(session, event)
