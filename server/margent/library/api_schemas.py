"""Requests and pages that only the public API uses."""

from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from margent.core.pagination import PageQuery, PageResponse
from margent.core.schemas import RequestSchema, ResponseSchema
from margent.library.models import ItemLocation, ItemType
from margent.library.schemas import (
    HighlightCreate,
    HighlightResponse,
    ItemFields,
    ItemResponse,
    SourceUrl,
    TagResponse,
)


class RecordPath(RequestSchema):
    id: UUID


class RecordQuery(PageQuery):
    include_deleted: bool = False
    """Also return what is in Trash."""


class TaggedRecordQuery(RecordQuery):
    tag_id: UUID | None = None
    is_favorite: bool | None = None


class ItemQuery(TaggedRecordQuery):
    url: SourceUrl | None = None
    """Compared without host case, tracking parameters and fragment."""
    type: ItemType | None = None
    location: ItemLocation | None = None


class HighlightQuery(TaggedRecordQuery):
    item_id: UUID | None = None


class ItemTextQuery(RequestSchema):
    offset: int = Field(default=0, ge=0, le=1_000_000_000)
    """The number of characters to skip."""
    limit: int = Field(default=20_000, ge=1, le=1_000_000)


class ItemTextResponse(ResponseSchema):
    text: str
    next_offset: int | None
    """Null after the last part."""


class CreateItemRequest(ItemFields):
    url: SourceUrl | None = None
    """The page to fetch. An item without one, such as a printed book, needs a `title`."""
    type: ItemType | None = None
    """By default `article` if there is a `url`, and otherwise `book`."""

    @model_validator(mode="after")
    def require_url_or_title(self) -> Self:
        if self.url is None and not self.title.strip():
            raise ValueError("url or title is required")
        return self


class CreateHighlightRequest(HighlightCreate):
    id: UUID = Field(default_factory=uuid4, exclude=True)
    """If a highlight with this id exists, it is returned, so a retry adds nothing."""


class ItemPage(PageResponse[ItemResponse]):
    pass


class HighlightPage(PageResponse[HighlightResponse]):
    pass


class TagPage(PageResponse[TagResponse]):
    pass
