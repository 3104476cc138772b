import pytest
from sqlalchemy import select

from dayleaf.consultations.models import Message
from dayleaf.consultations.summaries import SharedSummary
from tests.fixtures.consultations import (
    SUMMARY,
    delete_summary,
    get_messages,
    post_close,
    post_message,
    post_summary,
)
from tests.fixtures.sign_in import get_error

ACTIVITY = {
    "workout_count": 2,
    "workout_minutes": 70,
    "distance_m": None,
    "average_daily_steps": 6500,
}


@pytest.fixture
async def message_id(member, consultation_id):
    return (await post_summary(member, consultation_id)).json()["id"]


def list_free_form_fields(model_schema):
    return [
        name
        for name, field in model_schema["properties"].items()
        for variant in field.get("anyOf", [field])
        if variant.get("type") not in ("integer", "number", "null")
        and not {"$ref", "enum", "format"} & set(variant)
    ]


def test_no_field_of_a_summary_can_hold_text_or_a_list():
    schema = SharedSummary.model_json_schema()

    for model_schema in (schema, *schema["$defs"].values()):
        assert list_free_form_fields(model_schema) == []
        assert model_schema["additionalProperties"] is False


async def test_the_professional_sees_exactly_what_was_shared(
    professional, consultation_id, message_id
):
    [message] = (await get_messages(professional, consultation_id))["messages"]

    assert (message["kind"], message["summary"], message["body"]) == ("summary", SUMMARY, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"mood": SUMMARY["mood"] | {"journal": "Dear diary"}},
        {"activity": ACTIVITY | {"route": [{"lat": 52, "lng": 13}]}},
        {"mood": SUMMARY["mood"] | {"average_score": 6}},
        {"mood": None},
        {"end_date": "2026-12-31"},
        {"end_date": "2028-01-02"},
    ],
)
async def test_an_invalid_summary_is_refused(member, consultation_id, fields):
    response = await post_summary(member, consultation_id, **fields)

    assert get_error(response) == (422, "invalid_request")


async def test_withdrawing_deletes_the_ciphertext(database, member, consultation_id, message_id):
    await delete_summary(member, consultation_id, message_id)

    async with database.begin_maintenance() as session:
        assert list(await session.scalars(select(Message.encrypted_content))) == [None]


async def test_catching_up_reports_an_earlier_summarys_withdrawal(
    member, professional, consultation_id, message_id
):
    await delete_summary(member, consultation_id, message_id)

    page = await get_messages(professional, consultation_id, after=1)

    assert (page["messages"], page["withdrawn_ids"]) == ([], [message_id])


async def test_a_summary_can_be_withdrawn_from_a_closed_thread(
    member, professional, consultation_id, message_id
):
    await post_close(professional, consultation_id)

    await delete_summary(member, consultation_id, message_id)

    [message] = (await get_messages(professional, consultation_id))["messages"]
    assert (message["kind"], message["summary"]) == ("withdrawn_summary", None)


async def test_withdrawing_again_returns_the_same_message(member, consultation_id, message_id):
    first = await delete_summary(member, consultation_id, message_id)

    second = await delete_summary(member, consultation_id, message_id)

    assert (second.status_code, second.json()) == (200, first.json())


async def test_a_text_cannot_be_withdrawn(member, consultation_id):
    text_id = (await post_message(member, consultation_id)).json()["id"]

    assert get_error(await delete_summary(member, consultation_id, text_id)) == (404, "not_found")


async def test_erasing_a_module_withdraws_only_the_summaries_that_include_it(
    member, professional, consultation_id, message_id
):
    await post_summary(member, consultation_id, activity=ACTIVITY)

    await member.client.post("/account/erase", json={"module": "movement"})

    messages = (await get_messages(professional, consultation_id))["messages"]
    assert [message["kind"] for message in messages] == ["summary", "withdrawn_summary"]
