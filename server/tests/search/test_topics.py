from margent.search.embedder import get_embedder
from margent.search.topic_labels import SUBJECTS, select_label_words
from tests.support.factories import create_highlight, create_item
from tests.support.search import (
    ASTRONOMY_TEXTS,
    DECISION_TEXTS,
    SLEEP_TEXTS,
    create_article,
    create_highlights,
)

UNRELATED_TEXTS = ["Lipstick.", "Carburetor.", "Parliament.", "Violin.", "Glacier."]
UNRELATED_TEXTS += ["Mortgage.", "Spaghetti.", "Goalkeeper.", "Algebra.", "Baptism."]


def find_topics_of_item(client, item_id):
    topics = client.get("/topics").json["topics"]
    return [topic for topic in topics if str(item_id) in topic["itemIds"]]


def test_topic_connects_related_highlights_of_different_items(client, user):
    create_highlights(user, DECISION_TEXTS + ASTRONOMY_TEXTS)
    highlights = create_highlights(user, SLEEP_TEXTS)

    [topic] = find_topics_of_item(client, highlights[0].item_id)

    assert set(topic["highlightIds"]) == {str(highlight.id) for highlight in highlights}


def test_label_names_the_subject(client, user):
    [highlight, *_] = create_highlights(user, ASTRONOMY_TEXTS + SLEEP_TEXTS + DECISION_TEXTS)

    [topic] = find_topics_of_item(client, highlight.item_id)

    assert "planets" in topic["label"].lower()


def test_article_without_highlights_joins_a_topic(client, user):
    [highlight, *_] = create_highlights(user, ASTRONOMY_TEXTS + SLEEP_TEXTS + DECISION_TEXTS)
    article = create_article(user, ["Astronomers found a planet that orbits a distant star."])

    [topic] = find_topics_of_item(client, article.id)

    assert str(highlight.id) in topic["highlightIds"]


def test_cluster_within_one_item_is_not_a_topic(client, user):
    create_highlights(user, DECISION_TEXTS + ASTRONOMY_TEXTS)
    item = create_item(user)
    for text in SLEEP_TEXTS:
        create_highlight(user, item, text=text)

    assert find_topics_of_item(client, item.id) == []


def test_unrelated_highlights_form_no_topic(client, user):
    create_highlights(user, UNRELATED_TEXTS)

    assert client.get("/topics").json == {"topics": [], "isLibraryTooSmall": False}


def test_small_library_is_reported(client, user):
    create_highlights(user, SLEEP_TEXTS)

    assert client.get("/topics").json == {"topics": [], "isLibraryTooSmall": True}


def test_specialized_word_is_the_label_when_no_subject_is_left():
    [centroid] = get_embedder().embed_texts(["origami"])

    assert select_label_words(centroid, ["origami"], used_words=set(SUBJECTS)) == ["origami"]


def test_specialized_word_labels_only_one_topic():
    [centroid] = get_embedder().embed_texts(["origami"])

    assert select_label_words(centroid, ["origami"], used_words={*SUBJECTS, "origami"}) == []
