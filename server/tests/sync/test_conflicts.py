from datetime import timedelta

import pytest

from tests.support.factories import create_item
from tests.support.sync_requests import build_change, post_sync

HOUR = timedelta(hours=1)


@pytest.fixture
def item(user):
    return create_item(user)


def test_later_edit_wins_although_it_arrives_first(client, item):
    post_sync(client, build_change("item", "update", item.id, title="Later"), device_id="a")
    earlier_change = build_change("item", "update", item.id, age=HOUR, title="Earlier")
    post_sync(client, earlier_change, device_id="b")

    assert item.title == "Later"


def test_edits_of_different_fields_are_both_kept(client, item):
    post_sync(client, build_change("item", "update", item.id, title="Emma"), device_id="a")
    earlier_change = build_change("item", "update", item.id, age=HOUR, location="archive")
    post_sync(client, earlier_change, device_id="b")

    assert (item.title, item.location) == ("Emma", "archive")


def test_changes_of_one_device_keep_their_order_when_its_clock_goes_back(client, item):
    post_sync(
        client,
        build_change("item", "update", item.id, title="First"),
        build_change("item", "update", item.id, age=HOUR, title="Second"),
    )

    assert item.title == "Second"


def test_edit_is_not_dated_before_the_last_complete_sync_of_its_device(client, item):
    post_sync(client, build_change("item", "update", item.id, title="Seen"), device_id="a")
    post_sync(client, device_id="b")
    backdated_change = build_change("item", "update", item.id, age=HOUR, title="Replaced")
    post_sync(client, backdated_change, device_id="b")

    assert item.title == "Replaced"


def test_edit_does_not_revive_a_deleted_item(client, item):
    post_sync(client, build_change("item", "delete", item.id, age=HOUR), device_id="a")
    post_sync(client, build_change("item", "update", item.id, title="Emma"), device_id="b")

    assert item.deleted_at is not None


def test_restore_clears_deleted_at(client, item):
    post_sync(
        client,
        build_change("item", "delete", item.id),
        build_change("item", "update", item.id, deletedAt=None),
    )

    assert item.deleted_at is None


@pytest.mark.parametrize(("device_id", "expected"), [("a", "page 2"), ("b", "page 8")])
def test_only_the_same_device_moves_the_position_back(client, item, device_id, expected):
    first_change = build_change("item", "update", item.id, progress=0.8, position="page 8")
    post_sync(client, first_change, device_id="a")
    second_change = build_change("item", "update", item.id, progress=0.2, position="page 2")
    post_sync(client, second_change, device_id=device_id)

    assert item.position == expected
