"""Rewrites the markup that readability would mistake for boilerplate."""

from lxml.html import Element, HtmlElement

from margent.content.html_tree import get_text

SOLE_WRAPPER = (
    "parent::*[self::div or self::p or self::span][not(*[2] or text()[normalize-space()])]"
)
PERMALINK_LABELS = ("", "#", "¶", "§", "🔗")
MAX_SCRIPT_NOTICE_LENGTH = 300


def normalize_page(page: HtmlElement) -> None:
    # Readability drops every form, but some frameworks wrap the whole page in one.
    for form in page.xpath("//form[count(.//p) > 3]"):
        form.tag = "div"
    for noscript in page.findall(".//noscript"):
        if len(get_text(noscript)) <= MAX_SCRIPT_NOTICE_LENGTH:
            noscript.drop_tree()
    for heading in list(page.iter("h2", "h3", "h4")):
        _normalize_heading(heading)
    for figure in page.findall(".//figure"):
        clear_wrapper_names(figure)


def clear_wrapper_names(element: HtmlElement) -> None:
    """Keep readability from dropping `element` with a wrapper whose class is, say, "media"."""
    while wrappers := element.xpath(SOLE_WRAPPER):
        (element,) = wrappers
        element.attrib.pop("class", None)
        element.attrib.pop("id", None)


def _normalize_heading(heading: HtmlElement) -> None:
    """Readability drops a heading that links to itself or whose id has a word such as "tools"."""
    for link in heading.xpath(".//a[starts-with(@href, '#')]"):
        if get_text(link) in PERMALINK_LABELS:
            link.drop_tree()
        else:
            link.tag = "span"
    if "id" in heading.attrib:
        heading.append(Element("a", name=heading.attrib.pop("id")))
