import json

from pydantic_core import to_json

from dayleaf.export.archive import RecordBatches
from dayleaf.export.reader import ExportReader
from dayleaf.mood.entities import MOOD_ENTRY, MOOD_TAG


async def read_mood_entries(reader: ExportReader) -> RecordBatches:
    """Yield the entries, with each tag key replaced by the tag's current name."""
    # Tags are ordered by id, so of two rows with one key the greater id wins, as in the app.
    name_by_key = {
        tag["key"]: tag["name"]
        async for batch in reader.read_entity(MOOD_TAG)
        for tag in map(json.loads, batch)
    }

    def resolve_tag_names(entry_json: bytes) -> bytes:
        entry = json.loads(entry_json)
        entry["tags"] = [name_by_key.get(key, key) for key in entry["tags"]]
        return to_json(entry)

    async for batch in reader.read_entity(MOOD_ENTRY):
        yield [resolve_tag_names(entry_json) for entry_json in batch]
