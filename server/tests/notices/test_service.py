from uuid import uuid4

import pytest
from sqlalchemy import select

from dayleaf.accounts.models import Account
from dayleaf.notices.models import NoticeKind
from dayleaf.notices.service import send_notice
from dayleaf.push.gateway import PushPayload
from tests.fixtures.push import list_updates

KIND = NoticeKind.CONSULTATION_MESSAGE
RESOURCE_ID = uuid4()


async def notify_member(app, member):
    async with app.state.database.begin_request() as session:
        await send_notice(session, member.user_id, KIND, RESOURCE_ID)


async def test_a_notice_is_pushed_only_after_the_commit(app, member, read_pushes):
    async with app.state.database.begin_request() as session:
        await send_notice(session, member.user_id, KIND, RESOURCE_ID)
        assert await read_pushes() == []

    expected_payload = PushPayload(KIND, RESOURCE_ID, "You have a new message.")
    assert await read_pushes() == [(member.user_id, expected_payload)]


async def test_a_rolled_back_notice_is_neither_pushed_nor_listed(app, member, read_pushes):
    async def notify_and_fail():
        async with app.state.database.begin_request() as session:
            await send_notice(session, member.user_id, KIND, RESOURCE_ID)
            raise LookupError

    with pytest.raises(LookupError):
        await notify_and_fail()

    assert (await read_pushes(), await list_updates(member)) == ([], [])


async def test_a_notice_outlasts_a_gateway_failure(app, member, push_gateway, read_pushes):
    push_gateway.error = ConnectionError()

    await notify_member(app, member)

    assert await read_pushes() == []
    assert len(await list_updates(member)) == 1


@pytest.mark.parametrize("push_gateway", [None])
async def test_without_a_gateway_the_notice_is_listed(app, member):
    await notify_member(app, member)

    [update] = await list_updates(member)
    assert (update["kind"], update["resource_id"]) == (KIND, str(RESOURCE_ID))


async def test_a_dismissed_notice_is_not_listed(app, member):
    await notify_member(app, member)
    [update] = await list_updates(member)

    await member.client.delete(f"/account/notices/updates/{update['id']}")

    assert await list_updates(member) == []


async def test_dismissing_a_replaced_notice_keeps_the_newer_one(app, member):
    await notify_member(app, member)
    [replaced] = await list_updates(member)
    await notify_member(app, member)

    await member.client.delete(f"/account/notices/updates/{replaced['id']}")

    assert len(await list_updates(member)) == 1


async def test_the_sender_stays_scoped_to_its_own_rows(database, member, create_caller):
    sender = await create_caller()

    async with database.begin_request(sender.user_id) as session:
        await send_notice(session, member.user_id, KIND, RESOURCE_ID)
        assert list(await session.scalars(select(Account.id))) == [sender.user_id]
