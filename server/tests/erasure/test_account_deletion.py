import pytest
from sqlalchemy import select

from dayleaf.accounts.models import Account
from dayleaf.erasure.accounts import remove_deleted_accounts
from dayleaf.jobs import JOB_INTERVALS, run_job
from tests.sync.helpers import create_mood_change, get_key, pull_data, push_changes

REQUEST_TIME = "2026-03-10T12:00:00Z"
REMOVAL_TIME = "2026-03-24T12:00:00Z"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(REQUEST_TIME, tick=False)


async def test_a_request_signs_every_device_out(member, second_device):
    response = await member.client.post("/account/delete")

    assert response.json() == {"removal_at": REMOVAL_TIME}
    for device in (member, second_device):
        assert (await device.client.get("/account")).json()["code"] == "session_revoked"


async def test_a_later_sign_in_shows_the_request_and_the_removal_date(member, create_caller):
    await member.client.post("/account/delete")
    device = await create_caller(member.email)

    account = (await device.client.get("/account")).json()

    assert (account["deletion_requested_at"], account["removal_at"]) == (REQUEST_TIME, REMOVAL_TIME)


async def test_a_repeated_request_keeps_the_removal_date(member, create_caller, time_machine):
    await member.client.post("/account/delete")
    time_machine.move_to("2026-03-15T12:00:00Z")
    device = await create_caller(member.email)

    response = await device.client.post("/account/delete")

    assert response.json() == {"removal_at": REMOVAL_TIME}


@pytest.mark.parametrize(
    ("job_time", "is_kept"), [("2026-03-24T11:59:59Z", True), (REMOVAL_TIME, False)]
)
async def test_the_account_is_removed_after_14_days(
    database, member, time_machine, job_time, is_kept
):
    await member.client.post("/account/delete")
    time_machine.move_to(job_time, tick=False)

    await run_job(database, remove_deleted_accounts)

    async with database.begin_maintenance() as session:
        assert (await session.scalar(select(Account.id)) is not None) == is_kept


async def test_restoring_the_account_keeps_its_records(
    database, member, create_caller, time_machine
):
    change = create_mood_change()
    await push_changes(member, change)
    await member.client.post("/account/delete")
    device = await create_caller(member.email)

    account = (await device.client.post("/account/restore")).json()
    time_machine.move_to(REMOVAL_TIME)
    await run_job(database, remove_deleted_accounts)

    assert (account["deletion_requested_at"], account["removal_at"]) == (None, None)
    assert await pull_data(device) == {get_key(change): change["data"]}


def test_the_removal_job_is_scheduled():
    assert remove_deleted_accounts in JOB_INTERVALS
