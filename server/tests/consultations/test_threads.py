import asyncio
from uuid import uuid4

from tests.fixtures.consultations import (
    LISTING,
    get_thread,
    post_close,
    post_message,
    post_read,
    post_start,
    start_thread,
)
from tests.fixtures.sign_in import get_error


async def list_threads(member, **query):
    return (await member.client.get("/consultations", params=query)).json()


def list_ids(page):
    return [consultation["id"] for consultation in page["consultations"]]


async def test_the_directory_is_by_specialty_with_the_available_first(member, create_professional):
    await create_professional(name="A", specialty="Sleep", available=False)
    await create_professional(name="B", specialty="Sleep")
    await create_professional(name="C", specialty="Nutrition")

    directory = (await member.client.get("/professionals")).json()

    assert [entry["name"] for entry in directory] == ["C", "B", "A"]


async def test_a_new_thread_is_open_and_names_the_professional(member, professional):
    thread = (await post_start(member, professional)).json()

    assert (thread["status"], thread["last_message"], thread["unread_count"]) == ("open", None, 0)
    assert (
        thread["professional"] == {"id": professional.professional_id, "available": True} | LISTING
    )


async def test_concurrent_starts_share_one_thread(member, second_device, professional):
    consultation_ids = await asyncio.gather(
        *(start_thread(device, professional) for device in [member, second_device] * 3)
    )

    assert list_ids(await list_threads(member)) == list(set(consultation_ids))


async def test_a_closed_thread_allows_a_new_one(member, professional, consultation_id):
    await post_close(professional, consultation_id)

    new_id = await start_thread(member, professional)

    assert list_ids(await list_threads(member)) == [new_id, consultation_id]


async def test_an_unavailable_professional_takes_no_new_thread(member, professional):
    await professional.client.put("/inbox/availability", json={"available": False})

    assert get_error(await post_start(member, professional)) == (409, "professional_unavailable")


async def test_an_open_thread_continues_while_the_professional_is_unavailable(
    member, professional, consultation_id
):
    await professional.client.put("/inbox/availability", json={"available": False})

    assert await start_thread(member, professional) == consultation_id
    assert (await post_message(member, consultation_id)).status_code == 200


async def test_an_unknown_professional_is_not_found(member):
    response = await member.client.post("/consultations", json={"professional_id": str(uuid4())})

    assert get_error(response) == (404, "not_found")


async def test_the_21st_thread_in_an_hour_is_refused(member, professional):
    for _ in range(20):
        await post_close(professional, await start_thread(member, professional))

    assert get_error(await post_start(member, professional)) == (429, "rate_limited")


async def test_the_list_has_the_latest_activity_first_and_closed_threads_last(
    member, create_professional
):
    professionals = [await create_professional() for _ in range(3)]
    ids = [await start_thread(member, professional) for professional in professionals]

    await post_message(member, ids[0])
    await post_close(professionals[1], ids[1])

    assert list_ids(await list_threads(member)) == [ids[0], ids[2], ids[1]]


async def test_a_page_counts_the_unread_messages_of_every_page(member, create_professional):
    for _ in range(3):
        professional = await create_professional()
        await post_message(professional, await start_thread(member, professional))

    first, last = await list_threads(member, limit=2), await list_threads(member, offset=2)

    assert (len(first["consultations"]), first["next_offset"], first["unread_count"]) == (2, 2, 3)
    assert (len(last["consultations"]), last["next_offset"], last["unread_count"]) == (1, None, 3)


async def test_the_last_message_is_cut_to_120_characters(member, professional, consultation_id):
    await post_message(member, consultation_id)
    await post_message(professional, consultation_id, "a" * 121)

    preview = (await get_thread(member, consultation_id))["last_message"]

    assert (preview["sequence"], preview["sender"], preview["body"]) == (
        2,
        "professional",
        "a" * 120,
    )


async def test_only_the_other_partys_messages_are_unread(member, professional, consultation_id):
    for sender in (professional, member, professional):
        await post_message(sender, consultation_id)

    assert (await get_thread(member, consultation_id))["unread_count"] == 2
    assert (await get_thread(professional, consultation_id))["unread_count"] == 1


async def test_the_read_position_never_moves_back(member, professional, consultation_id):
    for _ in range(3):
        await post_message(professional, consultation_id)
    await post_read(member, consultation_id, 2)

    thread = (await post_read(member, consultation_id, 1)).json()

    assert (thread["read_sequence"], thread["unread_count"]) == (2, 1)


async def test_a_future_message_cannot_be_marked_read(member, professional, consultation_id):
    await post_read(member, consultation_id, 5)

    await post_message(professional, consultation_id)

    assert (await get_thread(member, consultation_id))["unread_count"] == 1


async def test_a_deletion_request_closes_the_members_threads(member, professional, consultation_id):
    await member.client.post("/account/delete")

    thread = await get_thread(professional, consultation_id)

    assert (thread["status"], thread["close_reason"]) == ("closed", "member_left")


async def test_no_thread_starts_while_deletion_is_pending(member, professional, create_caller):
    await member.client.post("/account/delete")

    response = await post_start(await create_caller(member.email), professional)

    assert get_error(response) == (409, "account_deletion_pending")
