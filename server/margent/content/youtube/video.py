"""Fetches a video's details, chapters and transcript.

YouTube refuses most server addresses, so a video is saved with whatever could be read.
"""

import json
import re
from dataclasses import replace
from typing import Any
from urllib.parse import urlencode

from pydantic import ValidationError

from margent.content.errors import FetchError
from margent.content.http_client import fetch_url
from margent.content.plain_text import convert_text_to_html
from margent.content.readable import Chapter, Cue, ReadableContent
from margent.content.transcripts.paragraphs import merge_cues
from margent.content.transcripts.parsers import parse_transcript
from margent.content.urls import build_youtube_embed_url
from margent.content.youtube.chapters import parse_description_chapters, parse_page_chapters
from margent.content.youtube.player import CaptionTrack, PlayerResponse, VideoDetails
from margent.core.settings import get_settings

PLAYER_CLIENT = {"clientName": "ANDROID", "clientVersion": "20.10.38"}
# A caption URL with this parameter needs a token that only YouTube's own player can compute.
TOKEN_REQUIRED_PARAMETER = "exp=xpe"


def fetch_video(video_id: str) -> ReadableContent:
    """Raises FetchError only if YouTube says that the video does not exist."""
    watch_page = _fetch_watch_page(video_id)
    responses = [_fetch_player(video_id), _find_variable(watch_page, "ytInitialPlayerResponse")]
    players = list(filter(None, map(_parse_player, responses)))
    if players and all(player.status == "ERROR" for player in players):
        raise FetchError("not_found", f"The video {video_id} is unavailable")

    all_details = (player.video_details for player in players if player.video_details.title)
    details = next(all_details, None) or _fetch_oembed_details(video_id)
    chapters = parse_page_chapters(_find_variable(watch_page, "ytInitialData"))
    video = build_video(video_id, details, chapters)
    try:
        track = _select_track(players)
        transcript = merge_cues(_fetch_cues(track), video.chapters)
    except FetchError as error:
        return replace(video, transcript_error=error.code)
    return replace(video, transcript=transcript, language=track.language_code)


def build_video(
    video_id: str | None, details: VideoDetails, chapters: list[Chapter]
) -> ReadableContent:
    """Return a video without its transcript. It has no player if `video_id` is None."""
    thumbnail_url = get_settings().content.youtube_thumbnail_url
    return ReadableContent(
        item_type="video",
        title=details.title,
        author=details.author,
        html=convert_text_to_html(details.short_description),
        chapters=chapters or parse_description_chapters(details.short_description),
        duration_seconds=details.length_seconds,
        # mqdefault is the largest thumbnail that always exists and has no black bars.
        cover_url=video_id and f"{thumbnail_url}/vi/{video_id}/mqdefault.jpg",
        media_url=video_id and build_youtube_embed_url(video_id),
    )


def _select_track(players: list[PlayerResponse]) -> CaptionTrack:
    tracks = list(filter(None, (player.track_list.select_caption_track() for player in players)))
    for track in tracks:
        if TOKEN_REQUIRED_PARAMETER not in track.base_url:
            return track
    if not tracks and any(player.status == "OK" for player in players):
        raise FetchError("transcript_missing", "The video has no caption tracks")
    raise FetchError("transcript_blocked", "YouTube returned no usable caption track")


def _fetch_cues(track: CaptionTrack) -> list[Cue]:
    try:
        text = fetch_url(track.base_url).text
    except FetchError as error:
        raise FetchError("transcript_blocked", f"The caption track gave {error.code}") from error
    if not text:
        raise FetchError("transcript_blocked", "The caption track is empty")
    return parse_transcript(text)


def _fetch_watch_page(video_id: str) -> str:
    return _fetch_text(f"/watch?v={video_id}")


def _fetch_player(video_id: str) -> object:
    body = {"videoId": video_id, "context": {"client": PLAYER_CLIENT}}
    return _parse_json_prefix(_fetch_text("/youtubei/v1/player", body))


def _fetch_oembed_details(video_id: str) -> VideoDetails:
    """oEmbed names the video even for an address that the player API refuses."""
    query = urlencode({"url": f"https://www.youtube.com/watch?v={video_id}", "format": "json"})
    match _parse_json_prefix(_fetch_text(f"/oembed?{query}")):
        case {"title": str(title), "author_name": str(author)}:
            return VideoDetails(title=title, author=author)
        case _:
            return VideoDetails()


def _fetch_text(path: str, json_body: dict[str, Any] | None = None) -> str:
    """Return "" if the request fails, since each source of details can replace the others."""
    try:
        response = fetch_url(get_settings().content.youtube_url + path, json_body=json_body)
    except FetchError:
        return ""
    return response.text


def _find_variable(page: str, name: str) -> object:
    """Return the JSON object that a script in `page` assigns to `name`, or None."""
    match = re.search(rf"\b{name}\s*=\s*(?=\{{)", page)
    return _parse_json_prefix(page[match.end() :]) if match else None


def _parse_json_prefix(text: str) -> object:
    try:
        return json.JSONDecoder().raw_decode(text.lstrip())[0]
    except ValueError:
        return None


def _parse_player(response: object) -> PlayerResponse | None:
    try:
        return PlayerResponse.model_validate(response) if response else None
    except ValidationError:
        return None
