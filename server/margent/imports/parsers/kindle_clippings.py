"""Kindle's "My Clippings.txt". An entry is a title line, a header line and a body."""

import re
from collections import defaultdict

from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem, SkipReason
from margent.imports.parsers.kindle_header import parse_header
from margent.imports.parsers.kindle_matching import (
    Clipping,
    attach_notes,
    mark_repeated,
    mark_superseded,
)
from margent.imports.parsers.kindle_vocabulary import (
    EntryKind,
    find_entry_kind,
    remove_clipping_limit_message,
)
from margent.imports.parsers.source_file import SourceFile
from margent.library.authors import format_authors

SEPARATOR = re.compile(r"\n==========+[ \t]*(?=\n|\Z)")
HEADER_LINE = re.compile(r"\n[ \t]*[-–]\s([^|\n]{1,200})\|.{1,200}\d:\d\d")
SKIPPED_KINDS: dict[EntryKind, SkipReason] = {"bookmark": "bookmark", "article": "clipped_article"}


def is_clippings(file: SourceFile) -> bool:
    return any(find_entry_kind(header[1]) for header in HEADER_LINE.finditer(file.text))


def parse_clippings(file: SourceFile) -> ParsedImport:
    parsed = ParsedImport()
    for title_line, clippings in _read_clippings(file, parsed).items():
        parsed.items.append(_build_book(title_line, clippings, parsed))
    return parsed


def split_title_line(title_line: str) -> tuple[str, str]:
    """Return the title and the author, which is in the last balanced pair of parentheses."""
    if not title_line.endswith(")"):
        return title_line, ""
    depth = 0
    for index in range(len(title_line) - 1, 0, -1):
        depth += {")": 1, "(": -1}.get(title_line[index], 0)
        if depth == 0:
            return title_line[:index].strip(), format_authors(title_line[index + 1 : -1])
    return title_line, ""


def _read_clippings(file: SourceFile, parsed: ParsedImport) -> dict[str, list[Clipping]]:
    """Return the highlights and notes by title line, and count the other entries in `parsed`."""
    clippings = defaultdict(list)
    for index, entry in enumerate(SEPARATOR.split(f"\n{file.text}")):
        title_line, _, remainder = entry.strip().partition("\n")
        if not title_line:
            continue
        header_line, _, body = remainder.lstrip().partition("\n")
        header = parse_header(header_line, file.timezone)
        if header is None:
            parsed.skipped["unreadable"] += 1
        elif header.kind in SKIPPED_KINDS:
            parsed.skipped[SKIPPED_KINDS[header.kind]] += 1
        elif text := _read_body(body.lstrip(), parsed):
            clippings[title_line.rstrip()].append(Clipping(index, header, text))
    return clippings


def _read_body(body: str, parsed: ParsedImport) -> str:
    text = remove_clipping_limit_message(body) if body.endswith(">") else body
    if not text:
        parsed.skipped["clipping_limit" if body else "empty"] += 1
    elif text != body:
        parsed.warnings["truncated"] += 1
    return text


def _build_book(title_line: str, clippings: list[Clipping], parsed: ParsedImport) -> ParsedItem:
    highlights = [clipping for clipping in clippings if clipping.header.kind == "highlight"]
    notes = [clipping for clipping in clippings if clipping.header.kind == "note"]
    mark_repeated(highlights)
    highlights.sort(key=lambda clipping: clipping.header.start)
    distinct_highlights = [clipping for clipping in highlights if clipping.replacement is None]
    mark_superseded(distinct_highlights)
    title, author = split_title_line(title_line)
    book = ParsedItem(title, author, notes=attach_notes(highlights, notes))
    book.highlights = [
        ParsedHighlight(
            clipping.text,
            clipping.notes,
            location_label=clipping.header.location_label,
            sort_order=clipping.header.start,
            created_at=clipping.header.created_at,
        )
        for clipping in highlights
        if clipping.replacement is None
    ]
    parsed.duplicate_count += len(highlights) - len(distinct_highlights)
    parsed.skipped["superseded"] += len(distinct_highlights) - len(book.highlights)
    return book
