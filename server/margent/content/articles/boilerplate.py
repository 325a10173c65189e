"""Removes the bylines, teasers and promotions that sites place inside an article's container."""

import re
from collections.abc import Iterator
from urllib.parse import urlsplit

from lxml.html import HtmlElement

from margent.content.html_tree import BLOCK_TAGS, HEADING_TAGS, MEDIA_TAGS, get_text, has_descendant
from margent.library.duplicates import normalize_name

CLASS_WORD = re.compile(r"[A-Z]?[a-z]+|[A-Z]+")
BOILERPLATE_CLASS = re.compile(
    r"\b(ads?|advert\w*|author|breadcrumbs?|byline|controls?|cta|date|disclaimer|disclosure|meta"
    r"|newsletter|noscript|overlay|print|promo|recommended|related|share|sharing|signup"
    r"|subscribe|subscription|tags|teaser|timestamp)\b"
)
HIDDEN_LABEL_CLASS = re.compile(
    r"\b(sr only|screen reader|visually ?hidden|off ?screen|editsection)\b"
)
LABEL_TEXT = re.compile(
    r"(ads?|advert(isement)?|sponsored|story continues below.*|don.t miss|you (may|might) also like"
    r"|related( \w+)?|read (more|next)|share( this.*)?)\W*",
    re.IGNORECASE,
)
TEASER_PREFIX = re.compile(
    r"\W*(related|also|more|watch|(read|see) (also|more|next)|also read)( \w+)? ?:", re.IGNORECASE
)
DATELINE = re.compile(r"(updated|published|posted)\b.*\d|.*\b\d{4}\b.*\d:\d\d", re.IGNORECASE)

# An element with more of the text than this is the article, whatever its class says.
MAX_BOILERPLATE_FRACTION = 0.3
MAX_LINE_LENGTH = 200
MAX_DATELINE_LENGTH = 60
MIN_TEASER_LINK_DENSITY = 0.9


def remove_boilerplate(article: HtmlElement, title: str, url: str) -> None:
    max_length = len(get_text(article)) * MAX_BOILERPLATE_FRACTION
    teasers = list(_find_teasers(article, urlsplit(url).netloc.removeprefix("www.")))
    is_link_collection = sum(len(get_text(teaser)) for teaser in teasers) > max_length
    elements = [
        *_find_header_lines(article, title),
        *_find_marked_elements(article, max_length),
        *([] if is_link_collection else teasers),
    ]
    for element in dict.fromkeys(elements):
        element.drop_tree()


def get_class_words(element: HtmlElement) -> str:
    """Return "inline image caption" for the class "InlineImage__caption"."""
    return " ".join(CLASS_WORD.findall(element.get("class", ""))).lower()


def _find_header_lines(article: HtmlElement, title: str) -> Iterator[HtmlElement]:
    """Yield the title and dates above the first paragraph; the reader has its own header."""
    for element in article.iter("p", *HEADING_TAGS):
        text = get_text(element)
        is_dateline = (
            element.tag == "p" and len(text) <= MAX_DATELINE_LENGTH and DATELINE.match(text)
        )
        if is_dateline or (text and normalize_name(text) == normalize_name(title)):
            yield element
        elif element.tag == "p" and len(text) > MAX_DATELINE_LENGTH:
            return


def _find_marked_elements(article: HtmlElement, max_length: float) -> Iterator[HtmlElement]:
    for element in article.xpath(".//*[@class][not(ancestor::pre or ancestor::table)]"):
        class_words = get_class_words(element)
        is_boilerplate = HIDDEN_LABEL_CLASS.search(class_words) or (
            element.tag in BLOCK_TAGS and BOILERPLATE_CLASS.search(class_words)
        )
        if is_boilerplate and len(get_text(element)) <= max_length:
            yield element
    yield from article.xpath(".//nav | .//button[not(.//img or ancestor::p)]")


def _find_teasers(article: HtmlElement, host: str) -> Iterator[HtmlElement]:
    """Yield labels of advertisements, and lines that only link to another page of the site."""
    for element in article.iter("p", "div", *HEADING_TAGS):
        if has_descendant(element, *BLOCK_TAGS, *MEDIA_TAGS):
            continue
        text = get_text(element)
        if LABEL_TEXT.fullmatch(text) or (
            element.tag not in HEADING_TAGS and _is_teaser(element, text, host)
        ):
            yield element


def _is_teaser(element: HtmlElement, text: str, host: str) -> bool:
    links = element.xpath("self::*[not(ancestor::li or ancestor::table)]//a[@href]")
    if not links or not 0 < len(text) <= MAX_LINE_LENGTH:
        return False
    internal_links = (link for link in links if _is_internal_url(link.get("href"), host))
    link_density = sum(len(get_text(link)) for link in internal_links) / len(text)
    return link_density >= MIN_TEASER_LINK_DENSITY or TEASER_PREFIX.match(text) is not None


def _is_internal_url(href: str, host: str) -> bool:
    return href.split("/")[2].endswith(host) if "//" in href else href.startswith("/")
