from zoneinfo import ZoneInfo

from fastapi import APIRouter
from pydantic import BaseModel

from dayleaf.dependencies import AppDatabase, MasterCipher
from dayleaf.fields import Email
from dev.sample_data.loader import load_sample_data

router = APIRouter(prefix="/dev", include_in_schema=False)


class SampleDataRequest(BaseModel):
    email: Email
    # The machine's zone by default.
    time_zone: ZoneInfo | None = None


@router.post("/sample-data")
async def create_sample_data(
    body: SampleDataRequest, database: AppDatabase, master_cipher: MasterCipher
) -> dict[str, int]:
    return {
        "row_count": await load_sample_data(database, master_cipher, body.email, body.time_zone)
    }
