"""Routes for end-to-end tests."""

from uuid import UUID

from fastapi import APIRouter
from pydantic import BaseModel

from dayleaf.accounts.service import enter_or_create_account
from dayleaf.dependencies import AppDatabase, MasterCipher
from dayleaf.fields import Email
from dayleaf.professionals.schemas import Listing, Professional
from dayleaf.staff.service import revoke_staff
from dev.consultations.arrangements import ArrangedThread, arrange_consultation
from dev.consultations.professionals import create_professional

router = APIRouter(prefix="/dev", include_in_schema=False)


class StaffRequest(BaseModel):
    email: Email


class ProfessionalRequest(StaffRequest):
    name: str = "Wellness coach"
    specialty: str = "General wellness"
    bio: str = "Helps you choose one or two changes that fit your week, and keep them going."
    available: bool = True


class ThreadRequest(ArrangedThread):
    email: Email
    professional_id: UUID


@router.post("/professionals")
async def create_test_professional(
    body: ProfessionalRequest, database: AppDatabase, master_cipher: MasterCipher
) -> Professional:
    listing = Listing(name=body.name, specialty=body.specialty, bio=body.bio)
    async with database.begin_maintenance() as session:
        professional = await create_professional(
            session, master_cipher, body.email, listing, available=body.available
        )
    return Professional.model_validate(professional)


@router.post("/professionals/revoke", status_code=204)
async def revoke_test_professional(body: StaffRequest, database: AppDatabase) -> None:
    async with database.begin_maintenance() as session:
        await revoke_staff(session, body.email)


@router.post("/consultations")
async def create_arranged_consultation(
    body: ThreadRequest, database: AppDatabase, master_cipher: MasterCipher
) -> dict[str, UUID]:
    async with database.begin_maintenance() as session:
        account = await enter_or_create_account(session, body.email)
        await arrange_consultation(session, master_cipher, account.id, body.professional_id, body)
    return {"id": body.id}
