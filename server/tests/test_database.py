import asyncio
import os
import sys
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import func, select, text
from sqlalchemy.exc import InvalidRequestError

from dayleaf.accounts.models import Account
from dayleaf.accounts.service import enter_or_create_account
from dayleaf.app import create_app
from dayleaf.auth.caller import CallerTransaction
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.labs.slots import COUNT_SLOT_BOOKINGS
from dev.database import (
    ALEMBIC_INI_PATH,
    create_alembic_config,
    create_temporary_database,
    drop_database,
    execute_on_server,
    replace_database_name,
)
from dev.labs.arrangements import Arrangement, arrange_booking
from dev.settings import create_dev_settings
from tests.fixtures.app import create_client
from tests.fixtures.labs import SLOT, set_catalogue, set_hours
from tests.fixtures.sign_in import get_account, get_error, post_verify

COUNT_ACCOUNTS = select(func.count()).select_from(Account)


async def test_the_migrations_match_the_models(database_url):
    # command.check raises when autogenerate finds a difference.
    assert await asyncio.to_thread(command.check, create_alembic_config(database_url)) is None


async def test_every_migration_can_be_reverted_and_applied_again():
    async with create_temporary_database("dayleaf_test") as database_url:
        config = create_alembic_config(database_url)

        await asyncio.to_thread(command.downgrade, config, "base")
        await asyncio.to_thread(command.upgrade, config, "head")

        assert await asyncio.to_thread(command.check, config) is None


async def test_a_reused_connection_does_not_keep_the_previous_caller(app, member):
    await member.client.get("/account")

    async with app.state.database.begin_request() as session:
        assert await session.scalar(COUNT_ACCOUNTS) == 0


async def test_no_statement_runs_after_an_early_commit(app):
    async with app.state.database.begin_request() as session:
        await session.commit()

        with pytest.raises(InvalidRequestError):
            await session.scalar(COUNT_ACCOUNTS)


async def test_a_refused_request_changes_nothing(app, member):
    @app.post("/refusal")
    async def refuse_after_write(session: CallerTransaction):
        await session.execute(text("UPDATE accounts SET email = 'changed@example.com'"))
        raise ApiError(ErrorCode.FORBIDDEN, "Refused.")

    await member.client.post("/refusal")

    assert (await get_account(member))["email"] == member.email


async def test_a_failed_commit_is_an_error_response(app, member):
    @app.post("/invalid-write")
    async def add_invalid_row(session: CallerTransaction):
        session.add(Account(email="unflushed@example.com"))

    assert get_error(await member.client.post("/invalid-write")) == (500, "internal_error")


@pytest.fixture
async def owner_urls(database_url):
    """Two empty databases of a new login that has CREATEROLE and is no superuser."""
    login, password = f"dayleaf_test_{uuid4().hex[:12]}", uuid4().hex
    urls = [replace_credentials(database_url, f"{login}_{n}", login, password) for n in (1, 2)]
    await execute_on_server(
        database_url, f"CREATE ROLE {login} LOGIN CREATEROLE CREATEDB PASSWORD '{password}'"
    )
    for number in (1, 2):
        await execute_on_server(urls[0], f"CREATE DATABASE {login}_{number} TEMPLATE template0")
    yield urls
    for url in urls:
        await drop_database(url)
    await execute_on_server(database_url, f"DROP ROLE IF EXISTS {login}_request, {login}")


def replace_credentials(database_url, database_name, login, password):
    parts = urlsplit(replace_database_name(database_url, database_name))
    host = parts.netloc.rpartition("@")[2] or "localhost"
    return parts._replace(netloc=f"{login}:{password}@{host}").geturl()


async def run_alembic_upgrade(database_url):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "alembic", "-c", ALEMBIC_INI_PATH, "upgrade", "head"),
        env=os.environ | {"DATABASE_URL": database_url},
    )
    return await process.wait()


async def test_concurrent_migrations_on_one_cluster_succeed(owner_urls):
    exit_codes = await asyncio.gather(*map(run_alembic_upgrade, [*owner_urls, owner_urls[0]]))

    assert exit_codes == [0, 0, 0]


async def test_a_plain_owner_sees_rows_only_in_maintenance(owner_urls, outbox):
    await asyncio.to_thread(command.upgrade, create_alembic_config(owner_urls[0]), "head")
    app = create_app(create_dev_settings(database_url=owner_urls[0]), outbox)
    client, database = create_client(app), app.state.database
    await client.post("/auth/link", json={"email": "name@example.com"})
    await post_verify(client, token=outbox.list_mails()[0].token)

    async with database.engine.connect() as connection, database.begin_maintenance() as session:
        counts = await connection.scalar(COUNT_ACCOUNTS), await session.scalar(COUNT_ACCOUNTS)
    await database.close()

    assert counts == (0, 1)


async def test_a_plain_owners_function_counts_bookings_that_the_caller_cannot_see(
    owner_urls, outbox
):
    await asyncio.to_thread(command.upgrade, create_alembic_config(owner_urls[0]), "head")
    state = create_app(create_dev_settings(database_url=owner_urls[0]), outbox).state
    await set_catalogue(state.database)
    await set_hours(state.database)
    async with state.database.begin_request() as session:
        account = await enter_or_create_account(session, "name@example.com")
        booking = await arrange_booking(
            session, state.master_cipher, account.id, Arrangement(slot_start=SLOT)
        )

    async with state.database.begin_request() as session:
        slots = {"starts": [booking.slot_start], "ends": [booking.slot_end]}
        slot_counts = await session.scalar(COUNT_SLOT_BOOKINGS, slots)
        visible_count = await session.scalar(text("SELECT count(*) FROM bookings"))
    await state.database.close()

    assert (slot_counts, visible_count) == ([1], 0)
