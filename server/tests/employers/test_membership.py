from dayleaf.employers.models import Employer
from tests.fixtures.sign_in import JOIN_CODE, get_account, get_error, post_join


async def test_a_code_in_lower_case_with_spaces_is_the_clean_code(member, employer):
    assert (await post_join(member, " ever green ")).json()["employer_name"] == "Evergreen"


async def test_an_unknown_code_leaves_the_member_self_enrolled(member, employer):
    before = await get_account(member)

    assert get_error(await post_join(member, "UNKNOWN")) == (422, "employer_code_invalid")
    assert await get_account(member) == before


async def test_a_wrong_code_keeps_the_current_employer(sponsored_member):
    await post_join(sponsored_member, "UNKNOWN")

    assert (await get_account(sponsored_member))["employer_name"] == "Evergreen"


async def test_another_code_changes_the_employer(database, sponsored_member):
    async with database.begin_maintenance() as session:
        session.add(Employer(name="Birch", join_code="BIRCH"))

    assert (await post_join(sponsored_member, "BIRCH")).json()["employer_name"] == "Birch"


async def test_leaving_clears_the_sponsorship_and_nothing_else(sponsored_member):
    before = await get_account(sponsored_member)

    await sponsored_member.client.post("/profile/leave")

    assert await get_account(sponsored_member) == before | {"employer_name": None}


async def test_ten_wrong_codes_block_joining_for_an_hour(member, employer, advance_clock):
    for _ in range(10):
        await post_join(member, "UNKNOWN")

    assert get_error(await post_join(member, JOIN_CODE)) == (429, "rate_limited")
    advance_clock(hours=1)
    assert (await post_join(member, JOIN_CODE)).status_code == 200
