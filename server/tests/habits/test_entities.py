import pytest

from tests.sync.helpers import create_example_change, push_changes


def create_schedule(effective_from, weekdays):
    return {"effective_from": effective_from, "weekdays": weekdays}


@pytest.mark.parametrize("weekdays", [[], [0], [8], [1, 1], [3, 1]])
async def test_invalid_weekdays_are_rejected(member, weekdays):
    schedules = [create_schedule("2026-03-01", weekdays)]
    change = create_example_change("habit", weekdays=weekdays, schedules=schedules)

    assert await push_changes(member, change) == ["invalid_data"]


async def test_schedules_out_of_order_are_rejected(member):
    schedules = [create_schedule("2026-03-02", [2]), create_schedule("2026-03-01", [1])]
    change = create_example_change("habit", weekdays=[1], schedules=schedules)

    assert await push_changes(member, change) == ["invalid_data"]


async def test_weekdays_that_differ_from_the_last_schedule_are_rejected(member):
    change = create_example_change("habit", weekdays=[7])

    assert await push_changes(member, change) == ["invalid_data"]


async def test_an_archived_habit_ends_with_an_empty_schedule(member):
    schedules = [create_schedule("2026-03-01", [1]), create_schedule("2026-03-02", [])]
    change = create_example_change("habit", weekdays=[1], archived=True, schedules=schedules)

    assert await push_changes(member, change) == ["applied"]
