from pydantic import BaseModel

from dayleaf.fields import TypedCode


class IssuedRecoveryCode(BaseModel):
    recovery_code: str


class RecoveryCodeRequest(BaseModel):
    recovery_code: TypedCode
