"""Converts Markdown, with Obsidian's additions, to plain text."""

import re

from markdown_it import MarkdownIt

WIKI_LINK = re.compile(r"!?\[\[(?:[^\[\]|]*\|)?([^\[\]|]*)\]\]")
BLOCK_ID = re.compile(r"\s\^[a-zA-Z0-9-]+$")
CALLOUT_HEADING = re.compile(r"\[!(\w+)\].*\n?")
INLINE_PARSER = MarkdownIt("commonmark", {"html": False})
HTML_RENDERER = MarkdownIt("commonmark", {"breaks": True})


def convert_inline_to_text(markdown: str) -> str:
    """Return the text of one paragraph. HTML in it stays as written."""
    (inline,) = INLINE_PARSER.parseInline(BLOCK_ID.sub("", WIKI_LINK.sub(r"\1", markdown)))
    breaks = {"softbreak": " ", "hardbreak": "\n"}
    return "".join(breaks.get(token.type, token.content) for token in inline.children or []).strip()


def convert_markdown_to_html(markdown: str) -> str:
    """The result is not sanitized: it is only for extracting text."""
    return str(HTML_RENDERER.render(markdown))
