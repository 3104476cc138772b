"""Scheduled work. Every process schedules every job, and an advisory lock admits one at a time."""

from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import class_mapper

from dayleaf.accounts.models import EmailChange
from dayleaf.auth.models import DeviceApproval, SignInToken
from dayleaf.bookings.service import cancel_expired_holds
from dayleaf.clock import get_current_time
from dayleaf.consultations.notices import send_message_notices
from dayleaf.database import Database
from dayleaf.erasure.accounts import remove_deleted_accounts
from dayleaf.logs import get_logger
from dayleaf.rate_limits.models import RateLimitWindow
from dayleaf.reminders.service import send_visit_reminders

# Must be idempotent: processes whose schedules are offset each run it in turn. A job that
# works in batches returns True while more may remain.
Job = Callable[[AsyncSession], Awaitable[bool | None]]

logger = get_logger(__name__)


async def delete_expired_rows(session: AsyncSession) -> None:
    for model in (RateLimitWindow, SignInToken, EmailChange, DeviceApproval):
        primary_key = class_mapper(model).primary_key
        # Waiting for a row that a request has locked could deadlock with that request.
        expired_keys = (
            select(*primary_key)
            .where(model.expires_at <= get_current_time())
            .with_for_update(skip_locked=True)
        )
        await session.execute(delete(model).where(tuple_(*primary_key).in_(expired_keys)))


JOB_INTERVALS: dict[Job, timedelta] = {
    delete_expired_rows: timedelta(minutes=10),
    remove_deleted_accounts: timedelta(hours=1),
    cancel_expired_holds: timedelta(seconds=30),
    send_visit_reminders: timedelta(minutes=1),
    send_message_notices: timedelta(seconds=10),
}


async def run_job(database: Database, job: Job) -> bool:
    """Run job in one maintenance transaction a batch. Return False if another process has it."""
    lock_id = func.hashtext(f"dayleaf.jobs.{job.__name__}")
    while True:
        async with database.begin_maintenance() as session:
            if not await session.scalar(select(func.pg_try_advisory_xact_lock(lock_id))):
                return False
            has_more = await job(session)
        if not has_more:
            break
    logger.info("job_finished", job=job.__name__)
    return True


@contextmanager
def schedule_jobs(database: Database) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[database, job],
            seconds=interval.total_seconds(),
            # Also at start, or a process that restarts often would never reach the interval.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
