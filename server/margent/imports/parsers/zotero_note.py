"""A Zotero note made from annotations, exported as Markdown or HTML.

Each paragraph is like: “Quoted text” (Bahri et al., 2022, p. 1) (pdf) A comment.
"""

import re

from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import HEX_COLOR, map_color
from margent.imports.parsers.html_text import extract_text, parse_html
from margent.imports.parsers.locations import format_book_location
from margent.imports.parsers.markdown_text import convert_markdown_to_html
from margent.imports.parsers.source_file import SourceFile

SIGNATURE = re.compile(
    r"zotero://(?:select|open-pdf)/|data-citation=|class=\"citation-item\""
    r"|[”“»] \([^()\n]{1,200}, \d{4}, \w{1,4}\. \w+\)"
)
ANNOTATION = re.compile(
    r"(?:[“„«\"「](?P<text>.+)[”“»\"」]\s*)?"
    r"\((?P<work>[^()]{1,300}?)(?:, \w{1,4}\. (?P<page>[\w-]+))?\)"
    r"(?:\s*\((?:pdf|epub|snapshot)\))?(?P<comment>.*)",
    re.DOTALL,
)
PROPERTY_LINE = re.compile(
    r"^[*_]*(title|author)s?[*_]*:+[*_]* *(.+)", re.IGNORECASE | re.MULTILINE
)


def is_zotero_note(file: SourceFile) -> bool:
    return SIGNATURE.search(file.text) is not None


def parse_zotero_note(file: SourceFile) -> ParsedImport:
    is_html = file.text.lstrip().startswith("<")
    document = parse_html(file.text if is_html else convert_markdown_to_html(file.text))
    works: dict[str, ParsedItem] = {}
    for paragraph in document.select("p"):
        annotation = ANNOTATION.fullmatch(extract_text(paragraph))
        if annotation is None or not (annotation["text"] or annotation["page"]):
            continue
        work = works.setdefault(annotation["work"], ParsedItem(annotation["work"], type="document"))
        if annotation["text"] is None:
            work.notes.append(annotation["comment"])
            continue
        styles = " ".join(str(span["style"]) for span in paragraph.select("[style]"))
        color = HEX_COLOR.search(styles.lower())
        work.highlights.append(
            ParsedHighlight(
                annotation["text"],
                notes=(annotation["comment"],),
                color=map_color(color[0] if color else None),
                location_label=format_book_location(annotation["page"], location=None),
            )
        )
    items = list(works.values())
    if len(items) == 1:
        _apply_property_lines(items[0], file.text)
    return ParsedImport(items)


def _apply_property_lines(work: ParsedItem, text: str) -> None:
    """A citation has no title, but people's note templates add lines such as "title: ..."."""
    properties = {name.lower(): value.strip('" ') for name, value in PROPERTY_LINE.findall(text)}
    work.title = properties.get("title", work.title)
    work.author = properties.get("author", work.author)
