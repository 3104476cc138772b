from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from dayleaf.auth.caller import CallerTransaction, CurrentMember
from dayleaf.bookings import creation, deletion, service, state_machine
from dayleaf.bookings.details import read_details
from dayleaf.bookings.models import Booking
from dayleaf.bookings.queries import IS_PAST, load_booking, load_booking_page, lock_booking
from dayleaf.bookings.receipt import render_receipt
from dayleaf.bookings.reports import PDF_CONTENT, create_pdf_response, load_report
from dayleaf.bookings.schemas import (
    BookingRequest,
    CancelRequest,
    DeletionPreview,
    MemberBooking,
    MemberBookingPage,
    RefundQuote,
    SlotRequest,
)
from dayleaf.bookings.views import describe_member_booking, quote_refund
from dayleaf.clock import get_current_time
from dayleaf.dependencies import AppPaymentGateway, MasterCipher
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.payments.service import require_gateway
from dayleaf.rate_limits.service import ClientRateLimiter

router = APIRouter(tags=["lab tests"])


async def get_member_cipher(
    member: CurrentMember, session: CallerTransaction, master_cipher: MasterCipher
) -> Cipher:
    return await load_member_cipher(session, master_cipher, member.user_id)


MemberCipher = Annotated[Cipher, Depends(get_member_cipher)]


@router.post("/bookings")
async def create_booking(
    body: BookingRequest,
    member: CurrentMember,
    session: CallerTransaction,
    cipher: MemberCipher,
    limiter: ClientRateLimiter,
    gateway: AppPaymentGateway,
) -> MemberBooking:
    """Hold a slot until `hold_expires_at`. A repeated request returns the same booking."""
    require_gateway(gateway)
    booking = await creation.create_booking(session, limiter, cipher, member.user_id, body)
    return describe_member_booking(booking, cipher)


@router.get("/bookings")
async def list_bookings(
    member: CurrentMember,
    session: CallerTransaction,
    cipher: MemberCipher,
    scope: Literal["upcoming", "past"] = "upcoming",
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
) -> MemberBookingPage:
    """Past is cancelled or with a report, newest first. Upcoming is the rest, soonest first."""
    is_past = scope == "past"
    conditions = [Booking.user_id == member.user_id, IS_PAST if is_past else ~IS_PAST]
    page = await load_booking_page(session, conditions, cursor, limit, is_descending=is_past)
    return MemberBookingPage(
        bookings=[describe_member_booking(booking, cipher) for booking in page.bookings],
        next_cursor=page.next_cursor,
    )


@router.get("/bookings/{booking_id}")
async def get_booking(
    booking_id: UUID, session: CallerTransaction, cipher: MemberCipher
) -> MemberBooking:
    return describe_member_booking(await load_booking(session, booking_id), cipher)


@router.get("/bookings/{booking_id}/refund-quote")
async def get_refund_quote(
    booking_id: UUID, _member: CurrentMember, session: CallerTransaction
) -> RefundQuote:
    """What a cancellation would refund now."""
    return quote_refund(await load_booking(session, booking_id), get_current_time())


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    booking_id: UUID, body: CancelRequest, session: CallerTransaction, cipher: MemberCipher
) -> MemberBooking:
    """Returns `refund_changed` when the quote is out of date."""
    booking = await lock_booking(session, booking_id)
    await service.cancel_booking(session, cipher, booking, body)
    return describe_member_booking(booking, cipher)


@router.post("/bookings/{booking_id}/reschedule")
async def reschedule_booking(
    booking_id: UUID, body: SlotRequest, session: CallerTransaction, cipher: MemberCipher
) -> MemberBooking:
    booking = await lock_booking(session, booking_id)
    await service.reschedule_booking(session, booking, body.slot_start)
    return describe_member_booking(booking, cipher)


@router.get(
    "/bookings/{booking_id}/receipt",
    response_class=Response,
    responses={200: {"content": PDF_CONTENT}},
)
async def get_receipt(
    booking_id: UUID, session: CallerTransaction, cipher: MemberCipher
) -> Response:
    booking = await load_booking(session, booking_id)
    state_machine.raise_refusal(state_machine.get_receipt_refusal(booking))
    return create_pdf_response(render_receipt(booking, read_details(booking, cipher)), "receipt")


@router.get(
    "/bookings/{booking_id}/report",
    response_class=Response,
    responses={200: {"content": PDF_CONTENT}},
)
async def get_report(
    booking_id: UUID, session: CallerTransaction, cipher: MemberCipher
) -> Response:
    booking = await load_booking(session, booking_id)
    state_machine.raise_refusal(state_machine.get_report_refusal(booking))
    return create_pdf_response(await load_report(session, cipher, booking), "report")


@router.get("/account/deletion-preview")
async def preview_account_deletion(
    member: CurrentMember, session: CallerTransaction, cipher: MemberCipher
) -> DeletionPreview:
    """The bookings that `POST /account/delete` would cancel now, each with its refund."""
    return await deletion.preview_deletion(session, cipher, member.user_id)
