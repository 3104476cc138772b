from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints, model_validator

from dayleaf.accounts.schemas import Account, EmailChangeRequest
from dayleaf.auth.models import ApprovalStatus, Platform
from dayleaf.fields import Email, Token, TypedCode

DeviceName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=100, pattern=r"^[^\x00-\x1f]*$"
    ),
]


class DeviceIdentity(BaseModel):
    id: UUID
    name: DeviceName
    platform: Platform


class LinkRequest(BaseModel):
    email: Email


class MailboxProof(BaseModel):
    """Either the token of a mailed link, or the address and its mailed code."""

    token: Token | None = None
    email: Email | None = None
    code: TypedCode | None = None
    device: DeviceIdentity

    @model_validator(mode="after")
    def check_proof_fields(self) -> Self:
        has_code = self.email is not None and self.code is not None
        if (self.token is not None) == has_code:
            raise ValueError("must hold either token, or email and code")
        return self


class VerifyRequest(MailboxProof):
    recovery_code: TypedCode | None = None


class SessionToken(BaseModel):
    session_token: str


class SignIn(SessionToken):
    account: Account


class ApprovalToken(BaseModel):
    approval_token: Token


class ApprovalProgress(BaseModel):
    status: ApprovalStatus
    confirmation_code: str = Field(description="To be typed on the signed-in device.")
    expires_at: datetime
    automatic_approval_at: datetime | None


class StartedApproval(ApprovalProgress, ApprovalToken):
    pass


class ApprovalResult(ApprovalProgress):
    sign_in: SignIn | None = Field(description="Present once, when status is approved.")


class RecoveryCredentials(BaseModel):
    email: Email = Field(description="The account's current address.")
    recovery_code: TypedCode


class RecoveryRequest(RecoveryCredentials, EmailChangeRequest):
    pass


class RecoveryConfirmation(RecoveryCredentials):
    code: TypedCode
    device: DeviceIdentity
