import asyncio

import pytest

from tests.fixtures.consultations import (
    get_messages,
    get_thread,
    post_message,
    post_start,
    revoke_professional,
)
from tests.fixtures.push import list_updates
from tests.fixtures.sign_in import get_error

ROLE = ("--name", "Dietitian", "--role", "professional")
OPTIONS = (*ROLE, "--specialty", "Nutrition", "--bio", "Helps with meals.")


async def list_directory(member):
    return (await member.client.get("/professionals")).json()


async def test_a_created_professional_is_in_the_directory(run_command, member):
    await run_command("create-staff", "dietitian@example.com", *OPTIONS)

    [entry] = await list_directory(member)

    assert [entry[name] for name in ("name", "specialty", "bio", "available")] == [
        "Dietitian",
        "Nutrition",
        "Helps with meals.",
        True,
    ]


async def test_a_professional_needs_a_specialty(run_command):
    result = await run_command("create-staff", "dietitian@example.com", *ROLE, "--bio", "Meals.")

    assert result.exit_code == 1
    assert result.output == "specialty: String should have at least 1 character\n"


async def test_creating_again_updates_the_entry_and_keeps_its_threads(
    run_command, member, professional, consultation_id
):
    await run_command("create-staff", professional.email, *OPTIONS)

    thread = await get_thread(member, consultation_id)

    assert (thread["status"], thread["professional"]["specialty"]) == ("open", "Nutrition")


@pytest.mark.parametrize(
    "command", [("revoke-staff",), ("create-staff", "--name", "Operator", "--role", "lab_operator")]
)
async def test_losing_the_role_closes_the_threads_with_a_notice(
    run_command, member, professional, consultation_id, command
):
    await run_command(*command, professional.email)

    thread = await get_thread(member, consultation_id)

    assert (thread["status"], thread["close_reason"]) == ("closed", "professional_left")
    assert [update["kind"] for update in await list_updates(member)] == ["consultation_closed"]


async def test_a_revoked_professional_leaves_the_directory(database, member, professional):
    await revoke_professional(database, professional)

    assert await list_directory(member) == []
    assert get_error(await post_start(member, professional)) == (409, "professional_unavailable")


async def test_the_member_keeps_the_messages_of_a_revoked_professional(
    database, member, professional, consultation_id
):
    await post_message(professional, consultation_id, "Goodbye")

    await revoke_professional(database, professional)

    assert (await get_messages(member, consultation_id))["messages"][0]["body"] == "Goodbye"


async def test_a_reinstated_professional_cannot_read_earlier_threads(
    run_command, create_caller, professional, consultation_id
):
    await run_command("revoke-staff", professional.email)
    await run_command("create-staff", professional.email, *OPTIONS)

    page = await get_messages(await create_caller(professional.email), consultation_id)

    assert page["code"] == "not_found"


async def test_a_thread_started_during_a_revocation_does_not_stay_open(
    database, create_caller, professional
):
    members = [await create_caller() for _ in range(4)]

    await asyncio.gather(
        *(post_start(member, professional) for member in members),
        revoke_professional(database, professional),
    )

    pages = [(await member.client.get("/consultations")).json() for member in members]
    assert "open" not in [thread["status"] for page in pages for thread in page["consultations"]]


async def test_converting_a_member_to_staff_closes_their_threads(
    run_command, member, professional, consultation_id
):
    await run_command("create-staff", member.email, *OPTIONS, "--convert-member")

    assert (await get_thread(professional, consultation_id))["close_reason"] == "member_left"
