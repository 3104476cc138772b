"""Every route against every caller. A route without an entry in ROUTE_CASES fails."""

from dataclasses import replace
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import text

from dayleaf.accounts.models import Role
from dayleaf.app import create_app
from dev.outbox import Outbox
from dev.settings import create_dev_settings
from tests.example_rows import EXAMPLE_UUID, MARKER
from tests.privacy.account_flows import start_account_flows
from tests.privacy.route_cases import ROUTE_CASES, send_case
from tests.privacy.tables import get_owner_column, list_member_tables

OPENAPI_PATHS = create_app(create_dev_settings(), Outbox()).openapi()["paths"]
ROUTES = [f"{method.upper()} {path}" for path, item in OPENAPI_PATHS.items() for method in item]


@pytest.fixture
async def scenario(populated_member, employer, outbox):
    """The ids and secrets of an owner with records, an employer and every flow in progress."""
    owner = populated_member
    account_values = await start_account_flows(owner, outbox)
    return owner.booking_values | owner.consultation_values | account_values


@pytest.fixture
async def other_clients(client, populated_member, create_caller, create_professional):
    revoked_device = await create_caller(populated_member.email)
    await revoked_device.client.post("/auth/sign-out")
    return {
        "anonymous": client,
        "revoked_device": revoked_device.client,
        "another_member": (await create_caller()).client,
        "professional": (await create_professional()).client,
        "operator": (await create_caller(role=Role.LAB_OPERATOR)).client,
    }


async def call_route(client, route, scenario, *, is_owner):
    case = ROUTE_CASES[route]
    if case.secret_field and not is_owner:
        case = replace(case, body=case.body | {case.secret_field: "WRONG"})
    return await send_case(client, route, case, scenario)


def read_text(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.text
    with ZipFile(BytesIO(response.content)) as archive:
        return "".join(archive.read(name).decode(errors="replace") for name in archive.namelist())


def find_owner_values(response, scenario):
    """List the owner's values in the response, except ids that the caller put in the URL."""
    names = (
        "user_id",
        "email",
        "session_id",
        "approval_id",
        "booking_id",
        "payment_id",
        "consultation_id",
        "message_id",
    )
    values = [MARKER, EXAMPLE_UUID, *(scenario[name] for name in names)]
    response_text = read_text(response)
    return [value for value in values if value in response_text and value not in str(response.url)]


async def load_member_rows(database, user_id):
    queries = [
        f"SELECT CAST(t AS text) FROM {name} t WHERE {get_owner_column(name)} = :user_id"
        for name in await list_member_tables(database)
    ]
    async with database.begin_maintenance() as session:
        rows = await session.scalars(text(" UNION ALL ".join(queries)), {"user_id": user_id})
        return sorted(rows)


def test_every_route_has_a_case():
    assert set(ROUTE_CASES) == set(ROUTES)


@pytest.mark.parametrize("route", ROUTES)
async def test_only_the_authorized_caller_reads_or_changes_the_owners_data(
    route, database, populated_member, scenario, other_clients
):
    other_clients = other_clients | {
        "owner": populated_member.client,
        "owners_professional": populated_member.professional.client,
    }
    authorized_clients = {
        name: other_clients.pop(name) for name in ROUTE_CASES[route].authorized_callers
    }
    rows_before = await load_member_rows(database, populated_member.user_id)

    other_responses = {
        name: await call_route(client, route, scenario, is_owner=False)
        for name, client in other_clients.items()
    }
    rows_after = await load_member_rows(database, populated_member.user_id)
    authorized_responses = {
        name: await call_route(client, route, scenario, is_owner=True)
        for name, client in authorized_clients.items()
    }

    responses = other_responses | authorized_responses
    statuses = {name: response.status_code for name, response in responses.items()}
    leaks = {name: find_owner_values(reply, scenario) for name, reply in other_responses.items()}
    assert statuses == ROUTE_CASES[route].statuses
    assert leaks == {name: [] for name in other_clients}
    assert rows_after == rows_before


@pytest.mark.parametrize("route", ["GET /export", "POST /sync"])
async def test_the_leak_check_finds_the_owners_records_in_the_owners_reply(
    route, populated_member, scenario
):
    response = await call_route(populated_member.client, route, scenario, is_owner=True)

    assert MARKER in find_owner_values(response, scenario)
