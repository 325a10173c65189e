"""The CSV exports of Readwise (highlights) and of Readwise Reader (links)."""

import re
from collections.abc import Sequence
from datetime import UTC

from margent.imports.normalization import parse_source_url
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import map_color
from margent.imports.parsers.csv_table import (
    CsvRow,
    has_columns,
    normalize_keyword,
    parse_fraction,
    parse_integer,
    read_rows,
    split_list,
)
from margent.imports.parsers.dates import DateReader
from margent.imports.parsers.locations import format_book_location, format_playback_time
from margent.imports.parsers.source_file import SourceFile
from margent.library.models import ItemLocation, ItemType

HIGHLIGHT_COLUMNS = {"highlight", "booktitle"}
READER_COLUMNS = {"title", "url", "location"}
# Readwise stores a discarded highlight, and a chapter heading, as a highlight with such a tag.
NOT_REVIEWED_TAG = re.compile(r"discard|h[1-6]", re.IGNORECASE)
QUOTED_STRING = re.compile(r"""(['"])(.+?)\1""")
TYPES_BY_LOCATION_TYPE: dict[str, ItemType] = {"offset": "article", "timeoffset": "podcast"}
READER_LOCATIONS: dict[str, ItemLocation] = {
    "later": "later",
    "shortlist": "later",
    "archive": "archive",
}


def is_highlights_csv(file: SourceFile) -> bool:
    return has_columns(file.text, HIGHLIGHT_COLUMNS)


def parse_highlights_csv(file: SourceFile) -> ParsedImport:
    parsed = ParsedImport()
    rows = read_rows(file.text, HIGHLIGHT_COLUMNS)
    dates = DateReader(UTC, parsed.warnings, (row["highlightedat"] for row in rows))
    items: dict[tuple[str, str], ParsedItem] = {}
    for row in rows:
        key = (row["booktitle"], row["bookauthor"])
        if not any(key):
            parsed.skipped["unreadable"] += 1
            continue
        if key not in items:
            items[key] = ParsedItem(
                *key, type=_infer_item_type(row), tag_names=split_list(row["documenttags"])
            )
        highlight = ParsedHighlight(
            row["highlight"],
            notes=(row["note"],),
            color=map_color(row["color"]),
            created_at=dates.parse_date(row["highlightedat"]),
        )
        apply_tags(highlight, split_list(row["tags"]))
        apply_location(highlight, row["locationtype"], parse_integer(row["location"]))
        items[key].highlights.append(highlight)
    parsed.items += items.values()
    return parsed


def is_reader_csv(file: SourceFile) -> bool:
    return has_columns(file.text, READER_COLUMNS)


def parse_reader_csv(file: SourceFile) -> ParsedImport:
    parsed = ParsedImport()
    rows = read_rows(file.text, READER_COLUMNS)
    dates = DateReader(UTC, parsed.warnings, (row["saveddate"] for row in rows))
    for row in rows:
        if normalize_keyword(row["location"]) == "feed":
            parsed.skipped["feed_entry"] += 1
        elif parse_source_url(row["url"]) is None:
            parsed.skipped["invalid_url"] += 1
        else:
            parsed.items.append(_build_link(row, dates))
    return parsed


def apply_tags(highlight: ParsedHighlight, names: Sequence[str]) -> None:
    """Set the tags of `highlight`, and the state that Readwise keeps in special tags."""
    tag_names = []
    for name in names:
        if name.lower() == "favorite":
            highlight.is_favorite = True
        elif NOT_REVIEWED_TAG.fullmatch(name):
            highlight.in_review = False
        else:
            tag_names.append(name)
    highlight.tag_names = tuple(tag_names)


def apply_location(highlight: ParsedHighlight, location_type: str, location: int | None) -> None:
    highlight.sort_order = location
    location_type = normalize_keyword(location_type)
    if location_type == "page":
        highlight.location_label = format_book_location(page=location, location=None)
    elif location_type == "location":
        highlight.location_label = format_book_location(page=None, location=location)
    elif location_type == "timeoffset" and location is not None:
        highlight.location_label = format_playback_time(location)


def _infer_item_type(row: CsvRow) -> ItemType:
    if row["bookauthor"].lower().endswith(" on twitter"):
        return "tweet"
    return TYPES_BY_LOCATION_TYPE.get(normalize_keyword(row["locationtype"]), "book")


def _build_link(row: CsvRow, dates: DateReader) -> ParsedItem:
    progress = parse_fraction(row["readingprogress"])
    return ParsedItem(
        title="" if row["title"] == row["url"] else row["title"],
        type="article",
        source_url=row["url"],
        should_fetch=True,
        tag_names=_parse_tag_list(row["documenttags"]),
        location=READER_LOCATIONS.get(normalize_keyword(row["location"]), "inbox"),
        progress=progress,
        is_read=progress == 1,
        created_at=dates.parse_date(row["saveddate"]),
        is_standalone=True,
    )


def _parse_tag_list(cell: str) -> tuple[str, ...]:
    """Reader writes a Python list, such as "['essays', 'to read']"."""
    if not cell.startswith("["):
        return split_list(cell)
    return tuple(name for _, name in QUOTED_STRING.findall(cell))
