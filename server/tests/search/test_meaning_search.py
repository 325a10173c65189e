import pytest

from tests.support.factories import create_highlight, create_item
from tests.support.search import (
    ASTRONOMY_TEXTS,
    DECISION_TEXTS,
    SLEEP_TEXTS,
    create_article,
    create_highlights,
    find_highlight_texts,
    search_library,
)


@pytest.fixture(autouse=True)
def library(user):
    create_highlights(user, DECISION_TEXTS + SLEEP_TEXTS + ASTRONOMY_TEXTS)


def test_decision_making_finds_highlights_about_choosing_under_uncertainty(client):
    assert find_highlight_texts(client, "decision making", "keyword") == []
    assert set(find_highlight_texts(client, "decision making", "meaning")) == set(DECISION_TEXTS)


def test_closest_highlight_is_first(client):
    assert find_highlight_texts(client, "afternoon siesta", "meaning")[0] == SLEEP_TEXTS[0]


@pytest.mark.parametrize("query", ["lipstick brands", "carburetor repair", "what is xyzzyq", "?!"])
def test_unrelated_query_has_no_results(client, query):
    results = search_library(client, query, "meaning")

    assert (results["highlights"], results["items"]) == ([], [])


def test_weak_matches_are_returned_on_request(client):
    query = {"query": "espresso machines", "mode": "meaning"}

    default_response = client.get("/search", query_string=query)
    weak_response = client.get("/search", query_string={**query, "includeWeakMatches": True})

    assert default_response.json["highlights"] == []
    assert weak_response.json["highlights"][0]["text"] in SLEEP_TEXTS


def test_phrase_matches_its_subject_before_its_words(client, user):
    create_highlight(user, text="She darned the worn heel of a gray sock.")

    assert find_highlight_texts(client, "black holes", "meaning")[0] in ASTRONOMY_TEXTS


def test_passing_mention_in_a_long_highlight_is_found(client, user):
    highlight = create_highlight(user, text=" ".join([*ASTRONOMY_TEXTS, "He wore a hat."]))

    assert find_highlight_texts(client, "hat", "meaning") == [highlight.text]


def test_subject_of_most_of_the_library_has_results(client, user):
    create_highlights(user, [f"{text} ({index})" for text in SLEEP_TEXTS for index in range(5)])

    assert len(find_highlight_texts(client, "insomnia", "meaning")) == 20


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("Csikszentmihalyi", "Csikszentmihalyi’s subjects forgot to eat."),
        ("学习", "我们每天都要学习新的东西。"),
        ("Entscheidung", "Jede Entscheidung ist ein Verzicht."),
        ("C++", "In C++ you pay only for what you use."),
    ],
)
def test_word_that_the_table_lacks_matches_literally(client, user, query, text):
    create_highlight(user, text=text)

    assert find_highlight_texts(client, query, "meaning") == [text]


def test_highlight_is_found_by_its_note(client, user):
    highlight = create_highlight(user, note="Knead the dough and bake the loaf in a hot oven.")

    assert find_highlight_texts(client, "bread recipe", "meaning")[0] == highlight.text


def test_article_is_returned_with_its_closest_passage(client, user):
    article = create_article(user, [SLEEP_TEXTS[0], ASTRONOMY_TEXTS[0]])

    [match] = search_library(client, "astronomy", "meaning")["items"]

    assert (match["id"], match["excerpt"]) == (str(article.id), ASTRONOMY_TEXTS[0])


def test_item_without_content_is_found_by_its_title(client, user):
    create_item(user, title="Stars, Planets and Galaxies", author="")

    [match] = search_library(client, "astronomy", "meaning")["items"]

    assert match["title"] == "Stars, Planets and Galaxies"
