from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.accounts.service import lock_account
from dayleaf.bookings.details import BookedTest, BookingDetails, Contact, write_details
from dayleaf.bookings.models import Booking, BookingStatus
from dayleaf.bookings.schemas import BookingRequest
from dayleaf.bookings.state_machine import HOLD_DURATION
from dayleaf.clock import get_current_time
from dayleaf.codes import compute_hmac
from dayleaf.encryption.cipher import Cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.labs.catalogue import load_selected_tests
from dayleaf.labs.models import LabTest
from dayleaf.labs.schedule import LabSchedule, Slot, load_schedule
from dayleaf.labs.slots import lock_available_slot
from dayleaf.rate_limits.service import RateLimit, RateLimiter
from dayleaf.reminders.service import save_preferences

# Both limit the slots that one member can hold without paying.
MAX_UNPAID_BOOKING_COUNT = 3
BOOKING_LIMIT = RateLimit("bookings_per_account", max_count=30)


def build_booking(
    user_id: UUID,
    cipher: Cipher,
    *,
    schedule: LabSchedule,
    slot: Slot,
    tests: Sequence[LabTest],
    contact: Contact,
    idempotency_key: UUID,
    request_hash: str,
    now: datetime,
) -> Booking:
    booking = Booking(
        user_id=user_id,
        id=uuid4(),
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        status=BookingStatus.PENDING_PAYMENT,
        slot_start=slot.start,
        slot_end=slot.end,
        lab_time_zone=schedule.time_zone.key,
        amount_minor=sum(test.price_minor for test in tests),
        currency=tests[0].currency,
        reschedule_count=0,
        created_at=now,
        hold_expires_at=now + HOLD_DURATION,
        payments=[],
    )
    booked_tests = [BookedTest.model_validate(test) for test in tests]
    details = BookingDetails(lab_name=schedule.name, tests=booked_tests, contact=contact)
    write_details(booking, cipher, details)
    return booking


async def _check_unpaid_count(session: AsyncSession, user_id: UUID) -> None:
    query = select(func.count()).where(
        Booking.user_id == user_id, Booking.status == BookingStatus.PENDING_PAYMENT
    )
    if (await session.execute(query)).scalar_one() >= MAX_UNPAID_BOOKING_COUNT:
        message = f"The account already has {MAX_UNPAID_BOOKING_COUNT} unpaid bookings."
        raise ApiError(ErrorCode.TOO_MANY_UNPAID_BOOKINGS, message)


async def create_booking(
    session: AsyncSession,
    limiter: RateLimiter,
    cipher: Cipher,
    user_id: UUID,
    request: BookingRequest,
) -> Booking:
    # The lock orders this request against its own retries and against account deletion.
    account = await lock_account(session, user_id)
    request_json = request.model_dump_json(exclude={"time_zone"})
    request_hash = compute_hmac(limiter.settings, "booking", request_json)
    existing = await session.scalar(
        select(Booking).filter_by(user_id=user_id, idempotency_key=request.idempotency_key)
    )
    if existing is not None:
        if existing.request_hash != request_hash:
            message = "idempotency_key was used for a different request."
            raise ApiError(ErrorCode.IDEMPOTENCY_KEY_REUSED, message)
        return existing

    if account.deletion_requested_at:
        raise ApiError(ErrorCode.ACCOUNT_DELETION_PENDING, "The account is scheduled for removal.")
    await limiter.count_attempt(session, BOOKING_LIMIT, str(user_id))
    await _check_unpaid_count(session, user_id)
    schedule = await load_schedule(session)
    tests = await load_selected_tests(session, request.test_ids)
    if sum(test.price_minor for test in tests) != request.expected_amount_minor:
        raise ApiError(ErrorCode.PRICE_CHANGED, "expected_amount_minor is not the current total.")
    await save_preferences(session, user_id, time_zone=request.time_zone)
    booking = build_booking(
        user_id,
        cipher,
        schedule=schedule,
        slot=await lock_available_slot(session, schedule, request.slot_start, Role.MEMBER),
        tests=tests,
        contact=request.contact,
        idempotency_key=request.idempotency_key,
        request_hash=request_hash,
        now=get_current_time(),
    )
    session.add(booking)
    await session.flush()
    return booking
