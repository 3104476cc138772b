"""Unfiltered statements under the role that requests run as."""

from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dayleaf.accounts.models import Account, Role
from dayleaf.professionals.models import Professional
from tests.fixtures.consultations import LISTING
from tests.privacy.tables import (
    OPERATOR_COMMANDS,
    PROFESSIONAL_COMMANDS,
    count_member_rows,
    get_owner_column,
    list_member_tables,
)

INSUFFICIENT_PRIVILEGE = "42501"
STATEMENT_TEMPLATES = [
    "SELECT * FROM {table}",
    "UPDATE {table} SET {owner} = {owner}",
    "DELETE FROM {table}",
]


@pytest.fixture(params=[*Role, "anonymous"])
def other_role(request):
    return request.param


@pytest.fixture
async def other_user_id(other_role, database):
    """Another caller, whose only member row is its account."""
    if other_role == "anonymous":
        return None
    account = Account(id=uuid4(), email="other@example.com", role=other_role)
    async with database.begin_maintenance() as session:
        session.add(account)
        await session.flush()
        if other_role is Role.PROFESSIONAL:
            session.add(Professional(account_id=account.id, **LISTING))
    return account.id


async def count_affected_rows(database, user_id, statement, parameters=None):
    """Return how many rows the statement read or changed; a refused statement affects none."""
    try:
        async with database.begin_request(user_id) as session:
            result = await session.execute(text(statement), parameters)
            return len(result.all()) if result.returns_rows else result.rowcount
    except DBAPIError as error:
        if error.orig.sqlstate != INSUFFICIENT_PRIVILEGE:
            raise
        return 0


async def test_the_populated_member_has_a_row_in_every_member_table(database, populated_member):
    row_counts = await count_member_rows(database, populated_member.user_id)

    assert [name for name, row_count in row_counts.items() if row_count == 0] == []


async def test_every_table_forces_row_security(database):
    async with database.begin_maintenance() as session:
        unprotected_names = await session.scalars(
            text(
                "SELECT relname FROM pg_class WHERE relnamespace = CAST('public' AS regnamespace)"
                " AND relkind IN ('r', 'p', 'v', 'm')"
                " AND NOT (relrowsecurity AND relforcerowsecurity)"
            )
        )

    assert unprotected_names.all() == ["alembic_version"]


async def test_the_request_role_cannot_bypass_row_security(database):
    async with database.begin_request() as session:
        result = await session.execute(
            text(
                "SELECT rolsuper, rolbypassrls, EXISTS (SELECT FROM pg_class"
                " WHERE relnamespace = CAST('public' AS regnamespace)"
                " AND pg_has_role(relowner, 'USAGE'))"
                " FROM pg_roles WHERE rolname = current_user"
            )
        )

    assert result.one() == (False, False, False)


async def test_the_owner_reads_a_row_of_every_member_table(database, populated_member):
    for name in await list_member_tables(database):
        statement = f"SELECT * FROM {name}"
        assert await count_affected_rows(database, populated_member.user_id, statement), name


@pytest.mark.parametrize("template", STATEMENT_TEMPLATES)
async def test_another_caller_reads_and_changes_no_row(
    database, populated_member, other_user_id, other_role, template
):
    granted_commands = OPERATOR_COMMANDS if other_role is Role.LAB_OPERATOR else {}
    for name in await list_member_tables(database):
        if template.split()[0] in granted_commands.get(name, ()):
            continue
        statement = template.format(table=name, owner=get_owner_column(name))
        own_row_count = int(name == "accounts" and other_user_id is not None)
        assert await count_affected_rows(database, other_user_id, statement) <= own_row_count, name


@pytest.mark.parametrize("template", STATEMENT_TEMPLATES)
async def test_the_members_professional_reaches_only_the_thread(
    database, populated_member, template
):
    professional_id = populated_member.professional.user_id
    for name in await list_member_tables(database):
        if template.split()[0] in PROFESSIONAL_COMMANDS.get(name, ()):
            continue
        statement = template.format(table=name, owner=get_owner_column(name))
        statement += f" WHERE {get_owner_column(name)} = :user_id"
        parameters = {"user_id": populated_member.user_id}
        assert await count_affected_rows(database, professional_id, statement, parameters) == 0, (
            name
        )


async def test_another_caller_cannot_insert_a_row_for_the_member(
    database, populated_member, other_user_id
):
    for name in await list_member_tables(database):
        async with database.begin_request(populated_member.user_id) as session:
            row = await session.scalar(text(f"SELECT CAST(to_json(t) AS text) FROM {name} t"))
        # A policy that admitted the copy would let it fail later, with unique_violation.
        statement = (
            f"INSERT INTO {name} SELECT * FROM"
            f" json_populate_record(CAST(NULL AS {name}), CAST(CAST(:row AS text) AS json))"
        )
        assert await count_affected_rows(database, other_user_id, statement, {"row": row}) == 0


async def test_a_foreign_key_between_member_tables_includes_user_id(database):
    async with database.begin_maintenance() as session:
        result = await session.execute(
            text(
                "SELECT CAST(CAST(confrelid AS regclass) AS text), pg_get_constraintdef(oid)"
                " FROM pg_constraint WHERE contype = 'f'"
            )
        )
    parent_names = set(await list_member_tables(database)) - {"accounts"}

    unscoped_keys = [
        definition
        for parent_name, definition in result
        if parent_name in parent_names and not definition.startswith("FOREIGN KEY (user_id, ")
    ]
    assert unscoped_keys == []
