"""Two processes that run every job. Each has its own connections, and so its own advisory locks."""

import asyncio

import pytest

from dayleaf.app import create_app
from dayleaf.jobs import JOB_INTERVALS, run_job

pytestmark = pytest.mark.usefixtures("lab")


@pytest.fixture
async def run_jobs_in_two_apps(app, settings, outbox, push_gateway):
    """Run every job in both apps at once, and then again, as offset schedules do."""
    states = [app.state, create_app(settings, outbox, push_gateway=push_gateway).state]

    async def run_all_jobs():
        for _ in range(2):
            await asyncio.gather(
                *(run_job(state.database, job) for job in JOB_INTERVALS for state in states)
            )
        await asyncio.gather(*(state.push_dispatcher.wait_until_idle() for state in states))

    yield run_all_jobs
    await states[1].database.close()


async def test_a_reminder_and_an_expired_hold_are_each_pushed_once(
    member, create_booking, advance_clock, push_gateway, run_jobs_in_two_apps
):
    await create_booking(member)
    await create_booking(member, "pending_payment")
    advance_clock(hours=34)

    await run_jobs_in_two_apps()

    kinds = sorted(payload.kind for _, payload in push_gateway.pushes)
    assert kinds == ["booking_changed", "visit_reminder"]


async def test_a_removed_account_is_owed_its_refund_once(
    member, operator, create_booking, advance_clock, run_jobs_in_two_apps
):
    await create_booking(member)
    await member.client.post("/account/delete")
    advance_clock(days=14)

    await run_jobs_in_two_apps()

    refunds = (await operator.client.get("/lab-console/refunds")).json()
    assert [(refund["amount_minor"], refund["booking_id"]) for refund in refunds] == [(6400, None)]
