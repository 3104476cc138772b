"""Encryption of a thread's contents, under the member's key."""

from uuid import UUID

from dayleaf.consultations import schemas
from dayleaf.consultations.models import Consultation, Message, MessageKind
from dayleaf.consultations.summaries import SharedSummary
from dayleaf.encryption.cipher import Cipher

Content = str | SharedSummary


def _get_name_context(consultation_id: UUID) -> str:
    return f"consultation/{consultation_id}/member_name"


def _get_message_context(message: Message) -> str:
    return f"consultation/{message.consultation_id}/message/{message.sequence}/{message.sender}"


def encrypt_member_name(name: str, consultation_id: UUID, cipher: Cipher) -> bytes:
    return cipher.encrypt(name.encode(), _get_name_context(consultation_id))


def read_member_name(consultation: Consultation, cipher: Cipher) -> str:
    context = _get_name_context(consultation.id)
    return cipher.decrypt(consultation.encrypted_member_name, context).decode()


def write_content(message: Message, content: Content, cipher: Cipher) -> None:
    message.kind = MessageKind.TEXT if isinstance(content, str) else MessageKind.SUMMARY
    plaintext = content if isinstance(content, str) else content.model_dump_json()
    message.encrypted_content = cipher.encrypt(plaintext.encode(), _get_message_context(message))


def read_content(message: Message, cipher: Cipher) -> Content | None:
    """Return None for a withdrawn summary."""
    if message.encrypted_content is None:
        return None
    plaintext = cipher.decrypt(message.encrypted_content, _get_message_context(message)).decode()
    is_text = message.kind is MessageKind.TEXT
    return plaintext if is_text else SharedSummary.model_validate_json(plaintext)


def describe_message(message: Message, cipher: Cipher) -> schemas.Message:
    content = read_content(message, cipher)
    return schemas.Message(
        id=message.id,
        consultation_id=message.consultation_id,
        sequence=message.sequence,
        client_id=message.client_id,
        sender=message.sender,
        kind=message.kind,
        body=content if isinstance(content, str) else None,
        summary=content if isinstance(content, SharedSummary) else None,
        sent_at=message.sent_at,
    )
