import pytest

from dayleaf.profile.service import create_default_profile
from tests.access_records.helpers import list_accesses
from tests.fixtures.consultations import (
    LISTING,
    get_messages,
    get_thread,
    post_close,
    post_message,
    post_read,
    start_thread,
)


async def list_inbox_ids(professional, **query):
    page = (await professional.client.get("/inbox", params=query)).json()
    return [consultation["id"] for consultation in page["consultations"]]


@pytest.fixture
async def threads(create_caller, professional):
    """Three (member, consultation_id) pairs."""
    members = [await create_caller() for _ in range(3)]
    return [(member, await start_thread(member, professional)) for member in members]


async def test_the_oldest_unanswered_message_comes_first(professional, threads):
    for index in (2, 0, 1, 2):
        await post_message(*threads[index])

    assert await list_inbox_ids(professional) == [threads[index][1] for index in (2, 0, 1)]


async def test_an_answered_thread_follows_the_waiting_ones(professional, threads):
    for thread in threads:
        await post_message(*thread)

    await post_message(professional, threads[0][1])

    assert await list_inbox_ids(professional) == [threads[index][1] for index in (1, 2, 0)]


async def test_closed_threads_are_listed_apart(professional, threads):
    await post_close(professional, threads[1][1])

    assert await list_inbox_ids(professional) == [threads[2][1], threads[0][1]]
    assert await list_inbox_ids(professional, status="closed") == [threads[1][1]]


async def test_the_last_closed_thread_comes_first(professional, threads):
    for index in (2, 0, 1):
        await post_close(professional, threads[index][1])

    expected_ids = [threads[index][1] for index in (1, 0, 2)]
    assert await list_inbox_ids(professional, status="closed") == expected_ids


async def test_the_professional_learns_the_members_name_and_no_identifier(
    app, database, member, professional
):
    async with database.begin_maintenance() as session:
        await create_default_profile(
            session, app.state.master_cipher, member.user_id, "Member Name"
        )
    consultation_id = await start_thread(member, professional)
    await post_message(member, consultation_id)

    inbox = await professional.client.get("/inbox")
    replies = inbox.text + str(await get_messages(professional, consultation_id))

    assert inbox.json()["consultations"][0]["member_name"] == "Member Name"
    assert member.email not in replies
    assert str(member.user_id) not in replies


async def test_availability_is_stored(professional):
    await professional.client.put("/inbox/availability", json={"available": False})

    entry = (await professional.client.get("/inbox/professional")).json()

    assert entry == {"id": professional.professional_id, "available": False} | LISTING


async def test_closing_again_changes_nothing(member, professional, consultation_id):
    first = (await post_close(professional, consultation_id)).json()

    await post_close(professional, consultation_id)

    assert await get_thread(professional, consultation_id) == first
    assert await list_accesses(member) == [("changed", "consultation", consultation_id)]


async def test_opening_and_paging_leave_one_access_record(member, professional, consultation_id):
    await get_messages(professional, consultation_id)
    await get_messages(professional, consultation_id, after=0)

    assert await list_accesses(member) == [("opened", "consultation", consultation_id)]


async def test_reading_after_15_minutes_leaves_another_access_record(
    member, professional, consultation_id, advance_clock
):
    await get_messages(professional, consultation_id)
    advance_clock(minutes=15)

    await post_read(professional, consultation_id, 0)

    assert await list_accesses(member) == [("opened", "consultation", consultation_id)] * 2


async def test_the_members_own_reading_leaves_no_access_record(member, consultation_id):
    await get_messages(member, consultation_id)

    assert await list_accesses(member) == []
