from collections.abc import Callable, Iterable
from datetime import tzinfo
from random import Random

from sqlalchemy import select

from dayleaf.accounts.service import enter_or_create_account
from dayleaf.clock import get_current_time
from dayleaf.database import Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.entities import ENTITIES
from dayleaf.sync.entity import Entity
from dayleaf.sync.writer import SERVER_DEVICE_ID, RowWrite, RowWriter, get_current_stamp
from dev.sample_data import (
    calm,
    cycle,
    habits,
    medications,
    mood,
    movement,
    nutrition,
    sleep,
    vitals,
)
from dev.sample_data.bookings import load_sample_bookings
from dev.sample_data.consultations import load_sample_consultations
from dev.sample_data.profile import create_profile_row
from dev.sample_data.year import SampleRow, SampleYear

# By module name; the sample profile enables exactly these modules.
GENERATORS: dict[str, Callable[[SampleYear, Random], Iterable[SampleRow]]] = {
    "mood": mood.generate_rows,
    "movement": movement.generate_rows,
    "sleep": sleep.generate_rows,
    "nutrition": nutrition.generate_rows,
    "habits": habits.generate_rows,
    "vitals": vitals.generate_rows,
    "calm": calm.generate_rows,
    "cycle": cycle.generate_rows,
    "medications": medications.generate_rows,
}


def generate_sample_rows(year: SampleYear, email: str) -> list[SampleRow]:
    rows = [create_profile_row(year, email, list(GENERATORS))]
    for module, generate_rows in GENERATORS.items():
        # A seed per module keeps its rows the same when another module changes.
        rows.extend(generate_rows(year, Random(module)))
    return rows


async def find_sample_ids(writer: RowWriter, entity: Entity) -> set[str]:
    """Return the ids of the rows that an earlier load wrote and no device has edited since."""
    columns = entity.table.c
    query = select(columns.id).where(
        columns.user_id == writer.user_id,
        columns.updated_by == SERVER_DEVICE_ID,
        ~columns.is_deleted,
    )
    return set(await writer.session.scalars(query))


async def load_sample_data(
    database: Database, master_cipher: Cipher, email: str, time_zone: tzinfo | None = None
) -> int:
    """Write the sample year to the account, creating it if needed, and return the row count."""
    rows = generate_sample_rows(SampleYear(get_current_time(), time_zone), email)
    async with database.begin_request() as session:
        account = await enter_or_create_account(session, email)
        writer = await RowWriter.acquire_lock(session, master_cipher, account.id)
        stamp = get_current_stamp()
        for entity in ENTITIES:
            writes = [RowWrite(row.id, stamp, row.data) for row in rows if row.entity is entity]
            stale_ids = await find_sample_ids(writer, entity) - {write.id for write in writes}
            writes += [RowWrite(row_id, stamp, None) for row_id in stale_ids]
            await writer.write_rows(entity, writes, SERVER_DEVICE_ID)
    await load_sample_bookings(database, master_cipher, account.id)
    await load_sample_consultations(database, master_cipher, account.id, rows)
    return len(rows)
