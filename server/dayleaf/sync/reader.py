"""Reads entity rows as JSON, in pages bounded by rows and bytes.

Rows were validated when written, so they are not parsed again: PostgreSQL renders the columns,
and the decrypted fields are joined to them as bytes.
"""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Table,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.encryption.cipher import Cipher
from dayleaf.entities import ENTITIES_BY_NAME
from dayleaf.sync.entity import Entity

TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


class PageLimit(NamedTuple):
    row_count: int
    # A page ends with the row whose encrypted fields reach this total.
    byte_count: int


SYNC_PAGE_LIMIT = PageLimit(row_count=2000, byte_count=2 * 1024 * 1024)


class StoredRow(NamedTuple):
    entity: str
    id: str
    sequence: int
    updated_at: str
    updated_by: str
    columns_json: str
    encrypted_fields: bytes | None


@dataclass(frozen=True)
class Page:
    rows: list[StoredRow]
    is_full: bool


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column


def _render_columns(entity: Entity) -> ColumnElement[str]:
    if not entity.columns:
        return literal("{}")
    values = [_format_column(entity.table.c[name]).label(name) for name in entity.columns]
    record = select(*values).correlate(entity.table).subquery()
    return select(cast(func.row_to_json(record.table_valued()), Text)).scalar_subquery()


def build_page_query(
    entities: Iterable[Entity],
    build_condition: Callable[[Table], ColumnElement[bool]],
    limit: PageLimit = SYNC_PAGE_LIMIT,
    order_column_name: str = "sequence",
) -> Executable:
    """Build one statement for the first page of the rows of the bound `user_id`."""
    branches = [
        select(
            literal(entity.name).label("entity"),
            cast(entity.table.c.id, Text).label("id"),
            entity.table.c.sequence,
            _format_column(entity.table.c.updated_at).label("updated_at"),
            cast(entity.table.c.updated_by, Text).label("updated_by"),
            _render_columns(entity).label("columns_json"),
            entity.table.c.encrypted_fields,
            entity.table.c[order_column_name].label("sort_key"),
        )
        .where(entity.table.c.user_id == bindparam("user_id"), build_condition(entity.table))
        .order_by("sort_key")
        .limit(limit.row_count)
        .subquery()
        .select()
        for entity in entities
    ]
    merged = union_all(*branches).subquery()
    preceding_bytes = func.sum(func.octet_length(merged.c.encrypted_fields)).over(
        order_by=merged.c.sort_key, rows=(None, -1)
    )
    measured = (
        select(merged, func.coalesce(preceding_bytes, 0).label("preceding_bytes"))
        .order_by(merged.c.sort_key)
        .limit(limit.row_count)
        .subquery()
    )
    return (
        select(*measured.c[StoredRow._fields])
        .where(measured.c.preceding_bytes < limit.byte_count)
        .order_by(measured.c.sort_key)
    )


def build_page_end_query(
    entities: Iterable[Entity], build_condition: Callable[[Table], ColumnElement[bool]]
) -> Executable:
    """Build a statement for the sequence that ends a full sync page of the bound `user_id`."""
    row_count = SYNC_PAGE_LIMIT.row_count
    branches = [
        select(entity.table.c.sequence)
        .where(entity.table.c.user_id == bindparam("user_id"), build_condition(entity.table))
        .order_by(entity.table.c.sequence)
        .limit(row_count)
        for entity in entities
    ]
    return union_all(*branches).order_by("sequence").offset(row_count - 1).limit(1)


async def load_page(
    session: AsyncSession,
    page_query: Executable,
    parameters: Mapping[str, object],
    limit: PageLimit = SYNC_PAGE_LIMIT,
) -> Page:
    """`limit` must be the one that `page_query` was built with."""
    result = await session.execute(page_query, parameters)
    rows = [StoredRow._make(row) for row in result.all()]
    byte_count = sum(len(row.encrypted_fields or b"") for row in rows)
    return Page(rows, is_full=len(rows) == limit.row_count or byte_count >= limit.byte_count)


def merge_json_objects(first: bytes, second: bytes) -> bytes:
    """Join two JSON objects that share no key and have no surrounding whitespace."""
    separator = b"" if b"{}" in (first, second) else b","
    return separator.join((first[:-1], second[1:]))


def render_data(row: StoredRow, cipher: Cipher) -> bytes:
    """Return the JSON of the row's data, which is null for a tombstone."""
    if row.encrypted_fields is None:
        return b"null"
    decrypted = ENTITIES_BY_NAME[row.entity].decrypt_fields(cipher, row.id, row.encrypted_fields)
    return merge_json_objects(row.columns_json.encode(), decrypted)
