from uuid import uuid4

from margent.core.clock import get_current_time
from tests.support.factories import create_highlight, create_item, create_tag
from tests.support.sync_requests import build_change, get_record_data, post_sync

URL = "https://example.com/essay"


def save_duplicate_url(client):
    duplicate_id = uuid4()
    post_sync(client, build_change("item", "create", duplicate_id, sourceUrl=f"{URL}?utm_term=a"))
    return duplicate_id


def test_second_item_with_the_same_url_is_merged_into_the_first(client, user):
    item = create_item(user, source_url=URL)

    duplicate_id = save_duplicate_url(client)

    assert get_record_data(post_sync(client), "item", duplicate_id)["mergedIntoId"] == str(item.id)


def test_highlight_on_a_merged_item_goes_to_the_first(client, user):
    item = create_item(user, source_url=URL)
    change = build_change("highlight", "create", itemId=save_duplicate_url(client), text="Text")

    response = post_sync(client, change)

    assert get_record_data(response, "highlight", change["entityId"])["itemId"] == str(item.id)


def test_edit_of_a_merged_item_goes_to_the_first(client, user):
    item = create_item(user, source_url=URL)

    post_sync(client, build_change("item", "update", save_duplicate_url(client), isFavorite=True))

    assert item.is_favorite


def test_delete_of_a_merged_item_spares_the_first(client, user):
    item = create_item(user, source_url=URL)

    post_sync(client, build_change("item", "delete", save_duplicate_url(client)))

    assert item.deleted_at is None


def test_saving_a_url_again_restores_it_from_trash(client, user):
    item = create_item(user, source_url=URL, deleted_at=get_current_time())

    save_duplicate_url(client)

    assert item.deleted_at is None


def test_saving_a_failed_url_again_retries_it(client, user):
    item = create_item(user, source_url=URL, status="failed")

    save_duplicate_url(client)

    assert item.status == "fetching"


def test_renaming_a_tag_to_an_existing_name_moves_its_uses(client, user):
    target, renamed_tag = create_tag(user, "habit"), create_tag(user, "habits")
    highlight = create_highlight(user, tag_ids=[renamed_tag.id])

    post_sync(client, build_change("tag", "update", renamed_tag.id, name="Habit"))

    assert highlight.tag_ids == [target.id]


def test_saving_the_url_of_an_item_without_content_fetches_it(client, user):
    item = create_item(user, source_url=URL, status="ready")

    save_duplicate_url(client)

    assert item.status == "fetching"
