import asyncio
from uuid import uuid4

import pytest

from dayleaf.clock import get_current_time
from dev.consultations.arrangements import ArrangedMessage, ArrangedThread, arrange_consultation
from tests.export.helpers import download_export
from tests.fixtures.consultations import (
    SUMMARY,
    get_messages,
    post_close,
    post_message,
    post_summary,
)
from tests.fixtures.sign_in import get_error


@pytest.fixture
async def long_thread_id(app, database, member, professional):
    """A thread of 205 messages."""
    thread = ArrangedThread(messages=[ArrangedMessage(sender="member", content="Hello")] * 205)
    async with database.begin_maintenance() as session:
        await arrange_consultation(
            session, app.state.master_cipher, member.user_id, professional.professional_id, thread
        )
    return thread.id


def list_sequences(messages):
    return [message["sequence"] for message in messages]


@pytest.mark.parametrize(
    ("query", "expected_sequences", "expected_has_more"),
    [
        ({}, [203, 204, 205], True),
        ({"before": 203}, [200, 201, 202], True),
        ({"before": 4}, [1, 2, 3], False),
        ({"after": 0}, [1, 2, 3], True),
        ({"after": 202}, [203, 204, 205], False),
        ({"after": 205}, [], False),
    ],
)
async def test_a_page_is_contiguous_and_ascending(
    member, long_thread_id, query, expected_sequences, expected_has_more
):
    page = await get_messages(member, long_thread_id, limit=3, **query)

    assert list_sequences(page["messages"]) == expected_sequences
    assert page["has_more"] is expected_has_more


@pytest.mark.parametrize("query", [{"after": 1, "before": 3}, {"after": -1}, {"before": 2**31}])
async def test_an_invalid_range_is_refused(member, consultation_id, query):
    assert (await get_messages(member, consultation_id, **query))["code"] == "invalid_request"


@pytest.mark.parametrize(
    "body", ["\U0001f33f" * 4000, "Two\nlines with \x00 and ünïcode"], ids=["longest", "control"]
)
async def test_a_body_is_returned_unchanged(member, professional, consultation_id, body):
    await post_message(member, consultation_id, body)

    [message] = (await get_messages(professional, consultation_id))["messages"]

    assert message["body"] == body


@pytest.mark.parametrize("body", ["", " \n ", "a" * 4001], ids=["empty", "blank", "overlong"])
async def test_a_blank_or_overlong_body_is_refused(member, consultation_id, body):
    assert get_error(await post_message(member, consultation_id, body)) == (422, "invalid_request")


async def test_concurrent_resends_store_one_message(member, consultation_id):
    client_id = uuid4()

    responses = await asyncio.gather(
        *(post_message(member, consultation_id, client_id=client_id) for _ in range(4))
    )

    [message] = (await get_messages(member, consultation_id))["messages"]
    assert [response.json() for response in responses] == [message] * 4


async def test_a_resend_after_the_closure_returns_the_stored_message(
    member, professional, consultation_id
):
    stored = (await post_message(member, consultation_id)).json()
    await post_close(professional, consultation_id)

    resent = await post_message(member, consultation_id, client_id=stored["client_id"])

    assert resent.json() == stored


@pytest.mark.parametrize("sender", ["member", "professional"])
async def test_a_closed_thread_is_read_only(member, professional, consultation_id, sender):
    await post_close(professional, consultation_id)

    response = await post_message(member if sender == "member" else professional, consultation_id)

    assert get_error(response) == (409, "consultation_closed")


async def test_the_61st_message_in_a_minute_is_refused_and_leaves_no_gap(
    member, consultation_id, time_machine, advance_clock
):
    time_machine.move_to(get_current_time(), tick=False)
    for _ in range(60):
        await post_message(member, consultation_id)

    refused = await post_message(member, consultation_id)
    advance_clock(minutes=1)
    accepted = await post_message(member, consultation_id)

    assert (get_error(refused), refused.headers["Retry-After"]) == ((429, "rate_limited"), "60")
    assert accepted.json()["sequence"] == 61


async def test_the_export_holds_both_parties_messages_decrypted(
    member, professional, consultation_id
):
    await post_summary(member, consultation_id)
    await post_message(professional, consultation_id, "Thank you")

    records = (await download_export(member))["message.json"]

    assert [(record["sender_id"], record["body"], record["summary"]) for record in records] == [
        (str(member.user_id), None, SUMMARY),
        (professional.professional_id, "Thank you", None),
    ]


async def test_the_export_holds_each_message_of_a_long_thread_once(member, long_thread_id):
    records = (await download_export(member))["message.json"]

    assert list_sequences(records) == list(range(1, 206))


async def test_the_export_holds_each_of_51_threads_once(app, database, member, professional):
    threads = [ArrangedThread(is_closed=True) for _ in range(51)]
    async with database.begin_maintenance() as session:
        for thread in threads:
            await arrange_consultation(
                session,
                app.state.master_cipher,
                member.user_id,
                professional.professional_id,
                thread,
            )

    records = (await download_export(member))["consultation.json"]

    assert [record["id"] for record in records] == [str(thread.id) for thread in threads]
