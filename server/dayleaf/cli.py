"""Administration commands: `python -m dayleaf.cli --help`."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, Literal, TypeVar
from uuid import UUID

import typer
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.bookings.queries import list_unscheduled_bookings
from dayleaf.codes import format_code
from dayleaf.database import DATABASE_ERRORS, Database, describe_database_error
from dayleaf.employers import service as employers
from dayleaf.encryption import service as encryption
from dayleaf.encryption.cipher import parse_master_key
from dayleaf.encryption.service import WrongMasterKeyError
from dayleaf.errors import ApiError
from dayleaf.fields import normalize_email
from dayleaf.labs import catalogue as lab_catalogue
from dayleaf.labs.schedule import LabSchedule, save_schedule
from dayleaf.settings import (
    DatabaseSettings,
    EncryptionSettings,
    KeyRotationSettings,
    load_settings,
)
from dayleaf.staff import service as staff

Result = TypeVar("Result")
Document = TypeVar("Document", bound=BaseModel)


def parse_email(typed_email: str) -> str:
    try:
        return normalize_email(typed_email)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from None


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]
FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]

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


def read_json_file(path: Path, model: type[Document]) -> Document:
    """Parse the file, or exit with one line for each invalid field."""
    try:
        return model.model_validate_json(path.read_text(encoding="utf-8-sig"))
    except UnicodeDecodeError:
        sys.exit(f"{path.name}: is not UTF-8")
    except ValidationError as error:
        lines = [
            f"{'.'.join(map(str, detail['loc'])) or path.name}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n".join(lines))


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
    name: Annotated[str, typer.Option(help="The name in a new profile and in the directory.")],
    role: Annotated[Literal["professional", "lab_operator"], typer.Option()],
    specialty: Annotated[str, typer.Option(help="Required for a professional.")] = "",
    bio: Annotated[str, typer.Option(help="Required for a professional.")] = "",
    convert_member: Annotated[bool, typer.Option(help="Accept a member's address.")] = False,
) -> None:
    """Create a staff account, or change its role or directory entry. Needs MASTER_KEY."""
    cipher = parse_master_key(load_settings(EncryptionSettings).master_key.get_secret_value())
    run_in_transaction(
        lambda session: staff.create_staff(
            session,
            cipher,
            email=email,
            name=name.strip(),
            role=Role(role),
            specialty=specialty,
            bio=bio,
            convert_member=convert_member,
        )
    )
    typer.echo(f"{email} has the role {role}.")


@cli.command()
def revoke_staff(email: EmailArgument) -> None:
    """Remove the staff role, close a professional's threads, and sign every device out."""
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


@cli.command()
def import_catalogue(path: FileArgument) -> None:
    """Replace the lab's tests and packages from a JSON file. Bookings keep their prices."""
    catalogue = read_json_file(path, lab_catalogue.Catalogue)
    run_in_transaction(lambda session: lab_catalogue.import_catalogue(session, catalogue))
    typer.echo(f"Imported {len(catalogue.tests)} tests and packages.")


@cli.command()
def set_lab_hours(path: FileArgument) -> None:
    """Replace the lab's hours, closures and capacity from a JSON file. Bookings stay."""
    schedule = read_json_file(path, LabSchedule)
    run_in_transaction(lambda session: save_schedule(session, schedule))
    typer.echo(f"Set the hours of {schedule.name} in {schedule.time_zone}.")
    for booking in run_in_transaction(lambda session: list_unscheduled_bookings(session, schedule)):
        local_start = booking.slot_start.astimezone(schedule.time_zone)
        typer.echo(f"Booking {booking.id} at {local_start:%Y-%m-%d %H:%M} is outside them.")


if __name__ == "__main__":
    cli()
