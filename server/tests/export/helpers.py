import io
import json
from zipfile import ZipFile


async def download_export(caller):
    """Return the records of each file in the ZIP, by file name."""
    response = await caller.client.get("/export")
    assert response.status_code == 200, response.text
    with ZipFile(io.BytesIO(response.content)) as archive:
        return {name: json.loads(archive.read(name)) for name in archive.namelist()}
