import pytest

from margent.tokens.service import create_personal_token
from tests.support.factories import create_tag, create_user, end_trial
from tests.support.search import (
    ASTRONOMY_TEXTS,
    DECISION_TEXTS,
    SLEEP_TEXTS,
    create_article,
    create_highlights,
    find_highlight_texts,
    search_library,
)


@pytest.fixture
def other_library(run_queued_tasks):
    other_user = create_user()
    create_highlights(other_user, DECISION_TEXTS + SLEEP_TEXTS + ASTRONOMY_TEXTS)
    create_article(other_user, ["Zzyzx is a place to sleep."])
    create_tag(other_user, "napping")
    run_queued_tasks()


@pytest.mark.usefixtures("other_library")
@pytest.mark.parametrize("mode", ["keyword", "meaning"])
@pytest.mark.parametrize("query", ["sleep", "zzyzx"])
def test_search_returns_nothing_of_another_account(client, query, mode):
    results = search_library(client, query, mode)

    assert (results["highlights"], results["items"]) == ([], [])


@pytest.mark.usefixtures("other_library")
def test_topics_contain_nothing_of_another_account(client):
    assert client.get("/topics").json["topics"] == []


@pytest.mark.usefixtures("other_library")
def test_tag_of_another_account_is_not_suggested(client):
    response = client.post("/tag-suggestions", json={"text": SLEEP_TEXTS[0]})

    assert "napping" not in [suggestion["name"] for suggestion in response.json["suggestions"]]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/search?query=sleep&mode=meaning", None),
        ("GET", "/topics", None),
        ("POST", "/ask", {"question": "Why sleep?"}),
        ("POST", "/cleanup", {"text": "Sleep."}),
        ("POST", "/tag-suggestions", {"text": "Sleep."}),
    ],
)
def test_lapsed_user_needs_a_subscription(client, user, method, path, body):
    end_trial(user)

    assert client.open(path, method=method, json=body).status_code == 402


def test_lapsed_user_can_search_by_keyword(client, user):
    create_highlights(user, SLEEP_TEXTS)
    end_trial(user)

    assert find_highlight_texts(client, "nap", "keyword") == [SLEEP_TEXTS[0]]


def test_personal_token_can_search(client, user):
    create_highlights(user, SLEEP_TEXTS)
    _token, secret = create_personal_token(user, "Assistant")
    client.set_token(secret)

    assert find_highlight_texts(client, "nap", "keyword") == [SLEEP_TEXTS[0]]
