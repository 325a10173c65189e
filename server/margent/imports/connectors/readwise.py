"""Readwise's export API."""

from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import closing
from datetime import UTC
from typing import Any

from pydantic import BaseModel, Field, ValidationError

from margent.core.settings import get_settings
from margent.imports.connectors.client import SourceClient, parse_body, require_valid_token
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import map_color
from margent.imports.parsers.dates import DateReader
from margent.imports.parsers.readwise import apply_location, apply_tags
from margent.library.models import ItemType

TYPES_BY_CATEGORY: dict[str | None, ItemType] = {
    "articles": "article",
    "tweets": "tweet",
    "podcasts": "podcast",
}


class _Tag(BaseModel):
    name: str


class _Highlight(BaseModel):
    text: str | None = None
    note: str | None = None
    location: int | None = None
    location_type: str | None = None
    color: str | None = None
    highlighted_at: str | None = None
    created_at: str | None = None
    tags: list[_Tag | str] | None = None
    is_favorite: bool | None = None
    is_discard: bool | None = None
    is_deleted: bool | None = None


class _Book(BaseModel):
    title: str | None = None
    author: str | None = None
    category: str | None = None
    source_url: str | None = None
    document_note: str | None = None
    book_tags: list[_Tag | str] | None = None
    highlights: list[Any] | None = None
    """Validated one by one, so that an unreadable highlight does not fail its page."""


class _Page(BaseModel):
    results: list[_Book]
    next_cursor: str | int | None = Field(default=None, alias="nextPageCursor")


def fetch_readwise_library(token: str, report_progress: Callable[[int], None]) -> ParsedImport:
    require_valid_token(token)
    api_url = get_settings().imports.readwise_api_url
    parsed = ParsedImport()
    highlight_count = 0
    with closing(SourceClient(api_url, {"Authorization": f"Token {token}"})) as client:
        for books in _fetch_pages(client):
            parsed.items += [_convert_book(book, parsed) for book in books]
            highlight_count += sum(len(book.highlights or []) for book in books)
            report_progress(highlight_count)
    _remove_shared_urls(parsed.items)
    return parsed


def _remove_shared_urls(items: list[ParsedItem]) -> None:
    """A URL identifies an item, so one that several titles share would merge them."""
    titles_by_url: defaultdict[str | None, set[str]] = defaultdict(set)
    for item in items:
        titles_by_url[item.source_url].add(item.title)
    for item in items:
        if len(titles_by_url[item.source_url]) > 1:
            item.source_url = None


def _fetch_pages(client: SourceClient) -> Iterator[list[_Book]]:
    query: dict[str, str] = {}
    while True:
        page = parse_body(client.fetch_response("/api/v2/export/", query), _Page)
        yield page.results
        if not page.next_cursor:
            return
        query = {"pageCursor": str(page.next_cursor)}


def _convert_book(book: _Book, parsed: ParsedImport) -> ParsedItem:
    item = ParsedItem(
        book.title or "",
        book.author or "",
        TYPES_BY_CATEGORY.get(book.category, "book"),
        notes=[book.document_note or ""],
        tag_names=_list_tag_names(book.book_tags),
        source_url=book.source_url,
    )
    dates = DateReader(UTC, parsed.warnings)
    for entry in book.highlights or []:
        try:
            highlight = _Highlight.model_validate(entry)
        except ValidationError:
            parsed.skipped["unreadable"] += 1
            continue
        if highlight.is_deleted:
            parsed.skipped["deleted_at_source"] += 1
        else:
            item.highlights.append(_convert_highlight(highlight, dates))
    return item


def _convert_highlight(source: _Highlight, dates: DateReader) -> ParsedHighlight:
    highlight = ParsedHighlight(
        source.text or "",
        notes=(source.note or "",),
        color=map_color(source.color),
        is_favorite=bool(source.is_favorite),
        in_review=not source.is_discard,
        created_at=dates.parse_date(source.highlighted_at or source.created_at),
    )
    apply_tags(highlight, _list_tag_names(source.tags))
    apply_location(highlight, source.location_type or "", source.location)
    return highlight


def _list_tag_names(tags: list[_Tag | str] | None) -> tuple[str, ...]:
    return tuple(tag if isinstance(tag, str) else tag.name for tag in tags or [])
