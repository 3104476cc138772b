from typing import Annotated

from fastapi import APIRouter, Depends, Query

from dayleaf.consultations.lists import load_inbox_page
from dayleaf.consultations.participant import ProfessionalParticipant
from dayleaf.consultations.schemas import ConsultationPage, InboxQuery
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.professionals import models
from dayleaf.professionals.schemas import AvailabilityRequest, Professional
from dayleaf.professionals.service import find_account_professional

router = APIRouter(prefix="/inbox", tags=["consultations"])


async def load_own_entry(professional: ProfessionalParticipant) -> models.Professional:
    entry = await find_account_professional(professional.session, professional.caller.user_id)
    if entry is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The account has no directory entry. Run create-staff.")
    return entry


OwnEntry = Annotated[models.Professional, Depends(load_own_entry)]


@router.get("")
async def list_inbox(
    professional: ProfessionalParticipant, query: Annotated[InboxQuery, Query()]
) -> ConsultationPage:
    """The threads that have waited longest first, then the rest by latest activity."""
    return await load_inbox_page(professional, query)


@router.get("/professional")
async def get_own_professional(entry: OwnEntry) -> Professional:
    return Professional.model_validate(entry)


@router.put("/availability")
async def set_availability(body: AvailabilityRequest, entry: OwnEntry) -> Professional:
    """Accept or refuse new consultations. Open threads continue."""
    entry.available = body.available
    return Professional.model_validate(entry)
