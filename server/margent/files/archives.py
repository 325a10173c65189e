"""Opens untrusted ZIP archives within limits."""

import os
import struct
from typing import IO
from zipfile import BadZipFile, ZipFile

from margent.files.errors import ArchiveTooLargeError, CorruptFileError

MAX_UNPACKED_BYTES = 500 * 1024**2
MAX_ENTRY_COUNT = 20_000
# MAX_ENTRY_COUNT entries with names of about 350 bytes.
MAX_DIRECTORY_BYTES = 8 * 1024**2

END_RECORD_SIGNATURE = b"PK\x05\x06"
# Unpacks the size of the central directory from the end-of-central-directory record.
END_RECORD = struct.Struct("<12xI6x")
MAX_COMMENT_BYTES = 0xFFFF


def open_archive(stream: IO[bytes]) -> ZipFile:
    """Open `stream` without unpacking it. ZipFile never reads past an entry's declared size."""
    entry_count_error = ArchiveTooLargeError(f"The archive exceeds {MAX_ENTRY_COUNT:,} entries")
    # ZipFile loads every entry when it opens, which takes seconds for a million of them.
    if _read_directory_size(stream) > MAX_DIRECTORY_BYTES:
        raise entry_count_error
    try:
        archive = ZipFile(stream)
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise CorruptFileError("The file is not a readable ZIP archive") from error

    entries = archive.infolist()
    if len(entries) > MAX_ENTRY_COUNT:
        raise entry_count_error
    if sum(entry.file_size for entry in entries) > MAX_UNPACKED_BYTES:
        raise ArchiveTooLargeError(
            f"The archive exceeds {MAX_UNPACKED_BYTES // 1024**2} MB unpacked"
        )
    return archive


def _read_directory_size(stream: IO[bytes]) -> int:
    """Return 0 if the end record is missing or leaves the size to a ZIP64 record."""
    stream_size = stream.seek(0, os.SEEK_END)
    stream.seek(max(0, stream_size - END_RECORD.size - MAX_COMMENT_BYTES))
    tail = stream.read()
    offset = tail.rfind(END_RECORD_SIGNATURE)
    if not 0 <= offset <= len(tail) - END_RECORD.size:
        return 0
    directory_size: int = END_RECORD.unpack_from(tail, offset)[0]
    return 0 if directory_size == 0xFFFFFFFF else directory_size
