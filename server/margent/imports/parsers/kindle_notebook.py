"""The notebook of one book, which Kindle's apps export as HTML and its devices as CSV."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from margent.content.text import CJK_RANGES
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import map_color
from margent.imports.parsers.csv_table import has_columns, read_preamble, read_rows
from margent.imports.parsers.html_text import convert_html_to_text
from margent.imports.parsers.kindle_vocabulary import (
    LOCATION_RANGE,
    EntryKind,
    find_entry_kind,
    find_page_range,
)
from margent.imports.parsers.locations import format_book_location
from margent.imports.parsers.source_file import SourceFile
from margent.library.authors import format_authors

# The desktop app crosses its closing tags, so the file is split at opening tags and not as a tree.
FIELD_TAG = re.compile(
    r"""<\w+\s[^<>]*?class\s*=\s*['"]?"""
    r"(bookTitle|authors|citation|sectionHeading|noteHeading|noteText)\b[^<>]*>",
    re.IGNORECASE,
)
FIELD_END_TAG = re.compile(r"</(?:div|h\d)\s*>", re.IGNORECASE)
COLOR_CLASS = re.compile(r"highlight_(\w+)", re.IGNORECASE)
SPACE_IN_CJK_TEXT = re.compile(f"(?<=[{CJK_RANGES}]) (?=[{CJK_RANGES}])")
CSV_COLUMNS = {"annotationtype", "location", "annotation"}
# A location is 150 bytes of the book's source, which holds markup as well as text.
MIN_TEXT_BYTES_PER_LOCATION = 75


class _Entry(NamedTuple):
    kind: EntryKind | None
    position: str
    text: str
    color: str = ""
    is_starred: bool = False


def is_notebook_html(file: SourceFile) -> bool:
    return {"booktitle", "noteheading"} <= set(map(str.lower, FIELD_TAG.findall(file.html)))


def parse_notebook_html(file: SourceFile) -> ParsedImport:
    book = ParsedItem(file.stem)
    entries: list[_Entry] = []
    parts = FIELD_TAG.split(file.html)
    for class_name, html in zip(parts[1::2], parts[2::2], strict=True):
        text = convert_html_to_text(FIELD_END_TAG.split(html)[0])
        match class_name.lower():
            case "booktitle":
                book.title = text
            case "authors":
                book.author = format_authors(text)
            case "noteheading":
                entries.append(_parse_heading(text, COLOR_CLASS.search(html)))
            case "notetext" if entries:
                entries[-1] = entries[-1]._replace(text=SPACE_IN_CJK_TEXT.sub("", text))
    return _build_import(book, entries)


def is_notebook_csv(file: SourceFile) -> bool:
    return has_columns(file.text, CSV_COLUMNS)


def parse_notebook_csv(file: SourceFile) -> ParsedImport:
    entries = (
        _Entry(
            find_entry_kind(row["annotationtype"]),
            position=row["location"],
            text=row["annotation"],
            color=row["annotationtype"].partition("(")[2].rstrip(")"),
            is_starred=bool(row["starred"]),
        )
        for row in read_rows(file.text, CSV_COLUMNS)
    )
    return _build_import(_parse_csv_preamble(file), entries)


def build_notebook_highlight(
    text: str, color: str, page: str, location: int | None
) -> ParsedHighlight:
    return ParsedHighlight(
        text,
        color=map_color(color),
        location_label=format_book_location(page, location),
        sort_order=location or (int(page) if page.isdecimal() else None),
    )


def _parse_heading(heading: str, color_class: re.Match[str] | None) -> _Entry:
    """`heading` is like "Highlight(yellow) - Chapter title > Page 6 · Location 114"."""
    position = heading.rpartition(">")[2]
    if color_class:
        return _Entry("highlight", position, text="", color=color_class[1])
    return _Entry(find_entry_kind(re.split("[-–]", heading)[0]), position, text="")


def _parse_csv_preamble(file: SourceFile) -> ParsedItem:
    """The first rows are "Your Kindle Notes For:", the title, and "by" with the author."""
    preamble = "\n".join(read_preamble(file.text, CSV_COLUMNS))
    match = re.search(r"kindle.*:\n(.+)(?:\nby (.+))?", preamble, re.IGNORECASE)
    return ParsedItem(match[1], format_authors(match[2] or "")) if match else ParsedItem(file.stem)


def _build_import(book: ParsedItem, entries: Iterable[_Entry]) -> ParsedImport:
    parsed = ParsedImport([book])
    for entry in entries:
        highlight = _convert_entry(entry)
        if entry.kind == "highlight":
            book.highlights.append(highlight)
        elif entry.kind != "note":
            parsed.skipped["bookmark" if entry.kind == "bookmark" else "unreadable"] += 1
        elif book.highlights and _covers_position(book.highlights[-1], highlight.sort_order):
            book.highlights[-1].notes += (entry.text,)
        else:
            book.notes.append(entry.text)
    return parsed


def _convert_entry(entry: _Entry) -> ParsedHighlight:
    page, location = find_page_range(entry.position), LOCATION_RANGE.search(entry.position)
    highlight = build_notebook_highlight(
        entry.text,
        entry.color,
        page=page["start"] if page else "",
        location=int(location["start"]) if location else None,
    )
    highlight.is_favorite = entry.is_starred
    return highlight


def _covers_position(highlight: ParsedHighlight, position: float | None) -> bool:
    """A notebook gives only the start of a highlight, so its end is estimated from its length."""
    if position is None or highlight.sort_order is None:
        return True
    max_distance = 2 + len(highlight.text.encode()) / MIN_TEXT_BYTES_PER_LOCATION
    return 0 <= position - highlight.sort_order <= max_distance
