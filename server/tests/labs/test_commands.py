import json

import pytest

from tests.fixtures.labs import CATALOGUE, create_hours


@pytest.fixture
def run_with_file(run_command, tmp_path):
    async def write_file_and_run(command, document):
        path = tmp_path / "input.json"
        path.write_text(json.dumps(document))
        return await run_command(command, path)

    return write_file_and_run


async def list_tests(caller):
    return (await caller.client.get("/lab/tests")).json()


async def is_booking_available(caller):
    return (await caller.client.get("/lab")).json()["is_booking_available"]


async def test_booking_is_available_once_the_catalogue_and_the_hours_are_set(run_with_file, member):
    await run_with_file("set-lab-hours", create_hours())
    assert await is_booking_available(member) is False

    await run_with_file("import-catalogue", CATALOGUE)

    assert await is_booking_available(member) is True


async def test_a_package_takes_its_contents_and_preparation_from_its_tests(run_with_file, member):
    await run_with_file("import-catalogue", CATALOGUE)

    package = (await list_tests(member))[2]

    assert (package["contents"], package["prep"]) == (["Full blood count", "Vitamin D"], "Fast.")


async def test_a_second_import_keeps_ids_and_hides_omitted_tests(run_with_file, member):
    await run_with_file("import-catalogue", CATALOGUE)
    first_test = (await list_tests(member))[0]

    await run_with_file("import-catalogue", CATALOGUE | {"tests": CATALOGUE["tests"][:1]})

    assert await list_tests(member) == [first_test]


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"currency": "dollar"}, "not an ISO 4217 code"),
        ({"tests": CATALOGUE["tests"][:1] * 2}, "a code is repeated"),
        ({"tests": CATALOGUE["tests"][1:]}, "basics includes blood-count"),
        ({"tests": [CATALOGUE["tests"][0] | {"price_minor": 25.5}]}, "tests.0.price_minor"),
    ],
)
async def test_an_invalid_catalogue_is_refused_whole(
    run_with_file, member, changes, expected_message
):
    result = await run_with_file("import-catalogue", CATALOGUE | changes)

    assert (result.exit_code, await list_tests(member)) == (1, [])
    assert expected_message in result.output


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"time_zone": "Mars/Olympus"}, "time_zone"),
        ({"time_zone": "Europe"}, "time_zone"),
        ({"hours": create_hours()["hours"] * 2}, "overlap"),
        ({"hours": [create_hours()["hours"][0] | {"closes_at": "06:00"}]}, "must precede"),
    ],
)
async def test_invalid_hours_are_refused(run_with_file, changes, expected_message):
    result = await run_with_file("set-lab-hours", create_hours(**changes))

    assert result.exit_code == 1
    assert expected_message in result.output


async def test_a_new_closure_names_the_bookings_on_that_day(
    lab, run_with_file, member, create_booking
):
    booking_id = await create_booking(member)

    result = await run_with_file("set-lab-hours", create_hours(closures=["2027-03-24"]))

    assert f"Booking {booking_id} at 2027-03-24 09:00 is outside" in result.output
