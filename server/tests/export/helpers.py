import io
import json
from zipfile import ZipFile


async def download_export(caller):
    """Return the records of each JSON file and the bytes of each other file, by file name."""
    response = await caller.client.get("/export")
    assert response.status_code == 200, response.text
    with ZipFile(io.BytesIO(response.content)) as archive:
        contents = {name: archive.read(name) for name in archive.namelist()}
    return {
        name: json.loads(content) if name.endswith(".json") else content
        for name, content in contents.items()
    }
