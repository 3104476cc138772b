from fastapi import APIRouter

from dayleaf.auth.caller import CallerTransaction, CurrentMember
from dayleaf.professionals import service
from dayleaf.professionals.schemas import Professional

router = APIRouter(tags=["consultations"])


@router.get("/professionals")
async def list_professionals(_: CurrentMember, session: CallerTransaction) -> list[Professional]:
    """Ordered by specialty, and within one the available first."""
    return [Professional.model_validate(row) for row in await service.list_professionals(session)]
