import asyncio

import pytest

from dayleaf.sync.reader import load_page
from tests.sync.helpers import (
    EARLIER,
    LATER,
    STAMP,
    create_example_changes,
    create_mood_change,
    get_key,
    post_sync,
    pull_data,
    pull_pages,
    push_changes,
)

# 200 kB of UTF-8, so 11 rows fill a page.
LARGE_JOURNAL = "🌿" * 50_000


async def test_a_pull_returns_the_row_with_its_stamp_and_device(member, second_device):
    change = create_mood_change()
    await push_changes(member, change)

    reply = await post_sync(second_device)

    assert reply["changes"] == [change | {"device_id": str(member.device_id)}]
    assert (reply["cursor"], reply["has_more"]) == (1, False)


async def test_timestamps_are_returned_in_utc_with_milliseconds(member):
    await push_changes(member, create_mood_change(updated_at="2026-03-01T11:05:00.0009+01:00"))

    assert (await post_sync(member))["changes"][0]["updated_at"] == STAMP


async def test_every_reply_carries_the_server_time(create_caller, time_machine):
    time_machine.move_to(STAMP, tick=False)

    assert (await post_sync(await create_caller()))["server_time"] == STAMP


async def test_a_push_returns_other_devices_rows_but_not_its_own(member, second_device):
    other_change = create_mood_change()
    await push_changes(second_device, other_change)

    reply = await post_sync(member, [create_mood_change()])

    assert [change["id"] for change in reply["changes"]] == [other_change["id"]]
    assert (reply["cursor"], reply["has_more"]) == (2, False)


async def test_a_row_with_an_old_stamp_is_after_the_cursor(member, second_device):
    cursor = (await post_sync(member, [create_mood_change()]))["cursor"]
    late_change = create_mood_change(updated_at=EARLIER)
    await push_changes(second_device, late_change)

    assert list(await pull_data(member, cursor)) == [get_key(late_change)]


async def test_concurrent_pushes_lose_no_row(member, create_caller):
    devices = [await create_caller(member.email) for _ in range(4)]
    pushes = asyncio.gather(*(push_changes(device, create_mood_change()) for device in devices * 5))
    cursor, row_ids = 0, []

    while True:
        is_last_pull = pushes.done()
        reply = await post_sync(member, cursor=cursor)
        cursor = reply["cursor"]
        row_ids += [change["id"] for change in reply["changes"]]
        if is_last_pull:
            break

    assert (len(row_ids), len(set(row_ids)), cursor) == (20, 20, 20)


async def test_a_page_holds_at_most_2000_rows(member):
    await push_changes(member, *(create_mood_change() for _ in range(2000)))
    await push_changes(member, create_mood_change())

    assert [len(page["changes"]) for page in await pull_pages(member)] == [2000, 1]


async def test_pages_return_interleaved_entities_once(member):
    batches = [
        [create_mood_change() for _ in range(1990)],
        create_example_changes(),
        [create_mood_change() for _ in range(10)],
    ]
    for batch in batches:
        await push_changes(member, *batch)

    keys = [get_key(change) for page in await pull_pages(member) for change in page["changes"]]

    assert sorted(keys) == sorted(get_key(change) for batch in batches for change in batch)


async def test_an_edit_between_the_statements_of_a_pull_skips_no_row(
    member, second_device, monkeypatch
):
    changes = [create_mood_change() for _ in range(2001)]
    await push_changes(member, *changes[:2000])
    await push_changes(member, changes[2000])

    async def load_page_after_edit(*arguments):
        monkeypatch.undo()
        await push_changes(member, create_mood_change(changes[0]["id"], LATER))
        return await load_page(*arguments)

    monkeypatch.setattr("dayleaf.sync.pull.load_page", load_page_after_edit)

    assert get_key(changes[2000]) in await pull_data(second_device)


async def test_a_page_ends_at_2_mib(member):
    await push_changes(member, *(create_mood_change(journal=LARGE_JOURNAL) for _ in range(15)))

    assert [len(page["changes"]) for page in await pull_pages(member)] == [11, 4]


async def test_a_page_is_compressed(member):
    await push_changes(member, *(create_mood_change() for _ in range(10)))

    response = await member.client.post("/sync", json={"cursor": 0, "changes": []})

    assert response.headers["Content-Encoding"] == "gzip"


async def test_a_superseded_change_returns_the_winner_behind_the_cursor(member):
    winner = create_mood_change(score=5)
    cursor = (await post_sync(member, [winner]))["cursor"]

    reply = await post_sync(member, [create_mood_change(winner["id"], EARLIER, score=1)], cursor)

    assert [change["data"] for change in reply["changes"]] == [winner["data"]]
    assert (reply["cursor"], reply["has_more"]) == (cursor, False)


async def test_winners_beyond_the_byte_limit_follow_in_the_next_page(member):
    winners = [create_mood_change(journal=LARGE_JOURNAL) for _ in range(15)]
    cursor = (await post_sync(member, winners))["cursor"]
    superseded_changes = [create_mood_change(winner["id"], EARLIER) for winner in winners]

    reply = await post_sync(member, superseded_changes, cursor)

    assert (len(reply["changes"]), reply["has_more"]) == (11, True)
    assert list(await pull_data(member, reply["cursor"])) == list(map(get_key, winners[11:]))


async def test_a_cursor_ahead_of_the_counter_pulls_everything(member):
    change = create_mood_change()
    await push_changes(member, change)

    assert list(await pull_data(member, cursor=50)) == [get_key(change)]


@pytest.mark.parametrize("changes", [[], [create_mood_change()]], ids=["idle", "push"])
async def test_every_reply_carries_the_database_epoch(member, settings, changes):
    settings.database_epoch = 2

    assert (await post_sync(member, changes))["database_epoch"] == 2


@pytest.mark.parametrize(
    ("changes", "unpulled_count", "expected_count"),
    [([], 0, 3), ([], 1, 4), ([create_mood_change()], 0, 6)],
    ids=["idle", "pull", "push"],
)
async def test_the_statement_count_of_a_sync(
    member, record_statements, changes, unpulled_count, expected_count
):
    cursor = (await post_sync(member, create_example_changes()))["cursor"]
    statements = record_statements()

    await post_sync(member, changes, cursor - unpulled_count)

    assert len(statements) == expected_count
