from uuid import UUID

import pytest

from tests.sync.helpers import (
    EARLIER,
    LATER,
    STAMP,
    create_deletion,
    create_example_change,
    create_mood_change,
    get_key,
    post_sync,
    pull_data,
    push_changes,
)


async def test_a_later_write_replaces_the_row(member, second_device):
    first = create_mood_change(score=2)
    second = create_mood_change(first["id"], LATER, score=5)
    await push_changes(member, first)

    assert await push_changes(second_device, second) == ["applied"]
    assert await pull_data(member) == {get_key(first): second["data"]}


async def test_an_offline_edit_loses_to_a_later_deletion(member, second_device):
    edit = create_mood_change(updated_at=EARLIER)
    await push_changes(second_device, create_deletion(edit, STAMP))

    assert await push_changes(member, edit) == ["superseded"]
    assert await pull_data(member) == {get_key(edit): None}


@pytest.mark.parametrize("push_order", [(1, 2), (2, 1)])
async def test_the_greater_device_id_wins_on_equal_stamps(create_caller, member, push_order):
    change = create_mood_change()

    for number in push_order:
        device = await create_caller(member.email, device_id=UUID(int=number))
        await push_changes(device, create_mood_change(change["id"], score=number))

    assert (await pull_data(member))[get_key(change)]["score"] == 2


async def test_a_replay_is_applied_without_a_new_sequence(member):
    change = create_mood_change(updated_at="2026-03-01T10:05:00.123456Z")
    await post_sync(member, [change])

    reply = await post_sync(member, [change])

    assert (reply["results"][0]["status"], reply["cursor"]) == ("applied", 1)


async def test_the_latest_duplicate_in_one_push_wins(member):
    latest = create_mood_change(updated_at=LATER, score=5)
    earliest = create_mood_change(latest["id"], EARLIER, score=1)

    assert await push_changes(member, latest, earliest) == ["applied", "superseded"]
    assert await pull_data(member) == {get_key(latest): latest["data"]}


async def test_the_last_duplicate_wins_on_equal_stamps(member):
    first = create_mood_change(score=1)
    last = create_mood_change(first["id"], score=5)

    assert await push_changes(member, first, last) == ["superseded", "applied"]
    assert await pull_data(member) == {get_key(last): last["data"]}


async def test_a_stamp_over_five_minutes_ahead_is_refused(create_caller, time_machine):
    time_machine.move_to(EARLIER, tick=False)
    member = await create_caller()

    outcomes = await push_changes(
        member,
        create_mood_change(updated_at="2026-03-01T10:05:00.000Z"),
        create_mood_change(updated_at="2026-03-01T10:05:00.001Z"),
    )

    assert outcomes == ["applied", "clock_ahead"]


async def test_two_members_can_use_the_same_id(member, create_caller):
    change = create_mood_change(score=1)
    await push_changes(member, change)

    await push_changes(await create_caller(), create_mood_change(change["id"], LATER, score=5))

    assert await pull_data(member) == {get_key(change): change["data"]}


@pytest.mark.parametrize("field_name", ["role", "employer_id", "email", "user_id"])
async def test_account_fields_cannot_be_written(member, field_name):
    change = create_example_change("profile", **{field_name: "lab_operator"})

    assert await push_changes(member, change) == ["invalid_data"]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"entity": "booking"}, "unknown_entity"),
        ({"entity": ["mood_entry"]}, "unknown_entity"),
        ({"id": "not-a-uuid"}, "invalid_data"),
        ({"id": "\x00"}, "invalid_data"),
        ({"entity": "profile", "id": "second-profile", "data": None}, "invalid_data"),
        ({"updated_at": "2026-03-01T10:00:00"}, "invalid_data"),
        ({"updated_at": "0001-01-01T00:00:00+23:59"}, "invalid_data"),
        ({"updated_at": "9999-12-31T23:59:59-23:59"}, "invalid_data"),
        ({"data": []}, "invalid_data"),
        ({"data": {"\ud83c": 1}}, "invalid_data"),
    ],
)
async def test_an_invalid_envelope_blocks_no_other_change(member, overrides, expected_code):
    outcomes = await push_changes(member, create_mood_change() | overrides, create_mood_change())

    assert outcomes == [expected_code, "applied"]


async def test_a_change_that_is_not_an_object_blocks_no_other_change(member):
    assert await push_changes(member, None, create_mood_change()) == ["unknown_entity", "applied"]


async def test_a_rejection_names_the_field(member):
    reply = await post_sync(member, [create_mood_change(score=6)])

    assert reply["results"] == [
        {
            "status": "rejected",
            "code": "invalid_data",
            "message": "data.score: Input should be less than or equal to 5",
        }
    ]


async def test_a_journal_keeps_nul_characters(member):
    change = create_mood_change(journal="before\x00after")

    await push_changes(member, change)

    assert (await pull_data(member))[get_key(change)]["journal"] == "before\x00after"


async def test_a_push_of_over_2000_changes_is_refused(member):
    response = await member.client.post("/sync", json={"cursor": 0, "changes": [{}] * 2001})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
