"""Migration 0016, on a database in which release 1.0.0 erased the cycle module."""

import asyncio

from alembic import command
from sqlalchemy import text

from dayleaf.database import Database
from dev.database import create_alembic_config, create_temporary_database
from tests.releases.helpers import RELEASE_DIRECTORY, insert_rows, read_release

RELEASE = read_release(RELEASE_DIRECTORY / "1.0.0.json")
USER_ID = RELEASE["user_id"]
ERASED_AT = "2026-03-01T10:00:00Z"


def create_tombstone(row_id, sequence, updated_at):
    version = {"sequence": sequence, "updated_at": updated_at, "updated_by": USER_ID}
    return {"user_id": USER_ID, "id": row_id, "is_deleted": True, **version}


async def fetch_rows(database_url, query):
    database = Database(database_url)
    async with database.begin_maintenance() as session:
        rows = (await session.execute(text(query))).all()
    await database.close()
    return rows


async def migrate_tombstones(cycle_tombstones):
    """Return the id and sequence of each remaining row. Sequence 1 belongs to another module."""
    rows_by_table = {
        "accounts": RELEASE["tables"]["accounts"],
        "sync_counters": [{"user_id": USER_ID, "last_sequence": 2}],
        "module_erasures": [{"user_id": USER_ID, "module": "cycle", "erased_at": ERASED_AT}],
        "water_goals": [create_tombstone("2026-01-01", 1, "2026-01-02T10:00:00Z")],
        "cycle_days": cycle_tombstones,
    }
    async with create_temporary_database("dayleaf_test", "0014") as url:
        await insert_rows(url, rows_by_table)
        await asyncio.to_thread(command.upgrade, create_alembic_config(url), "0016")
        return await fetch_rows(
            url,
            "SELECT id, sequence FROM water_goals UNION SELECT id, sequence FROM cycle_days"
            " ORDER BY sequence",
        )


async def test_a_tombstone_that_the_cutoff_covers_is_deleted_and_leaves_no_gap():
    rows = await migrate_tombstones([create_tombstone("2026-02-03", 2, ERASED_AT)])

    assert rows == [("2026-01-01", 2)]


async def test_a_tombstone_after_the_cutoff_is_kept_for_the_devices_that_hold_its_row():
    rows = await migrate_tombstones([create_tombstone("2026-02-03", 2, "2026-03-01T10:00:01Z")])

    assert rows == [("2026-01-01", 1), ("2026-02-03", 2)]
