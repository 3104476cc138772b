"""A test login for each role, the sample professionals, and an employer to join."""

from sqlalchemy.dialects.postgresql import insert

from dayleaf.accounts.models import Role
from dayleaf.database import Database
from dayleaf.employers.models import Employer
from dayleaf.encryption.cipher import Cipher
from dayleaf.staff.service import create_staff
from dev.consultations.professionals import (
    LISTING_BY_EMAIL,
    SLEEP_COACH_EMAIL,
    load_sample_professional,
)

EMPLOYER_NAME = "Evergreen"
JOIN_CODE = "EVERGREEN"
# The member's account is created by its first sign-in, and starts at onboarding.
EMAIL_BY_ROLE = {
    Role.MEMBER: "member@example.com",
    Role.PROFESSIONAL: SLEEP_COACH_EMAIL,
    Role.LAB_OPERATOR: "operator@example.com",
}
STAFF_NAME_BY_ROLE = {
    Role.PROFESSIONAL: LISTING_BY_EMAIL[SLEEP_COACH_EMAIL].name,
    Role.LAB_OPERATOR: "Test Operator",
}


async def create_test_logins(database: Database, master_cipher: Cipher) -> None:
    async with database.begin_maintenance() as session:
        await session.execute(
            insert(Employer)
            .values(name=EMPLOYER_NAME, join_code=JOIN_CODE)
            .on_conflict_do_nothing()
        )
        await create_staff(
            session,
            master_cipher,
            email=EMAIL_BY_ROLE[Role.LAB_OPERATOR],
            name=STAFF_NAME_BY_ROLE[Role.LAB_OPERATOR],
            role=Role.LAB_OPERATOR,
            convert_member=True,
        )
        for email in LISTING_BY_EMAIL:
            await load_sample_professional(session, master_cipher, email)
