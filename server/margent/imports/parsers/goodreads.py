"""Goodreads' library export. It holds books, never highlights."""

from margent.imports.parsed import ParsedImport, ParsedItem
from margent.imports.parsers.csv_table import (
    CsvRow,
    has_columns,
    normalize_keyword,
    read_rows,
    split_list,
)
from margent.imports.parsers.dates import DateReader
from margent.imports.parsers.html_text import convert_html_to_text
from margent.imports.parsers.source_file import SourceFile
from margent.library.models import ItemLocation

COLUMNS = {"title", "author", "exclusiveshelf"}
LOCATIONS_BY_SHELF: dict[str, ItemLocation] = {
    "currentlyreading": "inbox",
    "toread": "later",
    "read": "archive",
}


def is_library_csv(file: SourceFile) -> bool:
    return has_columns(file.text, COLUMNS)


def parse_library_csv(file: SourceFile) -> ParsedImport:
    parsed = ParsedImport()
    rows = read_rows(file.text, COLUMNS)
    date_texts = (row[name] for row in rows for name in ("dateadded", "dateread"))
    dates = DateReader(file.timezone, parsed.warnings, date_texts)
    parsed.items = [_build_book(row, dates) for row in rows if row["title"]]
    parsed.skipped["unreadable"] = len(rows) - len(parsed.items)
    return parsed


def _build_book(row: CsvRow, dates: DateReader) -> ParsedItem:
    exclusive_shelf = normalize_keyword(row["exclusiveshelf"])
    shelves = (row["exclusiveshelf"], *split_list(row["bookshelves"]))
    return ParsedItem(
        row["title"],
        row["author"],
        notes=[convert_html_to_text(row["myreview"]), row["privatenotes"]],
        tag_names=tuple(
            shelf for shelf in shelves if normalize_keyword(shelf) not in LOCATIONS_BY_SHELF
        ),
        location=LOCATIONS_BY_SHELF.get(exclusive_shelf, "archive"),
        is_read=exclusive_shelf == "read",
        read_at=dates.parse_date(row["dateread"]) if exclusive_shelf == "read" else None,
        created_at=dates.parse_date(row["dateadded"]),
        is_standalone=True,
    )
