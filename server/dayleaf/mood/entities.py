from typing import Annotated

from pydantic import Field
from sqlalchemy import DateTime, SmallInteger

from dayleaf.sync.entity import Entity
from dayleaf.sync.fields import EntityData, Timestamp, UtcOffsetMinutes
from dayleaf.sync.keys import UuidKey

TagName = Annotated[str, Field(min_length=1, max_length=60)]
Feeling = Annotated[str, Field(min_length=1, max_length=40)]


class MoodEntryData(EntityData):
    score: int = Field(ge=1, le=5)
    tags: list[TagName] = Field(max_length=50)
    feelings: list[Feeling] = Field(max_length=20)
    journal: str | None = Field(max_length=50_000)
    at: Timestamp
    utc_offset_minutes: UtcOffsetMinutes


MOOD_ENTRY = Entity(
    name="mood_entry",
    table_name="mood_entries",
    module="mood",
    key=UuidKey(),
    data_model=MoodEntryData,
    columns={
        "score": SmallInteger(),
        "at": DateTime(timezone=True),
        "utc_offset_minutes": SmallInteger(),
    },
)


class MoodTagData(EntityData):
    """A tag that the member added or changed. Entries hold its `key`, which never changes."""

    key: TagName
    name: TagName
    icon: str = Field(min_length=1, max_length=40)
    position: int = Field(ge=0, le=1_000_000)
    is_archived: bool


MOOD_TAG = Entity(
    name="mood_tag",
    table_name="mood_tags",
    module="mood",
    key=UuidKey(),
    data_model=MoodTagData,
    columns={},
)
