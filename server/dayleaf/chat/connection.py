"""One socket. Each frame and event uses a short transaction that checks the session again."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import BaseModel, Field, ValidationError

from dayleaf.auth.caller import load_caller
from dayleaf.auth.tokens import TokenClaims
from dayleaf.chat.events import ConsultationEvent, Event, MessageEvent, ReadyEvent
from dayleaf.chat.frames import (
    AnyServerFrame,
    ClientFrame,
    ConsultationFrame,
    ErrorFrame,
    MessageFrame,
    PingFrame,
    PongFrame,
    ReadyFrame,
    SendFrame,
)
from dayleaf.chat.hub import ChatHub, enqueue_event
from dayleaf.clock import get_current_time
from dayleaf.consultations.content import describe_message
from dayleaf.consultations.messages import send_message
from dayleaf.consultations.models import Message
from dayleaf.consultations.participant import Participant, get_participant
from dayleaf.database import Database
from dayleaf.encryption.cipher import Cipher
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.middleware.request_limits import DEFAULT_MAX_BODY_BYTES
from dayleaf.rate_limits.service import RateLimiter

MAX_FRAME_BYTES = DEFAULT_MAX_BODY_BYTES
# These refuse one message. Any other error closes the socket.
MESSAGE_ERROR_CODES = {ErrorCode.NOT_FOUND, ErrorCode.CONSULTATION_CLOSED, ErrorCode.RATE_LIMITED}


class FrameReference(BaseModel):
    """The part of an invalid frame that lets the client match the error to its message."""

    client_id: UUID = Field(alias="clientId")


def describe_error(error: ApiError, client_id: UUID | None = None) -> ErrorFrame:
    retry_after = (error.headers or {}).get("Retry-After")
    return ErrorFrame(
        code=error.code,
        message=error.message,
        client_id=client_id,
        retry_after_seconds=int(retry_after) if retry_after else None,
    )


def _describe_invalid_frame(data: bytes, error: ValidationError) -> ErrorFrame:
    client_id = None
    with suppress(ValidationError):
        client_id = FrameReference.model_validate_json(data).client_id
    detail = error.errors()[0]
    message = f"{'.'.join(map(str, detail['loc'])) or 'frame'}: {detail['type']}"
    return describe_error(ApiError(ErrorCode.INVALID_REQUEST, message), client_id)


async def _load_message_frame(participant: Participant, event: MessageEvent) -> MessageFrame | None:
    """Return None if the thread was deleted, or is no longer the caller's, since the event."""
    try:
        consultation = await participant.load_consultation(event.consultation_id)
    except ApiError:
        return None
    key = (consultation.user_id, consultation.id, event.sequence)
    message = await participant.session.get_one(Message, key)
    cipher = await participant.load_cipher(consultation)
    return MessageFrame(consultation_id=consultation.id, message=describe_message(message, cipher))


@dataclass(frozen=True)
class ChatConnection:
    websocket: WebSocket
    claims: TokenClaims
    database: Database
    master_cipher: Cipher
    limiter: RateLimiter

    async def serve(self, hub: ChatHub) -> None:
        """Run until an exception: WebSocketDisconnect, or the reason to close the socket."""
        async with self._begin_transaction() as participant:
            user_id = participant.caller.user_id
        with hub.subscribe(user_id) as queue:
            tasks = [
                asyncio.create_task(self._receive_frames(queue)),
                asyncio.create_task(self._deliver_events(queue)),
                asyncio.create_task(self._wait_for_expiry()),
            ]
            try:
                await asyncio.gather(*tasks)
            finally:
                for task in tasks:
                    task.cancel()
                await asyncio.gather(*tasks, return_exceptions=True)

    @asynccontextmanager
    async def _begin_transaction(self) -> AsyncIterator[Participant]:
        async with self.database.begin_request(self.claims.user_id) as session:
            caller = await load_caller(session, self.claims)
            yield await get_participant(caller, session, self.master_cipher)

    async def _send_frame(self, frame: AnyServerFrame) -> None:
        await self.websocket.send_text(frame.model_dump_json())

    async def _wait_for_expiry(self) -> None:
        await asyncio.sleep((self.claims.expires_at - get_current_time()).total_seconds())
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The session token has expired.")

    async def _receive_data(self) -> bytes:
        received = await self.websocket.receive()
        if received["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(received["code"])
        data: bytes = received.get("bytes") or (received.get("text") or "").encode()
        if len(data) > MAX_FRAME_BYTES:
            message = f"The frame exceeds {MAX_FRAME_BYTES} bytes."
            raise ApiError(ErrorCode.REQUEST_TOO_LARGE, message)
        return data

    async def _receive_frames(self, queue: asyncio.Queue[Event]) -> None:
        while True:
            data = await self._receive_data()
            try:
                frame = ClientFrame.model_validate_json(data).root
            except ValidationError as error:
                await self._send_frame(_describe_invalid_frame(data, error))
                continue
            if isinstance(frame, PingFrame):
                await self._send_frame(PongFrame())
            else:
                await self._store_message(frame, queue)

    async def _store_message(self, frame: SendFrame, queue: asyncio.Queue[Event]) -> None:
        client_id = frame.client_id or uuid4()
        try:
            async with self._begin_transaction() as sender:
                sent = await send_message(
                    sender, self.limiter, frame.consultation_id, client_id, frame.body
                )
        except ApiError as error:
            if error.code not in MESSAGE_ERROR_CODES:
                raise
            await self._send_frame(describe_error(error, frame.client_id))
            return
        # A duplicate is not broadcast again, but its sender still awaits the acknowledgement.
        if sent.is_duplicate:
            event = MessageEvent(
                user_ids=[self.claims.user_id],
                consultation_id=frame.consultation_id,
                sequence=sent.message.sequence,
            )
            enqueue_event(queue, event)

    async def _deliver_events(self, queue: asyncio.Queue[Event]) -> None:
        while True:
            # The frame is sent after the transaction, so a slow client holds no connection.
            if frame := await self._load_frame(await queue.get()):
                await self._send_frame(frame)

    async def _load_frame(self, event: Event) -> AnyServerFrame | None:
        async with self._begin_transaction() as participant:
            match event:
                case MessageEvent():
                    return await _load_message_frame(participant, event)
                case ConsultationEvent():
                    return ConsultationFrame(consultation_id=event.consultation_id)
                case ReadyEvent():
                    return ReadyFrame()
                case _:
                    # A SessionEvent needs only the check that began the transaction.
                    return None
