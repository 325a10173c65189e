"""Fetches the transcript and chapters that the publisher of an episode provides."""

import re
from contextlib import suppress

from pydantic import ValidationError

from margent.content.errors import FetchError, FetchErrorCode
from margent.content.external_schema import ExternalSchema
from margent.content.http_client import fetch_url
from margent.content.plain_text import convert_text_to_html
from margent.content.podcasts.feed import Episode
from margent.content.readable import Chapter, Cue, ReadableContent
from margent.content.text import normalize_line
from margent.content.transcripts.paragraphs import merge_cues
from margent.content.transcripts.parsers import parse_transcript

MAX_TRANSCRIPT_ATTEMPTS = 3
HTML_TAG = re.compile(r"</\w+>|<br\b", re.IGNORECASE)


class _JsonChapter(ExternalSchema):
    start_time: float
    title: str | None = None
    toc: bool = True


class _JsonChapters(ExternalSchema):
    chapters: list[_JsonChapter]


def fetch_episode(episode: Episode) -> ReadableContent:
    """Never fails: an episode without a transcript is saved with its description."""
    chapters = _fetch_chapters(episode.chapters_url) if episode.chapters_url else []
    cues = _fetch_cues(episode.transcript_urls)
    error_code: FetchErrorCode = (
        "transcript_unreadable" if episode.transcript_urls else "transcript_missing"
    )
    description = episode.description
    return ReadableContent(
        item_type="podcast",
        title=episode.title,
        author=episode.show_title,
        html=description if HTML_TAG.search(description) else convert_text_to_html(description),
        base_url=episode.page_url,
        transcript=merge_cues(cues, chapters),
        transcript_error=None if cues else error_code,
        chapters=chapters,
        cover_url=episode.image_url,
        language=episode.language,
        media_url=episode.audio_url,
        duration_seconds=episode.duration_seconds,
    )


def parse_chapters(text: str) -> list[Chapter]:
    """Return the chapters that belong in the table of contents. Raises ValidationError."""
    entries = sorted(
        _JsonChapters.model_validate_json(text).chapters, key=lambda entry: entry.start_time
    )
    return [
        Chapter(entry.start_time, normalize_line(entry.title))
        for entry in entries
        if entry.toc and entry.title
    ]


def _fetch_chapters(url: str) -> list[Chapter]:
    try:
        return parse_chapters(fetch_url(url).text)
    except (FetchError, ValidationError):
        return []


def _fetch_cues(transcript_urls: list[str]) -> list[Cue]:
    for url in transcript_urls[:MAX_TRANSCRIPT_ATTEMPTS]:
        with suppress(FetchError):
            return parse_transcript(fetch_url(url).text)
    return []
