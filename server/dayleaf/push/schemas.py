from pydantic import BaseModel, Field


class PushTokenRequest(BaseModel):
    token: str = Field(min_length=1, max_length=4096, pattern=r"^[!-~]+$")


class PushRegistration(BaseModel):
    is_registered: bool = Field(description="False without a gateway, or when the gateway failed.")
