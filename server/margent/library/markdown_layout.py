"""The blocks of Margent's own Markdown, which exports write and imports read back exactly.

docs/import-export.md shows a whole file.
"""

import re
from collections.abc import Iterator, Mapping
from typing import Literal

from pydantic_core import to_json

CalloutKind = Literal["quote", "note", "abstract"]
PropertiesKind = Literal["item", "highlight"]

# Inline syntax of CommonMark and Obsidian, then list markers and heading underlines.
MARKDOWN_SYNTAX = re.compile(r"[\\`*_\[\]<>#|~=$%&^]")
# A pattern that starts with "\n" is searched several times faster than one that starts with "^".
LINE_START_SYNTAX = re.compile(r"\n[ \t]*(?:\d+(?=[.)])|(?=[-+]))")
ESCAPE_SEQUENCE = re.compile(r"\\([!-/:-@\[-`{-~])")
QUOTE_PREFIX = re.compile(r"\n> ?")
BLOCK = re.compile(
    r"^(?:<!-- margent:(?P<properties_kind>item|highlight) (?P<json>.*) -->"
    r"|> \[!(?P<callout_kind>quote|note|abstract)\].*(?P<lines>(?:\n>.*)*))",
    re.MULTILINE,
)


def escape_markdown(text: str) -> str:
    """Add a backslash to each character of `text` that a renderer would treat as syntax."""
    escaped_text = MARKDOWN_SYNTAX.sub(lambda match: f"\\{match[0]}", text)
    return LINE_START_SYNTAX.sub(lambda match: f"{match[0]}\\", f"\n{escaped_text}")[1:]


def format_callout(kind: CalloutKind, text: str, title: str = "") -> str:
    """Return `text` as an Obsidian callout, which other renderers show as a block quote."""
    heading = f"> [!{kind}] {escape_markdown(' '.join(title.split()))}".rstrip()
    lines = escape_markdown(text.replace("\r\n", "\n").replace("\r", "\n")).split("\n")
    return "\n".join([heading] + [f"> {line}" if line else ">" for line in lines])


def format_properties(kind: PropertiesKind, properties: Mapping[str, object]) -> str:
    """Return `properties` as JSON in an HTML comment, which renderers hide."""
    # With ">" escaped, no value can end the comment.
    json = to_json(properties).decode().replace(">", "\\u003e")
    return f"<!-- margent:{kind} {json} -->"


def read_blocks(markdown: str) -> Iterator[tuple[str, str]]:
    """Yield `(kind, text)` for each callout and `(kind, json)` for each properties comment."""
    for block in BLOCK.finditer(markdown):
        if block["properties_kind"]:
            yield block["properties_kind"], block["json"]
        else:
            text = QUOTE_PREFIX.sub("\n", block["lines"]).removeprefix("\n")
            yield block["callout_kind"], ESCAPE_SEQUENCE.sub(r"\1", text)
