from typing import Annotated
from uuid import UUID

from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from parchi.schemas import ApiModel

# A mail server on a private network may serve these domains.
SPECIAL_USE_DOMAIN_NAMES.remove("local")
SPECIAL_USE_DOMAIN_NAMES.remove("test")

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class RequestCodeRequest(ApiModel):
    email: Email


class RequestCodeResponse(ApiModel):
    expires_in_seconds: int


class VerifyCodeRequest(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    device_id: UUID | None = Field(
        default=None, description="Identifies the installation across sign-ins."
    )


class UserResponse(ApiModel):
    id: UUID
    email: str


class SessionResponse(ApiModel):
    token: str
    device_id: UUID
    user: UserResponse
