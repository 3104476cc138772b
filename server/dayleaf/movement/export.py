from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on

from dayleaf.export.archive import RecordBatches
from dayleaf.export.reader import ExportReader
from dayleaf.movement.entities import STEP_DAY


def read_step_days(reader: ExportReader) -> RecordBatches:
    """Yield the highest of the devices' counts for each date."""
    columns = STEP_DAY.table.c
    device_id = func.split_part(columns.id, ":", 2).label("device_id")
    days = (
        select(columns.user_id, columns.date, columns.steps, columns.is_partial, device_id)
        .where(columns.user_id == reader.user_id, ~columns.is_deleted)
        .ext(distinct_on(columns.date))
        .order_by(columns.date, columns.steps.desc(), columns.is_partial)
        .subquery()
    )
    return reader.read_columns(select(days), days.c.date)
