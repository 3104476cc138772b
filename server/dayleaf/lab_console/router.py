from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request, Response

from dayleaf.access_records.models import AccessAction, AccessResource
from dayleaf.accounts.models import Role
from dayleaf.auth.caller import CallerTransaction, CurrentCaller, require_role
from dayleaf.bookings.models import BookingStatus
from dayleaf.bookings.queries import load_booking, lock_booking
from dayleaf.bookings.reports import PDF_CONTENT, check_report, create_pdf_response
from dayleaf.bookings.schemas import SlotRequest
from dayleaf.bookings.service import advance_booking, move_booking
from dayleaf.clock import get_current_time
from dayleaf.dependencies import MasterCipher
from dayleaf.lab_console import refunds, reports, service
from dayleaf.lab_console.schemas import (
    AdvanceRequest,
    BookingFilter,
    ConsoleBooking,
    ConsoleBookingPage,
    ConsoleRefund,
    ConsoleSummary,
    LabDate,
    RefundStatusRequest,
)
from dayleaf.labs.schedule import load_schedule
from dayleaf.payments.models import RefundStatus

router = APIRouter(prefix="/lab-console", tags=["lab console"])


async def open_console(
    caller: CurrentCaller, session: CallerTransaction, master_cipher: MasterCipher
) -> service.Console:
    require_role(caller, Role.LAB_OPERATOR)
    return service.Console(session, master_cipher, caller)


OperatorConsole = Annotated[service.Console, Depends(open_console)]


@router.get("/summary")
async def get_console_summary(
    console: OperatorConsole,
    start_date: LabDate | None = None,
    day_count: Annotated[int, Query(ge=1, le=62)] = 14,
) -> ConsoleSummary:
    """Counts only, so it writes no access record. `start_date` is today by default."""
    schedule = await load_schedule(console.session)
    today = schedule.get_local_date(get_current_time())
    return ConsoleSummary(
        lab_name=schedule.name,
        time_zone=schedule.time_zone.key,
        today=today,
        days=await service.count_bookings_by_day(
            console.session, schedule, start_date or today, day_count
        ),
        refunds_due_count=await refunds.count_due_refunds(console.session),
    )


@router.get("/bookings")
async def list_console_bookings(
    console: OperatorConsole, filters: Annotated[BookingFilter, Query()]
) -> ConsoleBookingPage:
    """In slot order. Each listed booking gets an access record, so do not poll this route."""
    return await service.list_bookings(console, filters)


@router.get("/bookings/{booking_id}")
async def get_console_booking(booking_id: UUID, console: OperatorConsole) -> ConsoleBooking:
    booking = await load_booking(console.session, booking_id)
    return await console.disclose_booking(booking, AccessAction.OPENED)


@router.post("/bookings/{booking_id}/advance")
async def advance_console_booking(
    booking_id: UUID, body: AdvanceRequest, console: OperatorConsole
) -> ConsoleBooking:
    """The body names the target stage, so a repeated request never skips one."""
    booking = await lock_booking(console.session, booking_id)
    await advance_booking(console.session, booking, BookingStatus(body.status))
    return await console.disclose_booking(booking, AccessAction.CHANGED)


@router.post("/bookings/{booking_id}/move")
async def move_console_booking(
    booking_id: UUID, body: SlotRequest, console: OperatorConsole
) -> ConsoleBooking:
    """Give an uncollected booking a new slot, without using one of the member's reschedules."""
    booking = await lock_booking(console.session, booking_id)
    await move_booking(console.session, booking, body.slot_start)
    return await console.disclose_booking(booking, AccessAction.CHANGED)


@router.put(
    "/bookings/{booking_id}/report",
    openapi_extra={"requestBody": {"required": True, "content": PDF_CONTENT}},
)
async def upload_console_report(
    booking_id: UUID,
    request: Request,
    console: OperatorConsole,
    x_confirmed_name: Annotated[
        str, Header(max_length=1000, description="The booking's name, percent-encoded.")
    ],
) -> ConsoleBooking:
    """Upload or replace the report. The body is the PDF itself, of at most 20 MiB."""
    content = await request.body()
    await check_report(content)
    booking = await lock_booking(console.session, booking_id)
    await reports.upload_report(console, booking, unquote(x_confirmed_name), content)
    return await console.disclose_booking(booking, AccessAction.CHANGED, AccessResource.REPORT)


@router.get(
    "/bookings/{booking_id}/report",
    response_class=Response,
    responses={200: {"content": PDF_CONTENT}},
)
async def get_console_report(booking_id: UUID, console: OperatorConsole) -> Response:
    """The uploaded PDF, at any stage. Each request writes an access record."""
    booking = await load_booking(console.session, booking_id)
    return create_pdf_response(await reports.disclose_report(console, booking), "report")


@router.get("/refunds")
async def list_due_refunds(console: OperatorConsole) -> list[ConsoleRefund]:
    """Up to 200 pending or failed refunds: those of removed accounts, then the oldest first."""
    return await refunds.list_due_refunds(console)


@router.post("/refunds/{payment_id}")
async def record_refund(
    payment_id: UUID, body: RefundStatusRequest, console: OperatorConsole
) -> ConsoleRefund:
    return await refunds.record_refund(console, payment_id, RefundStatus(body.status))
