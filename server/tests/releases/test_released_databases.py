"""Each JSON file here holds a release's rows, with a member's export as that release made it."""

import asyncio
import json
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

import pytest
from alembic import command

from dayleaf.database import Database
from dayleaf.encryption.cipher import parse_master_key
from dayleaf.export.service import start_export
from dev.database import create_alembic_config, create_temporary_database
from tests.releases.helpers import RELEASE_DIRECTORY, insert_rows, read_release

RELEASE_PATHS = sorted(RELEASE_DIRECTORY.glob("*.json"))


async def export_member(database_url, master_key, user_id):
    database = Database(database_url)
    async with database.begin_request(user_id) as session:
        chunks = await start_export(session, database, parse_master_key(master_key), user_id)
    archive = ZipFile(BytesIO(b"".join([chunk async for chunk in chunks])))
    await database.close()
    return archive


@pytest.mark.parametrize("path", RELEASE_PATHS, ids=lambda path: path.stem)
async def test_a_released_database_exports_every_value_after_migration(path):
    release = read_release(path)
    async with create_temporary_database("dayleaf_release", release["revision"]) as url:
        await insert_rows(url, release["tables"])

        await asyncio.to_thread(command.upgrade, create_alembic_config(url), "head")
        archive = await export_member(url, release["master_key"], UUID(release["user_id"]))

    for file_name, expected_records in release["export"].items():
        records = json.loads(archive.read(file_name))
        for record, expected in zip(records, expected_records, strict=True):
            assert {field: record[field] for field in expected} == expected
