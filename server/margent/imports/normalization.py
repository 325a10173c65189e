"""Makes the output of any parser satisfy the library's constraints."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import replace
from datetime import UTC, datetime

from pydantic import TypeAdapter, ValidationError

from margent.core.clock import get_current_time
from margent.imports.errors import SourceError
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.library.duplicates import hash_title, hash_url, normalize_whitespace
from margent.library.schemas import (
    MAX_HIGHLIGHT_LENGTH,
    MAX_TAG_COUNT,
    MAX_TAG_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    SourceUrl,
)

MAX_HIGHLIGHT_COUNT = 200_000
# A device whose clock was reset dates its highlights in 1970.
MIN_DATE = datetime(1971, 1, 1, tzinfo=UTC)
LAST_WHITESPACE = re.compile(r".*\s", re.DOTALL)
LAST_SENTENCE_END = re.compile(r".*(?:[.!?]\s|[。！？\n])", re.DOTALL)
SOURCE_URL_ADAPTER: TypeAdapter[str | None] = TypeAdapter(SourceUrl | None)


def normalize_import(parsed: ParsedImport) -> None:
    """Merge the occurrences of each item in `parsed`, and clean every value, in place."""
    require_highlight_count_within_limit(sum(len(item.highlights) or 1 for item in parsed.items))
    now = get_current_time()
    items = _merge_items(parsed.items)
    for item in items:
        item.highlights = list(_normalize_highlights(item, parsed, now))
        item.notes = list(_clean_notes(item.notes))
        item.tag_names = _clean_tag_names(item.tag_names)
        item.created_at = _clamp_date(item.created_at, now)
        item.read_at = _clamp_date(item.read_at, now)
    parsed.items = [item for item in items if item.highlights or item.notes or item.is_standalone]


def require_highlight_count_within_limit(highlight_count: int) -> None:
    if highlight_count > MAX_HIGHLIGHT_COUNT:
        raise SourceError(
            "too_many_highlights", f"An import is limited to {MAX_HIGHLIGHT_COUNT:,} highlights"
        )


def parse_source_url(url: str | None) -> str | None:
    """Return `url` in its canonical form, or None if it is not an HTTP URL."""
    try:
        return SOURCE_URL_ADAPTER.validate_python(url)
    except ValidationError:
        return None


def split_text(text: str, max_length: int = MAX_HIGHLIGHT_LENGTH) -> list[str]:
    """Split `text` into parts of at most `max_length` code points, after a sentence or a word."""
    parts = []
    start = 0
    while len(text) - start > max_length:
        min_end, max_end = start + max_length // 2, start + max_length
        boundary = LAST_SENTENCE_END.match(text, min_end, max_end)
        boundary = boundary or LAST_WHITESPACE.match(text, min_end, max_end)
        end = boundary.end() if boundary else max_end
        parts.append(text[start:end])
        start = end
    parts.append(text[start:])
    return [part.strip() for part in parts if part.strip()]


def _merge_items(items: list[ParsedItem]) -> list[ParsedItem]:
    items_by_hash: dict[str, ParsedItem] = {}
    for item in items:
        item.title, item.author = _clean_line(item.title), _clean_line(item.author)
        item.source_url = parse_source_url(item.source_url)
        key = hash_url(item.source_url) if item.source_url else hash_title(item.title, item.author)
        first_item = items_by_hash.setdefault(key, item)
        if first_item is not item:
            first_item.highlights += item.highlights
            first_item.notes += item.notes
            first_item.tag_names = _clean_tag_names(first_item.tag_names + item.tag_names)
    return list(items_by_hash.values())


def _normalize_highlights(
    item: ParsedItem, parsed: ParsedImport, now: datetime
) -> Iterator[ParsedHighlight]:
    for index, highlight in enumerate(item.highlights):
        highlight.text = _clean_text(highlight.text)
        if not highlight.text:
            item.notes += highlight.notes
            parsed.skipped["empty"] += 1
            continue
        sort_order = index if highlight.sort_order is None else highlight.sort_order
        highlight.sort_order = float(sort_order)
        highlight.location_label = _clean_line(highlight.location_label)
        highlight.created_at = _clamp_date(highlight.created_at, now)
        highlight.notes = _clean_notes(highlight.notes)
        highlight.tag_names = _clean_tag_names(highlight.tag_names)
        if len(highlight.text) <= MAX_HIGHLIGHT_LENGTH:
            yield highlight
        else:
            parsed.warnings["split"] += 1
            yield from _split_highlight(highlight, sort_order)


def _split_highlight(highlight: ParsedHighlight, sort_order: float) -> Iterator[ParsedHighlight]:
    for index, text in enumerate(split_text(highlight.text)):
        notes = highlight.notes if index == 0 else ()
        yield replace(highlight, text=text, notes=notes, sort_order=sort_order + index * 1e-6)


def _clean_text(text: str) -> str:
    """Remove U+0000, which PostgreSQL cannot store, byte-order marks and invisible padding."""
    return text.replace("\x00", "").replace("\ufeff", "").strip().strip("\u200b").strip()


def _clean_line(text: str, max_length: int = MAX_TITLE_LENGTH) -> str:
    return normalize_whitespace(text.replace("\x00", ""))[:max_length].rstrip()


def _clean_notes(notes: Iterable[str]) -> tuple[str, ...]:
    return tuple(filter(None, map(_clean_text, notes)))


def _clean_tag_names(names: Iterable[str]) -> tuple[str, ...]:
    cleaned_names = dict.fromkeys(_clean_line(name, MAX_TAG_NAME_LENGTH) for name in names)
    return tuple(filter(None, cleaned_names))[:MAX_TAG_COUNT]


def _clamp_date(value: datetime | None, now: datetime) -> datetime | None:
    return None if value is None or value < MIN_DATE else min(value, now).astimezone(UTC)
