"""One Markdown file, or a zip of them."""

import re
from pathlib import PurePosixPath

from margent.imports.normalization import require_highlight_count_within_limit
from margent.imports.parsed import ParsedImport
from margent.imports.parsers.margent_markdown import add_exported_items, is_margent_markdown
from margent.imports.parsers.markdown_note import parse_note
from margent.imports.parsers.snipd import is_snipd_export
from margent.imports.parsers.source_file import SourceFile, decode_lines

SUFFIXES = (".md", ".markdown")
HIGHLIGHT_SYNTAX = re.compile(r"^ *>|==\w", re.MULTILINE)


def is_margent_export(file: SourceFile) -> bool:
    return is_margent_markdown(file.text)


def is_text_file(file: SourceFile) -> bool:
    return file.is_plain_text


def is_markdown_note(file: SourceFile) -> bool:
    """Markdown has no signature, so the file's name counts too."""
    if not file.name.lower().endswith(SUFFIXES) or is_snipd_export(file):
        return False
    return HIGHLIGHT_SYNTAX.search(file.text) is not None


def parse_markdown_file(file: SourceFile) -> ParsedImport:
    parsed = ParsedImport()
    _add_file(file.text, file.stem, parsed)
    return parsed


def is_markdown_archive(file: SourceFile) -> bool:
    return bool(_list_markdown_entries(file))


def parse_markdown_archive(file: SourceFile) -> ParsedImport:
    parsed = ParsedImport()
    highlight_count = 0
    for name, content in file.read_archive_entries(_list_markdown_entries(file)):
        first_index = len(parsed.items)
        _add_file(decode_lines(content), PurePosixPath(name).stem, parsed)
        highlight_count += sum(len(item.highlights) for item in parsed.items[first_index:])
        require_highlight_count_within_limit(highlight_count)
    return parsed


def _list_markdown_entries(file: SourceFile) -> list[str]:
    return [name for name in file.archive_entry_names if name.lower().endswith(SUFFIXES)]


def _add_file(text: str, file_stem: str, parsed: ParsedImport) -> None:
    if is_margent_markdown(text):
        add_exported_items(text, file_stem, parsed)
    elif (item := parse_note(text, file_stem)).highlights:
        parsed.items.append(item)
    else:
        parsed.skipped["no_highlights"] += 1
