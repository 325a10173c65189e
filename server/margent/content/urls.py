"""Recognizes and resolves URLs. Nothing here uses the network."""

import re
from base64 import b64encode
from urllib.parse import urljoin

from margent.core.url_rules import YOUTUBE_VIDEO_URL

HTTP_URL = re.compile(r"https?://[^/\s]", re.IGNORECASE)
VIMEO_PLAYER_URL = re.compile(r"https?://player\.vimeo\.com/video/(\d+(?:\?h=\w+)?)", re.ASCII)


def is_http_url(url: str) -> bool:
    return HTTP_URL.match(url) is not None


def resolve_url(base_url: str | None, url: str) -> str:
    """Return `url` relative to `base_url`, or "" if `url` is blank or malformed."""
    try:
        return urljoin(base_url or "https:", url.strip()) if url.strip() else ""
    except ValueError:
        return ""


def find_youtube_video_id(url: str) -> str | None:
    match = YOUTUBE_VIDEO_URL.match(url)
    return match[1] if match else None


def build_youtube_embed_url(video_id: str) -> str:
    return f"https://www.youtube-nocookie.com/embed/{video_id}"


def find_embed_url(url: str) -> str | None:
    """Return the canonical player URL if `url` is a video that the reader may embed."""
    if video_id := find_youtube_video_id(url):
        return build_youtube_embed_url(video_id)
    if match := VIMEO_PLAYER_URL.match(url):
        return f"https://player.vimeo.com/video/{match[1]}"
    return None


def build_data_url(media_type: str, body: bytes) -> str:
    return f"data:{media_type};base64,{b64encode(body).decode()}"
