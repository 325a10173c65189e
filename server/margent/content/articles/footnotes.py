"""Restores the footnotes that readability removes together with a page's footer."""

import re
from copy import deepcopy

from lxml.html import Element, HtmlElement

from margent.content.html_tree import get_text

FOOTNOTE_MARKER = re.compile(r"[\[(]?(\d{1,3}|[a-z]|[*†‡]+)[\])]?")
MAX_FOOTNOTE_LENGTH = 5000


def append_missing_footnotes(article: HtmlElement, page: HtmlElement) -> None:
    """Copy from `page` each note that `article` links to but does not contain."""
    target_ids = dict.fromkeys(
        link.attrib["href"][1:]
        for link in article.xpath(".//a[starts-with(@href, '#')]")
        if FOOTNOTE_MARKER.fullmatch(get_text(link))
    )
    existing_ids = set(article.xpath(".//@id | .//a/@name"))
    page_elements = {element.get("id"): element for element in page.iter("li", "p", "div", "aside")}
    notes = [
        page_elements[target_id]
        for target_id in target_ids
        if target_id in page_elements and target_id not in existing_ids
    ]
    notes = [deepcopy(note) for note in notes if len(get_text(note)) <= MAX_FOOTNOTE_LENGTH]
    if not notes:
        return
    container = Element("ol" if all(note.tag == "li" for note in notes) else "div")
    for note in notes:
        note.tail = None
        container.append(note)
    article.extend([Element("hr"), container])
