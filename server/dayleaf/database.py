"""The engine, the declarative base, and the transactions that row-level security depends on."""

import enum
from collections.abc import AsyncIterator, Callable, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

import asyncpg
from sqlalchemy import ColumnElement, DateTime, Enum, Executable, MetaData, Text, bindparam, text
from sqlalchemy.exc import DBAPIError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute

from dayleaf.errors import CountedAttemptError

CONNECT_TIMEOUT_SECONDS = 10
DATABASE_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, SQLAlchemyError)

# Roles are cluster-wide. A name derived from the login keeps deployments on one cluster apart.
REQUEST_ROLE_SQL = "CAST(left(session_user, 55) || '_request' AS name)"

ENTER_REQUEST_ROLE = text(
    f"SELECT set_config('role', {REQUEST_ROLE_SQL}, true),"
    " set_config('dayleaf.user_id', :user_id, true)"
)
ENTER_MAINTENANCE = text("SELECT set_config('dayleaf.maintenance', 'on', true)")
SELECT_USER_ID = text("SELECT coalesce(current_setting('dayleaf.user_id', true), '')")
SET_LOCAL = text("SELECT set_config(:name, :value, true)")


class DatabaseConnectError(ConnectionError):
    """PostgreSQL is unreachable, or refused the connection."""


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def create_enum_type(enum_class: type[enum.StrEnum], name: str) -> Enum:
    """Map enum_class to the PostgreSQL enum `name`, whose labels are the members' values."""
    return Enum(enum_class, name=name, values_callable=lambda members: [m.value for m in members])


def match_enum_values(
    column: InstrumentedAttribute[Any], values: Sequence[enum.StrEnum]
) -> ColumnElement[bool]:
    """Inline `values`, since a prepared statement's generic plan cannot use a partial index."""
    return column.in_(bindparam(None, values, expanding=True, literal_execute=True))


def create_engine(database_url: str, pool_size: int = 5) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq options (sslmode) and PG* variables apply.
    async def open_connection() -> asyncpg.Connection:
        try:
            return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        except (OSError, asyncpg.PostgresError) as error:
            raise DatabaseConnectError(describe_database_error(error)) from error

    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=open_connection,
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


class Database:
    def __init__(self, database_url: str, pool_size: int = 5) -> None:
        self.engine = create_engine(database_url, pool_size)
        # Without autobegin, no statement can run after an early commit, outside the request role.
        self._create_session = async_sessionmaker(
            self.engine, expire_on_commit=False, autobegin=False
        )
        self.commit_listeners: list[Callable[[AsyncSession], None]] = []

    @asynccontextmanager
    async def _begin_transaction(
        self, first_statement: Executable, parameters: Mapping[str, str]
    ) -> AsyncIterator[AsyncSession]:
        async with self._create_session() as session:
            await session.begin()
            try:
                await session.execute(first_statement, parameters)
            except DBAPIError as error:
                if not error.connection_invalidated:
                    raise
                # A PostgreSQL restart closed the pool's connections, and the error has discarded
                # them all. pool_pre_ping would detect it too, for three round trips a request.
                await session.rollback()
                await session.begin()
                await session.execute(first_statement, parameters)
            yield session
            if session.in_transaction():
                await session.commit()
        for listener in self.commit_listeners:
            listener(session)

    @asynccontextmanager
    async def begin_request(self, user_id: UUID | None = None) -> AsyncIterator[AsyncSession]:
        """Open a transaction under the request role, which sees only the rows of user_id.

        It commits on success and on CountedAttemptError, and rolls back on any other exception.
        """
        async with self._begin_transaction(
            ENTER_REQUEST_ROLE, {"user_id": str(user_id or "")}
        ) as session:
            try:
                yield session
            except CountedAttemptError:
                await session.commit()
                raise

    @asynccontextmanager
    async def begin_maintenance(self) -> AsyncIterator[AsyncSession]:
        """Open a transaction that sees every row. For jobs and the CLI, never for a request."""
        async with self._begin_transaction(ENTER_MAINTENANCE, {}) as session:
            yield session

    async def close(self) -> None:
        await self.engine.dispose()


async def set_user_id(session: AsyncSession, user_id: UUID) -> None:
    """Scope the rest of the transaction to the rows of user_id."""
    await session.execute(SET_LOCAL, {"name": "dayleaf.user_id", "value": str(user_id)})


@asynccontextmanager
async def switch_user(session: AsyncSession, user_id: UUID) -> AsyncIterator[None]:
    """Scope the block to the rows of user_id. Use it only after the caller's right is proved.

    An exception leaves the scope in place, so it must end the transaction.
    """
    await session.flush()
    previous_user_id = await session.scalar(SELECT_USER_ID)
    await set_user_id(session, user_id)
    yield
    await session.flush()
    await session.execute(SET_LOCAL, {"name": "dayleaf.user_id", "value": previous_user_id})


async def set_lookup_key(session: AsyncSession, lookup_key: str) -> None:
    """Expose the rows whose lookup column (address, token hash, join code) equals lookup_key."""
    await session.execute(SET_LOCAL, {"name": "dayleaf.lookup_key", "value": lookup_key})


def is_database_unavailable(error: Exception) -> bool:
    """Return whether error is a lost connection, a failure to connect, or an exhausted pool."""
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, DatabaseConnectError | PoolTimeoutError)


def describe_database_error(error: Exception) -> str:
    """Return the first line of the message. It can quote data, so never log it for a request."""
    return str(error).partition("\n")[0] or type(error).__name__
