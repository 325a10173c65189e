"""Carries data tables, code and embeds past readability, which would drop or flatten them."""

from lxml.html import Element, HtmlElement

from margent.content.articles.normalization import clear_wrapper_names
from margent.content.html_tree import get_text
from margent.content.tables import is_data_table
from margent.content.urls import find_embed_url, resolve_url

INDEX_ATTRIBUTE = "data-margent-placeholder"
# Readability ignores a paragraph under 25 characters, and adds no score for length above 300.
MIN_PLACEHOLDER_LENGTH = 30
MAX_PLACEHOLDER_LENGTH = 300


def insert_placeholders(root: HtmlElement) -> dict[str, HtmlElement]:
    """Replace the elements to preserve with paragraphs, and return them by placeholder index."""
    originals: dict[str, HtmlElement] = {}
    for element in list(root.iter("table", "pre", "iframe", "video", "audio", "blockquote")):
        is_attached = root in element.iterancestors()
        if is_attached and _should_preserve(element):
            index = str(len(originals))
            placeholder = Element("p", {INDEX_ATTRIBUTE: index})
            text = get_text(element)[:MAX_PLACEHOLDER_LENGTH]
            placeholder.text = text.ljust(MIN_PLACEHOLDER_LENGTH, ".")
            _replace_element(element, placeholder)
            clear_wrapper_names(placeholder)
            originals[index] = element
    return originals


def restore_placeholders(root: HtmlElement, originals: dict[str, HtmlElement]) -> None:
    for placeholder in root.findall(f".//*[@{INDEX_ATTRIBUTE}]"):
        original = originals.get(placeholder.attrib[INDEX_ATTRIBUTE])
        if original is not None:
            _replace_element(placeholder, original)


def _should_preserve(element: HtmlElement) -> bool:
    if element.tag == "table":
        return is_data_table(element)
    if element.tag == "blockquote":
        return "twitter-tweet" in element.classes
    if element.tag == "iframe":
        return find_embed_url(resolve_url(None, element.get("src", ""))) is not None
    return True


def _replace_element(element: HtmlElement, replacement: HtmlElement) -> None:
    replacement.tail = None
    element.addprevious(replacement)
    element.drop_tree()
