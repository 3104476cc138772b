"""A test login for each role, and an employer to join."""

from sqlalchemy.dialects.postgresql import insert

from dayleaf.accounts.models import Role
from dayleaf.database import Database
from dayleaf.employers.models import Employer
from dayleaf.encryption.cipher import Cipher
from dayleaf.staff.service import create_staff

EMPLOYER_NAME = "Evergreen"
JOIN_CODE = "EVERGREEN"
# The member's account is created by its first sign-in, and starts at onboarding.
EMAIL_BY_ROLE = {
    Role.MEMBER: "member@example.com",
    Role.PROFESSIONAL: "professional@example.com",
    Role.LAB_OPERATOR: "operator@example.com",
}
STAFF_NAME_BY_ROLE = {Role.PROFESSIONAL: "Test Professional", Role.LAB_OPERATOR: "Test Operator"}


async def create_test_logins(database: Database, master_cipher: Cipher) -> None:
    async with database.begin_maintenance() as session:
        await session.execute(
            insert(Employer)
            .values(name=EMPLOYER_NAME, join_code=JOIN_CODE)
            .on_conflict_do_nothing()
        )
        for role, name in STAFF_NAME_BY_ROLE.items():
            email = EMAIL_BY_ROLE[role]
            await create_staff(
                session, master_cipher, email=email, name=name, role=role, convert_member=True
            )
