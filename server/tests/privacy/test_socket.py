"""The chat socket, which the OpenAPI paths do not list, against every other caller."""

import pytest
from sqlalchemy import update

from dayleaf.consultations.models import Message
from tests.example_rows import MARKER
from tests.fixtures.consultations import get_messages, post_message, start_thread
from tests.privacy.tables import dump_database


@pytest.fixture(params=["member", "professional"])
async def non_participant(request, create_caller, create_professional):
    """A party of another thread, whose id is `consultation_id`."""
    parties = {"member": await create_caller(), "professional": await create_professional()}
    caller = parties[request.param]
    caller.consultation_id = await start_thread(**parties)
    return caller


async def test_another_caller_receives_nothing_of_the_thread(
    non_participant, open_socket, member, professional
):
    chat = await open_socket(non_participant)

    await post_message(member, await start_thread(member, professional), MARKER)
    await post_message(non_participant, non_participant.consultation_id)

    assert (await chat.receive_frame())["consultationId"] == non_participant.consultation_id


async def test_another_caller_cannot_send_to_the_thread(
    non_participant, consultation_id, open_socket, member
):
    chat = await open_socket(non_participant)

    await chat.send_message(consultation_id)

    assert (await chat.receive_frame())["code"] == "not_found"
    assert (await get_messages(member, consultation_id))["messages"] == []


async def test_the_marker_is_absent_from_a_dump_and_the_logs(
    capture_logs, consultation_id, open_socket, database, member
):
    read_logs = capture_logs()
    chat = await open_socket(member)

    await chat.send_message(MARKER, MARKER)
    refusal = await chat.receive_frame()
    await chat.send_message(consultation_id, MARKER)
    message = await chat.receive_message()

    assert (refusal["code"], message["body"]) == ("invalid_request", MARKER)
    output = read_logs() + await dump_database(database)
    assert MARKER not in output
    assert MARKER.encode().hex() not in output


async def test_the_log_of_a_failed_socket_holds_no_text_token_or_id(
    capture_logs, consultation_id, open_socket, database, member
):
    client_id = (await post_message(member, consultation_id, MARKER)).json()["client_id"]
    async with database.begin_maintenance() as session:
        await session.execute(update(Message).values(encrypted_content=b"x" * 40))
    read_logs = capture_logs()
    chat = await open_socket(member)

    await chat.send_message(consultation_id, MARKER, clientId=client_id)

    assert await chat.receive_closure() == ("internal_error", 4500)
    logs = read_logs()
    assert "DecryptionError" in logs
    values = (MARKER, member.session_token, str(member.user_id), consultation_id)
    assert [value for value in values if value in logs] == []
