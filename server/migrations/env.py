import asyncio

from alembic import context
from sqlalchemy import Connection, text

from dayleaf.database import ENTER_MAINTENANCE, create_engine
from dayleaf.metadata import load_metadata
from dayleaf.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    # Instances that deploy together migrate one after another.
    connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('dayleaf.migrations'))"))
    # Forced row-level security would otherwise hide every row from a data migration.
    connection.execute(ENTER_MAINTENANCE)
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
