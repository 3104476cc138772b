import io
import json
from datetime import date, timedelta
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


def list_dates(day_count):
    return [str(date(2020, 1, 1) + timedelta(days=offset)) for offset in range(day_count)]
