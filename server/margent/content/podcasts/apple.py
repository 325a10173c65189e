"""Resolves an Apple Podcasts link to an episode of the show's own feed."""

import re
from urllib.parse import parse_qs, urlencode, urlsplit

from pydantic import ValidationError

from margent.content.errors import FetchError
from margent.content.external_schema import ExternalSchema
from margent.content.http_client import fetch_url
from margent.content.podcasts.discovery import fetch_feed_episodes
from margent.content.podcasts.feed import Episode
from margent.content.urls import is_http_url
from margent.core.settings import get_settings

SHOW_URL = re.compile(
    r"https?://(?:podcasts|itunes)\.apple\.com/(?:[^?#]*/)?podcast/(?:[^?#]*/)?id(\d+)"
)
MAX_LISTED_EPISODES = 200


class _LookupResult(ExternalSchema):
    """The show, or one of its episodes."""

    feed_url: str = ""
    track_id: int = 0
    track_name: str = ""
    collection_name: str = ""
    description: str = ""
    episode_guid: str = ""
    episode_url: str = ""
    artwork_url600: str = ""


class _Lookup(ExternalSchema):
    results: list[_LookupResult]


def find_apple_show_id(url: str) -> str | None:
    match = SHOW_URL.match(url)
    return match[1] if match else None


def fetch_apple_episode(show_id: str, url: str) -> Episode:
    """Return the episode that `url` names, or the newest one if `url` names only the show."""
    results = _fetch_lookup_results(show_id)
    feed_url = next((result.feed_url for result in results if result.feed_url), None)
    episodes = fetch_feed_episodes(feed_url) if feed_url else []
    track_ids = parse_qs(urlsplit(url).query).get("i")
    if track_ids is None:
        episode = next(iter(episodes), None)
    else:
        listings = (result for result in results if str(result.track_id) in track_ids)
        episode = next((_match_episode(listing, episodes) for listing in listings), None)
    if episode is None:
        raise FetchError("feed_unavailable", f"Apple lists no such episode for show {show_id}")
    return episode


def _fetch_lookup_results(show_id: str) -> list[_LookupResult]:
    query = urlencode({"id": show_id, "entity": "podcastEpisode", "limit": MAX_LISTED_EPISODES})
    response = fetch_url(f"{get_settings().content.apple_podcasts_lookup_url}?{query}")
    try:
        return _Lookup.model_validate_json(response.body).results
    except ValidationError as error:
        raise FetchError("site_unavailable", "The lookup response is malformed") from error


def _match_episode(listing: _LookupResult, episodes: list[Episode]) -> Episode | None:
    """When the feed is hidden, Apple's listing still gives the audio and the description."""
    candidates = [
        *(episode for episode in episodes if episode.guid and episode.guid == listing.episode_guid),
        *(episode for episode in episodes if episode.title == listing.track_name),
        Episode(
            audio_url=listing.episode_url,
            title=listing.track_name,
            show_title=listing.collection_name,
            description=listing.description,
            image_url=listing.artwork_url600,
        ),
    ]
    return next((episode for episode in candidates if is_http_url(episode.audio_url)), None)
