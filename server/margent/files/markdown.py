"""Converts Markdown files to HTML."""

from typing import IO

import frontmatter
from frontmatter.default_handlers import YAMLHandler
from markdown_it import MarkdownIt
from mdit_py_plugins.footnote import footnote_plugin
from yaml import YAMLError

from margent.content.html_tree import get_text, parse_body, serialize_children
from margent.content.readable import ReadableContent
from margent.core.text_decoding import decode_text
from margent.files.errors import CorruptFileError, EmptyFileError

PARSER = MarkdownIt("commonmark").enable(["table", "strikethrough"]).use(footnote_plugin)


def read_markdown(stream: IO[bytes]) -> ReadableContent:
    """The title is that of the front matter, or else a top-level heading that opens the file."""
    text = decode_text(stream.read())
    if not text:
        raise CorruptFileError("The Markdown file is not text")
    fields, markdown = _split_front_matter(text)
    if not markdown.strip():
        raise EmptyFileError("The Markdown file has no text")

    body = parse_body(PARSER.render(markdown))
    title = _format_field(fields.get("title"))
    if len(body) and body[0].tag == "h1" and title in ("", get_text(body[0])):
        title = get_text(body[0])
        body[0].drop_tree()
    return ReadableContent(
        html=serialize_children(body),
        title=title,
        author=_format_field(fields.get("author") or fields.get("authors")),
        cover_url=_format_field(fields.get("cover") or fields.get("image")),
        language=_format_field(fields.get("lang") or fields.get("language")),
    )


def _split_front_matter(text: str) -> tuple[dict[str, object], str]:
    """Text between two rules that is not a YAML mapping is Markdown, and stays in the body."""
    handler = YAMLHandler()
    if not handler.detect(text.lstrip()):
        return {}, text
    try:
        fields, markdown = frontmatter.parse(text, handler=handler)
    except (YAMLError, ValueError, RecursionError):
        return {}, text
    return {
        str(name).lower(): value for name, value in fields.items()
    }, markdown if fields else text


def _format_field(value: object) -> str:
    values = value if isinstance(value, list) else [value]
    return ", ".join(str(entry) for entry in values if not isinstance(entry, list | dict | None))
