"""Checks that a file can be opened, and reads what names its item."""

import os
from dataclasses import dataclass
from hashlib import sha256
from pathlib import PurePosixPath
from typing import IO

from margent.content.readable import ReadableContent
from margent.content.text import normalize_line
from margent.core.errors import TooLargeError
from margent.core.file_storage import MAX_UPLOAD_BYTES
from margent.files.epub import read_epub_metadata
from margent.files.errors import EmptyFileError, MarkdownTooLargeError, UnsupportedFileError
from margent.files.markdown import read_markdown
from margent.files.pdf import read_pdf_metadata
from margent.library.models import FileFormat, ItemType
from margent.library.schemas import MAX_TITLE_LENGTH

FORMATS_BY_SUFFIX: dict[str, FileFormat] = {
    ".epub": "epub",
    ".pdf": "pdf",
    ".md": "markdown",
    ".markdown": "markdown",
    ".txt": "markdown",
}
# The reader lays out a Markdown file as one page, and parsing can take 140 times its size.
MAX_MARKDOWN_BYTES = 5 * 1024**2
# A longer Markdown file is converted by a worker, and has status "fetching" until then.
MAX_INLINE_MARKDOWN_BYTES = 256 * 1024
CHUNK_BYTES = 1024**2
HEADER_BYTES = 100


@dataclass(frozen=True)
class ValidatedFile:
    stream: IO[bytes]
    name: str
    format: FileFormat
    size: int
    hash: str
    content: ReadableContent | None
    """The metadata of an ePub or PDF, or all of a short Markdown file."""

    @property
    def item_type(self) -> ItemType:
        return "book" if self.format == "epub" else "document"

    @property
    def title(self) -> str:
        if self.content is None:
            return ""
        return (normalize_line(self.content.title) or get_file_stem(self.name))[:MAX_TITLE_LENGTH]

    @property
    def author(self) -> str:
        return normalize_line(self.content.author)[:MAX_TITLE_LENGTH] if self.content else ""


def get_file_stem(file_name: str) -> str:
    return PurePosixPath(file_name).stem


def validate_file(stream: IO[bytes], file_name: str) -> ValidatedFile:
    """Raises an ApiError whose code says why the file is refused."""
    size = stream.seek(0, os.SEEK_END)
    if size == 0:
        raise EmptyFileError("The file has 0 bytes")
    if size > MAX_UPLOAD_BYTES:
        raise TooLargeError(f"The file exceeds {MAX_UPLOAD_BYTES // 1024**2} MB")
    name = normalize_line(file_name)
    file_format = _detect_format(stream, name)
    stream.seek(0)
    if file_format == "markdown":
        if size > MAX_MARKDOWN_BYTES:
            raise MarkdownTooLargeError(f"Markdown exceeds {MAX_MARKDOWN_BYTES // 1024**2} MB")
        content = read_markdown(stream) if size <= MAX_INLINE_MARKDOWN_BYTES else None
    else:
        content = read_epub_metadata(stream) if file_format == "epub" else read_pdf_metadata(stream)
    return ValidatedFile(stream, name, file_format, size, _hash_stream(stream), content)


def detect_binary_format(header: bytes) -> FileFormat | None:
    """Recognize an ePub or PDF by the first HEADER_BYTES of its content."""
    if header.startswith(b"%PDF-"):
        return "pdf"
    if header.startswith(b"PK") and b"application/epub+zip" in header[:HEADER_BYTES]:
        return "epub"
    return None


def _detect_format(stream: IO[bytes], file_name: str) -> FileFormat:
    """Content decides before the suffix, which a file from a link or another app may lack."""
    stream.seek(0)
    if binary_format := detect_binary_format(stream.read(HEADER_BYTES)):
        return binary_format
    suffix = PurePosixPath(file_name).suffix.lower()
    if suffix not in FORMATS_BY_SUFFIX:
        raise UnsupportedFileError(f"The file must be ePub, PDF or Markdown, got suffix {suffix!r}")
    return FORMATS_BY_SUFFIX[suffix]


def _hash_stream(stream: IO[bytes]) -> str:
    stream.seek(0)
    digest = sha256()
    while chunk := stream.read(CHUNK_BYTES):
        digest.update(chunk)
    return digest.hexdigest()
