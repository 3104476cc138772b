"""The JSON frames of the chat socket. Their own fields are camelCase; `message` is as in REST."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import FastAPI
from pydantic import BaseModel, ConfigDict, Field, RootModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from dayleaf.consultations.schemas import Message, MessageBody
from dayleaf.errors import ErrorCode


class Frame(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class SendFrame(Frame):
    type: Literal["message"]
    consultation_id: UUID
    body: MessageBody
    client_id: UUID | None = Field(None, description="Without it, a resend is a new message.")


class PingFrame(Frame):
    type: Literal["ping"]


class ClientFrame(RootModel[Annotated[SendFrame | PingFrame, Field(discriminator="type")]]):
    """A frame that the client sends on /chat."""


class ReadyFrame(Frame):
    """Live delivery starts or resumes here. Catch up on every one of these frames."""

    type: Literal["ready"] = "ready"


class MessageFrame(Frame):
    """A stored message, or the new state of a withdrawn summary. Replace by `message.id`."""

    type: Literal["message"] = "message"
    consultation_id: UUID
    message: Message


class ConsultationFrame(Frame):
    """The thread was started or closed, or the caller read it on some device."""

    type: Literal["consultation"] = "consultation"
    consultation_id: UUID


class PongFrame(Frame):
    type: Literal["pong"] = "pong"


class ErrorFrame(Frame):
    type: Literal["error"] = "error"
    code: ErrorCode
    message: str
    client_id: UUID | None = Field(description="That of the refused frame.")
    retry_after_seconds: int | None


AnyServerFrame = ReadyFrame | MessageFrame | ConsultationFrame | PongFrame | ErrorFrame


class ServerFrame(RootModel[Annotated[AnyServerFrame, Field(discriminator="type")]]):
    """A frame that the server sends on /chat."""


def add_frame_schemas(app: FastAPI) -> None:
    """Add the frames to the OpenAPI components. OpenAPI cannot describe a WebSocket route."""
    create_document = app.openapi

    def create_document_with_frames() -> dict[str, object]:
        document = create_document()
        _, frame_schemas = models_json_schema(
            [(ClientFrame, "validation"), (ServerFrame, "serialization")],
            ref_template="#/components/schemas/{model}",
        )
        for name, schema in frame_schemas["$defs"].items():
            document["components"]["schemas"].setdefault(name, schema)
        return document

    app.openapi = create_document_with_frames  # type: ignore[method-assign]
