import pytest

from dayleaf.main import create_production_app
from tests.test_settings import ENVIRONMENT


@pytest.fixture
def create_configured_app(monkeypatch, capture_logs):
    capture_logs()

    def create_with_overrides(**overrides):
        for name, value in (ENVIRONMENT | overrides).items():
            monkeypatch.setenv(name, value)
        return create_production_app()

    return create_with_overrides


class ExamplePaymentGateway:
    async def create_payment(self, request): ...

    async def parse_payment_event(self, body, headers): ...


def test_production_has_no_gateway_by_default(create_configured_app):
    state = create_configured_app().state

    assert (state.payment_gateway, state.push_dispatcher.gateway) == (None, None)


def test_production_loads_the_gateways_that_its_settings_name(create_configured_app):
    state = create_configured_app(
        PAYMENT_GATEWAY="tests.test_main:ExamplePaymentGateway",
        PUSH_GATEWAY="tests.fixtures.push:RecordingPushGateway",
    ).state

    assert type(state.payment_gateway).__name__ == "ExamplePaymentGateway"
    assert type(state.push_dispatcher.gateway).__name__ == "RecordingPushGateway"


@pytest.mark.parametrize("name", ["PAYMENT_GATEWAY", "PUSH_GATEWAY"])
@pytest.mark.parametrize("value", ["missing_package:Gateway", "builtins:object"])
def test_a_name_that_is_no_gateway_fails_startup(create_configured_app, name, value):
    with pytest.raises(SystemExit, match=name):
        create_configured_app(**{name: value})
