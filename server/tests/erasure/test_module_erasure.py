import pytest
from sqlalchemy import select

from dayleaf.accounts.models import Role
from dayleaf.entities import ENTITIES, ENTITIES_BY_MODULE, ENTITIES_BY_NAME
from dayleaf.sync.reader import SYNC_PAGE_LIMIT
from tests.sync.helpers import (
    EARLIER,
    LATER,
    STAMP,
    create_deletion,
    create_example_change,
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


async def erase_module(caller, module="mood", **fields):
    return await caller.client.post("/account/erase", json={"module": module, **fields})


async def list_stored_rows(app, caller):
    """Return the entity and the sequence of every row and tombstone, by sequence."""
    async with app.state.database.begin_request(caller.user_id) as session:
        rows = [
            (entity.name, sequence)
            for entity in ENTITIES
            for sequence in await session.scalars(select(entity.table.c.sequence))
        ]
    return sorted(rows, key=lambda row: row[1])


def create_cycle_change(date="2026-02-03"):
    return create_example_change("cycle_day", date=date) | {"id": date}


@pytest.mark.parametrize("module", ENTITIES_BY_MODULE)
async def test_the_database_keeps_only_the_rows_of_other_modules(app, member, module):
    changes = create_example_changes()
    await push_changes(member, *changes)

    response = await erase_module(member, module)

    expected = {name for name, entity in ENTITIES_BY_NAME.items() if entity.module != module}
    assert {name for name, _ in await list_stored_rows(app, member)} == expected
    assert response.json() == {"erased_count": len(changes) - len(expected)}


async def test_an_earlier_tombstone_is_deleted_and_not_counted(app, member):
    await push_changes(member, create_deletion(create_cycle_change(), STAMP))

    response = await erase_module(member, "cycle")

    assert (await list_stored_rows(app, member), response.json()) == ([], {"erased_count": 0})


async def test_no_gap_in_the_sequences_shows_when_an_erased_row_was_written(app, member):
    for change in (create_mood_change(), create_cycle_change(), create_mood_change()):
        await push_changes(member, change)

    await erase_module(member, "cycle")

    assert await list_stored_rows(app, member) == [("mood_entry", 2), ("mood_entry", 3)]


async def test_a_cursor_from_before_the_erasure_misses_no_remaining_row(member, second_device):
    cursor = (await post_sync(second_device, [create_cycle_change()]))["cursor"]
    unpulled_change = create_mood_change()
    await push_changes(member, unpulled_change, create_cycle_change("2026-02-04"))

    await erase_module(member, "cycle")

    assert list(await pull_data(second_device, cursor)) == [get_key(unpulled_change)]


async def test_an_erasure_between_two_pages_of_a_pull_skips_no_row(member, second_device):
    await push_changes(member, create_cycle_change())
    await push_changes(member, *(create_mood_change() for _ in range(SYNC_PAGE_LIMIT.row_count)))
    await push_changes(member, create_mood_change())
    await push_changes(member, create_cycle_change("2026-02-04"))
    first_page = await post_sync(second_device)

    await erase_module(member, "cycle")

    later_data = await pull_data(second_device, first_page["cursor"])
    pulled_keys = {*map(get_key, first_page["changes"]), *later_data}
    assert pulled_keys >= set(await pull_data(member))


async def test_a_push_after_an_erasure_still_pulls_a_renumbered_row(member, second_device):
    unpulled_change = create_mood_change()
    await push_changes(member, unpulled_change, create_cycle_change())
    await erase_module(member, "cycle")

    reply = await post_sync(second_device, [create_mood_change()])

    assert [get_key(change) for change in reply["changes"]] == [get_key(unpulled_change)]


async def test_an_idle_sync_lists_the_erasure(member, second_device):
    cursor = (await post_sync(second_device, [create_cycle_change()]))["cursor"]

    await erase_module(member, "cycle")

    assert (await post_sync(second_device, cursor=cursor))["erasures"] == [
        {"module": "cycle", "entities": ["cycle_day", "pregnancy"], "erased_at": ERASURE_TIME}
    ]


async def test_an_older_queued_edit_stores_nothing(app, member, second_device):
    await erase_module(member, "cycle")

    outcomes = await push_changes(second_device, create_cycle_change())

    assert (outcomes, await list_stored_rows(app, member)) == (["erased"], [])


async def test_a_later_deletion_of_an_erased_date_stores_nothing(app, member, second_device):
    await erase_module(member, "cycle")

    outcomes = await push_changes(second_device, create_deletion(create_cycle_change(), LATER))

    assert (outcomes, await list_stored_rows(app, member)) == (["erased"], [])


async def test_a_date_that_was_logged_again_can_be_deleted(member):
    await erase_module(member, "cycle")
    change = create_cycle_change() | {"updated_at": LATER}
    await push_changes(member, change)

    outcomes = await push_changes(member, create_deletion(change, "2026-03-01T10:11:00.000Z"))

    assert (outcomes, await pull_data(member)) == (["applied"], {get_key(change): None})


async def test_the_cutoff_covers_a_row_stamped_ahead(member):
    await push_changes(member, create_mood_change(updated_at=LATER))

    await erase_module(member)

    reply = await post_sync(member)
    assert (reply["changes"], reply["erasures"][0]["erased_at"]) == ([], LATER)


async def test_a_repeated_erasure_deletes_only_the_rows_up_to_its_time(member):
    later_change = create_mood_change(updated_at=STAMP)
    await push_changes(member, create_mood_change(updated_at=EARLIER), later_change)

    await erase_module(member, erased_at=EARLIER)

    assert list(await pull_data(member)) == [get_key(later_change)]


async def test_a_repeated_erasure_does_not_move_the_cutoff_back(member):
    await erase_module(member)

    await erase_module(member, erased_at=EARLIER)

    assert (await post_sync(member))["erasures"][0]["erased_at"] == ERASURE_TIME


async def test_a_member_who_became_staff_can_repeat_an_erasure(create_caller):
    professional = await create_caller(role=Role.PROFESSIONAL)
    await push_changes(professional, create_mood_change())

    await erase_module(professional, erased_at=STAMP)

    assert await pull_data(professional) == {}


async def test_a_repeated_erasure_in_the_future_is_refused(member):
    response = await erase_module(member, erased_at="2026-03-01T10:12:00.001Z")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_a_row_written_after_the_erasure_is_stored(member):
    await erase_module(member)

    assert await push_changes(member, create_mood_change(updated_at=LATER)) == ["applied"]


@pytest.mark.parametrize(
    ("date", "expected"), [("2026-02-28", "erased"), ("2026-03-01", "applied")]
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

    assert await push_changes(member, create_mood_change(updated_at=LATER)) == ["erased"]


async def test_an_unknown_module_is_refused(member):
    response = await erase_module(member, "profile")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
