"""A push is parsed in one pass, or change by change if any change is invalid. Both must agree."""

import json

import pytest
from fastapi import Request

from dayleaf.clock import get_current_time
from dayleaf.sync.parsing import SyncHttpRequest
from dayleaf.sync.schemas import Change
from dayleaf.sync.validation import InvalidChangeError, validate_change
from tests.example_rows import EXAMPLE_ROWS
from tests.faults.generated_requests import EXTREME_VALUES, replace_each_leaf
from tests.sync.helpers import create_example_change

# Values that a lax parser would convert to another type.
CONVERTIBLE_VALUES = (None, True, 1, 1.0, -0.0, 1e-320, "1", "true", "2026-03-01", [], {})


async def parse_change(request_class, change_json):
    """Return the parsed change, before validate_change."""
    body = f'{{"cursor":0,"changes":[{change_json}]}}'.encode()

    async def receive_body():
        return {"type": "http.request", "body": body}

    return (await request_class({"type": "http"}, receive_body).json())["changes"][0]


async def describe_outcome(request_class, change_json):
    """Return the JSON of the valid change, or the code and message of its rejection."""
    try:
        raw_change = await parse_change(request_class, change_json)
        return validate_change(raw_change, get_current_time())[1].model_dump_json()
    except InvalidChangeError as error:
        return error.code, str(error)


def generate_variants(change):
    """Yield the JSON of change with one value replaced, or with one unknown or duplicate key."""
    for value in (*EXTREME_VALUES, *CONVERTIBLE_VALUES):
        yield from map(json.dumps, replace_each_leaf(change, value))
    text = json.dumps(change)
    for key in ("unknown", *change):
        yield f'{{"{key}":null,{text[1:]}'
        yield f'{text[:-1]},"{key}":null}}'
    for key in ("unknown", *change["data"]):
        yield text.replace('"data": {', f'"data": {{"{key}":null,')
        yield f'{text[:-2]},"{key}":null}}}}'


async def test_a_valid_push_is_parsed_in_one_pass():
    change_json = json.dumps(create_example_change("mood_entry"))

    assert isinstance(await parse_change(SyncHttpRequest, change_json), Change)


@pytest.mark.parametrize("entity_name", EXAMPLE_ROWS)
async def test_both_parsers_give_the_same_outcome(entity_name):
    for change_json in generate_variants(create_example_change(entity_name)):
        expected = await describe_outcome(Request, change_json)

        assert await describe_outcome(SyncHttpRequest, change_json) == expected, change_json
