"""Requests for an operation of the OpenAPI document, valid or with one value replaced."""

import json
from urllib.parse import quote

from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

GENERATED_REQUEST_COUNT = 6
EXTREME_VALUES = (
    "a\0b",
    "\ud800",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31",
    -(2**63) - 1,
    2**63,
    float("inf"),
    float("nan"),
)


def resolve_references(schema, document):
    """Inline every $ref, in the form that hypothesis-jsonschema generates fastest."""
    if isinstance(schema, list):
        return [resolve_references(item, document) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return resolve_references(document["components"]["schemas"][name], document)
    # The branches of a discriminated union are disjoint, and proving that for oneOf is slow.
    resolved = {
        "anyOf" if key == "oneOf" else key: resolve_references(value, document)
        for key, value in schema.items()
        if not (key in ("title", "description") and isinstance(value, str))
    }
    if schema.get("type") == "array":
        resolved["maxItems"] = max(schema.get("minItems", 0), 1)
    # The server ignores or refuses an unknown field, so generating one tests nothing.
    return resolved | {"additionalProperties": False} if "properties" in schema else resolved


def build_request_schema(operation):
    """Return the schema of {"path": {...}, "query": {...}, "header": {...}, "body": ...}."""
    parts = {
        location: {"type": "object", "properties": {}, "required": []}
        for location in ("path", "query", "header")
    }
    for parameter in operation.get("parameters", []):
        parts[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
        if parameter["required"]:
            parts[parameter["in"]]["required"].append(parameter["name"])
    for part in parts.values():
        part["additionalProperties"] = False
    for media_type in operation.get("requestBody", {}).get("content", {}).values():
        parts["body"] = media_type["schema"]
    return {
        "type": "object",
        "properties": parts,
        "required": list(parts),
        "additionalProperties": False,
    }


def generate_requests(operation, document, known_ids):
    """Return seeded requests that match the operation. UUIDs are taken from known_ids."""
    schema = build_request_schema(resolve_references(operation, document))
    requests = []

    @seed(0)
    @settings(
        max_examples=GENERATED_REQUEST_COUNT,
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(from_schema(schema, custom_formats={"uuid": st.sampled_from(known_ids)}))
    def collect_request(request):
        requests.append(request)

    collect_request()
    return requests


def replace_each_leaf(value, replacement):
    """Yield one copy of value for each scalar in it, with that scalar replaced."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: copy} for copy in replace_each_leaf(item, replacement))
    elif isinstance(value, list):
        for first_item in value[:1]:
            yield from ([copy, *value[1:]] for copy in replace_each_leaf(first_item, replacement))
    else:
        yield replacement


def encode_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


async def send_request(client, method, path, request):
    path_values = {name: encode_value(value) for name, value in request["path"].items()}
    headers = {name: encode_value(value) for name, value in request["header"].items()}
    query = "&".join(
        f"{name}={encode_value(item)}"
        for name, value in request["query"].items()
        for item in (value if isinstance(value, list) else [value])
        if item is not None
    )
    return await client.request(
        method,
        f"{path.format(**path_values)}?{query}",
        headers={"Content-Type": "application/json", **headers},
        # json.dumps, unlike httpx, encodes lone surrogates and non-finite numbers.
        content=json.dumps(request["body"]) if "body" in request else None,
    )
