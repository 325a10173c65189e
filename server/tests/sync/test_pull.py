from margent.core.database import db
from margent.library.models import Item
from margent.sync.purge import purge_records
from tests.support.factories import create_highlight, create_item, create_user
from tests.support.sync_requests import get_record_data, post_sync


def list_entities(response):
    return [record["entity"] for record in response["records"]]


def test_pull_returns_only_records_after_the_cursor(client, user):
    item = create_item(user)
    cursor = post_sync(client)["cursor"]
    create_highlight(user, item)

    assert list_entities(post_sync(client, cursor=cursor)) == ["user", "highlight", "reviewCard"]


def test_pull_omits_other_users_records(client):
    create_highlight(create_user())

    assert list_entities(post_sync(client)) == ["user"]


def test_long_texts_are_spread_over_pages_without_loss(client, user):
    for _ in range(30):
        create_item(user, annotation="a" * 100_000)

    first_page = post_sync(client)
    second_page = post_sync(client, cursor=first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert (list_entities(first_page) + list_entities(second_page)).count("item") == 30


def test_purged_record_is_pulled_with_null_data(client, user):
    item_id = create_item(user).id
    cursor = post_sync(client)["cursor"]
    purge_records(Item, user.id, [item_id])
    db.session.commit()

    assert get_record_data(post_sync(client, cursor=cursor), "item", item_id) is None


def test_rotate_epoch_command_changes_the_epoch(app, client):
    first_epoch = post_sync(client)["epoch"]

    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])

    assert post_sync(client)["epoch"] != first_epoch
