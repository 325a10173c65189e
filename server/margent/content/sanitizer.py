"""Reduces untrusted HTML to an allowlist of elements, attributes and URLs."""

import re
from collections.abc import Callable
from itertools import pairwise
from urllib.parse import unquote

import nh3
from lxml.etree import strip_elements
from lxml.html import HtmlElement

from margent.content.html_tree import (
    HEADING_TAGS,
    MEDIA_TAGS,
    has_descendant,
    parse_body,
    serialize_children,
)
from margent.content.urls import find_embed_url, is_http_url, resolve_url

ASSET_PATH_PREFIX = "/assets/"
# Keeps the ids in content from colliding with those of the reader's own page.
ID_PREFIX = "content-"

ALLOWED_TAGS = {
    *HEADING_TAGS,
    *MEDIA_TAGS,
    *("p", "div", "section", "blockquote", "pre", "hr", "br", "figure", "figcaption"),
    *("ul", "ol", "li", "dl", "dt", "dd"),
    *("table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td"),
    *("a", "abbr", "b", "bdi", "cite", "code", "del", "em", "i", "ins", "kbd", "q", "s", "samp"),
    *("small", "span", "strong", "sub", "sup", "u", "var", "ruby", "rp", "rt"),
    *("math", "mfrac", "mi", "mn", "mo", "mover", "mroot", "mrow", "msqrt", "msub", "msubsup"),
    *("msup", "mtable", "mtd", "mtext", "mtr", "munder", "munderover"),
}
ALLOWED_ATTRIBUTES = {
    "*": {"id", "dir", "lang"},
    "a": {"href"},
    "abbr": {"title"},
    "audio": {"src"},
    "iframe": {"src", "title"},
    "img": {"src", "alt"},
    "math": {"display"},
    "ol": {"start", "reversed"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan", "scope"},
    "video": {"src"},
}
VISIBLE_CHARACTER = re.compile(r"[^\s\u200b\ufeff]")
# Every other element outside the allowlist is replaced by its children.
TAGS_REMOVED_WITH_CONTENT = ("annotation", "noscript", "object", "select", "svg", "textarea")


def sanitize_html(
    html: str, base_url: str | None, register_image: Callable[[str], str | None]
) -> str:
    """Return `html` in the form that the reader may show.

    `register_image` receives the absolute URL of each image and returns its `/assets/` path, or
    None to remove the image.
    """
    body = parse_body(html)
    strip_elements(body, *TAGS_REMOVED_WITH_CONTENT, with_tail=False)
    _rewrite_media(body, base_url, register_image)
    _rewrite_links(body, base_url)
    _demote_headings(body)
    _remove_empty_blocks(body)
    # nh3 runs last and parses as browsers do, so its output is safe whatever the steps above did.
    return nh3.clean(
        serialize_children(body),
        tags=ALLOWED_TAGS,
        attributes=ALLOWED_ATTRIBUTES,
        attribute_filter=_filter_attribute,
        url_schemes={"http", "https", "mailto"},
        set_tag_attribute_values={
            "iframe": {"allowfullscreen": ""},
            "audio": {"controls": ""},
            "video": {"controls": ""},
        },
    ).strip()


def _filter_attribute(tag: str, name: str, value: str) -> str | None:
    match tag, name:
        case "img", "src":
            return value if value.startswith(ASSET_PATH_PREFIX) else None
        case "iframe", "src":
            return find_embed_url(value)
        case _, "id":
            return ID_PREFIX + value
        case _, "href" if value.startswith("#"):
            return f"#{ID_PREFIX}{value[1:]}"
        case _, "href" | "src":
            return value if is_http_url(value) or value.startswith("mailto:") else None
        case _:
            return value


def _rewrite_media(
    body: HtmlElement, base_url: str | None, register_image: Callable[[str], str | None]
) -> None:
    for element in list(body.iter(*MEDIA_TAGS)):
        url = resolve_url(base_url, element.xpath("string(@src | .//source/@src)"))
        if element.tag == "img":
            source = register_image(url)
        elif element.tag == "iframe":
            source = find_embed_url(url)
        else:
            source = url if is_http_url(url) else None

        if source is None:
            element.drop_tree()
        else:
            element.set("src", source)
            # Fallback content, such as "Your browser does not support video", is never shown.
            element.text = None
            strip_elements(element, "p", "a")


def _rewrite_links(body: HtmlElement, base_url: str | None) -> None:
    """Make links absolute, except those to an element of `body`, whose id is then kept."""
    targets = {element.get("name"): element for element in body.iterfind(".//a[@name]")}
    targets |= {element.attrib.pop("id"): element for element in body.findall(".//*[@id]")}
    page_url = (base_url or "").partition("#")[0]
    for link in body.iterfind(".//a[@href]"):
        href = link.attrib["href"]
        url = resolve_url(base_url, href)
        target_url, _, fragment = url.partition("#")
        target_id = unquote(fragment)
        if fragment and target_id in targets and (href.startswith("#") or target_url == page_url):
            targets[target_id].set("id", target_id)
            link.set("href", f"#{fragment}")
        else:
            link.set("href", url)


def _demote_headings(body: HtmlElement) -> None:
    """Reserve h1 for the item's title."""
    if has_descendant(body, "h1"):
        next_tags = dict(pairwise(HEADING_TAGS))
        for heading in list(body.iter(*next_tags)):
            heading.tag = next_tags[str(heading.tag)]


def _remove_empty_blocks(body: HtmlElement) -> None:
    removable_tags = ("p", "div", "section", "figure", "blockquote", "li", "ul", "ol", "a", "span")
    # Reverse document order visits children before their parent.
    for element in reversed(list(body.iter(*removable_tags, *HEADING_TAGS))):
        has_content = any(child.tag != "br" for child in element) or VISIBLE_CHARACTER.search(
            element.text_content()
        )
        if not has_content and element.get("id") is None:
            # The element may be all that separates two words.
            separator = " " if len(element) or element.text else ""
            element.tail = separator + (element.tail or "")
            element.drop_tree()
