"""Per-member data keys, wrapped by the master key."""

import secrets
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.encryption.cipher import KEY_BYTES, Cipher, DecryptionError
from dayleaf.encryption.models import MasterKeyCheck, MemberKey

CHECK_CONTEXT = "master_key_check"
ROTATION_BATCH_SIZE = 1000
ROTATION_LOCK_ID = func.hashtext("dayleaf.master_key")
BLOCK_ROTATION = select(func.pg_advisory_xact_lock_shared(ROTATION_LOCK_ID))
SELECT_CHECK = select(MasterKeyCheck.ciphertext)
INSERT_KEY = (
    insert(MemberKey)
    .on_conflict_do_nothing()
    .returning(MemberKey.user_id)
    .execution_options(dml_strategy="raw")
)
SELECT_WRAPPED_KEY = select(MemberKey.wrapped_key).where(MemberKey.user_id == bindparam("user_id"))


class WrongMasterKeyError(Exception):
    def __init__(self) -> None:
        super().__init__("MASTER_KEY is not the key that this database is encrypted with.")


def _get_key_context(user_id: UUID) -> str:
    return f"member_key/{user_id}"


def unwrap_member_key(master_cipher: Cipher, user_id: UUID, wrapped_key: bytes) -> Cipher:
    return Cipher(master_cipher.decrypt(wrapped_key, _get_key_context(user_id)))


async def verify_master_key(session: AsyncSession, master_cipher: Cipher) -> None:
    """Raise WrongMasterKeyError unless the key is the database's. A new database adopts it.

    The shared lock blocks a rotation until the caller's transaction ends.
    """
    await session.execute(BLOCK_ROTATION)
    ciphertext = await session.scalar(SELECT_CHECK)
    if ciphertext is None:
        new_check = {"id": 1, "ciphertext": master_cipher.encrypt(b"", CHECK_CONTEXT)}
        await session.execute(insert(MasterKeyCheck).values(new_check).on_conflict_do_nothing())
        ciphertext = (await session.execute(SELECT_CHECK)).scalar_one()
    try:
        master_cipher.decrypt(ciphertext, CHECK_CONTEXT)
    except DecryptionError:
        raise WrongMasterKeyError from None


async def create_member_key(session: AsyncSession, master_cipher: Cipher, user_id: UUID) -> bytes:
    """Return a new wrapped key, or the one that a concurrent transaction created first."""
    # A process started before a rotation must not wrap a new key under the old master key.
    await verify_master_key(session, master_cipher)
    new_key = master_cipher.encrypt(secrets.token_bytes(KEY_BYTES), _get_key_context(user_id))
    if await session.scalar(INSERT_KEY, {"user_id": user_id, "wrapped_key": new_key}):
        return new_key
    return (await session.execute(SELECT_WRAPPED_KEY, {"user_id": user_id})).scalar_one()


async def load_member_cipher(session: AsyncSession, master_cipher: Cipher, user_id: UUID) -> Cipher:
    """Return the cipher for the member's data, creating its key on first use."""
    wrapped_key = await session.scalar(SELECT_WRAPPED_KEY, {"user_id": user_id})
    wrapped_key = wrapped_key or await create_member_key(session, master_cipher, user_id)
    return unwrap_member_key(master_cipher, user_id, wrapped_key)


async def load_member_ciphers(
    session: AsyncSession, master_cipher: Cipher, user_ids: Collection[UUID]
) -> dict[UUID, Cipher]:
    """Return the ciphers of those members whose key exists and is visible to the caller."""
    keys = await session.scalars(select(MemberKey).where(MemberKey.user_id.in_(user_ids)))
    return {
        key.user_id: unwrap_member_key(master_cipher, key.user_id, key.wrapped_key) for key in keys
    }


async def rotate_master_key(session: AsyncSession, old_cipher: Cipher, new_cipher: Cipher) -> int:
    """Rewrap every member key under `new_cipher` and return their count."""
    await session.execute(select(func.pg_advisory_xact_lock(ROTATION_LOCK_ID)))
    await verify_master_key(session, old_cipher)
    await session.execute(
        update(MasterKeyCheck).values(ciphertext=new_cipher.encrypt(b"", CHECK_CONTEXT))
    )
    key_count = 0
    member_keys = await session.stream_scalars(select(MemberKey))
    async for batch in member_keys.partitions(ROTATION_BATCH_SIZE):
        for member_key in batch:
            context = _get_key_context(member_key.user_id)
            data_key = old_cipher.decrypt(member_key.wrapped_key, context)
            member_key.wrapped_key = new_cipher.encrypt(data_key, context)
        await session.flush()
        key_count += len(batch)
    return key_count
