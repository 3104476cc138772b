import pytest

from tests.export.helpers import download_export
from tests.sync.helpers import create_example_change, push_changes

POINT = {"lat": 52.5, "lng": 13.4, "t": 1772348400000}


async def test_a_typed_workout_needs_no_route(member):
    change = create_example_change("workout", route=None, route_summary=None)

    assert await push_changes(member, change) == ["applied"]


@pytest.mark.parametrize("field_name", ["route", "route_summary"])
async def test_a_route_and_its_summary_require_each_other(member, field_name):
    change = create_example_change("workout", **{field_name: None})

    assert await push_changes(member, change) == ["invalid_data"]


@pytest.mark.parametrize(
    "fields", [{"lat": 90.1}, {"lng": -181}, {"t": -1}, {"alt": float("inf")}, {"accuracy": 5}]
)
async def test_an_invalid_route_point_is_rejected(member, fields):
    change = create_example_change("workout", route=[POINT, POINT | fields])

    assert await push_changes(member, change) == ["invalid_data"]


async def test_a_route_over_the_point_limit_is_rejected(member):
    change = create_example_change("workout", route=[POINT] * 100_001)

    assert await push_changes(member, change) == ["invalid_data"]


async def test_the_export_holds_the_whole_route(member):
    route = [POINT | {"t": POINT["t"] + index * 1000} for index in range(2500)]
    await push_changes(member, create_example_change("workout", route=route))

    [workout] = (await download_export(member))["workout.json"]

    assert workout["route"] == route
