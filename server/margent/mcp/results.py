"""Tool results: the fields of the API's responses that are useful to a language model."""

from typing import Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

EntryT = TypeVar("EntryT")


class ToolResult(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class ResultPage(ToolResult, Generic[EntryT]):
    results: list[EntryT]
    next_cursor: str | None


class TagResult(ToolResult):
    id: UUID
    name: str


class TaggedResult(ToolResult):
    id: UUID
    tag_ids: list[UUID]


class ItemResult(TaggedResult):
    type: str
    title: str
    author: str
    source_url: str | None
    status: str
    location: str
    progress: float
    is_favorite: bool
    annotation: str
    created_at: str


class ItemTextResult(ToolResult):
    text: str
    next_offset: int | None


class HighlightResult(TaggedResult):
    item_id: UUID
    text: str
    note: str
    color: str
    is_favorite: bool
    in_review: bool
    created_at: str


class SourceResult(ToolResult):
    title: str
    author: str


class HighlightMatch(SourceResult, HighlightResult):
    pass


class ItemMatch(ItemResult):
    excerpt: str | None


class SearchResult(ToolResult):
    highlights: list[HighlightMatch]
    items: list[ItemMatch]


class ReviewEntry(ToolResult):
    highlight: HighlightResult
    item: SourceResult


class DailyReviewResult(ToolResult):
    local_date: str
    graded_count: int
    remaining_count: int
    results: list[ReviewEntry]
