"""Administration commands: `python -m dayleaf.cli --help`."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import Annotated, Literal, TypeVar
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.codes import format_code
from dayleaf.database import DATABASE_ERRORS, Database, describe_database_error
from dayleaf.employers import service as employers
from dayleaf.encryption import service as encryption
from dayleaf.encryption.cipher import parse_master_key
from dayleaf.encryption.service import WrongMasterKeyError
from dayleaf.errors import ApiError
from dayleaf.fields import normalize_email
from dayleaf.settings import (
    DatabaseSettings,
    EncryptionSettings,
    KeyRotationSettings,
    load_settings,
)
from dayleaf.staff import service as staff

Result = TypeVar("Result")


def parse_email(typed_email: str) -> str:
    try:
        return normalize_email(typed_email)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from None


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Run operation in a maintenance transaction. An expected failure exits with one line."""
    database = Database(load_settings(DatabaseSettings).database_url)

    async def run_operation() -> Result:
        try:
            async with database.begin_maintenance() as session:
                return await operation(session)
        finally:
            await database.close()

    try:
        return asyncio.run(run_operation())
    except (ApiError, WrongMasterKeyError) as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit("; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))
    except DATABASE_ERRORS as error:
        sys.exit(f"Cannot use DATABASE_URL: {describe_database_error(error)}")


@cli.command()
def create_employer(name: str) -> None:
    """Create an employer, and print its id and join code."""
    employer = run_in_transaction(lambda session: employers.create_employer(session, name))
    typer.echo(f"Employer id: {employer.id}\nJoin code: {format_code(employer.join_code)}")


@cli.command()
def list_employers() -> None:
    """Print each employer's id, join code and name."""
    for employer in run_in_transaction(employers.list_employers):
        join_code = format_code(employer.join_code) if employer.active else "deactivated"
        typer.echo(f"{employer.id}  {join_code}  {employer.name}")


@cli.command()
def rotate_join_code(employer_id: UUID) -> None:
    """Replace the join code. Members who have joined stay enrolled."""
    employer = run_in_transaction(lambda session: employers.rotate_join_code(session, employer_id))
    typer.echo(f"Join code: {format_code(employer.join_code)}")


@cli.command()
def deactivate_employer(employer_id: UUID) -> None:
    """Disable the join code and clear every sponsorship. Members keep their accounts."""
    employer = run_in_transaction(
        lambda session: employers.deactivate_employer(session, employer_id)
    )
    typer.echo(f"Deactivated {employer.name}.")


@cli.command()
def count_enrolment(employer_id: UUID) -> None:
    """Print the enrolment count: hidden under 10, and rounded down to a multiple of 5."""
    member_count = run_in_transaction(
        lambda session: employers.count_enrolment(session, employer_id)
    )
    typer.echo(member_count or f"Fewer than {employers.MIN_REPORTED_ENROLMENT}")


@cli.command()
def create_staff(
    email: EmailArgument,
    name: Annotated[str, typer.Option(help="The name in a new profile.")],
    role: Annotated[Literal["professional", "lab_operator"], typer.Option()],
    convert_member: Annotated[bool, typer.Option(help="Accept a member's address.")] = False,
) -> None:
    """Create a staff account, or change its role. Needs MASTER_KEY."""
    cipher = parse_master_key(load_settings(EncryptionSettings).master_key.get_secret_value())
    run_in_transaction(
        lambda session: staff.create_staff(
            session,
            cipher,
            email=email,
            name=name.strip(),
            role=Role(role),
            convert_member=convert_member,
        )
    )
    typer.echo(f"{email} has the role {role}.")


@cli.command()
def revoke_staff(email: EmailArgument) -> None:
    """Remove the staff role, and sign every device of the account out."""
    run_in_transaction(lambda session: staff.revoke_staff(session, email))
    typer.echo(f"{email} is no longer staff.")


@cli.command()
def rotate_master_key() -> None:
    """Rewrap every member key from MASTER_KEY to NEW_MASTER_KEY. Stop the servers first."""
    settings = load_settings(KeyRotationSettings)
    old_cipher = parse_master_key(settings.master_key.get_secret_value())
    new_cipher = parse_master_key(settings.new_master_key.get_secret_value())
    key_count = run_in_transaction(
        lambda session: encryption.rotate_master_key(session, old_cipher, new_cipher)
    )
    typer.echo(f"Rewrapped {key_count} member keys. Set MASTER_KEY to the new key.")


if __name__ == "__main__":
    cli()
