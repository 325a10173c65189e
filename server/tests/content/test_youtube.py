import json

import pytest

from dev.sample_files import SENTENCE
from margent.content.readable import Chapter
from margent.content.urls import find_youtube_video_id
from margent.content.youtube.chapters import parse_description_chapters, parse_page_chapters
from margent.content.youtube.player import TrackList
from tests.support.content import add_highlight, get_content, list_texts_due_tomorrow
from tests.support.shared_cases import get_case_name, load_shared_cases

CASES = load_shared_cases("youtubeCases.json")
VIDEO_ID = "abcdefghijk"
VIDEO_URL = f"https://www.youtube.com/watch?v={VIDEO_ID}"
PLAYER_PATH = "/youtube/youtubei/v1/player"
CAPTIONS = f'<transcript><text start="4">{SENTENCE}</text></transcript>'
BLOCKED_PLAYER = json.dumps({"playabilityStatus": {"status": "LOGIN_REQUIRED"}})


def build_player(*caption_urls):
    tracks = [{"baseUrl": url, "languageCode": "en"} for url in caption_urls]
    details = {
        "title": "Why We Forget",
        "author": "The Lecture Room",
        "lengthSeconds": "316",
        "shortDescription": "A short history.\n0:00 Intro\n1:00 Curve\n2:30 Spacing",
    }
    captions = {"playerCaptionsTracklistRenderer": {"captionTracks": tracks}}
    return json.dumps(
        {"playabilityStatus": {"status": "OK"}, "videoDetails": details, "captions": captions}
    )


@pytest.fixture
def video(save_link, serve_body):
    serve_body(PLAYER_PATH, build_player(serve_body("/captions", CAPTIONS)))
    return save_link(VIDEO_URL)


@pytest.mark.parametrize(
    "url",
    [
        f"https://youtu.be/{VIDEO_ID}?t=4",
        f"https://m.youtube.com/watch?feature=share&v={VIDEO_ID}",
        f"https://www.youtube.com/shorts/{VIDEO_ID}",
    ],
)
def test_recognizes_each_form_of_link(url):
    assert find_youtube_video_id(url) == VIDEO_ID


def test_a_video_has_its_details_and_player(video):
    assert (video["type"], video["title"], video["durationSeconds"], video["mediaUrl"]) == (
        "video",
        "Why We Forget",
        316,
        f"https://www.youtube-nocookie.com/embed/{VIDEO_ID}",
    )


def test_a_video_has_its_transcript(client, video):
    assert get_content(client, video)["transcript"] == [
        {"start": 4, "text": SENTENCE, "speaker": None}
    ]


def test_chapters_come_from_the_description(client, video):
    assert get_content(client, video)["chapters"][-1] == {"start": 150, "title": "Spacing"}


def test_a_highlight_in_a_video_reaches_the_review_queue(client, video):
    add_highlight(client, video, get_content(client, video)["transcript"][0]["text"])
    assert list_texts_due_tomorrow(client) == [SENTENCE]


def test_the_watch_page_replaces_a_blocked_player_api(client, save_link, serve_body):
    serve_body(PLAYER_PATH, BLOCKED_PLAYER)
    player = build_player(serve_body("/captions", CAPTIONS))
    serve_body("/youtube/watch", f"<script>var ytInitialPlayerResponse = {player};</script>")
    assert get_content(client, save_link(VIDEO_URL))["transcript"][0]["text"] == SENTENCE


def test_a_video_without_captions_is_saved_with_its_description(client, save_link, serve_body):
    serve_body(PLAYER_PATH, build_player())
    item = save_link(VIDEO_URL)
    assert item["fetchError"] == "transcript_missing"
    assert "A short history." in get_content(client, item)["contentHtml"]


@pytest.mark.parametrize(("body", "status"), [(BLOCKED_PLAYER, 200), ("", 200), ("Captcha", 429)])
def test_a_blocked_video_is_saved_with_its_oembed_title(save_link, serve_body, body, status):
    serve_body(PLAYER_PATH, body, status=status)
    serve_body("/youtube/oembed", json.dumps({"title": "Why We Forget", "author_name": "Ada"}))
    item = save_link(VIDEO_URL)
    assert (item["status"], item["fetchError"], item["title"]) == (
        "ready",
        "transcript_blocked",
        "Why We Forget",
    )


@pytest.mark.parametrize(("body", "query"), [("", ""), (CAPTIONS, "?exp=xpe")])
def test_an_empty_or_token_protected_track_is_blocked(save_link, serve_body, body, query):
    serve_body(PLAYER_PATH, build_player(serve_body("/captions", body) + query))
    assert save_link(VIDEO_URL)["fetchError"] == "transcript_blocked"


def test_an_unavailable_video_fails(save_link, serve_body):
    serve_body(PLAYER_PATH, json.dumps({"playabilityStatus": {"status": "ERROR"}}))
    item = save_link(VIDEO_URL)
    assert (item["status"], item["fetchError"]) == ("failed", "not_found")


def test_retry_adds_the_transcript_to_a_highlighted_video(
    client, save_link, retry_item, serve_body
):
    item = save_link(VIDEO_URL)
    add_highlight(client, item, "A short history.")
    serve_body(PLAYER_PATH, build_player(serve_body("/captions", CAPTIONS)))
    assert retry_item(item)["fetchError"] is None
    assert get_content(client, item)["transcript"][0]["text"] == SENTENCE


def test_a_blocked_retry_keeps_the_description(client, save_link, retry_item, site):
    site.expect_oneshot_request(PLAYER_PATH).respond_with_data(build_player())
    item = retry_item(save_link(VIDEO_URL))
    assert "A short history." in get_content(client, item)["contentHtml"]


@pytest.mark.parametrize("case", CASES["captionTracks"], ids=get_case_name)
def test_selects_a_caption_track(case):
    track = TrackList.model_validate(case["trackList"]).select_caption_track()
    assert track.base_url == case["expectedUrl"]


@pytest.mark.parametrize("case", CASES["chapters"], ids=get_case_name)
def test_parses_the_chapters_of_the_watch_page(case):
    expected = [Chapter(**chapter) for chapter in case["expected"]]
    assert parse_page_chapters(case["initialData"]) == expected


@pytest.mark.parametrize("description", ["0:00 One\n1:00 Two", "0:10 One\n1:00 Two\n2:00 Three"])
def test_stray_timestamps_are_not_chapters(description):
    assert parse_description_chapters(description) == []
