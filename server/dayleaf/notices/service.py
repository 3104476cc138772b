from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_current_time
from dayleaf.database import switch_user
from dayleaf.notices.models import Notice, NoticeKind
from dayleaf.notices.schemas import UpdateNotice
from dayleaf.push.dispatcher import queue_push
from dayleaf.push.gateway import PushPayload

TEXT_BY_KIND = {
    NoticeKind.VISIT_REMINDER: "Your visit is tomorrow.",
    NoticeKind.BOOKING_CHANGED: "There's an update to your booking.",
    NoticeKind.REPORT_READY: "Your report is ready.",
    NoticeKind.CONSULTATION_MESSAGE: "You have a new message.",
    NoticeKind.CONSULTATION_CLOSED: "A conversation was closed.",
}


async def send_notice(
    session: AsyncSession,
    user_id: UUID,
    kind: NoticeKind,
    resource_id: UUID,
    push_text: str | None = None,
) -> None:
    """Store a notice for user_id, who need not be the caller, and push it after the commit.

    It replaces an unread notice with the same kind and resource_id, under a new id.
    """
    renewed_values = {"id": uuid4(), "created_at": get_current_time()}
    async with switch_user(session, user_id):
        await session.execute(
            insert(Notice)
            .values(user_id=user_id, kind=kind, resource_id=resource_id, **renewed_values)
            .on_conflict_do_update(
                index_elements=[Notice.user_id, Notice.resource_id, Notice.kind],
                set_=renewed_values,
            )
        )
    queue_push(session, user_id, PushPayload(kind, resource_id, push_text or TEXT_BY_KIND[kind]))


async def withdraw_notices(
    session: AsyncSession, user_id: UUID, resource_id: UUID, *kinds: NoticeKind
) -> None:
    """Delete the unread notices of these kinds about resource_id."""
    async with switch_user(session, user_id):
        await session.execute(
            delete(Notice).where(
                Notice.user_id == user_id, Notice.resource_id == resource_id, Notice.kind.in_(kinds)
            )
        )


async def list_updates(session: AsyncSession, user_id: UUID, limit: int) -> list[UpdateNotice]:
    notices = await session.scalars(
        select(Notice)
        .where(Notice.user_id == user_id)
        .order_by(Notice.created_at.desc())
        .limit(limit)
    )
    return [UpdateNotice.model_validate(notice) for notice in notices]


async def dismiss_update(session: AsyncSession, user_id: UUID, notice_id: UUID) -> None:
    await session.execute(delete(Notice).where(Notice.user_id == user_id, Notice.id == notice_id))
