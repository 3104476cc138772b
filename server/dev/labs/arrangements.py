"""Creates a booking in any state and slot, by running the state machine with earlier times."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.bookings import state_machine
from dayleaf.bookings.creation import build_booking
from dayleaf.bookings.details import Contact
from dayleaf.bookings.models import Booking, BookingStatus, CancelReason
from dayleaf.bookings.reports import store_report
from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.labs.catalogue import get_test_id, load_selected_tests
from dayleaf.labs.schedule import Slot, load_schedule
from dayleaf.payments.gateway import PaymentEvent, PaymentOutcome
from dayleaf.payments.models import RefundStatus
from dayleaf.payments.service import add_payment, create_payment_request
from dayleaf.reminders.service import update_visit_reminder
from dayleaf.sync.fields import Timestamp
from dev.labs.fake_gateway import FakePaymentGateway
from dev.labs.sample_lab import render_sample_report

ARRANGED_REQUEST_HASH = "arranged"
UNPAID_STATES = ("pending_payment", "payment_processing", "payment_failed", "hold_expired")
OUTCOME_BY_UNPAID_STATE = {
    "payment_processing": PaymentOutcome.PROCESSING,
    "payment_failed": PaymentOutcome.FAILED,
}
REFUND_STATUS_BY_STATE = {
    "refund_pending": RefundStatus.PENDING,
    "refund_failed": RefundStatus.FAILED,
    "refunded": RefundStatus.REFUNDED,
}
# Minutes after the slot's start.
DELAY_BY_STAGE = {
    BookingStatus.SAMPLE_COLLECTED: 11,
    BookingStatus.IN_TRANSIT: 35,
    BookingStatus.AT_LAB: 128,
    BookingStatus.REPORT_READY: 557,
}


def get_default_slot_start() -> datetime:
    """Return the first full hour that is over 48 hours away."""
    return get_current_time().replace(minute=0, second=0, microsecond=0) + timedelta(hours=49)


class Arrangement(BaseModel):
    state: Literal[
        "pending_payment",
        "payment_processing",
        "payment_failed",
        "hold_expired",
        "confirmed",
        "sample_collected",
        "in_transit",
        "at_lab",
        "report_ready",
        "refund_pending",
        "refund_failed",
        "refunded",
    ] = "confirmed"
    # Opening hours and capacity do not apply.
    slot_start: Timestamp = Field(default_factory=get_default_slot_start)
    test_codes: list[str] = ["blood-count", "vitamin-d"]
    contact: Contact = Contact(
        name="Member",
        address="14 Example Street",
        address_details="Flat 2, second floor",
        phone="+1 202 555 0142",
    )
    reschedule_count: int = 0
    has_report: bool = False


def _get_creation_time(arrangement: Arrangement, now: datetime) -> datetime:
    if arrangement.state == "hold_expired" or arrangement.state not in UNPAID_STATES:
        return min(now, arrangement.slot_start) - timedelta(hours=37, minutes=18)
    return now


async def _add_payment(booking: Booking, outcome: PaymentOutcome) -> None:
    request = create_payment_request(booking, return_url="")
    created = await FakePaymentGateway(public_url="").create_payment(request)
    payment = add_payment(booking, request, created, booking.created_at)
    event = PaymentEvent(payment.reference, outcome, booking.amount_minor, booking.currency)
    state_machine.apply_payment_event(booking, payment, event, booking.created_at)


async def _enter_state(booking: Booking, state: str, now: datetime) -> None:
    if state in UNPAID_STATES:
        if state in OUTCOME_BY_UNPAID_STATE:
            await _add_payment(booking, OUTCOME_BY_UNPAID_STATE[state])
        state_machine.expire_hold(booking, min(now, booking.hold_expires_at))
        return
    await _add_payment(booking, PaymentOutcome.SUCCEEDED)
    if refund_status := REFUND_STATUS_BY_STATE.get(state):
        cancelled_at = booking.created_at + timedelta(hours=3)
        state_machine.cancel_booking(booking, CancelReason.TRAVEL, cancelled_at)
        if refund_status is not RefundStatus.PENDING:
            recorded_at = cancelled_at + timedelta(hours=20)
            state_machine.change_refund_status(booking.payments[0], refund_status, recorded_at)
        return
    while booking.status != state:
        stage = state_machine.NEXT_STAGE[booking.status]
        reached_at = booking.slot_start + timedelta(minutes=DELAY_BY_STAGE[stage])
        state_machine.advance_booking(booking, stage, min(now, reached_at))


async def arrange_booking(
    session: AsyncSession, master_cipher: Cipher, user_id: UUID, arrangement: Arrangement
) -> Booking:
    now = get_current_time()
    cipher = await load_member_cipher(session, master_cipher, user_id)
    schedule = await load_schedule(session)
    slot_end = arrangement.slot_start + timedelta(minutes=schedule.slot_minutes)
    booking = build_booking(
        user_id,
        cipher,
        schedule=schedule,
        slot=Slot(arrangement.slot_start, slot_end, capacity=1),
        tests=await load_selected_tests(session, list(map(get_test_id, arrangement.test_codes))),
        contact=arrangement.contact,
        idempotency_key=uuid4(),
        request_hash=ARRANGED_REQUEST_HASH,
        now=_get_creation_time(arrangement, now),
    )
    booking.reschedule_count = arrangement.reschedule_count
    await _enter_state(booking, arrangement.state, now)
    session.add(booking)
    await update_visit_reminder(session, booking)
    if arrangement.has_report:
        await store_report(session, cipher, booking, render_sample_report())
        booking.report_uploaded_at = booking.report_ready_at or now
    return booking
