from uuid import uuid4

from tests.export.helpers import download_export, list_dates
from tests.sync.helpers import create_deletion, create_example_change, push_changes


def create_drink(ml, at="2026-03-01T09:00:00.000Z", utc_offset_minutes=0):
    change = create_example_change(
        "water_entry", ml=ml, at=at, utc_offset_minutes=utc_offset_minutes
    )
    return change | {"id": str(uuid4())}


def create_goal(effective_from, goal_ml):
    change = create_example_change("water_goal", effective_from=effective_from, goal_ml=goal_ml)
    return change | {"id": effective_from}


async def export_water_days(member):
    return (await download_export(member))["water_day.json"]


async def test_the_drinks_of_two_devices_add_up(member, second_device):
    await push_changes(member, create_drink(500))
    await push_changes(second_device, create_drink(250))

    assert await export_water_days(member) == [
        {"user_id": str(member.user_id), "date": "2026-03-01", "ml": 750, "goal_ml": 2000}
    ]


async def test_a_drink_counts_on_its_local_date(member):
    await push_changes(member, create_drink(250, "2026-03-11T06:30:00.000Z", -420))

    assert [day["date"] for day in await export_water_days(member)] == ["2026-03-10"]


async def test_a_deleted_drink_is_not_counted(member):
    await push_changes(member, create_drink(250), create_deletion(create_drink(500)))

    assert [day["ml"] for day in await export_water_days(member)] == [250]


async def test_each_date_keeps_the_goal_that_applied_then(member):
    drinks = [create_drink(250, f"2026-03-0{day}T09:00:00.000Z") for day in (1, 2, 3, 4)]
    goals = [create_goal("2026-03-02", 1500), create_goal("2026-03-04", 3000)]
    await push_changes(member, *drinks, *goals)

    assert [day["goal_ml"] for day in await export_water_days(member)] == [2000, 1500, 1500, 3000]


async def test_more_dates_than_a_batch_are_each_exported_once(member):
    dates = list_dates(501)
    await push_changes(member, *(create_drink(250, f"{date}T09:00:00Z") for date in dates * 2))

    days = await export_water_days(member)

    assert [(day["date"], day["ml"]) for day in days] == [(date, 500) for date in dates]
