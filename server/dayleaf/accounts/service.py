from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts import schemas
from dayleaf.accounts.models import Account
from dayleaf.database import set_lookup_key, set_user_id
from dayleaf.employers.models import Employer
from dayleaf.profile.service import has_profile


async def lock_account(session: AsyncSession, user_id: UUID) -> Account:
    """Load the account for modification. FOR NO KEY UPDATE does not block inserts of its rows."""
    return await session.get_one(
        Account, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def enter_account(session: AsyncSession, email: str) -> Account | None:
    """Lock the account with this address, and scope the rest of the transaction to it."""
    await set_lookup_key(session, email)
    user_id = await session.scalar(select(Account.id).where(Account.email == email))
    if user_id is None:
        return None
    await set_user_id(session, user_id)
    account = await lock_account(session, user_id)
    # The address can change while this transaction waits for the lock.
    return account if account.email == email else None


async def enter_or_create_account(session: AsyncSession, email: str) -> Account:
    while (account := await enter_account(session, email)) is None:
        user_id = uuid4()
        await set_user_id(session, user_id)
        await session.execute(
            insert(Account).values(id=user_id, email=email).on_conflict_do_nothing()
        )
    return account


async def describe_account(session: AsyncSession, account: Account) -> schemas.Account:
    employer_name = await session.scalar(
        select(Employer.name).where(Employer.id == account.employer_id, Employer.active)
    )
    return schemas.Account(
        id=account.id,
        email=account.email,
        role=account.role,
        employer_name=employer_name,
        has_profile=await has_profile(session, account.id),
        protection=account.protection,
        deletion_requested_at=account.deletion_requested_at,
        removal_at=account.removal_at,
    )
