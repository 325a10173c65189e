import json

import pytest

from dev.sample_files import SENTENCE
from tests.support.content import add_highlight, get_content, list_texts_due_tomorrow

POST_URL = "https://x.com/thoreau/status/1854?s=20"
OEMBED_HTML = (
    f'<blockquote class="twitter-tweet"><p lang="en">{SENTENCE}</p>&mdash; Henry</blockquote>'
    '<script src="widgets.js"></script>'
)


@pytest.fixture
def post(save_link, serve_body):
    serve_body("/x/oembed", json.dumps({"author_name": "Henry", "html": OEMBED_HTML}))
    return save_link(POST_URL)


def test_a_post_is_named_by_its_text_and_author(post):
    assert (post["type"], post["title"], post["author"]) == ("tweet", SENTENCE, "Henry")


def test_the_content_is_only_the_text_of_the_post(client, post):
    assert (
        get_content(client, post)["contentHtml"]
        == f'<section><p lang="en">{SENTENCE}</p></section>'
    )


def test_oembed_is_asked_for_the_canonical_url(post, site):
    request, _response = site.log[0]
    assert request.args["url"] == "https://twitter.com/thoreau/status/1854"


def test_a_highlight_in_a_post_reaches_the_review_queue(client, post):
    add_highlight(client, post, SENTENCE)
    assert list_texts_due_tomorrow(client) == [SENTENCE]


@pytest.mark.parametrize(
    ("status", "expected"), [(200, "no_content"), (403, "access_denied"), (404, "not_found")]
)
def test_an_empty_protected_or_deleted_post_fails(save_link, serve_body, status, expected):
    serve_body("/x/oembed", "", status=status)
    item = save_link(POST_URL)
    assert (item["status"], item["fetchError"]) == ("failed", expected)
