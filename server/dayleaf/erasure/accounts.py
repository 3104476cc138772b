"""Deletion of a whole account, after a grace period."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import DELETION_GRACE_PERIOD, Account
from dayleaf.auth.models import SignInToken
from dayleaf.auth.sessions import revoke_all_sessions
from dayleaf.bookings.deletion import (
    cancel_upcoming_bookings,
    refund_missed_collections,
    retain_payments,
)
from dayleaf.clock import get_current_time
from dayleaf.consultations.service import close_member_consultations


async def request_deletion(session: AsyncSession, account: Account) -> datetime:
    """Sign every device out and return the removal time, which a repeated request keeps."""
    account.deletion_requested_at = account.deletion_requested_at or get_current_time()
    await cancel_upcoming_bookings(session, [account.id])
    await close_member_consultations(session, account.id)
    await revoke_all_sessions(session, account.id)
    return account.deletion_requested_at + DELETION_GRACE_PERIOD


async def remove_deleted_accounts(session: AsyncSession) -> None:
    """Delete the accounts whose grace period is over. Foreign keys cascade to their rows."""
    is_due = Account.deletion_requested_at <= get_current_time() - DELETION_GRACE_PERIOD
    # The lock keeps a concurrent restore from saving an account whose payments were retained.
    due_query = select(Account.id).where(is_due).with_for_update(key_share=True)
    user_ids = (await session.scalars(due_query)).all()
    # The lab can have moved a missed collection to a future slot since the request.
    await cancel_upcoming_bookings(session, user_ids)
    await refund_missed_collections(session, user_ids)
    await retain_payments(session, user_ids)
    due_emails = select(Account.email).where(Account.id.in_(user_ids))
    await session.execute(delete(SignInToken).where(SignInToken.email.in_(due_emails)))
    await session.execute(delete(Account).where(Account.id.in_(user_ids)))
