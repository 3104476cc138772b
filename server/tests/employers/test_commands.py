from uuid import uuid4

import pytest

from dayleaf.accounts.models import Account
from tests.fixtures.sign_in import JOIN_CODE, get_account, get_error, post_join


def get_join_code(result):
    return result.output.partition("Join code: ")[2].strip()


async def test_create_employer_prints_a_working_code(run_command, member):
    result = await run_command("create-employer", "Birch & Co")

    assert (await post_join(member, get_join_code(result))).json()["employer_name"] == "Birch & Co"


async def test_list_employers_prints_no_member_data(run_command, employer, sponsored_member):
    result = await run_command("list-employers")

    assert result.output == f"{employer.id}  EVERG-REEN  Evergreen\n"


async def test_rotation_replaces_the_code(run_command, employer, member):
    result = await run_command("rotate-join-code", employer.id)

    assert get_error(await post_join(member, JOIN_CODE)) == (422, "employer_code_invalid")
    assert (await post_join(member, get_join_code(result))).status_code == 200


async def test_rotation_keeps_members_enrolled(run_command, employer, sponsored_member):
    await run_command("rotate-join-code", employer.id)

    assert (await get_account(sponsored_member))["employer_name"] == "Evergreen"


async def test_deactivation_clears_the_sponsorship_and_nothing_else(
    run_command, employer, sponsored_member
):
    before = await get_account(sponsored_member)

    await run_command("deactivate-employer", employer.id)

    assert await get_account(sponsored_member) == before | {"employer_name": None}


async def test_the_code_of_a_deactivated_employer_is_refused(run_command, employer, member):
    await run_command("deactivate-employer", employer.id)

    assert get_error(await post_join(member, JOIN_CODE)) == (422, "employer_code_invalid")


@pytest.mark.parametrize(
    ("member_count", "expected_output"),
    [(0, "Fewer than 10"), (9, "Fewer than 10"), (10, "10"), (14, "10"), (15, "15")],
)
async def test_the_enrolment_count_is_hidden_under_10_and_rounded_down_to_5(
    run_command, database, employer, member, member_count, expected_output
):
    async with database.begin_maintenance() as session:
        session.add_all(
            Account(email=f"{index}@example.com", employer_id=employer.id)
            for index in range(member_count)
        )

    result = await run_command("count-enrolment", employer.id)

    assert result.output == f"{expected_output}\n"


async def test_an_unknown_employer_fails_with_one_line(run_command):
    employer_id = uuid4()

    result = await run_command("rotate-join-code", employer_id)

    assert result.exit_code == 1
    assert result.output == f"No active employer has the id {employer_id}.\n"
