"""The connectors against a local server that follows the documented APIs."""

import time

import pytest
from sqlalchemy import select

from margent.core.database import db
from margent.imports.models import ImportJob
from margent.library.models import Highlight, Item, Tag
from tests.support.imports import list_records

READWISE_PATH = "/api/v2/export/"
ZOTERO_PATH = "/users/7/items"


@pytest.fixture
def service(httpserver, settings):
    settings.imports.readwise_api_url = settings.imports.zotero_api_url = httpserver.url_for("")
    return httpserver


@pytest.fixture
def delays(monkeypatch):
    """The duration of each `time.sleep` call, which returns at once."""
    durations = []
    monkeypatch.setattr(time, "sleep", durations.append)
    return durations


def serve_readwise_page(service, *highlights, cursor=None, next_cursor=None):
    book = {"title": "Walden", "author": None, "document_note": "Reread.", "highlights": highlights}
    service.expect_ordered_request(
        READWISE_PATH,
        headers={"Authorization": "Token source-token"},
        query_string={"pageCursor": cursor} if cursor else "",
    ).respond_with_json({"results": [book], "nextPageCursor": next_cursor})


def serve_zotero_key(service, headers=None):
    service.expect_ordered_request(
        "/keys/current", headers={"Zotero-API-Key": "source-token", "Zotero-API-Version": "3"}
    ).respond_with_json({"userID": 7}, headers=headers)


def serve_zotero_items(service, query, *items, headers=None):
    request = service.expect_ordered_request(ZOTERO_PATH, query_string={"limit": "100", **query})
    request.respond_with_json([{"data": item} for item in items], headers=headers)


def serve_zotero_parents(service):
    creators = [{"creatorType": "author", "firstName": "Charles", "lastName": "Darwin"}]
    attachment = {"key": "PDF", "title": "Full Text", "parentItem": "WORK"}
    work = {"key": "WORK", "title": "Origin", "creators": creators, "parentItem": False}
    for item in (attachment, work):
        serve_zotero_items(service, {"itemKey": item["key"], "includeTrashed": "1"}, item)


def build_annotation(text, **fields):
    return {"parentItem": "PDF", "annotationType": "highlight", "annotationText": text, **fields}


def test_readwise_pages_through_everything(imports, service):
    serve_readwise_page(service, {"text": "One."}, next_cursor=42)
    serve_readwise_page(service, {"text": "Two."}, cursor="42")

    counts = imports.preview_token("readwise")["counts"]

    assert (counts["itemCount"], counts["highlightCount"]) == (1, 2)


def test_readwise_keeps_notes_tags_and_state(imports, service):
    entry = {"text": "One.", "note": "Yes.", "tags": [{"name": "slow living"}]}
    serve_readwise_page(service, entry | {"is_favorite": True, "is_discard": True})

    imports.confirm_job(imports.preview_token("readwise"))

    (highlight,), (tag,), (item,) = map(list_records, (Highlight, Tag, Item))
    assert (highlight.note, highlight.is_favorite, highlight.in_review) == ("Yes.", True, False)
    assert (tag.name, highlight.tag_ids, item.annotation) == ("slow living", [tag.id], "Reread.")


def test_readwise_skips_deleted_and_unreadable_highlights(imports, service):
    serve_readwise_page(service, {"text": "Gone.", "is_deleted": True}, {"text": []}, {"text": "A"})

    counts = imports.preview_token("readwise")["counts"]

    assert (counts["highlightCount"], counts["skippedCount"]) == (1, 2)


def test_readwise_titles_that_share_a_url_stay_separate(imports, service):
    episode = {"source_url": "https://example.com/show", "highlights": [{"text": "One."}]}
    page = {"results": [episode | {"title": "Episode 1"}, episode | {"title": "Episode 2"}]}
    service.expect_request(READWISE_PATH).respond_with_json(page)

    assert imports.preview_token("readwise")["counts"]["itemCount"] == 2


def test_retry_after_is_honored(imports, service, delays):
    service.expect_ordered_request(READWISE_PATH).respond_with_data("", 429, {"Retry-After": "17"})
    serve_readwise_page(service, {"text": "One."})

    assert imports.preview_token("readwise")["state"] == "preview"
    assert delays == [17]


@pytest.mark.parametrize(
    ("status", "expected"),
    [(401, "invalid_token"), (503, "source_unavailable"), (200, "source_unavailable")],
)
def test_failed_request_fails_the_job_with_its_reason(imports, service, delays, status, expected):
    service.expect_request(READWISE_PATH).respond_with_data("<html>", status)

    assert imports.preview_token("readwise")["errorCode"] == expected


def test_token_that_is_not_a_header_value_is_invalid(imports, service):
    assert imports.preview_token("readwise", "two\nlines ☃")["errorCode"] == "invalid_token"


def test_token_is_stored_encrypted(client, service):
    client.post("/imports", data={"source": "readwise", "sourceToken": "source-token"})

    assert "source-token" not in db.session.scalars(select(ImportJob.encrypted_token)).one()


@pytest.mark.parametrize("status", [200, 401])
def test_token_is_deleted_after_its_use(imports, service, status):
    service.expect_request(READWISE_PATH).respond_with_json({"results": []}, status)

    imports.preview_token("readwise")

    assert db.session.scalars(select(ImportJob.encrypted_token)).one() is None


def test_zotero_pages_through_everything(imports, service):
    query = {"itemType": "annotation"}
    link = {"Link": f'<{service.url_for(ZOTERO_PATH)}?itemType=annotation&start=100>; rel="next"'}
    serve_zotero_key(service)
    serve_zotero_items(service, query, build_annotation("One."), headers=link)
    serve_zotero_items(service, query | {"start": "100"}, build_annotation("Two."))
    serve_zotero_parents(service)

    items = imports.preview_token("zotero")["summary"]["items"]

    assert items == [{"title": "Origin", "author": "Charles Darwin", "highlightCount": 2}]


def test_zotero_keeps_comments_colors_and_sticky_notes(imports, service):
    serve_zotero_key(service)
    serve_zotero_items(
        service,
        {"itemType": "annotation"},
        build_annotation("One.", annotationComment="<i>Yes</i>.", annotationColor="#5fb236"),
        build_annotation(None, annotationType="note", annotationComment="Reread."),
    )
    serve_zotero_parents(service)

    imports.confirm_job(imports.preview_token("zotero"))

    (highlight,), (item,) = map(list_records, (Highlight, Item))
    assert (highlight.note, highlight.color, item.annotation) == ("Yes.", "green", "Reread.")


def test_backoff_on_a_successful_response_is_honored(imports, service, delays):
    serve_zotero_key(service, headers={"Backoff": "9"})
    serve_zotero_items(service, {"itemType": "annotation"})

    assert imports.preview_token("zotero")["state"] == "preview"
    assert delays == [9]
