import json

import pytest

from dev.sample_files import SENTENCE
from tests.support.content import add_highlight, build_page, get_content, list_texts_due_tomorrow

APPLE_SHOW_URL = "https://podcasts.apple.com/us/podcast/shelf-life/id123"
FEED_LINK = '<link rel="alternate" type="application/rss+xml" href="/feed">'
TRANSCRIPT = f"1\n00:00:04,000 --> 00:00:06,000\nMaya: {SENTENCE}\n"
FEED = """<rss xmlns:podcast="https://github.com/Podcastindex-org/podcast-namespace/blob/main/docs/1.0.md"
xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"><channel>
<title>Shelf Life</title><language>en</language><itunes:image href="/cover.png"/>
<item><title>Margins</title><guid>first</guid><link>/episodes/margins/</link>
<pubDate>Mon, 04 Jan 2027 09:00:00 GMT</pubDate><description>On writing in books.</description>
<enclosure url="/margins.mp3" type="audio/mpeg"/></item>
<item><title>Notebooks</title><guid>second</guid><pubDate>Fri, 08 Jan 2027 09:00:00 GMT</pubDate>
<enclosure url="/notebooks.mp3" type="audio/mpeg"/><itunes:duration>32:00</itunes:duration>
<podcast:transcript url="/transcript.vtt" type="text/vtt"/>
<podcast:transcript url="/transcript.srt" type="application/srt"/>
<podcast:chapters url="/chapters.json"/></item>
</channel></rss>"""


@pytest.fixture
def feed_url(serve_body):
    return serve_body("/feed", FEED, "application/rss+xml")


@pytest.fixture
def episode(save_link, serve_body, feed_url):
    chapters = [
        {"startTime": 0, "title": "Welcome"},
        {"startTime": 9, "title": "Art", "toc": False},
    ]
    serve_body("/chapters.json", json.dumps({"chapters": chapters}))
    serve_body("/transcript.srt", TRANSCRIPT)
    return save_link(feed_url)


def serve_lookup(serve_body, *results):
    serve_body("/apple/lookup", json.dumps({"results": results}))


def test_a_feed_gives_its_newest_episode(episode, site):
    assert (episode["type"], episode["title"], episode["author"]) == (
        "podcast",
        "Notebooks",
        "Shelf Life",
    )
    assert (episode["mediaUrl"], episode["durationSeconds"]) == (
        site.url_for("/notebooks.mp3"),
        1920,
    )


def test_a_missing_transcript_falls_back_to_the_next_format(client, episode):
    assert get_content(client, episode)["transcript"] == [
        {"start": 4, "text": SENTENCE, "speaker": "Maya"}
    ]


def test_hidden_chapters_are_left_out(client, episode):
    assert get_content(client, episode)["chapters"] == [{"start": 0, "title": "Welcome"}]


def test_a_highlight_in_a_podcast_reaches_the_review_queue(client, episode):
    add_highlight(client, episode, get_content(client, episode)["transcript"][0]["text"])
    assert list_texts_due_tomorrow(client) == [SENTENCE]


@pytest.mark.parametrize("status", [200, 403, 404])
def test_an_episode_with_an_empty_or_refused_transcript_says_so(
    save_link, serve_body, feed_url, status
):
    serve_body("/transcript.vtt", "", status=status)
    item = save_link(feed_url)
    assert (item["status"], item["fetchError"]) == ("ready", "transcript_unreadable")


def test_an_episode_page_without_a_transcript_is_saved_with_its_description(
    client, save_link, serve_body, feed_url
):
    item = save_link(serve_body("/episodes/margins", build_page(head=FEED_LINK)))
    assert (item["title"], item["fetchError"]) == ("Margins", "transcript_missing")
    assert get_content(client, item)["contentHtml"] == "<p>On writing in books.</p>"


def test_a_page_is_matched_to_its_episode_by_its_audio(save_link, serve_body, feed_url):
    page = build_page('<audio src="/margins.mp3"></audio>', FEED_LINK)
    assert save_link(serve_body("/listen", page))["title"] == "Margins"


def test_another_page_of_a_podcast_site_stays_an_article(save_link, serve_body, feed_url):
    assert save_link(serve_body("/podcast/about", build_page(head=FEED_LINK)))["type"] == "article"


def test_a_feed_without_audio_is_unsupported(save_link, serve_body):
    url = serve_body(
        "/", "<rss><channel><item><title>Post</title></item></channel></rss>", "text/xml"
    )
    assert save_link(url)["fetchError"] == "unsupported_content"


def test_a_link_to_audio_becomes_a_podcast(save_link, serve_body):
    url = serve_body("/margins.mp3", b"audio", "audio/mpeg")
    item = save_link(url)
    assert (item["type"], item["mediaUrl"]) == ("podcast", url)


def test_an_apple_show_link_gives_the_newest_episode(save_link, serve_body, feed_url):
    serve_lookup(serve_body, {"feedUrl": feed_url})
    assert save_link(APPLE_SHOW_URL)["title"] == "Notebooks"


def test_an_apple_episode_link_gives_that_episode(save_link, serve_body, feed_url):
    serve_lookup(serve_body, {"feedUrl": feed_url}, {"trackId": 7, "episodeGuid": "first"})
    assert save_link(f"{APPLE_SHOW_URL}?i=7")["title"] == "Margins"


def test_an_episode_of_a_hidden_feed_is_saved_from_apples_listing(save_link, serve_body, site):
    audio_url = site.url_for("/margins.mp3")
    serve_lookup(serve_body, {"trackId": 7, "trackName": "Margins", "episodeUrl": audio_url})
    assert save_link(f"{APPLE_SHOW_URL}?i=7")["mediaUrl"] == audio_url


def test_an_empty_apple_lookup_fails(save_link, serve_body):
    serve_lookup(serve_body)
    assert save_link(APPLE_SHOW_URL)["fetchError"] == "feed_unavailable"
