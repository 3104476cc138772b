"""Reads a member's rows for the export, one bounded batch at a time.

Each batch has a transaction of its own, so a slow download holds no database connection.
Batches follow an immutable key, so a row that is edited during the download appears exactly once.
"""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Executable, Row, Select, Table, and_, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from dayleaf.database import Base, Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.export.archive import RecordBatches
from dayleaf.sync.entity import Entity
from dayleaf.sync.reader import (
    PageLimit,
    StoredRow,
    build_page_query,
    load_page,
    merge_json_objects,
    render_data,
)

Model = TypeVar("Model", bound=Base)
KeyColumn = ColumnElement[Any] | InstrumentedAttribute[Any]

# Small enough that an ordinary account fills several batches, so a larger one adds no memory.
BATCH_LIMIT = PageLimit(row_count=500, byte_count=256 * 1024)
MODEL_BATCH_SIZE = 50


@cache
def _build_entity_query(entity: Entity, *, is_first_page: bool) -> Executable:
    def match_remaining_rows(table: Table) -> ColumnElement[bool]:
        is_live = ~table.c.is_deleted
        return is_live if is_first_page else and_(is_live, table.c.id > bindparam("last_id"))

    return build_page_query([entity], match_remaining_rows, BATCH_LIMIT, order_column_name="id")


@dataclass(frozen=True)
class ExportReader:
    database: Database
    user_id: UUID
    cipher: Cipher

    async def read_entity(self, entity: Entity) -> RecordBatches:
        """Yield the JSON of the entity's live rows, ordered by id."""
        last_id = None
        while True:
            query = _build_entity_query(entity, is_first_page=last_id is None)
            parameters = {"user_id": self.user_id, "last_id": last_id}
            async with self.database.begin_request(self.user_id) as session:
                page = await load_page(session, query, parameters, BATCH_LIMIT)
            if page.rows:
                yield [self._render_entity_row(row) for row in page.rows]
            if not page.is_full:
                return
            last_id = page.rows[-1].id

    async def read_columns(
        self, query: Select[*tuple[Any, ...]], *key_columns: KeyColumn
    ) -> RecordBatches:
        """Yield the JSON of the rows of `query`, which must select the unique `key_columns`."""
        async for rows in self._read_batches(query, key_columns, BATCH_LIMIT.row_count):
            yield [to_json(row._asdict()) for row in rows]

    async def read_models(
        self, query: Select[Model], *key_columns: KeyColumn
    ) -> AsyncIterator[list[Model]]:
        """Yield the instances that `query` selects, ordered by the unique `key_columns`."""
        keyed_query = query.add_columns(*key_columns)
        async for rows in self._read_batches(keyed_query, key_columns, MODEL_BATCH_SIZE):
            yield [row[0] for row in rows]

    def _render_entity_row(self, row: StoredRow) -> bytes:
        ids_json = to_json({"id": row.id, "user_id": self.user_id})
        return merge_json_objects(ids_json, render_data(row, self.cipher))

    async def _read_batches(
        self, query: Select[*tuple[Any, ...]], key_columns: Sequence[KeyColumn], batch_size: int
    ) -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
        first_query = query.order_by(*key_columns).limit(batch_size)
        batch_query = first_query
        while True:
            async with self.database.begin_request(self.user_id) as session:
                rows = (await session.execute(batch_query)).all()
            if rows:
                yield rows
            if len(rows) < batch_size:
                return
            last_key = tuple(rows[-1]._mapping[column] for column in key_columns)
            batch_query = first_query.where(tuple_(*key_columns) > last_key)
