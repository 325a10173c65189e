"""Recognizes the web page of a podcast episode."""

from lxml.html import HtmlElement

from margent.content.errors import FetchError
from margent.content.http_client import fetch_url
from margent.content.podcasts.feed import Episode, parse_feed
from margent.content.urls import resolve_url
from margent.library.duplicates import normalize_name, normalize_url

FEED_LINKS = "//link[@type='application/rss+xml']/@href"
AUDIO_URLS = (
    "//audio/@src | //audio/source/@src | //a[contains(@href, '.mp3')]/@href"
    " | //meta[@property='og:audio' or @name='twitter:player:stream']/@content"
)
# Most blogs link to a feed, so it is fetched only for a page that also shows signs of audio.
PODCAST_SIGNS = (
    f"{AUDIO_URLS} | //meta[@name='twitter:player']"
    " | //script[@type='application/ld+json'][contains(., 'PodcastEpisode')]"
    " | //link[@type='application/rss+xml'][contains(translate(@title, 'P', 'p'), 'podcast')]"
)
PODCAST_URL_WORDS = ("podcast", "episode")
MAX_FEED_ATTEMPTS = 2


def fetch_feed_episodes(feed_url: str) -> list[Episode]:
    """Return no episodes if the feed cannot be fetched."""
    try:
        response = fetch_url(feed_url)
    except FetchError:
        return []
    return parse_feed(response.body, response.url)


def find_page_episode(page: HtmlElement, url: str) -> Episode | None:
    """Return the entry for `page` in a podcast feed that it links to."""
    if not page.xpath(PODCAST_SIGNS) and not any(word in url.lower() for word in PODCAST_URL_WORDS):
        return None
    feed_urls = dict.fromkeys(resolve_url(url, href) for href in page.xpath(FEED_LINKS))
    ranked_urls = sorted(
        feed_urls, key=lambda feed_url: ("podcast" not in feed_url, "comments" in feed_url)
    )
    for feed_url in ranked_urls[:MAX_FEED_ATTEMPTS]:
        if episode := _match_episode(fetch_feed_episodes(feed_url), page, url):
            return episode
    return None


def _match_episode(episodes: list[Episode], page: HtmlElement, url: str) -> Episode | None:
    page_key = _get_url_key(url)
    audio_urls = {resolve_url(url, audio_url) for audio_url in page.xpath(AUDIO_URLS)}
    titles = set(
        map(normalize_name, page.xpath("//meta[@property='og:title']/@content | //title/text()"))
    )
    candidates = [
        *(episode for episode in episodes if _get_url_key(episode.page_url) == page_key),
        *(episode for episode in episodes if normalize_name(episode.title) in titles),
        *(episode for episode in episodes if episode.audio_url in audio_urls),
    ]
    return next(iter(candidates), None)


def _get_url_key(url: str) -> str:
    """Feeds often keep an old scheme or differ in the trailing slash."""
    return normalize_url(url).partition("://")[2].rstrip("/")
