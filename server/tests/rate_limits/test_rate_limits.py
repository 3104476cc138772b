import pytest

from dayleaf.rate_limits.service import get_client_network
from tests.fixtures.app import create_client
from tests.fixtures.sign_in import get_error, post_link, post_verify

RATE_LIMITED = (429, "rate_limited")


async def test_an_address_gets_ten_mails_an_hour(client, outbox):
    responses = [await post_link(client) for _ in range(11)]

    assert get_error(responses[-1]) == RATE_LIMITED
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3600
    assert len(outbox.list_mails()) == 10


async def test_the_limit_resets_after_its_window(client, settings, advance_clock):
    settings.mails_per_address_per_hour = 1
    await post_link(client)
    advance_clock(hours=1)

    assert (await post_link(client)).status_code == 204
    assert get_error(await post_link(client)) == RATE_LIMITED


async def test_mails_are_limited_per_ip_address(app, client, settings):
    settings.mails_per_ip_per_hour = 1
    await post_link(client, "first@example.com")

    assert get_error(await post_link(client)) == RATE_LIMITED
    assert (await post_link(create_client(app, client_ip="192.0.2.1"))).status_code == 204


async def test_wrong_tokens_are_limited_per_ip_address(client, settings):
    settings.failures_per_ip_per_hour = 1
    await post_verify(client, token="wrong")

    assert get_error(await post_verify(client, token="wrong")) == RATE_LIMITED


async def test_a_successful_sign_in_is_no_failure(settings, sign_in):
    settings.failures_per_ip_per_hour = 1
    await sign_in("first@example.com")

    assert (await sign_in("second@example.com")).status_code == 200


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("", ""),
    ],
)
def test_a_client_is_an_ipv4_address_or_an_ipv6_prefix(host, expected_network):
    assert get_client_network(host) == expected_network
