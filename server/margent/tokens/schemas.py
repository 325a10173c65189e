from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from margent.core.pagination import PageResponse
from margent.core.schemas import RequestSchema, ResponseSchema, ResponseTimestamp


class TokenCreate(RequestSchema):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]


class TokenResponse(ResponseSchema):
    id: UUID
    name: str
    created_at: ResponseTimestamp
    last_used_at: ResponseTimestamp | None


class NewTokenResponse(TokenResponse):
    secret: str
    """The bearer token. No other response contains it."""


class TokenPage(PageResponse[TokenResponse]):
    pass
