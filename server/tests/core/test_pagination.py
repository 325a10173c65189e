import pytest

from margent.core.clock import get_current_time
from tests.support.all_tables import populate_all_tables
from tests.support.factories import create_item, create_user, set_fields


def iterate_item_ids(client, limit):
    query = {"limit": limit}
    while True:
        page = client.get("/items", query_string=query).json
        yield from (item["id"] for item in page["results"])
        if page["nextCursor"] is None:
            return
        query["cursor"] = page["nextCursor"]


@pytest.mark.parametrize("limit", [1, 2, 4, 5])
def test_pages_list_every_row_newest_first(client, user, limit):
    item_ids = [str(create_item(user).id) for _ in range(4)]

    assert list(iterate_item_ids(client, limit)) == item_ids[::-1]


def test_rows_with_one_creation_time_are_each_listed_once(client, user):
    created_at = get_current_time()
    item_ids = [str(create_item(user, created_at=created_at).id) for _ in range(5)]

    assert sorted(iterate_item_ids(client, limit=2)) == sorted(item_ids)


def test_editing_while_paging_repeats_no_row(client, user):
    item_ids = [str(create_item(user).id) for _ in range(3)]

    edited_ids = [
        client.patch(f"/items/{item_id}", json={"isRead": True}).json["id"]
        for item_id in iterate_item_ids(client, limit=1)
    ]

    assert edited_ids == item_ids[::-1]


def test_updated_after_selects_changed_rows(client, user):
    item, _unchanged_item = create_item(user), create_item(user)
    updated_after = get_current_time().isoformat()
    set_fields(item, title="Edited")

    page = client.get("/items", query_string={"updatedAfter": updated_after}).json

    assert [result["title"] for result in page["results"]] == ["Edited"]


@pytest.mark.parametrize("query", ["limit=0", "limit=501", "cursor=abc", "cursor=é", "cursor=WzFd"])
def test_invalid_page_parameter_is_a_422(client, query):
    assert client.get(f"/items?{query}").status_code == 422


@pytest.mark.parametrize("path", ["/items", "/highlights", "/tags", "/tokens"])
def test_list_omits_the_rows_of_other_users(client, path):
    populate_all_tables(create_user())

    assert client.get(path).json["results"] == []
