from datetime import timedelta

from margent.core.clock import get_current_time
from margent.core.database import db
from margent.review.models import ReviewCard
from tests.support.factories import create_highlight, create_user, end_trial, set_fields


def create_due_highlight(user):
    highlight = create_highlight(user)
    card = db.session.get(ReviewCard, highlight.id)
    set_fields(card, due_at=get_current_time() - timedelta(days=1))
    return highlight


def test_lists_each_due_card_with_its_highlight_and_item(client, user):
    highlight = create_due_highlight(user)

    [entry] = client.get("/review/queue").json["results"]

    assert entry["card"]["highlightId"] == str(highlight.id)
    assert entry["highlight"]["text"] == highlight.text
    assert entry["item"]["title"] == "Walden"


def test_omits_the_cards_of_another_user(client):
    create_due_highlight(create_user())

    assert client.get("/review/queue").json["results"] == []


def test_serves_a_lapsed_user(client, user):
    create_due_highlight(user)
    end_trial(user)

    assert client.get("/review/queue").json["remainingCount"] == 1


def test_accepts_a_personal_token(client, user):
    create_due_highlight(user)
    client.set_token(client.post("/tokens", json={"name": "Script"}).json["secret"])

    assert client.get("/review/queue").json["remainingCount"] == 1


def test_requires_a_token(anonymous_client):
    assert anonymous_client.get("/review/queue").status_code == 401
