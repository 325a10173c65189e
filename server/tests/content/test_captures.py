import pytest

from dev.sample_files import SENTENCE
from tests.support.content import add_highlight, build_page, get_content, get_item
from tests.support.factories import end_trial

MEMBER_PAGE = build_page("<p>Only members can read this paragraph.</p>")


@pytest.fixture
def post_capture(client, run_queued_tasks, site):
    def post_and_process(**fields):
        response = client.post("/captures", json={"url": site.url_for("/page"), **fields})
        run_queued_tasks()
        return response

    return post_and_process


def test_the_rendered_page_is_read_without_a_request(client, post_capture, site):
    response = post_capture(html=MEMBER_PAGE)
    assert "Only members" in get_content(client, response.json)["contentHtml"]
    assert site.log == []


def test_a_personal_token_can_capture(client, post_capture):
    client.set_token(client.post("/tokens", json={"name": "Extension"}).json["secret"])
    assert post_capture(html=MEMBER_PAGE).status_code == 201


def test_the_rendered_page_is_sanitized(client, post_capture):
    item = post_capture(html=build_page('<pre onclick="run()">Code</pre>')).json
    assert "<pre>Code</pre>" in get_content(client, item)["contentHtml"]


def test_a_capture_without_content_is_fetched(client, post_capture, serve_body):
    serve_body("/page", build_page())
    assert get_item(client, post_capture().json["id"])["title"] == "Where I Lived"


def test_applies_the_location(post_capture):
    assert post_capture(html=MEMBER_PAGE, location="later").json["location"] == "later"


def test_creates_one_tag_for_each_distinct_name(client, post_capture):
    (tag_id,) = post_capture(html=MEMBER_PAGE, tagNames=["Nature", "nature"]).json["tagIds"]
    assert client.get(f"/tags/{tag_id}").json["name"] == "Nature"


def test_a_duplicate_url_replaces_the_content_of_the_existing_item(
    client, post_capture, save_link, serve_body
):
    item = save_link(serve_body("/page", build_page()))
    response = post_capture(url=f"{item['sourceUrl']}?utm_source=mail", html=MEMBER_PAGE)
    assert (response.status_code, response.json["id"]) == (200, item["id"])
    assert "Only members" in get_content(client, item)["contentHtml"]


def test_highlighted_content_is_not_replaced(client, post_capture, save_link, serve_body):
    item = save_link(serve_body("/page", build_page()))
    add_highlight(client, item, SENTENCE)
    post_capture(html=MEMBER_PAGE)
    assert "Only members" not in get_content(client, item)["contentHtml"]


def test_a_highlighted_item_without_content_gets_the_capture(
    client, post_capture, save_link, serve_body
):
    item = save_link(serve_body("/page", "", status=403))
    add_highlight(client, item, SENTENCE)
    post_capture(html=MEMBER_PAGE)
    assert "Only members" in get_content(client, item)["contentHtml"]


def test_an_unreadable_capture_leaves_the_item_ready(client, post_capture, save_link, serve_body):
    item = save_link(serve_body("/page", build_page()))
    post_capture(html="<div></div>")
    assert get_item(client, item["id"])["status"] == "ready"


def test_a_lapsed_user_cannot_capture_a_new_page(user, post_capture):
    end_trial(user)
    assert post_capture(html=MEMBER_PAGE).status_code == 402


def test_a_captured_video_has_paragraphs_chapters_and_description(client, post_capture):
    item = post_capture(
        url="https://www.youtube.com/watch?v=abcdefghijk",
        transcript=[{"start": 0, "text": "Good"}, {"start": 1, "text": "morning."}],
        chapters=[{"start": 0, "title": "Intro"}],
        description="A greeting.",
    ).json
    assert get_content(client, item) == {
        "contentHtml": "<p>A greeting.</p>",
        "transcript": [{"start": 0, "text": "Good morning.", "speaker": None}],
        "chapters": [{"start": 0, "title": "Intro"}],
        "imageUrls": [],
    }


def test_a_thread_is_one_item_whose_text_stays_text(client, post_capture):
    item = post_capture(posts=[{"text": "First <b>post</b>"}, {"text": "Second"}]).json
    assert get_content(client, item)["contentHtml"] == (
        "<section><p>First &lt;b&gt;post&lt;/b&gt;</p></section><section><p>Second</p></section>"
    )
