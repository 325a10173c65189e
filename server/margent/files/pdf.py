"""Reads PDF files."""

import re
from contextlib import closing
from typing import IO

import pypdfium2
from pypdf import DocumentInformation, PdfReader

from margent.content.readable import ReadableContent
from margent.content.text import normalize_line
from margent.files.covers import COVER_SIZE, create_cover_url
from margent.files.errors import CorruptFileError, EncryptedFileError
from margent.files.search_text import join_search_text

# Titles that authoring programs write by default; the uploaded file's name is more useful.
GENERATED_TITLE = re.compile(
    r"untitled( document)?|microsoft (word|powerpoint) - .*|.*\.(docx?|dvi|indd|pdf|pptx?|tex)",
    re.IGNORECASE,
)


def read_pdf_metadata(stream: IO[bytes]) -> ReadableContent:
    """Raises an ApiError if the reader could not open the PDF."""
    try:
        reader = PdfReader(stream)
        if reader.is_encrypted:
            raise EncryptedFileError("The PDF is encrypted")
        reader.get_page(0)
        metadata = reader.metadata or DocumentInformation()
        title = str(metadata.title or "").strip()
        author = str(metadata.author or "")
    except EncryptedFileError:
        raise
    # On a damaged file, pypdf raises built-in exceptions of many types as well as its own.
    except Exception as error:
        raise CorruptFileError("The PDF is damaged or has no pages") from error
    return ReadableContent(title="" if GENERATED_TITLE.fullmatch(title) else title, author=author)


def read_pdf(stream: IO[bytes]) -> ReadableContent:
    """Return the text, with the first page as the cover. PDFium is not thread-safe."""
    with closing(pypdfium2.PdfDocument(stream)) as document:
        first_page = document[0]
        bitmap = first_page.render(scale=max(COVER_SIZE) / max(first_page.get_size()))
        return ReadableContent(
            cover_url=create_cover_url(bitmap.to_pil()),
            file_text=join_search_text(map(_read_page_text, document)),
        )


def _read_page_text(page: pypdfium2.PdfPage) -> str:
    with closing(page):
        return normalize_line(page.get_textpage().get_text_bounded())
