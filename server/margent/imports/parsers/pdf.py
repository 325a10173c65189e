"""A PDF with its highlight annotations, which store rectangles and not words."""

import json
import re
from collections.abc import Iterator
from contextlib import closing, suppress
from datetime import datetime, tzinfo

import pypdfium2
from pypdf import PageObject, PdfReader
from pypdf.errors import PyPdfError
from pypdf.generic import DictionaryObject

from margent.files.validation import validate_file
from margent.imports.errors import SourceError
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import map_rgb_color
from margent.imports.parsers.locations import format_book_location
from margent.imports.parsers.pdf_text import PageText, Rectangle
from margent.imports.parsers.source_file import PDF_SIGNATURE, SourceFile

PDF_DATE = re.compile(r"(\d{8})(\d{6})(Z|[+-]\d{4})?")
# A damaged annotation can hold any PDF object in any entry.
ANNOTATION_ERRORS = (PyPdfError, LookupError, TypeError, ValueError)


def is_pdf(file: SourceFile) -> bool:
    return file.content.startswith(PDF_SIGNATURE)


def parse_pdf(file: SourceFile) -> ParsedImport:
    with file.path.open("rb") as stream:
        document = validate_file(stream, file.name)
    item = ParsedItem(
        document.title, document.author, "document", file_hash=document.hash, is_standalone=True
    )
    parsed = ParsedImport([item])
    try:
        highlights = list(_read_highlights(file, parsed))
    except (pypdfium2.PdfiumError, PyPdfError) as error:
        raise SourceError("corrupt_file", "The pages of the PDF are damaged") from error
    item.highlights = sorted(highlights, key=lambda highlight: highlight.sort_order or 0)
    return parsed


def _read_highlights(file: SourceFile, parsed: ParsedImport) -> Iterator[ParsedHighlight]:
    with closing(pypdfium2.PdfDocument(file.path)) as document:
        for page_index, page in enumerate(PdfReader(file.path).pages):
            annotations = _list_highlight_annotations(page)
            if not annotations:
                continue
            page_text = PageText(document[page_index])
            for annotation in annotations:
                try:
                    yield _build_highlight(annotation, page_text, page_index, file.timezone)
                except ANNOTATION_ERRORS:
                    parsed.skipped["unreadable"] += 1


def _list_highlight_annotations(page: PageObject) -> list[DictionaryObject]:
    references = _get_entry(page, "/Annots")
    if not isinstance(references, list):
        return []
    entries = [reference.get_object() for reference in references]
    return [
        entry
        for entry in entries
        if isinstance(entry, DictionaryObject) and _get_entry(entry, "/Subtype") == "/Highlight"
    ]


def _build_highlight(
    annotation: DictionaryObject, page_text: PageText, page_index: int, timezone: tzinfo
) -> ParsedHighlight:
    text, page_fraction = page_text.select_text(_read_rectangles(annotation))
    comment = _get_entry(annotation, "/Contents")
    channels = _read_numbers(annotation, "/C")
    date = _get_entry(annotation, "/CreationDate") or _get_entry(annotation, "/M")
    return ParsedHighlight(
        text,
        notes=("\n".join(comment.splitlines()),) if isinstance(comment, str) else (),
        color=map_rgb_color(*channels) if len(channels) == 3 else "yellow",
        location_label=format_book_location(page_index + 1, location=None),
        sort_order=page_index + page_fraction,
        anchor=json.dumps({"sectionIndex": page_index, "quote": text}, ensure_ascii=False),
        created_at=_parse_date(str(date), timezone),
    )


def _read_rectangles(annotation: DictionaryObject) -> list[Rectangle]:
    """/QuadPoints holds four corners for each line of text, and /Rect two for all lines."""
    numbers = _read_numbers(annotation, "/QuadPoints") or _read_numbers(annotation, "/Rect")
    lines = (numbers[index : index + 8] for index in range(0, len(numbers), 8))
    return [
        Rectangle(min(line[::2]), min(line[1::2]), max(line[::2]), max(line[1::2]))
        for line in lines
    ]


def _parse_date(text: str, timezone: tzinfo) -> datetime | None:
    """`text` is like "D:20240303210512+01'00'"."""
    if match := PDF_DATE.search(text.replace("'", "")):
        with suppress(ValueError):
            date = datetime.fromisoformat(f"{match[1]}T{match[2]}{match[3] or ''}")
            return date.replace(tzinfo=date.tzinfo or timezone)
    return None


def _read_numbers(dictionary: DictionaryObject, key: str) -> list[float]:
    values = _get_entry(dictionary, key)
    return [float(value) for value in values] if isinstance(values, list) else []


def _get_entry(dictionary: DictionaryObject, key: str) -> object:
    """Unlike `dictionary.get`, this resolves an indirect reference."""
    value = dictionary.get(key)
    return None if value is None else value.get_object()
