import email
import email.policy
import re
import zlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import tzinfo
from functools import cached_property
from pathlib import Path, PurePosixPath
from zipfile import BadZipFile

from margent.core.text_decoding import decode_text
from margent.files.archives import open_archive
from margent.imports.errors import SourceError

SQLITE_SIGNATURE = b"SQLite format 3\x00"
ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
MIME_HEADER = re.compile(r"^mime-version:", re.IGNORECASE | re.MULTILINE)
MAX_EMAIL_HEADER_LENGTH = 64 * 1024
BLANK_CONTENT = re.compile(rb"(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?\s*")
CONTROL_CHARACTER = re.compile(r"[\x00-\x08]")
# Obsidian's .trash and .obsidian directories, and the metadata that macOS adds to an archive.
HIDDEN_PATH = re.compile(r"(^|/)(\.\w|__MACOSX/)")


@dataclass
class SourceFile:
    """An uploaded file. Each view of its content is computed once, for all format detectors."""

    path: Path
    name: str
    timezone: tzinfo
    """The zone of dates that state none."""

    @property
    def stem(self) -> str:
        return PurePosixPath(self.name).stem

    @property
    def is_empty(self) -> bool:
        return BLANK_CONTENT.fullmatch(self.content) is not None

    @property
    def is_sqlite(self) -> bool:
        return self.content.startswith(SQLITE_SIGNATURE)

    @property
    def is_plain_text(self) -> bool:
        return bool(self.text) and not CONTROL_CHARACTER.search(self.text)

    @cached_property
    def content(self) -> bytes:
        return self.path.read_bytes()

    @cached_property
    def text(self) -> str:
        """The text of the file, or "" for a binary file."""
        if self.content.startswith((SQLITE_SIGNATURE, ZIP_SIGNATURE, PDF_SIGNATURE)):
            return ""
        return decode_lines(self.content)

    @cached_property
    def html(self) -> str:
        """The HTML parts of a saved email, or else `text`."""
        if not MIME_HEADER.search(self.text, endpos=MAX_EMAIL_HEADER_LENGTH):
            return self.text
        message = email.message_from_bytes(self.text.encode(), policy=email.policy.default)
        parts = (part for part in message.walk() if part.get_content_type() == "text/html")
        payloads = (part.get_payload(decode=True) for part in parts)
        return "".join(decode_lines(payload) for payload in payloads if isinstance(payload, bytes))

    @cached_property
    def archive_entry_names(self) -> list[str]:
        """The names in a zip archive, without hidden files. Any other file has none."""
        if not self.content.startswith(ZIP_SIGNATURE):
            return []
        with self.path.open("rb") as stream, open_archive(stream) as archive:
            return [name for name in archive.namelist() if not HIDDEN_PATH.search(name)]

    def read_archive_entries(self, names: Iterable[str]) -> Iterator[tuple[str, bytes]]:
        with self.path.open("rb") as stream, open_archive(stream) as archive:
            for name in dict.fromkeys(names):
                try:
                    yield name, archive.read(name)
                except (BadZipFile, EOFError, NotImplementedError, zlib.error) as error:
                    raise SourceError("corrupt_file", "An archive entry is damaged") from error
                except RuntimeError as error:  # ZipFile raises it for a missing password.
                    raise SourceError("encrypted_file", "The archive is encrypted") from error


def decode_lines(content: bytes) -> str:
    """Return the text of `content` with LF line endings and no U+0000 or byte-order marks."""
    text = decode_text(content).replace("\ufeff", "").replace("\x00", "")
    return text.replace("\r\n", "\n").replace("\r", "\n")
