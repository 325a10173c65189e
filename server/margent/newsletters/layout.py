"""Turns the HTML of an email, which is laid out with nested tables, into reading text."""

import re

from lxml.etree import strip_tags
from lxml.html import HtmlElement

from margent.content.articles.media import is_tracking_pixel
from margent.content.html_tree import (
    BLOCK_TAGS,
    has_descendant,
    parse_body,
    serialize_children,
)
from margent.content.tables import flatten_layout_tables

HIDDEN_STYLE = re.compile(
    r"display\s*:\s*none|visibility\s*:\s*hidden|(max-height|opacity)\s*:\s*0(px)?\s*(;|!|$)",
    re.IGNORECASE,
)
# A tracker that declares no size shows in its URL, or is an anonymous image after all the text.
TRACKER_URL = re.compile(
    r"//(open|pixel|track|tracking)\.|/(track|wf)/open\b|/(open|pixel|beacon)(\.\w{3,4})?(\?|$)"
)
TRAILING_TRACKER = (
    "self::*[normalize-space()]/img[starts-with(@src, 'http')][last()]"
    "[not(@width or @height or normalize-space(@alt) or following::text()[normalize-space()])]"
)
# Senders pad the preview text with runs of these invisible characters.
PREVIEW_PADDING = re.compile("(?:[\u034f\u00ad\u200b\u200c\ufeff][\\s\u2007]*){3,}")
MAX_ICON_WIDTH = 64
WRAPPER_TAGS = ("div", "center")
REDUNDANT_TAG = "redundant-wrapper"


def clean_email_html(html: str) -> str:
    """Keep every visible word and link, so that a confirmation email stays usable."""
    body = parse_body(html)
    for element in body.xpath(".//*[@style or @hidden]"):
        if "hidden" in element.attrib or HIDDEN_STYLE.search(element.get("style")):
            element.drop_tree()
    for tracker in body.xpath(TRAILING_TRACKER):
        tracker.drop_tree()
    for image in body.findall(".//img"):
        _remove_decorative_image(image)
    flatten_layout_tables(body)
    _convert_wrappers(body)
    return PREVIEW_PADDING.sub(" ", serialize_children(body))


def _remove_decorative_image(image: HtmlElement) -> None:
    """Remove a tracker. Replace an icon, which would fill the reader's width, with its text."""
    width = image.get("width", "").removesuffix("px")
    if is_tracking_pixel(image) or TRACKER_URL.search(image.get("src", "")):
        image.drop_tree()
    elif width.isdecimal() and float(width) <= MAX_ICON_WIDTH:
        image.text = f" {image.get('alt', '')} "
        image.drop_tag()


def _convert_wrappers(body: HtmlElement) -> None:
    """Make a paragraph of each innermost wrapper, and unwrap those that hold only blocks."""
    for wrapper in list(body.iter(*WRAPPER_TAGS)):
        has_only_blocks = all(child.tag in BLOCK_TAGS for child in wrapper)
        if not has_descendant(wrapper, *BLOCK_TAGS, *WRAPPER_TAGS):
            wrapper.tag = "p"
        elif has_only_blocks and not wrapper.xpath("text()[normalize-space()]"):
            wrapper.tag = REDUNDANT_TAG
        else:
            wrapper.tag = "div"
    strip_tags(body, REDUNDANT_TAG)
