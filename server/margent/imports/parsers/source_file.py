import email
import email.policy
import re
from dataclasses import dataclass
from datetime import tzinfo
from functools import cached_property
from pathlib import Path, PurePosixPath

from margent.core.text_decoding import decode_text

SQLITE_SIGNATURE = b"SQLite format 3\x00"
ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
MIME_HEADER = re.compile(r"^mime-version:", re.IGNORECASE | re.MULTILINE)
MAX_EMAIL_HEADER_LENGTH = 64 * 1024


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


def decode_lines(content: bytes) -> str:
    """Return the text of `content` with LF line endings and without byte-order marks."""
    return decode_text(content).replace("\ufeff", "").replace("\r\n", "\n").replace("\r", "\n")
