"""The bookings of the populated member."""

from datetime import timedelta

from dayleaf.clock import get_current_time
from tests.example_rows import MARKER
from tests.fixtures.labs import CONTACT, post_cancel, set_catalogue, set_hours

MARKED_CONTACT = CONTACT | {"name": MARKER, "address": MARKER, "address_details": MARKER}


async def add_bookings(database, member, create_booking):
    """Fill every booking table, and return the ids that route_cases.py names."""
    await set_catalogue(database)
    await set_hours(database)
    slot_start = get_current_time() + timedelta(days=3)
    fields = {"slot_start": slot_start, "contact": MARKED_CONTACT}
    cancelled = await post_cancel(member, await create_booking(member, **fields), note=MARKER)
    report = {"time_zone": "Europe/Berlin", "is_enabled": True, "scheduled_visits": []}
    await member.client.put("/account/visit-reminders", json=report)
    return {
        "booking_id": await create_booking(member, **fields),
        "reported_booking_id": await create_booking(
            member, "report_ready", has_report=True, **fields
        ),
        "unpaid_booking_id": await create_booking(member, "pending_payment", **fields),
        "payment_id": cancelled.json()["refunds"][0]["payment_id"],
        "slot_start": f"{slot_start + timedelta(days=1):%Y-%m-%d}T08:00:00Z",
    }
