from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.caller import Caller
from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.encryption.service import load_member_cipher
from dayleaf.sync.models import SyncCounter
from dayleaf.sync.pull import PullWindow, pull_rows, render_change
from dayleaf.sync.push import Push
from dayleaf.sync.reader import merge_json_objects
from dayleaf.sync.schemas import ChangeResult, SyncRequest, SyncSummary
from dayleaf.sync.writer import RowWriter

SELECT_LAST_SEQUENCE = select(SyncCounter.last_sequence).where(
    SyncCounter.user_id == bindparam("user_id")
)


async def sync_device(
    session: AsyncSession,
    master_cipher: Cipher,
    caller: Caller,
    request: SyncRequest,
    database_epoch: int,
) -> str:
    """Push, then pull, and return the JSON of a SyncResponse."""
    user_id = caller.user_id
    push = Push(request.changes, caller.device_id, get_current_time())
    if push.has_valid_changes:
        writer = await RowWriter.acquire_lock(session, master_cipher, user_id)
        cipher = writer.cipher
        sequence_before_push = writer.last_sequence
        await push.apply_changes(writer)
        last_sequence = writer.last_sequence
    else:
        last_sequence = await session.scalar(SELECT_LAST_SEQUENCE, {"user_id": user_id}) or 0
        if request.cursor == last_sequence:
            return _render_response(database_epoch, push.results, [], last_sequence, has_more=False)
        cipher = await load_member_cipher(session, master_cipher, user_id)
        sequence_before_push = last_sequence

    # A cursor ahead of the counter predates a database restore, so the device starts over.
    cursor = request.cursor if request.cursor <= sequence_before_push else 0
    window = PullWindow(user_id, caller.device_id, cursor, sequence_before_push, last_sequence)
    rows, cursor = await pull_rows(session, window, push.winner_sequences)
    changes = [render_change(row, cipher) for row in rows]
    return _render_response(
        database_epoch, push.results, changes, cursor, has_more=cursor < last_sequence
    )


def _render_response(
    database_epoch: int,
    results: list[ChangeResult],
    changes: Sequence[str],
    cursor: int,
    *,
    has_more: bool,
) -> str:
    summary = SyncSummary(
        server_time=get_current_time(),
        database_epoch=database_epoch,
        results=results,
        cursor=cursor,
        has_more=has_more,
    )
    return merge_json_objects(summary.model_dump_json(), f'{{"changes":[{",".join(changes)}]}}')
