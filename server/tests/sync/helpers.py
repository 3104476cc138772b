import json
from uuid import uuid4

from tests.example_rows import EXAMPLE_ROWS

EARLIER = "2026-03-01T10:00:00.000Z"
STAMP = "2026-03-01T10:05:00.000Z"
LATER = "2026-03-01T10:10:00.000Z"


def create_example_change(entity_name, updated_at=STAMP, **fields):
    row_id, data = EXAMPLE_ROWS[entity_name]
    return {"entity": entity_name, "id": row_id, "updated_at": updated_at, "data": data | fields}


def create_example_changes():
    return [create_example_change(entity_name) for entity_name in EXAMPLE_ROWS]


def create_mood_change(row_id=None, updated_at=STAMP, **fields):
    change = create_example_change("mood_entry", updated_at, **fields)
    return change | {"id": row_id or str(uuid4())}


def create_deletion(change, updated_at=LATER):
    return change | {"updated_at": updated_at, "data": None}


async def post_sync(caller, changes=(), cursor=0):
    # json.dumps, unlike httpx, encodes lone surrogates and non-finite numbers.
    body = json.dumps({"cursor": cursor, "changes": list(changes)}, ensure_ascii=False)
    response = await caller.client.post(
        "/sync",
        content=body.encode(errors="backslashreplace"),
        headers={"Content-Type": "application/json"},
    )
    assert response.status_code == 200, response.text
    return response.json()


async def push_changes(caller, *changes):
    """Return each change's rejection code, or its status if it has none."""
    reply = await post_sync(caller, changes)
    return [result["code"] or result["status"] for result in reply["results"]]


async def pull_pages(caller, cursor=0):
    pages = [await post_sync(caller, cursor=cursor)]
    while pages[-1]["has_more"]:
        pages.append(await post_sync(caller, cursor=pages[-1]["cursor"]))
    return pages


async def pull_data(caller, cursor=0):
    """Return the data of every row after cursor, by (entity, id)."""
    return {
        (change["entity"], change["id"]): change["data"]
        for page in await pull_pages(caller, cursor)
        for change in page["changes"]
    }


def get_key(change):
    return change["entity"], change["id"]
