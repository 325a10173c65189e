"""One row for each highlight."""

import codecs
import csv
import io
import re
from collections.abc import Iterable, Iterator

from margent.core.schemas import format_timestamp
from margent.exports.scope import ExportedHighlight, ExportedItem

HEADER = ["text", "note", "item title", "tags", "createdAt"]
# The prefixes that OWASP lists under "CSV Injection", with their full-width forms.
FORMULA_PREFIX = re.compile(r"[\t\r\n]|\s*[=+\-@＝＋－＠]")


def stream_csv(items: Iterable[ExportedItem]) -> Iterator[bytes]:
    # Without a byte-order mark, Excel decodes the file with the system's code page.
    yield codecs.BOM_UTF8 + _encode_rows([HEADER])
    for item in items:
        yield _encode_rows(_build_row(item, highlight) for highlight in item.highlights)


def _build_row(item: ExportedItem, highlight: ExportedHighlight) -> list[str]:
    texts = [highlight.text, highlight.note, item.record.title, ", ".join(highlight.tag_names)]
    return [*map(_escape_formula, texts), format_timestamp(highlight.created_at)]


def _escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PREFIX.match(text) else text


def _encode_rows(rows: Iterable[list[str]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()
