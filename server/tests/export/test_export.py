import base64
import tracemalloc
from random import Random
from uuid import uuid4

import pytest
from sqlalchemy import insert

from dayleaf.access_records.models import AccessRecord
from dayleaf.export.service import start_export
from tests.example_rows import EXAMPLE_ROWS
from tests.export.helpers import download_export
from tests.fixtures.app import create_client
from tests.privacy.tables import EXAMPLE_TABLE_ROWS
from tests.sync.helpers import (
    STAMP,
    create_deletion,
    create_example_change,
    create_mood_change,
    push_changes,
)


async def test_the_export_is_a_dated_zip_attachment(create_caller, time_machine):
    time_machine.move_to(STAMP)
    member = await create_caller()

    headers = (await member.client.get("/export")).headers

    assert headers["Content-Type"] == "application/zip"
    assert headers["Content-Disposition"] == 'attachment; filename="dayleaf-export-2026-03-01.zip"'


async def test_a_record_has_its_id_owner_and_decrypted_fields(member):
    change = create_mood_change()
    await push_changes(member, change)

    files = await download_export(member)

    assert files["mood_entry.json"] == [
        {"id": change["id"], "user_id": str(member.user_id), **change["data"]}
    ]


async def test_the_profile_joins_the_account_and_the_synced_fields(member):
    await push_changes(member, create_example_change("profile"))

    [profile] = (await download_export(member))["profile.json"]

    expected = EXAMPLE_ROWS["profile"][1] | {
        "id": str(member.user_id),
        "email": member.email,
        "role": "member",
        "employer_id": None,
        "deletion_requested_at": None,
    }
    assert {name: profile[name] for name in expected} == expected


async def test_a_deleted_record_is_not_exported(member):
    await push_changes(member, create_deletion(create_mood_change()))

    assert (await download_export(member))["mood_entry.json"] == []


async def test_an_entity_longer_than_a_batch_is_exported_once(member):
    changes = [create_mood_change() for _ in range(1001)]
    await push_changes(member, *changes)

    records = (await download_export(member))["mood_entry.json"]

    assert [record["id"] for record in records] == sorted(change["id"] for change in changes)


async def test_a_table_longer_than_a_batch_is_exported_once(database, member):
    values = EXAMPLE_TABLE_ROWS["access_records"] | {"user_id": member.user_id}
    rows = [values | {"id": uuid4()} for _ in range(1001)]
    async with database.begin_maintenance() as session:
        await session.execute(insert(AccessRecord), rows)

    records = (await download_export(member))["access_record.json"]

    assert [record["id"] for record in records] == sorted(str(row["id"]) for row in rows)


async def measure_peak_bytes(app, member):
    database = app.state.database
    async with database.begin_request(member.user_id) as session:
        chunks = await start_export(session, database, app.state.master_cipher, member.user_id)
    tracemalloc.start()
    async for _chunk in chunks:
        pass
    peak_bytes = tracemalloc.get_traced_memory()[1]
    tracemalloc.stop()
    return peak_bytes


async def test_an_export_needs_less_memory_than_half_of_its_journals(app, member):
    journal = base64.b64encode(Random(1).randbytes(37_500)).decode()
    for _ in range(3):
        await push_changes(member, *(create_mood_change(journal=journal) for _ in range(130)))

    assert await measure_peak_bytes(app, member) < 390 * len(journal) / 2


async def test_revoking_a_device_aborts_its_download(app, member, second_device):
    async def revoke_during_response(scope, receive, send):
        async def revoke_and_send(message):
            await member.client.delete(f"/account/devices/{second_device.session_id}")
            await send(message)

        await app(scope, receive, revoke_and_send)

    client = create_client(revoke_during_response, second_device.session_token)

    with pytest.raises(RuntimeError) as raised:
        await client.get("/export")

    assert raised.value.__cause__.code == "session_revoked"


async def test_exports_are_limited_to_30_an_hour(member):
    statuses = [(await member.client.get("/export")).status_code for _ in range(31)]

    assert statuses == [200] * 30 + [429]
