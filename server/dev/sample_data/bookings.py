from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from dayleaf.bookings.models import Booking
from dayleaf.clock import get_current_time
from dayleaf.database import Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.labs.catalogue import get_test_id, list_active_tests
from dayleaf.labs.schedule import load_schedule
from dayleaf.reminders.models import Reminder
from dev.labs.arrangements import ARRANGED_REQUEST_HASH, Arrangement, arrange_booking
from dev.labs.sample_lab import load_sample_lab

# By the slot's distance from today, in days.
ARRANGEMENTS = {
    -96: Arrangement(state="report_ready", has_report=True),
    -30: Arrangement(state="refunded", test_codes=["heart"]),
    -1: Arrangement(state="at_lab", test_codes=["thyroid", "iron"]),
    3: Arrangement(state="confirmed", test_codes=["essential"]),
    6: Arrangement(state="refund_pending", test_codes=["b12"]),
}
SLOT_TIME = timedelta(hours=7, minutes=30)


async def load_sample_bookings(database: Database, master_cipher: Cipher, user_id: UUID) -> None:
    """Replace the account's arranged bookings. Those that the member made stay."""
    async with database.begin_maintenance() as session:
        await load_sample_lab(session)
    async with database.begin_maintenance() as session:
        deleted_ids = await session.scalars(
            delete(Booking)
            .filter_by(user_id=user_id, request_hash=ARRANGED_REQUEST_HASH)
            .returning(Booking.id)
        )
        await session.execute(delete(Reminder).where(Reminder.ref_id.in_(deleted_ids.all())))
        schedule = await load_schedule(session)
        today = schedule.get_local_date(get_current_time())
        active_ids = {test.id for test in await list_active_tests(session)}
        for day_offset, template in ARRANGEMENTS.items():
            # An imported catalogue need not have the sample tests.
            if active_ids.issuperset(map(get_test_id, template.test_codes)):
                day_start = schedule.get_day_start(today + timedelta(days=day_offset))
                arrangement = template.model_copy(update={"slot_start": day_start + SLOT_TIME})
                await arrange_booking(session, master_cipher, user_id, arrangement)
