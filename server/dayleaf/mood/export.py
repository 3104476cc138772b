import json
from collections.abc import AsyncIterator

from pydantic_core import to_json

from dayleaf.export.archive import RecordBatches


async def resolve_tag_names(
    entry_batches: RecordBatches, tag_batches: RecordBatches
) -> AsyncIterator[list[str]]:
    """Replace the tag keys of each entry with the tags' current names.

    `tag_batches` is ordered by id, so of two rows with one key the greater id wins, as in the app.
    """
    tags = [json.loads(record) async for batch in tag_batches for record in batch]
    name_by_key = {tag["key"]: tag["name"] for tag in tags}
    async for batch in entry_batches:
        entries = [json.loads(record) for record in batch]
        for entry in entries:
            entry["tags"] = [name_by_key.get(key, key) for key in entry["tags"]]
        yield [to_json(entry).decode() for entry in entries]
