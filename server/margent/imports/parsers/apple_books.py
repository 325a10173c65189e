"""The two databases of Apple Books on a Mac, and the notes that it sends by email."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from pathlib import Path
from sqlite3 import Row
from tempfile import TemporaryDirectory

from bs4 import Tag

from margent.imports.errors import SourceError
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import map_color
from margent.imports.parsers.dates import DateReader
from margent.imports.parsers.html_text import extract_text, parse_html
from margent.imports.parsers.locations import parse_path_steps
from margent.imports.parsers.source_file import SourceFile
from margent.imports.parsers.sqlite_tables import ColumnTypes, has_table, read_table
from margent.library.models import HighlightColor

ANNOTATION_TABLE = "ZAEANNOTATION"
ANNOTATION_COLUMNS: ColumnTypes = {
    "ZANNOTATIONASSETID": "TEXT",
    "ZANNOTATIONSELECTEDTEXT": "TEXT",
    "ZANNOTATIONNOTE": "TEXT",
    "ZANNOTATIONLOCATION": "TEXT",
    "ZANNOTATIONSTYLE": "INTEGER",
    "ZANNOTATIONDELETED": "INTEGER",
    "ZANNOTATIONCREATIONDATE": "INTEGER",
    "ZFUTUREPROOFING5": "TEXT",  # The chapter title.
}
ASSET_TABLE = "ZBKLIBRARYASSET"
ASSET_COLUMNS: ColumnTypes = {"ZASSETID": "TEXT", "ZTITLE": "TEXT", "ZAUTHOR": "TEXT"}
STYLE_COLORS: dict[int, HighlightColor] = {1: "green", 2: "blue", 4: "pink", 5: "pink"}
DATABASE_NAME = re.compile(r"(AEAnnotation|BKLibrary)[^/]*\.sqlite(-wal)?$", re.IGNORECASE)
CORE_DATA_EPOCH = datetime(2001, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP_SECONDS = 2**32


def is_database(file: SourceFile) -> bool:
    table_names = (ANNOTATION_TABLE, ASSET_TABLE)
    return file.is_sqlite and any(has_table(file.path, name) for name in table_names)


def parse_database(file: SourceFile) -> ParsedImport:
    return _read_databases([file.path])


def is_database_archive(file: SourceFile) -> bool:
    return any(map(DATABASE_NAME.search, file.archive_entry_names))


def parse_database_archive(file: SourceFile) -> ParsedImport:
    entry_names = filter(DATABASE_NAME.search, file.archive_entry_names)
    with TemporaryDirectory() as directory:
        paths: dict[str, Path] = {}
        for entry_name, content in file.read_archive_entries(entry_names):
            # Entry names are untrusted, so files are numbered. A log must be beside its database.
            database_name = entry_name.removesuffix("-wal")
            path = paths.setdefault(database_name, Path(directory, str(len(paths))))
            Path(f"{path}{entry_name.removeprefix(database_name)}").write_bytes(content)
        return _read_databases([path for path in paths.values() if path.exists()])


def is_emailed_notes(file: SourceFile) -> bool:
    return "annotationrepresentativetext" in file.html


def parse_emailed_notes(file: SourceFile) -> ParsedImport:
    document = parse_html(file.html)
    book = ParsedItem(_select_text(document, "h1") or file.stem, _select_text(document, "h2"))
    parsed = ParsedImport([book])
    date_texts = map(extract_text, document.select(".annotationdate"))
    dates = DateReader(file.timezone, parsed.warnings, date_texts)
    for annotation in document.select(".annotation"):
        marker = annotation.select_one(".annotationselectionMarker")
        book.highlights.append(
            ParsedHighlight(
                _select_text(annotation, ".annotationrepresentativetext"),
                notes=(_select_text(annotation, ".annotationnote"),),
                color=map_color(marker["class"][-1] if marker else None),
                location_label=_select_text(annotation, ".annotationchapter"),
                created_at=dates.parse_date(_select_text(annotation, ".annotationdate")),
            )
        )
    return parsed


def _read_databases(paths: Sequence[Path]) -> ParsedImport:
    assets = [row for path in paths for row in read_table(path, ASSET_TABLE, ASSET_COLUMNS)]
    rows = [row for path in paths for row in read_table(path, ANNOTATION_TABLE, ANNOTATION_COLUMNS)]
    if not assets and not rows:
        raise SourceError("incomplete_database", "The database is empty without its -wal file")

    parsed = ParsedImport()
    books = {
        asset["ZASSETID"]: ParsedItem(asset["ZTITLE"], asset["ZAUTHOR"], is_standalone=not rows)
        for asset in assets
    }
    for row in sorted(rows, key=lambda row: parse_path_steps(row["ZANNOTATIONLOCATION"])):
        asset_id = row["ZANNOTATIONASSETID"]
        if row["ZANNOTATIONDELETED"]:
            parsed.skipped["deleted_at_source"] += 1
        elif row["ZANNOTATIONSELECTEDTEXT"] or row["ZANNOTATIONNOTE"]:
            if asset_id not in books:
                parsed.warnings["missing_title"] += 1
                books[asset_id] = ParsedItem(f"Untitled book {asset_id[:10]}")
            books[asset_id].highlights.append(_build_highlight(row))
    parsed.items += books.values()
    return parsed


def _build_highlight(row: Row) -> ParsedHighlight:
    seconds = row["ZANNOTATIONCREATIONDATE"]
    has_date = 0 < seconds < MAX_TIMESTAMP_SECONDS
    return ParsedHighlight(
        row["ZANNOTATIONSELECTEDTEXT"],
        notes=(row["ZANNOTATIONNOTE"],),
        color=STYLE_COLORS.get(row["ZANNOTATIONSTYLE"], "yellow"),
        location_label=row["ZFUTUREPROOFING5"],
        created_at=CORE_DATA_EPOCH + timedelta(seconds=seconds) if has_date else None,
    )


def _select_text(parent: Tag, selector: str) -> str:
    return extract_text(parent.select_one(selector))
