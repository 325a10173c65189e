from tests.support.factories import create_highlight, create_tag
from tests.support.search import ASTRONOMY_TEXTS


def list_suggested_names(client, text):
    response = client.post("/tag-suggestions", json={"text": text})
    return [suggestion["name"] for suggestion in response.json["suggestions"]]


def test_new_account_gets_a_general_tag(client):
    assert list_suggested_names(client, ASTRONOMY_TEXTS[0]) == ["astronomy"]


def test_related_own_tag_comes_before_a_general_tag(client, user):
    create_tag(user, "planets")
    create_tag(user, "cooking")

    assert list_suggested_names(client, ASTRONOMY_TEXTS[0]) == ["planets", "astronomy"]


def test_tag_with_an_unknown_name_is_learned_from_its_highlights(client, user):
    tag = create_tag(user, "phys101")
    for text in ASTRONOMY_TEXTS[1:]:
        create_highlight(user, text=text, tag_ids=[tag.id])

    assert list_suggested_names(client, ASTRONOMY_TEXTS[0])[0] == "phys101"


def test_general_tag_does_not_repeat_an_own_tag(client, user):
    create_tag(user, "Astronomy")

    assert list_suggested_names(client, ASTRONOMY_TEXTS[0]) == ["Astronomy"]


def test_text_without_a_known_word_gets_no_suggestion(client):
    assert list_suggested_names(client, "我们每天都要学习。") == []
