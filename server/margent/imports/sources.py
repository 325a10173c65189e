"""The file formats and connectors of each source. A new format is one more entry here."""

from collections.abc import Callable
from typing import NamedTuple, cast

from margent.files.errors import ArchiveTooLargeError, CorruptFileError, EncryptedFileError
from margent.imports.connectors.readwise import fetch_readwise_library
from margent.imports.connectors.zotero import fetch_zotero_library
from margent.imports.errors import SourceError
from margent.imports.models import ImportErrorCode, ImportSource
from margent.imports.parsed import ParsedImport
from margent.imports.parsers import (
    apple_books,
    goodreads,
    kindle_clippings,
    kindle_notebook,
    kobo,
    markdown,
    pdf,
    readwise,
    snipd,
    zotero_note,
)
from margent.imports.parsers.source_file import SourceFile


class Format(NamedTuple):
    source: ImportSource
    matches_file: Callable[[SourceFile], bool]
    parse_file: Callable[[SourceFile], ParsedImport]
    is_distinctive: bool = True
    """Whether a match is enough to tell the user that a file belongs to `source`."""


# The more specific formats come first.
FORMATS = [
    Format("pdf", pdf.is_pdf, pdf.parse_pdf),
    Format("kobo", kobo.is_kobo_database, kobo.parse_kobo_database),
    Format("apple_books", apple_books.is_database, apple_books.parse_database),
    Format("apple_books", apple_books.is_database_archive, apple_books.parse_database_archive),
    Format("markdown", markdown.is_markdown_archive, markdown.parse_markdown_archive),
    Format("markdown", markdown.is_margent_export, markdown.parse_markdown_file),
    Format("readwise", readwise.is_highlights_csv, readwise.parse_highlights_csv),
    Format("readwise", readwise.is_reader_csv, readwise.parse_reader_csv),
    Format("goodreads", goodreads.is_library_csv, goodreads.parse_library_csv),
    Format("kindle", kindle_clippings.is_clippings, kindle_clippings.parse_clippings),
    Format("kindle", kindle_notebook.is_notebook_csv, kindle_notebook.parse_notebook_csv),
    Format("kindle", kindle_notebook.is_notebook_html, kindle_notebook.parse_notebook_html),
    Format("kobo", kobo.is_annotation_file, kobo.parse_annotation_file),
    Format("apple_books", apple_books.is_emailed_notes, apple_books.parse_emailed_notes),
    Format("snipd", snipd.is_snipd_export, snipd.parse_snipd_export),
    Format("zotero", zotero_note.is_zotero_note, zotero_note.parse_zotero_note),
    Format("markdown", markdown.is_markdown_note, markdown.parse_markdown_file),
    Format("markdown", markdown.is_text_file, markdown.parse_markdown_file, is_distinctive=False),
    Format("kobo", kobo.is_text_export, kobo.parse_text_export, is_distinctive=False),
]

# A connector takes the token, and a callback for the number of highlights received so far.
CONNECTORS: dict[ImportSource, Callable[[str, Callable[[int], None]], ParsedImport]] = {
    "readwise": fetch_readwise_library,
    "zotero": fetch_zotero_library,
}


def parse_file(source: ImportSource, file: SourceFile) -> ParsedImport:
    """Detect the format of `file` from its content and parse it. Raises SourceError."""
    if file.is_empty:
        raise SourceError("empty_file", "The file is empty")
    try:
        return _select_format(source, file).parse_file(file)
    except (ArchiveTooLargeError, CorruptFileError, EncryptedFileError) as error:
        raise SourceError(cast(ImportErrorCode, error.code), error.message) from error


def _select_format(source: ImportSource, file: SourceFile) -> Format:
    candidates = [entry for entry in FORMATS if entry.is_distinctive or entry.source == source]
    candidates.sort(key=lambda entry: (not entry.is_distinctive, entry.source != source))
    file_format = next((entry for entry in candidates if entry.matches_file(file)), None)
    if file_format is None:
        raise SourceError("unrecognized_file", f"The file is not a {source} export")
    if file_format.source != source:
        message = f"The file is a {file_format.source} export, but source is {source}"
        raise SourceError("wrong_source", message, detected_source=file_format.source)
    return file_format
