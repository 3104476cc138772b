from uuid import UUID, uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dayleaf.access_records.models import AccessAction, AccessResource
from dayleaf.access_records.service import Access, record_accesses
from dayleaf.accounts.models import Role
from dayleaf.auth.caller import Caller
from tests.example_rows import EXAMPLE_UUID
from tests.sync.helpers import create_example_change, push_changes

MODIFICATIONS = [
    "UPDATE access_records SET staff_name = 'Other'",
    "DELETE FROM access_records",
    "TRUNCATE access_records",
]


@pytest.fixture
async def operator(create_caller):
    operator = await create_caller(role=Role.LAB_OPERATOR)
    await push_changes(operator, create_example_change("profile", name="Test Operator"))
    return operator


@pytest.fixture
def open_bookings(app, database, member, operator):
    async def record_openings(*booking_ids, staff=operator, role=Role.LAB_OPERATOR):
        caller = Caller(staff.user_id, role, staff.device_id, staff.session_id)
        accesses = [
            Access(member.user_id, AccessAction.OPENED, AccessResource.BOOKING, booking_id)
            for booking_id in booking_ids
        ]
        async with database.begin_request(staff.user_id) as session:
            await record_accesses(session, app.state.master_cipher, caller, accesses)

    return record_openings


async def get_page(caller, **parameters):
    return (await caller.client.get("/access-records", params=parameters)).json()


async def test_the_member_reads_who_opened_what_and_when(member, open_bookings, time_machine):
    time_machine.move_to("2026-03-01T10:00:00Z", tick=False)
    await open_bookings(UUID(EXAMPLE_UUID))

    [record] = (await get_page(member))["records"]

    assert record == {
        "id": record["id"],
        "accessed_at": "2026-03-01T10:00:00Z",
        "staff_name": "Test Operator",
        "staff_role": "lab_operator",
        "action": "opened",
        "resource": "booking",
        "resource_id": EXAMPLE_UUID,
    }


async def test_the_newest_record_is_first(member, open_bookings, time_machine):
    for hour in (10, 12, 11):
        time_machine.move_to(f"2026-03-01T{hour}:00:00Z", tick=False)
        await open_bookings(UUID(int=hour))

    records = (await get_page(member))["records"]

    assert [UUID(record["resource_id"]).int for record in records] == [12, 11, 10]


async def test_pages_split_records_with_the_same_time(member, open_bookings):
    await open_bookings(uuid4(), uuid4(), uuid4(), uuid4())

    first_page = await get_page(member, limit=2)
    last_page = await get_page(member, limit=2, cursor=first_page["next_cursor"])

    assert len({record["id"] for record in first_page["records"] + last_page["records"]}) == 4
    assert last_page["next_cursor"] is None


async def test_an_unknown_cursor_is_refused(member):
    assert (await get_page(member, cursor=EXAMPLE_UUID))["code"] == "invalid_request"


async def test_staff_cannot_read_the_records_they_caused(operator, open_bookings):
    await open_bookings(uuid4())

    assert await get_page(operator) == {"records": [], "next_cursor": None}


@pytest.mark.parametrize("claimed_role", [Role.MEMBER, Role.LAB_OPERATOR])
async def test_a_member_cannot_write_a_record(member, open_bookings, claimed_role):
    with pytest.raises(DBAPIError, match="row-level security"):
        await open_bookings(uuid4(), staff=member, role=claimed_role)


@pytest.mark.parametrize("statement", MODIFICATIONS)
async def test_a_request_cannot_modify_a_record(database, member, open_bookings, statement):
    await open_bookings(uuid4())

    with pytest.raises(DBAPIError, match="permission denied"):
        async with database.begin_request(member.user_id) as session:
            await session.execute(text(statement))


@pytest.mark.parametrize("statement", MODIFICATIONS)
async def test_the_tables_owner_cannot_modify_a_record(database, open_bookings, statement):
    await open_bookings(uuid4())

    with pytest.raises(DBAPIError, match="append-only"):
        async with database.begin_maintenance() as session:
            await session.execute(text(statement))
