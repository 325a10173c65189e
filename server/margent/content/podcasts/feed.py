"""Parses podcast RSS feeds."""

from dataclasses import dataclass, field, replace
from email.utils import parsedate_to_datetime

from lxml.etree import XMLParser, XMLSyntaxError, _Element, fromstring

from margent.content.text import normalize_line
from margent.content.transcripts.timestamps import parse_timestamp
from margent.content.urls import is_http_url, resolve_url

# Best first: WebVTT and JSON name speakers, and HTML has the fewest timestamps.
TRANSCRIPT_TYPE_RANKS = {
    "text/vtt": 0,
    "application/json": 1,
    "application/x-subrip": 2,
    "application/srt": 2,
    "text/srt": 2,
    "text/html": 3,
}
UNKNOWN_TYPE_RANK = 4


@dataclass(frozen=True, kw_only=True)
class Episode:
    audio_url: str
    title: str
    show_title: str = ""
    description: str = ""
    """HTML or plain text."""
    guid: str = ""
    page_url: str = ""
    image_url: str = ""
    language: str = ""
    duration_seconds: int | None = None
    transcript_urls: list[str] = field(default_factory=list)
    """In order of preference."""
    chapters_url: str = ""


def parse_feed(body: bytes, feed_url: str) -> list[Episode]:
    """Return the episodes in `body`, newest first. Anything but a podcast feed has none.

    Elements are matched by local name, because feeds declare the podcast namespace under
    several URLs. Recovery mode accepts the stray ampersands that are common in them.
    """
    parser = XMLParser(recover=True, resolve_entities=False, no_network=True)
    try:
        root: _Element | None = fromstring(body.lstrip(), parser)
    except XMLSyntaxError:
        return []
    channel = None if root is None else root.find("channel")
    if channel is None:
        return []
    show = Episode(
        audio_url="",
        title="",
        show_title=normalize_line(channel.findtext("title", "")),
        image_url=_find_attribute(channel, "image", "href") or channel.findtext("image/url", ""),
        language=channel.findtext("language", "").strip(),
    )
    entries = sorted(channel.iterfind("item"), key=_parse_publication_time, reverse=True)
    episodes = (_parse_episode(entry, show, feed_url) for entry in entries)
    return [episode for episode in episodes if is_http_url(episode.audio_url)]


def _parse_episode(entry: _Element, show: Episode, feed_url: str) -> Episode:
    duration = parse_timestamp(entry.findtext("{*}duration", ""))
    is_image = _find_attribute(entry, "enclosure", "type").startswith("image/")
    descriptions = (
        entry.findtext(f"{{*}}{name}") for name in ("encoded", "description", "summary")
    )
    return replace(
        show,
        audio_url=""
        if is_image
        else resolve_url(feed_url, _find_attribute(entry, "enclosure", "url")),
        title=normalize_line(entry.findtext("title", "")),
        description=next(filter(None, descriptions), ""),
        guid=entry.findtext("guid", "").strip(),
        page_url=resolve_url(feed_url, entry.findtext("link", "")),
        image_url=resolve_url(feed_url, _find_attribute(entry, "image", "href") or show.image_url),
        duration_seconds=round(duration) if duration else None,
        transcript_urls=[
            resolve_url(feed_url, url) for url in _list_transcripts(entry, show.language)
        ],
        chapters_url=resolve_url(feed_url, _find_attribute(entry, "chapters", "url")),
    )


def _list_transcripts(entry: _Element, language: str) -> list[str]:
    def rank_transcript(element: _Element) -> tuple[bool, int]:
        is_translation = element.get("language", language)[:2].lower() != language[:2].lower()
        return is_translation, TRANSCRIPT_TYPE_RANKS.get(element.get("type", ""), UNKNOWN_TYPE_RANK)

    elements = sorted(entry.iterfind("{*}transcript[@url]"), key=rank_transcript)
    return [element.get("url", "") for element in elements]


def _find_attribute(parent: _Element, local_name: str, attribute: str) -> str:
    element = parent.find(f"{{*}}{local_name}[@{attribute}]")
    return "" if element is None else element.get(attribute, "")


def _parse_publication_time(entry: _Element) -> float:
    try:
        return parsedate_to_datetime(entry.findtext("pubDate", "")).timestamp()
    except (OverflowError, ValueError):
        return 0
