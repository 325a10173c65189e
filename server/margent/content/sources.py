"""Chooses how a link or a capture is read."""

from dataclasses import replace
from io import BytesIO
from pathlib import PurePosixPath
from urllib.parse import unquote, urlsplit

from margent.content.errors import FetchError
from margent.content.html_tree import decode_html, parse_document
from margent.content.http_client import HttpResponse, fetch_url
from margent.content.plain_text import convert_text_to_html
from margent.content.podcasts.apple import fetch_apple_episode, find_apple_show_id
from margent.content.podcasts.discovery import find_page_episode
from margent.content.podcasts.episode import fetch_episode
from margent.content.podcasts.feed import Episode, parse_feed
from margent.content.posts import build_thread, fetch_post, find_post_url
from margent.content.readable import Chapter, Cue, ReadableContent
from margent.content.schemas import CaptureRequest
from margent.content.transcripts.paragraphs import merge_cues
from margent.content.urls import find_youtube_video_id
from margent.content.youtube.player import VideoDetails
from margent.content.youtube.video import build_video, fetch_video
from margent.files.validation import (
    ValidatedFile,
    detect_binary_format,
    get_file_stem,
    validate_file,
)

PAGE_MEDIA_TYPES = ("text/html", "application/xhtml+xml", "")
FEED_SIGNATURE = b"<rss"
FEED_SIGNATURE_RANGE_BYTES = 2048


def read_link(url: str, rendered_html: str = "") -> ReadableContent | ValidatedFile:
    """Raises FetchError, or an ApiError if `url` is a file that is refused.

    `rendered_html` replaces the download of an ordinary page.
    """
    if video_id := find_youtube_video_id(url):
        return fetch_video(video_id)
    if post_url := find_post_url(url):
        return fetch_post(post_url)
    if show_id := find_apple_show_id(url):
        return fetch_episode(fetch_apple_episode(show_id, url))
    return _read_page(rendered_html, url) if rendered_html else _read_response(fetch_url(url))


def read_capture(capture: CaptureRequest) -> ReadableContent | ValidatedFile:
    if capture.posts:
        return replace(build_thread(capture.posts), language=capture.language)
    if capture.transcript:
        return _read_captured_video(capture)
    return read_link(capture.url, capture.html)


def _read_captured_video(capture: CaptureRequest) -> ReadableContent:
    details = VideoDetails(
        short_description=capture.description, length_seconds=round(capture.duration_seconds or 0)
    )
    chapters = [Chapter(chapter.start, chapter.title) for chapter in capture.chapters]
    video = build_video(find_youtube_video_id(capture.url), details, chapters)
    cues = [Cue(cue.start, cue.text) for cue in capture.transcript]
    return replace(video, transcript=merge_cues(cues, video.chapters), language=capture.language)


def _read_response(response: HttpResponse) -> ReadableContent | ValidatedFile:
    file_name = unquote(PurePosixPath(urlsplit(response.url).path).name)
    if detect_binary_format(response.body):
        return validate_file(BytesIO(response.body), file_name)
    if response.media_type.startswith("audio/"):
        return fetch_episode(Episode(audio_url=response.url, title=get_file_stem(file_name)))
    if FEED_SIGNATURE in response.body[:FEED_SIGNATURE_RANGE_BYTES]:
        return _read_feed(response)
    if response.media_type in PAGE_MEDIA_TYPES:
        return _read_page(decode_html(response.body, response.charset), response.url)
    if response.media_type == "text/plain" and (html := convert_text_to_html(response.text)):
        return ReadableContent(title=get_file_stem(file_name), html=html)
    raise FetchError("unsupported_content", f"The media type is {response.media_type}")


def _read_feed(response: HttpResponse) -> ReadableContent:
    episodes = parse_feed(response.body, response.url)
    if not episodes:
        raise FetchError("unsupported_content", "The feed has no audio episodes")
    return fetch_episode(episodes[0])


def _read_page(html: str, url: str) -> ReadableContent:
    # Imported here so that only workers load trafilatura, which takes about a second.
    from margent.content.articles.extraction import extract_article

    page = parse_document(html)
    episode = find_page_episode(page, url)
    return fetch_episode(episode) if episode else extract_article(page, url)
