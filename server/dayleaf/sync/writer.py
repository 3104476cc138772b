"""The only code that stores entity rows."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from functools import cache
from typing import NamedTuple, Self
from uuid import UUID

from sqlalchemy import Executable, Text, Uuid, any_, bindparam, cast, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.entities import ENTITIES
from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import EntityData, truncate_to_milliseconds
from dayleaf.sync.models import SyncCounter
from dayleaf.sync.state import SyncState, load_sync_state

# The `updated_by` of rows that the server writes on its own.
SERVER_DEVICE_ID = UUID(int=0)
STAMP_PRECISION = timedelta(milliseconds=1)

LOCK_COUNTER = (
    insert(SyncCounter)
    .values(user_id=bindparam("member_id"), last_sequence=0)
    .on_conflict_do_update(
        index_elements=[SyncCounter.user_id], set_={"last_sequence": SyncCounter.last_sequence}
    )
    .execution_options(dml_strategy="raw")
)
ADVANCE_COUNTER = (
    update(SyncCounter)
    .where(SyncCounter.user_id == bindparam("member_id"))
    .values(last_sequence=bindparam("new_last_sequence"))
    .cte("advance_counter")
)


class RowWrite(NamedTuple):
    id: str
    updated_at: datetime
    data: EntityData | None


class RowVersion(NamedTuple):
    id: str
    updated_at: datetime
    updated_by: UUID
    sequence: int
    is_deleted: bool


def get_current_stamp() -> datetime:
    return truncate_to_milliseconds(get_current_time())


@cache
def _build_version_query(entity: Entity, column_name: str) -> Executable:
    columns = entity.table.c
    values = bindparam("values", type_=ARRAY(columns[column_name].type))
    return select(
        cast(columns.id, Text),
        columns.updated_at,
        columns.updated_by,
        columns.sequence,
        columns.is_deleted,
    ).where(columns.user_id == bindparam("member_id"), columns[column_name] == any_(values))


@cache
def _build_upsert(entity: Entity) -> Insert:
    """Build an upsert that takes one array per column, so its text is the same for any batch.

    The same statement advances the counter.
    """
    table = entity.table
    shared_names = ["user_id", "updated_by"]
    columns = [column for column in table.columns if column.name not in shared_names]
    names = [column.name for column in columns]
    arrays = [bindparam(f"{column.name}_array", type_=ARRAY(column.type)) for column in columns]
    rows = func.unnest(*arrays).table_valued(*names).render_derived()
    statement = insert(table).from_select(
        shared_names + names,
        select(bindparam("member_id", type_=Uuid), bindparam("device_id", type_=Uuid), rows),
    )
    return statement.on_conflict_do_update(
        index_elements=table.primary_key.columns,
        set_={name: statement.excluded[name] for name in ["updated_by", *names] if name != "id"},
    ).add_cte(ADVANCE_COUNTER)


class RowWriter:
    """Reads versions and writes rows while holding the lock on the member's counter.

    The lock makes sequence order equal commit order, and keeps a version that was read current
    until the transaction ends.
    """

    def __init__(self, session: AsyncSession, state: SyncState, cipher: Cipher) -> None:
        self.session = session
        self.initial_state = state
        self.user_id = state.user_id
        self.cipher = cipher
        self.last_sequence = state.last_sequence

    @classmethod
    async def acquire_lock(
        cls, session: AsyncSession, master_cipher: Cipher, user_id: UUID
    ) -> Self:
        await session.execute(LOCK_COUNTER, {"member_id": user_id})
        # A separate statement, so that its snapshot includes the previous lock holder's commit.
        state = await load_sync_state(session, user_id)
        return cls(session, state, await state.load_cipher(session, master_cipher))

    async def find_versions(
        self, entity: Entity, values: Collection[str], column_name: str = "id"
    ) -> dict[str, RowVersion]:
        """Return, by id, the rows whose `column_name` is one of `values`."""
        result = await self.session.execute(
            _build_version_query(entity, column_name),
            {"member_id": self.user_id, "values": list(values)},
        )
        return {row[0]: RowVersion(*row) for row in result.all()}

    async def write_rows(self, entity: Entity, rows: Sequence[RowWrite], device_id: UUID) -> None:
        """Store `rows`, whose ids must be distinct. Deleting a row deletes its children."""
        if not rows:
            return
        sequences = range(self.last_sequence + 1, self.last_sequence + 1 + len(rows))
        arrays = {
            "id_array": [row.id for row in rows],
            "sequence_array": list(sequences),
            "updated_at_array": [row.updated_at for row in rows],
            "is_deleted_array": [row.data is None for row in rows],
            "encrypted_fields_array": [
                row.data and entity.encrypt_fields(self.cipher, row.id, row.data) for row in rows
            ],
            **{
                f"{name}_array": [row.data and getattr(row.data, name) for row in rows]
                for name in entity.columns
            },
        }
        self.last_sequence = sequences[-1]
        scalars = {
            "member_id": self.user_id,
            "device_id": device_id,
            "new_last_sequence": self.last_sequence,
        }
        await self.session.execute(_build_upsert(entity), scalars | arrays)
        await self._delete_children(entity, [row for row in rows if row.data is None])

    async def _delete_children(self, entity: Entity, tombstones: Sequence[RowWrite]) -> None:
        if not tombstones:
            return
        for child in ENTITIES:
            if child.parent and child.parent.entity is entity:
                parent_ids = [tombstone.id for tombstone in tombstones]
                versions = await self.find_versions(child, parent_ids, child.parent.field_name)
                # The smallest winning stamp lets a later undo restore the children.
                rows = [
                    RowWrite(version.id, version.updated_at + STAMP_PRECISION, None)
                    for version in versions.values()
                ]
                await self.write_rows(child, rows, SERVER_DEVICE_ID)
