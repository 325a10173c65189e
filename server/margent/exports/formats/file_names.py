"""File names that are valid on every file system and in Obsidian's links."""

import re
import unicodedata
from collections import Counter

from pathvalidate import sanitize_filename

from margent.library.duplicates import normalize_name, normalize_whitespace

# With the directories and a suffix, a path stays below Windows' limit of 260 characters.
MAX_STEM_BYTES = 120
LINK_SYNTAX = re.compile(r"[#^\[\]]|%{2,}")


class FileStemAllocator:
    """Gives each title a stem that differs from all earlier ones, ignoring case."""

    def __init__(self) -> None:
        self._use_counts: Counter[str] = Counter()

    def allocate_stem(self, title: str) -> str:
        stem = base_stem = _sanitize_title(title)
        base_key = normalize_name(base_stem)
        while normalize_name(stem) in self._use_counts:
            self._use_counts[base_key] += 1
            stem = f"{base_stem} ({self._use_counts[base_key]})"
        self._use_counts[normalize_name(stem)] = 1
        return stem


def _sanitize_title(title: str) -> str:
    text = LINK_SYNTAX.sub(" ", unicodedata.normalize("NFC", title))
    text = normalize_whitespace(sanitize_filename(text, " ", max_len=MAX_STEM_BYTES))
    # A leading dot hides a file. Removing it can expose a reserved name, as in ".con".
    return sanitize_filename(text.strip(". ")) or "Untitled"
