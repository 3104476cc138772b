from datetime import UTC, datetime
from random import Random
from statistics import mean
from zoneinfo import ZoneInfo

from dev.sample_data import mood
from dev.sample_data.loader import GENERATORS, generate_sample_rows, load_sample_data
from dev.sample_data.year import SampleYear
from tests.sync.helpers import STAMP, create_mood_change, pull_data, push_changes

NOW = datetime(2026, 11, 20, 22, 0, tzinfo=UTC)
YEAR = SampleYear(NOW, ZoneInfo("Europe/Berlin"))


def generate_entries(year=YEAR):
    return [row.data for row in mood.generate_rows(year, Random("mood"))]


def test_the_rows_are_the_same_on_every_run():
    assert generate_sample_rows(YEAR, "a@example.com") == generate_sample_rows(
        YEAR, "a@example.com"
    )


def test_check_ins_cover_most_days_up_to_today():
    dates = {entry.at.date().isoformat() for entry in generate_entries()}

    assert (len(dates) > 310, max(dates)) == (True, "2026-11-20")


def test_no_check_in_is_in_the_future():
    early_morning = NOW.replace(hour=3)

    entries = generate_entries(SampleYear(early_morning, UTC))

    assert max(entry.at for entry in entries) <= early_morning


def test_check_ins_follow_daylight_saving_time():
    assert {entry.utc_offset_minutes for entry in generate_entries()} == {60, 120}


def test_outdoors_raises_the_score():
    entries = generate_entries()
    outdoor_dates = {entry.at.date() for entry in entries if "Outdoors" in entry.tags}

    outdoor_mean = mean(entry.score for entry in entries if entry.at.date() in outdoor_dates)
    indoor_mean = mean(entry.score for entry in entries if entry.at.date() not in outdoor_dates)

    assert 0.6 < outdoor_mean - indoor_mean < 1.0


async def test_sync_accepts_every_sample_row(member):
    changes = [
        {"entity": entity.name, "id": row_id, "updated_at": STAMP}
        | {"data": data.model_dump(mode="json")}
        for entity, row_id, data in generate_sample_rows(YEAR, member.email)
    ]
    outcomes = set()

    for start_index in range(0, len(changes), 2000):
        outcomes.update(await push_changes(member, *changes[start_index : start_index + 2000]))

    assert outcomes == {"applied"}


async def test_the_profile_is_finished_and_enables_every_module(app, database, member):
    await load_sample_data(database, app.state.master_cipher, member.email)

    profile = (await pull_data(member))["profile", "profile"]

    assert profile["modules"] == list(GENERATORS)
    assert profile["disclaimer_accepted_at"] is not None


async def test_a_later_load_replaces_only_the_sample_rows(app, database, member, advance_clock):
    await load_sample_data(database, app.state.master_cipher, member.email)
    await push_changes(member, create_mood_change())
    advance_clock(days=3)

    row_count = await load_sample_data(database, app.state.master_cipher, member.email)

    assert sum(data is not None for data in (await pull_data(member)).values()) == row_count + 1
