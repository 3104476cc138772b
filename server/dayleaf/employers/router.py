from fastapi import APIRouter

from dayleaf.accounts.schemas import Account
from dayleaf.accounts.service import describe_account
from dayleaf.auth.caller import CallerTransaction, CurrentMember
from dayleaf.employers import service
from dayleaf.employers.schemas import JoinRequest
from dayleaf.rate_limits.service import ClientRateLimiter

router = APIRouter(tags=["employer"])


@router.post("/profile/join")
async def join_employer(
    body: JoinRequest, member: CurrentMember, session: CallerTransaction, limiter: ClientRateLimiter
) -> Account:
    """Join an employer, replacing the current one. A wrong code changes nothing."""
    account = await service.join_employer(session, limiter, member.user_id, body.code)
    return await describe_account(session, account)


@router.post("/profile/leave")
async def leave_employer(member: CurrentMember, session: CallerTransaction) -> Account:
    return await describe_account(session, await service.leave_employer(session, member.user_id))
