from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from margent.core.database import db
from margent.library.models import Item
from margent.sync.purge import purge_records
from margent.sync.push import compute_edit_time
from tests.support.factories import create_item, create_user, end_trial
from tests.support.sync_requests import build_change, get_error_codes, get_record_data, post_sync

device_times = st.datetimes(timezones=st.just(UTC))


@given(created_at=device_times, sent_at=device_times)
def test_edit_time_stays_between_its_bounds(created_at, sent_at):
    received_at = datetime(2027, 1, 9, tzinfo=UTC)
    min_edited_at = received_at - timedelta(days=3)

    edited_at = compute_edit_time(created_at, sent_at, received_at, min_edited_at)

    assert min_edited_at <= edited_at <= received_at


def test_retried_change_is_not_applied_twice(client, user):
    item = create_item(user)
    change = build_change("item", "update", item.id, title="First")
    post_sync(client, change)
    post_sync(client, build_change("item", "update", item.id, title="Second"))

    response = post_sync(client, change)

    assert get_record_data(response, "item", item.id)["title"] == "Second"


@pytest.mark.parametrize(
    "invalid_change",
    [
        build_change("tag", "create", name=""),
        build_change("tag", "create", name="null\x00character"),
        build_change("item", "create", sourceUrl="javascript:alert(1)"),
        build_change("item", "create", fileKey="another-user/file"),
        build_change("reviewCard", "delete"),
        build_change("unknown", "create"),
    ],
)
def test_invalid_change_does_not_block_the_next(client, invalid_change):
    response = post_sync(client, invalid_change, build_change("tag", "create", name="valid"))

    assert get_error_codes(response) == ["invalid_input", None]


def test_update_of_another_users_record_is_not_found(client):
    item = create_item(create_user())

    response = post_sync(client, build_change("item", "update", item.id, title="Mine"))

    assert get_error_codes(response) == ["not_found"]
    assert get_record_data(response, "item", item.id) is None


def test_create_with_another_users_id_is_rejected(client):
    item = create_item(create_user())

    response = post_sync(client, build_change("item", "create", item.id, title="Mine"))

    assert get_error_codes(response) == ["invalid_input"]


def test_lapsed_user_cannot_create_an_item(client, user):
    end_trial(user)

    response = post_sync(client, build_change("item", "create", title="Emma"))

    assert get_error_codes(response) == ["subscription_required"]


def test_lapsed_user_can_highlight_an_existing_item(client, user):
    item = create_item(user)
    end_trial(user)

    response = post_sync(client, build_change("highlight", "create", itemId=item.id, text="Text"))

    assert get_error_codes(response) == [None]


@pytest.mark.parametrize(
    ("op", "expected"), [("create", "gone"), ("update", "gone"), ("delete", None)]
)
def test_only_a_delete_is_accepted_for_a_purged_record(client, user, op, expected):
    item_id = create_item(user).id
    purge_records(Item, user.id, [item_id])
    db.session.commit()

    assert get_error_codes(post_sync(client, build_change("item", op, item_id))) == [expected]


def test_more_than_500_changes_are_refused(client):
    changes = [build_change("tag", "delete", uuid4()) for _ in range(501)]
    body = {"deviceId": "a", "sentAt": changes[0]["createdAt"], "cursor": 0, "changes": changes}

    assert "at most 500" in client.post("/sync", json=body).json["message"]
