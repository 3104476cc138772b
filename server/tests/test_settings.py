import base64

import pytest

from dayleaf.settings import ProductionSettings, load_settings
from dev.settings import create_dev_settings

DEV_SETTINGS = create_dev_settings()
ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/dayleaf",
    "PUBLIC_URL": "https://dayleaf.example.com/",
    "SESSION_SECRET": base64.b64encode(bytes(range(32))).decode(),
    "MASTER_KEY": base64.b64encode(bytes(range(32, 64))).decode(),
    "SMTP_HOST": "smtp.example.com",
    "MAIL_FROM": "Dayleaf <hello@example.com>",
}


@pytest.fixture
def load_test_settings(monkeypatch):
    def load_with_overrides(**overrides):
        for name, value in (ENVIRONMENT | overrides).items():
            monkeypatch.setenv(name, value)
        return load_settings(ProductionSettings)

    return load_with_overrides


def test_the_public_url_loses_its_trailing_slash(load_test_settings):
    assert load_test_settings().public_url == "https://dayleaf.example.com"


def test_certificate_fingerprints_are_comma_separated(load_test_settings):
    first, second = ":".join(["AB"] * 32), ":".join(["CD"] * 32)

    settings = load_test_settings(ANDROID_CERTIFICATE_FINGERPRINTS=f"{first}, {second}")

    assert settings.android_certificate_fingerprints == [first, second]


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_a_missing_variable_is_named(load_test_settings, name):
    with pytest.raises(SystemExit, match=f"^{name}: Field required$"):
        load_test_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:hunter2@localhost/dayleaf"),
        ("PUBLIC_URL", "http://dayleaf.example.com"),
        ("PUBLIC_URL", "https://dayleaf.example.com/api"),
        ("SESSION_SECRET", "0123456789abcdef"),
        ("SESSION_SECRET", "x" * 64),
        ("SESSION_SECRET", "change-me-0123456789abcdefghijklmnop"),
        ("SESSION_SECRET", DEV_SETTINGS.session_secret.get_secret_value()),
        ("MASTER_KEY", base64.b64encode(bytes(32)).decode()),
        ("MASTER_KEY", DEV_SETTINGS.master_key.get_secret_value()),
        ("MAIL_FROM", "Dayleaf"),
        ("SMTP_USERNAME", "user-without-a-credential"),
    ],
)
def test_an_invalid_value_is_named_but_not_printed(load_test_settings, name, value):
    with pytest.raises(SystemExit, match=name) as exit_info:
        load_test_settings(**{name: value})

    assert value not in str(exit_info.value)


def test_cleartext_smtp_to_another_host_is_refused(load_test_settings):
    with pytest.raises(SystemExit, match="loopback"):
        load_test_settings(SMTP_SECURITY="none")
