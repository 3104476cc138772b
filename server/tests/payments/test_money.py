import pytest

from dayleaf.payments.money import format_money


@pytest.mark.parametrize(
    ("currency", "expected_text"),
    [
        ("USD", "$64.01"),
        ("JPY", "¥6,401"),
        ("KWD", "KWD6.401"),
        ("HUF", "HUF64.01"),
        ("CLF", "CLF0.6401"),
        ("IQD", "IQD6.401"),
    ],
)
def test_minor_units_follow_the_currency(currency, expected_text):
    assert format_money(6401, currency) == expected_text
