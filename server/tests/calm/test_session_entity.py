import pytest
from pydantic import ValidationError

from dayleaf.calm.entities import SessionData
from tests.example_rows import EXAMPLE_ROWS


def validate_session(**changes):
    return SessionData.model_validate(EXAMPLE_ROWS["session"][1] | changes)


def test_a_breathing_session_needs_a_pattern():
    with pytest.raises(ValidationError, match="pattern is required"):
        validate_session(kind="breath", pattern=None)


def test_a_focus_session_may_last_15_minutes():
    assert validate_session(kind="focus", pattern=None, minutes=15).minutes == 15


def test_a_focus_session_may_not_last_16_minutes():
    with pytest.raises(ValidationError, match="at most 15"):
        validate_session(kind="focus", pattern=None, minutes=16)
