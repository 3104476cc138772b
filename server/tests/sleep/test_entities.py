import pytest

from tests.sync.helpers import create_example_change, push_changes


@pytest.mark.parametrize(
    ("wake_at", "expected_outcome"),
    [
        ("2026-03-01T19:59:00.000Z", "invalid_data"),
        ("2026-03-01T20:00:00.000Z", "invalid_data"),
        ("2026-03-01T20:01:00.000Z", "applied"),
        ("2026-03-02T11:59:00.000Z", "applied"),
        ("2026-03-02T12:00:00.000Z", "invalid_data"),
    ],
)
async def test_wake_at_must_follow_bed_at_by_under_16_hours(member, wake_at, expected_outcome):
    change = create_example_change(
        "sleep_entry", bed_at="2026-03-01T20:00:00.000Z", wake_at=wake_at
    )

    assert await push_changes(member, change) == [expected_outcome]
