from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.profile.entities import PROFILE, PROFILE_ID, ProfileData
from dayleaf.sync.reader import build_page_query, load_page, render_data
from dayleaf.sync.writer import SERVER_DEVICE_ID, RowWrite, RowWriter, get_current_stamp

SELECT_PROFILE = build_page_query([PROFILE], lambda table: ~table.c.is_deleted)


async def load_profile(
    session: AsyncSession, master_cipher: Cipher, user_id: UUID
) -> ProfileData | None:
    rows = (await load_page(session, SELECT_PROFILE, {"user_id": user_id})).rows
    if not rows:
        return None
    cipher = await load_member_cipher(session, master_cipher, user_id)
    return ProfileData.model_validate_json(render_data(rows[0], cipher))


async def has_profile(session: AsyncSession, user_id: UUID) -> bool:
    columns = PROFILE.table.c
    result = await session.execute(
        select(exists().where(columns.user_id == user_id, ~columns.is_deleted))
    )
    return result.scalar_one()


async def create_default_profile(
    session: AsyncSession, master_cipher: Cipher, user_id: UUID, name: str
) -> None:
    """Give an account that skips onboarding a profile, unless it already has one."""
    writer = await RowWriter.acquire_lock(session, master_cipher, user_id)
    if await has_profile(session, user_id):
        return
    data = ProfileData(
        name=name,
        birth_year=None,
        units="metric",
        modules=[],
        cycle_enabled=False,
        theme="system",
        disclaimer_accepted_at=None,
    )
    row = RowWrite(PROFILE_ID, get_current_stamp(), data)
    await writer.write_rows(PROFILE, [row], SERVER_DEVICE_ID)
