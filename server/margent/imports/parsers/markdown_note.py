"""Any Markdown note: its block quotes and ==marks== are highlights."""

import re
from collections.abc import Iterator
from typing import Literal, NamedTuple, get_args

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from margent.core.front_matter import split_front_matter
from margent.imports.parsed import ParsedHighlight, ParsedItem
from margent.imports.parsers.csv_table import split_list
from margent.imports.parsers.markdown_text import CALLOUT_HEADING, convert_inline_to_text
from margent.library.models import ItemType

# The first alternative consumes code spans, in which "==" is an operator.
MARK = re.compile(r"`[^`]*`|==(?![\s=])(?P<text>(?:(?!==).)+)(?<!\s)==", re.DOTALL)
NOTE_PREFIX = re.compile(r"[*_]*note[*_]*:[*_]*\s*", re.IGNORECASE)
QUOTE_CALLOUTS = {"quote", "cite", "highlight"}
ITEM_TYPES: dict[str, ItemType] = {name: name for name in get_args(ItemType)}
BLOCK_PARSER = MarkdownIt("commonmark", {"html": False}).disable(["inline"])


class _Block(NamedTuple):
    kind: Literal["title", "heading", "quote", "callout", "text"]
    paragraphs: list[str]
    """Markdown source."""


def parse_note(text: str, file_stem: str) -> ParsedItem:
    fields, body = split_front_matter(text)
    blocks = list(_read_blocks(body))
    titles = (_convert_to_text(block.paragraphs) for block in blocks if block.kind == "title")
    item = _build_item(fields, default_title=next(titles, file_stem))
    section_title = ""
    quote: ParsedHighlight | None = None
    for block in blocks:
        if block.kind == "quote":
            quote = ParsedHighlight(
                _convert_to_text(block.paragraphs), location_label=section_title
            )
            item.highlights.append(quote)
        elif quote and (note := _read_note(block)):
            quote.notes += (note,)
        else:
            quote = None
            if block.kind == "heading":
                section_title = _convert_to_text(block.paragraphs)
            for marked_text in _find_marks(block):
                item.highlights.append(ParsedHighlight(marked_text, location_label=section_title))
    return item


def _build_item(fields: dict[str, str], default_title: str) -> ParsedItem:
    author = convert_inline_to_text(fields.get("author") or fields.get("authors", ""))
    return ParsedItem(
        title=fields.get("title") or default_title,
        author=author,
        type=ITEM_TYPES.get(fields.get("type", "").lower(), "book" if author else "document"),
        source_url=fields.get("url") or fields.get("source"),
        tag_names=tuple(name.lstrip("#") for name in split_list(fields.get("tags", ""))),
    )


def _read_blocks(body: str) -> Iterator[_Block]:
    for node in SyntaxTreeNode(BLOCK_PARSER.parse(body)).children:
        paragraphs = [child.content for child in node.walk() if child.type == "inline"]
        if not paragraphs:
            continue
        if node.type == "heading":
            yield _Block("title" if node.tag == "h1" else "heading", paragraphs)
        elif node.type != "blockquote":
            yield _Block("text", paragraphs)
        elif callout := CALLOUT_HEADING.match(paragraphs[0]):
            paragraphs[0] = paragraphs[0][callout.end() :]
            yield _Block("quote" if callout[1].lower() in QUOTE_CALLOUTS else "callout", paragraphs)
        else:
            yield _Block("quote", paragraphs)


def _read_note(block: _Block) -> str | None:
    if block.kind == "callout":
        return _convert_to_text(block.paragraphs)
    first_paragraph, *other_paragraphs = block.paragraphs
    prefix = NOTE_PREFIX.match(first_paragraph)
    return (
        _convert_to_text([first_paragraph[prefix.end() :], *other_paragraphs]) if prefix else None
    )


def _find_marks(block: _Block) -> list[str]:
    marked_texts = (text for paragraph in block.paragraphs for text in MARK.findall(paragraph))
    return [convert_inline_to_text(text) for text in marked_texts if text]


def _convert_to_text(paragraphs: list[str]) -> str:
    unmarked = (MARK.sub(lambda mark: mark["text"] or mark[0], source) for source in paragraphs)
    return "\n\n".join(map(convert_inline_to_text, unmarked)).strip()
