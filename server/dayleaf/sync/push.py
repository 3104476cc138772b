"""Applies pushed changes: the last write wins per row."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from dayleaf.entities import ENTITIES
from dayleaf.sync.entity import Entity
from dayleaf.sync.models import ModuleErasure
from dayleaf.sync.schemas import (
    APPLIED,
    SUPERSEDED,
    Change,
    ChangeResult,
    RejectionCode,
    create_rejection,
)
from dayleaf.sync.validation import InvalidChangeError, validate_change
from dayleaf.sync.writer import SERVER_DEVICE_ID, RowWrite, RowWriter, create_tombstone

ChangesByIndex = dict[int, Change]

PARENT_MISSING = create_rejection(RejectionCode.PARENT_MISSING, "data: the parent row is unknown")
SELECT_ERASURES = select(ModuleErasure.module, ModuleErasure.erased_at).where(
    ModuleErasure.user_id == bindparam("user_id")
)


class Push:
    """The changes of one request, with a result for each."""

    def __init__(self, raw_changes: Sequence[object], device_id: UUID, now: datetime) -> None:
        self.device_id = device_id
        self.results: list[ChangeResult] = [APPLIED] * len(raw_changes)
        # Sequences of the rows that superseded a change.
        self.winner_sequences: set[int] = set()
        self._changes: defaultdict[Entity, ChangesByIndex] = defaultdict(dict)
        for index, raw_change in enumerate(raw_changes):
            try:
                entity, change = validate_change(raw_change, now)
            except InvalidChangeError as error:
                self.results[index] = create_rejection(error.code, str(error))
            else:
                self._changes[entity][index] = change

    @property
    def has_valid_changes(self) -> bool:
        return bool(self._changes)

    async def apply_changes(self, writer: RowWriter) -> None:
        erasure_times = await _load_erasure_times(writer)
        for entity in ENTITIES:
            if entity in self._changes:
                await self._apply_entity(writer, entity, erasure_times.get(entity.module))
                await self._collect_winners(writer, entity)

    async def _apply_entity(
        self, writer: RowWriter, entity: Entity, erased_at: datetime | None
    ) -> None:
        changes = self._drop_duplicates(self._changes[entity])
        changes = await self._drop_outdated(writer, entity, changes)
        deletion_times = await self._check_parents(writer, entity, changes)
        rows, tombstones = [], []
        for index, change in changes.items():
            deleted_at = deletion_times.get(index)
            if erased_at and _is_erased(entity, change, erased_at):
                deleted_at = erased_at
            if deleted_at:
                self.results[index] = SUPERSEDED
                tombstones.append(create_tombstone(change.id, change.updated_at, deleted_at))
            elif self.results[index] is APPLIED:
                rows.append(RowWrite(change.id, change.updated_at, change.data))
        await writer.write_rows(entity, rows, self.device_id)
        await writer.write_rows(entity, tombstones, SERVER_DEVICE_ID)

    def _drop_duplicates(self, changes: ChangesByIndex) -> ChangesByIndex:
        """Keep the latest change per id; among equal stamps, the last in the request."""
        latest_indexes: dict[str, int] = {}
        for index, change in sorted(changes.items(), key=lambda item: item[1].updated_at):
            if change.id in latest_indexes:
                self.results[latest_indexes[change.id]] = SUPERSEDED
            latest_indexes[change.id] = index
        return {index: changes[index] for index in latest_indexes.values()}

    async def _drop_outdated(
        self, writer: RowWriter, entity: Entity, changes: ChangesByIndex
    ) -> ChangesByIndex:
        """Keep the changes that beat the stored row. A replay stays applied, without a write."""
        versions = await writer.find_versions(entity, [change.id for change in changes.values()])
        newer_changes = {}
        for index, change in changes.items():
            stored = versions.get(change.id)
            pushed_version = (change.updated_at, self.device_id)
            if stored is None or pushed_version > (stored.updated_at, stored.updated_by):
                newer_changes[index] = change
            elif pushed_version < (stored.updated_at, stored.updated_by):
                self.results[index] = SUPERSEDED
        return newer_changes

    async def _check_parents(
        self, writer: RowWriter, entity: Entity, changes: ChangesByIndex
    ) -> dict[int, datetime]:
        """Reject changes whose parent is unknown; return, by index, when a parent was deleted."""
        if entity.parent is None:
            return {}
        parent_ids = {
            index: str(getattr(change.data, entity.parent.field_name))
            for index, change in changes.items()
            if change.data is not None
        }
        parents = await writer.find_versions(entity.parent.entity, set(parent_ids.values()))
        deletion_times = {}
        for index, parent_id in parent_ids.items():
            if parent_id not in parents:
                self.results[index] = PARENT_MISSING
            elif parents[parent_id].is_deleted:
                deletion_times[index] = parents[parent_id].updated_at
        return deletion_times

    async def _collect_winners(self, writer: RowWriter, entity: Entity) -> None:
        superseded_ids = {
            change.id
            for index, change in self._changes[entity].items()
            if self.results[index] is SUPERSEDED
        }
        if superseded_ids:
            winners = await writer.find_versions(entity, superseded_ids)
            self.winner_sequences.update(winner.sequence for winner in winners.values())


def _is_erased(entity: Entity, change: Change, erased_at: datetime) -> bool:
    if change.updated_at <= erased_at:
        return True
    if entity.backfill_date_field is None or change.data is None:
        return False
    return bool(getattr(change.data, entity.backfill_date_field) < erased_at.date())


async def _load_erasure_times(writer: RowWriter) -> dict[str | None, datetime]:
    result = await writer.session.execute(SELECT_ERASURES, {"user_id": writer.user_id})
    return {row.module: row.erased_at for row in result}
