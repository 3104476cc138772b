from datetime import timedelta

from fastapi import APIRouter

from dayleaf.auth.caller import CallerTransaction, CurrentCaller, CurrentMember
from dayleaf.bookings import state_machine
from dayleaf.bookings.queries import load_last_contact
from dayleaf.dependencies import AppPaymentGateway, MasterCipher
from dayleaf.labs.catalogue import list_active_tests
from dayleaf.labs.schedule import find_schedule, load_schedule
from dayleaf.labs.schemas import BookingTerms, CatalogueTest, LabOverview, SlotCalendar
from dayleaf.labs.slots import build_calendar

TERMS = BookingTerms(
    hold_minutes=state_machine.HOLD_DURATION // timedelta(minutes=1),
    full_refund_notice_hours=state_machine.FULL_REFUND_NOTICE // timedelta(hours=1),
    late_refund_percent=state_machine.LATE_REFUND_PERCENT,
    reschedule_notice_hours=state_machine.RESCHEDULE_NOTICE // timedelta(hours=1),
    max_reschedule_count=state_machine.MAX_RESCHEDULE_COUNT,
)

router = APIRouter(prefix="/lab", tags=["lab tests"])


@router.get("")
async def get_lab_overview(
    member: CurrentMember,
    session: CallerTransaction,
    master_cipher: MasterCipher,
    gateway: AppPaymentGateway,
) -> LabOverview:
    """What the app needs before the booking flow starts."""
    schedule = await find_schedule(session)
    return LabOverview(
        is_booking_available=bool(gateway and schedule and await list_active_tests(session)),
        name=schedule.name if schedule else None,
        time_zone=schedule.time_zone.key if schedule else None,
        terms=TERMS,
        last_contact=await load_last_contact(session, master_cipher, member.user_id),
    )


@router.get("/tests")
async def list_lab_tests(session: CallerTransaction) -> list[CatalogueTest]:
    """The whole catalogue. The app searches it, so that no search term leaves the phone."""
    return [CatalogueTest.model_validate(test) for test in await list_active_tests(session)]


@router.get("/slots")
async def list_lab_slots(caller: CurrentCaller, session: CallerTransaction) -> SlotCalendar:
    """Every bookable day from today. An operator's slots need no minimum notice."""
    return await build_calendar(session, await load_schedule(session), caller.role)
