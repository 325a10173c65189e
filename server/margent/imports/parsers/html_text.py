import re

from bs4 import BeautifulSoup, Tag

from margent.library.duplicates import normalize_whitespace

LINE_BREAK_TAG = re.compile(r"<br\s*/?>", re.IGNORECASE)
PARAGRAPH_END_TAG = re.compile(r"(?=</p>)", re.IGNORECASE)
LINE_SEPARATOR = "\u2028"


def parse_html(html: str) -> BeautifulSoup:
    """Parse `html`, marking its visible line breaks for `extract_text`."""
    html = PARAGRAPH_END_TAG.sub(LINE_SEPARATOR * 2, LINE_BREAK_TAG.sub(LINE_SEPARATOR, html))
    return BeautifulSoup(f"<html>{html}", "lxml")


def extract_text(element: Tag | None) -> str:
    """Return the text of `element` as a browser lays it out, or "" for None."""
    lines = element.get_text().split(LINE_SEPARATOR) if element else []
    return "\n".join(map(normalize_whitespace, lines)).strip()


def convert_html_to_text(html: str) -> str:
    return extract_text(parse_html(html)) if html else ""
