import pytest

from dayleaf.main import create_production_app
from tests.test_settings import ENVIRONMENT


@pytest.fixture
def create_app_with(monkeypatch, capture_logs):
    capture_logs()

    def create(**overrides):
        for name, value in (ENVIRONMENT | overrides).items():
            monkeypatch.setenv(name, value)
        return create_production_app()

    return create


class ExamplePaymentGateway:
    async def create_payment(self, request): ...

    async def parse_payment_event(self, body, headers): ...


def test_production_has_no_gateway_by_default(create_app_with):
    state = create_app_with().state

    assert (state.payment_gateway, state.push_dispatcher.gateway) == (None, None)


def test_production_loads_the_gateways_that_its_settings_name(create_app_with):
    state = create_app_with(
        PAYMENT_GATEWAY="tests.test_main:ExamplePaymentGateway",
        PUSH_GATEWAY="tests.fixtures.push:RecordingPushGateway",
    ).state

    assert type(state.payment_gateway).__name__ == "ExamplePaymentGateway"
    assert type(state.push_dispatcher.gateway).__name__ == "RecordingPushGateway"


@pytest.mark.parametrize("name", ["PAYMENT_GATEWAY", "PUSH_GATEWAY"])
@pytest.mark.parametrize("value", ["missing_package:Gateway", "builtins:object"])
def test_a_name_that_is_no_gateway_stops_the_start(create_app_with, name, value):
    with pytest.raises(SystemExit, match=name):
        create_app_with(**{name: value})
