"""Applies pushed changes: the last write wins per row."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from dayleaf.entities import ENTITIES
from dayleaf.sync.entity import Entity
from dayleaf.sync.keys import NaturalKey
from dayleaf.sync.schemas import (
    APPLIED,
    ERASED,
    SUPERSEDED,
    Change,
    ChangeResult,
    RejectionCode,
    create_rejection,
)
from dayleaf.sync.validation import InvalidChangeError, validate_change
from dayleaf.sync.writer import SERVER_DEVICE_ID, STAMP_PRECISION, RowVersion, RowWrite, RowWriter

ChangesByIndex = dict[int, Change]
VersionsById = dict[str, RowVersion]

PARENT_MISSING = create_rejection(RejectionCode.PARENT_MISSING, "data: the parent row is unknown")


class Push:
    """The changes of one request, with a result for each."""

    def __init__(self, raw_changes: Sequence[object], device_id: UUID, now: datetime) -> None:
        self.device_id = device_id
        self.results: list[ChangeResult] = [APPLIED] * len(raw_changes)
        # Sequences of the rows that superseded a change.
        self.winner_sequences: set[int] = set()
        self.written_row_count = 0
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
        for entity in ENTITIES:
            if entity in self._changes:
                await self._apply_entity(writer, entity)
                await self._collect_winners(writer, entity)

    async def _apply_entity(self, writer: RowWriter, entity: Entity) -> None:
        changes = self._drop_duplicates(self._changes[entity])
        versions = await writer.find_versions(entity, [change.id for change in changes.values()])
        changes = self._drop_outdated(changes, versions)
        if erased_at := writer.initial_state.erased_at_by_module.get(entity.module or ""):
            changes = self._drop_erased(entity, changes, versions, erased_at)
        parent_deletion_times = await self._check_parents(writer, entity, changes)
        rows, tombstones = [], []
        for index, change in changes.items():
            if deleted_at := parent_deletion_times.get(index):
                self.results[index] = SUPERSEDED
                stamp = max(deleted_at, change.updated_at + STAMP_PRECISION)
                tombstones.append(RowWrite(change.id, stamp, None))
            elif self.results[index] is APPLIED:
                rows.append(RowWrite(change.id, change.updated_at, change.data))
        await writer.write_rows(entity, rows, self.device_id)
        await writer.write_rows(entity, tombstones, SERVER_DEVICE_ID)
        self.written_row_count += len(rows)

    def _drop_duplicates(self, changes: ChangesByIndex) -> ChangesByIndex:
        """Keep the latest change per id; among equal stamps, the last in the request."""
        latest_indexes: dict[str, int] = {}
        for index, change in sorted(changes.items(), key=lambda item: item[1].updated_at):
            if change.id in latest_indexes:
                self.results[latest_indexes[change.id]] = SUPERSEDED
            latest_indexes[change.id] = index
        return {index: changes[index] for index in latest_indexes.values()}

    def _drop_outdated(self, changes: ChangesByIndex, versions: VersionsById) -> ChangesByIndex:
        """Keep the changes that beat the stored row. A replay stays applied, without a write."""
        newer_changes = {}
        for index, change in changes.items():
            stored = versions.get(change.id)
            pushed_version = (change.updated_at, self.device_id)
            if stored is None or pushed_version > (stored.updated_at, stored.updated_by):
                newer_changes[index] = change
            elif pushed_version < (stored.updated_at, stored.updated_by):
                self.results[index] = SUPERSEDED
        return newer_changes

    def _drop_erased(
        self, entity: Entity, changes: ChangesByIndex, versions: VersionsById, erased_at: datetime
    ) -> ChangesByIndex:
        """Keep the changes that the erasure does not cover. Every stored row is later than it."""
        kept_changes = {}
        for index, change in changes.items():
            if change.id not in versions and _is_erased(entity, change, erased_at):
                self.results[index] = ERASED
            else:
                kept_changes[index] = change
        return kept_changes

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
    if change.data is None:
        # The row can be one that was erased, and a tombstone would store its date again.
        return isinstance(entity.key, NaturalKey)
    date_field = entity.backfill_date_field
    return date_field is not None and getattr(change.data, date_field) < erased_at.date()
