"""Erasure of one module's records.

The rows are deleted without tombstones, whose ids and stamps would show what was logged and when.
Only a cutoff time remains. Every sync reply lists it, and a device drops its rows up to that stamp.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, delete, func, select, union_all, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.consultations.messages import withdraw_module_summaries
from dayleaf.encryption.cipher import Cipher
from dayleaf.entities import ENTITIES, ENTITIES_BY_MODULE
from dayleaf.sync.entity import Entity
from dayleaf.sync.models import ModuleErasure
from dayleaf.sync.writer import RowWriter, get_current_stamp


async def erase_module(
    session: AsyncSession,
    master_cipher: Cipher,
    user_id: UUID,
    module: str,
    erased_at: datetime | None,
) -> int:
    """Delete the module's rows stamped up to `erased_at`, or all of them; count the live ones."""
    writer = await RowWriter.acquire_lock(session, master_cipher, user_id)
    erased_at = erased_at or await _choose_cutoff(writer, module)
    previous_erased_at = writer.initial_state.erased_at_by_module.get(module)
    if previous_erased_at and erased_at <= previous_erased_at:
        return 0
    await session.merge(ModuleErasure(user_id=user_id, module=module, erased_at=erased_at))
    erased_count = 0
    # Children go first, or the cascade from their parents would leave them uncounted.
    for entity in reversed(ENTITIES_BY_MODULE[module]):
        erased_count += await _delete_rows(writer, entity, erased_at)
    await _close_sequence_gaps(writer)
    await withdraw_module_summaries(session, master_cipher, user_id, module)
    return erased_count


async def _choose_cutoff(writer: RowWriter, module: str) -> datetime:
    """Return the current time, or the module's latest stamp if a device's clock ran ahead."""
    latest_stamps = [
        select(func.max(entity.table.c.updated_at))
        .where(entity.table.c.user_id == writer.user_id)
        .scalar_subquery()
        for entity in ENTITIES_BY_MODULE[module]
    ]
    query = select(func.greatest(get_current_stamp(), *latest_stamps))
    cutoff: datetime = (await writer.session.execute(query)).scalar_one()
    return cutoff


async def _delete_rows(writer: RowWriter, entity: Entity, erased_at: datetime) -> int:
    columns = entity.table.c
    tombstone_flags = await writer.session.scalars(
        delete(entity.table)
        .where(columns.user_id == writer.user_id, columns.updated_at <= erased_at)
        .returning(columns.is_deleted)
    )
    return tombstone_flags.all().count(False)


async def _close_sequence_gaps(writer: RowWriter) -> None:
    """Renumber the member's rows consecutively, ending at the counter.

    A gap between two remaining rows would date the erased rows that were written between them.
    No sequence decreases and none passes the counter, so every cursor stays valid.
    """
    tables = [entity.table for entity in ENTITIES]
    queries = [
        select(table.c.sequence).where(table.c.user_id == writer.user_id) for table in tables
    ]
    sequences = sorted(await writer.session.scalars(union_all(*queries)))
    if not sequences:
        return
    sequences_parameter = bindparam("sequences", sequences, type_=ARRAY(BigInteger))
    for table in tables:
        # width_bucket is a binary search that returns the 1-based index.
        rank = func.width_bucket(table.c.sequence, sequences_parameter, type_=BigInteger)
        new_sequence = rank + (writer.last_sequence - len(sequences))
        await writer.session.execute(
            update(table)
            .where(table.c.user_id == writer.user_id, table.c.sequence != new_sequence)
            .values(sequence=new_sequence)
        )
