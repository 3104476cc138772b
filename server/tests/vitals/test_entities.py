from uuid import uuid4

import pytest

from tests.sync.helpers import create_example_change, pull_data, push_changes

WEIGHT = {"type": "weight", "unit": "kg", "value1": 70, "value2": None}
BLOOD_PRESSURE = {"type": "bp", "unit": "mmHg", "value1": 120, "value2": 80}
GLUCOSE = {"type": "glucose", "unit": "mmol/L", "value1": 5, "value2": None}
HEART_RATE = {"type": "hr", "unit": "bpm", "value1": 60, "value2": None}


def create_reading_change(fields):
    return create_example_change("vital_reading", **fields) | {"id": str(uuid4())}


@pytest.mark.parametrize(
    ("reading", "field_name", "minimum", "maximum"),
    [
        (WEIGHT, "value1", 20, 400),
        (BLOOD_PRESSURE | {"value2": 40}, "value1", 60, 260),
        (BLOOD_PRESSURE | {"value1": 200}, "value2", 30, 160),
        (GLUCOSE, "value1", 1, 40),
        (HEART_RATE, "value1", 25, 250),
    ],
    ids=["weight", "systolic", "diastolic", "glucose", "heart_rate"],
)
async def test_a_range_includes_its_bounds(member, reading, field_name, minimum, maximum):
    values = [minimum - 0.01, minimum, maximum, maximum + 0.01]
    changes = [create_reading_change(reading | {field_name: value}) for value in values]

    outcomes = await push_changes(member, *changes)

    assert outcomes == ["invalid_data", "applied", "applied", "invalid_data"]


@pytest.mark.parametrize(
    "reading",
    [
        pytest.param(BLOOD_PRESSURE | {"value1": 90, "value2": 120}, id="systolic_below_diastolic"),
        pytest.param(BLOOD_PRESSURE | {"value1": 90, "value2": 90}, id="equal_pressures"),
        pytest.param(BLOOD_PRESSURE | {"value2": None}, id="no_diastolic"),
        pytest.param(WEIGHT | {"value2": 50}, id="second_value_of_weight"),
        pytest.param(WEIGHT | {"unit": "bpm"}, id="unit_of_another_type"),
        pytest.param(WEIGHT | {"source": "camera"}, id="weight_from_camera"),
    ],
)
async def test_an_inconsistent_reading_is_rejected(member, reading):
    assert await push_changes(member, create_reading_change(reading)) == ["invalid_data"]


async def test_a_converted_value_is_stored_without_rounding(member, second_device):
    change = create_reading_change(GLUCOSE | {"value1": 100 / 18})

    await push_changes(member, change)

    assert (await pull_data(second_device))["vital_reading", change["id"]]["value1"] == 100 / 18
