"""Every member table is in the export, and is empty after deletion."""

from dayleaf.entities import ENTITIES
from dayleaf.erasure.accounts import remove_deleted_accounts
from dayleaf.export.service import EXPORTED_TABLES
from dayleaf.jobs import run_job
from tests.example_rows import EXAMPLE_ROWS
from tests.export.helpers import download_export
from tests.privacy.tables import (
    UNEXPORTED_TABLES,
    count_member_rows,
    dump_database,
    list_member_tables,
)

FILE_NAMES_BY_TABLE = {
    "accounts": "profile.json",
    "bookings": "booking.json",
    "consultations": "consultation.json",
    "messages": "message.json",
    **{entity.table.name: f"{entity.name}.json" for entity in ENTITIES},
    **{table.model.__tablename__: f"{name}.json" for name, table in EXPORTED_TABLES.items()},
}


async def delete_account(database, member, advance_clock):
    await member.client.post("/account/delete")
    advance_clock(days=14)
    await run_job(database, remove_deleted_accounts)


async def test_every_member_table_has_records_in_the_export(database, populated_member):
    files = await download_export(populated_member)

    missing_names = [
        name
        for name in await list_member_tables(database)
        if not files.get(FILE_NAMES_BY_TABLE.get(name))
    ]
    assert missing_names == sorted(UNEXPORTED_TABLES)


async def test_every_field_of_every_entity_is_in_the_export(populated_member):
    files = await download_export(populated_member)

    for entity_name, (_, data) in EXAMPLE_ROWS.items():
        [record] = files[f"{entity_name}.json"]
        assert {name: record[name] for name in data} == data


async def test_the_export_holds_nothing_of_another_member(populated_member, member):
    files = await download_export(member)

    assert {name for name, records in files.items() if records} == {"profile.json", "device.json"}
    assert str(populated_member.user_id) not in str(files)


async def test_the_export_holds_no_secret(populated_member):
    files = await download_export(populated_member)

    field_names = {
        name for path, records in files.items() if path.endswith(".json") for name in records[0]
    }
    assert [name for name in field_names if name.endswith(("_hash", "_key", "_code"))] == []


async def test_every_member_table_is_empty_after_deletion(
    database, populated_member, advance_clock
):
    await delete_account(database, populated_member, advance_clock)

    assert set((await count_member_rows(database, populated_member.user_id)).values()) == {0}


async def test_no_table_holds_the_id_or_address_after_deletion(
    database, client, populated_member, advance_clock
):
    await client.post("/auth/link", json={"email": populated_member.email})

    await delete_account(database, populated_member, advance_clock)

    dump = await dump_database(database)
    assert str(populated_member.user_id) not in dump
    assert populated_member.email not in dump


async def test_deletion_keeps_every_row_of_another_member(
    database, create_populated_member, advance_clock
):
    deleted_member, other_member = await create_populated_member(), await create_populated_member()
    expected_counts = await count_member_rows(database, other_member.user_id)

    await delete_account(database, deleted_member, advance_clock)

    assert await count_member_rows(database, other_member.user_id) == expected_counts
