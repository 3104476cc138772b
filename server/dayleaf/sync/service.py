from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.caller import Caller
from dayleaf.clock import get_current_time
from dayleaf.encryption.cipher import Cipher
from dayleaf.entities import ENTITIES_BY_MODULE
from dayleaf.sync.pull import PullWindow, pull_rows, render_change
from dayleaf.sync.push import Push
from dayleaf.sync.schemas import Erasure, SyncRequest, SyncSummary
from dayleaf.sync.state import SyncState, load_sync_state
from dayleaf.sync.writer import RowWriter


async def sync_device(
    session: AsyncSession,
    master_cipher: Cipher,
    caller: Caller,
    request: SyncRequest,
    database_epoch: int,
) -> bytes:
    """Push, then pull, and return the JSON of a SyncResponse."""
    push = Push(request.changes, caller.device_id, get_current_time())
    if push.has_valid_changes:
        writer = await RowWriter.acquire_lock(session, master_cipher, caller.user_id)
        await push.apply_changes(writer)
        state, last_sequence = writer.initial_state, writer.last_sequence
    else:
        state = await load_sync_state(session, caller.user_id)
        last_sequence = state.last_sequence

    # A cursor ahead of the counter predates a database restore, so the device starts over.
    cursor = request.cursor if request.cursor <= state.last_sequence else 0
    changes = []
    if push.winner_sequences or cursor + push.written_row_count < last_sequence:
        window = PullWindow(
            caller.user_id, caller.device_id, cursor, state.last_sequence, last_sequence
        )
        rows, cursor = await pull_rows(session, window, push.winner_sequences)
        cipher = await state.load_cipher(session, master_cipher)
        changes = [render_change(row, cipher) for row in rows]
    else:
        # Every row after the cursor is one that this request pushed.
        cursor = last_sequence

    summary = SyncSummary(
        server_time=get_current_time(),
        database_epoch=database_epoch,
        results=push.results,
        erasures=_list_erasures(state),
        cursor=cursor,
        has_more=cursor < last_sequence,
    )
    # Appends the changes to the summary's object, without parsing them.
    return b'%b,"changes":[%b]}' % (to_json(summary).removesuffix(b"}"), b",".join(changes))


def _list_erasures(state: SyncState) -> list[Erasure]:
    return [
        Erasure(module=module, entities=[entity.name for entity in entities], erased_at=erased_at)
        for module, entities in ENTITIES_BY_MODULE.items()
        if (erased_at := state.erased_at_by_module.get(module))
    ]
