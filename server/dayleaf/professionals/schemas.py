from uuid import UUID

from pydantic import BaseModel, Field


class Listing(BaseModel, str_strip_whitespace=True):
    """What the administrator writes about a professional."""

    name: str = Field(min_length=1, max_length=80)
    specialty: str = Field(min_length=1, max_length=60)
    bio: str = Field(min_length=1, max_length=1000)


class Professional(BaseModel, from_attributes=True):
    id: UUID
    name: str
    specialty: str
    bio: str = Field(description="Empty once the professional is revoked.")
    available: bool = Field(description="Whether a member can start a new consultation.")


class AvailabilityRequest(BaseModel):
    available: bool
