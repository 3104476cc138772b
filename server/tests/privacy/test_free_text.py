"""Free text reaches neither the database's files nor the logs."""

import pytest
from pydantic import ValidationError
from pydantic_core import to_json
from sqlalchemy import text, update

from dayleaf.entities import ENTITIES
from dayleaf.mood.entities import MOOD_ENTRY
from tests.example_rows import EXAMPLE_ROWS, MARKER
from tests.privacy.tables import PLAINTEXT_COLUMNS, dump_database
from tests.sync.helpers import create_example_changes, create_mood_change, post_sync

ENTITY_COLUMNS = [
    pytest.param(entity, name, id=f"{entity.name}.{name}")
    for entity in ENTITIES
    for name in entity.columns
]


@pytest.mark.parametrize(("entity", "column_name"), ENTITY_COLUMNS)
def test_an_entity_column_refuses_free_text(entity, column_name):
    data = EXAMPLE_ROWS[entity.name][1] | {column_name: MARKER}

    with pytest.raises(ValidationError):
        entity.data_model.model_validate_json(to_json(data))


async def test_every_other_text_column_is_a_listed_exception(database):
    async with database.begin_maintenance() as session:
        text_columns = await session.execute(
            text(
                "SELECT table_name, column_name FROM information_schema.columns"
                " WHERE table_schema = 'public'"
                " AND data_type IN ('text', 'character varying', 'json', 'jsonb', 'ARRAY')"
            )
        )
    entity_table_names = {entity.table.name for entity in ENTITIES}

    unlisted_columns = [
        f"{table_name}.{column_name}"
        for table_name, column_name in text_columns
        if table_name not in entity_table_names
        and not column_name.endswith("_hash")
        and column_name not in PLAINTEXT_COLUMNS.get(table_name, ())
    ]
    assert unlisted_columns == []


async def test_the_marker_is_absent_from_a_database_dump(database, populated_member):
    dump = await dump_database(database)

    assert populated_member.email in dump
    assert MARKER not in dump
    assert MARKER.encode().hex() not in dump


async def test_the_marker_is_absent_from_the_logs(capture_logs, populated_member):
    read_logs = capture_logs()
    client = populated_member.client

    await post_sync(populated_member, [*create_example_changes(), create_mood_change(score=MARKER)])
    await client.post("/sync", json={"cursor": MARKER, "changes": create_example_changes()})
    await client.get("/export")

    logs = read_logs()
    assert "/export" in logs
    assert MARKER not in logs


async def test_the_marker_is_absent_from_the_log_of_a_server_error(
    capture_logs, database, populated_member
):
    read_logs = capture_logs()
    async with database.begin_maintenance() as session:
        await session.execute(update(MOOD_ENTRY.table).values(encrypted_fields=b"x" * 40))

    response = await populated_member.client.post(
        "/sync", json={"cursor": 0, "changes": [create_mood_change()]}
    )

    logs = read_logs()
    assert (response.status_code, "DecryptionError" in logs) == (500, True)
    assert MARKER not in logs + response.text
