from uuid import uuid4

from tests.export.helpers import download_export, list_dates
from tests.sync.helpers import create_deletion, create_example_change, push_changes


def create_count(date, steps):
    device_id = str(uuid4())
    change = create_example_change("step_day", date=date, device_id=device_id, steps=steps)
    return change | {"id": f"{date}:{device_id}"}


async def export_counts(member, file_name="step_day.json"):
    return [(day["date"], day["steps"]) for day in (await download_export(member))[file_name]]


async def test_a_date_has_the_highest_count_of_its_devices(member):
    counts = [("2026-03-01", 120), ("2026-03-01", 9000), ("2026-03-02", 4000)]
    await push_changes(member, *(create_count(*count) for count in counts))

    assert await export_counts(member) == [("2026-03-01", 9000), ("2026-03-02", 4000)]


async def test_a_deleted_count_is_not_exported(member):
    await push_changes(member, create_deletion(create_count("2026-03-01", 9000)))

    assert await export_counts(member) == []


async def test_the_count_of_each_device_has_a_file_of_its_own(member):
    await push_changes(member, create_count("2026-03-01", 120), create_count("2026-03-01", 9000))

    counts = await export_counts(member, "step_day_by_device.json")

    assert sorted(counts) == [("2026-03-01", 120), ("2026-03-01", 9000)]


async def test_more_dates_than_a_batch_are_each_exported_once(member):
    dates = list_dates(501)
    await push_changes(member, *(create_count(date, steps) for date in dates for steps in (1, 2)))

    assert await export_counts(member) == [(date, 2) for date in dates]
