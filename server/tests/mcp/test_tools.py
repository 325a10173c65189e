import httpx2
import pytest

from margent.content.models import ItemContent
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.review.models import ReviewCard
from tests.support.factories import (
    create_highlight,
    create_item,
    create_tag,
    create_user,
    end_trial,
    set_fields,
)


def test_tools_are_listed_with_whether_they_only_read(mcp_client):
    tools = mcp_client.list_tools()

    assert {tool.name: bool(tool.annotations.read_only_hint) for tool in tools} == {
        "search_library": True,
        "list_items": True,
        "get_item": True,
        "read_item_text": True,
        "list_highlights": True,
        "get_highlight": True,
        "list_tags": True,
        "get_daily_review": True,
        "save_url": False,
        "create_highlight": False,
        "update_item": False,
        "update_highlight": False,
        "update_tags": False,
    }


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer mgt_unknown"}])
def test_request_without_a_valid_token_is_a_401(app, mcp_url, headers):
    assert httpx2.post(mcp_url, json={}, headers=headers, timeout=60).status_code == 401


def test_api_outage_is_reported_by_the_tool(mcp_client_without_api):
    result = mcp_client_without_api.request_tool("list_tags")

    assert "got no response; retry later" in result.content[0].text


def test_search_library_returns_highlights_with_their_source(mcp_client, user):
    create_highlight(user, create_item(user, title="Walden"), text="Simplify, simplify.")

    (match,) = mcp_client.call_tool("search_library", query="simplify")["highlights"]

    assert (match["text"], match["title"]) == ("Simplify, simplify.", "Walden")


def test_list_items_filters_by_location(mcp_client, user):
    create_item(user, title="Walden", location="later")
    create_item(user, title="Meditations")

    page = mcp_client.call_tool("list_items", location="later")

    assert [item["title"] for item in page["results"]] == ["Walden"]


def test_get_item_returns_its_annotation(mcp_client, user):
    item = create_item(user, annotation="Reread in spring")

    assert mcp_client.call_tool("get_item", item_id=item.id)["annotation"] == "Reread in spring"


def test_read_item_text_starts_at_the_offset(mcp_client, user):
    item = create_item(user)
    db.session.add(ItemContent(item_id=item.id, user_id=user.id, content_text="Walden Pond"))

    assert mcp_client.call_tool("read_item_text", item_id=item.id, offset=7)["text"] == "Pond"


def test_list_highlights_continues_at_the_cursor(mcp_client, user):
    create_highlight(user, text="Older")
    create_highlight(user, text="Newer")
    cursor = mcp_client.call_tool("list_highlights", limit=1)["nextCursor"]

    page = mcp_client.call_tool("list_highlights", cursor=cursor)

    assert [highlight["text"] for highlight in page["results"]] == ["Older"]


def test_get_highlight_returns_its_note(mcp_client, user):
    highlight = create_highlight(user, note="Agreed")

    assert mcp_client.call_tool("get_highlight", highlight_id=highlight.id)["note"] == "Agreed"


def test_list_tags_returns_ids_and_names(mcp_client, user):
    tag = create_tag(user, "nature")

    assert mcp_client.call_tool("list_tags")["results"] == [{"id": str(tag.id), "name": "nature"}]


def test_get_daily_review_returns_due_highlights(mcp_client, user):
    highlight = create_highlight(user, text="Due")
    set_fields(db.session.get(ReviewCard, highlight.id), due_at=get_current_time())
    create_highlight(user, text="Due tomorrow")

    review = mcp_client.call_tool("get_daily_review")

    assert [entry["highlight"]["text"] for entry in review["results"]] == ["Due"]


def test_save_url_creates_a_fetching_item(mcp_client):
    assert mcp_client.call_tool("save_url", url="https://example.com/a")["status"] == "fetching"


def test_update_item_archives_it(mcp_client, user):
    item = create_item(user)

    mcp_client.call_tool("update_item", item_id=item.id, location="archive")

    assert item.location == "archive"


def test_create_highlight_stores_it(mcp_client, client, user):
    result = mcp_client.call_tool("create_highlight", item_id=create_item(user).id, text="Pond")

    assert client.get(f"/highlights/{result['id']}").json["text"] == "Pond"


@pytest.mark.parametrize("note", ["", "null", '["a"]', "1984"])
def test_update_highlight_writes_only_the_given_note(mcp_client, user, note):
    highlight = create_highlight(user, text="Pond", note="Agreed")

    mcp_client.call_tool("update_highlight", highlight_id=highlight.id, note=note)

    assert (highlight.text, highlight.note) == ("Pond", note)


def test_update_tags_keeps_the_tags_that_it_does_not_name(mcp_client, user):
    kept_tag, removed_tag = create_tag(user, "kept"), create_tag(user, "removed")
    highlight = create_highlight(user, tag_ids=[kept_tag.id, removed_tag.id])

    mcp_client.call_tool(
        "update_tags",
        record_type="highlight",
        record_id=highlight.id,
        added_names=["added"],
        removed_ids=[removed_tag.id],
    )

    assert highlight.tag_ids == [kept_tag.id, create_tag(user, "added").id]


def test_item_of_another_user_is_not_found(mcp_client):
    result = mcp_client.request_tool("get_item", item_id=create_item(create_user()).id)

    assert result.is_error
    assert "not_found" in result.content[0].text


def test_lapsed_user_cannot_save_a_url(mcp_client, user):
    end_trial(user)

    result = mcp_client.request_tool("save_url", url="https://example.com/a")

    assert result.is_error
    assert "subscription_required" in result.content[0].text
