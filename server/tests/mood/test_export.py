from tests.export.helpers import download_export
from tests.sync.helpers import create_example_change, create_mood_change, push_changes


async def export_entry_tags(member):
    [entry] = (await download_export(member))["mood_entry.json"]
    return entry["tags"]


async def test_an_entry_shows_the_current_names_of_its_tags(member):
    renamed_tag = create_example_change("mood_tag", key="Work", name="Office")
    await push_changes(member, renamed_tag, create_mood_change(tags=["Work", "Coffee"]))

    assert await export_entry_tags(member) == ["Office", "Coffee"]


async def test_of_two_rows_for_one_key_the_greater_id_names_the_tag(member):
    first_tag = create_example_change("mood_tag", key="Work", name="Office")
    second_tag = create_example_change("mood_tag", key="Work", name="Studio")
    second_tag["id"] = "00000000-0000-4000-8000-000000000000"
    await push_changes(member, first_tag, second_tag, create_mood_change(tags=["Work"]))

    assert await export_entry_tags(member) == ["Office"]
