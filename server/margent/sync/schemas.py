from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from margent.accounts.schemas import UserResponse
from margent.core.schemas import ErrorResponse, RequestSchema, RequestTimestamp, ResponseSchema
from margent.library.schemas import HighlightResponse, ItemResponse, TagResponse
from margent.reading.schemas import ReadingSessionResponse
from margent.review.schemas import ReviewCardResponse, ReviewLogResponse

MAX_CHANGE_COUNT = 500


class Change(RequestSchema):
    id: UUID
    entity: str = Field(max_length=50)
    entity_id: UUID
    op: Literal["create", "update", "delete"]
    payload: dict[str, Any] = Field(default_factory=dict)
    """The changed fields, in the Create or Update schema of `entity`."""
    created_at: RequestTimestamp


class SyncRequest(RequestSchema):
    device_id: str = Field(min_length=1, max_length=100)
    sent_at: RequestTimestamp
    cursor: int = Field(ge=0, lt=2**53)
    changes: list[Change] = Field(max_length=MAX_CHANGE_COUNT)
    has_more_changes: bool = False


class ChangeResult(ResponseSchema):
    id: UUID
    status: Literal["applied", "rejected"]
    error: ErrorResponse | None = None


class UserRecord(ResponseSchema):
    entity: Literal["user"]
    entity_id: UUID
    data: UserResponse | None


class ItemRecord(ResponseSchema):
    entity: Literal["item"]
    entity_id: UUID
    data: ItemResponse | None


class HighlightRecord(ResponseSchema):
    entity: Literal["highlight"]
    entity_id: UUID
    data: HighlightResponse | None


class TagRecord(ResponseSchema):
    entity: Literal["tag"]
    entity_id: UUID
    data: TagResponse | None


class ReviewCardRecord(ResponseSchema):
    entity: Literal["reviewCard"]
    entity_id: UUID
    data: ReviewCardResponse | None


class ReviewLogRecord(ResponseSchema):
    entity: Literal["reviewLog"]
    entity_id: UUID
    data: ReviewLogResponse | None


class ReadingSessionRecord(ResponseSchema):
    entity: Literal["readingSession"]
    entity_id: UUID
    data: ReadingSessionResponse | None


SyncRecord = Annotated[
    UserRecord
    | ItemRecord
    | HighlightRecord
    | TagRecord
    | ReviewCardRecord
    | ReviewLogRecord
    | ReadingSessionRecord,
    Field(discriminator="entity"),
]


class SyncResponse(ResponseSchema):
    change_results: list[ChangeResult]
    records: list[SyncRecord]
    """`data` is null for a record that is absent or purged."""
    cursor: int
    has_more: bool
    epoch: UUID
