"""The extraction pipeline: normalize the page, run readability, then repair its result."""

from copy import deepcopy

import readability
import trafilatura
from lxml.etree import strip_elements
from lxml.html import HtmlElement, tostring
from readability.readability import Unparseable

from margent.content.articles.boilerplate import remove_boilerplate
from margent.content.articles.captions import normalize_captions
from margent.content.articles.footnotes import append_missing_footnotes
from margent.content.articles.media import promote_lazy_media
from margent.content.articles.normalization import normalize_page
from margent.content.articles.placeholders import insert_placeholders, restore_placeholders
from margent.content.errors import FetchError
from margent.content.html_tree import (
    MEDIA_TAGS,
    get_text,
    has_descendant,
    parse_body,
    serialize_children,
)
from margent.content.readable import ReadableContent
from margent.content.tables import flatten_layout_tables
from margent.content.urls import resolve_url

NON_CONTENT_TAGS = ("link", "meta", "script", "select", "style", "svg", "template")
# A shorter result may be a teaser or one section, so trafilatura gives a second opinion.
MIN_TRUSTED_LENGTH = 1500


class _ReadabilityDocument(readability.Document):  # type: ignore[misc]  # The base class is untyped.
    def get_clean_html(self) -> str:
        """Skip the base class's attribute cleanup, which is quadratic in the length of a tag."""
        return tostring(self.html, encoding="unicode")


def extract_article(page: HtmlElement, url: str) -> ReadableContent:
    """Return the article in `page`, which is modified. Raises FetchError if there is none."""
    base_url = resolve_url(url, page.xpath("string(//base/@href)")) or url
    metadata = trafilatura.extract_metadata(deepcopy(page), url, extensive=False)
    title = metadata.title or ""

    strip_elements(page, *NON_CONTENT_TAGS, with_tail=False)
    promote_lazy_media(page)
    normalize_page(page)
    article = _run_readability(deepcopy(page))
    if len(get_text(article)) < MIN_TRUSTED_LENGTH:
        alternative = _run_trafilatura(deepcopy(page))
        if len(get_text(alternative)) > 2 * len(get_text(article)):
            article = alternative
    flatten_layout_tables(article)
    remove_boilerplate(article, title, url)
    normalize_captions(article)
    append_missing_footnotes(article, page)

    if not get_text(article) and not has_descendant(article, *MEDIA_TAGS):
        raise FetchError("no_content", "The page has no text or media")
    return ReadableContent(
        html=serialize_children(article),
        base_url=base_url,
        title=title,
        author=(metadata.author or "").replace("; ", ", "),
        cover_url=metadata.image,
        language=page.get("lang") or metadata.language,
    )


def _run_readability(page: HtmlElement) -> HtmlElement:
    originals = insert_placeholders(page)
    try:
        html = _ReadabilityDocument(page).summary(html_partial=True, keep_all_images=True)
    except Unparseable:
        html = ""
    article = parse_body(html)
    restore_placeholders(article, originals)
    return article


def _run_trafilatura(page: HtmlElement) -> HtmlElement:
    html = trafilatura.extract(
        page,
        output_format="html",
        fast=True,
        include_comments=False,
        include_formatting=True,
        include_images=True,
        include_links=True,
    )
    return parse_body(html or "")
