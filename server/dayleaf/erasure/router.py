from fastapi import APIRouter

from dayleaf.accounts.schemas import Account
from dayleaf.accounts.service import describe_account, lock_account
from dayleaf.auth.caller import CallerTransaction, CurrentCaller, CurrentMember
from dayleaf.dependencies import MasterCipher
from dayleaf.erasure.accounts import request_deletion
from dayleaf.erasure.modules import erase_module
from dayleaf.erasure.schemas import ModuleErasureRequest, ModuleErasureResult, ScheduledDeletion

router = APIRouter(prefix="/account", tags=["privacy"])


@router.post("/erase")
async def erase_module_records(
    body: ModuleErasureRequest,
    caller: CurrentCaller,
    session: CallerTransaction,
    master_cipher: MasterCipher,
) -> ModuleErasureResult:
    """Erase one module's records. Every device receives the erasure at its next sync."""
    # Staff may call it, because a former member's device repeats its erasures after a restore.
    erased_count = await erase_module(
        session, master_cipher, caller.user_id, body.module, body.erased_at
    )
    return ModuleErasureResult(erased_count=erased_count)


@router.post("/delete")
async def delete_account(member: CurrentMember, session: CallerTransaction) -> ScheduledDeletion:
    """Cancel upcoming bookings, sign every device out, and schedule the account's removal."""
    account = await lock_account(session, member.user_id)
    return ScheduledDeletion(removal_at=await request_deletion(session, account))


@router.post("/restore")
async def restore_account(member: CurrentMember, session: CallerTransaction) -> Account:
    """Undo a deletion request."""
    account = await lock_account(session, member.user_id)
    account.deletion_requested_at = None
    return await describe_account(session, account)
