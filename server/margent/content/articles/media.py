"""Recovers the images and videos that a page loads with scripts."""

import re
from itertools import chain

from lxml.html import HtmlElement

LAZY_SOURCE_ATTRIBUTES = (
    "data-src",
    "data-lazy-src",
    "data-original",
    "data-original-src",
    "data-url",
)
SOURCE_SET_ATTRIBUTES = ("data-srcset", "data-lazy-srcset", "srcset")
# A URL may contain commas, so only a comma at its end or after its descriptor separates.
SOURCE_SET_CANDIDATE = re.compile(r"([^\s,](?:\S*[^\s,])?)(?:\s+(\d+(?:\.\d+)?)([wx]))?")
# The width of a phone at three pixels per point.
TARGET_IMAGE_WIDTH = 1200
WIDTH_PER_PIXEL_DENSITY = 600
IS_SINGLE_IMAGE = "count(descendant-or-self::img) = 1 and not(normalize-space())"
ADJACENT_PLACEHOLDERS = (
    "(preceding-sibling::*[1] | following-sibling::*[1])"
    f"[{IS_SINGLE_IMAGE} and not(descendant-or-self::noscript)]"
)
PIXEL_SIZE = re.compile(r"[012](px)?")
PIXEL_STYLE = re.compile(r"(?<![\w-])(width|height)\s*:\s*(0|[012]px)(?![\w.])", re.IGNORECASE)


def promote_lazy_media(root: HtmlElement) -> None:
    """Give each image and iframe its real `src`, and remove tracking pixels."""
    _promote_fallback_images(root)
    for element in list(root.iter("img", "amp-img", "iframe")):
        source = _find_source(element)
        if source is None or (source == element.get("src") and is_tracking_pixel(element)):
            element.drop_tree()
        else:
            element.tag = "iframe" if element.tag == "iframe" else "img"
            element.set("src", source)


def is_tracking_pixel(image: HtmlElement) -> bool:
    has_pixel_size = any(PIXEL_SIZE.fullmatch(image.get(name, "")) for name in ("width", "height"))
    return has_pixel_size or PIXEL_STYLE.search(image.get("style", "")) is not None


def _promote_fallback_images(root: HtmlElement) -> None:
    """Replace each placeholder image with the one for clients that run no scripts."""
    placeholders_by_fallback = {
        noscript: noscript.xpath(ADJACENT_PLACEHOLDERS)[:1]
        for noscript in root.xpath(f".//noscript[{IS_SINGLE_IMAGE}]")
        if not is_tracking_pixel(noscript.find(".//img"))
    }
    for placeholder in set(chain(*placeholders_by_fallback.values())):
        placeholder.drop_tree()
    for noscript in placeholders_by_fallback:
        noscript.drop_tag()


def _find_source(element: HtmlElement) -> str | None:
    source = element.get("src", "")
    # A data URL in `src` is usually a placeholder, so every other attribute comes before it.
    candidates = [
        *(_select_from_source_set(element.get(name, "")) for name in SOURCE_SET_ATTRIBUTES),
        *(element.get(name, "") for name in LAZY_SOURCE_ATTRIBUTES),
        source,
        *(
            _select_from_source_set(alternative.get(name, ""))
            for alternative in element.xpath("ancestor::picture//source")
            for name in SOURCE_SET_ATTRIBUTES
        ),
    ]
    return next((url for url in candidates if url and not url.startswith("data:")), source or None)


def _select_from_source_set(source_set: str) -> str:
    """Return the URL whose width is closest to TARGET_IMAGE_WIDTH."""
    widths = {
        str(url): float(size or 1) * (1 if unit == "w" else WIDTH_PER_PIXEL_DENSITY)
        for url, size, unit in SOURCE_SET_CANDIDATE.findall(source_set)
    }
    return min(widths, key=lambda url: abs(widths[url] - TARGET_IMAGE_WIDTH), default="")
