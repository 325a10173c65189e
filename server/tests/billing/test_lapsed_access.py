"""What a lapsed user can do through sync and the API. tests/mcp covers the MCP server."""

from io import BytesIO

import pytest

from tests.support.factories import create_item, end_trial
from tests.support.sync_requests import build_change, get_error_codes, post_sync


@pytest.fixture(autouse=True)
def item(user):
    """An item that `user` saved before their trial ended."""
    saved_item = create_item(user)
    end_trial(user)
    return saved_item


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/items", {"url": "https://example.com/essay"}),
        ("POST", "/items", {"title": "Meditations"}),
        ("GET", "/search?query=solitude&mode=meaning", None),
        ("GET", "/topics", None),
        ("POST", "/ask", {"question": "What is solitude?"}),
        ("POST", "/cleanup", {"text": "Simplify."}),
        ("POST", "/tag-suggestions", {"text": "Simplify."}),
    ],
)
def test_new_items_and_ai_features_are_a_402(client, method, path, body):
    assert client.open(path, method=method, json=body).status_code == 402


@pytest.mark.parametrize(("path", "fields"), [("/files", {}), ("/imports", {"source": "markdown"})])
def test_uploads_and_imports_are_a_402(client, path, fields):
    response = client.post(path, data={**fields, "file": (BytesIO(b"> Simplify."), "notes.md")})

    assert response.status_code == 402


def test_sync_rejects_only_the_new_item(client, item):
    response = post_sync(
        client,
        build_change("item", "create", title="Meditations"),
        build_change("item", "update", item.id, location="archive"),
    )

    assert get_error_codes(response) == ["subscription_required", None]


@pytest.mark.parametrize("path", ["/items", "/highlights", "/review/queue", "/search?query=pond"])
def test_library_stays_readable(client, path):
    assert client.get(path).status_code == 200


def test_existing_item_takes_new_highlights(client, item):
    response = client.post("/highlights", json={"itemId": item.id, "text": "Simplify."})

    assert response.status_code == 201
