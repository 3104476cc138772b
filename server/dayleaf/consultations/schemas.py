from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints, model_validator

from dayleaf.consultations.models import CloseReason, ConsultationStatus, MessageKind, Party
from dayleaf.consultations.summaries import SharedSummary
from dayleaf.professionals.schemas import Professional

MAX_BODY_LENGTH = 4000
MAX_INTEGER = 2**31 - 1

MessageBody = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_BODY_LENGTH)
]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_INTEGER)]


class Message(BaseModel):
    id: UUID
    consultation_id: UUID
    sequence: int = Field(description="1 for a thread's first message, rising by 1 with no gap.")
    client_id: UUID
    sender: Party
    kind: MessageKind
    body: str | None = Field(description="Set when `kind` is `text`.")
    summary: SharedSummary | None = Field(description="Set when `kind` is `summary`.")
    sent_at: datetime


class MessagePreview(BaseModel):
    sequence: int
    sender: Party
    kind: MessageKind
    body: str | None = Field(description="The first 120 characters of a text.")
    sent_at: datetime


class Consultation(BaseModel):
    id: UUID
    status: ConsultationStatus
    close_reason: CloseReason | None
    professional: Professional
    member_name: str = Field(description="The member's name when the thread started.")
    created_at: datetime
    closed_at: datetime | None
    waiting_since: datetime | None = Field(
        description="The time of the member's oldest unanswered message."
    )
    last_message: MessagePreview | None
    read_sequence: int = Field(description="The newest message that the caller has read.")
    unread_count: int = Field(description="The other party's messages after `read_sequence`.")


class ConsultationPage(BaseModel):
    consultations: list[Consultation]
    next_offset: int | None
    unread_count: int = Field(description="Over every page of this list.")


class PageQuery(BaseModel):
    offset: int = Field(0, ge=0, le=MAX_INTEGER)
    limit: int = Field(50, ge=1, le=200)


class InboxQuery(PageQuery):
    status: ConsultationStatus = ConsultationStatus.OPEN


class MessageQuery(BaseModel):
    after: SequenceNumber | None = Field(None, description="Return the messages that follow.")
    before: SequenceNumber | None = Field(None, description="Return the messages that precede.")
    limit: int = Field(50, ge=1, le=200)

    @model_validator(mode="after")
    def check_direction(self) -> Self:
        if self.after is not None and self.before is not None:
            raise ValueError("after and before exclude each other")
        return self


class MessagePage(BaseModel):
    messages: list[Message] = Field(description="Always in ascending sequence.")
    has_more: bool = Field(description="Newer messages remain with `after`, otherwise older ones.")
    withdrawn_ids: list[UUID] = Field(description="Every withdrawn summary of the thread.")


class StartRequest(BaseModel):
    professional_id: UUID


class MessageRequest(BaseModel):
    client_id: UUID
    body: MessageBody


class SummaryRequest(BaseModel):
    client_id: UUID
    summary: SharedSummary


class ReadRequest(BaseModel):
    sequence: SequenceNumber
