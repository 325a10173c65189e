"""CSV files as spreadsheets save them: with any delimiter, and with rows above the header."""

import csv
import io
import re
import unicodedata
from collections import defaultdict
from collections.abc import Set
from itertools import islice
from typing import NamedTuple

from margent.core.file_storage import MAX_UPLOAD_BYTES
from margent.imports.normalization import require_highlight_count_within_limit
from margent.library.duplicates import normalize_name

DELIMITERS = ",;\t|"
MAX_PREAMBLE_LINE_COUNT = 30
MAX_PREAMBLE_LENGTH = 64 * 1024
MAX_NUMBER = 10**12
THOUSANDS_SEPARATOR = re.compile(r"[,.'’\s](?=\d{3}\b)")

CsvRow = defaultdict[str, str]
"""Cells by `normalize_keyword` of their column name. An absent cell is ""."""

csv.field_size_limit(MAX_UPLOAD_BYTES)


class _Header(NamedTuple):
    column_names: list[str]
    delimiter: str
    end_offset: int


def has_columns(text: str, column_names: Set[str]) -> bool:
    return _find_header(text, column_names) is not None


def read_rows(text: str, column_names: Set[str]) -> list[CsvRow]:
    """Return the rows below the header that has `column_names`, without blank ones."""
    header = _find_header(text, column_names)
    if header is None:
        return []
    lines = io.StringIO(text[header.end_offset :])
    rows: list[CsvRow] = []
    for cells in csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True):
        row = defaultdict(str, zip(header.column_names, map(str.strip, cells), strict=False))
        is_repeated_header = all(normalize_keyword(row[name]) == name for name in column_names)
        if any(row.values()) and not is_repeated_header:
            rows.append(row)
            require_highlight_count_within_limit(len(rows))
    return rows


def read_preamble(text: str, column_names: Set[str]) -> list[str]:
    """Return the first non-empty cell of each row above the header that has `column_names`."""
    header = _find_header(text, column_names)
    if header is None:
        return []
    *rows, _ = csv.reader(io.StringIO(text[: header.end_offset]), delimiter=header.delimiter)
    first_cells = (next(filter(None, map(str.strip, cells)), "") for cells in rows)
    return [cell for cell in first_cells if cell]


def parse_integer(cell: str) -> int | None:
    """Read "1234", "1,234" and "1234.0" alike."""
    number = _parse_number(THOUSANDS_SEPARATOR.sub("", cell))
    return None if number is None else round(number)


def parse_fraction(cell: str) -> float:
    """Read "0.25", "0,25" and "25%" alike, up to 1. Any other cell is 0."""
    number = _parse_number(cell.removesuffix("%")) or 0.0
    return min(number / 100 if cell.endswith("%") else number, 1.0)


def normalize_keyword(cell: str) -> str:
    """Return "toread" for "to-read" and "To Read" alike."""
    return re.sub(r"[\W_]", "", normalize_name(cell[:100]))


def split_list(cell: str) -> tuple[str, ...]:
    return tuple(value.strip() for value in cell.split(",") if value.strip())


def _find_header(text: str, required_names: Set[str]) -> _Header | None:
    end_offset = 0
    for line in islice(io.StringIO(text[:MAX_PREAMBLE_LENGTH]), MAX_PREAMBLE_LINE_COUNT):
        end_offset += len(line)
        for delimiter in DELIMITERS:
            column_names = [normalize_keyword(cell) for cell in line.split(delimiter)]
            if required_names <= set(column_names):
                return _Header(column_names, delimiter, end_offset)
    return None


def _parse_number(cell: str) -> float | None:
    try:
        number = float(unicodedata.normalize("NFKC", cell).replace(",", "."))
    except ValueError:
        return None
    return number if 0 <= number <= MAX_NUMBER else None
