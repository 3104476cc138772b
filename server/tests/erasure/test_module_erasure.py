import pytest

from dayleaf.entities import ENTITIES_BY_NAME
from dayleaf.erasure.schemas import ERASABLE_MODULES
from tests.sync.helpers import (
    EARLIER,
    LATER,
    STAMP,
    create_example_changes,
    create_mood_change,
    get_key,
    post_sync,
    pull_data,
    push_changes,
)

ERASURE_TIME = "2026-03-01T10:07:00.000Z"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(ERASURE_TIME, tick=False)


async def erase_module(caller, module="mood"):
    return await caller.client.post("/account/erase", json={"module": module})


@pytest.mark.parametrize("module", ERASABLE_MODULES)
async def test_another_device_pulls_the_deletion_of_only_that_module(member, second_device, module):
    changes = create_example_changes()
    cursor = (await post_sync(second_device, changes))["cursor"]

    response = await erase_module(member, module)

    expected = {
        get_key(change): None
        for change in changes
        if ENTITIES_BY_NAME[change["entity"]].module == module
    }
    assert await pull_data(second_device, cursor) == expected
    assert response.json() == {"erased_count": len(expected)}


async def test_an_older_queued_edit_does_not_restore_a_row(member, second_device):
    original = create_mood_change(updated_at=EARLIER)
    await push_changes(member, original)
    await erase_module(member)

    outcomes = await push_changes(second_device, create_mood_change(original["id"], STAMP))

    assert (outcomes, await pull_data(member)) == (["superseded"], {get_key(original): None})


async def test_an_older_queued_new_row_is_answered_with_its_deletion(member, second_device):
    await erase_module(member)
    queued = create_mood_change(updated_at=STAMP)

    reply = await post_sync(second_device, [queued])

    assert reply["results"][0]["status"] == "superseded"
    assert [(change["id"], change["data"]) for change in reply["changes"]] == [(queued["id"], None)]


async def test_the_deletion_of_a_row_stamped_ahead_has_a_later_stamp(member):
    await push_changes(member, create_mood_change(updated_at=LATER))

    await erase_module(member)

    [change] = (await post_sync(member))["changes"]
    assert (change["updated_at"], change["data"]) == ("2026-03-01T10:10:00.001Z", None)


async def test_a_row_written_after_the_erasure_is_stored(member):
    await erase_module(member)

    assert await push_changes(member, create_mood_change(updated_at=LATER)) == ["applied"]


@pytest.mark.parametrize(
    ("date", "expected"), [("2026-02-28", "superseded"), ("2026-03-01", "applied")]
)
async def test_a_step_backfill_restores_no_day_before_the_erasure(member, date, expected):
    [example] = [change for change in create_example_changes() if change["entity"] == "step_day"]
    data = {**example["data"], "date": date}
    backfill = {**example, "id": f"{date}:{data['device_id']}", "updated_at": LATER, "data": data}
    await erase_module(member, "movement")

    assert await push_changes(member, backfill) == [expected]


async def test_a_second_erasure_moves_the_cutoff(member, time_machine):
    await erase_module(member)
    time_machine.move_to(LATER, tick=False)

    await erase_module(member)

    assert await push_changes(member, create_mood_change(updated_at=LATER)) == ["superseded"]


async def test_an_unknown_module_is_refused(member):
    response = await erase_module(member, "profile")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
