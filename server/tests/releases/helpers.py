import json
from pathlib import Path

from sqlalchemy import text

from dayleaf.database import Database

RELEASE_DIRECTORY = Path(__file__).parent


def read_release(path):
    return json.loads(path.read_text(encoding="utf-8"))


async def insert_rows(database_url, rows_by_table):
    database = Database(database_url)
    async with database.begin_maintenance() as session:
        for name, rows in rows_by_table.items():
            statement = (
                f"INSERT INTO {name} SELECT * FROM json_populate_recordset(NULL::{name}, :rows)"
            )
            await session.execute(text(statement), {"rows": json.dumps(rows)})
    await database.close()
