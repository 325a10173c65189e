"""The form to which every page, file and email is converted before it is stored."""

from dataclasses import dataclass, field

from margent.library.models import ItemType


@dataclass(frozen=True)
class Cue:
    """Speech that begins `start` seconds into a recording: one caption, or a merged paragraph."""

    start: float
    text: str
    speaker: str | None = None


@dataclass(frozen=True)
class Chapter:
    start: float
    title: str


@dataclass(frozen=True, kw_only=True)
class ReadableContent:
    html: str = ""
    """Untrusted markup; `store_content` sanitizes it."""
    base_url: str | None = None
    """Resolves relative URLs in `html` and `cover_url`. Defaults to the item's `source_url`."""
    file_text: str = ""
    """The text of an ePub or PDF, for search."""
    transcript: list[Cue] = field(default_factory=list)
    chapters: list[Chapter] = field(default_factory=list)
    transcript_error: str | None = None
    """Why a video or podcast has no transcript."""

    item_type: ItemType | None = None
    title: str = ""
    author: str = ""
    cover_url: str | None = None
    """An http, https or data URL."""
    language: str | None = None
    media_url: str | None = None
    duration_seconds: int | None = None
