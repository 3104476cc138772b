from collections.abc import AsyncIterator
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on

from dayleaf.database import Database
from dayleaf.movement.entities import STEP_DAY


async def read_step_days(database: Database, user_id: UUID) -> AsyncIterator[list[str]]:
    """Yield, as one export batch, the highest of the devices' counts for each date."""
    columns = STEP_DAY.table.c
    device_id = func.split_part(columns.id, ":", 2).label("device_id")
    query = (
        select(columns.user_id, columns.date, columns.steps, columns.is_partial, device_id)
        .where(columns.user_id == user_id, ~columns.is_deleted)
        .ext(distinct_on(columns.date))
        .order_by(columns.date, columns.steps.desc(), columns.is_partial)
    )
    async with database.begin_request(user_id) as session:
        rows = (await session.execute(query)).mappings().all()
    if rows:
        yield [to_json(dict(row)).decode() for row in rows]
