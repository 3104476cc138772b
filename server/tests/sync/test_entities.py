"""Behaviour that every declared entity must have."""

import pytest
from sqlalchemy import select

from dayleaf.entities import ENTITIES
from dayleaf.sync.keys import NaturalKey
from tests.example_rows import EXAMPLE_ROWS
from tests.sync.helpers import (
    LATER,
    create_deletion,
    create_example_change,
    create_example_changes,
    get_key,
    post_sync,
    pull_data,
    push_changes,
)

EXTREME_VALUES = [
    *("\x00", "\ud83c", "", "x" * 70_000, None, True, [], {}, [["\x00"]]),
    *(2**15, 2**31, -(2**31) - 1, 10**400, 1e308, 5e-324, float("inf"), float("nan")),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
]


def parametrize_entities(entities):
    return pytest.mark.parametrize("entity", entities, ids=lambda entity: entity.name)


for_each_entity = parametrize_entities(ENTITIES)
for_each_child = parametrize_entities([entity for entity in ENTITIES if entity.parent])
for_each_natural_key = parametrize_entities(
    [entity for entity in ENTITIES if isinstance(entity.key, NaturalKey)]
)


@for_each_entity
def test_the_example_row_has_every_field(entity):
    assert set(EXAMPLE_ROWS[entity.name][1]) == set(entity.data_model.model_fields)


def test_a_parent_is_registered_before_its_children():
    out_of_order_names = [
        entity.name
        for index, entity in enumerate(ENTITIES)
        if entity.parent and entity.parent.entity not in ENTITIES[:index]
    ]

    assert out_of_order_names == []


async def test_rows_are_pulled_as_pushed_in_any_order(member, second_device):
    changes = create_example_changes()

    outcomes = await push_changes(member, *reversed(changes))

    assert outcomes == ["applied"] * len(changes)
    assert await pull_data(second_device) == {get_key(change): change["data"] for change in changes}


@for_each_entity
async def test_a_deletion_erases_every_field(database, member, entity):
    await push_changes(member, *create_example_changes())

    await push_changes(member, create_deletion(create_example_change(entity.name)))

    async with database.begin_maintenance() as session:
        row = (await session.execute(select(entity.table))).one()._asdict()
    kept_names = {name for name, value in row.items() if value is not None}
    assert kept_names == {"user_id", "id", "sequence", "updated_at", "updated_by", "is_deleted"}


@for_each_entity
async def test_an_extreme_value_is_stored_or_rejected(member, create_caller, entity):
    """Fails for a field whose model accepts a value that its column cannot hold."""
    changes = [
        create_example_change(entity.name, **{name: value})
        | {"updated_at": f"2026-04-01T10:{name_index:02}:{value_index:02}.000Z"}
        for name_index, name in enumerate(entity.data_model.model_fields)
        for value_index, value in enumerate(EXTREME_VALUES)
    ]
    outcomes = await push_changes(await create_caller(), *changes)
    await push_changes(member, *create_example_changes())

    # One push stores only the last change to an id, so each valid change is pushed alone.
    valid_outcomes = {
        (await push_changes(member, change))[0]
        for change, outcome in zip(changes, outcomes, strict=True)
        if outcome != "invalid_data"
    }

    assert valid_outcomes <= {"applied"}


@for_each_natural_key
async def test_an_id_that_differs_from_the_natural_key_is_rejected(member, entity):
    change = create_example_change(entity.name) | {"id": "other"}

    assert await push_changes(member, change) == ["invalid_data"]


@for_each_child
async def test_a_child_of_another_members_parent_is_rejected(member, create_caller, entity):
    await push_changes(await create_caller(), *create_example_changes())

    assert await push_changes(member, create_example_change(entity.name)) == ["parent_missing"]


@for_each_child
async def test_deleting_a_parent_deletes_its_children(member, entity):
    cursor = (await post_sync(member, create_example_changes()))["cursor"]
    deletion = create_deletion(create_example_change(entity.parent.entity.name))

    reply = await post_sync(member, [deletion], cursor)

    pulled_data = {get_key(change): change["data"] for change in reply["changes"]}
    assert pulled_data[get_key(create_example_change(entity.name))] is None


@for_each_child
async def test_a_child_of_a_deleted_parent_is_superseded_by_a_tombstone(member, entity):
    await push_changes(member, create_deletion(create_example_change(entity.parent.entity.name)))
    child = create_example_change(entity.name, "2026-03-02T00:00:00.000Z")

    assert await push_changes(member, child) == ["superseded"]
    assert (await pull_data(member))[get_key(child)] is None


@for_each_child
async def test_a_restored_parent_accepts_its_restored_child(member, entity):
    await push_changes(member, *create_example_changes())
    parent = create_example_change(entity.parent.entity.name, LATER)
    await push_changes(member, create_deletion(parent, "2026-03-01T10:06:00.000Z"))

    outcomes = await push_changes(member, create_example_change(entity.name, LATER), parent)

    assert outcomes == ["applied", "applied"]
