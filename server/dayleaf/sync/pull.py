"""Selects the rows that a device lacks."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Table, and_, any_, bindparam, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.encryption.cipher import Cipher
from dayleaf.entities import ENTITIES
from dayleaf.sync.reader import (
    SYNC_PAGE_LIMIT,
    StoredRow,
    build_page_end_query,
    build_page_query,
    load_page,
    render_data,
)


def _match_changed_rows(table: Table) -> ColumnElement[bool]:
    return and_(
        table.c.sequence > bindparam("cursor"),
        table.c.sequence <= bindparam("last_sequence"),
        # The rows that this request applied are not echoed.
        or_(
            table.c.sequence <= bindparam("sequence_before_push"),
            table.c.updated_by != bindparam("device_id"),
        ),
    )


SELECT_CHANGED_ROWS = build_page_query(ENTITIES, _match_changed_rows)
SELECT_PAGE_END = build_page_end_query(ENTITIES, _match_changed_rows)
SELECT_ROWS_BY_SEQUENCE = build_page_query(
    ENTITIES,
    lambda table: table.c.sequence == any_(bindparam("sequences", type_=ARRAY(BigInteger))),
)


@dataclass(frozen=True)
class PullWindow:
    user_id: UUID
    device_id: UUID
    cursor: int
    sequence_before_push: int
    last_sequence: int


async def _narrow_window(session: AsyncSession, window: PullWindow) -> PullWindow:
    """End a long window with its first page, or every table would render a full page of rows."""
    if window.last_sequence - window.cursor <= SYNC_PAGE_LIMIT.row_count:
        return window
    page_end = await session.scalar(SELECT_PAGE_END, vars(window))
    return replace(window, last_sequence=page_end) if page_end else window


async def pull_rows(
    session: AsyncSession, window: PullWindow, winner_sequences: set[int]
) -> tuple[list[StoredRow], int]:
    """Return the next page, plus the rows at `winner_sequences`, and the next cursor."""
    window = await _narrow_window(session, window)
    page = await load_page(session, SELECT_CHANGED_ROWS, vars(window))
    rows = page.rows
    cursor = rows[-1].sequence if page.is_full else window.last_sequence
    if winner_sequences and (
        missing_sequences := winner_sequences - {row.sequence for row in rows}
    ):
        parameters = {"user_id": window.user_id, "sequences": list(missing_sequences)}
        winners = (await load_page(session, SELECT_ROWS_BY_SEQUENCE, parameters)).rows
        rows = winners + rows
        # Winners beyond the byte limit arrive in later pages, so the cursor must precede them.
        if missing_sequences := missing_sequences.difference(row.sequence for row in winners):
            cursor = min(cursor, min(missing_sequences) - 1)
    return rows, cursor


def render_change(row: StoredRow, cipher: Cipher) -> bytes:
    # No value needs escaping: the patterns in keys.py admit no quote or backslash in an id.
    envelope = (
        f'"entity":"{row.entity}","id":"{row.id}",'
        f'"updated_at":"{row.updated_at}","device_id":"{row.updated_by}"'
    )
    return b'{%b,"data":%b}' % (envelope.encode(), render_data(row, cipher))
