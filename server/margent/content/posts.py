"""Posts on X: one through oEmbed, or a whole thread from the browser extension."""

from collections.abc import Sequence
from html import escape
from urllib.parse import urlencode

from bs4 import BeautifulSoup
from pydantic import BaseModel, ValidationError

from margent.content.errors import FetchError
from margent.content.html_tree import convert_html_to_text
from margent.content.http_client import fetch_url
from margent.content.plain_text import URL_IN_TEXT, convert_text_to_html
from margent.content.readable import ReadableContent
from margent.content.schemas import CapturedPost, CapturedQuote
from margent.content.text import normalize_line
from margent.core.settings import get_settings
from margent.core.url_rules import X_POST_URL

MAX_POST_TITLE_LENGTH = 90


class _Oembed(BaseModel):
    author_name: str = ""
    html: str


def find_post_url(url: str) -> str | None:
    """Return `url` in the form that oEmbed accepts, or None if it is not a post."""
    match = X_POST_URL.match(url)
    return f"https://twitter.com/{match[1]}/status/{match[2]}" if match else None


def fetch_post(post_url: str) -> ReadableContent:
    query = urlencode({"url": post_url, "omit_script": "true", "dnt": "true"})
    return parse_oembed(fetch_url(f"{get_settings().content.x_oembed_url}?{query}").body)


def parse_oembed(body: bytes) -> ReadableContent:
    try:
        oembed = _Oembed.model_validate_json(body)
    except ValidationError as error:
        raise FetchError("no_content", "The oEmbed response is malformed") from error
    paragraph = BeautifulSoup(oembed.html, "lxml").select_one("blockquote p")
    if paragraph is None:
        raise FetchError("no_content", "The oEmbed html has no paragraph")
    return ReadableContent(
        item_type="tweet",
        title=_build_title(convert_html_to_text(str(paragraph))),
        author=oembed.author_name,
        html=f"<section>{paragraph}</section>",
        # X uses "und" and "zxx" for a post whose language is unknown or that has no words.
        language=None
        if paragraph.get("lang") in ("und", "zxx")
        else str(paragraph.get("lang", "")),
    )


def build_thread(posts: Sequence[CapturedPost]) -> ReadableContent:
    sections = (
        f"<section>{_render_post(post)}{_render_quote(post.quoted_post)}</section>"
        for post in posts
    )
    return ReadableContent(
        item_type="tweet",
        title=_build_title(posts[0].text),
        author=_get_author(posts[0]),
        html="".join(sections),
    )


def _render_post(post: CapturedQuote) -> str:
    figures = (f'<figure><img src="{escape(url)}" alt=""></figure>' for url in post.image_urls)
    return convert_text_to_html(post.text) + "".join(figures)


def _render_quote(quote: CapturedQuote | None) -> str:
    if quote is None:
        return ""
    author = escape(_get_author(quote))
    return f"<blockquote>{_render_post(quote)}<p><cite>{author}</cite></p></blockquote>"


def _get_author(post: CapturedQuote) -> str:
    return post.author_name or post.author_handle


def _build_title(text: str) -> str:
    title = normalize_line(URL_IN_TEXT.sub("", text)) or normalize_line(text)
    if len(title) <= MAX_POST_TITLE_LENGTH:
        return title
    return title[:MAX_POST_TITLE_LENGTH].rsplit(" ", 1)[0] + "…"
