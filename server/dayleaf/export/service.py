"""The contents of a member's export.

Each batch is read in a transaction of its own, so a slow download holds no database connection.
Batches are keyed by id, so a row that is edited during the download appears exactly once.
"""

import json
from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table, and_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.access_records.models import AccessRecord
from dayleaf.accounts.models import Account, EmailChange
from dayleaf.accounts.service import describe_account
from dayleaf.auth.models import DeviceApproval, DeviceSession
from dayleaf.bookings.export import read_booking_files, read_booking_records
from dayleaf.bookings.models import BookingReport
from dayleaf.consultations.export import read_consultation_records, read_message_records
from dayleaf.database import Base, Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.entities import ENTITIES
from dayleaf.export.archive import RecordBatches, stream_archive
from dayleaf.mood.entities import MOOD_ENTRY, MOOD_TAG
from dayleaf.mood.export import resolve_tag_names
from dayleaf.movement.entities import STEP_DAY
from dayleaf.movement.service import read_step_days
from dayleaf.notices.models import Notice
from dayleaf.nutrition.service import read_water_days
from dayleaf.payments.models import Payment
from dayleaf.profile.entities import PROFILE, ProfileData
from dayleaf.profile.service import load_profile
from dayleaf.reminders.models import Reminder, VisitPreferences
from dayleaf.sync.entity import Entity
from dayleaf.sync.models import ModuleErasure
from dayleaf.sync.reader import build_page_query, load_page, merge_json_objects, render_data

TABLE_BATCH_SIZE = 1000


@dataclass(frozen=True)
class ExportedTable:
    model: type[Base]
    omitted_columns: tuple[str, ...] = ()


# Member tables that are not synced entities, by file name. Secrets and staff ids are omitted.
EXPORTED_TABLES = {
    "device": ExportedTable(DeviceSession),
    "device_approval": ExportedTable(DeviceApproval, ("confirmation_code",)),
    "email_change": ExportedTable(EmailChange, ("code_hash",)),
    "access_record": ExportedTable(AccessRecord, ("staff_id",)),
    "module_erasure": ExportedTable(ModuleErasure),
    "notice": ExportedTable(Notice),
    "payment": ExportedTable(Payment, ("checkout_url",)),
    "booking_report": ExportedTable(BookingReport, ("encrypted_content",)),
    "reminder": ExportedTable(Reminder),
    "visit_preferences": ExportedTable(VisitPreferences),
}


async def start_export(
    session: AsyncSession, database: Database, master_cipher: Cipher, user_id: UUID
) -> AsyncIterator[bytes]:
    """Return the chunks of the ZIP. Iterating over them does not use `session`."""
    cipher = await load_member_cipher(session, master_cipher, user_id)
    profile_json = await _render_profile(session, master_cipher, user_id)
    batches_by_name: dict[str, RecordBatches] = {PROFILE.name: _yield_record(profile_json)}
    for entity in ENTITIES:
        if entity is not PROFILE:
            batches_by_name[entity.name] = _read_entity(database, user_id, cipher, entity)
    batches_by_name[MOOD_ENTRY.name] = resolve_tag_names(
        batches_by_name[MOOD_ENTRY.name], _read_entity(database, user_id, cipher, MOOD_TAG)
    )
    batches_by_name["step_day_by_device"] = batches_by_name[STEP_DAY.name]
    batches_by_name[STEP_DAY.name] = read_step_days(database, user_id)
    batches_by_name["water_day"] = read_water_days(database, user_id)
    for name, exported_table in EXPORTED_TABLES.items():
        batches_by_name[name] = _read_table(database, user_id, exported_table)
    batches_by_name["booking"] = read_booking_records(database, user_id, cipher)
    batches_by_name["consultation"] = read_consultation_records(database, user_id, cipher)
    batches_by_name["message"] = read_message_records(database, user_id, cipher)
    return stream_archive(batches_by_name, read_booking_files(database, user_id, cipher))


async def _yield_record(record_json: str) -> AsyncIterator[list[str]]:
    yield [record_json]


async def _render_profile(session: AsyncSession, master_cipher: Cipher, user_id: UUID) -> str:
    account = await session.get_one(Account, user_id)
    summary = await describe_account(session, account)
    profile = await load_profile(session, master_cipher, user_id)
    record = {
        **summary.model_dump(exclude={"has_profile"}),
        "employer_id": account.employer_id,
        "created_at": account.created_at,
        **(profile.model_dump(mode="json") if profile else dict.fromkeys(ProfileData.model_fields)),
    }
    return to_json(record).decode()


async def _read_entity(
    database: Database, user_id: UUID, cipher: Cipher, entity: Entity
) -> AsyncIterator[list[str]]:
    last_id: str | None = None

    def match_remaining_rows(table: Table) -> ColumnElement[bool]:
        is_live = ~table.c.is_deleted
        return is_live if last_id is None else and_(is_live, table.c.id > last_id)

    while True:
        query = build_page_query([entity], match_remaining_rows, order_column_name="id")
        async with database.begin_request(user_id) as session:
            page = await load_page(session, query, {"user_id": user_id})
        if page.rows:
            yield [
                merge_json_objects(
                    json.dumps({"id": row.id, "user_id": str(user_id)}, separators=(",", ":")),
                    render_data(row, cipher),
                )
                for row in page.rows
            ]
        if not page.is_full:
            return
        last_id = page.rows[-1].id


async def _read_table(
    database: Database, user_id: UUID, exported_table: ExportedTable
) -> AsyncIterator[list[str]]:
    table = Base.metadata.tables[exported_table.model.__tablename__]
    columns = [column for column in table.c if column.name not in exported_table.omitted_columns]
    first_query = (
        select(*columns)
        .where(table.c.user_id == user_id)
        .order_by(*table.primary_key)
        .limit(TABLE_BATCH_SIZE)
    )
    query = first_query
    while True:
        async with database.begin_request(user_id) as session:
            rows = (await session.execute(query)).mappings().all()
        if rows:
            yield [to_json(dict(row)).decode() for row in rows]
        if len(rows) < TABLE_BATCH_SIZE:
            return
        last_key = tuple(rows[-1][column.name] for column in table.primary_key)
        query = first_query.where(tuple_(*table.primary_key) > last_key)
