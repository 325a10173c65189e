"""Kobo's database, its Adobe annotation files and its text export."""

import re
from datetime import UTC
from pathlib import PurePosixPath
from sqlite3 import Row

from defusedxml import DefusedXmlException, ElementTree

from margent.imports.errors import SourceError
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.dates import DateReader
from margent.imports.parsers.locations import parse_path_steps
from margent.imports.parsers.source_file import SourceFile
from margent.imports.parsers.sqlite_tables import ColumnTypes, has_table, read_table
from margent.library.duplicates import normalize_whitespace
from margent.library.models import HighlightColor

BOOKMARK_COLUMNS: ColumnTypes = {
    "VolumeID": "TEXT",
    "ContentID": "TEXT",
    "Type": "TEXT",
    "Text": "TEXT",
    "Annotation": "TEXT",
    "Color": "INTEGER",
    "Hidden": "TEXT",
    "DateCreated": "TEXT",
    "DateModified": "TEXT",
    "ChapterProgress": "REAL",
    "StartContainerPath": "TEXT",
}
CONTENT_COLUMNS: ColumnTypes = {
    "ContentID": "TEXT",
    "Title": "TEXT",
    "Attribution": "TEXT",
    "VolumeIndex": "INTEGER",
}
COLORS: dict[int, HighlightColor] = {1: "pink", 2: "blue", 3: "green"}
NAMESPACES = {
    "": "http://ns.adobe.com/digitaleditions/annotations",
    "dc": "http://purl.org/dc/elements/1.1/",
}
FILE_NAME = re.compile(r".*\.x?html?")
BLANK_LINE = re.compile(r"\n[ \t]*\n")


def is_kobo_database(file: SourceFile) -> bool:
    return file.is_sqlite and has_table(file.path, "Bookmark")


def parse_kobo_database(file: SourceFile) -> ParsedImport:
    parsed = ParsedImport()
    dates = DateReader(UTC, parsed.warnings)
    contents = {row["ContentID"]: row for row in read_table(file.path, "content", CONTENT_COLUMNS)}
    rows = read_table(file.path, "Bookmark", BOOKMARK_COLUMNS)
    books: dict[str, ParsedItem] = {}
    for row in sorted(rows, key=lambda row: _get_position(row, contents.get(row["ContentID"]))):
        volume_id = row["VolumeID"]
        if row["Hidden"] in ("true", "1"):
            parsed.skipped["deleted_at_source"] += 1
        elif row["Type"] == "dogear":
            parsed.skipped["bookmark"] += 1
        else:
            if volume_id not in books:
                books[volume_id] = _build_book(volume_id, contents.get(volume_id), parsed)
            chapter = contents.get(row["ContentID"])
            books[volume_id].highlights.append(_build_highlight(row, chapter, dates))
    parsed.items += books.values()
    return parsed


def is_annotation_file(file: SourceFile) -> bool:
    return file.text.lstrip().startswith("<") and NAMESPACES[""] in file.text


def parse_annotation_file(file: SourceFile) -> ParsedImport:
    try:
        root = ElementTree.fromstring(file.text.strip())
    except (ElementTree.ParseError, DefusedXmlException) as error:
        raise SourceError("corrupt_file", "The .annot file is not well-formed XML") from error
    book = ParsedItem(
        title=root.findtext("publication/dc:title", "", NAMESPACES) or file.stem,
        author=root.findtext("publication/dc:creator", "", NAMESPACES),
    )
    parsed = ParsedImport([book])
    dates = DateReader(UTC, parsed.warnings)
    book.highlights = [
        ParsedHighlight(
            _remove_indentation(annotation.findtext("target/fragment/text", "", NAMESPACES)),
            notes=(annotation.findtext("content/text", "", NAMESPACES),),
            created_at=dates.parse_date(annotation.findtext("dc:date", "", NAMESPACES)),
        )
        for annotation in root.iterfind("annotation", NAMESPACES)
    ]
    return parsed


def is_text_export(file: SourceFile) -> bool:
    """Whether `file` is a title line and passages, with blank lines between them."""
    title, *passages = BLANK_LINE.split(file.text.strip(), maxsplit=1)
    return file.is_plain_text and bool(passages) and "\n" not in title


def parse_text_export(file: SourceFile) -> ParsedImport:
    title, *passages = filter(str.strip, BLANK_LINE.split(file.text))
    highlights = [ParsedHighlight(_remove_indentation(passage)) for passage in passages]
    return ParsedImport([ParsedItem(title, highlights=highlights)])


def _get_position(bookmark: Row, chapter: Row | None) -> tuple[int, float, list[int]]:
    return (
        chapter["VolumeIndex"] if chapter else 0,
        bookmark["ChapterProgress"],
        parse_path_steps(bookmark["StartContainerPath"]),
    )


def _build_book(volume_id: str, content: Row | None, parsed: ParsedImport) -> ParsedItem:
    if content and content["Title"]:
        return ParsedItem(content["Title"], content["Attribution"])
    parsed.warnings["missing_title"] += 1
    return ParsedItem(PurePosixPath(volume_id).stem.removesuffix(".kepub"))


def _build_highlight(bookmark: Row, chapter: Row | None, dates: DateReader) -> ParsedHighlight:
    chapter_title = chapter["Title"] if chapter else ""
    return ParsedHighlight(
        _remove_indentation(bookmark["Text"]),
        notes=(bookmark["Annotation"],),
        color=COLORS.get(bookmark["Color"], "yellow"),
        location_label="" if FILE_NAME.fullmatch(chapter_title) else chapter_title,
        created_at=dates.parse_date(bookmark["DateCreated"] or bookmark["DateModified"]),
    )


def _remove_indentation(text: str) -> str:
    """Kobo copies the whitespace of the book's HTML source."""
    return "\n".join(filter(None, map(normalize_whitespace, text.split("\n"))))
