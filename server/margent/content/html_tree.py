"""Parsing, serializing and reading the text of HTML."""

import re
from html import escape

from bs4.dammit import EncodingDetector, UnicodeDammit
from lxml.etree import iterwalk, strip_elements
from lxml.html import HtmlElement, HTMLParser, document_fromstring, tostring

from margent.content.text import normalize_line, remove_invalid_characters

HEADING_TAGS = ("h1", "h2", "h3", "h4", "h5", "h6")
MEDIA_TAGS = ("img", "iframe", "video", "audio")
BLOCK_TAGS = frozenset(
    {
        *HEADING_TAGS,
        *("article", "aside", "blockquote", "details", "div", "footer", "header", "main"),
        *("dd", "dl", "dt", "li", "ol", "ul", "figcaption", "figure", "hr", "p", "pre"),
        *("caption", "section", "summary", "table", "tr"),
    }
)
# Browsers read each of these labels as a superset, and pages rely on that.
BROWSER_ENCODINGS = {
    "iso-8859-1": "cp1252",
    "gb2312": "gb18030",
    "shift_jis": "cp932",
    "euc-kr": "cp949",
}
# Browsers keep what follows these tags in the body; lxml does not.
DOCUMENT_END_TAG = re.compile(r"</(?:body|html)\s*>", re.IGNORECASE)
# The parser decodes these references to characters that lxml then refuses to move.
INVALID_CHARACTER_REFERENCE = re.compile(
    r"&#(?:0*(?:[1-8]|1[124-9]|2\d|3[01]|6553[45])(?!\d)"
    r"|x0*(?:[1-8bcef]|1[\da-f]|fff[ef])(?![\da-f]));?",
    re.IGNORECASE,
)


def decode_html(body: bytes, charset: str | None = None) -> str:
    """Decode by the byte-order mark, `charset` or the declaration in `body`, in that order."""
    label = charset or EncodingDetector.find_declared_encoding(body, is_html=True) or "utf-8"
    encoding = BROWSER_ENCODINGS.get(label, label)
    return UnicodeDammit(body, user_encodings=[encoding], is_html=True).unicode_markup or ""


def parse_document(html: str) -> HtmlElement:
    """Return the root element of `html`."""
    markup = INVALID_CHARACTER_REFERENCE.sub(" ", remove_invalid_characters(html))
    parser = HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True)
    # The appended element keeps lxml from rejecting a document that has none.
    markup = DOCUMENT_END_TAG.sub("", markup) + "<body>"
    return document_fromstring(markup.encode(), parser, ensure_head_body=True)


def parse_body(html: str) -> HtmlElement:
    """Return a body element that holds `html`, which is a fragment or a whole document."""
    body = next(parse_document(f"<html><body>{html}").iter("body"))
    strip_elements(body, "head", "title", "script", "style", "template", with_tail=False)
    return body


def serialize_children(element: HtmlElement) -> str:
    children = (tostring(child, encoding="unicode") for child in element)
    return escape(element.text or "", quote=False) + "".join(children)


def get_text(element: HtmlElement) -> str:
    return " ".join(element.text_content().split())


def has_descendant(element: HtmlElement, *tags: str) -> bool:
    return next(element.iterdescendants(*tags), None) is not None


def convert_html_to_text(html: str) -> str:
    """Return the text of `html` with a blank line between blocks."""
    blocks: list[list[str]] = [[]]
    for event, element in iterwalk(parse_body(html), events=("start", "end")):
        if element.tag in BLOCK_TAGS:
            blocks.append([])
        elif element.tag in ("br", "td", "th"):
            blocks[-1].append(" ")
        blocks[-1].append((element.text if event == "start" else element.tail) or "")
    return "\n\n".join(filter(None, (normalize_line("".join(block)) for block in blocks)))
