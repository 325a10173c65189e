from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from margent.core.schemas import RequestSchema, ResponseSchema

MAX_ADDRESS_LENGTH = 320


class BlockSenderRequest(RequestSchema):
    address: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, to_lower=True, min_length=1, max_length=MAX_ADDRESS_LENGTH
        ),
    ]
    """The `senderAddress` of a newsletter. Senders use invalid ones, so any text is accepted."""


class BlockedSenderResponse(ResponseSchema):
    id: UUID
    address: str


class NewsletterInboxResponse(ResponseSchema):
    held_count: int
    """How many newsletters will appear when the lapsed user subscribes."""
    blocked_senders: list[BlockedSenderResponse]
