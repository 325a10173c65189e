"""Converts Markdown files to HTML."""

from collections.abc import Iterator
from typing import IO

from markdown_it import MarkdownIt
from mdit_py_plugins.footnote import footnote_plugin

from margent.content.html_tree import get_text, parse_body, serialize_children
from margent.content.readable import ReadableContent
from margent.core.front_matter import split_front_matter
from margent.core.text_decoding import decode_text
from margent.files.errors import CorruptFileError, EmptyFileError

# Tokens and element trees take 50 times the memory of their text, or more.
MAX_SECTION_LENGTH = 2_000_000

EXTENSIONS = ["table", "strikethrough"]
FILE_PARSER = MarkdownIt("commonmark").enable(EXTENSIONS).use(footnote_plugin)
# A footnote or link definition may be in another section than its use, so both stay as text.
SECTION_PARSER = MarkdownIt("commonmark").enable(EXTENSIONS).disable("reference")
BLOCK_PARSER = MarkdownIt("commonmark").disable("inline")


def read_markdown(stream: IO[bytes]) -> ReadableContent:
    """The title is that of the front matter, or else a top-level heading that opens the file."""
    text = decode_text(stream.read()).replace("\r\n", "\n").replace("\r", "\n")
    if not text or "\x00" in text:
        raise CorruptFileError("The Markdown file is not text")
    fields, markdown = split_front_matter(text)
    if not markdown.strip():
        raise EmptyFileError("The Markdown file has no text")

    parser = FILE_PARSER if len(markdown) <= MAX_SECTION_LENGTH else SECTION_PARSER
    first_section, *later_sections = map(parser.render, split_sections(markdown))
    body = parse_body(first_section)
    title = fields.get("title", "")
    if len(body) and body[0].tag == "h1" and title in ("", get_text(body[0])):
        title = get_text(body[0])
        body[0].drop_tree()
    return ReadableContent(
        html=serialize_children(body),
        later_html_sections=later_sections,
        title=title,
        author=fields.get("author") or fields.get("authors", ""),
        cover_url=fields.get("cover") or fields.get("image"),
        language=fields.get("lang") or fields.get("language"),
    )


def split_sections(markdown: str, max_length: int = MAX_SECTION_LENGTH) -> Iterator[str]:
    """Yield parts of up to `max_length` characters. Only a longer top-level block is divided."""
    start = 0
    while len(markdown) - start > max_length:
        section = _remove_incomplete_end(markdown[start : start + max_length])
        yield section
        start += len(section)
    yield markdown[start:]


def _remove_incomplete_end(prefix: str) -> str:
    """Return `prefix` without its last block, or else without its last line or word."""
    start_line_indexes = [
        token.map[0] for token in BLOCK_PARSER.parse(prefix) if token.level == 0 and token.map
    ]
    if len(start_line_indexes) > 1:
        return "\n".join(prefix.split("\n")[: start_line_indexes[-1]]) + "\n"
    separator = "\n" if "\n" in prefix else " "
    return prefix[: prefix.rfind(separator) + 1] or prefix
