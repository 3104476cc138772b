"""The member's counter, key and erasures, which every sync reads in one statement."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.models import MemberKey
from dayleaf.encryption.service import create_member_key, unwrap_member_key
from dayleaf.sync.models import ModuleErasure, SyncCounter

SELECT_STATE = (
    select(
        SyncCounter.last_sequence,
        MemberKey.wrapped_key,
        ModuleErasure.module,
        ModuleErasure.erased_at,
    )
    .outerjoin(MemberKey, MemberKey.user_id == SyncCounter.user_id)
    .outerjoin(ModuleErasure, ModuleErasure.user_id == SyncCounter.user_id)
    .where(SyncCounter.user_id == bindparam("user_id"))
)


@dataclass(frozen=True)
class SyncState:
    user_id: UUID
    last_sequence: int
    wrapped_key: bytes | None
    erased_at_by_module: dict[str, datetime]

    async def load_cipher(self, session: AsyncSession, master_cipher: Cipher) -> Cipher:
        """Return the member's cipher. It costs statements only while the member has no key."""
        wrapped_key = self.wrapped_key or await create_member_key(
            session, master_cipher, self.user_id
        )
        return unwrap_member_key(master_cipher, self.user_id, wrapped_key)


async def load_sync_state(session: AsyncSession, user_id: UUID) -> SyncState:
    rows = (await session.execute(SELECT_STATE, {"user_id": user_id})).all()
    if not rows:
        return SyncState(user_id, last_sequence=0, wrapped_key=None, erased_at_by_module={})
    erased_at_by_module = {row.module: row.erased_at for row in rows if row.module}
    return SyncState(user_id, rows[0].last_sequence, rows[0].wrapped_key, erased_at_by_module)
