"""The tables in the live schema, and the exceptions that the proofs allow."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text

from tests.example_rows import EXAMPLE_UUID

EXAMPLE_TIME = datetime(2100, 1, 1, tzinfo=UTC)
EXAMPLE_DEVICE = {"device_id": UUID(EXAMPLE_UUID), "device_name": "Pixel 9", "platform": "android"}

# One row, without its user_id, for each member table that signing in and syncing do not fill.
# For a table with free text, write MARKER through the API in fixtures/populated_member.py instead.
EXAMPLE_TABLE_ROWS = {
    "access_records": {
        "id": UUID(EXAMPLE_UUID),
        "accessed_at": EXAMPLE_TIME,
        "staff_id": UUID(EXAMPLE_UUID),
        "staff_name": "Test Operator",
        "staff_role": "lab_operator",
        "action": "opened",
        "resource": "booking",
        "resource_id": UUID(EXAMPLE_UUID),
    },
    "device_approvals": EXAMPLE_DEVICE | {"confirmation_code": "42", "expires_at": EXAMPLE_TIME},
    "email_changes": {
        "new_email": "new@example.com",
        "is_personal": True,
        "code_hash": "hash",
        "expires_at": EXAMPLE_TIME,
    },
    "module_erasures": {"module": "mood", "erased_at": datetime(2020, 1, 1, tzinfo=UTC)},
    "notices": {
        "id": UUID(EXAMPLE_UUID),
        "kind": "report_ready",
        "resource_id": UUID(EXAMPLE_UUID),
        "created_at": EXAMPLE_TIME,
    },
}

# Tables without a member's id, with the reason for each. Every other table is a member table.
SHARED_TABLES = {
    "alembic_version": "the schema revision",
    "employers": "names and join codes, with no reference to a member",
    "lab_schedules": "the lab's opening hours",
    "lab_tests": "the catalogue",
    "master_key_checks": "an empty message encrypted under the master key",
    "professionals": "the directory, which names staff and no member",
    "rate_limit_windows": "counters keyed by an HMAC",
    "retained_payments": "payments of removed accounts, with no reference to a member",
    "sign_in_tokens": "keyed by address, before an account exists; expires in 15 minutes",
}

UNEXPORTED_TABLES = {
    "member_keys": "a secret; the export is already decrypted",
    "sync_counters": "one internal counter",
}

# Columns outside entity tables that can hold text and are not encrypted. None holds a member's
# free text. Columns whose name ends in _hash need no entry.
PLAINTEXT_COLUMNS = {
    "access_records": {"staff_name"},
    "accounts": {"email"},
    "alembic_version": {"version_num"},
    "bookings": {"lab_time_zone", "currency"},
    # The app sends the phone's model as device_name.
    "device_approvals": {"device_name", "confirmation_code"},
    "device_sessions": {"device_name"},
    "email_changes": {"new_email"},
    "employers": {"name", "join_code"},
    "lab_schedules": {"document"},
    "lab_tests": {
        "name",
        "category",
        "description",
        "contents",
        "included_test_ids",
        "prep",
        "currency",
    },
    "module_erasures": {"module"},
    "payments": {"reference", "currency", "checkout_url"},
    "professionals": {"name", "specialty", "bio"},
    "reminders": {"scheduling_session_ids"},
    "retained_payments": {"reference", "currency"},
    "sign_in_tokens": {"email"},
    # Only a name from the IANA database is stored.
    "visit_preferences": {"time_zone"},
}

# The only commands that reach another account's rows when the caller is a lab operator.
OPERATOR_COMMANDS = {
    "bookings": {"SELECT", "UPDATE"},
    "payments": {"SELECT", "UPDATE"},
    # Wrapped, and only of members who have a booking.
    "member_keys": {"SELECT"},
}

# The same for a professional, and only for the members of their own threads.
PROFESSIONAL_COMMANDS = {
    "consultations": {"SELECT", "UPDATE"},
    "messages": {"SELECT"},
    "member_keys": {"SELECT"},
}


async def list_tables(database):
    async with database.begin_maintenance() as session:
        query = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")
        return (await session.scalars(query)).all()


async def list_member_tables(database):
    return [name for name in await list_tables(database) if name not in SHARED_TABLES]


def get_owner_column(table_name):
    return "id" if table_name == "accounts" else "user_id"


async def count_member_rows(database, user_id):
    table_names = await list_member_tables(database)
    async with database.begin_maintenance() as session:
        return {
            name: await session.scalar(
                text(f"SELECT count(*) FROM {name} WHERE {get_owner_column(name)} = :user_id"),
                {"user_id": user_id},
            )
            for name in table_names
        }


async def dump_database(database):
    """Return every row of every table in the text form that pg_dump writes."""
    table_names = await list_tables(database)
    async with database.begin_maintenance() as session:
        return "\n".join(
            [
                row
                for name in table_names
                for row in await session.scalars(text(f"SELECT CAST(t AS text) FROM {name} t"))
            ]
        )
