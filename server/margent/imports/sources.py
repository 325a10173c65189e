"""The file formats and connectors of each source. A new format is one more entry here."""

from collections.abc import Callable
from typing import NamedTuple

from margent.imports.errors import SourceError
from margent.imports.models import ImportSource
from margent.imports.parsed import ParsedImport
from margent.imports.parsers import kindle_clippings, kindle_notebook
from margent.imports.parsers.source_file import SourceFile


class ImportFormat(NamedTuple):
    source: ImportSource
    matches_file: Callable[[SourceFile], bool]
    parse_file: Callable[[SourceFile], ParsedImport]


FORMATS = [
    ImportFormat("kindle", kindle_clippings.is_clippings, kindle_clippings.parse_clippings),
    ImportFormat("kindle", kindle_notebook.is_notebook_html, kindle_notebook.parse_notebook_html),
    ImportFormat("kindle", kindle_notebook.is_notebook_csv, kindle_notebook.parse_notebook_csv),
]

CONNECTORS: dict[ImportSource, Callable[[str, Callable[[int], None]], ParsedImport]] = {}


def parse_file(source: ImportSource, file: SourceFile) -> ParsedImport:
    if not file.content.strip():
        raise SourceError("empty_file", "The file is empty")
    for file_format in sorted(FORMATS, key=lambda candidate: candidate.source != source):
        if file_format.matches_file(file):
            return file_format.parse_file(file)
    raise SourceError("unrecognized_file", f"The file is not in a format of source {source}")
