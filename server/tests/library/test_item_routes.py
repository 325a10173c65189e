from margent.content.models import ItemContent
from margent.core.database import db
from tests.support.factories import create_item, create_tag
from tests.support.sync_requests import get_record_data, post_sync

URL = "https://example.com/essay"


def list_titles(client, **query):
    return [item["title"] for item in client.get("/items", query_string=query).json["results"]]


def test_new_url_creates_a_fetching_article(client):
    response = client.post("/items", json={"url": URL})

    assert response.status_code == 201
    assert (response.json["type"], response.json["status"]) == ("article", "fetching")


def test_saved_url_returns_the_existing_item(client):
    item_id = client.post("/items", json={"url": URL}).json["id"]

    response = client.post("/items", json={"url": f"{URL}?utm_source=feed"})

    assert (response.status_code, response.json["id"]) == (200, item_id)


def test_title_without_url_creates_a_book(client):
    item = client.post("/items", json={"title": "Walden"}).json

    assert (item["type"], item["status"]) == ("book", "ready")


def test_item_needs_a_url_or_a_title(client):
    assert client.post("/items", json={"author": "Thoreau"}).status_code == 422


def test_patch_changes_only_the_given_fields(client, user):
    item = create_item(user, title="Walden")

    client.patch(f"/items/{item.id}", json={"location": "archive"})

    assert (item.title, item.location) == ("Walden", "archive")


def test_patch_refuses_a_server_owned_field(client, user):
    response = client.patch(f"/items/{create_item(user).id}", json={"fileKey": "other/file"})

    assert response.status_code == 422


def test_write_reaches_the_next_sync(client, user):
    item = create_item(user)
    cursor = post_sync(client)["cursor"]

    client.patch(f"/items/{item.id}", json={"isFavorite": True})

    assert get_record_data(post_sync(client, cursor=cursor), "item", item.id)["isFavorite"] is True


def test_deleted_item_is_a_404(client, user):
    path = f"/items/{create_item(user).id}"

    client.delete(path)

    assert client.get(path).status_code == 404


def test_null_deleted_at_restores_an_item(client, user):
    path = f"/items/{create_item(user).id}"
    client.delete(path)

    client.patch(path, json={"deletedAt": None})

    assert client.get(path).status_code == 200


def test_deleted_item_is_listed_only_on_request(client, user):
    client.delete(f"/items/{create_item(user, title='Walden').id}")

    assert list_titles(client) == []
    assert list_titles(client, includeDeleted="true") == ["Walden"]


def test_each_filter_selects_the_matching_item(client, user):
    tag = create_tag(user)
    fields = {"type": "video", "location": "later", "is_favorite": True, "tag_ids": [tag.id]}
    create_item(user, title="Match", source_url=URL, **fields)
    create_item(user, title="Other")

    assert list_titles(client, url=f"{URL}#notes") == ["Match"]
    assert list_titles(client, type="video") == ["Match"]
    assert list_titles(client, location="later") == ["Match"]
    assert list_titles(client, tagId=tag.id) == ["Match"]
    assert list_titles(client, isFavorite="false") == ["Other"]


def test_text_is_read_in_parts(client, user):
    item = create_item(user)
    db.session.add(ItemContent(item_id=item.id, user_id=user.id, content_text="🌲 pond"))

    first_part = client.get(f"/items/{item.id}/text?limit=3").json
    second_part = client.get(f"/items/{item.id}/text?limit=3&offset=3").json

    assert first_part == {"text": "🌲 p", "nextOffset": 3}
    assert second_part == {"text": "ond", "nextOffset": None}


def test_item_without_content_has_empty_text(client, user):
    response = client.get(f"/items/{create_item(user).id}/text")

    assert response.json == {"text": "", "nextOffset": None}
