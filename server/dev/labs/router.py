"""Routes for end-to-end tests."""

from fastapi import APIRouter, Response
from pydantic import BaseModel

from dayleaf.accounts.models import Role
from dayleaf.accounts.service import enter_or_create_account
from dayleaf.bookings.reports import PDF_MEDIA_TYPE
from dayleaf.bookings.schemas import MemberBooking
from dayleaf.bookings.views import describe_member_booking
from dayleaf.dependencies import AnonymousTransaction, MasterCipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.fields import Email
from dayleaf.staff.service import create_staff
from dev.labs.arrangements import Arrangement, arrange_booking
from dev.labs.sample_lab import render_sample_report
from dev.logins import STAFF_NAME_BY_ROLE

router = APIRouter(prefix="/dev", include_in_schema=False)


class ArrangementRequest(Arrangement):
    email: Email


class OperatorRequest(BaseModel):
    email: Email
    name: str = STAFF_NAME_BY_ROLE[Role.LAB_OPERATOR]


@router.post("/operators", status_code=204)
async def create_operator(
    body: OperatorRequest, session: AnonymousTransaction, master_cipher: MasterCipher
) -> None:
    await create_staff(
        session, master_cipher, email=body.email, name=body.name, role=Role.LAB_OPERATOR
    )


@router.post("/bookings")
async def create_arranged_booking(
    body: ArrangementRequest, session: AnonymousTransaction, master_cipher: MasterCipher
) -> MemberBooking:
    account = await enter_or_create_account(session, body.email)
    booking = await arrange_booking(session, master_cipher, account.id, body)
    cipher = await load_member_cipher(session, master_cipher, account.id)
    return describe_member_booking(booking, cipher)


@router.get("/report.pdf")
async def get_sample_report() -> Response:
    return Response(render_sample_report(), media_type=PDF_MEDIA_TYPE)
