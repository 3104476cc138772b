"""Writes a ZIP of JSON arrays and attachments as a stream, holding one batch or file at a time."""

import asyncio
import io
from collections.abc import AsyncGenerator, AsyncIterable, AsyncIterator, Mapping
from typing import TYPE_CHECKING
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from dayleaf.clock import get_current_time

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

# Non-empty lists of JSON objects.
RecordBatches = AsyncIterator[list[bytes]]

OWNER_READ_WRITE = 0o600 << 16


class ChunkBuffer(io.RawIOBase):
    """An unseekable file, so that ZipFile never returns to bytes that were already sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: "ReadableBuffer") -> int:
        self._chunks.append(bytes(data))
        return len(self._chunks[-1])

    def drain_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def create_entry(path: str) -> ZipInfo:
    info = ZipInfo(path, get_current_time().timetuple()[:6])
    info.compress_type = ZIP_DEFLATED
    info.external_attr = OWNER_READ_WRITE
    return info


async def _render_json_array(batches: RecordBatches) -> AsyncIterator[bytes]:
    yield b"["
    separator = b"\n"
    async for batch in batches:
        yield separator + b",\n".join(batch)
        separator = b",\n"
    yield b"\n]\n"


async def stream_archive(
    batches_by_name: Mapping[str, RecordBatches], attachments: AsyncIterable[tuple[str, bytes]]
) -> AsyncGenerator[bytes, None]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for name, batches in batches_by_name.items():
            with archive.open(create_entry(f"{name}.json"), "w") as file:
                async for json_part in _render_json_array(batches):
                    await asyncio.to_thread(file.write, json_part)
                    if chunk := buffer.drain_bytes():
                        yield chunk
        async for path, content in attachments:
            await asyncio.to_thread(archive.writestr, create_entry(path), content)
            yield buffer.drain_bytes()
    yield buffer.drain_bytes()
