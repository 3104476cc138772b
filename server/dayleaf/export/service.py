"""The contents of a member's export."""

from collections.abc import AsyncGenerator
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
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
from dayleaf.export.reader import ExportReader
from dayleaf.mood.entities import MOOD_ENTRY
from dayleaf.mood.export import read_mood_entries
from dayleaf.movement.entities import STEP_DAY
from dayleaf.movement.export import read_step_days
from dayleaf.notices.models import Notice
from dayleaf.nutrition.export import read_water_days
from dayleaf.payments.models import Payment
from dayleaf.profile.entities import PROFILE, ProfileData
from dayleaf.profile.service import load_profile
from dayleaf.reminders.models import Reminder, VisitPreferences
from dayleaf.sync.models import ModuleErasure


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
) -> AsyncGenerator[bytes, None]:
    """Return the chunks of the ZIP. Iterating over them does not use `session`."""
    cipher = await load_member_cipher(session, master_cipher, user_id)
    reader = ExportReader(database, user_id, cipher)
    batches_by_name = {
        **{entity.name: reader.read_entity(entity) for entity in ENTITIES},
        # These three replace the files of the entities' stored rows.
        PROFILE.name: _yield_record(await _render_profile(session, master_cipher, user_id)),
        MOOD_ENTRY.name: read_mood_entries(reader),
        STEP_DAY.name: read_step_days(reader),
        "step_day_by_device": reader.read_entity(STEP_DAY),
        "water_day": read_water_days(reader),
        **{name: _read_table(reader, table) for name, table in EXPORTED_TABLES.items()},
        "booking": read_booking_records(reader),
        "consultation": read_consultation_records(reader),
        "message": read_message_records(reader),
    }
    return stream_archive(batches_by_name, read_booking_files(reader))


async def _yield_record(record_json: bytes) -> RecordBatches:
    yield [record_json]


async def _render_profile(session: AsyncSession, master_cipher: Cipher, user_id: UUID) -> bytes:
    account = await session.get_one(Account, user_id)
    summary = await describe_account(session, account)
    profile = await load_profile(session, master_cipher, user_id)
    record = {
        **summary.model_dump(exclude={"has_profile"}),
        "employer_id": account.employer_id,
        "created_at": account.created_at,
        **(profile.model_dump(mode="json") if profile else dict.fromkeys(ProfileData.model_fields)),
    }
    return to_json(record)


def _read_table(reader: ExportReader, exported_table: ExportedTable) -> RecordBatches:
    table = Base.metadata.tables[exported_table.model.__tablename__]
    columns = [column for column in table.c if column.name not in exported_table.omitted_columns]
    query = select(*columns).where(table.c.user_id == reader.user_id)
    return reader.read_columns(query, *table.primary_key)
