from datetime import UTC, datetime, timedelta, tzinfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_utc_offset_minutes(instant: datetime, time_zone: tzinfo) -> int:
    offset = instant.astimezone(time_zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
