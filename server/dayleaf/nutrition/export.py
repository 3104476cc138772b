from sqlalchemy import Date, cast, func, literal_column, select

from dayleaf.export.archive import RecordBatches
from dayleaf.export.reader import ExportReader
from dayleaf.nutrition.entities import DEFAULT_WATER_GOAL_ML, WATER_ENTRY, WATER_GOAL


def read_water_days(reader: ExportReader) -> RecordBatches:
    """Yield the total and the goal of each local date that has a drink."""
    entries, goals = WATER_ENTRY.table.c, WATER_GOAL.table.c
    utc_offset = entries.utc_offset_minutes * literal_column("interval '1 minute'")
    local_date = cast(func.timezone("UTC", entries.at) + utc_offset, Date).label("date")
    days = (
        select(entries.user_id, local_date, func.sum(entries.ml).label("ml"))
        .where(entries.user_id == reader.user_id, ~entries.is_deleted)
        .group_by(entries.user_id, local_date)
        .subquery()
    )
    goal_ml = (
        select(goals.goal_ml)
        .where(goals.user_id == reader.user_id, goals.effective_from <= days.c.date)
        .order_by(goals.effective_from.desc())
        .limit(1)
        .scalar_subquery()
    )
    query = select(days, func.coalesce(goal_ml, DEFAULT_WATER_GOAL_ML).label("goal_ml"))
    return reader.read_columns(query, days.c.date)
