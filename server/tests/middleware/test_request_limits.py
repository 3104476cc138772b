import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dayleaf.middleware.request_limits import is_within_depth
from tests.fixtures.sign_in import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
TOO_LARGE = (413, "request_too_large")

structural_text = st.text('"\\[]{}a')
json_values = st.recursive(
    structural_text | st.integers(),
    lambda children: st.lists(children) | st.dictionaries(structural_text, children),
    max_leaves=15,
)


def get_depth(value):
    if isinstance(value, dict):
        value = list(value.values())
    return 1 + max(map(get_depth, value), default=0) if isinstance(value, list) else 0


@settings(derandomize=True, deadline=None, database=None)
@given(json_values, st.integers(0, 4))
def test_the_depth_check_agrees_with_the_parsed_value(value, max_depth):
    assert is_within_depth(json.dumps(value).encode(), max_depth) == (get_depth(value) <= max_depth)


async def test_a_body_over_64_kib_is_refused(client):
    response = await client.post("/auth/link", json={"email": "a" * 65_536})

    assert get_error(response) == TOO_LARGE


async def test_a_chunked_body_is_limited_too(client):
    async def generate_chunks():
        for _ in range(65):
            yield b" " * 1024

    response = await client.post("/auth/link", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == TOO_LARGE


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_sync_accepts_8_mib(member, excess_bytes, expected_status):
    body = b'{"cursor": 0, "changes": []}'.ljust(8 * 1024 * 1024 + excess_bytes)

    response = await member.client.post("/sync", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "body", [b"[" * 20_000 + b"]" * 20_000, b"[" * 20_000, b'{"email": ', b"\xff\xfe\xfd", b""]
)
async def test_deep_or_malformed_json_is_refused(client, body):
    response = await client.post("/auth/link", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json()["code"] == "invalid_request"
