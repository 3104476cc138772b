from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel

from dayleaf.database import DATABASE_ERRORS
from dayleaf.dependencies import AppDatabase
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.logs import get_logger

router = APIRouter(tags=["health"])
logger = get_logger(__name__)


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: AppDatabase) -> Health:
    """Succeeds when a transaction can be opened under the request role."""
    try:
        async with database.begin_request():
            return Health(status="ok")
    except DATABASE_ERRORS as error:
        logger.error("health_check_failed", exc_info=error)
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL is unavailable.") from None
