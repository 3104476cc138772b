import base64

import pytest
from pydantic import ValidationError
from sqlalchemy import select

from dayleaf.app import create_app
from dayleaf.encryption.cipher import Cipher, DecryptionError
from dayleaf.encryption.service import WrongMasterKeyError, load_member_cipher, rotate_master_key
from dayleaf.mood.entities import MOOD_ENTRY
from dev.settings import create_dev_settings
from tests.fixtures.app import create_client
from tests.sync.helpers import create_mood_change, get_key, pull_data, push_changes

NEW_KEY = b"n" * 32


@pytest.fixture
async def new_key_app(database_url, outbox):
    master_key = base64.b64encode(NEW_KEY).decode()
    app = create_app(create_dev_settings(database_url=database_url, master_key=master_key), outbox)
    yield app
    await app.state.database.close()


async def rotate_to_new_key(app):
    async with app.state.database.begin_maintenance() as session:
        return await rotate_master_key(session, app.state.master_cipher, Cipher(NEW_KEY))


async def load_cipher(app, caller):
    async with app.state.database.begin_request(caller.user_id) as session:
        return await load_member_cipher(session, app.state.master_cipher, caller.user_id)


@pytest.mark.parametrize("master_key", ["change-me", base64.b64encode(b"k" * 16).decode()])
def test_a_master_key_must_be_32_bytes_in_base64(master_key):
    with pytest.raises(ValidationError, match="32 bytes in base64"):
        create_dev_settings(master_key=master_key)


async def test_a_wrong_master_key_stops_the_start(member, new_key_app):
    await push_changes(member, create_mood_change())

    with pytest.raises(WrongMasterKeyError):
        async with new_key_app.router.lifespan_context(new_key_app):
            pass


async def test_each_member_has_a_different_key(app, member, create_caller):
    ciphertext = (await load_cipher(app, member)).encrypt(b"journal", "context")
    other_cipher = await load_cipher(app, await create_caller())

    with pytest.raises(DecryptionError):
        other_cipher.decrypt(ciphertext, "context")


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


async def test_rows_are_readable_with_the_new_key_after_rotation(app, member, new_key_app):
    change = create_mood_change()
    await push_changes(member, change)

    key_count = await rotate_to_new_key(app)

    member.client = create_client(new_key_app, member.session_token)
    assert (key_count, await pull_data(member)) == (1, {get_key(change): change["data"]})


async def test_the_old_key_cannot_wrap_a_new_member_key_after_rotation(app, member):
    await rotate_to_new_key(app)

    with pytest.raises(WrongMasterKeyError):
        await load_cipher(app, member)
