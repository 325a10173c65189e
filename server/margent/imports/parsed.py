"""What every parser and connector returns."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

from margent.library.models import HighlightColor, ItemLocation, ItemType

SkipReason = Literal[
    "bookmark",
    "empty",
    "clipping_limit",
    "clipped_article",
    "superseded",
    "unreadable",
    "deleted_at_source",
    "feed_entry",
    "invalid_url",
    "no_highlights",
    "note_too_long",
    "item_in_trash",
]
WarningReason = Literal["truncated", "split", "missing_title", "ambiguous_date", "unreadable_date"]


@dataclass(slots=True)
class ParsedHighlight:
    text: str
    notes: tuple[str, ...] = ()
    color: HighlightColor = "yellow"
    location_label: str = ""
    sort_order: float | None = None
    """None keeps the order of `ParsedItem.highlights`."""
    anchor: str = ""
    tag_names: tuple[str, ...] = ()
    is_favorite: bool = False
    in_review: bool = True
    created_at: datetime | None = None


@dataclass(slots=True)
class ParsedItem:
    title: str
    author: str = ""
    type: ItemType = "book"
    highlights: list[ParsedHighlight] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)
    """The paragraphs of the annotation, such as notes that belong to no highlight."""
    tag_names: tuple[str, ...] = ()
    source_url: str | None = None
    should_fetch: bool = False
    file_hash: str | None = None
    """Set if the upload itself is the content of the item."""
    location: ItemLocation = "inbox"
    is_favorite: bool = False
    is_read: bool = False
    read_at: datetime | None = None
    progress: float = 0.0
    created_at: datetime | None = None
    is_standalone: bool = False
    """Whether the source lists the item itself, so that it is imported without highlights too."""


@dataclass
class ParsedImport:
    items: list[ParsedItem] = field(default_factory=list)
    """One book may occur several times; `normalize_import` merges the occurrences."""
    duplicate_count: int = 0
    """Repeated highlights that the parser removed. `plan_import` removes any others."""
    skipped: Counter[SkipReason] = field(default_factory=Counter)
    warnings: Counter[WarningReason] = field(default_factory=Counter)
    """Entries that are imported, but not exactly as the source has them."""
