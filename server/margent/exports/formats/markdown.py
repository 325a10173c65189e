"""Items in Margent's Markdown layout, which docs/import-export.md shows."""

import re
from collections.abc import Iterable, Iterator
from urllib.parse import quote

from margent.exports.scope import ExportedHighlight, ExportedItem
from margent.library.duplicates import normalize_whitespace
from margent.library.markdown_layout import escape_markdown, format_callout, format_properties

# Whitespace and punctuation, other than "_", "-" and "/", end a tag in Obsidian.
TAG_SEPARATOR = re.compile(r"[\s!-,.:-@\[-^`{-~\u2000-\u206f]+")
URL_DELIMITERS = "%/:?#[]@!$&'()*+,;="


def stream_markdown(items: Iterable[ExportedItem]) -> Iterator[bytes]:
    return (f"{format_item(item)}\n".encode() for item in items)


def format_item(item: ExportedItem) -> str:
    blocks = _format_header(item)
    for highlight in item.highlights:
        blocks += _format_highlight(highlight)
    return "\n\n".join(filter(None, blocks)) + "\n"


def format_tag(name: str) -> str:
    """Return `name` as an Obsidian tag, which has no spaces and at least one non-digit."""
    tag = TAG_SEPARATOR.sub("-", name).strip("-")
    return tag if tag and not tag.isdecimal() else f"_{tag}"


def _format_header(item: ExportedItem) -> list[str]:
    record = item.record
    properties = {
        "title": record.title,
        "author": record.author,
        "type": record.type,
        "sourceUrl": record.source_url,
        "location": record.location,
        "isFavorite": record.is_favorite,
        "isRead": record.is_read,
        "readAt": record.read_at,
        "tags": item.tag_names,
        "createdAt": record.created_at,
    }
    return [
        f"# {escape_markdown(item.display_title)}",
        format_properties("item", properties),
        escape_markdown(normalize_whitespace(record.author)),
        f"<{quote(record.source_url, safe=URL_DELIMITERS)}>" if record.source_url else "",
        _format_tag_line(item.tag_names),
        format_callout("abstract", record.annotation, "Annotation") if record.annotation else "",
    ]


def _format_highlight(highlight: ExportedHighlight) -> list[str]:
    properties = {
        "color": highlight.color,
        "locationLabel": highlight.location_label,
        "isFavorite": highlight.is_favorite,
        "inReview": highlight.in_review,
        "tags": highlight.tag_names,
        "createdAt": highlight.created_at,
    }
    return [
        format_callout("quote", highlight.text, highlight.location_label),
        format_properties("highlight", properties),
        format_callout("note", highlight.note, "Note") if highlight.note else "",
        _format_tag_line(highlight.tag_names),
    ]


def _format_tag_line(tag_names: Iterable[str]) -> str:
    return " ".join([f"#{format_tag(name)}" for name in tag_names])
