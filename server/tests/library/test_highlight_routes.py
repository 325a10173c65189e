from uuid import uuid4

from margent.core.database import db
from margent.review.models import ReviewCard
from tests.support.factories import create_highlight, create_item, create_tag, create_user


def post_highlight(client, item, **fields):
    return client.post("/highlights", json={"itemId": item.id, "text": "Simplify.", **fields})


def list_texts(client, **query):
    page = client.get("/highlights", query_string=query).json
    return [highlight["text"] for highlight in page["results"]]


def test_new_highlight_gets_a_review_card(client, user):
    response = post_highlight(client, create_item(user))

    assert response.status_code == 201
    assert db.session.get(ReviewCard, response.json["id"]).repetitions == 0


def test_retry_with_the_same_id_adds_nothing(client, user):
    item, highlight_id = create_item(user), uuid4()
    post_highlight(client, item, id=highlight_id)

    response = post_highlight(client, item, id=highlight_id)

    assert response.status_code == 200
    assert list_texts(client) == ["Simplify."]


def test_id_of_another_users_highlight_is_refused(client, user):
    other_highlight = create_highlight(create_user())

    response = post_highlight(client, create_item(user), id=other_highlight.id)

    assert response.status_code == 409


def test_error_for_an_oversized_text_names_the_limit(client, user):
    response = post_highlight(client, create_item(user), text="a" * 8001)

    assert response.json["message"] == "text: String should have at most 8000 characters"


def test_error_for_an_oversized_note_names_the_limit(client, user):
    highlight = create_highlight(user)

    response = client.patch(f"/highlights/{highlight.id}", json={"note": "a" * 100_001})

    assert response.json["message"] == "note: String should have at most 100000 characters"


def test_patch_of_the_note_keeps_the_text(client, user):
    highlight = create_highlight(user, text="Simplify.")

    client.patch(f"/highlights/{highlight.id}", json={"note": "Agreed"})

    assert (highlight.text, highlight.note) == ("Simplify.", "Agreed")


def test_deleted_highlight_is_not_listed(client, user):
    client.delete(f"/highlights/{create_highlight(user).id}")

    assert list_texts(client) == []


def test_deleting_an_item_hides_its_highlights(client, user):
    highlight = create_highlight(user)

    client.delete(f"/items/{highlight.item_id}")

    assert list_texts(client) == []
    assert client.get(f"/highlights/{highlight.id}").status_code == 404


def test_each_filter_selects_the_matching_highlight(client, user):
    tag = create_tag(user)
    highlight = create_highlight(user, text="Match", tag_ids=[tag.id])
    create_highlight(user, text="Other")

    assert list_texts(client, itemId=highlight.item_id) == ["Match"]
    assert list_texts(client, tagId=tag.id) == ["Match"]
