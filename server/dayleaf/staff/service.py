"""Staff roles. They are granted and revoked only here, by the CLI."""

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Role
from dayleaf.accounts.service import enter_account, enter_or_create_account
from dayleaf.auth.sessions import revoke_all_sessions
from dayleaf.consultations.service import close_member_consultations, revoke_professional
from dayleaf.encryption.cipher import Cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.professionals.schemas import Listing
from dayleaf.professionals.service import save_listing
from dayleaf.profile.service import create_default_profile, has_profile


async def create_staff(
    session: AsyncSession,
    master_cipher: Cipher,
    *,
    email: str,
    name: str,
    role: Role,
    specialty: str = "",
    bio: str = "",
    convert_member: bool = False,
) -> None:
    """Create or update the account. A professional needs `specialty` and `bio`."""
    account = await enter_or_create_account(session, email)
    is_onboarded_member = account.role is Role.MEMBER and await has_profile(session, account.id)
    if is_onboarded_member and not convert_member:
        raise ApiError(
            ErrorCode.EMAIL_TAKEN,
            f"{email} is a member, and staff have no member screens."
            " Use another address, or pass --convert-member.",
        )
    if account.role not in (Role.MEMBER, role):
        # The devices may have cached members' data that the new role must not read.
        await revoke_all_sessions(session, account.id)
    account.role = role
    account.employer_id = None
    await create_default_profile(session, master_cipher, account.id, name)
    await close_member_consultations(session, account.id)
    if role is Role.PROFESSIONAL:
        await save_listing(session, account.id, Listing(name=name, specialty=specialty, bio=bio))
    else:
        await revoke_professional(session, account.id)


async def revoke_staff(session: AsyncSession, email: str) -> None:
    """Make the account a member, and wipe its devices, which may have cached members' data."""
    account = await enter_account(session, email)
    if account is None or account.role is Role.MEMBER:
        raise ApiError(ErrorCode.NOT_FOUND, f"No staff account has the address {email}.")
    account.role = Role.MEMBER
    await revoke_professional(session, account.id)
    await revoke_all_sessions(session, account.id)
