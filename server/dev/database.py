"""Create and migrate, or drop, the database that DATABASE_URL names."""

import argparse
import asyncio
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config

from dayleaf.database import CONNECT_TIMEOUT_SECONDS, DATABASE_ERRORS, describe_database_error
from dev.settings import get_database_url

ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


def quote_database_name(database_url: str) -> str:
    database_name = unquote(urlsplit(database_url).path.removeprefix("/"))
    return '"' + database_name.replace('"', '""') + '"'


async def execute_on_server(database_url: str, statement: str) -> None:
    server_url = replace_database_name(database_url, "postgres")
    connection = await asyncpg.connect(server_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


async def create_database(database_url: str, revision: str = "head") -> None:
    """Create the database if it is missing, and migrate it to `revision`."""
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        name = quote_database_name(database_url)
        await execute_on_server(
            database_url, f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        )
    # migrations/env.py starts its own event loop.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), revision)


async def drop_database(database_url: str) -> None:
    name = quote_database_name(database_url)
    await execute_on_server(database_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database(name_prefix: str, revision: str = "head") -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    database_url = replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex[:12]}")
    try:
        await create_database(database_url, revision)
        yield database_url
    finally:
        await drop_database(database_url)


def describe_connection_error(database_url: str, error: Exception) -> str:
    address = database_url.rpartition("@")[2].partition("?")[0]
    reason = describe_database_error(error)
    return f"Cannot use PostgreSQL at {address} ({reason}). Start it, or set DATABASE_URL."


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["create", "drop"])
    run_action = create_database if parser.parse_args().action == "create" else drop_database
    database_url = get_database_url()
    try:
        asyncio.run(run_action(database_url))
    except (ValueError, *DATABASE_ERRORS) as error:
        sys.exit(describe_connection_error(database_url, error))


if __name__ == "__main__":
    main()
