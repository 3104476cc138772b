import pytest

from dayleaf.clock import get_current_time
from dayleaf.consultations.notices import send_message_notices
from dayleaf.jobs import run_job
from tests.fixtures.consultations import post_close, post_message, post_read
from tests.fixtures.push import list_updates


@pytest.fixture
def run_job_after(app, time_machine, advance_clock):
    time_machine.move_to(get_current_time(), tick=False)

    async def run_notice_job(seconds):
        advance_clock(seconds=seconds)
        await run_job(app.state.database, send_message_notices)

    return run_notice_job


async def list_kinds(caller):
    return [update["kind"] for update in await list_updates(caller)]


async def test_an_unread_message_is_pushed_without_its_text(
    member, professional, consultation_id, run_job_after, read_pushes
):
    await post_message(professional, consultation_id, "About your blood pressure")

    await run_job_after(10)

    [(user_id, payload)] = await read_pushes()
    assert (user_id, str(payload.resource_id)) == (member.user_id, consultation_id)
    assert payload.text == "You have a new message."


async def test_an_away_professional_gets_a_notice(
    member, professional, consultation_id, run_job_after
):
    await post_message(member, consultation_id)

    await run_job_after(10)

    assert (await list_kinds(professional), await list_kinds(member)) == (
        ["consultation_message"],
        [],
    )


async def test_a_message_that_was_read_in_time_is_not_pushed(
    member, professional, consultation_id, run_job_after, read_pushes
):
    await post_message(professional, consultation_id)
    await post_read(member, consultation_id, 1)

    await run_job_after(10)

    assert await read_pushes() == []


async def test_each_message_has_its_own_delay(
    member, professional, consultation_id, run_job_after, read_pushes
):
    await post_message(professional, consultation_id)
    await post_read(member, consultation_id, 1)
    await run_job_after(9)
    await post_message(professional, consultation_id)

    await run_job_after(9)
    assert await read_pushes() == []
    await run_job_after(1)
    assert len(await read_pushes()) == 1


async def test_messages_that_fall_due_together_are_pushed_once(
    professional, consultation_id, run_job_after, read_pushes
):
    await post_message(professional, consultation_id)
    await post_message(professional, consultation_id)

    await run_job_after(10)
    await run_job_after(10)

    assert len(await read_pushes()) == 1


@pytest.mark.parametrize(("sequence", "expected"), [(1, ["consultation_message"]), (2, [])])
async def test_reading_the_newest_message_removes_the_notice(
    member, professional, consultation_id, run_job_after, sequence, expected
):
    await post_message(professional, consultation_id)
    await post_message(professional, consultation_id)
    await run_job_after(10)

    await post_read(member, consultation_id, sequence)

    assert await list_kinds(member) == expected


async def test_closing_notifies_the_member_and_clears_the_professionals_notice(
    member, professional, consultation_id, run_job_after
):
    await post_message(member, consultation_id)
    await run_job_after(10)

    await post_close(professional, consultation_id)

    assert (await list_kinds(member), await list_kinds(professional)) == (
        ["consultation_closed"],
        [],
    )
