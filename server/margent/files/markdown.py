"""Converts Markdown files to HTML."""

from typing import IO

from markdown_it import MarkdownIt
from mdit_py_plugins.footnote import footnote_plugin

from margent.content.html_tree import get_text, parse_body, serialize_children
from margent.content.readable import ReadableContent
from margent.core.front_matter import split_front_matter
from margent.core.text_decoding import decode_text
from margent.files.errors import CorruptFileError, EmptyFileError

PARSER = MarkdownIt("commonmark").enable(["table", "strikethrough"]).use(footnote_plugin)


def read_markdown(stream: IO[bytes]) -> ReadableContent:
    """The title is that of the front matter, or else a top-level heading that opens the file."""
    text = decode_text(stream.read()).replace("\r\n", "\n").replace("\r", "\n")
    if not text or "\x00" in text:
        raise CorruptFileError("The Markdown file is not text")
    fields, markdown = split_front_matter(text)
    if not markdown.strip():
        raise EmptyFileError("The Markdown file has no text")

    body = parse_body(PARSER.render(markdown))
    title = fields.get("title", "")
    if len(body) and body[0].tag == "h1" and title in ("", get_text(body[0])):
        title = get_text(body[0])
        body[0].drop_tree()
    return ReadableContent(
        html=serialize_children(body),
        title=title,
        author=fields.get("author") or fields.get("authors", ""),
        cover_url=fields.get("cover") or fields.get("image"),
        language=fields.get("lang") or fields.get("language"),
    )
