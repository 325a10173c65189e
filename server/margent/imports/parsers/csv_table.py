"""CSV files as spreadsheets save them: with any delimiter, and with rows above the header."""

import csv
import io
import re
from collections import defaultdict
from collections.abc import Set
from itertools import islice
from typing import NamedTuple

from margent.core.file_storage import MAX_UPLOAD_BYTES
from margent.imports.normalization import require_highlight_count_within_limit

DELIMITERS = ",;\t|"
MAX_PREAMBLE_LINE_COUNT = 30
MAX_PREAMBLE_LENGTH = 64 * 1024
INTEGER = re.compile(r"(\d{1,3}(?:[,.'’\s]\d{3}){1,2}|\d{1,9})(?:[.,]\d+)?")

CsvRow = defaultdict[str, str]
"""Cells by column name in lower case without punctuation. An absent cell is ""."""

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
        is_repeated_header = all(_normalize_name(row[name]) == name for name in column_names)
        if any(row.values()) and not is_repeated_header:
            rows.append(row)
            require_highlight_count_within_limit(len(rows))
    return rows


def parse_integer(cell: str) -> int | None:
    """Read "1234", "1,234" and "1234.0" alike."""
    match = INTEGER.fullmatch(cell)
    return int(re.sub(r"\D", "", match[1])) if match else None


def split_list(cell: str) -> tuple[str, ...]:
    return tuple(value.strip() for value in cell.split(",") if value.strip())


def _find_header(text: str, required_names: Set[str]) -> _Header | None:
    end_offset = 0
    for line in islice(io.StringIO(text[:MAX_PREAMBLE_LENGTH]), MAX_PREAMBLE_LINE_COUNT):
        end_offset += len(line)
        for delimiter in DELIMITERS:
            column_names = [_normalize_name(cell) for cell in line.split(delimiter)]
            if required_names <= set(column_names):
                return _Header(column_names, delimiter, end_offset)
    return None


def _normalize_name(cell: str) -> str:
    return re.sub(r"[\W_]", "", cell[:100].lower())
