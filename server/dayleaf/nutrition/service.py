from collections.abc import AsyncIterator
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Date, Executable, cast, func, literal_column, select

from dayleaf.database import Database
from dayleaf.nutrition.entities import DEFAULT_WATER_GOAL_ML, WATER_ENTRY, WATER_GOAL


def _build_water_day_query(user_id: UUID) -> Executable:
    entries, goals = WATER_ENTRY.table.c, WATER_GOAL.table.c
    utc_offset = entries.utc_offset_minutes * literal_column("interval '1 minute'")
    local_date = cast(func.timezone("UTC", entries.at) + utc_offset, Date).label("date")
    days = (
        select(entries.user_id, local_date, func.sum(entries.ml).label("ml"))
        .where(entries.user_id == user_id, ~entries.is_deleted)
        .group_by(entries.user_id, local_date)
        .subquery()
    )
    goal_ml = (
        select(goals.goal_ml)
        .where(goals.user_id == user_id, goals.effective_from <= days.c.date)
        .order_by(goals.effective_from.desc())
        .limit(1)
        .scalar_subquery()
    )
    return select(days, func.coalesce(goal_ml, DEFAULT_WATER_GOAL_ML).label("goal_ml")).order_by(
        days.c.date
    )


async def read_water_days(database: Database, user_id: UUID) -> AsyncIterator[list[str]]:
    """Yield, as one export batch, the total and the goal of each local date that has a drink."""
    async with database.begin_request(user_id) as session:
        rows = (await session.execute(_build_water_day_query(user_id))).mappings().all()
    if rows:
        yield [to_json(dict(row)).decode() for row in rows]
