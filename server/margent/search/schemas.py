from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from margent.core.schemas import RequestSchema, ResponseSchema
from margent.library.schemas import HighlightResponse, HighlightText, ItemResponse

MAX_QUERY_LENGTH = 500
MAX_RESULT_COUNT = 100

QueryText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUERY_LENGTH)
]
AnswerMode = Literal["extractive", "generated"]


class SearchQuery(RequestSchema):
    query: QueryText
    mode: Literal["keyword", "meaning"] = "keyword"
    limit: int = Field(default=20, ge=1, le=MAX_RESULT_COUNT)
    """The most highlights, and the most items, to return."""
    include_weak_matches: bool = False
    """In meaning mode, return the closest records even if the query seems unrelated to them."""


class HighlightMatch(HighlightResponse):
    title: str
    author: str


class ItemMatch(ItemResponse):
    excerpt: str | None
    """The passage of the item's content, if that is where it matches best."""


class SearchResponse(ResponseSchema):
    highlights: list[HighlightMatch]
    items: list[ItemMatch]
    is_index_complete: bool
    """False while a large import is still being indexed."""


class AskRequest(RequestSchema):
    question: QueryText
    item_id: UUID | None = None
    """Restricts the sources to one item."""


class AnswerSegment(ResponseSchema):
    text: str
    citation_numbers: list[int]


class Citation(ResponseSchema):
    number: int
    text: str
    item_id: UUID
    highlight_id: UUID | None
    """Null for a passage of the item's content."""
    title: str
    author: str


class AskResponse(ResponseSchema):
    mode: AnswerMode
    """An extractive answer consists of sentences quoted from the sources."""
    answer: str | None
    """The segments as one text, with citations like "[1]". Null if no source is relevant."""
    segments: list[AnswerSegment]
    citations: list[Citation]


class AskCapabilitiesResponse(ResponseSchema):
    can_generate: bool
    """Whether this server writes answers. Custom instructions have no effect otherwise."""


class Topic(ResponseSchema):
    label: str
    keywords: list[str]
    highlight_ids: list[UUID]
    """The most typical first."""
    item_ids: list[UUID]
    """The sources of those highlights, and the items whose content belongs to the topic."""


class TopicsResponse(ResponseSchema):
    topics: list[Topic]
    """The largest first."""
    is_library_too_small: bool


class HighlightTextRequest(RequestSchema):
    text: HighlightText


class CleanupSegment(ResponseSchema):
    original_text: str
    cleaned_text: str


class CleanupResponse(ResponseSchema):
    text: str
    segments: list[CleanupSegment]
    """The whole text in order. The two texts of an unchanged segment are equal."""


class TagSuggestion(ResponseSchema):
    name: str
    tag_id: UUID | None
    """Null if the user has no such tag yet."""


class TagSuggestionsResponse(ResponseSchema):
    suggestions: list[TagSuggestion]
