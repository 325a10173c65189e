from uuid import uuid4

import pytest

from margent.core.database import db
from margent.exports.models import NotionConnection
from tests.support.factories import create_highlight


def list_titles(client, **query):
    response = client.get("/exports/notion/pages", query_string=query)
    return [page["title"] for page in response.json["results"]]


def test_status_names_the_workspace_and_not_the_token(client, notion):
    expected = {"connection": {"workspaceName": "Ada’s Notion"}, "job": None}

    assert client.get("/exports/notion").json == expected


def test_token_is_encrypted_at_rest(notion, user):
    assert notion.token not in db.session.get(NotionConnection, user.id).encrypted_token


@pytest.mark.parametrize(
    ("token", "code"), [("wrong", "invalid_token"), ("ntn_é\nx", "invalid_input")]
)
def test_unusable_token_is_a_422(client, notion, token, code):
    response = client.put("/exports/notion/connection", json={"token": token})

    assert (response.status_code, response.json["code"]) == (422, code)


def test_token_that_cannot_be_decrypted_counts_as_invalid(client, notion, user):
    db.session.get(NotionConnection, user.id).encrypted_token = "from-another-key"

    assert client.get("/exports/notion/pages").json["code"] == "invalid_token"


def test_disconnecting_deletes_the_token(client, notion, user):
    client.delete("/exports/notion/connection")

    assert db.session.get(NotionConnection, user.id) is None


def test_pages_are_searched_by_title(client, notion):
    assert list_titles(client, query="common") == ["Commonplace book"]


def test_exported_pages_are_not_offered_as_a_destination(client, notion, user):
    create_highlight(user)
    notion.run_export()

    assert list_titles(client) == ["Reading notes", "Commonplace book", "Research"]


def test_export_to_an_unshared_page_is_refused(notion):
    assert notion.start_export(pageId=uuid4()).json["code"] == "page_unavailable"


def test_second_export_is_refused_while_one_is_running(notion):
    notion.start_export()

    assert notion.start_export().status_code == 409
