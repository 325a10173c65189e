import pytest

from tests.support.factories import create_highlight, create_item, create_tag
from tests.support.search import (
    create_article,
    create_highlights,
    find_highlight_texts,
    search_library,
)


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("CAFE", "They met at the café."),
        ("don't", "Don’t look back."),
        ("C++", "Written in C++, of course."),
        ("学习", "我们每天都要学习。"),
        ("strasse", "Die Straße ist leer."),
    ],
)
def test_query_matches_its_normalized_form(client, user, query, text):
    create_highlights(user, [text, "C is a small language."])

    assert find_highlight_texts(client, query, "keyword") == [text]


def test_every_term_must_match(client, user):
    create_highlights(user, ["A quiet mind.", "A quiet street."])

    assert find_highlight_texts(client, "quiet mind", "keyword") == ["A quiet mind."]


def test_whole_word_ranks_before_part_of_a_word(client, user):
    create_highlights(user, ["Art is long.", "The heart has reasons."])

    assert find_highlight_texts(client, "art", "keyword")[0] == "Art is long."


def test_terms_may_be_in_the_note_the_author_and_a_tag(client, user):
    item = create_item(user, author="Seneca")
    tag = create_tag(user, "stoicism")
    highlight = create_highlight(user, item, note="Reread yearly.", tag_ids=[tag.id])

    assert find_highlight_texts(client, "reread seneca stoicism", "keyword") == [highlight.text]


def test_number_sign_before_a_tag_name_is_ignored(client, user):
    tag = create_tag(user, "stoicism")
    highlight = create_highlight(user, create_item(user), tag_ids=[tag.id])

    assert find_highlight_texts(client, "#stoicism", "keyword") == [highlight.text]


def test_full_text_match_has_the_passage_with_the_most_terms(client, user):
    create_article(user, ["The pond froze.", "Loons dive in the pond.", "Spring came."])

    [match] = search_library(client, "loons pond spring", "keyword")["items"]

    assert match["excerpt"] == "Loons dive in the pond."


def test_limit_caps_the_result_count(client, user):
    create_highlights(user, ["One mind.", "Two minds.", "Three minds."])

    response = client.get("/search", query_string={"query": "mind", "limit": 2})

    assert len(response.json["highlights"]) == 2


@pytest.mark.parametrize("query", [" ", "a" * 501, "null\x00byte"])
def test_invalid_query_is_rejected(client, query):
    assert client.get("/search", query_string={"query": query}).status_code == 422
