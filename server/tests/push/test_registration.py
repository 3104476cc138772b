import pytest

from dayleaf.push.gateway import PushToken


async def register_token(caller):
    return (await caller.client.put("/account/push-token", json={"token": "abc"})).json()


async def test_a_token_reaches_the_gateway_with_its_account_and_device(member, push_gateway):
    assert await register_token(member) == {"is_registered": True}
    assert push_gateway.tokens == [PushToken(member.user_id, member.device_id, "ios", "abc")]


async def test_a_gateway_failure_does_not_fail_the_registration_request(member, push_gateway):
    push_gateway.error = ConnectionError()

    assert await register_token(member) == {"is_registered": False}


@pytest.mark.parametrize("push_gateway", [None])
async def test_without_a_gateway_no_token_is_registered(member):
    assert await register_token(member) == {"is_registered": False}
