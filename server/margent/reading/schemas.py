from uuid import UUID

from pydantic import Field

from margent.core.schemas import RequestSchema, RequestTimestamp, ResponseTimestamp
from margent.library.schemas import RecordResponse


class ReadingSessionUpdate(RequestSchema):
    seconds: int = Field(ge=0, le=1_000_000)


class ReadingSessionCreate(ReadingSessionUpdate):
    item_id: UUID
    started_at: RequestTimestamp


class ReadingSessionResponse(RecordResponse):
    item_id: UUID
    started_at: ResponseTimestamp
    seconds: int
