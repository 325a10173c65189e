from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from margent.accounts.schemas import UserResponse
from margent.core.schemas import RequestSchema, ResponseSchema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(RequestSchema):
    email: EmailAddress


class VerifyRequest(RequestSchema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")
    timezone: str = Field(default="UTC", max_length=100)
    """The IANA time zone of a new account."""


class SessionResponse(ResponseSchema):
    session_token: str
    user: UserResponse
