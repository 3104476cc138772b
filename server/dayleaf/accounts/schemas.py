from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dayleaf.accounts.models import Protection, Role
from dayleaf.fields import Email, TypedCode


class Account(BaseModel):
    id: UUID
    email: str
    role: Role
    employer_name: str | None
    has_profile: bool
    protection: Protection
    deletion_requested_at: datetime | None = None
    removal_at: datetime | None = Field(
        default=None, description="When the account is removed, unless it is restored first."
    )


class EmailChangeRequest(BaseModel):
    new_email: Email
    is_personal: bool = Field(description="False if an employer controls the new mailbox.")


class CodeRequest(BaseModel):
    code: TypedCode
