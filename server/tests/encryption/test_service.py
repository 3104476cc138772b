import asyncio
import base64
from uuid import uuid4

import pytest
from pydantic import ValidationError
from sqlalchemy import select

from dayleaf.accounts.models import Account
from dayleaf.app import create_app
from dayleaf.encryption.cipher import DecryptionError, parse_master_key
from dayleaf.encryption.models import MemberKey
from dayleaf.encryption.service import WrongMasterKeyError, load_member_cipher
from dayleaf.mood.entities import MOOD_ENTRY
from dev.settings import create_dev_settings
from tests.fixtures.app import create_client
from tests.sync.helpers import create_mood_change, get_key, pull_data, push_changes

NEW_KEY = base64.b64encode(bytes(range(32))).decode()


@pytest.fixture
async def new_key_app(database_url, outbox):
    app = create_app(create_dev_settings(database_url=database_url, master_key=NEW_KEY), outbox)
    yield app
    await app.state.database.close()


async def load_cipher(app, caller):
    async with app.state.database.begin_request(caller.user_id) as session:
        return await load_member_cipher(session, app.state.master_cipher, caller.user_id)


@pytest.mark.parametrize("master_key", ["change-me", base64.b64encode(b"k" * 16).decode()])
def test_a_master_key_must_be_32_bytes_in_base64(master_key):
    with pytest.raises(ValidationError, match="32 bytes in base64"):
        create_dev_settings(master_key=master_key)


async def test_a_wrong_master_key_fails_startup(member, new_key_app):
    await push_changes(member, create_mood_change())

    with pytest.raises(WrongMasterKeyError):
        async with new_key_app.router.lifespan_context(new_key_app):
            pass


async def test_each_member_has_a_different_key(app, member, create_caller):
    ciphertext = (await load_cipher(app, member)).encrypt(b"journal", "context")
    other_cipher = await load_cipher(app, await create_caller())

    with pytest.raises(DecryptionError):
        other_cipher.decrypt(ciphertext, "context")


async def test_concurrent_first_uses_share_one_key(app, member):
    first, *others = await asyncio.gather(*(load_cipher(app, member) for _ in range(4)))

    ciphertext = first.encrypt(b"journal", "context")

    assert [cipher.decrypt(ciphertext, "context") for cipher in others] == [b"journal"] * 3


async def test_a_ciphertext_copied_to_another_row_does_not_decrypt(app, database, member):
    source, target = create_mood_change(), create_mood_change()
    await push_changes(member, source, target)
    columns = MOOD_ENTRY.table.c
    async with database.begin_maintenance() as session:
        ciphertext = await session.scalar(
            select(columns.encrypted_fields).where(columns.id == source["id"])
        )
    cipher = await load_cipher(app, member)

    assert MOOD_ENTRY.decrypt_fields(cipher, source["id"], ciphertext).startswith(b'{"tags"')
    with pytest.raises(DecryptionError):
        MOOD_ENTRY.decrypt_fields(cipher, target["id"], ciphertext)


async def test_rows_are_readable_with_the_new_key_after_rotation(run_command, member, new_key_app):
    change = create_mood_change()
    await push_changes(member, change)

    result = await run_command("rotate-master-key", NEW_MASTER_KEY=NEW_KEY)

    member.client = create_client(new_key_app, member.session_token)
    assert result.output.startswith("Rewrapped 1 member keys.")
    assert await pull_data(member) == {get_key(change): change["data"]}


async def test_the_old_key_cannot_wrap_a_new_member_key_after_rotation(app, run_command, member):
    await run_command("rotate-master-key", NEW_MASTER_KEY=NEW_KEY)

    with pytest.raises(WrongMasterKeyError):
        await load_cipher(app, member)


async def test_rotation_rewraps_more_keys_than_one_batch(app, database, run_command):
    user_ids = [uuid4() for _ in range(1001)]
    master_cipher = app.state.master_cipher
    async with database.begin_maintenance() as session:
        session.add_all(Account(id=user_id, email=f"{user_id}@example.com") for user_id in user_ids)
        await session.flush()
        for user_id in user_ids:
            wrapped_key = master_cipher.encrypt(user_id.bytes, f"member_key/{user_id}")
            session.add(MemberKey(user_id=user_id, wrapped_key=wrapped_key))

    await run_command("rotate-master-key", NEW_MASTER_KEY=NEW_KEY)

    async with database.begin_maintenance() as session:
        member_keys = (await session.scalars(select(MemberKey))).all()
    new_cipher = parse_master_key(NEW_KEY)
    assert {
        new_cipher.decrypt(key.wrapped_key, f"member_key/{key.user_id}") for key in member_keys
    } == {user_id.bytes for user_id in user_ids}


@pytest.mark.parametrize(
    ("environment", "expected_message"),
    [
        ({"MASTER_KEY": NEW_KEY, "NEW_MASTER_KEY": NEW_KEY}, "MASTER_KEY is not the key"),
        ({"NEW_MASTER_KEY": "short"}, "NEW_MASTER_KEY: must be 32 bytes"),
    ],
)
async def test_rotation_with_a_wrong_key_changes_nothing(
    run_command, member, environment, expected_message
):
    change = create_mood_change()
    await push_changes(member, change)

    result = await run_command("rotate-master-key", **environment)

    assert (result.exit_code, expected_message in result.output) == (1, True)
    assert await pull_data(member) == {get_key(change): change["data"]}
