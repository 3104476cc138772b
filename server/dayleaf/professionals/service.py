from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.professionals.models import Professional
from dayleaf.professionals.schemas import Listing


async def list_professionals(session: AsyncSession) -> Sequence[Professional]:
    professionals = await session.scalars(
        select(Professional)
        .where(Professional.account_id.is_not(None))
        .order_by(Professional.specialty, ~Professional.available, Professional.name)
    )
    return professionals.all()


async def find_account_professional(session: AsyncSession, account_id: UUID) -> Professional | None:
    return await session.scalar(select(Professional).filter_by(account_id=account_id))


async def lock_professional(session: AsyncSession, professional_id: UUID) -> Professional:
    """Serialize new threads with a revocation. The lock is advisory: members cannot lock a row."""
    lock_id = func.hashtext(f"dayleaf.professionals.{professional_id}")
    await session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    professional = await session.get(Professional, professional_id, populate_existing=True)
    if professional is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No professional has the id {professional_id}.")
    return professional


async def save_listing(session: AsyncSession, account_id: UUID, listing: Listing) -> None:
    """Create or update the account's entry. An update keeps its availability and threads."""
    await session.execute(
        insert(Professional)
        .values(account_id=account_id, **listing.model_dump())
        .on_conflict_do_update(index_elements=[Professional.account_id], set_=listing.model_dump())
    )
