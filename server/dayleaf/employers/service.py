from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Account, MailboxKind
from dayleaf.accounts.service import lock_account
from dayleaf.codes import generate_code
from dayleaf.database import set_lookup_key
from dayleaf.employers.models import Employer
from dayleaf.errors import ApiError, CountedAttemptError, ErrorCode
from dayleaf.rate_limits.service import RateLimit, RateLimiter

JOIN_CODE_LENGTH = 10
JOIN_FAILURE_LIMIT = RateLimit("employer_codes_per_account", max_count=10)
MIN_REPORTED_ENROLMENT = 10
ENROLMENT_ROUNDING = 5


async def join_employer(
    session: AsyncSession, limiter: RateLimiter, user_id: UUID, join_code: str
) -> Account:
    async with (
        limiter.limit_client_failures(session),
        limiter.limit_failures(session, JOIN_FAILURE_LIMIT, str(user_id)),
    ):
        await set_lookup_key(session, join_code)
        employer_id = await session.scalar(
            select(Employer.id).where(Employer.join_code == join_code, Employer.active)
        )
        if employer_id is None:
            raise CountedAttemptError(
                ErrorCode.EMPLOYER_CODE_INVALID, "The employer code is unknown or inactive."
            )
    account = await lock_account(session, user_id)
    account.employer_id = employer_id
    if account.mailbox_kind is MailboxKind.UNKNOWN:
        account.mailbox_kind = MailboxKind.WORK
    return account


async def leave_employer(session: AsyncSession, user_id: UUID) -> Account:
    """Clear the sponsorship. Protection stays, because the employer still controls the mailbox."""
    account = await lock_account(session, user_id)
    account.employer_id = None
    return account


async def create_employer(session: AsyncSession, name: str) -> Employer:
    if not name.strip():
        raise ApiError(ErrorCode.INVALID_REQUEST, "The employer name is empty.")
    employer = Employer(name=name.strip(), join_code=generate_code(JOIN_CODE_LENGTH))
    session.add(employer)
    await session.flush()
    return employer


async def list_employers(session: AsyncSession) -> list[Employer]:
    return list(await session.scalars(select(Employer).order_by(Employer.name)))


async def get_active_employer(session: AsyncSession, employer_id: UUID) -> Employer:
    employer = await session.get(Employer, employer_id)
    if employer is None or not employer.active:
        raise ApiError(ErrorCode.NOT_FOUND, f"No active employer has the id {employer_id}.")
    return employer


async def rotate_join_code(session: AsyncSession, employer_id: UUID) -> Employer:
    employer = await get_active_employer(session, employer_id)
    employer.join_code = generate_code(JOIN_CODE_LENGTH)
    return employer


async def deactivate_employer(session: AsyncSession, employer_id: UUID) -> Employer:
    employer = await get_active_employer(session, employer_id)
    employer.active = False
    await session.execute(
        update(Account).where(Account.employer_id == employer_id).values(employer_id=None)
    )
    return employer


async def count_enrolment(session: AsyncSession, employer_id: UUID) -> int | None:
    """Return the rounded-down member count, or None if it is below MIN_REPORTED_ENROLMENT."""
    await get_active_employer(session, employer_id)
    result = await session.execute(select(func.count()).where(Account.employer_id == employer_id))
    member_count = result.scalar_one()
    if member_count < MIN_REPORTED_ENROLMENT:
        return None
    return member_count - member_count % ENROLMENT_ROUNDING
