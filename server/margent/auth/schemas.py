from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from margent.accounts.schemas import UserResponse
from margent.core.schemas import RequestSchema, ResponseSchema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(RequestSchema):
    email: EmailAddress


class SignInRequest(RequestSchema):
    timezone: str = Field(default="UTC", max_length=100)
    """The IANA time zone of a new account."""


class VerifyRequest(SignInRequest):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class IdentityTokenRequest(SignInRequest):
    identity_token: str = Field(min_length=1, max_length=10_000)
    nonce: str = Field(min_length=16, max_length=200)
    """A random value. The token's `nonce` claim must be its SHA-256 hash in hexadecimal."""


class AppleTokenRequest(IdentityTokenRequest):
    authorization_code: str = Field(min_length=1, max_length=1000)
    """The server exchanges it for the token that it revokes when the account is deleted."""


class SessionResponse(ResponseSchema):
    session_token: str
    user: UserResponse
