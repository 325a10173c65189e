"""Items, highlights and tags, as both sync and the public API accept and return them.

A create applies the defaults below. An update writes only the fields that are present.
"""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AnyHttpUrl, Field, StringConstraints

from margent.core.schemas import RequestSchema, RequestTimestamp, ResponseSchema, ResponseTimestamp
from margent.library.models import (
    FileFormat,
    HighlightColor,
    HighlightOrigin,
    ItemLocation,
    ItemStatus,
    ItemType,
)

MAX_TITLE_LENGTH = 1000
MAX_URL_LENGTH = 8000
MAX_HIGHLIGHT_LENGTH = 8000
MAX_NOTE_LENGTH = 100_000
MAX_TAG_NAME_LENGTH = 50
MAX_TAG_COUNT = 200

SourceUrl = Annotated[
    str,
    Field(max_length=MAX_URL_LENGTH, json_schema_extra={"format": "uri"}),
    AfterValidator(lambda url: str(AnyHttpUrl(url))),
]
Title = Annotated[str, Field(max_length=MAX_TITLE_LENGTH)]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH)]
HighlightText = Annotated[str, Field(min_length=1, max_length=MAX_HIGHLIGHT_LENGTH)]
TagIds = Annotated[list[UUID], Field(max_length=MAX_TAG_COUNT)]
TagName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TAG_NAME_LENGTH)
]


class RecordResponse(ResponseSchema):
    id: UUID
    created_at: ResponseTimestamp
    updated_at: ResponseTimestamp
    deleted_at: ResponseTimestamp | None


class ItemFields(RequestSchema):
    title: Title = ""
    author: Title = ""
    location: ItemLocation = "inbox"
    is_read: bool = False
    read_at: RequestTimestamp | None = None
    is_favorite: bool = False
    annotation: Note = ""
    tag_ids: TagIds = Field(default_factory=list)
    progress: float = Field(default=0, ge=0, le=1)
    position: str = Field(default="", max_length=2000)
    last_opened_at: RequestTimestamp | None = None


class ItemCreate(ItemFields):
    type: ItemType = "article"
    source_url: SourceUrl | None = None
    created_at: RequestTimestamp | None = None


class ItemUpdate(ItemFields):
    deleted_at: None = None
    """Null restores the item from Trash."""


class ItemResponse(RecordResponse):
    type: ItemType
    title: str
    author: str
    source_url: str | None
    location: ItemLocation
    is_read: bool
    read_at: ResponseTimestamp | None
    is_favorite: bool
    annotation: str
    tag_ids: list[UUID]
    progress: float
    position: str
    last_opened_at: ResponseTimestamp | None
    status: ItemStatus
    fetch_error: str | None
    """Why the last fetch failed or, on a ready video or podcast, why it has no transcript."""
    fetch_failure_count: int
    content_updated_at: ResponseTimestamp | None
    """Null when the item has nothing to open in the reader."""
    cover_url: str | None
    word_count: int
    language: str | None
    media_url: str | None
    """The embed URL of a video or the audio URL of a podcast."""
    duration_seconds: int | None
    sender_address: str | None
    file_key: str | None
    file_format: FileFormat | None
    file_size: int | None
    merged_into_id: UUID | None


class RecallPhrase(RequestSchema):
    """Text that Recall mode hides, with its offset in the highlight in UTF-16 code units."""

    text: HighlightText
    offset: int = Field(ge=0, le=2 * MAX_HIGHLIGHT_LENGTH)


class HighlightFields(RequestSchema):
    note: Note = ""
    color: HighlightColor = "yellow"
    anchor: str = Field(default="", max_length=64_000)
    location_label: Title = ""
    sort_order: float = 0
    tag_ids: TagIds = Field(default_factory=list)
    is_favorite: bool = False
    in_review: bool = True
    recall_phrases: list[RecallPhrase] = Field(default_factory=list, max_length=200)


class HighlightCreate(HighlightFields):
    item_id: UUID
    text: HighlightText
    origin: HighlightOrigin = "reader"
    created_at: RequestTimestamp | None = None


class HighlightUpdate(HighlightFields):
    text: HighlightText = Field(default_factory=str)
    deleted_at: None = None
    """Null restores the highlight from Trash."""


class HighlightResponse(RecordResponse):
    item_id: UUID
    text: str
    note: str
    color: HighlightColor
    anchor: str
    location_label: str
    """The chapter, page, location or timestamp, as shown to the user."""
    sort_order: float
    """Increases with the position of the highlight in its item."""
    tag_ids: list[UUID]
    is_favorite: bool
    in_review: bool
    recall_phrases: list[RecallPhrase]
    origin: HighlightOrigin


class TagCreate(RequestSchema):
    name: TagName


class TagUpdate(RequestSchema):
    name: TagName = Field(default_factory=str)
    deleted_at: None = None
    """Null restores the tag."""


class TagResponse(RecordResponse):
    name: str
    merged_into_id: UUID | None
