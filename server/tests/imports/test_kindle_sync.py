from uuid import uuid4

from margent.library.models import Highlight, Item
from margent.review.models import ReviewCard
from tests.support.factories import end_trial
from tests.support.imports import build_clipping, list_records


def build_book(title="Walden", **highlight):
    highlights = [{"text": "Simplify, simplify.", **highlight}]
    return {"title": title, "author": "Thoreau", "highlights": highlights}


def post_books(client, *books, **fields):
    body = {"syncId": uuid4(), "books": books, **fields}
    return client.post("/imports/kindle-sync", json=body)


def test_sync_stores_a_highlight_with_its_details(client):
    post_books(client, build_book(note="Yes.", color="blue", location=10, page="3"))

    (highlight,) = list_records(Highlight)
    assert (highlight.note, highlight.color) == ("Yes.", "blue")
    assert highlight.location_label == "Page 3 · Location 10"


def test_second_sync_adds_0(client):
    post_books(client, build_book())

    assert post_books(client, build_book()).json["highlightCount"] == 0


def test_sync_skips_what_a_file_import_added(client, imports):
    imports.import_file(build_clipping("Simplify, simplify."))

    assert post_books(client, build_book()).json["highlightCount"] == 0


def test_note_without_text_goes_to_the_annotation(client):
    post_books(client, build_book(text="", note="Read again."))

    assert [item.annotation for item in list_records(Item)] == ["Read again."]


def test_sync_applies_the_review_choice(client):
    post_books(client, build_book(), reviewChoice="gradual")

    assert [card.is_deferred for card in list_records(ReviewCard)] == [True]


def test_requests_of_one_sync_add_up(client):
    sync_id = uuid4()
    post_books(client, build_book("Walden"), syncId=sync_id, status="syncing")
    post_books(client, build_book("Walking"), syncId=sync_id)

    last_sync = client.get("/imports/kindle-sync").json["lastSync"]

    assert (last_sync["status"], last_sync["highlightCount"]) == ("done", 2)


def test_cards_of_one_sync_share_a_due_date(client):
    sync_id = uuid4()
    post_books(client, build_book("Walden"), syncId=sync_id, status="syncing")
    post_books(client, build_book("Walking"), syncId=sync_id)

    assert len({card.due_at for card in list_records(ReviewCard)}) == 1


def test_last_sync_is_null_before_the_first(client):
    assert client.get("/imports/kindle-sync").json == {"lastSync": None}


def test_lapsed_user_cannot_sync(client, user):
    end_trial(user)

    assert post_books(client, build_book()).status_code == 402
