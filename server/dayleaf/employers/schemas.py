from pydantic import BaseModel

from dayleaf.fields import TypedCode


class JoinRequest(BaseModel):
    code: TypedCode
