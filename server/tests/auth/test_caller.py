from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select, text

from dayleaf.accounts.models import Account
from dayleaf.auth.caller import CallerTransaction, CurrentCaller
from dayleaf.auth.models import DeviceSession
from dayleaf.auth.sessions import revoke_all_sessions
from dayleaf.auth.tokens import encode_session_token
from dayleaf.clock import get_current_time
from dev.settings import create_dev_settings
from tests.fixtures.app import create_client


@pytest.fixture(autouse=True)
def add_probe_routes(app):
    @app.get("/caller")
    async def get_caller(caller: CurrentCaller, session: CallerTransaction):
        return caller

    @app.get("/visibility")
    async def get_visibility(session: CallerTransaction):
        return {
            "account_count": await session.scalar(select(func.count()).select_from(Account)),
            "is_superuser": await session.scalar(text("SHOW is_superuser")),
        }


async def get_caller_error(client):
    response = await client.get("/caller")
    return response.status_code, response.json()["code"]


async def test_identifies_the_account_role_and_device(member):
    response = await member.client.get("/caller")

    assert response.json() == {
        "user_id": str(member.user_id),
        "role": "member",
        "device_id": str(member.device_id),
        "session_id": str(member.session_id),
    }


async def test_costs_two_statements(member, record_statements):
    await member.client.get("/caller")
    statements = record_statements()

    await member.client.get("/caller")

    assert len(statements) == 2


async def test_an_unfiltered_query_sees_only_the_callers_account(member, create_caller):
    await create_caller()

    response = await member.client.get("/visibility")

    assert response.json() == {"account_count": 1, "is_superuser": "off"}


async def test_a_request_without_a_token_is_unauthenticated(client):
    assert await get_caller_error(client) == (401, "unauthenticated")


async def test_a_token_signed_with_another_secret_is_unauthenticated(app, member):
    other_settings = create_dev_settings(session_secret="x" * 32)
    token = encode_session_token(other_settings, member.user_id, member.session_id)

    assert await get_caller_error(create_client(app, token)) == (401, "unauthenticated")


async def test_a_session_missing_from_the_database_is_unauthenticated(database, member):
    async with database.begin_maintenance() as session:
        await session.execute(delete(DeviceSession))

    assert await get_caller_error(member.client) == (401, "unauthenticated")


async def test_a_token_expires_after_90_days(member, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=90))

    assert await get_caller_error(member.client) == (401, "session_expired")


async def test_revocation_takes_precedence_over_expiry(database, member, time_machine):
    async with database.begin_maintenance() as session:
        await revoke_all_sessions(session, member.user_id)
    time_machine.move_to(get_current_time() + timedelta(days=91))

    assert await get_caller_error(member.client) == (401, "session_revoked")


async def test_a_session_of_a_deleted_account_is_revoked(database, member):
    async with database.begin_maintenance() as session:
        await session.execute(delete(Account))

    assert await get_caller_error(member.client) == (401, "session_revoked")
