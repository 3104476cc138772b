import pytest

from dayleaf.accounts.models import Role
from dayleaf.profile.service import create_default_profile
from tests.fixtures.sign_in import get_account, get_error

EMAIL = "staff@example.com"
LISTING = ("--specialty", "Sleep", "--bio", "Helps with sleep.")
OPTIONS = ("--name", "Staff Name", "--role", "professional", *LISTING)


@pytest.fixture
async def onboarded_member(app, database, member):
    async with database.begin_maintenance() as session:
        await create_default_profile(session, app.state.master_cipher, member.user_id, "Member")
    return member


@pytest.mark.parametrize("role", ["professional", "lab_operator"])
async def test_created_staff_sign_in_with_their_role_and_a_profile(run_command, sign_in, role):
    await run_command(
        "create-staff", " Staff@Example.com", "--name", "Staff", "--role", role, *LISTING
    )

    account = (await sign_in(EMAIL)).json()["account"]

    assert (account["role"], account["has_profile"]) == (role, True)


async def test_a_members_address_is_refused(run_command, onboarded_member):
    result = await run_command("create-staff", onboarded_member.email, *OPTIONS)

    assert result.exit_code == 1
    assert (await get_account(onboarded_member))["role"] == "member"


async def test_a_member_is_converted_on_request(run_command, onboarded_member):
    await run_command("create-staff", onboarded_member.email, *OPTIONS, "--convert-member")

    assert (await get_account(onboarded_member))["role"] == "professional"


async def test_an_empty_name_fails_with_one_line(run_command):
    result = await run_command("create-staff", EMAIL, "--name", " ", "--role", "professional")

    assert result.exit_code == 1
    assert result.output == "name: String should have at least 1 character\n"


async def test_revoking_removes_the_role_and_wipes_every_device(
    run_command, create_caller, sign_in
):
    staff = await create_caller(EMAIL, Role.LAB_OPERATOR)

    await run_command("revoke-staff", EMAIL)

    assert get_error(await staff.client.get("/account")) == (401, "session_revoked")
    assert (await sign_in(EMAIL)).json()["account"]["role"] == "member"


@pytest.mark.parametrize(
    ("previous_role", "expected_code"),
    [(Role.LAB_OPERATOR, "session_revoked"), (Role.PROFESSIONAL, None)],
)
async def test_staff_devices_are_wiped_only_when_the_role_changes(
    run_command, create_caller, previous_role, expected_code
):
    staff = await create_caller(EMAIL, previous_role)

    await run_command("create-staff", EMAIL, *OPTIONS)

    assert (await get_account(staff)).get("code") == expected_code


async def test_revoking_does_not_sign_a_member_out(run_command, member):
    result = await run_command("revoke-staff", member.email)

    assert result.exit_code == 1
    assert (await member.client.get("/account")).status_code == 200
