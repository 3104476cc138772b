import asyncio
from datetime import timedelta

from sqlalchemy import select

from dayleaf.auth.models import SignInToken
from dayleaf.jobs import JOB_INTERVALS, delete_expired_rows, run_job, schedule_jobs


async def test_expired_tokens_are_removed_and_live_ones_kept(database, request_mail, advance_clock):
    await request_mail("expired@example.com")
    advance_clock(minutes=15)
    await request_mail("live@example.com")

    await run_job(database, delete_expired_rows)

    async with database.begin_maintenance() as session:
        assert list(await session.scalars(select(SignInToken.email))) == ["live@example.com"]


async def test_a_running_job_is_skipped_by_another_process(database):
    concurrent_results = []

    async def start_concurrent_run(_session):
        concurrent_results.append(await run_job(database, start_concurrent_run))

    assert await run_job(database, start_concurrent_run) is True
    assert concurrent_results == [False]


async def test_a_job_runs_again_while_it_reports_more_work(database):
    remaining_batches = ["first", "second", "third"]

    async def process_batch(_session):
        remaining_batches.pop()
        return bool(remaining_batches)

    await run_job(database, process_batch)

    assert remaining_batches == []


async def test_a_scheduled_job_runs_at_start(database, monkeypatch):
    has_run = asyncio.Event()

    async def record_run(_session):
        has_run.set()

    monkeypatch.setitem(JOB_INTERVALS, record_run, timedelta(hours=1))

    with schedule_jobs(database):
        assert await asyncio.wait_for(has_run.wait(), timeout=10)
